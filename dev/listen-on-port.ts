import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Returns the bound port, which the system chooses when `port` is 0. */
export async function listenOnPort(server: Server, port: number, host: string = LOOPBACK_ADDRESS): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}
