import { maskTagUid, type Tag } from '@foyerkey/protocol';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { type Executor, getOnlyRow } from '../../database/database';
import { defineStatement } from '../../database/prepared-statements';
import { tags } from '../../database/schema';
import { formatTimestamp } from '../../database/timestamp';

export type TagRow = typeof tags.$inferSelect;

type UnmaskedTag = Omit<Tag, 'maskedUid'> & { uid: string };

/** True for a `tags` row that belongs on the unit's list. */
export const isTagActive = sql`tags.sync_status <> 'remove_pending'`;

export function matchActiveTags(unitId: string, condition?: SQL): SQL | undefined {
  return and(eq(tags.unitId, unitId), isTagActive, condition);
}

export function matchHolder(userId: string): SQL {
  return eq(tags.holderUserId, userId);
}

const lastUsedAt = sql`(select max(occurred_at) from events
  where events.tag_id = tags.id and events.type = 'tag_open' and occurred_at >= history_starts_at)`;

function selectTagsWhere(condition: SQL): SQL {
  return sql`
    select tags.id, tags.unit_id as "unitId", tags.uid, tags.label, tags.holder_user_id as "holderUserId",
      (select display_name from users where users.id = tags.holder_user_id) as "holderName",
      (select apartment_number from memberships
        where memberships.user_id = tags.holder_user_id and memberships.unit_id = tags.unit_id) as "holderApartmentNumber",
      tags.sync_status as "syncStatus", tags.needs_review as "needsReview",
      ${formatTimestamp(sql`tags.created_at`)} as "createdAt", tags.created_by as "createdBy",
      ${formatTimestamp(lastUsedAt)} as "lastUsedAt"
    from tags join door_units on door_units.id = tags.unit_id
    where ${condition} order by tags.created_at desc, tags.id`;
}

const selectTags = defineStatement<{ unitId: string }, UnmaskedTag>('select_tags', ({ unitId }) =>
  selectTagsWhere(eq(tags.unitId, unitId)),
);
const selectTag = defineStatement<{ tagId: string }, UnmaskedTag>('select_tag', ({ tagId }) =>
  selectTagsWhere(eq(tags.id, tagId)),
);
const selectSyncState = defineStatement<{ unitId: string }, { isSynced: boolean }>(
  'select_tag_sync_state',
  ({ unitId }) => sql`select is_tag_list_synced as "isSynced" from door_units where id = ${unitId}`,
);

function maskTag({ uid, ...tag }: UnmaskedTag): Tag {
  return Object.assign(tag, { maskedUid: maskTagUid(uid) });
}

export async function getTag(executor: Executor, tagId: string): Promise<Tag> {
  return maskTag(getOnlyRow(await selectTag(executor, { tagId })));
}

export async function listTags(executor: Executor, unitId: string): Promise<{ tags: Tag[]; isSynced: boolean }> {
  const { isSynced } = getOnlyRow(await selectSyncState(executor, { unitId }));
  const rows = await selectTags(executor, { unitId });
  // A change can commit between the two statements.
  return { tags: rows.map(maskTag), isSynced: isSynced && rows.every(({ syncStatus }) => syncStatus === 'synced') };
}
