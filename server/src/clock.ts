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

export function getCurrentDate(clock: Clock): Date {
  return new Date(clock.getTimeMs());
}
