import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type ServerToUnitFrame, type UnitFrame, unitFrameSchema } from '@foyerkey/protocol';
import type { Clock } from '@foyerkey/server/clock';
import { onTestFinished } from 'vitest';
import { type WebSocket, WebSocketServer } from 'ws';
import { waitUntil } from '../wait-until';
import { ManualClock } from './manual-clock';
import { UnitSimulator } from './unit-simulator';
import { getReportId, type UnitStorage } from './unit-storage';

type CommandFields = { kind: 'open' | 'enrol_tag'; deadlineUptimeMs?: number } | { kind: 'sync_tags'; uids: string[] };

/** The server's end of the unit channel, scripted by a spec and independent of the real server. */
export class ScriptedServer {
  readonly frames: UnitFrame[] = [];
  readonly connections: { socket: WebSocket; request: IncomingMessage }[] = [];
  answersHeartbeats = true;
  acknowledgesReports = true;
  readonly #clock: Clock;
  readonly #server = new WebSocketServer({ host: '127.0.0.1', port: 0 });

  constructor(clock: Clock) {
    this.#clock = clock;
    this.#server.on('connection', (socket, request) => {
      this.connections.push({ socket, request });
      socket.on('message', (data) => this.#receiveFrame(unitFrameSchema.parse(JSON.parse(String(data)))));
    });
  }

  /** Starts a unit and waits for its connection. The unit and this server stop when the test ends. */
  async connectUnit(storage?: UnitStorage): Promise<UnitSimulator> {
    await once(this.#server, 'listening');
    const serverUrl = `http://127.0.0.1:${(this.#server.address() as AddressInfo).port}`;
    const unit = new UnitSimulator({ serverUrl, serial: 'SERIAL01', unitKey: 'key', clock: this.#clock, storage });
    onTestFinished(() => {
      unit.stop();
      this.#server.close();
    });
    unit.start();
    await unit.waitUntilConnected();
    return unit;
  }

  getSocket(): WebSocket {
    const connection = this.connections.at(-1);
    if (!connection) throw new Error('No unit has connected');
    return connection.socket;
  }

  listFrames<Type extends UnitFrame['type']>(type: Type): Extract<UnitFrame, { type: Type }>[] {
    return this.frames.filter((frame): frame is Extract<UnitFrame, { type: Type }> => frame.type === type);
  }

  /** Resolves once the unit has handled every frame sent so far, and its own frames have arrived. */
  async flushFrames(): Promise<void> {
    // The second round trip covers the answers to the frames that arrived during the first.
    for (let count = 0; count < 2; count++) {
      this.getSocket().ping();
      await once(this.getSocket(), 'pong');
    }
  }

  async sendFrame(frame: ServerToUnitFrame | Record<string, unknown>): Promise<void> {
    this.#writeFrame(frame);
    await this.flushFrames();
  }

  /** Returns the `commandId`. The default deadline never passes. */
  async sendCommand(fields: CommandFields, commandId: string = randomUUID()): Promise<string> {
    await this.sendFrame({ type: 'command', commandId, deadlineUptimeMs: Number.MAX_SAFE_INTEGER, ...fields });
    return commandId;
  }

  waitForConnectionCount(count: number): Promise<void> {
    return waitUntil(`${count} hello frames have arrived`, () => this.listFrames('hello').length === count);
  }

  #writeFrame(frame: object): void {
    this.getSocket().send(JSON.stringify(frame));
  }

  #receiveFrame(frame: UnitFrame): void {
    this.frames.push(frame);
    if (frame.type === 'event' || frame.type === 'command_result') {
      if (this.acknowledgesReports) this.#writeFrame({ type: 'ack', reportId: getReportId(frame) });
    } else if (this.answersHeartbeats) {
      this.#writeFrame({ type: 'heartbeat_ack', serverTime: new Date(this.#clock.getTimeMs()).toISOString() });
    }
  }
}

interface ScriptedUnit {
  unit: UnitSimulator;
  server: ScriptedServer;
  clock: ManualClock;
}

export async function startScriptedUnit(storage?: UnitStorage): Promise<ScriptedUnit> {
  const clock = new ManualClock();
  const server = new ScriptedServer(clock);
  return { unit: await server.connectUnit(storage), server, clock };
}
