import type { User } from '@foyerkey/protocol';
import { eq, sql } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import type { Executor, Transaction } from '../../database/database';
import { defineStatement } from '../../database/prepared-statements';
import { users } from '../../database/schema';
import { createUnauthenticatedError } from './sessions';

export type UserRow = typeof users.$inferSelect;

const selectUser = defineStatement<{ userId: string }, User>(
  'select_user',
  ({ userId }) => sql`
    select id, email, display_name as "displayName", alerts_enabled as "alertsEnabled", created_at as "createdAt",
      (select push_token from sessions where user_id = users.id and push_token is not null
        order by push_registered_at desc limit 1) as "pushToken"
    from users where id = ${userId}`,
);

/** The calling user may have been deleted since the request was authenticated. */
function getCallerRow<Row>([row]: Row[]): Row {
  if (!row) throw createUnauthenticatedError();
  return row;
}

export async function getUser(executor: Executor, userId: string): Promise<User> {
  return getCallerRow(await selectUser(executor, { userId }));
}

export async function lockUser(transaction: Transaction, userId: string, strength: LockStrength): Promise<void> {
  getCallerRow(await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for(strength));
}

export async function findUserByEmail(executor: Executor, email: string): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}

/** For the operator's commands, which may reveal that an account is missing. */
export async function getUserIdByEmail(executor: Executor, email: string): Promise<string> {
  const user = await findUserByEmail(executor, email);
  if (!user) throw new Error(`no user has the e-mail address ${email}`);
  return user.id;
}
