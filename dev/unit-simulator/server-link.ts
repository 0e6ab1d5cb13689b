import {
  HEARTBEAT_INTERVAL_MS,
  type HeartbeatFrame,
  parseJson,
  SECOND_MS,
  type ServerToUnitFrame,
  serverToUnitFrameSchema,
  UNIT_CHANNEL_PATH,
  UNIT_IDLE_TIMEOUT_MS,
  UNIT_PROTOCOL_VERSION,
  type UnitFrame,
} from '@foyerkey/protocol';
import type { CancelTimer } from '@foyerkey/server/clock';
import { WebSocket } from 'ws';
import type { UnitClock } from './unit-clock';

const FIRMWARE_VERSION = 'simulator-1.0.0';
const MIN_BACKOFF_MS = 250;
export const MAX_BACKOFF_MS = 4 * SECOND_MS;

export interface LinkSettings {
  /** The server's HTTP origin. */
  serverUrl: string;
  serial: string;
  unitKey: string;
}

export interface LinkHandlers {
  getStatus(): Pick<HeartbeatFrame, 'doorState' | 'tagListHash'>;
  onFrame(frame: ServerToUnitFrame): void;
  /** Called after the first `heartbeat_ack` of a connection. */
  onConnect(): void;
  onDisconnect(): void;
}

/** The unit's socket: `hello`, heartbeats, the idle timeout and reconnection. */
export class ServerLink {
  readonly #settings: LinkSettings;
  readonly #clock: UnitClock;
  readonly #handlers: LinkHandlers;
  #socket: WebSocket | null = null;
  #isConnected = false;
  #failureCount = 0;
  #lastFrameUptimeMs = 0;
  #cancelHeartbeat?: CancelTimer;
  #cancelIdleTimeout?: CancelTimer;
  #cancelReconnect?: CancelTimer;

  constructor(settings: LinkSettings, clock: UnitClock, handlers: LinkHandlers) {
    this.#settings = settings;
    this.#clock = clock;
    this.#handlers = handlers;
  }

  isConnected(): boolean {
    return this.#isConnected;
  }

  /** Connects at once unless a socket exists, and reconnects until `closeSocket` is called. */
  openSocket(): void {
    if (this.#socket) return;
    this.#cancelReconnect?.();
    const { serverUrl, serial, unitKey } = this.#settings;
    const socket = new WebSocket(new URL(UNIT_CHANNEL_PATH, serverUrl), { auth: `${serial}:${unitKey}` });
    this.#socket = socket;
    this.#lastFrameUptimeMs = this.#clock.getUptimeMs();
    this.#startIdleTimeout();
    socket.on('open', () =>
      this.#sendStatus({ type: 'hello', protocolVersion: UNIT_PROTOCOL_VERSION, firmwareVersion: FIRMWARE_VERSION }),
    );
    socket.on('message', (data) => this.#receiveFrame(String(data)));
    socket.on('close', () => this.#scheduleReconnect());
    // Every error is followed by 'close'.
    socket.on('error', () => {});
  }

  /** Drops the socket with no closing handshake, as a unit that loses power does. */
  closeSocket(): void {
    this.#cancelReconnect?.();
    this.#cancelHeartbeat?.();
    this.#stopIdleTimeout();
    this.#socket?.removeAllListeners('close').removeAllListeners('message').terminate();
    this.#socket = null;
    this.#isConnected = false;
    this.#handlers.onDisconnect();
  }

  sendFrame(frame: UnitFrame): void {
    this.#socket?.send(JSON.stringify(frame));
  }

  sendHeartbeat(): void {
    if (this.#socket?.readyState === WebSocket.OPEN) this.#sendStatus({ type: 'heartbeat' });
  }

  #sendStatus(header: { type: 'heartbeat' } | { type: 'hello'; protocolVersion: 1; firmwareVersion: string }): void {
    this.sendFrame({ ...header, ...this.#handlers.getStatus(), uptimeMs: this.#clock.getUptimeMs() });
    this.#cancelHeartbeat?.();
    this.#cancelHeartbeat = this.#clock.startTimer(HEARTBEAT_INTERVAL_MS, () => this.sendHeartbeat());
    this.#startIdleTimeout();
  }

  #receiveFrame(text: string): void {
    this.#lastFrameUptimeMs = this.#clock.getUptimeMs();
    this.#stopIdleTimeout();
    const frame = serverToUnitFrameSchema.safeParse(parseJson(text)).data;
    if (!frame) return;
    this.#handlers.onFrame(frame);
    if (frame.type !== 'heartbeat_ack' || this.#isConnected) return;
    this.#isConnected = true;
    this.#failureCount = 0;
    this.#handlers.onConnect();
  }

  #startIdleTimeout(): void {
    // The idle time exceeds one heartbeat interval here only when the clock jumped. The server had no heartbeat to
    // answer during the jump, so that time does not count.
    const idleMs = Math.min(this.#clock.getUptimeMs() - this.#lastFrameUptimeMs, HEARTBEAT_INTERVAL_MS);
    this.#cancelIdleTimeout ??= this.#clock.startTimer(UNIT_IDLE_TIMEOUT_MS - idleMs, () => this.#scheduleReconnect());
  }

  #stopIdleTimeout(): void {
    this.#cancelIdleTimeout?.();
    this.#cancelIdleTimeout = undefined;
  }

  #scheduleReconnect(): void {
    this.closeSocket();
    const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** this.#failureCount++, MAX_BACKOFF_MS);
    this.#cancelReconnect = this.#clock.startTimer((backoffMs * (1 + Math.random())) / 2, () => this.openSocket());
  }
}
