import { execFile } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');

/** Returns a directory that is deleted after the calling spec file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'foyerkey-release-'));
  afterAll(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs one of Expo's command-line tools in production mode and offline, and resolves with its standard output. */
export async function runExpoTool(
  commandLine: string[],
  cwd: string,
  env: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...commandLine], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
  return stdout;
}
