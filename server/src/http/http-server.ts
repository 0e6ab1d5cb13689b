import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, IncomingMessage, type Server, type ServerResponse, STATUS_CODES } from 'node:http';
import { type AddressInfo, isIPv6, type Socket } from 'node:net';
import { SECOND_MS } from '@foyerkey/protocol';
import { getRequestListener } from '@hono/node-server';
import type { Logger } from '../logger';
import { waitForDrain } from '../runtime/wait-for-drain';
import type { HttpApp } from './mount-route';

export interface Channel {
  handleUpgrade(request: IncomingMessage, socket: Socket, head: Buffer): void;
}

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Lets a whole fleet of units reconnect at once. */
const LISTEN_BACKLOG = 4_096;

/** Node 20 hands every request with an Upgrade header to the 'upgrade' listener, also a client's optional offer of h2c. */
class WebSocketOnlyMessage extends IncomingMessage {
  // Declared only: the base constructor calls the setter before a field would be initialized.
  declare private isUpgradeOffered: boolean;

  get upgrade(): boolean {
    return this.isUpgradeOffered && this.headers.upgrade?.toLowerCase() === 'websocket';
  }

  set upgrade(isOffered: boolean) {
    this.isUpgradeOffered = isOffered;
  }
}

const SERVER_OPTIONS = {
  IncomingMessage: WebSocketOnlyMessage,
  headersTimeout: 10 * SECOND_MS,
  requestTimeout: 15 * SECOND_MS,
  connectionsCheckingInterval: 5 * SECOND_MS,
  // Longer than the app's polling interval and than common proxy timeouts, so an open rarely meets a closing socket.
  keepAliveTimeout: 125 * SECOND_MS,
  // TCP keepalive closes half-open sockets of both channels.
  keepAlive: true,
  keepAliveInitialDelay: 60 * SECOND_MS,
};

const DEFAULT_HEADERS = new Map([
  ['Cache-Control', 'no-store'],
  [
    'Content-Security-Policy',
    // React Native for Web injects styles, and the QR decoder is WebAssembly.
    "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; " +
      "object-src 'none'; base-uri 'none'; frame-ancestors 'none'",
  ],
  ['Referrer-Policy', 'no-referrer'],
  ['Strict-Transport-Security', 'max-age=31536000'],
  ['X-Content-Type-Options', 'nosniff'],
  ['X-Frame-Options', 'DENY'],
]);

function getPath({ url = '' }: IncomingMessage): string {
  return url.split('?', 1)[0] ?? '';
}

export function refuseUpgrade(socket: Socket, status: number): void {
  const challenge = status === 401 ? 'WWW-Authenticate: Basic realm="Foyerkey"\r\n' : '';
  socket.end(
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${challenge}Connection: close\r\nContent-Length: 0\r\n\r\n`,
    () => socket.destroy(),
  );
}

/** The listening socket: gives each response its id, default headers and log line, and drains requests at shutdown. */
export class HttpServer {
  readonly #server: Server<typeof WebSocketOnlyMessage>;
  #activeRequestCount = 0;

  constructor(
    app: HttpApp,
    channelByPath: Map<string, Channel>,
    private readonly logger: Logger,
  ) {
    const handleRequest = getRequestListener(app.fetch);
    this.#server = createServer(SERVER_OPTIONS, (request, response) => {
      this.#prepareResponse(request, response);
      void handleRequest(request, response);
    });
    this.#server.on('upgrade', (request, socket: Socket, head) => {
      socket.on('error', () => socket.destroy());
      const channel = channelByPath.get(getPath(request));
      if (channel) channel.handleUpgrade(request, socket, head);
      else refuseUpgrade(socket, 404);
    });
  }

  /** Returns the URL that the server listens on. */
  async start(host: string, port: number): Promise<string> {
    await once(this.#server.listen({ host, port, backlog: LISTEN_BACKLOG }), 'listening').catch((error: Error) => {
      throw new Error(`cannot listen on HOST ${host} and PORT ${port}: ${error.message}`);
    });
    return `http://${isIPv6(host) ? `[${host}]` : host}:${(this.#server.address() as AddressInfo).port}`;
  }

  /** Stops accepting connections, and waits for the requests in flight. */
  async stop(): Promise<void> {
    this.#server.close();
    await waitForDrain(() => this.#activeRequestCount);
    this.#server.closeAllConnections();
  }

  #prepareResponse(request: IncomingMessage, response: ServerResponse): void {
    const startedAtMs = performance.now();
    const requestId = randomUUID();
    response.setHeaders(DEFAULT_HEADERS).setHeader(REQUEST_ID_HEADER, requestId);
    if (!this.#server.listening) response.setHeader('Connection', 'close');
    this.#activeRequestCount += 1;
    response.once('close', () => {
      this.#activeRequestCount -= 1;
      const durationMs = Math.round(performance.now() - startedAtMs);
      this.logger.info(
        { requestId, method: request.method, path: getPath(request), status: response.statusCode, durationMs },
        'request',
      );
    });
  }
}
