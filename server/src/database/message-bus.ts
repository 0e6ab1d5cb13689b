import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { type AppResource, type Command, parseJson } from '@foyerkey/protocol';
import { type SQL, sql } from 'drizzle-orm';
import type { BackgroundTasks } from '../runtime/background-tasks';
import { createBatcher } from '../runtime/batcher';
import type { Database } from './database';
import { defineStatement } from './prepared-statements';

export interface Invalidation {
  type: 'resource_changed';
  unitId: string;
  resource: AppResource;
  /** Limits the message to one user. */
  userId?: string;
}

export type CommandEnd = Pick<Command, 'id' | 'status' | 'error' | 'completedAt'>;

export type BusMessage =
  | Invalidation
  | { type: 'alert_raised'; eventId: string }
  | { type: 'command_queued'; unitId: string }
  | { type: 'command_sent'; command: Command }
  | { type: 'command_ended'; command: CommandEnd }
  | { type: 'connection_replaced'; unitId: string; connectionNumber: number }
  | { type: 'enrolment_cancelled'; unitId: string; commandId: string }
  | { type: 'listener_restored' }
  | { type: 'sessions_revoked'; userId: string }
  | { type: 'tag_list_changed'; unitId: string };

export const BUS_CHANNEL = 'foyerkey_bus';

const INVALIDATION_DELAY_MS = 100;
const NO_SENDER_ID = '00000000-0000-0000-0000-000000000000';

const notifyProcesses = defineStatement<{ payloads: string[] }, unknown>(
  'notify_processes',
  ({ payloads }) => sql`select count(pg_notify(${BUS_CHANNEL}, payload)) from unnest(${payloads}::text[]) as payload`,
);

/**
 * Publishes a BusMessage, given as JSON, to every process when the enclosing statement commits. It saves a round trip,
 * but PostgreSQL serializes commits that notify, so use it only in coalesced statements.
 */
export function publishOnCommit(message: SQL): SQL {
  return sql`pg_notify(${BUS_CHANNEL}, ${NO_SENDER_ID} || ${message})`.inlineParams();
}

export function createInvalidations(
  unitId: string,
  resources: readonly AppResource[],
  userId?: string,
): Invalidation[] {
  return resources.map((resource) => ({ type: 'resource_changed', unitId, resource, userId }));
}

/**
 * Carries messages to this process directly, and to the others by NOTIFY. Publish after the commit: NOTIFY inside a
 * write transaction serializes all commits. A message can be lost, so each subscriber also catches up from the tables.
 */
export class MessageBus {
  readonly #senderId = randomUUID();
  readonly #emitter = new EventEmitter();
  readonly #pendingInvalidations = new Map<string, Invalidation>();
  readonly #sendNotification: (payload: string) => Promise<unknown>;
  #flushTimer: NodeJS.Timeout | undefined;

  constructor(
    database: Database,
    private readonly tasks: BackgroundTasks,
  ) {
    this.#sendNotification = createBatcher(0, (payloads: string[]) => notifyProcesses(database, { payloads }));
  }

  subscribe<Type extends BusMessage['type']>(
    type: Type,
    listener: (message: Extract<BusMessage, { type: Type }>) => unknown,
  ): void {
    this.#emitter.on(type, (message) => {
      const result = listener(message);
      if (result instanceof Promise) void this.tasks.trackTask(type, result);
    });
  }

  /** Invalidations are delayed and deduplicated, which keeps them off the path of the request that caused them. */
  publish(...messages: BusMessage[]): void {
    for (const message of messages) {
      if (message.type === 'resource_changed') {
        this.#pendingInvalidations.set(`${message.unitId}:${message.resource}:${message.userId}`, message);
        this.#flushTimer ??= setTimeout(() => this.flushInvalidations(), INVALIDATION_DELAY_MS);
      } else {
        this.#broadcastMessage(message);
      }
    }
  }

  publishLocally(message: BusMessage): void {
    this.#emitter.emit(message.type, message);
  }

  flushInvalidations(): void {
    clearTimeout(this.#flushTimer);
    this.#flushTimer = undefined;
    for (const message of this.#pendingInvalidations.values()) this.#broadcastMessage(message);
    this.#pendingInvalidations.clear();
  }

  /** Takes the payload of a notification on BUS_CHANNEL: the sender's id, then the message as JSON. */
  receiveNotification(payload: string): void {
    if (payload.startsWith(this.#senderId)) return;
    const message = parseJson(payload.slice(this.#senderId.length));
    if (message) this.publishLocally(message as BusMessage);
  }

  #broadcastMessage(message: BusMessage): void {
    void this.tasks.trackTask('notify_processes', this.#sendNotification(this.#senderId + JSON.stringify(message)));
    this.publishLocally(message);
  }
}
