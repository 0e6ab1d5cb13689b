import { setImmediate } from 'node:timers/promises';
import {
  type Command,
  type CommandResultFrame,
  HANDSHAKE_TIMEOUT_MS,
  type HeartbeatFrame,
  MAX_REPORTS_IN_FLIGHT,
  type ServerToUnitFrame,
  UNIT_CLOSE_CODES,
} from '@foyerkey/protocol';
import type { WebSocket } from 'ws';
import { type CancelTimer, getRemainingMs, getTimestamp } from '../clock';
import type { Context } from '../context';
import { dispatchQueuedCommands } from '../features/commands/dispatch-commands';
import type { OpenResults } from '../features/commands/open-results';
import { parseUnitEvent, storeUnitEvents, type UnitEvent } from '../features/events/store-unit-events';
import { completeEnrolment } from '../features/tags/complete-enrolment';
import { TagSynchronizer } from '../features/tags/tag-synchronizer';
import type { HeartbeatRecorder } from '../features/units/record-heartbeats';
import type { ConnectionId } from '../features/units/unit-connections';
import { createBatcher } from '../runtime/batcher';
import { type ParsedUnitFrame, parseUnitFrame } from './parse-unit-frame';
import { TRY_AGAIN_CLOSE_CODE, writeText } from './socket-server';
import { UptimeTracker } from './uptime-tracker';

export interface UnitServices {
  context: Context;

  openResults: OpenResults;
  recordHeartbeat: HeartbeatRecorder;
}

/** Paces a replayed backlog, so that it leaves the database and the event loop to opens. */
const EVENT_BATCH_INTERVAL_MS = 20;
/** The socket is not read while more frames than this await the database. */
const MAX_PENDING_FRAME_COUNT = 2 * MAX_REPORTS_IN_FLIGHT;

/** One authenticated socket of a unit: turns its frames into calls to features, and commands into frames. */
export class UnitConnection {
  readonly tagSynchronizer: TagSynchronizer;
  readonly #uptime = new UptimeTracker();
  /** The commands that were sent on this connection and have no stored result. */
  #sentCommands: Command[] = [];
  readonly #storeEvent: (event: UnitEvent) => Promise<void>;
  readonly #cancelHelloTimer: CancelTimer;
  /** Set by `hello`. */
  #firmwareVersion: string | undefined;
  #pendingFrameCount = 0;

  constructor(
    private readonly services: UnitServices,
    private readonly webSocket: WebSocket,
    readonly id: ConnectionId,
  ) {
    const { context } = services;
    this.tagSynchronizer = new TagSynchronizer(context, id, (sync) =>
      this.#sendFrame({ type: 'command', kind: 'sync_tags', ...sync }),
    );
    this.#storeEvent = createBatcher(EVENT_BATCH_INTERVAL_MS, (events) => storeUnitEvents(context, id.unitId, events));
    this.#cancelHelloTimer = context.clock.startTimer(HANDSHAKE_TIMEOUT_MS, () =>
      webSocket.close(UNIT_CLOSE_CODES.helloTimeout),
    );
    webSocket.on('message', (data, isBinary) => this.#receiveMessage(isBinary ? null : data.toString()));
    webSocket.on('close', () => {
      this.#cancelHelloTimer();
      void context.tasks.trackTask('stop_tag_sync', this.tagSynchronizer.stop());
    });
  }

  /** True when the connection can take a command. */
  get isReady(): boolean {
    return this.#firmwareVersion !== undefined && this.webSocket.readyState === this.webSocket.OPEN;
  }

  closeAsReplaced(): void {
    this.webSocket.close(UNIT_CLOSE_CODES.replaced);
  }

  listOutstandingCommands(): Command[] {
    return this.#sentCommands.filter(({ expiresAt }) => getRemainingMs(this.services.context.clock, expiresAt) > 0);
  }

  sendCommand(command: Command): void {
    const { id: commandId, kind, expiresAt } = command;
    const { clock } = this.services.context;
    const uptimeMs = this.#uptime.estimateUptimeMs(clock.getMonotonicMs());
    if (uptimeMs === undefined || kind === 'sync_tags') return;
    this.#sentCommands = [...this.listOutstandingCommands(), command];
    // The wall time is truncated to milliseconds, which overstates the remaining time by up to 1 ms.
    const deadlineUptimeMs = Math.floor(uptimeMs) + getRemainingMs(clock, expiresAt) - 1;
    this.#sendFrame({ type: 'command', commandId, kind, deadlineUptimeMs });
  }

