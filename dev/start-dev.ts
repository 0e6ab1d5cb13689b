import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { describeError } from '@foyerkey/server/database/query-errors';
import { checkPorts } from './launcher/check-ports';
import { parseDevOptions } from './launcher/dev-options';
import { formatSummary } from './launcher/format-summary';
import { startBackend } from './launcher/start-backend';
import { startMetro, waitForMetro } from './launcher/start-metro';

/** A unit that loses its storage gets its tag list from the server again, so this directory may be deleted. */
const STORAGE_DIRECTORY = fileURLToPath(new URL('../node_modules/.cache/foyerkey-units', import.meta.url));

async function runDevEnvironment(): Promise<void> {
  const options = parseDevOptions(process.argv.slice(2));
  await checkPorts([options.server, options.simulator, options.app]);
  const backend = await startBackend(options, STORAGE_DIRECTORY);

  const metro = startMetro(options);
  let isStopRequested = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      isStopRequested = true;
      metro.kill();
    });
  }

  const metroExit = once(metro, 'exit');
  await Promise.race([
    metroExit,
    waitForMetro(options.app).then(() => console.log(formatSummary(options, backend.units))),
  ]);
  const [exitCode, exitSignal] = await metroExit;
  await backend.stop();
  if (!isStopRequested) throw new Error(`Metro exited unexpectedly (${exitSignal ?? `exit code ${exitCode}`}).`);
}

try {
  await runDevEnvironment();
  process.exit(0);
} catch (error) {
  console.error(`foyerkey: ${describeError(error)}`);
  process.exit(1);
}
