import type { CancelTimer, Clock } from '@foyerkey/server/clock';
import type { RecordTime } from './unit-record';

/** Time as a unit knows it during one boot: its uptime, and the offset to the last `serverTime`. */
export class UnitClock {
  readonly #clock: Clock;
  readonly #bootMonotonicMs: number;
  #bootServerTimeMs: number | null = null;

  constructor(clock: Clock) {
    this.#clock = clock;
    this.#bootMonotonicMs = clock.getMonotonicMs();
  }

  getUptimeMs(): number {
    return Math.floor(this.#clock.getMonotonicMs() - this.#bootMonotonicMs);
  }

  setServerTime(serverTime: string): void {
    this.#bootServerTimeMs = Date.parse(serverTime) - this.getUptimeMs();
  }

  /** Returns the server's time at `uptimeMs` in ISO 8601, or null before this boot's first `serverTime`. */
  getTimestamp(uptimeMs: number = this.getUptimeMs()): string | null {
    return this.#bootServerTimeMs === null ? null : new Date(this.#bootServerTimeMs + uptimeMs).toISOString();
  }

  getRecordTime(): RecordTime {
    return { uptimeMs: this.getUptimeMs(), timeMs: this.#clock.getTimeMs() };
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    return this.#clock.startTimer(delayMs, callback);
  }
}
