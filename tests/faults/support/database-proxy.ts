import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { listenOnPort } from '@foyerkey/dev/listen-on-port';
import pg from 'pg';

/**
 * `reset` resets every connection, as a database that restarts does. `black_hole` accepts connections and holds back all
 * bytes until the mode changes, as a network partition does.
 */
export type DatabaseProxyMode = 'forward' | 'reset' | 'black_hole';

interface ProxiedConnection {
  downstream: Socket;
  upstream: Socket;
}

/** A TCP proxy between one server process and PostgreSQL. */
export class DatabaseProxy {
  readonly #server = createServer({ noDelay: true }, (socket) => this.#acceptConnection(socket));
  readonly #databaseUrl: string;
  readonly #target: NetConnectOpts;
  readonly #connections = new Set<ProxiedConnection>();
  readonly #abandonedSockets: Socket[] = [];
  readonly #heldOperations: (() => void)[] = [];
  #mode: DatabaseProxyMode = 'forward';

  constructor(databaseUrl: string) {
    const { host, port } = new pg.Client(databaseUrl);
    this.#databaseUrl = databaseUrl;
    this.#target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true };
  }

  /** Returns the database's URL through this proxy. */
  async start(): Promise<string> {
    const port = await listenOnPort(this.#server, 0);
    const url = new URL(this.#databaseUrl);
    // pg gives these parameters precedence over the URL's authority.
    url.searchParams.set('host', '127.0.0.1');
    url.searchParams.set('port', String(port));
    return url.href;
  }

  stop(): void {
    this.setMode('reset');
    for (const socket of this.#abandonedSockets) socket.destroy();
    this.#server.close();
  }

  setMode(mode: DatabaseProxyMode): void {
    this.#mode = mode;
    if (mode === 'forward') for (const operation of this.#heldOperations.splice(0)) operation();
    if (mode === 'reset') for (const socket of this.#closeUpstreamSockets()) socket.resetAndDestroy();
  }

  /** Ends the current connections at PostgreSQL and leaves the server's ends open and silent, as a failover does. */
  abandonConnections(): void {
    this.#abandonedSockets.push(...this.#closeUpstreamSockets());
  }

  /** Returns the downstream sockets, which no longer receive anything. */
  #closeUpstreamSockets(): Socket[] {
    const connections = [...this.#connections];
    this.#connections.clear();
    for (const { upstream } of connections) upstream.destroy();
    return connections.map(({ downstream }) => downstream);
  }

  #acceptConnection(downstream: Socket): void {
    if (this.#mode === 'reset') {
      downstream.resetAndDestroy();
      return;
    }
    const connection = { downstream, upstream: connect(this.#target) };
    this.#connections.add(connection);
    this.#relayBytes(connection, downstream, connection.upstream);
    this.#relayBytes(connection, connection.upstream, downstream);
  }

  #relayBytes(connection: ProxiedConnection, source: Socket, destination: Socket): void {
    const runOperation = (operation: () => void): void => {
      if (this.#mode === 'black_hole') this.#heldOperations.push(() => runOperation(operation));
      else if (this.#connections.has(connection)) operation();
    };
    source.on('data', (chunk) => runOperation(() => destination.write(chunk)));
    // Every error is followed by 'close'.
    source.on('error', () => {});
    source.on('close', () =>
      runOperation(() => {
        this.#connections.delete(connection);
        destination.destroySoon();
      }),
    );
  }
}
