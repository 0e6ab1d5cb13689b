import { type CommandResultFrame, SYNC_TIMEOUT_MS } from '@foyerkey/protocol';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { type Clock, getTimestamp } from '../../clock';
import { type Context, runTransaction, type TransactionContext } from '../../context';
import { type Executor, getOnlyRow } from '../../database/database';
import { createInvalidations } from '../../database/message-bus';
import { commands, doorUnits, tags } from '../../database/schema';
import { hasActiveStatus } from '../commands/command-queries';
import { type LockedUnit, lockUnits } from '../units/lock-unit';
import { type ConnectionId, isCurrentConnection } from '../units/unit-connections';
import { selectTagUids } from './tag-list';

export interface SyncCommand {
  commandId: string;
  uids: string[];
}

/** Runs `callback` under the unit's lock, unless the connection has been replaced. */
function runForConnection<Result>(
  context: Context,
  { unitId, connectionNumber }: ConnectionId,
  callback: (context: TransactionContext, unit: LockedUnit) => Promise<Result>,
): Promise<Result | undefined> {
  return runTransaction(context, async (context) => {
    const [unit] = await lockUnits(
      context.transaction,
      and(eq(doorUnits.id, unitId), isCurrentConnection(unitId, connectionNumber)),
    );
    return unit && callback(context, unit);
  });
}

function matchSyncs(unitId: string, commandId?: string): SQL | undefined {
  return and(
    eq(commands.unitId, unitId),
    eq(commands.kind, 'sync_tags'),
    commandId ? eq(commands.id, commandId) : undefined,
  );
}

/** Expires the unit's active sync; with a `commandId`, only if it is that one. */
export async function expireSync(executor: Executor, clock: Clock, unitId: string, commandId?: string): Promise<void> {
  await executor
    .update(commands)
    .set({ status: 'expired', completedAt: getTimestamp(clock) })
    .where(and(matchSyncs(unitId, commandId), hasActiveStatus));
}

/** Stores a sync of the current list as `sent`. Returns undefined when the unit needs none. */
export function createSync(context: Context, connectionId: ConnectionId): Promise<SyncCommand | undefined> {
  return runForConnection(context, connectionId, async ({ transaction, clock }, { id: unitId, isTagListSynced }) => {
    if (isTagListSynced) return undefined;
    // The process of an earlier connection may have died with a sync in flight.
    await expireSync(transaction, clock, unitId);
    const now = getTimestamp(clock);
    const rows = await transaction
      .insert(commands)
      .values({
        unitId,
        kind: 'sync_tags',
        status: 'sent',
        createdAt: now,
        sentAt: now,
        expiresAt: getTimestamp(clock, SYNC_TIMEOUT_MS),
      })
      .returning({ commandId: commands.id, uids: sql<string[]>`to_json(${selectTagUids(unitId)})` });
    return getOnlyRow(rows);
  });
}

async function applyHash(
  { transaction, publishAfterCommit }: TransactionContext,
  unit: LockedUnit,
  reportedHash: string,
): Promise<boolean> {
  const isTagListSynced = reportedHash === unit.tagListHash;
  if (isTagListSynced === unit.isTagListSynced) return isTagListSynced;
  await transaction.update(doorUnits).set({ isTagListSynced }).where(eq(doorUnits.id, unit.id));
  if (isTagListSynced) {
    const isUnitTag = eq(tags.unitId, unit.id);
    await transaction.delete(tags).where(and(isUnitTag, eq(tags.syncStatus, 'remove_pending')));
    await transaction
      .update(tags)
      .set({ syncStatus: 'synced' })
      .where(and(isUnitTag, eq(tags.syncStatus, 'add_pending')));
  }
  publishAfterCommit(...createInvalidations(unit.id, ['tags']));
  return isTagListSynced;
}

/** Records the hash of the list that the unit holds now, and returns whether that is the current list. */
export function recordReportedHash(
  context: Context,
  connectionId: ConnectionId,
  reportedHash: string,
): Promise<boolean | undefined> {
  return runForConnection(context, connectionId, (context, unit) => applyHash(context, unit, reportedHash));
}

/**
 * Stores the first result of a sync, and returns true when its hash differs from the current list's. Only the
 * outstanding sync can confirm the list: the unit may have applied another since a late result.
 */
export function storeSyncResult(
  context: Context,
  connectionId: ConnectionId,
  frame: CommandResultFrame,
  isOutstanding: boolean,
): Promise<boolean | undefined> {
  return runForConnection(context, connectionId, async (context, unit) => {
    const { status, tagListHash } = frame;
    const isFirstResult = and(matchSyncs(unit.id, frame.commandId), not(commands.hasResult));
    const [command] = await context.transaction
      .update(commands)
      .set({
        hasResult: true,
        status: sql`case when ${hasActiveStatus} then ${status} else ${commands.status} end`,
        completedAt: sql`coalesce(${commands.completedAt}, ${getTimestamp(context.clock)})`,
      })
      .where(isFirstResult)
      .returning({ id: commands.id });
    if (!command || status !== 'done' || tagListHash === undefined) return false;
    const isDifferent = tagListHash !== unit.tagListHash;
    if (isOutstanding || isDifferent) await applyHash(context, unit, tagListHash);
    return isDifferent;
  });
}
