import type { DoorEvent, EventDetail } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { defineStatement } from '../../database/prepared-statements';
import { isMergedWith } from '../alerts/acknowledge-alert';
import { createNotFoundError, requireAccess } from '../memberships/unit-access';
import { findEvent } from './event-queries';
import { type EventPosition, listPrecedingEvents } from './list-events';

const selectFirstMergedAlert = defineStatement<{ eventId: string }, EventPosition & { mergedCount: number }>(
  'select_first_merged_alert',
  ({ eventId }) => sql`
    select occurred_at as "occurredAt", sequence::float8, (count(*) over ())::int as "mergedCount"
    from events where ${isMergedWith(eventId)} order by events.occurred_at, events.sequence limit 1`,
);

export async function getAccessibleEvent(executor: Executor, userId: string, eventId: string): Promise<DoorEvent> {
  const event = await findEvent(executor, eventId);
  if (!event) throw createNotFoundError();
  await requireAccess(executor, { unitId: event.unitId, userId, requiredRole: 'resident' });
  return event;
}

export async function getEventDetail(executor: Executor, userId: string, eventId: string): Promise<EventDetail> {
  const event = await getAccessibleEvent(executor, userId, eventId);
  const [firstAlert] = await selectFirstMergedAlert(executor, { eventId });
  if (!firstAlert) return { event, mergedCount: 1, precedingEvents: [] };
  return {
    event,
    mergedCount: firstAlert.mergedCount,
    precedingEvents: await listPrecedingEvents(executor, { ...firstAlert, unitId: event.unitId }),
  };
}
