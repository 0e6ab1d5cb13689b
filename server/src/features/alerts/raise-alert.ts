import { isAlertType } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import type { TransactionContext } from '../../context';
import { defineStatement } from '../../database/prepared-statements';
import { findEvent } from '../events/event-queries';
import type { RecordedEvent } from '../events/record-events';
import { enqueuePushes, joinPushWindow } from './enqueue-pushes';

const setAlertGroup = defineStatement<{ eventId: string; alertGroupId: string | null }, unknown>(
  'set_alert_group',
  ({ eventId, alertGroupId }) => sql`update events set alert_group_id = ${alertGroupId} where id = ${eventId}`,
);

/** Pushes a newly stored alert, or merges it with the push of the last 30 s. Ignores other events. */
export async function raiseAlert(
  context: TransactionContext,
  { id: eventId, unitId, type, occurredAt, meta }: RecordedEvent,
): Promise<void> {
  // findEvent finds no alert that occurred before the unit's current claim.
  if (!isAlertType(type) || !(await findEvent(context.transaction, eventId))) return;
  // A replayed backlog has its own window, so it cannot silence a live alert.
  const mergeKey = meta.isDelayed ? `${type}:delayed` : type;
  const window = await joinPushWindow(context, { unitId, mergeKey, eventId });
  await setAlertGroup(context.transaction, { eventId, alertGroupId: window.eventId });
  if (!window.isFirst) return;
  await enqueuePushes(context, { type, unitId, eventId }, meta.isDelayed ? occurredAt : undefined);
  context.publishAfterCommit({ type: 'alert_raised', eventId });
}
