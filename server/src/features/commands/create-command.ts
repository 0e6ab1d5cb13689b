import { randomUUID } from 'node:crypto';
import {
  type Command,
  type CommandRequest,
  ENROL_TIMEOUT_MS,
  OPEN_RATE_LIMIT_MS,
  OPEN_TIMEOUT_MS,
  UNIT_OFFLINE_AFTER_MS,
} from '@foyerkey/protocol';
import { ApiError } from '../../api-error';
import type { Context } from '../../context';
import { getSqlState, UNIQUE_VIOLATION } from '../../database/query-errors';
import { hashSecret } from '../../secrets';
import { createUnauthenticatedError, extendSession } from '../accounts/sessions';
import { assertAccess } from '../memberships/unit-access';
import { expireCommands, failCommand, findCurrentCommand } from './end-commands';
import type { CommandInserter, InsertOutcome, NewCommand } from './insert-commands';

export interface CommandContext extends Context {
  insertCommand: CommandInserter;
  getLocalConnectionNumber(unitId: string): number | undefined;
}

interface CommandAttempt {
  sessionToken: string;
  unitId: string;
  request: CommandRequest;
}

const TIMEOUT_MS_BY_KIND = { open: OPEN_TIMEOUT_MS, enrol_tag: ENROL_TIMEOUT_MS };

function buildNewCommand(context: CommandContext, { sessionToken, unitId, request }: CommandAttempt): NewCommand {
  const nowMs = context.clock.getTimeMs();
  const notAfterMs = request.notAfter === undefined ? undefined : Date.parse(request.notAfter);
  return {
    commandId: request.commandId ?? randomUUID(),
    unitId,
    kind: request.kind,
    tokenHash: hashSecret(sessionToken),
    createdAt: new Date(nowMs).toISOString(),
    expiresAt: new Date(nowMs + TIMEOUT_MS_BY_KIND[request.kind]).toISOString(),
    notAfterMs,
    isBeforeNotAfter: !hasPassed(notAfterMs, nowMs),
    localConnectionNumber: context.getLocalConnectionNumber(unitId),
  };
}

function hasPassed(notAfterMs: number | undefined, nowMs: number): boolean {
  return notAfterMs !== undefined && nowMs > notAfterMs;
}

async function findRepeatedCommand(
  context: Context,
  { commandId, unitId, kind }: NewCommand,
  userId: string,
): Promise<Command | undefined> {
  const command = await findCurrentCommand(context, commandId);
  if (!command || (command.requestedBy === userId && command.unitId === unitId && command.kind === kind)) {
    return command;
  }
  throw new ApiError('command_id_conflict', 'commandId belongs to a command of another user, unit or kind');
}

function createRefusal({ kind, isBeforeNotAfter, createdAt }: NewCommand, isOnline: boolean | null): ApiError {
  if (!isBeforeNotAfter) return new ApiError('request_expired', `the request arrived at ${createdAt}, after notAfter`);
  if (!isOnline) return new ApiError('unit_offline', `the unit sent no heartbeat for ${UNIT_OFFLINE_AFTER_MS} ms`);
  if (kind === 'enrol_tag') return new ApiError('enrolment_active', 'the unit already has an active enrolment');
  return new ApiError('rate_limited', `a user may open once per ${OPEN_RATE_LIMIT_MS} ms`, {
    retryAfterMs: OPEN_RATE_LIMIT_MS,
  });
}

async function startCommand(
  context: Context,
  newCommand: NewCommand,
  requestedBy: string,
  status: 'queued' | 'sent',
): Promise<Command> {
  const { commandId, unitId, kind, createdAt, expiresAt } = newCommand;
  const command = {
    id: commandId,
    unitId,
    kind,
    requestedBy,
    status,
    createdAt,
    expiresAt,
    completedAt: null,
    error: null,
    maskedUid: null,
    tagId: null,
  };
  // After notAfter the app may have got a 404 for this command, and told the user that the door stays shut.
  if (hasPassed(newCommand.notAfterMs, context.clock.getTimeMs())) {
    return (await failCommand(context, { commandId, error: 'request_expired', fromStatuses: [status] })) ?? command;
  }
  if (status === 'sent') context.bus.publishLocally({ type: 'command_sent', command });

  return command;
}

/**
 * Authenticates the caller, creates a command and hands it to the unit's connection. A repeated `commandId` returns the
 * existing command.
 */
export async function createCommand(context: CommandContext, attempt: CommandAttempt): Promise<Command> {
  if (attempt.request.kind === 'enrol_tag') await expireCommands(context);
  const newCommand = buildNewCommand(context, attempt);
  let outcome: InsertOutcome | undefined;
  try {
    outcome = await context.insertCommand(newCommand);
  } catch (error) {
    // A concurrent request committed the same id or another enrolment, which the next attempt's checks will see.
    if (getSqlState(error) === UNIQUE_VIOLATION) return createCommand(context, attempt);
    throw error;
  }
  if (!outcome) throw createUnauthenticatedError();
  extendSession(context, outcome);
  assertAccess(outcome.hasAccess);
  if (outcome.status) return startCommand(context, newCommand, outcome.userId, outcome.status);
  const repeatedCommand = await findRepeatedCommand(context, newCommand, outcome.userId);
  if (!repeatedCommand) throw createRefusal(newCommand, outcome.isOnline);
  return repeatedCommand;
}
