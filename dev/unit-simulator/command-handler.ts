import type { CommandFrame } from '@foyerkey/protocol';
import type { DoorController } from './door-controller';
import type { ReportOutbox } from './report-outbox';
import type { UnitContext } from './unit-context';
import type { CommandOutcome } from './unit-record';

type TimedCommand = Exclude<CommandFrame, { kind: 'sync_tags' }>;

/** Runs each command once and before its deadline, and holds the active enrolment. */
export class CommandHandler {
  readonly #context: UnitContext;
  readonly #outbox: ReportOutbox;
  readonly #door: DoorController;
  #enrolment: TimedCommand | null = null;

  constructor(context: UnitContext, outbox: ReportOutbox, door: DoorController) {
    this.#context = context;
    this.#outbox = outbox;
    this.#door = door;
  }

  runCommand(command: CommandFrame): CommandOutcome {
    const { storage } = this.#context;
    const { commandId } = command;
    if (!storage.addCommandId(commandId)) return 'duplicate';

    if (command.kind === 'sync_tags') {
      storage.replaceUids(command.uids);
      this.#outbox.addResult({ commandId, status: 'done', tagListHash: storage.getTagListHash() });
    } else if (!this.#isBeforeDeadline(command)) {
      // No result: the server expires the command itself.
      return 'past_deadline';
    } else if (command.kind === 'open') {
      this.#door.releaseLock({ cause: 'command', commandId });
      this.#outbox.addResult({ commandId, status: 'done' });
    } else {
      this.#enrolment = command;
    }
    return 'executed';
  }

  isEnrolling(): boolean {
    return this.#enrolment !== null && this.#isBeforeDeadline(this.#enrolment);
  }

  cancelEnrolment(commandId: string): void {
    if (this.#enrolment?.commandId === commandId) this.#enrolment = null;
  }

  /** Reports `uid` as the active enrolment's result. Returns false when no enrolment is active. */
  completeEnrolment(uid: string): boolean {
    if (!this.#enrolment || !this.isEnrolling()) return false;
    this.#outbox.addResult({ commandId: this.#enrolment.commandId, status: 'done', uid });
    this.#enrolment = null;
    return true;
  }

  #isBeforeDeadline({ deadlineUptimeMs }: TimedCommand): boolean {
    return this.#context.clock.getUptimeMs() < deadlineUptimeMs;
  }
}
