import type { PushRegistration } from '@foyerkey/protocol';
import { eq, sql } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import { type Context, runTransaction } from '../../context';
import type { Executor } from '../../database/database';
import { sessions } from '../../database/schema';

export async function clearPushToken(executor: Executor, pushToken: string): Promise<void> {
  await executor
    .update(sessions)
    .set({ pushToken: null, pushPlatform: null, pushRegisteredAt: null, deviceName: null })
    .where(sql`md5(${sessions.pushToken}) = md5(${pushToken})`);
}

/** Moves the token to this session, so that a phone gets the pushes of only the user who signed in last. */
export function registerPushToken(
  context: Context,
  sessionId: string,
  { pushToken, platform, deviceName }: PushRegistration,
): Promise<void> {
  return runTransaction(context, async ({ transaction, clock }) => {
    // Concurrent registrations of one token serialize, since there may be no row to lock yet.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${pushToken}, 0))`);
    await clearPushToken(transaction, pushToken);
    await transaction
      .update(sessions)
      .set({ pushToken, pushPlatform: platform, pushRegisteredAt: getTimestamp(clock), deviceName: deviceName || null })
      .where(eq(sessions.id, sessionId));
  });
}
