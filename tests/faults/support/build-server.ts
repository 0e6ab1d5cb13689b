import { execSync } from 'node:child_process';

/** Vitest's global setup. It builds once, since a build deletes the files that another spec's process is loading. */
export function setup(): void {
  execSync('npm run --silent build:server', { cwd: new URL('../../..', import.meta.url), stdio: 'inherit' });
}
