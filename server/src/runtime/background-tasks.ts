import type { Logger } from '../logger';

/** Runs work that no caller awaits, so that its failures are logged and shutdown can wait for it. */
export class BackgroundTasks {
  readonly #runningTasks = new Set<Promise<unknown>>();
  readonly #intervals: NodeJS.Timeout[] = [];

  constructor(private readonly logger: Logger) {}

  /** The returned promise never rejects. */
  trackTask(name: string, task: Promise<unknown>): Promise<unknown> {
    const trackedTask = task
      .catch((error: unknown) => this.logger.error({ err: error, task: name }, 'task failed'))
      .finally(() => this.#runningTasks.delete(trackedTask));
    this.#runningTasks.add(trackedTask);
    return trackedTask;
  }

  /** Runs `callback` every `intervalMs` of real time, skipping a run while the previous one is unfinished. */
  repeatTask(name: string, intervalMs: number, callback: () => Promise<unknown>): void {
    let isRunning = false;
    const runOnce = async (): Promise<void> => {
      if (isRunning) return;
      isRunning = true;
      await this.trackTask(name, callback());
      isRunning = false;
    };
    this.#intervals.push(setInterval(runOnce, intervalMs));
  }

  async stop(): Promise<void> {
    for (const interval of this.#intervals) clearInterval(interval);
    while (this.#runningTasks.size > 0) await Promise.all(this.#runningTasks);
  }
}