  cancelEnrolment(commandId: string): void {
    this.#untrackCommand(commandId);
    this.#sendFrame({ type: 'cancel_command', commandId });
  }

  #untrackCommand(commandId: string): void {
    this.#sentCommands = this.#sentCommands.filter(({ id }) => id !== commandId.toLowerCase());
  }

  #sendFrame(frame: ServerToUnitFrame): void {
    writeText(this.webSocket, JSON.stringify(frame));
  }

  async #receiveMessage(text: string | null): Promise<void> {
    // A peer can ignore the close frame, for example after a key rotation, and go on sending.
    if (this.webSocket.readyState !== this.webSocket.OPEN) return;
    this.#pendingFrameCount += 1;
    if (this.#pendingFrameCount > MAX_PENDING_FRAME_COUNT) this.webSocket.pause();
    // A report that cannot be stored gets no answer, so the unit resends it.
    await this.services.context.tasks.trackTask('handle_unit_frame', this.#handleFrame(parseUnitFrame(text)));
    this.#pendingFrameCount -= 1;
    if (this.#pendingFrameCount === MAX_PENDING_FRAME_COUNT) this.webSocket.resume();
  }

  async #handleFrame(frame: ParsedUnitFrame): Promise<void> {
    switch (frame.type) {
      case 'hello':
        return this.#handleHello(frame);
      case 'heartbeat':
        return this.#handleHeartbeat(frame);
      case 'command_result':
        await this.#storeResult(frame);
        // The waiting user's response is written first.
        await setImmediate();
        this.#untrackCommand(frame.commandId);
        return this.#sendFrame({ type: 'ack', reportId: frame.commandId });
      case 'event':
        await this.#storeEvent(parseUnitEvent(frame, this.services.context.clock.getTimeMs()));
        return this.#sendFrame({ type: 'ack', reportId: frame.eventId });
      case 'invalid_frame':
        return this.#sendFrame({ ...frame, type: 'error', code: 'invalid_frame' });
      case 'unsupported_version':
        return this.webSocket.close(UNIT_CLOSE_CODES.unsupportedVersion);
      case 'unknown_type':
        return;
    }
  }

  /** The frame does not name its command's kind. A result that matches no command changes nothing. */
  async #storeResult(frame: CommandResultFrame): Promise<void> {
    const { context, openResults } = this.services;
    if (this.tagSynchronizer.isOutstanding(frame.commandId)) return this.tagSynchronizer.handleResult(frame);
    if (await openResults.storeResult(this.id.unitId, frame)) return;
    if (await completeEnrolment(context, this.id.unitId, frame)) return;
    await this.tagSynchronizer.handleResult(frame);
  }

  async #handleHello(frame: Extract<HeartbeatFrame, { type: 'hello' }>): Promise<void> {
    this.#cancelHelloTimer();
    this.#firmwareVersion = frame.firmwareVersion;
    try {
      await this.#handleHeartbeat(frame);
    } catch (error) {
      // Without heartbeat_ack the unit would wait 45 s before it reconnects.
      this.webSocket.close(TRY_AGAIN_CLOSE_CODE);
      throw error;
    }
  }

  async #handleHeartbeat({ type, uptimeMs, doorState, tagListHash }: HeartbeatFrame): Promise<void> {
    const { context, recordHeartbeat } = this.services;
    const firmwareVersion = this.#firmwareVersion;
    if (firmwareVersion === undefined)
      return this.#handleFrame({ type: 'invalid_frame', message: 'heartbeat must follow hello' });
    this.#uptime.addReport(uptimeMs, context.clock.getMonotonicMs());
    const recording = recordHeartbeat({ ...this.id, doorState, firmwareVersion });
    // The failure of `recording` is thrown below.
    void context.tasks.trackTask(
      'sync_tags',
      this.tagSynchronizer.handleHeartbeat(
        tagListHash,
        recording.catch(() => undefined),
      ),
    );
    const state = await recording;
    if (!state) return this.closeAsReplaced();
    this.#sendFrame({ type: 'heartbeat_ack', serverTime: getTimestamp(context.clock) });
    // The unit may have been disconnected when its enrolment was cancelled.
    if (type === 'hello' && state.cancelledEnrolmentId) this.cancelEnrolment(state.cancelledEnrolmentId);
    if (state.hasQueuedCommand) await dispatchQueuedCommands(context, this.id);
  }
}
