import { hash } from 'node:crypto';
import { maskTagUid } from '@foyerkey/protocol';
import { eq, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { TransactionContext } from '../../context';
import { createInvalidations } from '../../database/message-bus';
import { doorUnits } from '../../database/schema';
import { recordEvents } from '../events/record-events';
import { isTagActive, type TagRow } from './tag-queries';

export const EMPTY_TAG_LIST_HASH = hash('sha256', '');

/** The sorted array of the UIDs that the unit should accept. */
export function selectTagUids(unitId: string | SQLWrapper): SQL<string[]> {
  return sql`array(select uid from tags where tags.unit_id = ${unitId} and ${isTagActive} order by uid collate "C")`;
}

interface TagListChange {
  unitId: string;
  type: 'tag_added' | 'tag_removed';
  changedTags: TagRow[];
  actorUserId: string;
}

/** Logs added or removed tags, marks the list as unsynced and has it sent to the unit. The caller holds the unit's lock. */
export async function recordTagListChange(
  context: TransactionContext,
  { unitId, type, changedTags, actorUserId }: TagListChange,
): Promise<void> {
  await recordEvents(
    context,
    changedTags.map(({ id, label, uid, holderUserId }) => ({
      unitId,
      type,
      actorUserId,
      subjectUserId: holderUserId,
      tagId: id,
      tagLabel: label,
      maskedUid: maskTagUid(uid),
    })),
  );
  const tagListHash = sql`encode(sha256(convert_to(array_to_string(${selectTagUids(unitId)}, chr(10)), 'UTF8')), 'hex')`;
  await context.transaction
    .update(doorUnits)
    .set({ tagListHash, isTagListSynced: false })
    .where(eq(doorUnits.id, unitId));
  context.publishAfterCommit({ type: 'tag_list_changed', unitId }, ...createInvalidations(unitId, ['tags']));
}
