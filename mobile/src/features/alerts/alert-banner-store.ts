import { ALERT_TYPES, type AlertType, type DoorEvent, isAlertType, type PushData } from '@foyerkey/protocol';
import { create } from 'zustand';
import { onSessionEnd } from '../../api/session-store';

export interface BannerAlert {
  type: AlertType;
  unitId: string;
  /** The first alert of the merged group, which is the one that its push names. */
  eventId: string;
  /** Absent when the alert is known from its push alone. */
  occurredAt?: string;
}

interface AlertBannerState {
  /** At most one per unit and type; the most urgent type first, then the last raised. */
  queue: BannerAlert[];
  seenEventIds: ReadonlySet<string>;
}

const INITIAL_STATE: AlertBannerState = { queue: [], seenEventIds: new Set() };

export const useAlertBannerStore = create<AlertBannerState>(() => INITIAL_STATE);

onSessionEnd(() => useAlertBannerStore.setState(INITIAL_STATE));

export function getAlertGroupId({ id, alertGroupId }: DoorEvent): string {
  return alertGroupId ?? id;
}

/** The app channel, the push and a catch-up can each report one alert, in any order. Only the first report counts. */
function enqueueAlert(alert: BannerAlert): void {
  const { queue, seenEventIds } = useAlertBannerStore.getState();
  if (seenEventIds.has(alert.eventId)) return;
  const otherAlerts = queue.filter(({ type, unitId }) => type !== alert.type || unitId !== alert.unitId);
  useAlertBannerStore.setState({
    queue: [alert, ...otherAlerts].sort(
      (left, right) => ALERT_TYPES.indexOf(left.type) - ALERT_TYPES.indexOf(right.type),
    ),
    seenEventIds: new Set(seenEventIds).add(alert.eventId),
  });
}

export function showEventBanner(event: DoorEvent): void {
  const { type, unitId, occurredAt } = event;
  if (isAlertType(type)) enqueueAlert({ type, unitId, occurredAt, eventId: getAlertGroupId(event) });
}

export function showPushBanner({ type, unitId, eventId }: PushData): void {
  if (isAlertType(type) && eventId) enqueueAlert({ type, unitId, eventId });
}

/** Removes the alert's banner, and suppresses one that has not been shown yet. */
export function dismissBanner(eventId: string): void {
  useAlertBannerStore.setState(({ queue, seenEventIds }) => ({
    queue: queue.filter((alert) => alert.eventId !== eventId),
    seenEventIds: new Set(seenEventIds).add(eventId),
  }));
}
