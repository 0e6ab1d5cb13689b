import type { OwnMembership } from '@foyerkey/protocol';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { AppText } from '../../components/app-text';
import { RowGroup } from '../../components/card';
import { goBack, Header } from '../../components/header';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { AlertSettings } from '../alerts/alert-settings';
import { useMe } from '../units/use-me';
import { AccountSection } from './account-section';
import { UnitSection } from './unit-section';

interface SettingsScreenProps {
  /** Absent for a user with no approved membership, who has no tab bar either. */
  membership?: OwnMembership;
}

export function SettingsScreen({ membership }: SettingsScreenProps): ReactNode {
  const isOnline = useIsOnline();
  const user = useMe().data?.user;
  return (
    <Screen header={<Header title="Settings" onBack={membership ? undefined : goBack} />}>
      {user && (
        <RowGroup>
          <ListRow
            icon={UserRound}
            title={user.displayName}
            subtitle={user.email}
            hasChevron
            isDisabled={!isOnline}
            onPress={() => router.push('/display-name')}
          />
        </RowGroup>
      )}
      {membership && <AlertSettings membership={membership} />}
      {membership && <UnitSection membership={membership} />}
      <AccountSection />
      <AppText variant="caption" color="textSecondary" isCentered>
        Foyerkey {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
