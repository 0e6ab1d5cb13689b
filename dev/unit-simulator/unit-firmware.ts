import type { ServerToUnitFrame } from '@foyerkey/protocol';
import { CommandHandler } from './command-handler';
import { DoorController } from './door-controller';
import { ReportOutbox } from './report-outbox';
import { type LinkSettings, ServerLink } from './server-link';
import type { UnitContext } from './unit-context';

/** `offline` has no connection. `silent` sends heartbeats and events but ignores every command. */
export const UNIT_MODES = ['online', 'offline', 'silent'] as const;
export type UnitMode = (typeof UNIT_MODES)[number];

/** The state outside the unit, which a reboot does not change. */
export interface UnitEnvironment {
  mode: UnitMode;
  doorState: 'closed' | 'open';
}

export interface FirmwareState {
  /** The server has answered this connection's `hello`. */
  isConnected: boolean;
  isLockReleased: boolean;
  isEnrolling: boolean;
}

/** One boot of a unit: connects its parts, and holds all the state that a reboot loses. */
export class UnitFirmware {
  readonly #context: UnitContext;
  readonly #environment: UnitEnvironment;
  readonly #link: ServerLink;
  readonly #outbox: ReportOutbox;
  readonly #door: DoorController;
  readonly #commands: CommandHandler;

  constructor(settings: LinkSettings, context: UnitContext, environment: UnitEnvironment) {
    this.#context = context;
    this.#environment = environment;
    this.#outbox = new ReportOutbox(context, (report) => this.#link.sendFrame(report));
    this.#door = new DoorController(context, this.#outbox);
    this.#commands = new CommandHandler(context, this.#outbox, this.#door);
    this.#link = new ServerLink(settings, context.clock, {
      getStatus: () => ({ doorState: environment.doorState, tagListHash: context.storage.getTagListHash() }),
      onFrame: (frame) => this.#handleFrame(frame),
      onConnect: () => this.#outbox.startSending(),
      onDisconnect: () => this.#outbox.stopSending(),
    });
  }

  start(): void {
    if (this.#environment.doorState === 'open') this.#door.startOpenTimeout();
    this.handleModeChange();
  }

  stop(): void {
    this.#link.closeSocket();
    this.#door.stopOpenTimeout();
  }

  getState(): FirmwareState {
    return {
      isConnected: this.#link.isConnected(),
      isLockReleased: this.#door.isLockReleased(),
      isEnrolling: this.#commands.isEnrolling(),
    };
  }

  handleModeChange(): void {
    if (this.#environment.mode === 'offline') this.#link.closeSocket();
    else this.#link.openSocket();
  }

  handleDoorChange(): void {
    // The heartbeat goes first, so that an app that reacts to the alert reads the new door state.
    this.#link.sendHeartbeat();
    if (this.#environment.doorState === 'open') this.#door.handleDoorOpened();
    else this.#door.stopOpenTimeout();
  }

  handleExitButton(): void {
    this.#door.releaseLock({ cause: 'exit_button' });
  }

  raiseAlert(): void {
    this.#outbox.addEvent('unauthorised_entry');
  }

  handleTagRead(uid: string): void {
    const isEnrolmentResult = this.#commands.completeEnrolment(uid);
    if (this.#context.storage.hasUid(uid)) {
      this.#door.releaseLock({ cause: 'tag', uid });
      this.#outbox.addEvent('tag_open', uid);
    } else if (!isEnrolmentResult) {
      this.#outbox.addEvent('tag_denied', uid);
    }
  }

  #handleFrame(frame: ServerToUnitFrame): void {
    const { clock, record } = this.#context;
    switch (frame.type) {
      case 'heartbeat_ack':
        clock.setServerTime(frame.serverTime);
        break;
      case 'command': {
        const recordTime = clock.getRecordTime();
        const outcome = this.#environment.mode === 'silent' ? 'ignored' : this.#commands.runCommand(frame);
        record.commands.push({ ...frame, ...recordTime, outcome });
        break;
      }
      case 'cancel_command':
        this.#commands.cancelEnrolment(frame.commandId);
        break;
      case 'ack':
        record.acknowledgedReportIds.add(frame.reportId);
        this.#outbox.removeReport(frame.reportId);
        break;
      case 'error':
        record.errorMessages.push(frame.message);
        if (frame.reportId) this.#outbox.removeReport(frame.reportId);
        break;
    }
  }
}
