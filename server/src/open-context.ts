import type { Context } from './context';
import { openDatabase } from './database/database';
import { MessageBus } from './database/message-bus';
import { migrateDatabase } from './database/migrate-database';
import type { Logger } from './logger';
import { BackgroundTasks } from './runtime/background-tasks';

interface ContextOptions extends Pick<Context, 'clock' | 'pushSender'> {
  databaseUrl: string;
  logger: Logger;
}

export interface OpenedContext {
  context: Context;
  /** Sends the pending bus messages, waits for background tasks and closes the pool. */
  closeContext(): Promise<void>;
}

/** Applies migrations and connects. */
export async function openContext({ databaseUrl, pushSender, clock, logger }: ContextOptions): Promise<OpenedContext> {
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl);
  const tasks = new BackgroundTasks(logger);
  const bus = new MessageBus(database, tasks);
  return {
    context: { database, bus, tasks, clock, pushSender },
    async closeContext() {
      await tasks.stop();
      bus.flushInvalidations();
      await tasks.stop();
      await database.$client.end();
    },
  };
}
