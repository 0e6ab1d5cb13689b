import { randomUUID } from 'node:crypto';
import {
  type Command,
  type CommandRequest,
  ENROL_TIMEOUT_MS,
  OPEN_RATE_LIMIT_MS,
  OPEN_TIMEOUT_MS,
  UNIT_OFFLINE_AFTER_MS,
} from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import { type Clock, getRemainingMs, getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { defineStatement } from '../../database/prepared-statements';
import { getSqlState, UNIQUE_VIOLATION } from '../../database/query-errors';
import { isWindowClosed } from '../../database/sql-fragments';
import { assertAccess } from '../memberships/unit-access';
import { getOnlineThreshold, isUnitOnline } from '../units/unit-status';
import { hasActiveStatus, selectCommandAccess } from './command-queries';
import { expireCommands, failCommand, findCurrentCommand } from './end-commands';

export interface CommandAttempt extends CommandRequest {
  unitId: string;
  userId: string;
  /** The number of the unit's connection to this process, if it has one. */
  localConnectionNumber: number | undefined;
}

interface InsertValues extends Pick<Command, 'id' | 'unitId' | 'kind' | 'requestedBy' | 'createdAt' | 'expiresAt'> {
  localConnectionNumber: number | undefined;
  notAfterMs: number | undefined;
  isBeforeNotAfter: boolean;
  onlineThreshold: string;
}

interface InsertOutcome {
  hasAccess: boolean | null;
  isOnline: boolean;
  /** Null when a check refused the command. */
  status: 'queued' | 'sent' | null;
}

const TIMEOUT_MS_BY_KIND = { open: OPEN_TIMEOUT_MS, enrol_tag: ENROL_TIMEOUT_MS };

// Every check, the rate limit and the insert are one statement, so a refused request changes nothing.
const insertCommand = defineStatement<InsertValues, InsertOutcome>(
  'insert_command',
  ({
    id,
    unitId,
    kind,
    requestedBy,
    createdAt,
    expiresAt,
    localConnectionNumber,
    notAfterMs,
    isBeforeNotAfter,
    onlineThreshold,
  }) => sql`
    with checks as (
      select ${selectCommandAccess(unitId, requestedBy, kind)} as "hasAccess", ${isUnitOnline(onlineThreshold)} as "isOnline",
        connection_number = ${localConnectionNumber} as is_local,
        ${isBeforeNotAfter} and not exists (select from commands where id = ${id}) as is_new
      from unit_presence where unit_id = ${unitId}
    ), rate_limit as (
      update users set last_open_at = ${createdAt} from checks
      where id = ${requestedBy} and ${kind} = 'open' and "hasAccess" and is_new and "isOnline"
        and ${isWindowClosed(sql`last_open_at`, OPEN_RATE_LIMIT_MS, createdAt)}
      returning true
    ), inserted as (
      insert into commands (id, unit_id, kind, requested_by, created_at, expires_at, not_after, status, sent_at)
      select ${id}, ${unitId}, ${kind}, ${requestedBy}, ${createdAt}, ${expiresAt}, to_timestamp(${notAfterMs}::float8 / 1000),
        case when is_local then 'sent'::command_status else 'queued' end, case when is_local then ${createdAt}::timestamptz end
      from checks
      where "hasAccess" and is_new and "isOnline" and case
        when ${kind} = 'open' then exists (select from rate_limit)
        else not exists (select from commands where unit_id = ${unitId} and kind = 'enrol_tag' and ${hasActiveStatus})
      end
      returning status
    )
    select "hasAccess", "isOnline", (select status from inserted) from checks`,
);

function checkNotAfter(clock: Clock, { notAfter }: CommandRequest): boolean {
  return notAfter === undefined || getRemainingMs(clock, notAfter) >= 0;
}

async function findRepeatedCommand(
  context: Context,
  { commandId, unitId, userId, kind }: CommandAttempt,
): Promise<Command | undefined> {
  const command = commandId === undefined ? undefined : await findCurrentCommand(context, commandId);
  if (!command || (command.requestedBy === userId && command.unitId === unitId && command.kind === kind))
    return command;
  throw new ApiError('command_id_conflict', 'commandId belongs to a command of another user, unit or kind');
}

function createRefusal(
  { kind, notAfter }: CommandAttempt,
  isBeforeNotAfter: boolean,
  isOnline: boolean | undefined,
): ApiError {
  if (!isBeforeNotAfter) return new ApiError('request_expired', `the request arrived after notAfter (${notAfter})`);
  if (!isOnline)
    return new ApiError('unit_offline', `the unit sent no heartbeat in the last ${UNIT_OFFLINE_AFTER_MS} ms`);
  if (kind === 'enrol_tag') return new ApiError('enrolment_active', 'the unit already has an active enrolment');
  return new ApiError('rate_limited', `a user may open once per ${OPEN_RATE_LIMIT_MS} ms`, {
    retryAfterMs: OPEN_RATE_LIMIT_MS,
  });
}

async function startCommand(context: Context, command: Command, request: CommandRequest): Promise<Command> {
  // After notAfter the app may have got a 404 for this command, and told the user that the door stays shut.
  if (!checkNotAfter(context.clock, request)) {
    const failure = { commandId: command.id, error: 'request_expired', fromStatuses: [command.status] } as const;
    return (await failCommand(context, failure)) ?? command;
  }
  if (command.status === 'sent') context.bus.publishLocally({ type: 'command_sent', command });
  else context.bus.publish({ type: 'command_queued', unitId: command.unitId });
  return command;
}

/** Creates a command and hands it to the unit's connection, or returns the existing one for a repeated `commandId`. */
export async function createCommand(context: Context, attempt: CommandAttempt): Promise<Command> {
  const { database, clock } = context;
  const { unitId, kind, localConnectionNumber } = attempt;
  if (kind === 'enrol_tag') await expireCommands(context);
  const createdAt = getTimestamp(clock);
  const expiresAt = new Date(Date.parse(createdAt) + TIMEOUT_MS_BY_KIND[kind]).toISOString();
  const fields = {
    id: attempt.commandId ?? randomUUID(),
    unitId,
    kind,
    requestedBy: attempt.userId,
    createdAt,
    expiresAt,
  };
  const isBeforeNotAfter = checkNotAfter(clock, attempt);
  let outcome: InsertOutcome | undefined;
  try {
    [outcome] = await insertCommand(database, {
      ...fields,
      localConnectionNumber,
      notAfterMs: attempt.notAfter ? Date.parse(attempt.notAfter) : undefined,
      isBeforeNotAfter,
      onlineThreshold: getOnlineThreshold(clock),
    });
  } catch (error) {
    // A concurrent request committed the same id or another enrolment, which the next attempt's checks will see.
    if (getSqlState(error) === UNIQUE_VIOLATION) return createCommand(context, attempt);
    throw error;
  }
  assertAccess(outcome?.hasAccess);
  if (outcome?.status) {
    return startCommand(
      context,
      { ...fields, status: outcome.status, completedAt: null, error: null, maskedUid: null, tagId: null },
      attempt,
    );
  }
  const repeatedCommand = await findRepeatedCommand(context, attempt);
  if (!repeatedCommand) throw createRefusal(attempt, isBeforeNotAfter, outcome?.isOnline);
  return repeatedCommand;
}
