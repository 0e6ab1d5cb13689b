import { type Command, type CommandResultFrame, isCommandActive } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { getRemainingMs, getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { createInvalidations } from '../../database/message-bus';
import { defineStatement } from '../../database/prepared-statements';
import { COMMAND_COLUMNS } from './command-queries';
import { findCurrentCommand } from './end-commands';

type Waiter = (command: Command | undefined) => void;

interface OpenResult {
  commandId: string;
  unitId: string;
  status: CommandResultFrame['status'];
  error: string | null;
  now: string;
}

/** A waiting request reads its command this often, in case a bus message was lost. */
const RESULT_POLL_INTERVAL_MS = 250;

// has_result makes the event exactly-once. A late result leaves the command expired, and dates the release at its sending.
const storeOpenResult = defineStatement<OpenResult, Command>(
  'store_open_result',
  ({ commandId, unitId, status, error, now }) => sql`
    with updated as (
      update commands set has_result = true, completed_at = least(${now}, expires_at),
        status = case when status = 'sent' and expires_at > ${now} then ${status}::command_status else 'expired' end,
        error = case when status = 'sent' and expires_at > ${now} then ${error} end
      where id = ${commandId} and unit_id = ${unitId} and kind = 'open'
        and status <> 'failed' and sent_at is not null and not has_result
      returning *
    ), logged as (
      insert into events (unit_id, type, actor_user_id, has_actor, occurred_at, meta)
      select unit_id, 'remote_open', requested_by, true, case when status = 'done' then completed_at else sent_at end,
        jsonb_strip_nulls(jsonb_build_object('commandId', id, 'isAfterExpiry', nullif(status = 'expired', false)))
      from updated where ${status} = 'done'
    )
    select ${COMMAND_COLUMNS} from updated`,
);

/** Stores the results of opens, and hands them to the requests that wait for them on any process. */
export class OpenResults {
  readonly #waitersByCommandId = new Map<string, Set<Waiter>>();

  constructor(private readonly context: Context) {
    context.bus.subscribe('command_ended', ({ command }) => this.#notifyWaiters(command));
  }

  /** Returns false when the frame is not the first result of an open that was sent to this unit. */
  async storeResult(unitId: string, { commandId, status, error }: CommandResultFrame): Promise<boolean> {
    const { database, bus, clock } = this.context;
    const [command] = await storeOpenResult(database, {
      commandId,
      unitId,
      status,
      error: status === 'failed' ? error || 'unit_error' : null,
      now: getTimestamp(clock),
    });
    if (!command) return false;
    // A request that waits here saves the NOTIFY. Its repeat on another process finds the result by polling.
    if (!this.#notifyWaiters(command)) bus.publish({ type: 'command_ended', command });
    if (status === 'done') bus.publish(...createInvalidations(unitId, ['events']));
    return true;
  }

  /** Resolves once the command is done, failed or expired. A database outage rejects only after the expiry. */
  async waitForEnd(command: Command): Promise<Command> {
    const { clock } = this.context;
    let currentCommand = command;
    while (isCommandActive(currentCommand)) {
      const delayMs = Math.min(RESULT_POLL_INTERVAL_MS, Math.max(1, getRemainingMs(clock, command.expiresAt)));
      try {
        currentCommand = (await this.#waitForMessage(command.id, delayMs)) ??
          (await findCurrentCommand(this.context, command.id)) ?? { ...command, status: 'expired' };
      } catch (error) {
        if (getRemainingMs(clock, command.expiresAt) <= 0) throw error;
      }
    }
    return currentCommand;
  }

  #waitForMessage(commandId: string, timeoutMs: number): Promise<Command | undefined> {
    return new Promise((resolve) => {
      const waiters = this.#waitersByCommandId.get(commandId) ?? new Set();
      const waiter: Waiter = (command) => {
        cancelTimer();
        waiters.delete(waiter);
        if (waiters.size === 0) this.#waitersByCommandId.delete(commandId);
        resolve(command);
      };
      const cancelTimer = this.context.clock.startTimer(timeoutMs, () => waiter(undefined));
      this.#waitersByCommandId.set(commandId, waiters.add(waiter));
    });
  }

  #notifyWaiters(command: Command): boolean {
    const waiters = this.#waitersByCommandId.get(command.id);
    for (const waiter of waiters ?? []) waiter(command);
    return waiters !== undefined;
  }
}
