import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { LOOPBACK_ADDRESS, listenOnPort } from '@foyerkey/dev/listen-on-port';
import type { PushData } from '@foyerkey/protocol';

type GatewayMode = 'accept' | 'hang';

interface GatewayRequest {
  notifications: { tokens: string[]; data: { body: PushData } }[];
}

/** A local HTTP server that takes pushes in the gateway's format. */
export class PushGateway {
  mode: GatewayMode = 'accept';
  /** Every push received, with the mode that it met. */
  readonly pushes: (PushData & { tokens: string[]; mode: GatewayMode })[] = [];
  // A request fails to parse when its server is killed while writing it.
  readonly #server = createServer((request, response) =>
    this.#handleRequest(request, response).catch(() => response.destroy()),
  );

  /** Returns the value for PUSH_GATEWAY_URL. */
  async start(): Promise<string> {
    return `http://${LOOPBACK_ADDRESS}:${await listenOnPort(this.#server, 0)}/api/push`;
  }

  stop(): void {
    this.#server.close().closeAllConnections();
  }

  async #handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { notifications } = (await json(request)) as GatewayRequest;
    for (const { tokens, data } of notifications) this.pushes.push({ ...data.body, tokens, mode: this.mode });
    if (this.mode === 'accept') response.end(JSON.stringify({ success: 'ok', counts: notifications.length, logs: [] }));
  }
}
