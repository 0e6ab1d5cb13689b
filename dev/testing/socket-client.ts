import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { APP_CHANNEL_PATH, UNIT_CHANNEL_PATH, UNIT_PROTOCOL_VERSION } from '@foyerkey/protocol';
import { WebSocket } from 'ws';
import { waitUntil } from '../wait-until';

type Frame = Record<string, unknown>;

function matchesPattern(frame: Frame, pattern: Frame): boolean {
  return Object.entries(pattern).every(([key, value]) => frame[key] === value);
}

export function hashUids(uids: string[]): string {
  return hash('sha256', uids.toSorted().join('\n'));
}

/** A channel's client that a spec drives frame by frame. */
export class SocketClient {
  /** The received frames that takeFrame has not returned. */
  readonly frames: Frame[] = [];
  readonly closeCode: Promise<number>;
  readonly webSocket: WebSocket;

  constructor(url: string, headers: Record<string, string> = {}) {
    this.webSocket = new WebSocket(url, { headers }).on('message', (data) =>
      this.frames.push(JSON.parse(String(data))),
    );
    this.closeCode = new Promise((resolve) => this.webSocket.once('close', resolve));
  }

  sendFrame(frame: unknown): void {
    this.webSocket.send(JSON.stringify(frame));
  }

  listFrames(pattern: Frame): Frame[] {
    return this.frames.filter((frame) => matchesPattern(frame, pattern));
  }

  /** Waits for the first frame with the fields of `pattern`, and removes it from `frames`. */
  async takeFrame(pattern: Frame): Promise<Frame> {
    await waitUntil(`a frame matches ${JSON.stringify(pattern)}`, () => this.listFrames(pattern).length > 0);
    return this.frames.splice(
      this.frames.findIndex((frame) => matchesPattern(frame, pattern)),
      1,
    )[0] as Frame;
  }
}

export class UnitSocketClient extends SocketClient {
  readonly #bootedAtMs = performance.now();

  /** Sends a heartbeat and waits for its acknowledgement. */
  async sendHeartbeat(fields: Frame = {}): Promise<void> {
    this.sendFrame({
      type: 'heartbeat',
      uptimeMs: performance.now() - this.#bootedAtMs,
      doorState: 'closed',
      tagListHash: hashUids([]),
      ...fields,
    });
    await this.takeFrame({ type: 'heartbeat_ack' });
  }

  sendHello(fields: Frame = {}): Promise<void> {
    return this.sendHeartbeat({
      type: 'hello',
      protocolVersion: UNIT_PROTOCOL_VERSION,
      firmwareVersion: '1.2.3',
      ...fields,
    });
  }

  async sendResult(commandId: unknown, fields: Frame = {}): Promise<void> {
    this.sendFrame({ type: 'command_result', commandId, status: 'done', ...fields });
    await this.takeFrame({ type: 'ack', reportId: commandId });
  }

  async sendEvent(eventType: string, fields: Frame = {}): Promise<void> {
    const frame = { type: 'event', eventId: randomUUID(), eventType, occurredAt: null, ...fields };
    this.sendFrame(frame);
    await this.takeFrame({ type: 'ack', reportId: frame.eventId });
  }
}

interface UnitCredentials {
  serial: string;
  unitKey: string;
}

/** Opens the unit channel without sending `hello`. */
export async function openUnitSocket(
  serverUrl: string,
  { serial, unitKey }: UnitCredentials,
): Promise<UnitSocketClient> {
  const authorization = `Basic ${Buffer.from(`${serial}:${unitKey}`).toString('base64')}`;
  const client = new UnitSocketClient(serverUrl + UNIT_CHANNEL_PATH, { authorization });
  await once(client.webSocket, 'open');
  return client;
}

export async function connectUnit(
  serverUrl: string,
  credentials: UnitCredentials,
  helloFields?: Frame,
): Promise<UnitSocketClient> {
  const client = await openUnitSocket(serverUrl, credentials);
  await client.sendHello(helloFields);
  return client;
}

/** Opens the app channel without authenticating. */
export async function openAppSocket(serverUrl: string): Promise<SocketClient> {
  const client = new SocketClient(serverUrl + APP_CHANNEL_PATH);
  await once(client.webSocket, 'open');
  return client;
}

export async function connectApp(serverUrl: string, { sessionToken }: { sessionToken: string }): Promise<SocketClient> {
  const client = await openAppSocket(serverUrl);
  client.sendFrame({ type: 'authenticate', sessionToken });
  await client.takeFrame({ type: 'ready' });
  return client;
}
