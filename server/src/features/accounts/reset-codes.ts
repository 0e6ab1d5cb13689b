import { formatCode, RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MS } from '@foyerkey/protocol';
import { eq, type SQL, sql } from 'drizzle-orm';
import { type Clock, getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { users } from '../../database/schema';
import { generateCode, hashSecret } from '../../secrets';

export interface IssuedResetCode {
  resetCode: string;
  expiresAt: string;
}

/** Replaces the user's earlier code, if there is one. */
export async function issueResetCode(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  userId: string,
): Promise<IssuedResetCode> {
  const resetCode = generateCode(RESET_CODE_LENGTH);
  const expiresAt = getTimestamp(clock, RESET_CODE_LIFETIME_MS);
  await database
    .update(users)
    .set({ resetCodeHash: hashSecret(resetCode), resetCodeExpiresAt: expiresAt })
    .where(eq(users.id, userId));
  return { resetCode: formatCode(resetCode), expiresAt };
}

/** Matches the `users` row for which this canonical `resetCode` is valid now. */
export function matchResetCode(clock: Clock, email: string, resetCode: string): SQL {
  return sql`${users.email} = ${email} and ${users.resetCodeHash} = ${hashSecret(resetCode)}
    and ${users.resetCodeExpiresAt} > ${getTimestamp(clock)}`;
}
