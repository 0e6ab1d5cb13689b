import { createServer, type Server } from 'node:net';
import { listenOnPort } from '../listen-on-port';
import type { Endpoint } from './dev-options';

/** Throws unless all `endpoints` can be bound at the same time. */
export async function checkPorts(endpoints: Endpoint[]): Promise<void> {
  const servers: Server[] = [];
  try {
    for (const { host, port, portFlag } of endpoints) {
      const server = createServer((socket) => socket.destroy());
      servers.push(server);
      await listenOnPort(server, port, host).catch((cause: NodeJS.ErrnoException) => {
        const problem = cause.code === 'EADDRINUSE' ? 'is in use' : `cannot be bound (${cause.code})`;
        throw new Error(`port ${port} ${problem}. Choose another with: npm run dev -- ${portFlag} <port>`, { cause });
      });
    }
  } finally {
    for (const server of servers) server.close();
  }
}
