import { createStore } from 'zustand';

/** Server time minus phone time; null until this launch's first `serverTime`. */
export const serverOffsetStore = createStore<{ offsetMs: number | null }>(() => ({ offsetMs: null }));

/**
 * A response bounds the offset between its request's two ends. The lower bound is taken, so a derived deadline is never
 * late. An estimate inside the bounds is kept, so a slow response does not worsen it.
 */
export function recordServerTime(serverTime: string, sentAtMs: number, receivedAtMs: number): void {
  const lowerBoundMs = Date.parse(serverTime) - receivedAtMs;
  const upperBoundMs = Date.parse(serverTime) - sentAtMs;
  const { offsetMs } = serverOffsetStore.getState();
  if (offsetMs === null || offsetMs < lowerBoundMs || offsetMs > upperBoundMs) {
    serverOffsetStore.setState({ offsetMs: lowerBoundMs });
  }
}

/** Returns the server's current time, or the phone's until the server has answered. */
export function getServerTimeMs(): number {
  return Date.now() + (serverOffsetStore.getState().offsetMs ?? 0);
}

/** Resolves with the offset as soon as it is known, or with null after `timeoutMs`. */
export function waitForServerOffset(timeoutMs: number): Promise<number | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = serverOffsetStore.subscribe(finishWaiting);
    if (serverOffsetStore.getState().offsetMs !== null) finishWaiting();

    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(serverOffsetStore.getState().offsetMs);
    }
  });
}
