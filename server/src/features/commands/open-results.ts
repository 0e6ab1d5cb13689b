import { type Command, type CommandResultFrame, isCommandActive } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { getRemainingMs, getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { type CommandEnd, createInvalidations, publishOnCommit } from '../../database/message-bus';
import { defineBatchStatement } from '../../database/prepared-statements';
import { isRowConflict } from '../../database/query-errors';
import { formatTimestamp } from '../../database/timestamp';
import { createCoalescer } from '../../runtime/coalescer';
import { findCurrentCommand } from './end-commands';

type Waiter = (end: CommandEnd | undefined) => void;

interface OpenResult {
  commandId: string;
  unitId: string;
  status: CommandResultFrame['status'];
  error: string | null;
  now: string;
  /** False when the request waits on this process. Its repeat on another one finds the result by polling. */
  shouldPublish: boolean;
}

/** A waiting request reads its command this often, in case a bus message was lost. */
const RESULT_POLL_INTERVAL_MS = 250;

const commandEnd = sql`json_build_object('id', id, 'status', commands.status, 'error', commands.error,
  'completedAt', ${formatTimestamp(sql`completed_at`)})`;
const publishCommandEnd = publishOnCommit(sql`json_build_object('type', 'command_ended', 'command', ${commandEnd})`);

// has_result makes the event exactly-once. A late result leaves the command expired, and dates the release at its sending.
const storeOpenResults = defineBatchStatement<OpenResult, CommandEnd & { index: number }>(
  'store_open_results',
  {
    commandId: 'uuid',
    unitId: 'uuid',
    status: 'command_status',
    error: 'text',
    now: 'timestamptz',
    shouldPublish: 'boolean',
  },
  (results) => sql`
    with updated as (
      update commands set has_result = true, completed_at = least(now, expires_at),
        status = case when commands.status = 'sent' and expires_at > now then result.status else 'expired' end,
        error = case when commands.status = 'sent' and expires_at > now then result.error end
      from ${results} as result
      -- The first condition keeps the plan on the primary key, whatever the size of the table when it was made.
      where id = any(array(select "commandId" from ${results} as result))
        and (id, unit_id) = ("commandId", "unitId") and kind = 'open'
        and commands.status <> 'failed' and sent_at is not null and not has_result
      returning index, id, unit_id, requested_by, commands.status, commands.error, sent_at, completed_at,
        result.status = 'done' as is_released,
        case when "shouldPublish" then ${publishCommandEnd} end is null
    ), logged as (
      insert into events (unit_id, type, actor_user_id, has_actor, occurred_at, meta)
      select unit_id, 'remote_open', requested_by, true, case when status = 'done' then completed_at else sent_at end,
        case when status = 'done' then jsonb_build_object('commandId', id)
          else jsonb_build_object('commandId', id, 'isAfterExpiry', true) end
      from updated where is_released
    )
    select index, id, status, error, ${formatTimestamp(sql`completed_at`)} as "completedAt" from updated`,
);

/** Stores the results of opens, and hands them to the requests that wait for them on any process. */
export class OpenResults {
  readonly #waitersByCommandId = new Map<string, Set<Waiter>>();

  readonly #storeOpenResult: (result: OpenResult) => Promise<CommandEnd | undefined>;

  constructor(private readonly context: Context) {
    this.#storeOpenResult = createCoalescer(
      (results: OpenResult[]) => storeOpenResults(context.database, results),
      isRowConflict,
    );
    context.bus.subscribe('command_ended', ({ command }) => this.#notifyWaiters(command));
  }

  /** Returns false when the frame is not the first result of an open that was sent to this unit. */
  async storeResult(unitId: string, { commandId, status, error }: CommandResultFrame): Promise<boolean> {
    const { bus, clock } = this.context;
    const command = await this.#storeOpenResult({
      commandId,
      unitId,
      status,
      error: status === 'failed' ? error || 'unit_error' : null,
      now: getTimestamp(clock),
      shouldPublish: !this.#waitersByCommandId.has(commandId),
    });
    if (!command) return false;
    this.#notifyWaiters(command);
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
        const end =
          (await this.#waitForMessage(command.id, delayMs)) ?? (await findCurrentCommand(this.context, command.id));
        if (!end) throw new Error(`command ${command.id} no longer exists`);
        currentCommand = { ...command, status: end.status, error: end.error, completedAt: end.completedAt };
      } catch (error) {
        if (getRemainingMs(clock, command.expiresAt) <= 0) throw error;
      }
    }
    return currentCommand;
  }

  #waitForMessage(commandId: string, timeoutMs: number): Promise<CommandEnd | undefined> {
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

  #notifyWaiters(command: CommandEnd): boolean {
    const waiters = this.#waitersByCommandId.get(command.id);
    for (const waiter of waiters ?? []) waiter(command);
    return waiters !== undefined;
  }
}
