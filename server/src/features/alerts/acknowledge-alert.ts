import { ALERT_TYPES, type AlertType, type DoorEvent, isAlertType } from '@foyerkey/protocol';
import { and, isNull, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { ApiError } from '../../api-error';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import type { Executor } from '../../database/database';
import { createInvalidations } from '../../database/message-bus';
import { defineStatement } from '../../database/prepared-statements';
import { events } from '../../database/schema';
import { isOneOf } from '../../database/sql-fragments';
import { EVENT_COLUMNS, isInHistory } from '../events/event-queries';

/** True for the `events` rows that share a push with this alert, itself included. */
export function isMergedWith(eventId: string | SQLWrapper): SQL {
  return sql`events.alert_group_id = (select alert.alert_group_id from events as alert where alert.id = ${eventId})`;
}

/** The first acknowledgement stands. An alert that is merged afterwards needs its own, since nobody has checked it. */
export async function acknowledgeAlert(
  { database, bus, clock }: Context,
  userId: string,
  event: DoorEvent,
): Promise<void> {
  if (!isAlertType(event.type))
    throw new ApiError('validation_failed', `event type must be an alert type, is ${event.type}`);
  await database
    .update(events)
    .set({ acknowledgedAt: getTimestamp(clock), acknowledgedBy: userId })
    .where(and(isMergedWith(event.id), isNull(events.acknowledgedAt)));
  bus.publish(...createInvalidations(event.unitId, ['events']));
}

const selectUnacknowledgedAlert = defineStatement<{ unitId: string; types: readonly AlertType[] }, DoorEvent>(
  'select_unacknowledged_alert',
  ({ unitId, types }) => sql`
    select ${EVENT_COLUMNS}
    from unnest(${types}::event_type[]) with ordinality as candidate (type, priority)
    cross join lateral (
      select * from events
      where ${isInHistory(unitId)} and events.type = candidate.type
        and ${isOneOf(events.type, ALERT_TYPES)} and events.acknowledged_at is null
      order by events.occurred_at desc limit 1
    ) as events
    order by candidate.priority limit 1`,
);

/** Returns the newest unacknowledged alert of the first of `types` that has one. */
export async function findUnacknowledgedAlert(
  executor: Executor,
  unitId: string,
  types: readonly AlertType[],
): Promise<DoorEvent | null> {
  const [alert] = await selectUnacknowledgedAlert(executor, { unitId, types });
  return alert ?? null;
}
