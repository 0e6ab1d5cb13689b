import { and, eq, type SQL } from 'drizzle-orm';
import type { TransactionContext } from '../../context';
import { tags } from '../../database/schema';
import { createNotFoundError } from '../memberships/unit-access';
import { recordTagListChange } from './tag-list';
import { matchActiveTags } from './tag-queries';

/** The rows stay listed as `remove_pending` until the unit confirms a list without them. */
export async function removeTags(
  context: TransactionContext,
  unitId: string,
  condition: SQL,
  actorUserId: string,
): Promise<void> {
  const changedTags = await context.transaction
    .update(tags)
    .set({ syncStatus: 'remove_pending', needsReview: false })
    .where(matchActiveTags(unitId, condition))
    .returning();
  if (changedTags.length > 0)
    await recordTagListChange(context, { unitId, type: 'tag_removed', changedTags, actorUserId });
}

/** Removing a tag that is already `remove_pending` changes nothing. */
export async function removeTag(
  context: TransactionContext,
  unitId: string,
  tagId: string,
  actorUserId: string,
): Promise<void> {
  const isRequestedTag = eq(tags.id, tagId);
  if ((await context.transaction.$count(tags, and(isRequestedTag, eq(tags.unitId, unitId)))) === 0)
    throw createNotFoundError();
  await removeTags(context, unitId, isRequestedTag, actorUserId);
}
