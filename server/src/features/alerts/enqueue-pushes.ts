import { ALERT_MERGE_WINDOW_MS, type PushData } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { TransactionContext } from '../../context';
import { getOnlyRow } from '../../database/database';
import { defineStatement } from '../../database/prepared-statements';
import { isWindowClosed } from '../../database/sql-fragments';
import { getPushAudience, type PushAudience, selectAudienceSessions } from './push-audience';
import { PUSH_TASK_NAME, type PushJob } from './push-job';

interface WindowRequest {
  unitId: string;
  mergeKey: string;
  eventId: string | null;
}

interface PushWindow {
  /** True when this request opened the window, and so must push. */
  isFirst: boolean;
  /** The alert that opened the window. */
  eventId: string | null;
}

// The conflict locks the row even when it is not updated, so concurrent processes serialize on it.
const openWindow = defineStatement<WindowRequest & { now: string }, unknown>(
  'open_push_window',
  ({ unitId, mergeKey, eventId, now }) => sql`
    insert into push_windows (unit_id, merge_key, opened_at, event_id) values (${unitId}, ${mergeKey}, ${now}, ${eventId})
    on conflict (unit_id, merge_key) do update set opened_at = excluded.opened_at, event_id = excluded.event_id
    where ${isWindowClosed(sql`push_windows.opened_at`, ALERT_MERGE_WINDOW_MS, now)}
    returning true`,
);

const selectWindow = defineStatement<WindowRequest, Pick<PushWindow, 'eventId'>>(
  'select_push_window',
  ({ unitId, mergeKey }) =>
    sql`select event_id as "eventId" from push_windows where unit_id = ${unitId} and merge_key = ${mergeKey}`,
);

/** Joins the open 30 s merge window of the unit and `mergeKey`, or opens a new one. */
export async function joinPushWindow(
  { transaction, clock }: TransactionContext,
  request: WindowRequest,
): Promise<PushWindow> {
  const openedRows = await openWindow(transaction, { ...request, now: getTimestamp(clock) });
  if (openedRows.length > 0) return { isFirst: true, eventId: request.eventId };
  return { isFirst: false, ...getOnlyRow(await selectWindow(transaction, request)) };
}

const addPushJobs = defineStatement<PushAudience & { job: string }, unknown>(
  'add_push_jobs',
  (placeholders) => sql`
    select (select count(*) from graphile_worker.add_jobs(specs))
    from (
      select array_agg(jsonb_populate_record(null::graphile_worker.job_spec, jsonb_build_object(
        'identifier', ${PUSH_TASK_NAME}::text,
        'payload', ${placeholders.job}::jsonb || jsonb_build_object('sessionId', id)
      ))) as specs
      from ${selectAudienceSessions(placeholders)} as recipients where push_token is not null
    ) as batch
    where specs is not null`,
);

/** Adds one job per recipient's phone, in the caller's transaction. */
export async function enqueuePushes(
  { transaction, clock, pushSender }: TransactionContext,
  data: PushData,
  delayedSince?: string,
): Promise<void> {
  if (!pushSender) return;
  const job: Omit<PushJob, 'sessionId'> = { data, delayedSince, createdAt: getTimestamp(clock), failureCount: 0 };
  await addPushJobs(transaction, { ...getPushAudience(clock, data.unitId, data.type), job: JSON.stringify(job) });
}
