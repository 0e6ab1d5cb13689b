import { setTimeout as sleep } from 'node:timers/promises';
import { OPEN_TIMEOUT_MS, SECOND_MS } from '@foyerkey/protocol';

const DRAIN_TIMEOUT_MS = OPEN_TIMEOUT_MS + SECOND_MS;
const DRAIN_POLL_INTERVAL_MS = 10;

/** At shutdown, waits until `countInFlight` returns 0, for at most as long as an open can take. */
export async function waitForDrain(countInFlight: () => number): Promise<void> {
  const deadlineMs = performance.now() + DRAIN_TIMEOUT_MS;
  while (countInFlight() > 0 && performance.now() < deadlineMs) await sleep(DRAIN_POLL_INTERVAL_MS);
}
