import type { Membership } from '@foyerkey/protocol';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import { type Context, runTransaction, type TransactionContext } from '../../context';
import type { Transaction } from '../../database/database';
import { doorUnits, memberships } from '../../database/schema';
import { recordEvents } from '../events/record-events';
import { removeTags } from '../tags/remove-tags';
import { flagHeldTags, flagUnclaimedTags } from '../tags/review-tags';
import { matchHolder } from '../tags/tag-queries';
import { lockMembership } from './membership-queries';
import { grantsAccess, requireAccess } from './unit-access';
import { assertMembershipStatus, publishMembershipChange, setMembershipStatus } from './update-membership';

async function deleteRequests(context: TransactionContext, condition: SQL | undefined): Promise<void> {
  const deletedRequests = await context.transaction.delete(memberships).where(condition).returning();
  for (const request of deletedRequests) publishMembershipChange(context, request);
}

async function unclaimUnit(context: TransactionContext, unitId: string): Promise<void> {
  await deleteRequests(
    context,
    and(eq(memberships.unitId, unitId), inArray(memberships.status, ['pending', 'rejected'])),
  );
  await flagUnclaimedTags(context, unitId);
}

/** Throws when one of `endingMemberships` is the admin of a unit that has other approved members. */
export async function assertNoTransferRequired(
  transaction: Transaction,
  endingMemberships: Membership[],
): Promise<void> {
  const adminUnitIds = endingMemberships.filter(({ role }) => role === 'admin').map(({ unitId }) => unitId);
  if (adminUnitIds.length === 0) return;
  const units = await transaction
    .selectDistinct({ id: doorUnits.id, label: doorUnits.label })
    .from(doorUnits)
    .innerJoin(memberships, eq(memberships.unitId, doorUnits.id))
    .where(and(inArray(doorUnits.id, adminUnitIds), eq(memberships.role, 'resident'), grantsAccess('resident')))
    .orderBy(doorUnits.label);
  if (units.length === 0) return;
  const unitIds = units.map(({ id }) => id).join(', ');
  throw new ApiError('admin_transfer_required', `the admin role must be transferred first for unit ids: ${unitIds}`, {
    units,
  });
}

/** Ends an approved membership. The caller holds the unit's lock and has called assertNoTransferRequired. */
export async function removeMember(
  context: TransactionContext,
  membership: Membership,
  { actorUserId, keepTags }: { actorUserId: string; keepTags: boolean },
): Promise<void> {
  const { unitId, userId } = membership;
  await setMembershipStatus(context, membership, 'removed', actorUserId);
  if (keepTags) await flagHeldTags(context, unitId, userId);
  else await removeTags(context, unitId, matchHolder(userId), actorUserId);
  const meta = actorUserId === userId ? { isSelfInitiated: true } : {};
  await recordEvents(context, [{ unitId, type: 'member_removed', actorUserId, subjectUserId: userId, meta }]);
  if (membership.role === 'admin') await unclaimUnit(context, unitId);
}

/** Cancels the caller's request, ends the caller's membership, or removes another member. */
export function deleteMembership(
  context: Context,
  userId: string,
  membershipId: string,
  keepTags: boolean,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const membership = await lockMembership(context.transaction, membershipId);
    const isOwn = membership.userId === userId;
    if (!isOwn || keepTags)
      await requireAccess(context.transaction, { unitId: membership.unitId, userId, requiredRole: 'admin' });
    if (isOwn && membership.status === 'pending') return deleteRequests(context, eq(memberships.id, membershipId));
    assertMembershipStatus(membership, ['approved']);
    await assertNoTransferRequired(context.transaction, [membership]);
    await removeMember(context, membership, { actorUserId: userId, keepTags });
  });
}
