import { createServer } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { checkPorts } from './launcher/check-ports';
import { createPortArguments } from './launcher/create-port-arguments';
import { parseDevOptions } from './launcher/dev-options';
import { listenOnPort } from './listen-on-port';
import { NodeProcess } from './node-process';
import { SEED_PASSWORD } from './seed/seed-accounts';
import { createEmptyDatabase } from './testing/test-database';

function startDev(databaseUrl, commandArguments) {
  const devProcess = new NodeProcess(['--import=tsx', 'dev/start-dev.ts', ...commandArguments], {
    DATABASE_URL: databaseUrl,
  });
  onTestFinished(() => devProcess.stop('SIGTERM'));
  return devProcess;
}

/** Returns a port that is in use and closes every connection, and a database URL that names it. */
async function occupyPort() {
  const server = createServer((socket) => socket.destroy());
  onTestFinished(() => server.close());
  const port = await listenOnPort(server, 0);
  return { port, databaseUrl: `postgres://user:secret@127.0.0.1:${port}/foyerkey` };
}

describe('npm run dev', () => {
  it('prints its URLs and logins, and frees every port at SIGINT', { timeout: 120_000 }, async () => {
    const database = await createEmptyDatabase();
    onTestFinished(database.drop);
    const portArguments = await createPortArguments();
    const { server, simulator, app } = parseDevOptions(portArguments);
    const devProcess = startDev(database.url, portArguments);
    await devProcess.waitForOutput('Spare unit');

    for (const text of [server.url, simulator.url, app.url, 'admin@example.com', SEED_PASSWORD]) {
      expect(devProcess.stdout).toContain(text);
    }
    for (const url of [
      `${server.url}/health`,
      simulator.url,
      `${simulator.url}/htmx.js`,
      `${simulator.url}/style.css`,
    ]) {
      expect((await fetch(url)).status, url).toBe(200);
    }
    expect(await devProcess.stop('SIGINT')).toBe(0);
    await expect(checkPorts([server, simulator, app])).resolves.toBeUndefined();
  });

  it('names DATABASE_URL in one line when PostgreSQL does not answer', async () => {
    const devProcess = startDev((await occupyPort()).databaseUrl, await createPortArguments());
    expect(await devProcess.exitStatus).toBe(1);
    expect(devProcess.stdout + devProcess.stderr).toMatch(/^foyerkey: cannot use PostgreSQL .*DATABASE_URL.*\n$/);
    expect(devProcess.stderr).not.toContain('secret');
  });

  it('names a port in use, and its option, in one line', async () => {
    const { port, databaseUrl } = await occupyPort();
    const devProcess = startDev(databaseUrl, [...(await createPortArguments()), `--app-port=${port}`]);
    expect(await devProcess.exitStatus).toBe(1);
    expect(devProcess.stdout + devProcess.stderr).toBe(
      `foyerkey: port ${port} is in use. Choose another with: npm run dev -- --app-port <port>\n`,
    );
  });

  it('binds to loopback, and opens only the server and the app with --lan', () => {
    const loopback = { host: '127.0.0.1', lanUrl: undefined };
    expect(parseDevOptions([])).toMatchObject({ server: loopback, simulator: loopback, app: loopback });
    expect(parseDevOptions(['--lan', '192.0.2.7', '--port', '4000'])).toMatchObject({
      server: { host: '0.0.0.0', lanUrl: 'http://192.0.2.7:4000' },
      simulator: loopback,
      app: { lanUrl: 'http://192.0.2.7:8081' },
    });
  });
});
