import { eq, type SQL } from 'drizzle-orm';
import { type Context, runTransaction, type TransactionContext } from '../../context';
import type { Transaction } from '../../database/database';
import { doorUnits } from '../../database/schema';
import { requireAccess } from '../memberships/unit-access';

export type LockedUnit = typeof doorUnits.$inferSelect;

export interface UnitCaller {
  unitId: string;
  userId: string;
}

/**
 * Locks door_units rows, so that a unit's membership and tag changes serialize. The order prevents deadlocks, and the
 * lock strength lets commands and events that reference the row proceed.
 */
export function lockUnits(transaction: Transaction, condition: SQL | undefined): Promise<LockedUnit[]> {
  return transaction.select().from(doorUnits).where(condition).orderBy(doorUnits.id).for('no key update');
}

export async function lockUnit(transaction: Transaction, unitId: string): Promise<void> {
  await lockUnits(transaction, eq(doorUnits.id, unitId));
}

/** Runs `callback` under the unit's lock, if the caller is its admin at that moment. */
export function runAsAdmin<Result>(
  context: Context,
  { unitId, userId }: UnitCaller,
  callback: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (context) => {
    await lockUnit(context.transaction, unitId);
    await requireAccess(context.transaction, { unitId, userId, requiredRole: 'admin' });
    return callback(context);
  });
}
