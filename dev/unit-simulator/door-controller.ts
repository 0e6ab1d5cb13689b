import { AUTHORISED_ENTRY_WINDOW_MS, DOOR_OPEN_TIMEOUT_MS } from '@foyerkey/protocol';
import type { CancelTimer } from '@foyerkey/server/clock';
import type { ReportOutbox } from './report-outbox';
import type { UnitContext } from './unit-context';
import type { ReleaseCause } from './unit-record';

/** The lock, and the alerts that the door sensor causes. */
export class DoorController {
  readonly #context: UnitContext;
  readonly #outbox: ReportOutbox;
  #lastReleaseUptimeMs = Number.NEGATIVE_INFINITY;
  #cancelOpenTimeout?: CancelTimer;

  constructor(context: UnitContext, outbox: ReportOutbox) {
    this.#context = context;
    this.#outbox = outbox;
  }

  isLockReleased(): boolean {
    return this.#context.clock.getUptimeMs() - this.#lastReleaseUptimeMs <= AUTHORISED_ENTRY_WINDOW_MS;
  }

  releaseLock(cause: ReleaseCause): void {
    const recordTime = this.#context.clock.getRecordTime();
    this.#lastReleaseUptimeMs = recordTime.uptimeMs;
    this.#context.record.lockReleases.push({ ...cause, ...recordTime });
  }

  handleDoorOpened(): void {
    if (!this.isLockReleased()) this.#outbox.addEvent('unauthorised_entry');
    this.startOpenTimeout();
  }

  startOpenTimeout(): void {
    this.#cancelOpenTimeout = this.#context.clock.startTimer(DOOR_OPEN_TIMEOUT_MS, () =>
      this.#outbox.addEvent('door_open_timeout'),
    );
  }

  stopOpenTimeout(): void {
    this.#cancelOpenTimeout?.();
  }
}
