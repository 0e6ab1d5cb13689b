import type { CancelTimer, Clock } from '@foyerkey/server/clock';

const START_TIME_MS = Date.UTC(2026, 0, 1);

/** A clock that stands still between calls to `advanceTime`, so that a spec can check a boundary to the millisecond. */
export class ManualClock implements Clock {
  #elapsedMs = 0;
  readonly #timers = new Set<{ dueMs: number; callback: () => void }>();

  getTimeMs(): number {
    return START_TIME_MS + this.#elapsedMs;
  }

  getMonotonicMs(): number {
    return this.#elapsedMs;
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    const timer = { dueMs: this.#elapsedMs + Math.ceil(delayMs), callback };
    this.#timers.add(timer);
    return () => this.#timers.delete(timer);
  }

  /** Returns Infinity when no timer is pending. */
  getNextTimerDelayMs(): number {
    return Math.min(...[...this.#timers].map(({ dueMs }) => dueMs - this.#elapsedMs));
  }

  /** Runs each timer at its due time, including those that the callbacks start. */
  advanceTime(durationMs: number): void {
    const endMs = this.#elapsedMs + durationMs;
    while (this.#elapsedMs + this.getNextTimerDelayMs() <= endMs) {
      this.#elapsedMs += this.getNextTimerDelayMs();
      for (const timer of this.#timers) {
        if (timer.dueMs === this.#elapsedMs && this.#timers.delete(timer)) timer.callback();
      }
    }
    this.#elapsedMs = endMs;
  }
}
