import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { type Command, codeSchema } from '@foyerkey/protocol';
import type { WebSocket } from 'ws';
import type { Context } from '../context';
import { dispatchQueuedCommands, republishCommands } from '../features/commands/dispatch-commands';
import type { OpenResults } from '../features/commands/open-results';
import { createHeartbeatRecorder } from '../features/units/record-heartbeats';
import {
  type ConnectionId,
  createUnitAuthenticator,
  listConnectionStates,
  type UnitAuthenticator,
} from '../features/units/unit-connections';
import { refuseUpgrade } from '../http/http-server';
import { waitForDrain } from '../runtime/wait-for-drain';
import { SocketServer } from './socket-server';
import { UnitConnection, type UnitServices } from './unit-connection';

/** Authenticates units, holds this process's connections and routes bus messages to them. */
export class UnitChannel {
  readonly #socketServer = new SocketServer();
  readonly #connectionByUnitId = new Map<string, UnitConnection>();
  readonly #authenticateUnit: UnitAuthenticator;
  readonly #services: UnitServices;
  #isStopping = false;

  constructor(
    private readonly context: Context,

    openResults: OpenResults,
  ) {
    this.#authenticateUnit = createUnitAuthenticator(context);
    this.#services = { context, openResults, recordHeartbeat: createHeartbeatRecorder(context) };
    const { bus } = context;
    bus.subscribe('command_sent', ({ command }) => this.#findReadyConnection(command.unitId)?.sendCommand(command));
    bus.subscribe('command_queued', ({ unitId }) => {
      const connection = this.#findReadyConnection(unitId);
      return connection && !this.#isStopping && dispatchQueuedCommands(context, connection.id);
    });
    bus.subscribe('enrolment_cancelled', ({ unitId, commandId }) =>
      this.#findReadyConnection(unitId)?.cancelEnrolment(commandId),
    );
    bus.subscribe('tag_list_changed', ({ unitId }) =>
      this.#findReadyConnection(unitId)?.tagSynchronizer.handleListChange(),
    );
    bus.subscribe('connection_replaced', (connectionId) => this.#closeEarlierConnection(connectionId));
    bus.subscribe('listener_restored', () => this.#catchUpConnections());
  }

  handleUpgrade(request: IncomingMessage, socket: Socket, head: Buffer): void {
    void this.context.tasks.trackTask('accept_unit', this.#acceptUnit(request, socket, head));
  }

  getConnectionNumber(unitId: string): number | undefined {
    return this.#findReadyConnection(unitId)?.id.connectionNumber;
  }

  /** Delivers the commands and cancellations whose bus messages were lost. */
  catchUpCommands(): Promise<void> {
    return republishCommands(this.context, this.#listOutstandingIds('enrol_tag'));
  }

  /** Waits for the results of sent opens, which another process may have requested. Queued ones go out after the reconnect. */
  async stop(): Promise<void> {
    this.#isStopping = true;
    await waitForDrain(() => this.#listOutstandingIds('open').length);
    await this.#socketServer.stop();
  }

  #listOutstandingIds(kind: Command['kind']): string[] {
    const commands = [...this.#connectionByUnitId.values()].flatMap((connection) =>
      connection.listOutstandingCommands(),
    );
    return commands.filter((command) => command.kind === kind).map(({ id }) => id);
  }

  async #acceptUnit(request: IncomingMessage, socket: Socket, head: Buffer): Promise<void> {
    const connectionId = await this.#authenticateRequest(request).catch((error: unknown) => {
      refuseUpgrade(socket, 503);
      throw error;
    });
    if (!connectionId) return refuseUpgrade(socket, 401);
    this.#socketServer.acceptUpgrade(request, socket, head, (webSocket) =>
      this.#addConnection(webSocket, connectionId),
    );
  }

  async #authenticateRequest({ headers }: IncomingMessage): Promise<ConnectionId | undefined> {
    const credentials = Buffer.from(
      /^Basic +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '',
      'base64',
    ).toString();
    const [, serialText, unitKey] = /^([^:]+):(.+)$/.exec(credentials) ?? [];
    const serial = codeSchema.safeParse(serialText).data;
    return serial && unitKey ? this.#authenticateUnit(serial, unitKey) : undefined;
  }

  #addConnection(webSocket: WebSocket, connectionId: ConnectionId): void {
    const { unitId } = connectionId;
    const connection = new UnitConnection(this.#services, webSocket, connectionId);
    // After a database restore the earlier connection can have the higher number.
    this.#connectionByUnitId.get(unitId)?.closeAsReplaced();
    this.#connectionByUnitId.set(unitId, connection);
    webSocket.on('close', () => {
      if (this.#connectionByUnitId.get(unitId) === connection) this.#connectionByUnitId.delete(unitId);
    });
  }

  #findReadyConnection(unitId: string): UnitConnection | undefined {
    const connection = this.#connectionByUnitId.get(unitId);
    return connection?.isReady ? connection : undefined;
  }

  #closeEarlierConnection({ unitId, connectionNumber }: ConnectionId): void {
    const connection = this.#connectionByUnitId.get(unitId);
    if (connection && connection.id.connectionNumber < connectionNumber) connection.closeAsReplaced();
  }

  async #catchUpConnections(): Promise<void> {
    for (const state of await listConnectionStates(this.context.database, [...this.#connectionByUnitId.keys()])) {
      this.#closeEarlierConnection(state);
      if (!state.isTagListSynced) this.context.bus.publishLocally({ type: 'tag_list_changed', unitId: state.unitId });
    }
  }
}
