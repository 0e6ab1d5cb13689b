import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../components/screen';
import { SPACING } from '../../theme';
import { HomeAlertCards } from '../alerts/home-alert-cards';
import type { MembershipProps } from '../units/unit-scope';
import { UnitSelector } from '../units/unit-selector';
import { AdminCards } from './admin-cards';
import { DoorStatus } from './door-status';
import { OpenButton } from './open-button';
import { UnitStatusLine } from './unit-status-line';
import { useIsWindowCompact } from './use-is-window-compact';
import { useUnitState } from './use-unit-state';

export function HomeScreen({ membership }: MembershipProps): ReactNode {
  const { unit, role } = membership;
  const { connection, doorState } = useUnitState(unit);
  // A toast never covers the button: it shows below it where there is room, and above it otherwise.
  const isCompact = useIsWindowCompact();
  const button = <OpenButton membership={membership} />;
  const header = (
    <UnitSelector membership={membership}>
      <UnitStatusLine connection={connection} membershipRole={role} />
    </UnitSelector>
  );
  return (
    <Screen header={header} footer={isCompact && button} isScrollable={false}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <HomeAlertCards membership={membership} />
        {role === 'admin' && <AdminCards membership={membership} />}
        <DoorStatus unitId={unit.id} doorState={doorState} />
      </ScrollView>
      {!isCompact && <View style={styles.buttonAboveToast}>{button}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttonAboveToast: { paddingTop: SPACING.small, paddingBottom: 88 },
  content: { flexGrow: 1, gap: SPACING.small, paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
});
