import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { MAX_FRAME_BYTES } from '@foyerkey/protocol';
import { type WebSocket, WebSocketServer } from 'ws';

/** Three tag lists of the largest size. */
const MAX_BUFFERED_BYTES = 256 * 1024;
const SERVER_OPTIONS = { noServer: true, maxPayload: MAX_FRAME_BYTES, closeTimeout: 2_000 };
const GOING_AWAY_CLOSE_CODE = 1001;
export const TRY_AGAIN_CLOSE_CODE = 1013;

function dropSlowReader(this: WebSocket): void {
  if (this.bufferedAmount > MAX_BUFFERED_BYTES) this.terminate();
}

/** ws closes the socket itself after a protocol error, with 1009 for an oversized frame. */
function ignoreProtocolError(): void {}

export function writeText(webSocket: WebSocket, text: string): void {
  if (webSocket.readyState !== webSocket.OPEN) return;
  webSocket.send(text);
  dropSlowReader.call(webSocket);
}

/** Accepts WebSockets under the limits that both channels share. */
export class SocketServer {
  readonly #server = new WebSocketServer(SERVER_OPTIONS);

  acceptUpgrade(request: IncomingMessage, socket: Socket, head: Buffer, onOpen: (webSocket: WebSocket) => void): void {
    this.#server.handleUpgrade(request, socket, head, (webSocket) =>
      onOpen(webSocket.on('error', ignoreProtocolError).on('ping', dropSlowReader)),
    );
  }

  async stop(): Promise<void> {
    const closed = once(this.#server, 'close');
    this.#server.close();
    for (const webSocket of this.#server.clients) webSocket.close(GOING_AWAY_CLOSE_CODE);
    await closed;
  }
}
