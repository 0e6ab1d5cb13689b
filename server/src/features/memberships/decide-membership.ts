import type { Membership } from '@foyerkey/protocol';
import { ApiError } from '../../api-error';
import { type Context, runTransaction, type TransactionContext } from '../../context';
import { recordEvents } from '../events/record-events';
import { lockUnit } from '../units/lock-unit';
import { findAdmin, findMembership, lockMembership } from './membership-queries';
import { requireAccess } from './unit-access';
import { assertMembershipStatus, setMembershipStatus, updateMembership } from './update-membership';

export type MembershipDecision = (
  context: TransactionContext,
  membership: Membership,
  adminUserId: string,
) => Promise<Membership>;

export function decideMembership(
  context: Context,
  userId: string,
  membershipId: string,
  applyDecision: MembershipDecision,
): Promise<Membership> {
  return runTransaction(context, async (context) => {
    const membership = await lockMembership(context.transaction, membershipId);
    await requireAccess(context.transaction, { unitId: membership.unitId, userId, requiredRole: 'admin' });
    return applyDecision(context, membership, userId);
  });
}

export async function approveMembership(
  context: TransactionContext,
  membership: Membership,
  adminUserId: string | null,
): Promise<Membership> {
  assertMembershipStatus(membership, ['pending', 'rejected']);
  await recordEvents(context, [
    { unitId: membership.unitId, type: 'member_approved', actorUserId: adminUserId, subjectUserId: membership.userId },
  ]);
  return setMembershipStatus(context, membership, 'approved', adminUserId);
}

export function rejectMembership(
  context: TransactionContext,
  membership: Membership,
  adminUserId: string,
): Promise<Membership> {
  assertMembershipStatus(membership, ['pending']);
  return setMembershipStatus(context, membership, 'rejected', adminUserId);
}

export async function transferAdmin(context: TransactionContext, membership: Membership): Promise<Membership> {
  assertMembershipStatus(membership, ['approved']);
  if (membership.role === 'admin') throw new ApiError('invalid_membership_status', 'membership role is already admin');
  const previousAdmin = await findAdmin(context.transaction, membership.unitId);
  if (!previousAdmin)
    throw new ApiError('invalid_membership_status', 'unit is unclaimed: the next scan makes its admin');
  await updateMembership(context, previousAdmin, { role: 'resident' });
  return updateMembership(context, membership, { role: 'admin' });
}

/** The operator's replacement for an admin who is gone. The previous admin stays as a resident. */
export function appointAdmin(context: Context, unitId: string, userId: string): Promise<Membership> {
  return runTransaction(context, async (context) => {
    await lockUnit(context.transaction, unitId);
    const membership = await findMembership(context.transaction, unitId, userId);
    if (!membership || membership.status === 'removed') {
      throw new Error("user has no membership of this unit: they must scan the unit's QR code first");
    }
    return transferAdmin(
      context,
      membership.status === 'approved' ? membership : await approveMembership(context, membership, null),
    );
  });
}
