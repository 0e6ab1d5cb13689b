import { HOUR_MS, SESSION_IDLE_TIMEOUT_MS } from '@foyerkey/protocol';
import { and, eq, not, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import { getTimestamp } from '../../clock';
import type { Context, TransactionContext } from '../../context';
import { defineStatement } from '../../database/prepared-statements';
import { sessions } from '../../database/schema';
import { formatInterval } from '../../database/sql-fragments';
import { generateToken, hashSecret } from '../../secrets';

export interface Session {
  id: string;
  userId: string;
}

export interface StoredSession extends Session {
  needsExtension: boolean;
}

/** `lastUsedAt` is written at most this often, so that most requests write nothing. */
const EXTENSION_INTERVAL_MS = HOUR_MS;

export function createUnauthenticatedError(): ApiError {
  return new ApiError('unauthenticated', 'sessionToken is missing, revoked or expired');
}

export function isSessionActive(now: string | SQLWrapper): SQL {
  return sql`(sessions.last_used_at >= ${now}::timestamptz - ${formatInterval(SESSION_IDLE_TIMEOUT_MS)})`;
}

export async function createSession({ transaction, clock }: TransactionContext, userId: string): Promise<string> {
  const sessionToken = generateToken();
  await transaction
    .insert(sessions)
    .values({ userId, tokenHash: hashSecret(sessionToken), lastUsedAt: getTimestamp(clock) });
  return sessionToken;
}

/** Selects the StoredSession of a token, unless it has expired. */
export function selectActiveSession(tokenHash: SQLWrapper, now: SQLWrapper): SQL {
  return sql`select id, user_id as "userId", 
      last_used_at < ${now}::timestamptz - ${formatInterval(EXTENSION_INTERVAL_MS)} as "needsExtension"
    from sessions
    where token_hash = ${tokenHash} and ${isSessionActive(now)} limit 1`;
}

const selectSession = defineStatement<{ tokenHash: string; now: string }, StoredSession>(
  'select_session',
  ({ tokenHash, now }) => selectActiveSession(tokenHash, now),
);

export function extendSession({ database, tasks, clock }: Context, { id, needsExtension }: StoredSession): void {
  if (!needsExtension) return;
  void tasks.trackTask(
    'extend_session',
    database
      .update(sessions)
      .set({ lastUsedAt: getTimestamp(clock) })
      .where(eq(sessions.id, id))
      .execute(),
  );
}

/** Returns the session of `sessionToken` and extends it, or undefined when there is no active one. */
export async function authenticateSession(context: Context, sessionToken: string): Promise<Session | undefined> {
  const [session] = await selectSession(context.database, {
    tokenHash: hashSecret(sessionToken),
    now: getTimestamp(context.clock),
  });
  if (session) extendSession(context, session);
  return session;
}

const selectActiveSessions = defineStatement<{ sessionIds: string[]; now: string }, Pick<Session, 'id'>>(
  'select_active_sessions',
  ({ sessionIds, now }) =>
    sql`select id from sessions where id = any(${sessionIds}::uuid[]) and ${isSessionActive(now)}`,
);

export async function filterActiveSessions({ database, clock }: Context, sessionIds: string[]): Promise<Set<string>> {
  const rows = await selectActiveSessions(database, { sessionIds, now: getTimestamp(clock) });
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
  await database.delete(sessions).where(not(isSessionActive(getTimestamp(clock))));
}
