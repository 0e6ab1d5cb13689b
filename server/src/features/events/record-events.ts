import type { DoorEvent } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { TransactionContext } from '../../context';
import { createInvalidations } from '../../database/message-bus';
import { defineStatement } from '../../database/prepared-statements';

export type RecordedEvent = Pick<DoorEvent, 'id' | 'unitId' | 'type' | 'occurredAt' | 'meta'>;

export type NewEvent = Pick<DoorEvent, 'unitId' | 'type'> &
  Partial<Pick<DoorEvent, 'actorUserId' | 'tagId' | 'tagLabel' | 'maskedUid' | 'occurredAt' | 'meta'>> & {
    subjectUserId?: string | null;
  };

export const RECORDED_EVENT_COLUMNS = sql`id, unit_id as "unitId", type, occurred_at as "occurredAt", meta`;

const insertEvents = defineStatement<{ events: string; now: string }, RecordedEvent>(
  'insert_events',
  ({ events, now }) => sql`
    insert into events (unit_id, type, actor_user_id, has_actor, subject_user_id, has_subject,
      tag_id, tag_label, masked_uid, occurred_at, meta)
    select "unitId", type, "actorUserId", "actorUserId" is not null, "subjectUserId", "subjectUserId" is not null,
      "tagId", "tagLabel", "maskedUid", coalesce("occurredAt", ${now}), coalesce(meta, '{}')
    from json_to_recordset(${events}) as event ("unitId" uuid, type event_type, "actorUserId" uuid, "subjectUserId" uuid,
      "tagId" uuid, "tagLabel" text, "maskedUid" text, "occurredAt" timestamptz, meta jsonb)
    returning ${RECORDED_EVENT_COLUMNS}`,
);

/** Stores events that the server itself originates. */
export async function recordEvents(
  { transaction, clock, publishAfterCommit }: TransactionContext,
  events: NewEvent[],
): Promise<RecordedEvent[]> {
  if (events.length === 0) return [];
  for (const unitId of new Set(events.map((event) => event.unitId)))
    publishAfterCommit(...createInvalidations(unitId, ['events']));
  return insertEvents(transaction, { events: JSON.stringify(events), now: getTimestamp(clock) });
}
