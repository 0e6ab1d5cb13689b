import { systemClock } from './clock';
import { readConfig } from './config';
import { describeError } from './database/query-errors';
import { GatewayPushSender } from './features/alerts/gateway-push-sender';
import { createLogger } from './logger';
import { startServer } from './start-server';

/** Covers an open and a push in flight, and stays below the 30 s that orchestrators commonly allow. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

try {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const pushSender = config.pushGatewayUrl ? new GatewayPushSender(config.pushGatewayUrl, config.iosBundleId) : null;
  const server = await startServer({ config, pushSender, clock: systemClock, logger });

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, async () => {
      logger.info({ signal }, 'stopping');
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
      await server.stop();
      process.exit(0);
    });
  }
} catch (error) {
  console.error(`foyerkey: ${describeError(error)}`);
  process.exit(1);
}
