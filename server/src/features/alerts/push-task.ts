import { MINUTE_MS, PUSH_RETRY_WINDOW_MS, SECOND_MS } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { getRemainingMs } from '../../clock';
import { defineStatement } from '../../database/prepared-statements';
import { describeError } from '../../database/query-errors';
import type { Logger } from '../../logger';
import { createBatcher } from '../../runtime/batcher';
import { deliverPush, type PushContext, type PushRecipient } from './deliver-push';
import { getPushAudience, selectAudienceSessions } from './push-audience';
import { PUSH_TASK_NAME, type PushJob, pushJobSchema } from './push-job';

const MAX_RETRY_DELAY_MS = MINUTE_MS;

const requestAudience = {
  unitId: sql`request."unitId"`,
  requiredRole: sql`request."requiredRole"`,
  needsAlertsEnabled: sql`request."needsAlertsEnabled"`,
  now: sql`request."now"`,
};

const selectRecipients = defineStatement<{ requests: string }, PushRecipient & { index: number }>(
  'select_push_recipients',
  ({ requests }) => sql`
    select request.index, push_token as "pushToken", push_platform as platform,
      (select label from door_units where id = request."unitId") as "unitLabel"
    from json_to_recordset(${requests}) as request (index int, "sessionId" uuid, "unitId" uuid, "requiredRole" text,
      "needsAlertsEnabled" boolean, "now" timestamptz)
    cross join lateral (
      select * from ${selectAudienceSessions(requestAudience)} as audience
      where id = request."sessionId" and push_token is not null limit 1
    ) as recipient`,
);

const addRetryJobs = defineStatement<{ retries: string }, unknown>(
  'add_push_retry_jobs',
  ({ retries }) => sql`
    select count(graphile_worker.add_job(${PUSH_TASK_NAME}, job, run_at => now() + "delayMs" * interval '1 ms'))
    from json_to_recordset(${retries}) as retry (job json, "delayMs" int)`,
);

/** 2 s after the first failure, doubling to a minute. graphile-worker's own backoff would skip the second half of the hour. */
function getRetryDelayMs(failureCount: number): number {
  return Math.min(2 ** failureCount * SECOND_MS, MAX_RETRY_DELAY_MS);
}

/** Returns the task that runs a PushJob. Its queries are batched, so that a burst of jobs leaves the pool to opens. */
export function createPushTask(context: PushContext, logger: Logger): (payload: unknown) => Promise<void> {
  const { database, clock } = context;

  const findRecipients = createBatcher(0, async (jobs: PushJob[]) => {
    const requests = jobs.map(({ sessionId, data }, index) => ({
      index,
      sessionId,
      ...getPushAudience(clock, data.unitId, data.type),
    }));
    const rows = await selectRecipients(database, { requests: JSON.stringify(requests) });
    return new Map(rows.map((row) => [jobs[row.index], row]));
  });

  const scheduleRetry = createBatcher(0, (jobs: PushJob[]) =>
    addRetryJobs(database, {
      retries: JSON.stringify(jobs.map((job) => ({ job, delayMs: getRetryDelayMs(job.failureCount) }))),
    }),
  );

  async function runJob(job: PushJob): Promise<void> {
    if (-getRemainingMs(clock, job.createdAt) > PUSH_RETRY_WINDOW_MS)
      return logger.error(job, 'push dropped after the retry window');
    const recipient = (await findRecipients(job)).get(job);
    if (!recipient) return;
    try {
      await deliverPush(context, recipient, job.data, job.delayedSince);
    } catch (error) {
      logger.warn({ ...job, reason: describeError(error) }, 'push failed');
      await scheduleRetry({ ...job, failureCount: job.failureCount + 1 });
    }
  }

  return async (payload) => runJob(pushJobSchema.parse(payload));
}
