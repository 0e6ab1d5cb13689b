import { type Command, type CommandError, isCommandActive } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { getRemainingMs, getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { defineStatement } from '../../database/prepared-statements';
import { COMMAND_COLUMNS, describeCommandEnd, findCommand, hasActiveStatus } from './command-queries';

const markExpired = defineStatement<{ now: string }, Command>(
  'mark_commands_expired',
  ({ now }) => sql`
    update commands set status = 'expired', completed_at = expires_at
    where id = any(array(select id from commands where ${hasActiveStatus} and expires_at <= ${now} order by id for update))
    returning ${COMMAND_COLUMNS}`,
);

/** Expires every overdue command, whichever process created it. */
export async function expireCommands({ database, bus, clock }: Context): Promise<void> {
  const expiredCommands = await markExpired(database, { now: getTimestamp(clock) });
  for (const command of expiredCommands) bus.publish(...describeCommandEnd(command));
}

/** Like findCommand, but never returns an overdue command as active. */
export async function findCurrentCommand(context: Context, commandId: string): Promise<Command | undefined> {
  const command = await findCommand(context.database, commandId);
  if (!command || !isCommandActive(command) || getRemainingMs(context.clock, command.expiresAt) > 0) return command;
  await expireCommands(context);
  return findCommand(context.database, commandId);
}

interface CommandFailure {
  commandId: string;
  error: CommandError;
  /** The command fails only from one of these. */
  fromStatuses: readonly Command['status'][];
}

const markFailed = defineStatement<CommandFailure & { now: string }, Command>(
  'mark_command_failed',
  ({ commandId, error, fromStatuses, now }) => sql`
    update commands set status = 'failed', error = ${error}, completed_at = ${now}
    where id = ${commandId} and status = any(${fromStatuses}::command_status[])
    returning ${COMMAND_COLUMNS}`,
);

export async function failCommand(
  { database, bus, clock }: Context,
  failure: CommandFailure,
): Promise<Command | undefined> {
  const [command] = await markFailed(database, { ...failure, now: getTimestamp(clock) });
  if (command) bus.publish(...describeCommandEnd(command));
  return command;
}
