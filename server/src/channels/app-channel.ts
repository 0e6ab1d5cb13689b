import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import {
  APP_CLOSE_CODES,
  type AppFrame,
  appFrameSchema,
  HANDSHAKE_TIMEOUT_MS,
  parseJson,
  type ServerToAppFrame,
} from '@foyerkey/protocol';
import type { RawData, WebSocket } from 'ws';
import type { Context } from '../context';
import type { Invalidation } from '../database/message-bus';
import { authenticateSession, filterActiveSessions, type Session } from '../features/accounts/sessions';
import { LiveAlertFeed } from '../features/alerts/live-alert-feed';
import { addressInvalidations, listUserInvalidations } from '../features/memberships/invalidation-audience';
import { createBatcher } from '../runtime/batcher';
import { SocketServer, TRY_AGAIN_CLOSE_CODE, writeText } from './socket-server';

interface AppConnection {
  webSocket: WebSocket;
  session: Session;
  connectedAtMs: number;
}

const INVALIDATION_BATCH_INTERVAL_MS = 10;

function parseAppFrame(data: RawData): AppFrame | undefined {
  return appFrameSchema.safeParse(parseJson(data.toString())).data;
}

function writeFrame(webSocket: WebSocket, frame: ServerToAppFrame): void {
  writeText(webSocket, JSON.stringify(frame));
}

/** Authenticates apps, and sends each the invalidations and alerts that concern its session. */
export class AppChannel {
  readonly #socketServer = new SocketServer();
  readonly #connectionsBySessionId = new Map<string, Set<AppConnection>>();
  readonly #alertFeed: LiveAlertFeed;

  constructor(private readonly context: Context) {
    this.#alertFeed = new LiveAlertFeed(context, ({ event, sessionIds, raisedAtMs }) => {
      const connections = this.#listConnections(sessionIds).filter(({ connectedAtMs }) => connectedAtMs <= raisedAtMs);
      this.#broadcastFrame(connections, { type: 'alert', event });
    });
    const sendInvalidation = createBatcher(INVALIDATION_BATCH_INTERVAL_MS, (batch: Invalidation[]) =>
      this.#sendInvalidations(batch),
    );
    context.bus.subscribe(
      'resource_changed',
      (invalidation) => this.#connectionsBySessionId.size > 0 && sendInvalidation(invalidation),
    );
    context.bus.subscribe('sessions_revoked', ({ userId }) =>
      this.#closeRevokedConnections(this.#listConnections().filter(({ session }) => session.userId === userId)),
    );
    context.bus.subscribe('listener_restored', () => this.#refreshConnections());
  }

  handleUpgrade(request: IncomingMessage, socket: Socket, head: Buffer): void {
    this.#socketServer.acceptUpgrade(request, socket, head, (webSocket) => {
      const cancelTimer = this.context.clock.startTimer(HANDSHAKE_TIMEOUT_MS, () =>
        webSocket.close(APP_CLOSE_CODES.unauthenticated),
      );
      webSocket.once('close', cancelTimer).once('message', (data) => {
        cancelTimer();
        void this.context.tasks.trackTask('authenticate_app', this.#authenticateSocket(webSocket, parseAppFrame(data)));
      });
    });
  }

  /** Closes revoked and expired sessions, and sends alerts, whose bus messages were lost. */
  async catchUpConnections(): Promise<void> {
    await this.#closeRevokedConnections(this.#listConnections());
    await this.#alertFeed.catchUpAlerts();
  }

  stop(): Promise<void> {
    return this.#socketServer.stop();
  }

  async #authenticateSocket(webSocket: WebSocket, frame: AppFrame | undefined): Promise<void> {
    try {
      const session = frame?.type === 'authenticate' && (await authenticateSession(this.context, frame.sessionToken));
      if (!session) webSocket.close(APP_CLOSE_CODES.unauthenticated);
      else if (webSocket.readyState === webSocket.OPEN)
        this.#addConnection({ webSocket, session, connectedAtMs: this.context.clock.getTimeMs() });
    } catch (error) {
      // Not 4401, which would sign the user out while the database is unavailable.
      webSocket.close(TRY_AGAIN_CLOSE_CODE);
      throw error;
    }
  }

  #addConnection(connection: AppConnection): void {
    const { webSocket, session } = connection;
    const connections = this.#connectionsBySessionId.get(session.id) ?? new Set();
    this.#connectionsBySessionId.set(session.id, connections.add(connection));
    webSocket.on('message', (data) => parseAppFrame(data)?.type === 'ping' && writeFrame(webSocket, { type: 'pong' }));
    webSocket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.#connectionsBySessionId.delete(session.id);
    });
    writeFrame(webSocket, { type: 'ready' });
  }

  #listConnections(sessionIds: Iterable<string> = this.#connectionsBySessionId.keys()): AppConnection[] {
    return [...sessionIds].flatMap((sessionId) => [...(this.#connectionsBySessionId.get(sessionId) ?? [])]);
  }

  #broadcastFrame(connections: AppConnection[], frame: ServerToAppFrame): void {
    const text = JSON.stringify(frame);
    for (const { webSocket } of connections) writeText(webSocket, text);
  }

  async #sendInvalidations(invalidations: Invalidation[]): Promise<void> {
    for (const { unitId, resource, sessionIds } of await addressInvalidations(this.context, invalidations)) {
      this.#broadcastFrame(this.#listConnections(sessionIds), { type: 'invalidate', unitId, resource });
    }
  }

  async #closeRevokedConnections(connections: AppConnection[]): Promise<void> {
    if (connections.length === 0) return;
    const activeSessionIds = await filterActiveSessions(
      this.context,
      connections.map(({ session }) => session.id),
    );
    for (const { webSocket, session } of connections) {
      if (!activeSessionIds.has(session.id)) webSocket.close(APP_CLOSE_CODES.unauthenticated);
    }
  }

  /** Any invalidation may have been missed, so every connected user refetches all that concerns them. */
  async #refreshConnections(): Promise<void> {
    await this.catchUpConnections();
    const userIds = this.#listConnections().map(({ session }) => session.userId);
    for (const invalidation of await listUserInvalidations(this.context, userIds))
      this.context.bus.publishLocally(invalidation);
  }
}
