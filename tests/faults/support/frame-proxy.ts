import { createServer, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK_ADDRESS, listenOnPort } from '@foyerkey/dev/listen-on-port';
import { UNIT_CHANNEL_PATH } from '@foyerkey/protocol';
import { WebSocket, WebSocketServer } from 'ws';

export type FrameDirection = 'to_unit' | 'to_server';

/** Decides what happens to one frame. A `copyCount` of 0 drops it. */
export type FrameFault = (direction: FrameDirection) => { copyCount?: number; delayMs?: number };

interface ProxiedConnection {
  unitSocket: WebSocket;
  serverSocket: WebSocket;
  isRelaying: boolean;
}

/** Every socket error is followed by 'close'. */
function ignoreError(): void {}

/** A WebSocket proxy between one unit and the servers. Frames keep their order, as they do over TCP. */
export class FrameProxy {
  frameFault: FrameFault | undefined;
  /** The `commandId` of each open that a server wrote, before any fault. */
  readonly writtenOpenIds: string[] = [];
  /** The HTTP statuses with which servers refused the unit's connections. */
  readonly refusalStatuses = new Set<number | undefined>();
  readonly #httpServer = createServer().on('upgrade', (request, socket, head) =>
    this.#connectUnit(request, socket, head),
  );
  readonly #socketServer = new WebSocketServer({ noServer: true });
  #connection: ProxiedConnection | undefined;

  constructor(private readonly getServerUrl: () => string | undefined) {}

  /** Returns the `serverUrl` for the unit. */
  async start(): Promise<string> {
    return `http://${LOOPBACK_ADDRESS}:${await listenOnPort(this.#httpServer, 0)}`;
  }

  stop(): void {
    this.#httpServer.close();
  }

  /** From now on neither end of the latest connection receives anything, not even the other end's close. */
  silenceConnection(): ProxiedConnection {
    if (!this.#connection) throw new Error('The unit has never connected');
    this.#connection.isRelaying = false;
    this.#connection.serverSocket.pause();
    return this.#connection;
  }

  #connectUnit(request: IncomingMessage, socket: Duplex, head: Buffer): void {
    const serverUrl = this.getServerUrl();
    if (!serverUrl) {
      socket.destroy();
      return;
    }
    const headers = { authorization: request.headers.authorization };
    const serverSocket = new WebSocket(new URL(UNIT_CHANNEL_PATH, serverUrl), { headers });
    const abortHandshake = (): void => {
      socket.destroy();
      serverSocket.terminate();
    };
    for (const emitter of [socket, serverSocket]) emitter.on('error', ignoreError).on('close', abortHandshake);
    serverSocket.on('unexpected-response', (_request, { statusCode }) => {
      this.refusalStatuses.add(statusCode);
      abortHandshake();
    });
    serverSocket.on('open', () =>
      this.#socketServer.handleUpgrade(request, socket, head, (unitSocket) => {
        for (const emitter of [socket, serverSocket]) emitter.off('close', abortHandshake);
        this.#connection = { unitSocket: unitSocket.on('error', ignoreError), serverSocket, isRelaying: true };
        this.#relayFrames(this.#connection, 'to_unit');
        this.#relayFrames(this.#connection, 'to_server');
      }),
    );
  }

  #relayFrames(connection: ProxiedConnection, direction: FrameDirection): void {
    const { unitSocket, serverSocket } = connection;
    const [source, destination] = direction === 'to_unit' ? [serverSocket, unitSocket] : [unitSocket, serverSocket];
    let lastOperation = Promise.resolve();
    const queueOperation = (delayMs: number, runOperation: () => void): void => {
      lastOperation = Promise.all([lastOperation, delayMs > 0 && sleep(delayMs)]).then(() => {
        if (connection.isRelaying) runOperation();
      });
    };

    source.on('message', (data) => {
      const text = String(data);
      const { kind, commandId } = JSON.parse(text);
      if (kind === 'open') this.writtenOpenIds.push(commandId);
      const { copyCount = 1, delayMs = 0 } = this.frameFault?.(direction) ?? {};
      for (let index = 0; index < copyCount; index++) queueOperation(delayMs, () => destination.send(text));
    });
    source.on('close', () => queueOperation(0, () => destination.terminate()));
  }
}
