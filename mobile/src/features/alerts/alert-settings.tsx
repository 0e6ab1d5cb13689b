import { routes } from '@foyerkey/protocol';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Switch, TouchableRipple } from 'react-native-paper';
import { callRoute } from '../../api/client';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation } from '../../api/use-api-mutation';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import type { MembershipProps } from '../units/unit-scope';
import { updateCachedMe, useMe } from '../units/use-me';
import { useDeliveryStatus } from './delivery-status';
import { DeliveryStatusRow } from './delivery-status-row';
import { TestAlertRow } from './test-alert-row';

const TOGGLE_TITLE = 'Door alerts';
const TOGGLE_SUBTITLES = {
  admin: 'Unauthorised entry, a door left open, and the unit going offline.',
  resident: 'When the door opens with no tag or phone.',
};

interface AlertToggleRowProps extends MembershipProps {
  isEnabled: boolean;
}

function AlertToggleRow({ membership, isEnabled }: AlertToggleRowProps): ReactNode {
  const isOnline = useIsOnline();
  const { mutate, pendingVariables: value = isEnabled } = useApiMutation({
    mutationFn: (alertsEnabled: boolean) => callRoute(routes.updateMe, { body: { alertsEnabled } }),
    onSuccess: ({ user }) => updateCachedMe(() => ({ user })),
  });
  // The whole row is the touch target; screen readers and keyboards get the switch alone.
  return (
    <TouchableRipple accessible={false} tabIndex={-1} disabled={!isOnline} onPress={() => mutate(!value)}>
      <ListRow
        icon={Bell}
        title={TOGGLE_TITLE}
        subtitle={TOGGLE_SUBTITLES[membership.role]}
        trailing={
          <Switch accessibilityLabel={TOGGLE_TITLE} value={value} disabled={!isOnline} onValueChange={mutate} />
        }
      />
    </TouchableRipple>
  );
}

/** The Alerts section of Settings. */
export function AlertSettings({ membership }: MembershipProps): ReactNode {
  const isEnabled = Boolean(useMe().data?.user.alertsEnabled);
  const deliveryStatus = useDeliveryStatus();
  const status = isEnabled ? deliveryStatus : 'off';
  return (
    <Section title="Alerts">
      <AlertToggleRow membership={membership} isEnabled={isEnabled} />
      <DeliveryStatusRow status={status} />
      {isEnabled && <TestAlertRow unitId={membership.unitId} canSend={status === 'ready'} />}
    </Section>
  );
}
