import { ACTIVE_COMMAND_STATUSES, type Command } from '@foyerkey/protocol';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { type BusMessage, createInvalidations } from '../../database/message-bus';
import { defineStatement } from '../../database/prepared-statements';
import { commands } from '../../database/schema';
import { isOneOf } from '../../database/sql-fragments';
import { selectAccess } from '../memberships/unit-access';

/** The fields of Command, from a `commands` row. */
export const COMMAND_COLUMNS = sql`
  id, unit_id as "unitId", kind, requested_by as "requestedBy", status, created_at as "createdAt",
  expires_at as "expiresAt", completed_at as "completedAt", error, masked_uid as "maskedUid", tag_id as "tagId"`;

export const hasActiveStatus = isOneOf(commands.status, ACTIVE_COMMAND_STATUSES);

/** selectAccess for a command of `kind`: any approved member opens, and only the admin enrols. */
export function selectCommandAccess(unitId: SQLWrapper, userId: SQLWrapper, kind: SQLWrapper): SQL {
  return selectAccess(unitId, userId, sql`case when ${kind} = 'open' then 'resident' else 'admin' end`);
}

const selectCommand = defineStatement<{ commandId: string }, Command>(
  'select_command',
  ({ commandId }) => sql`select ${COMMAND_COLUMNS} from commands where id = ${commandId}`,
);

export async function findCommand(executor: Executor, commandId: string): Promise<Command | undefined> {
  const [command] = await selectCommand(executor, { commandId });
  return command;
}

/** Returns the messages that announce the end of `command`. */
export function describeCommandEnd(command: Command): BusMessage[] {
  if (command.kind === 'open') return [{ type: 'command_ended', command }];
  return command.requestedBy ? createInvalidations(command.unitId, ['commands'], command.requestedBy) : [];
}
