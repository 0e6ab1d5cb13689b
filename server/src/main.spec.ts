import { connect } from 'node:net';
import { NodeProcess } from '@foyerkey/dev/node-process';
import { test } from '@foyerkey/dev/testing/server-fixtures';
import { connectUnit, openAppSocket } from '@foyerkey/dev/testing/socket-client';
import { expect, onTestFinished } from 'vitest';

const startMain = ({ databaseUrl }, env) =>
  new NodeProcess(['--max-old-space-size=256', 'server/dist/main.js'], {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    ...env,
  });

test('a missing or unusable setting stops the start with one line that names it', async ({ environment }) => {
  const missingDatabaseUrl = new URL(environment.databaseUrl);
  missingDatabaseUrl.pathname += '_missing';
  for (const env of [
    { DATABASE_URL: '' },
    { DATABASE_URL: missingDatabaseUrl.href },
    { PORT: new URL(environment.serverUrl).port },
  ]) {
    const server = startMain(environment, env);
    expect(await server.exitStatus).toBe(1);
    expect(server.stdout + server.stderr).toMatch(new RegExp(`^.*${Object.keys(env)[0]}.*\n$`));
  }
});

/** Sends the first 8 MiB of a 1 GiB body, and resolves with the start of the response. */
function sendOversizedBody(port, isChunked, bytes) {
  const framing = isChunked ? 'Transfer-Encoding: chunked\r\n\r\n40000000' : `Content-Length: ${2 ** 30}\r\n`;
  const socket = connect(port, '127.0.0.1');
  socket.write(`POST /auth/login HTTP/1.1\r\nHost: localhost\r\n${framing}\r\n`);
  socket.write(bytes);
  return new Promise((resolve, reject) =>
    socket.on('error', reject).once('data', (data) => resolve(String(data))),
  ).finally(() => socket.destroy());
}

test('under a 256 MiB heap, 640 MiB of oversized bodies and frames are refused before they end', async ({
  environment,
}) => {
  const server = startMain(environment);
  onTestFinished(() => server.stop('SIGKILL'));
  await server.waitForOutput('listening');
  const { url } = JSON.parse(server.stdout.split('\n')[0]);
  const bytes = Buffer.alloc(8 * 2 ** 20, '[');

  const responses = await Promise.all(
    Array.from({ length: 64 }, (_, index) => sendOversizedBody(new URL(url).port, index % 2, bytes)),
  );
  for (const response of responses) expect(response).toMatch(/^HTTP\/1.1 413 /);
  for (let index = 0; index < 16; index++) {
    const client = await (index % 2 ? openAppSocket(url) : connectUnit(url, await environment.provisionUnit()));
    client.webSocket.send(bytes, { binary: false, fin: false });
    expect(await client.closeCode).toBe(1009);
  }
  expect((await fetch(`${url}/health`)).status).toBe(200);
});
