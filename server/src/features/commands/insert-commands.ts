import { type Command, type CommandRequest, OPEN_RATE_LIMIT_MS } from '@foyerkey/protocol';
import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { publishOnCommit } from '../../database/message-bus';
import { defineBatchStatement, type PreparedStatement } from '../../database/prepared-statements';
import { isRowConflict } from '../../database/query-errors';
import { isWindowClosed } from '../../database/sql-fragments';
import { createCoalescer } from '../../runtime/coalescer';
import { type StoredSession, selectActiveSession } from '../accounts/sessions';
import { isUnitOnline } from '../units/unit-status';
import { hasActiveStatus, selectCommandAccess } from './command-queries';

type RequestedKind = CommandRequest['kind'];

export interface NewCommand extends Pick<Command, 'unitId' | 'createdAt' | 'expiresAt'> {
  kind: RequestedKind;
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

const COLUMN_TYPES = {
  commandId: 'uuid',
  unitId: 'uuid',
  tokenHash: 'text',
  createdAt: 'timestamptz',
  expiresAt: 'timestamptz',
  notAfterMs: 'float8',
  isBeforeNotAfter: 'boolean',
  localConnectionNumber: 'int',
};

const passesChecks = sql`"hasAccess" and "isOnline" and "isBeforeNotAfter"
  and (select true from commands where commands.id = "commandId") is null`;

/** Each selects the rows of `checks` that also pass their kind's own limit. */
const SELECT_ACCEPTED_BY_KIND: Record<RequestedKind, SQL> = {
  open: sql`
    update users set last_open_at = "createdAt" from checks
    where users.id = "userId" and ${passesChecks}
      and ${isWindowClosed(sql`last_open_at`, OPEN_RATE_LIMIT_MS, sql`"createdAt"`)}
    returning index, "commandId", "unitId", "userId", "createdAt", "expiresAt", "notAfterMs", status`,
  enrol_tag: sql`
    select * from checks where ${passesChecks}
      and not exists (select from commands where unit_id = "unitId" and kind = 'enrol_tag' and ${hasActiveStatus})`,
};

/** Authentication, every check and the insert are one statement, so a refused request changes nothing. */
function defineInsertStatement(kind: RequestedKind): PreparedStatement<NewCommand[], InsertOutcome[]> {
  const kindLiteral = sql`${kind}`.inlineParams();
  return defineBatchStatement<Omit<NewCommand, 'kind'>, InsertOutcome>(
    `insert_${kind}`,
    COLUMN_TYPES,
    (requests) => sql`
      with checks as materialized (
        select *, ${selectCommandAccess(sql`"unitId"`, sql`"userId"`, kindLiteral)} as "hasAccess"
        from ${requests} as request
        cross join lateral (${selectActiveSession(sql`"tokenHash"`, sql`"createdAt"`)}) as session
        left join lateral (
          select ${isUnitOnline(sql`"createdAt"`)} as "isOnline",
            case when connection_number = "localConnectionNumber" then 'sent'::command_status else 'queued' end as status
          from unit_presence where unit_id = "unitId" limit 1
        ) as presence on true
      ), accepted as (${SELECT_ACCEPTED_BY_KIND[kind]}), inserted as (
        insert into commands (id, unit_id, kind, requested_by, created_at, expires_at, not_after, status, sent_at)
        select "commandId", "unitId", ${kindLiteral}, "userId", "createdAt", "expiresAt", to_timestamp("notAfterMs" / 1000),
          status, case when status = 'sent' then "createdAt" end
        from accepted
        returning case when status = 'queued' then ${publishQueuedCommand} end is null
      )
      select index, id, "userId", "needsExtension", "hasAccess", "isOnline",
        case when index = any(array(select index from accepted)) then status end as status
      from checks`,
  );
}

export function createCommandInserter({ database }: Context): CommandInserter {
  function createKindInserter(kind: RequestedKind): CommandInserter {
    const insertCommands = defineInsertStatement(kind);
    return createCoalescer((commands: NewCommand[]) => insertCommands(database, commands), isRowConflict);
  }
  const inserterByKind = { open: createKindInserter('open'), enrol_tag: createKindInserter('enrol_tag') };
  return (command) => inserterByKind[command.kind](command);
}
