import {
  EVENT_TIME_TOLERANCE_MS,
  type EventFrame,
  type EventMeta,
  isAlertType,
  MIN_EVENT_TIME_MS,
  maskTagUid,
  parseTagUid,
  type UnitEventType,
} from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { createInvalidations } from '../../database/message-bus';
import { defineStatement } from '../../database/prepared-statements';
import { raiseAlert } from '../alerts/raise-alert';
import { RECORDED_EVENT_COLUMNS, type RecordedEvent } from './record-events';

export interface UnitEvent {
  reportId: string;
  type: UnitEventType;
  uid: string | null;
  maskedUid: string | null;
  occurredAt: string;
  meta: EventMeta;
}

function resolveEventTime(
  reportedTime: EventFrame['occurredAt'],
  arrivalMs: number,
): Pick<UnitEvent, 'occurredAt' | 'meta'> {
  const reportedMs = Date.parse(reportedTime ?? '');
  const isPlausible = reportedMs >= MIN_EVENT_TIME_MS && reportedMs <= arrivalMs + EVENT_TIME_TOLERANCE_MS;
  if (!isPlausible) return { occurredAt: new Date(arrivalMs).toISOString(), meta: { isTimeApproximate: true } };
  const isDelayed = arrivalMs - reportedMs > EVENT_TIME_TOLERANCE_MS;
  return { occurredAt: new Date(reportedMs).toISOString(), meta: isDelayed ? { isDelayed } : {} };
}

export function parseUnitEvent(frame: EventFrame, arrivalMs: number): UnitEvent {
  const uid = parseTagUid(frame.uid ?? '');
  const { occurredAt, meta } = resolveEventTime(frame.occurredAt, arrivalMs);
  return { reportId: frame.eventId, type: frame.eventType, uid, maskedUid: uid && maskTagUid(uid), occurredAt, meta };
}

const insertUnitEvents = defineStatement<{ unitId: string; events: string }, RecordedEvent>(
  'insert_unit_events',
  ({ unitId, events }) => sql`
    insert into events (unit_id, report_id, type, masked_uid, occurred_at, meta, tag_id, tag_label,
      actor_user_id, has_actor, subject_user_id, has_subject)
    select ${unitId}, "reportId", type, "maskedUid", "occurredAt", meta, tag.tag_id, tag.label,
      case when type = 'tag_open' then tag.holder_user_id end, type = 'tag_open' and tag.has_holder is true,
      case when type = 'tag_denied' then tag.holder_user_id end, type = 'tag_denied' and tag.has_holder is true
    from json_to_recordset(${events})
      as event ("reportId" uuid, type event_type, uid text, "maskedUid" text, "occurredAt" timestamptz, meta jsonb)
    left join lateral (
      -- The version in force at the event's time. A tag that opened the door existed, whatever time the unit reports,
      -- so it falls back to its first version.
      select *, valid_from <= "occurredAt" as is_in_force from tag_versions
      where tag_versions.unit_id = ${unitId} and tag_versions.uid = event.uid
      order by case when valid_from <= "occurredAt" then -id else id end limit 1
    ) as tag on tag.is_in_force or type = 'tag_open'
    on conflict do nothing
    returning ${RECORDED_EVENT_COLUMNS}`,
);

/** Stores each event once. An alert commits together with its push jobs. */
export async function storeUnitEvents(context: Context, unitId: string, unitEvents: UnitEvent[]): Promise<void> {
  const values = { unitId, events: JSON.stringify(unitEvents) };
  const storedEvents = unitEvents.some(({ type }) => isAlertType(type))
    ? await runTransaction(context, async (context) => {
        const events = await insertUnitEvents(context.transaction, values);
        for (const event of events) await raiseAlert(context, event);
        return events;
      })
    : await insertUnitEvents(context.database, values);
  if (storedEvents.length > 0) context.bus.publish(...createInvalidations(unitId, ['events']));
  if (storedEvents.some(({ type }) => type === 'tag_open'))
    context.bus.publish(...createInvalidations(unitId, ['tags']));
}
