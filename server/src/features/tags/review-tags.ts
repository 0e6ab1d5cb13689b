import { and, eq, type SQL } from 'drizzle-orm';
import type { TransactionContext } from '../../context';
import { createInvalidations } from '../../database/message-bus';
import { tags, tagVersions } from '../../database/schema';
import { enqueuePushes } from '../alerts/enqueue-pushes';
import { isTagActive, matchHolder } from './tag-queries';
import { recordTagVersions } from './tag-versions';

/** Clears the holder of the matching tags, which still open the door, and asks the admin to review them. */
async function flagTags(context: TransactionContext, unitId: string, condition?: SQL): Promise<void> {
  const changedTags = await context.transaction
    .update(tags)
    .set({ holderUserId: null, needsReview: isTagActive })
    .where(and(eq(tags.unitId, unitId), condition))
    .returning({ id: tags.id, needsReview: tags.needsReview });
  if (changedTags.length === 0) return;
  const flaggedTags = changedTags.filter(({ needsReview }) => needsReview);
  await recordTagVersions(context, flaggedTags);
  if (flaggedTags.length > 0) await enqueuePushes(context, { type: 'tag_review', unitId });
  context.publishAfterCommit(...createInvalidations(unitId, ['tags']));
}

export function flagHeldTags(context: TransactionContext, unitId: string, holderUserId: string): Promise<void> {
  return flagTags(context, unitId, matchHolder(holderUserId));
}

export async function flagUnclaimedTags(context: TransactionContext, unitId: string): Promise<void> {
  // The next admin must learn no earlier label, holder or admin.
  await context.transaction.delete(tagVersions).where(eq(tagVersions.unitId, unitId));
  await context.transaction.update(tags).set({ createdBy: null }).where(eq(tags.unitId, unitId));
  await flagTags(context, unitId);
}
