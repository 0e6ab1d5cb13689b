import type { PushType } from '@foyerkey/protocol';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Clock } from '../../clock';
import type { PushPayload } from './push-sender';

type PushText = Pick<PushPayload, 'title' | 'message'>;

const PUSH_TEXTS: Record<PushType, (unitLabel: string) => PushText> = {
  unauthorised_entry: (label) => ({
    title: 'Unauthorised entry',
    message: `${label} was opened without a tag or the app.`,
  }),
  door_open_timeout: (label) => ({ title: 'Door left open', message: `${label} stood open for over a minute.` }),
  unit_offline: (label) => ({
    title: 'Unit offline',
    message: `${label} lost its connection and can't be opened from the app.`,
  }),
  member_request: (label) => ({
    title: 'New request to join',
    message: `Someone is waiting for your approval at ${label}.`,
  }),
  tag_review: (label) => ({
    title: 'Tags to review',
    message: `Someone has left, and their tags still open ${label}.`,
  }),
  test_alert: (label) => ({ title: 'Test alert', message: `Alerts from ${label} reach this phone.` }),
};

export function getPushText(clock: Clock, type: PushType, unitLabel: string, delayedSince?: string): PushText {
  const { title, message } = PUSH_TEXTS[type](unitLabel);
  if (!delayedSince) return { title, message };
  // The server does not know the phone's time zone, so the time is relative.
  return { title, message: `${message} This happened ${formatDistanceStrict(delayedSince, clock.getTimeMs())} ago.` };
}
