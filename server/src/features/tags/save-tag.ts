import { ENROL_SAVE_WINDOW_MS, MAX_TAG_COUNT, type RouteBody, type Routes, type Tag } from '@foyerkey/protocol';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import { getRemainingMs, getTimestamp } from '../../clock';
import type { TransactionContext } from '../../context';
import type { Transaction } from '../../database/database';
import { createInvalidations } from '../../database/message-bus';
import { commands, tags } from '../../database/schema';
import { checkAccess, createNotFoundError } from '../memberships/unit-access';
import type { UnitCaller } from '../units/lock-unit';
import { recordTagListChange } from './tag-list';
import { getTag, matchActiveTags } from './tag-queries';
import { recordTagVersions } from './tag-versions';

async function assertValidHolder(
  transaction: Transaction,
  unitId: string,
  userId: string | null | undefined,
): Promise<void> {
  if (!userId || (await checkAccess(transaction, { unitId, userId, requiredRole: 'resident' }))) return;
  throw new ApiError('validation_failed', 'holderUserId must be an approved member of the unit');
}

/** Returns the UID that the caller's enrolment read, while it can be saved. */
async function getEnrolledUid(
  { transaction, clock }: TransactionContext,
  { unitId, userId }: UnitCaller,
  commandId: string,
): Promise<string> {
  const [command] = await transaction
    .select()
    .from(commands)
    .where(
      and(
        eq(commands.id, commandId),
        eq(commands.unitId, unitId),
        eq(commands.requestedBy, userId),
        eq(commands.status, 'done'),
      ),
    );
  const isRecent = command?.completedAt && -getRemainingMs(clock, command.completedAt) <= ENROL_SAVE_WINDOW_MS;
  if (isRecent && command.tagUid && !command.tagId) return command.tagUid;
  throw new ApiError(
    'invalid_enrolment_status',
    `commandId must be the caller's unsaved enrolment, done within the last ${ENROL_SAVE_WINDOW_MS} ms`,
  );
}

export async function addTag(
  context: TransactionContext,
  caller: UnitCaller,
  { commandId, label, holderUserId }: RouteBody<Routes['addTag']>,
): Promise<Tag> {
  const { transaction, clock } = context;
  const { unitId, userId } = caller;
  const uid = await getEnrolledUid(context, caller, commandId);
  await assertValidHolder(transaction, unitId, holderUserId);
  // A tag that is added again replaces its unconfirmed removal.
  await transaction
    .delete(tags)
    .where(and(eq(tags.unitId, unitId), eq(tags.uid, uid), eq(tags.syncStatus, 'remove_pending')));
  const [tag] = await transaction
    .insert(tags)
    .values({
      unitId,
      uid,
      label,
      holderUserId,
      syncStatus: 'add_pending',
      createdAt: getTimestamp(clock),
      createdBy: userId,
    })
    .onConflictDoNothing()
    .returning();
  if (!tag) throw new ApiError('tag_already_added', 'the unit already has a tag with this uid');
  if ((await transaction.$count(tags, matchActiveTags(unitId))) > MAX_TAG_COUNT) {
    throw new ApiError('tag_limit_reached', `a unit holds at most ${MAX_TAG_COUNT} tags`);
  }
  await transaction.update(commands).set({ tagId: tag.id }).where(eq(commands.id, commandId));
  await recordTagVersions(context, [tag]);
  await recordTagListChange(context, { unitId, type: 'tag_added', changedTags: [tag], actorUserId: userId });
  return getTag(transaction, tag.id);
}

export async function updateTag(
  context: TransactionContext,
  unitId: string,
  tagId: string,
  changes: RouteBody<Routes['updateTag']>,
): Promise<Tag> {
  const { transaction } = context;
  await assertValidHolder(transaction, unitId, changes.holderUserId);
  // Setting the label to itself keeps the statement valid when `changes` is empty.
  const changedTags = await transaction
    .update(tags)
    .set({ label: tags.label, ...changes })
    .where(matchActiveTags(unitId, eq(tags.id, tagId)))
    .returning({ id: tags.id });
  if (changedTags.length === 0) throw createNotFoundError();
  await recordTagVersions(context, changedTags);
  context.publishAfterCommit(...createInvalidations(unitId, ['tags']));
  return getTag(transaction, tagId);
}
