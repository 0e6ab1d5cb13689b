import { createEmptyDatabase } from '@foyerkey/dev/testing/test-database';
import { type TestBuilding, TestEnvironment } from '@foyerkey/dev/testing/test-environment';
import { UnitSimulator } from '@foyerkey/dev/unit-simulator/unit-simulator';
import { type Command, routes } from '@foyerkey/protocol';
import { type Clock, systemClock } from '@foyerkey/server/clock';
import { onTestFinished } from 'vitest';
import { DatabaseProxy } from './database-proxy';
import { FrameProxy } from './frame-proxy';
import { PushGateway } from './push-gateway';
import type { SeededRandom } from './seeded-random';
import { ServerProcess } from './server-process';

export interface ProxiedBuilding extends TestBuilding {
  frameProxy: FrameProxy;
  /** The push token of the admin's phone. */
  pushToken: string;
}

/** Keeps the idle timeout (15 s) above an open's timeout, or the unit would reconnect before a late command arrived. */
const UNIT_TIMER_SPEED_FACTOR = 3;

/** Heartbeats, resends and reconnects come sooner, which shortens a run. Uptime, and so every deadline, stays real. */
const unitClock: Clock = {
  ...systemClock,
  startTimer: (delayMs, callback) => systemClock.startTimer(delayMs / UNIT_TIMER_SPEED_FACTOR, callback),
};

/** Two server processes, each with its own proxy to one throw-away database, and a push gateway. */
export class Cluster {
  constructor(
    /** Reaches the database directly, so faults do not affect it. */
    readonly environment: TestEnvironment,
    readonly gateway: PushGateway,
    readonly servers: [ServerProcess, ServerProcess],
  ) {}

  async startServers(): Promise<void> {
    await Promise.all(this.servers.map((server) => server.start()));
    this.environment.serverUrl = this.servers[0].getUrl();
  }

  /** Chooses as a load balancer does. Returns undefined while no server is listening. */
  pickServer(random: SeededRandom): ServerProcess | undefined {
    const listeningServers = this.servers.filter((server) => server.isListening());
    return listeningServers.length > 0 ? random.pickItem(listeningServers) : undefined;
  }

  /** Creates a claimed unit, which connects through a FrameProxy to a `random` listening server, or else to the first. */
  async createBuilding(random?: SeededRandom): Promise<ProxiedBuilding> {
    const building = await this.environment.createBuilding({ isConnected: false });
    const { serial, unitKey, admin } = building;
    const pushToken = `token-${serial}`;
    await admin.api.callRoute(routes.registerPushToken, { body: { pushToken, platform: 'android' } });

    const frameProxy = new FrameProxy(() =>
      (random ? this.pickServer(random) : this.servers.find((server) => server.isListening()))?.getUrl(),
    );
    const simulator = new UnitSimulator({ serverUrl: await frameProxy.start(), serial, unitKey, clock: unitClock });
    onTestFinished(() => {
      simulator.stop();
      frameProxy.stop();
    });
    simulator.start();
    await simulator.waitUntilConnected();
    return { ...building, simulator, frameProxy, pushToken };
  }
}

/** Returns stopped servers on an empty database. When the test ends everything stops, and an unplanned exit fails it. */
export async function createCluster(): Promise<Cluster> {
  const environment = new TestEnvironment(await createEmptyDatabase(), {});
  onTestFinished(() => environment.stop());
  const gateway = new PushGateway();
  const gatewayUrl = await gateway.start();
  onTestFinished(() => gateway.stop());

  async function createServer(): Promise<ServerProcess> {
    const databaseProxy = new DatabaseProxy(environment.databaseUrl);
    const server = new ServerProcess(databaseProxy, {
      DATABASE_URL: await databaseProxy.start(),
      PUSH_GATEWAY_URL: gatewayUrl,
    });
    onTestFinished(async () => {
      await server.stop('SIGKILL');
      databaseProxy.stop();
      if (server.unplannedExits.length > 0) throw new Error(`Unplanned process exit with ${server.unplannedExits}`);
    });
    return server;
  }

  return new Cluster(environment, gateway, await Promise.all([createServer(), createServer()]));
}

export async function startCluster(): Promise<Cluster> {
  const cluster = await createCluster();
  await cluster.startServers();
  return cluster;
}

export async function sendOpen(server: ServerProcess, { admin, unitId }: TestBuilding): Promise<Command> {
  const request = { params: { unitId }, body: { kind: 'open' } } as const;
  return (await server.createApiClient(admin).callRoute(routes.createCommand, request)).command;
}
