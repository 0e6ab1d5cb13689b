import { type CommandResultFrame, SYNC_TIMEOUT_MS } from '@foyerkey/protocol';
import type { CancelTimer } from '../../clock';
import type { Context } from '../../context';
import type { TagListState } from '../units/record-heartbeats';
import type { ConnectionId } from '../units/unit-connections';
import { createSync, expireSync, recordReportedHash, type SyncCommand, storeSyncResult } from './sync-commands';

/**
 * Keeps the list of one connected unit equal to the database's, with one sync outstanding at a time. Its steps run in
 * the order of their calls, so a hash is never judged against a state that came after its frame.
 */
export class TagSynchronizer {
  #outstandingSync: { commandId: string; cancelTimer: CancelTimer } | undefined;
  /** True when the list changed while a sync was outstanding. */
  #hasUnsentChange = false;
  #isStopped = false;
  #lastStep: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: Context,

    private readonly connectionId: ConnectionId,
    private readonly writeSync: (sync: SyncCommand) => void,
  ) {}

  handleListChange(): Promise<void> {
    return this.#enqueueStep(async () => {
      if (this.#outstandingSync) this.#hasUnsentChange = true;
      else await this.#sendSync();
    });
  }

  /** Call when the frame arrives. `storedState` resolves with what the heartbeat's own statement read. */
  handleHeartbeat(reportedHash: string, storedState: Promise<TagListState | undefined>): Promise<void> {
    return this.#enqueueStep(async () => {
      const state = await storedState;
      if (!state || this.#outstandingSync || (state.isTagListSynced && state.tagListHash === reportedHash)) return;
      if (!(await recordReportedHash(this.context, this.connectionId, reportedHash))) await this.#sendSync();
    });
  }

  /** A failed or wrong result waits for the next heartbeat, so a failing unit is not retried in a loop. */
  handleResult(frame: CommandResultFrame): Promise<void> {
    return this.#enqueueStep(async () => {
      const isOutstanding = this.isOutstanding(frame.commandId);
      const isHashDifferent = await storeSyncResult(this.context, this.connectionId, frame, isOutstanding);
      if (isOutstanding) await this.#finishSync();
      else if (isHashDifferent && !this.#outstandingSync) await this.#sendSync();
    });
  }

  isOutstanding(commandId: string): boolean {
    return this.#outstandingSync?.commandId === commandId.toLowerCase();
  }

  stop(): Promise<void> {
    this.#isStopped = true;
    return this.#enqueueStep(async () => this.#outstandingSync && this.#expireSync(this.#outstandingSync.commandId));
  }

  #enqueueStep(step: () => Promise<void>): Promise<void> {
    const result = this.#lastStep.then(step, step);
    this.#lastStep = result;
    return result;
  }

  async #sendSync(): Promise<void> {
    this.#hasUnsentChange = false;
    const sync = this.#isStopped ? undefined : await createSync(this.context, this.connectionId);
    if (!sync) return;
    const cancelTimer = this.context.clock.startTimer(SYNC_TIMEOUT_MS, () => {
      void this.context.tasks.trackTask(
        'expire_sync',
        this.#enqueueStep(() => this.#expireSync(sync.commandId)),
      );
    });
    this.#outstandingSync = { commandId: sync.commandId, cancelTimer };
    this.writeSync(sync);
  }

  async #finishSync(): Promise<void> {
    this.#outstandingSync?.cancelTimer();
    this.#outstandingSync = undefined;
    if (this.#hasUnsentChange) await this.#sendSync();
  }

  async #expireSync(commandId: string): Promise<void> {
    if (!this.isOutstanding(commandId)) return;
    await this.#finishSync();
    await expireSync(this.context.database, this.context.clock, this.connectionId.unitId, commandId);
  }
}
