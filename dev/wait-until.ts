import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const DEFAULT_TIMEOUT_MS = 20_000;

/** Polls `isSatisfied` in real time. `description` completes the sentence "waiting until ..." in the timeout error. */
export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadlineMs) throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
