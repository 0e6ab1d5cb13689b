import type { PushStatus } from '@foyerkey/protocol';
import { useMe } from '../units/use-me';
import type { PushPermission } from './push-service';
import { usePushPermission } from './use-push-permission';

/** Whether a push reaches this phone while the app is closed, or else the first cause that stops it. */
export type DeliveryStatus = PushStatus | Exclude<PushPermission, 'granted'>;

/** A cause that the user cannot remove comes first, so that they are never sent to fix something in vain. */
function getDeliveryStatus(permission: PushPermission, pushStatus: PushStatus): DeliveryStatus {
  if (pushStatus === 'no_gateway' || permission === 'granted') return pushStatus;
  return permission;
}

export function useDeliveryStatus(): DeliveryStatus | undefined {
  const permission = usePushPermission();
  const pushStatus = useMe().data?.pushStatus;
  return permission && pushStatus && getDeliveryStatus(permission, pushStatus);
}
