export type CancelTimer = () => void;

export interface Clock {
  /** Wall time, in milliseconds since the epoch. */
  getTimeMs(): number;
  /** Milliseconds from an arbitrary origin; unaffected by changes to the wall time. */
  getMonotonicMs(): number;
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Returns the wall time plus `offsetMs` in ISO 8601, the form that times have in the API and in database rows. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.getTimeMs() + offsetMs).toISOString();
}

/** Returns the time until `timestamp`, negative once it has passed. */
export function getRemainingMs(clock: Clock, timestamp: string): number {
  return Date.parse(timestamp) - clock.getTimeMs();
}
