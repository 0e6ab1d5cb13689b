import { POLL_INTERVAL_MS } from '@foyerkey/protocol';

const ROWS_PER_POLL_INTERVAL = 500;

/** Polling only backs up the app channel, so a long list is polled less often, which bounds its data rate. */
export function getListPollIntervalMs(rowCount = 0): number {
  return POLL_INTERVAL_MS * Math.max(1, Math.ceil(rowCount / ROWS_PER_POLL_INTERVAL));
}
