import type { Clock } from './clock';
import type { Database, Transaction } from './database/database';
import { runDatabaseTransaction } from './database/database';
import type { BusMessage, MessageBus } from './database/message-bus';
import type { PushSender } from './features/alerts/push-sender';
import type { BackgroundTasks } from './runtime/background-tasks';

/** The collaborators that every feature needs. The server and the CLI both provide them. */
export interface Context {
  database: Database;
  bus: MessageBus;
  tasks: BackgroundTasks;
  clock: Clock;
  /** Null when no gateway is configured. */
  pushSender: PushSender | null;
}

export interface TransactionContext extends Pick<Context, 'clock' | 'pushSender'> {
  transaction: Transaction;
  publishAfterCommit(...messages: BusMessage[]): void;
}

export async function runTransaction<Result>(
  { database, bus, clock, pushSender }: Context,
  callback: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const { result, messages } = await runDatabaseTransaction(database, async (transaction) => {
    const messages: BusMessage[] = [];
    const result = await callback({
      transaction,
      clock,
      pushSender,
      publishAfterCommit: (...added) => messages.push(...added),
    });
    return { result, messages };
  });
  bus.publish(...messages);
  return result;
}
