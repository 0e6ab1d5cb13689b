import { createServer } from 'node:net';
import { listenOnPort } from '../listen-on-port';

/** Returns command-line arguments that put every part of `npm run dev` on a port that is free now. */
export async function createPortArguments(): Promise<string[]> {
  const probes = ['--port', '--simulator-port', '--app-port'].map((flag) => ({ flag, server: createServer() }));
  const portArguments = await Promise.all(
    probes.map(async ({ flag, server }) => `${flag}=${await listenOnPort(server, 0)}`),
  );
  for (const { server } of probes) server.close();
  return portArguments;
}
