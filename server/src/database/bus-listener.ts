import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import type { Logger } from '../logger';
import { createClient, QUERY_TIMEOUT_MS } from './database';
import { BUS_CHANNEL, type MessageBus } from './message-bus';

const RECONNECT_DELAY_MS = 250;
const PROBE_INTERVAL_MS = 2_000;
const LISTEN_STATEMENT = `listen ${BUS_CHANNEL}`;

/** Feeds other processes' notifications to the bus, and restores its connection when that is lost. */
export class BusListener {
  #client: pg.Client | undefined;
  #supervision: Promise<void> | undefined;
  #isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly bus: MessageBus,
    private readonly logger: Logger,
  ) {}

  async start(): Promise<void> {
    this.#supervision = this.#superviseConnection(await this.#openConnection());
  }

  async stop(): Promise<void> {
    this.#isStopped = true;
    await this.#client?.end();
    await this.#supervision;
  }

  async #openConnection(): Promise<pg.Client> {
    const client = createClient(this.databaseUrl, { query_timeout: QUERY_TIMEOUT_MS });
    client.on('notification', ({ payload = '' }) => this.bus.receiveNotification(payload));
    try {
      await client.connect();
      await client.query(LISTEN_STATEMENT);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async #superviseConnection(firstClient: pg.Client): Promise<void> {
    await this.#waitForDisconnect(firstClient);
    while (!this.#isStopped) {
      const client = await this.#openConnection().catch(() => sleep(RECONNECT_DELAY_MS));
      if (!client) continue;
      this.logger.warn('LISTEN connection restored');
      this.bus.publishLocally({ type: 'listener_restored' });
      await this.#waitForDisconnect(client);
    }
  }

  async #waitForDisconnect(client: pg.Client): Promise<void> {
    this.#client = client;
    // LISTEN is idempotent. Repeating it exposes a half-open connection, which is otherwise silent.
    const probeInterval = setInterval(
      () => client.query(LISTEN_STATEMENT).catch(() => client.end()),
      PROBE_INTERVAL_MS,
    );
    if (!this.#isStopped) {
      await once(client, 'end').catch((error: unknown) => this.logger.warn({ err: error }, 'LISTEN connection lost'));
    }
    clearInterval(probeInterval);
    await client.end();
  }
}
