import { type Command, OPEN_RATE_LIMIT_MS } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { publishOnCommit } from '../../database/message-bus';
import { defineBatchStatement } from '../../database/prepared-statements';
import { isRowConflict } from '../../database/query-errors';
import { isWindowClosed } from '../../database/sql-fragments';
import { createCoalescer } from '../../runtime/coalescer';
import { type StoredSession, selectActiveSession } from '../accounts/sessions';
import { isUnitOnline } from '../units/unit-status';
import { hasActiveStatus, selectCommandAccess } from './command-queries';

export interface NewCommand extends Pick<Command, 'unitId' | 'kind' | 'createdAt' | 'expiresAt'> {
  commandId: string;
  tokenHash: string;
  notAfterMs: number | undefined;
  isBeforeNotAfter: boolean;
  /** The number of the unit's connection to this process, if it has one. */
  localConnectionNumber: number | undefined;
}

/** The caller's session, and the result of each check. */
export interface InsertOutcome extends StoredSession {
  index: number;
  hasAccess: boolean | null;
  isOnline: boolean | null;
  /** Null when a check refused the command. */
  status: 'queued' | 'sent' | null;
}

/** Resolves with undefined when `tokenHash` matches no active session. */
export type CommandInserter = (command: NewCommand) => Promise<InsertOutcome | undefined>;

const publishQueuedCommand = publishOnCommit(sql`json_build_object('type', 'command_queued', 'unitId', unit_id)`);

// Authentication, every check, the rate limit and the insert are one statement, so a refused request changes nothing.
const insertCommands = defineBatchStatement<NewCommand, InsertOutcome>(
  'insert_commands',
  {
    commandId: 'uuid',
    unitId: 'uuid',
    kind: 'command_kind',
    tokenHash: 'text',
    createdAt: 'timestamptz',
    expiresAt: 'timestamptz',
    notAfterMs: 'float8',
    isBeforeNotAfter: 'boolean',
    localConnectionNumber: 'int',
  },
  (requests) => sql`
    with checks as (
      select request.*, session.*, presence.*,
        ${selectCommandAccess(sql`"unitId"`, sql`"userId"`, sql`kind`)} as "hasAccess",
        "isBeforeNotAfter" and (select true from commands where commands.id = "commandId") is null as is_new
      from ${requests} as request
      cross join lateral (${selectActiveSession(sql`"tokenHash"`, sql`"createdAt"`)}) as session
      left join lateral (
        select ${isUnitOnline(sql`"createdAt"`)} as "isOnline",
          case when connection_number = "localConnectionNumber" then 'sent'::command_status else 'queued' end as status
        from unit_presence where unit_id = "unitId" limit 1
      ) as presence on true
    ), rate_limit as (
      update users set last_open_at = "createdAt" from checks
      where users.id = "userId" and kind = 'open' and "hasAccess" and is_new and "isOnline"
        and ${isWindowClosed(sql`last_open_at`, OPEN_RATE_LIMIT_MS, sql`"createdAt"`)}
      returning index
    ), accepted as (
      select index from rate_limit
      union all select index from checks
      where kind = 'enrol_tag' and "hasAccess" and is_new and "isOnline"
        and (select true from commands where unit_id = "unitId" and commands.kind = 'enrol_tag' and ${hasActiveStatus}) is null
    ), inserted as (
      insert into commands (id, unit_id, kind, requested_by, created_at, expires_at, not_after, status, sent_at)
      select "commandId", "unitId", kind, "userId", "createdAt", "expiresAt", to_timestamp("notAfterMs" / 1000),
        status, case when status = 'sent' then "createdAt" end
      from checks where index = any(array(table accepted))
      returning case when status = 'queued' then ${publishQueuedCommand} end is null
    )
    select index, id, "userId", "needsExtension", "hasAccess", "isOnline",
      case when index = any(array(table accepted)) then status end as status
    from checks`,
);

export function createCommandInserter({ database }: Context): CommandInserter {
  return createCoalescer((commands: NewCommand[]) => insertCommands(database, commands), isRowConflict);
}
