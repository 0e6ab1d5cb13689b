import { eq, inArray } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { doorUnits, memberships, users } from '../../database/schema';
import { assertNoTransferRequired, removeMember } from '../memberships/end-membership';
import { publishMembershipChange } from '../memberships/update-membership';
import { lockUnits } from '../units/lock-unit';
import { revokeSessions } from './sessions';
import { lockUser } from './user-queries';

export function deleteAccount(context: Context, userId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    const { transaction } = context;
    const isOwnMembership = eq(memberships.userId, userId);
    const isOwnUnit = inArray(
      doorUnits.id,
      transaction.select({ id: memberships.unitId }).from(memberships).where(isOwnMembership),
    );
    // Units are locked before users everywhere. The second pass covers a claim that committed before the user's lock.
    await lockUnits(transaction, isOwnUnit);
    await lockUser(transaction, userId, 'update');
    await lockUnits(transaction, isOwnUnit);

    const ownMemberships = await transaction.select().from(memberships).where(isOwnMembership);
    await assertNoTransferRequired(transaction, ownMemberships);
    for (const membership of ownMemberships) {
      if (membership.status === 'approved')
        await removeMember(context, membership, { actorUserId: userId, keepTags: true });
      else publishMembershipChange(context, membership);
    }
    await revokeSessions(context, userId);
    // Foreign keys delete the memberships, and clear the user from tags, commands and events.
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
