import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { runMigrations, runTaskList, Logger as WorkerLogger, type WorkerPool } from 'graphile-worker';
import { type Database, openDatabase } from '../../database/database';
import { runWithMigrationLock } from '../../database/migrate-database';
import type { Logger } from '../../logger';
import type { PushContext } from './deliver-push';
import { PUSH_TASK_NAME } from './push-job';
import { createPushTask } from './push-task';

const WORKER_POOL_SIZE = 3;
const CONCURRENT_JOB_COUNT = 100;
const JOB_POLL_INTERVAL_MS = 500;
const JOB_BATCH_DELAY_MS = 10;
const RESTART_DELAY_MS = 1_000;

/** Runs push jobs on graphile-worker, with its own connections. */
export class PushWorker {
  readonly #jobDatabase: Database;
  readonly #workerLogger: WorkerLogger;
  #workerPool: WorkerPool | undefined;
  #supervision: Promise<void> | undefined;
  #isStopped = false;

  constructor(
    private readonly context: PushContext,
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {
    this.#jobDatabase = openDatabase(databaseUrl, WORKER_POOL_SIZE);
    this.#workerLogger = new WorkerLogger(
      () => (level, message) => logger[level === 'error' ? 'warn' : 'debug'](message),
    );
  }

  async start(): Promise<void> {
    await runWithMigrationLock(this.databaseUrl, () =>
      runMigrations({ pgPool: this.#jobDatabase.$client, logger: this.#workerLogger }),
    );
    this.#supervision = this.#superviseWorkerPool();
  }

  async stop(): Promise<void> {
    this.#isStopped = true;
    // The supervisor logs a failed shutdown.
    await Promise.allSettled([this.#workerPool?.gracefulShutdown(), this.#supervision]);
    await this.#jobDatabase.$client.end();
  }

  /**
   * Frees the jobs of a process that died, which graphile-worker keeps locked for 4 hours. A live process holds a job
   * for at most two send timeouts: one in its local queue, and its own.
   */
  async releaseStaleLocks(): Promise<void> {
    await this.context.database.execute(sql`
      select graphile_worker.force_unlock_workers(array_agg(distinct locked_by)) from graphile_worker.jobs
      where locked_at < now() - interval '30 seconds' having count(*) > 0`);
  }

  /** graphile-worker shuts its pool down when it cannot record a job's end, so a database outage needs a new one. */
  async #superviseWorkerPool(): Promise<void> {
    const taskList = { [PUSH_TASK_NAME]: createPushTask(this.context, this.logger) };
    while (!this.#isStopped) {
      const worker = {
        concurrentJobs: CONCURRENT_JOB_COUNT,
        pollInterval: JOB_POLL_INTERVAL_MS,
        localQueue: { size: CONCURRENT_JOB_COUNT },
        // Without batching, a failure to record a job's end is an unhandled rejection.
        completeJobBatchDelay: JOB_BATCH_DELAY_MS,
        failJobBatchDelay: JOB_BATCH_DELAY_MS,
      };
      this.#workerPool = runTaskList(
        { logger: this.#workerLogger, noHandleSignals: true, preset: { worker } },
        taskList,
        this.#jobDatabase.$client,
      );
      await this.#workerPool.promise.catch((error: unknown) =>
        this.logger.warn({ err: error }, 'push worker pool ended'),
      );
      this.#workerPool = undefined;
      if (!this.#isStopped) await sleep(RESTART_DELAY_MS);
    }
  }
}
