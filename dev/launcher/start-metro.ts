import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { MINUTE_MS } from '@foyerkey/protocol';
import { waitUntil } from '../wait-until';
import type { DevOptions, Endpoint } from './dev-options';

const PROJECT_URL = new URL('../mobile/', import.meta.url);
const START_TIMEOUT_MS = 3 * MINUTE_MS;

export function startMetro({ server, app }: DevOptions): ChildProcess {
  const cliPath = createRequire(PROJECT_URL).resolve('expo/bin/cli');
  const flags = ['--dev-client', '--port', String(app.port), app.lanUrl ? '--lan' : '--localhost'];
  const metro = spawn(process.execPath, [cliPath, 'start', ...flags], {
    cwd: PROJECT_URL,
    // With a terminal, Expo would take over Ctrl-C and scroll the logins away behind its own QR code.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: server.lanUrl ?? server.url,
      REACT_NATIVE_PACKAGER_HOSTNAME: app.lanUrl && new URL(app.lanUrl).hostname,
      // No request to Expo's services, no download of its debugger, and no mDNS announcement.
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  metro.stdout.pipe(process.stdout);
  process.once('exit', () => metro.kill());
  return metro;
}

export function waitForMetro({ url }: Endpoint): Promise<void> {
  const isAnswering = async (): Promise<boolean> => (await fetch(`${url}/status`).catch(() => null))?.ok === true;
  return waitUntil(`Metro answers at ${url}`, isAnswering, START_TIMEOUT_MS);
}
