import { HOUR_MS, SESSION_IDLE_TIMEOUT_MS } from '@foyerkey/protocol';
import { and, eq, not, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import { type Clock, getRemainingMs, getTimestamp } from '../../clock';
import type { Context, TransactionContext } from '../../context';
import { defineStatement } from '../../database/prepared-statements';
import { sessions } from '../../database/schema';
import { generateToken, hashSecret } from '../../secrets';

export interface Session {
  id: string;
  userId: string;
}

/** `lastUsedAt` is written at most this often, so that most requests write nothing. */
const TOUCH_INTERVAL_MS = HOUR_MS;

export function createUnauthenticatedError(): ApiError {
  return new ApiError('unauthenticated', 'sessionToken is missing, revoked or expired');
}

/** Returns the oldest `lastUsedAt` of a session that has not expired. */
export function getSessionThreshold(clock: Clock): string {
  return getTimestamp(clock, -SESSION_IDLE_TIMEOUT_MS);
}

export function isSessionActive(sessionThreshold: string | SQLWrapper): SQL {
  return sql`(sessions.last_used_at >= ${sessionThreshold})`;
}

export async function createSession({ transaction, clock }: TransactionContext, userId: string): Promise<string> {
  const sessionToken = generateToken();
  await transaction
    .insert(sessions)
    .values({ userId, tokenHash: hashSecret(sessionToken), lastUsedAt: getTimestamp(clock) });
  return sessionToken;
}

const selectSession = defineStatement<
  { tokenHash: string; sessionThreshold: string },
  Session & { lastUsedAt: string }
>(
  'select_session',
  ({ tokenHash, sessionThreshold }) => sql`
    select id, user_id as "userId", last_used_at as "lastUsedAt" from sessions
    where token_hash = ${tokenHash} and ${isSessionActive(sessionThreshold)}`,
);

/** Returns the session of `sessionToken` and extends it, or undefined when there is no active one. */
export async function authenticateSession(
  { database, clock }: Context,
  sessionToken: string,
): Promise<Session | undefined> {
  const [session] = await selectSession(database, {
    tokenHash: hashSecret(sessionToken),
    sessionThreshold: getSessionThreshold(clock),
  });
  if (session && -getRemainingMs(clock, session.lastUsedAt) > TOUCH_INTERVAL_MS) {
    await database
      .update(sessions)
      .set({ lastUsedAt: getTimestamp(clock) })
      .where(eq(sessions.id, session.id));
  }
  return session;
}

const selectActiveSessions = defineStatement<{ sessionIds: string[]; sessionThreshold: string }, Pick<Session, 'id'>>(
  'select_active_sessions',
  ({ sessionIds, sessionThreshold }) =>
    sql`select id from sessions where id = any(${sessionIds}::uuid[]) and ${isSessionActive(sessionThreshold)}`,
);

export async function filterActiveSessions({ database, clock }: Context, sessionIds: string[]): Promise<Set<string>> {
  const rows = await selectActiveSessions(database, { sessionIds, sessionThreshold: getSessionThreshold(clock) });
  return new Set(rows.map(({ id }) => id));
}

/** Ends the user's sessions that match `condition`, or all of them. */
export async function revokeSessions(
  { transaction, publishAfterCommit }: TransactionContext,
  userId: string,
  condition?: SQL,
): Promise<void> {
  await transaction.delete(sessions).where(and(eq(sessions.userId, userId), condition));
  publishAfterCommit({ type: 'sessions_revoked', userId });
}

export async function deleteExpiredSessions({ database, clock }: Context): Promise<void> {
  await database.delete(sessions).where(not(isSessionActive(getSessionThreshold(clock))));
}
