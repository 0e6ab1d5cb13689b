import { sql } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { TransactionContext } from '../../context';
import { defineStatement } from '../../database/prepared-statements';

const insertTagVersions = defineStatement<{ tagIds: string[]; now: string }, unknown>(
  'insert_tag_versions',
  ({ tagIds, now }) => sql`
    insert into tag_versions (unit_id, tag_id, uid, label, holder_user_id, has_holder, valid_from)
    select unit_id, id, uid, label, holder_user_id, holder_user_id is not null, ${now}
    from tags where id = any(${tagIds}::uuid[])`,
);

/** Records the current label and holder of `changedTags`, for the events that occur from now on. */
export async function recordTagVersions(
  { transaction, clock }: TransactionContext,
  changedTags: { id: string }[],
): Promise<void> {
  await insertTagVersions(transaction, { tagIds: changedTags.map(({ id }) => id), now: getTimestamp(clock) });
}
