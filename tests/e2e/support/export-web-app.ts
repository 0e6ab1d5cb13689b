import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../../../dev/mobile');
export const WEB_APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

/** Exports the dev entry's web build. `E2E_SKIP_EXPORT=1` reuses the last one. */
export default function exportWebApp(): void {
  if (process.env.E2E_SKIP_EXPORT) return;
  // Metro caches inlined EXPO_PUBLIC_ values under TMPDIR, so a private cache keeps other builds' values out.
  const cacheDirectory = path.join(PROJECT_DIRECTORY, '.expo/e2e-cache');
  mkdirSync(cacheDirectory, { recursive: true });
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', WEB_APP_DIRECTORY], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      TMPDIR: cacheDirectory,
      EXPO_PUBLIC_SERVER_URL: '',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
  });
}
