import type { CancelTimer, Clock } from '@foyerkey/server/clock';

interface FakeTimer {
  dueAtMs: number;
  callback: () => void;
  handle?: NodeJS.Timeout;
}

/** A clock that runs at real speed and can also jump forward. */
export class FakeClock implements Clock {
  #offsetMs = 0;
  readonly #timers = new Set<FakeTimer>();

  getTimeMs(): number {
    return Date.now() + Math.round(this.#offsetMs);
  }

  getMonotonicMs(): number {
    return performance.now() + this.#offsetMs;
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    const timer: FakeTimer = { dueAtMs: this.getMonotonicMs() + delayMs, callback };
    this.#timers.add(timer);
    this.#scheduleTimer(timer);
    return () => {
      clearTimeout(timer.handle);
      this.#timers.delete(timer);
    };
  }

  /** Jumps forward by `durationMs`. Timers that become due fire in order on the next turn of the event loop. */
  advanceTime(durationMs: number): void {
    this.#offsetMs += durationMs;
    for (const timer of [...this.#timers].sort((left, right) => left.dueAtMs - right.dueAtMs)) {
      this.#scheduleTimer(timer);
    }
  }

  #scheduleTimer(timer: FakeTimer): void {
    clearTimeout(timer.handle);
    const delayMs = Math.max(0, Math.ceil(timer.dueAtMs - this.getMonotonicMs()));
    timer.handle = setTimeout(() => {
      this.#timers.delete(timer);
      timer.callback();
    }, delayMs);
  }
}
