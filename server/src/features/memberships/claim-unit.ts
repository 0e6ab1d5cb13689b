import type { Membership, OwnMembership, RouteBody, Routes } from '@foyerkey/protocol';
import { and, eq, sql } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import { type Context, runTransaction, type TransactionContext } from '../../context';
import { getOnlyRow } from '../../database/database';
import { doorUnits, memberships, pushWindows } from '../../database/schema';
import { generateCode, hashSecret } from '../../secrets';
import { lockUser } from '../accounts/user-queries';
import { enqueuePushes, joinPushWindow } from '../alerts/enqueue-pushes';
import { type LockedUnit, lockUnits } from '../units/lock-unit';
import { findAdmin, findMembership, listOwnMemberships } from './membership-queries';
import { publishMembershipChange } from './update-membership';

type ClaimRequest = RouteBody<Routes['claimUnit']>;
type MembershipRequest = Pick<Membership, 'unitId' | 'userId' | 'apartmentNumber'>;

const VERIFICATION_CODE_LENGTH = 6;

async function upsertMembership(
  context: TransactionContext,
  values: MembershipRequest & Pick<Membership, 'role' | 'status' | 'decidedAt'>,
): Promise<void> {
  const row = {
    ...values,
    verificationCode: generateCode(VERIFICATION_CODE_LENGTH, '0123456789'),
    requestedAt: getTimestamp(context.clock),
    decidedBy: null,
  };
  const rows = await context.transaction
    .insert(memberships)
    .values(row)
    .onConflictDoUpdate({ target: [memberships.userId, memberships.unitId], set: row })
    .returning();
  publishMembershipChange(context, getOnlyRow(rows));
}

async function createAdmin(
  context: TransactionContext,
  unit: LockedUnit,
  request: MembershipRequest,
  label: string,
): Promise<void> {
  const now = getTimestamp(context.clock);
  const historyStart = unit.claimedAt && {
    historyStartsAt: now,
    historyStartsAfterSequence: sql`nextval(pg_get_serial_sequence('events', 'sequence'))`,
  };
  await context.transaction
    .update(doorUnits)
    .set({ label, claimedAt: now, ...historyStart })
    .where(eq(doorUnits.id, unit.id));
  // The new admin's first pushes must not merge with ones that they never received.
  await context.transaction.delete(pushWindows).where(eq(pushWindows.unitId, unit.id));
  await upsertMembership(context, { ...request, role: 'admin', status: 'approved', decidedAt: now });
}

async function requestMembership(context: TransactionContext, request: MembershipRequest): Promise<void> {
  const { unitId, userId } = request;
  const existingMembership = await findMembership(context.transaction, unitId, userId);
  if (existingMembership && existingMembership.status !== 'removed') return;
  await upsertMembership(context, { ...request, role: 'resident', status: 'pending', decidedAt: null });
  const { isFirst } = await joinPushWindow(context, { unitId, mergeKey: 'member_request', eventId: null });
  if (isFirst) await enqueuePushes(context, { type: 'member_request', unitId });
}

/** Returns null when `serial` and `claimSecret` match no unit. */
export function claimUnit(
  context: Context,
  userId: string,
  { serial, claimSecret, apartmentNumber, label }: ClaimRequest,
): Promise<OwnMembership | null> {
  return runTransaction(context, async (context) => {
    const { transaction, clock } = context;
    const [unit] = await lockUnits(
      transaction,
      and(eq(doorUnits.serial, serial), eq(doorUnits.claimSecretHash, hashSecret(claimSecret))),
    );
    if (!unit) return null;
    await lockUser(transaction, userId, 'key share');
    const request = { unitId: unit.id, userId, apartmentNumber };
    if (await findAdmin(transaction, unit.id)) await requestMembership(context, request);
    else await createAdmin(context, unit, request, label || unit.label);
    return getOnlyRow(
      (await listOwnMemberships(transaction, clock, userId)).filter(({ unitId }) => unitId === unit.id),
    );
  });
}
