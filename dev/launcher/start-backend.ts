import { createServer } from 'node:http';
import { join } from 'node:path';
import { getRequestListener } from '@hono/node-server';
import { LOOPBACK_ADDRESS, listenOnPort } from '../listen-on-port';
import { seedDatabase } from '../seed/seed-database';
import { startDevServer } from '../server/start-dev-server';
import { createControlPageApp } from '../unit-simulator/control-page/control-page-app';
import type { ControlledUnit } from '../unit-simulator/control-page/render-unit';
import { FileUnitStorage } from '../unit-simulator/file-unit-storage';
import { UnitSimulator } from '../unit-simulator/unit-simulator';
import { createDatabaseIfMissing } from './create-database';
import type { DevOptions } from './dev-options';

export interface Backend {
  units: ControlledUnit[];
  stop(): Promise<void>;
}

/** Starts all but the app: the seeded database, the server, the simulated units and their page. */
export async function startBackend(options: DevOptions, storageDirectory: string): Promise<Backend> {
  const { databaseUrl, app } = options;
  await createDatabaseIfMissing(databaseUrl);
  const seededUnits = await seedDatabase(databaseUrl);

  const server = await startDevServer({
    DATABASE_URL: databaseUrl,
    HOST: options.server.host,
    PORT: String(options.server.port),
    ALLOWED_ORIGINS: [app.url, `http://${LOOPBACK_ADDRESS}:${app.port}`, app.lanUrl].join(),
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });

  const units = seededUnits.map(({ unitKey, ...unit }) => {
    const storage = new FileUnitStorage(join(storageDirectory, `${unit.serial}.json`));
    const simulator = new UnitSimulator({ serverUrl: options.server.url, serial: unit.serial, unitKey, storage });
    simulator.start();
    return { ...unit, simulator };
  });
  const page = createControlPageApp({ appUrl: app.url, units, pushSender: server.pushSender });
  const pageServer = createServer(getRequestListener(page.fetch));
  await listenOnPort(pageServer, options.simulator.port, options.simulator.host);
  await Promise.all(units.map(({ simulator }) => simulator.waitUntilConnected()));

  return {
    units,
    async stop(): Promise<void> {
      pageServer.close().closeAllConnections();
      await server.stop();
      for (const { simulator } of units) simulator.stop();
    },
  };
}
