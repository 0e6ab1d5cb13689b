import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { readDatabaseUrl } from '@foyerkey/server/config';
import { Command, InvalidArgumentError, Option } from 'commander';
import { LOOPBACK_ADDRESS } from '../listen-on-port';
import { getLocalDatabaseUrl } from '../local-database';

export interface Endpoint {
  /** The address to bind. */
  host: string;
  port: number;
  /** The option that sets `port`. */
  portFlag: string;
  /** The URL on this computer. */
  url: string;
  /** The URL on the local network, with --lan. */
  lanUrl: string | undefined;
}

export interface DevOptions {
  databaseUrl: string;
  server: Endpoint;
  simulator: Endpoint;
  app: Endpoint;
}

interface ParsedFlags {
  lan?: string | true;
  port: number;
  simulatorPort: number;
  appPort: number;
}

const DEFAULT_DATABASE_NAME = 'foyerkey_dev';
const MAX_PORT = 65_535;

function parsePort(text: string): number {
  const port = Number(text);
  if (Number.isInteger(port) && port > 0 && port <= MAX_PORT) return port;
  throw new InvalidArgumentError(`Expected an integer from 1 to ${MAX_PORT}.`);
}

function parseAddress(text: string): string {
  if (isIPv4(text)) return text;
  throw new InvalidArgumentError('Expected an IPv4 address.');
}

function findLanAddress(): string {
  const candidates = Object.values(networkInterfaces()).flat();
  const address = candidates.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new Error('--lan found no network interface with an IPv4 address.');
  return address;
}

function createEndpoint(portFlag: string, port: number, lanAddress?: string): Endpoint {
  return {
    host: lanAddress ? '0.0.0.0' : LOOPBACK_ADDRESS,
    port,
    portFlag,
    url: `http://localhost:${port}`,
    lanUrl: lanAddress && `http://${lanAddress}:${port}`,
  };
}

export function parseDevOptions(commandArguments: string[]): DevOptions {
  const { lan, port, simulatorPort, appPort } = new Command('npm run dev --')
    .description(
      `Starts the server, the unit simulator and the app. DATABASE_URL defaults to a local ${DEFAULT_DATABASE_NAME}.`,
    )
    .option(
      '--lan [address]',
      "let phones on the local network connect (default: this computer's first address)",
      parseAddress,
    )
    .addOption(new Option('--port <port>', "the server's port").env('PORT').argParser(parsePort).default(3000))
    .option('--simulator-port <port>', "the port of the simulator's page", parsePort, 3001)
    .option('--app-port <port>', "Metro's port", parsePort, 8081)
    .parse(commandArguments, { from: 'user' })
    .opts<ParsedFlags>();
  const lanAddress = lan === true ? findLanAddress() : lan;
  return {
    databaseUrl: process.env.DATABASE_URL ? readDatabaseUrl(process.env) : getLocalDatabaseUrl(DEFAULT_DATABASE_NAME),
    server: createEndpoint('--port', port, lanAddress),
    // The simulator's page has no sign-in, so it stays on loopback.
    simulator: createEndpoint('--simulator-port', simulatorPort),
    app: createEndpoint('--app-port', appPort, lanAddress),
  };
}
