import AsyncStorage from '@react-native-async-storage/async-storage';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSessionEnd } from '../../api/session-store';
import { Button } from '../../components/button';
import { ButtonRow } from '../../components/button-row';
import { Card } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { SPACING } from '../../theme';
import { useMe } from '../units/use-me';
import { useDeliveryStatus } from './delivery-status';
import { usePermissionRequest } from './use-push-permission';

const usePermissionCardStore = create(
  persist(() => ({ isAnswered: false }), {
    name: 'foyerkey.permission-card',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onSessionEnd(() => usePermissionCardStore.setState({ isAnswered: false }));

function markAnswered(): void {
  usePermissionCardStore.setState({ isAnswered: true });
}

/** Explains the system's prompt before it shows, once per sign-in. It is a card, so it never blocks Open door. */
export function PermissionCard(): ReactNode {
  const isAnswered = usePermissionCardStore((state) => state.isAnswered);
  const alertsEnabled = useMe().data?.user.alertsEnabled;
  const status = useDeliveryStatus();
  const permissionRequest = usePermissionRequest();
  if (isAnswered || !alertsEnabled || status !== 'requestable') return null;

  function requestPermission(): void {
    markAnswered();
    permissionRequest.mutate();
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={BellRing}
        title="Allow notifications?"
        subtitle="So you know at once if someone gets in without a tag or phone."
      />
      <ButtonRow style={styles.buttons}>
        <Button label="Not now" variant="text" tone="textSecondary" onPress={markAnswered} />
        <Button label="Allow" variant="outlined" onPress={requestPermission} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  buttons: { padding: SPACING.small, paddingTop: 0 },
});
