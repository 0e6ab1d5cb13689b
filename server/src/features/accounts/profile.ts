import type { MeResponse, PushStatus, RouteBody, Routes, User } from '@foyerkey/protocol';
import { eq, sql } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { createInvalidations } from '../../database/message-bus';
import { defineStatement } from '../../database/prepared-statements';
import { users } from '../../database/schema';
import { listOwnMemberships } from '../memberships/membership-queries';
import type { Session } from './sessions';
import { getUser } from './user-queries';

const selectPushToken = defineStatement<{ sessionId: string }, unknown>(
  'select_push_token',
  ({ sessionId }) => sql`select from sessions where id = ${sessionId} and push_token is not null`,
);

async function getPushStatus({ database, pushSender }: Context, sessionId: string): Promise<PushStatus> {
  if (!pushSender) return 'no_gateway';
  return (await selectPushToken(database, { sessionId })).length > 0 ? 'ready' : 'no_token';
}

export async function getProfile(context: Context, session: Session): Promise<MeResponse> {
  const { database, clock } = context;
  return {
    user: await getUser(database, session.userId),
    memberships: await listOwnMemberships(database, clock, session.userId),
    pushStatus: await getPushStatus(context, session.id),
    serverTime: getTimestamp(clock),
  };
}

export async function updateProfile(
  { database, bus, clock }: Context,
  userId: string,
  changes: RouteBody<Routes['updateMe']>,
): Promise<User> {
  if (Object.keys(changes).length > 0) await database.update(users).set(changes).where(eq(users.id, userId));
  for (const { unitId, status } of await listOwnMemberships(database, clock, userId)) {
    if (status === 'removed') continue;
    bus.publish(...createInvalidations(unitId, ['me'], userId));
    if (changes.displayName)
      bus.publish(...createInvalidations(unitId, status === 'approved' ? ['members', 'tags', 'events'] : ['members']));
  }
  return getUser(database, userId);
}
