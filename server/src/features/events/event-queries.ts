import { DELETED_USER_NAME, type DoorEvent } from '@foyerkey/protocol';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { defineStatement } from '../../database/prepared-statements';

function selectUserName(userId: SQL, hasUser: SQL): SQL {
  return sql`case when ${hasUser} then coalesce((select display_name from users where users.id = ${userId}), ${DELETED_USER_NAME}) end`;
}

/** The fields of DoorEvent, from an `events` row. */
export const EVENT_COLUMNS = sql`
  events.id, events.unit_id as "unitId", events.type, events.actor_user_id as "actorUserId",
  ${selectUserName(sql`events.actor_user_id`, sql`events.has_actor`)} as "actorName",
  ${selectUserName(sql`events.subject_user_id`, sql`events.has_subject`)} as "subjectName",
  events.tag_id as "tagId", events.tag_label as "tagLabel", events.masked_uid as "maskedUid",
  events.occurred_at as "occurredAt", events.acknowledged_at as "acknowledgedAt",
  ${selectUserName(sql`events.acknowledged_by`, sql`events.acknowledged_at is not null`)} as "acknowledgedByName",
  events.alert_group_id as "alertGroupId", events.meta`;

/** True for an `events` row of the unit that does not predate the unit's current claim. */
export function isInHistory(unitId: SQLWrapper): SQL {
  return sql`events.unit_id = ${unitId}
    and events.occurred_at >= (select history_starts_at from door_units where door_units.id = ${unitId})
    and events.sequence > (select history_starts_after_sequence from door_units where door_units.id = ${unitId})`;
}

const selectEvent = defineStatement<{ eventId: string }, DoorEvent>(
  'select_event',
  ({ eventId }) =>
    sql`select ${EVENT_COLUMNS} from events where events.id = ${eventId} and ${isInHistory(sql`events.unit_id`)}`,
);

export async function findEvent(executor: Executor, eventId: string): Promise<DoorEvent | undefined> {
  const [event] = await selectEvent(executor, { eventId });
  return event;
}
