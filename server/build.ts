import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

// The protocol is TypeScript source. Drizzle is hundreds of small modules, whose loading would slow every CLI command.
const BUNDLED_DEPENDENCIES = ['@foyerkey/protocol', 'drizzle-orm'];

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/cli.ts', 'src/features/accounts/password-worker.js'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !BUNDLED_DEPENDENCIES.includes(name)),
});
