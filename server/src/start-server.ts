import { APP_CHANNEL_PATH, HOUR_MS, SECOND_MS, UNIT_CHANNEL_PATH } from '@foyerkey/protocol';
import { AppChannel } from './channels/app-channel';
import { UnitChannel } from './channels/unit-channel';
import type { Clock } from './clock';
import type { Config } from './config';
import { BusListener } from './database/bus-listener';
import { createAccountRoutes } from './features/accounts/account-routes';
import { PasswordHasher } from './features/accounts/password-hasher';
import { deleteExpiredSessions } from './features/accounts/sessions';
import { createAlertRoutes } from './features/alerts/alert-routes';
import type { PushSender } from './features/alerts/push-sender';
import { PushWorker } from './features/alerts/push-worker';
import { createCommandRoutes } from './features/commands/command-routes';
import { expireCommands } from './features/commands/end-commands';
import { OpenResults } from './features/commands/open-results';
import { createEventRoutes } from './features/events/event-routes';
import { createMembershipRoutes } from './features/memberships/membership-routes';
import { createTagRoutes } from './features/tags/tag-routes';
import { OutageMonitor } from './features/units/outage-monitor';
import { createUnitRoutes } from './features/units/unit-routes';
import { createHttpApp } from './http/create-http-app';
import { type Channel, HttpServer } from './http/http-server';
import { createLogger, type Logger } from './logger';
import { openContext } from './open-context';

export interface ServerOptions {
  config: Config;
  /** Null turns pushes off. Open apps still get alerts on the app channel. */
  pushSender: PushSender | null;
  clock: Clock;
  logger?: Logger;
}

export interface RunningServer {
  url: string;
  /** Lets requests in flight finish, then closes everything. */
  stop(): Promise<void>;
}

export async function startServer({
  config,
  pushSender,
  clock,
  logger = createLogger(config.logLevel),
}: ServerOptions): Promise<RunningServer> {
  const { context, closeContext } = await openContext({
    databaseUrl: config.databaseUrl,
    pushSender,
    clock,
    logger,
  });
  const busListener = new BusListener(config.databaseUrl, context.bus, logger);
  const pushWorker = pushSender && new PushWorker({ ...context, pushSender }, config.databaseUrl, logger);
  const passwordHasher = new PasswordHasher();
  const openResults = new OpenResults(context);
  const unitChannel = new UnitChannel(context, openResults);
  const appChannel = new AppChannel(context);

  const app = createHttpApp(context, config, logger, [
    ...createAccountRoutes(context, passwordHasher),
    ...createAlertRoutes(context),
    ...createCommandRoutes(context, openResults, (unitId) => unitChannel.getConnectionNumber(unitId)),
    ...createEventRoutes(context),
    ...createMembershipRoutes(context),
    ...createTagRoutes(context),
    ...createUnitRoutes(context),
  ]);
  const httpServer = new HttpServer(
    app,
    new Map<string, Channel>([
      [UNIT_CHANNEL_PATH, unitChannel],
      [APP_CHANNEL_PATH, appChannel],
    ]),
    logger,
  );

  async function stopServer(): Promise<void> {
    // Units stay connected until the opens in flight have their results.
    await httpServer.stop();
    await Promise.all([
      unitChannel.stop(),
      appChannel.stop(),
      busListener.stop(),
      pushWorker?.stop(),
      passwordHasher.stop(),
    ]);
    await closeContext();
  }

  try {
    await busListener.start();
    await pushWorker?.start();
    const url = await httpServer.start(config.host, config.port);

    const { tasks } = context;
    const outageMonitor = new OutageMonitor(context);
    tasks.repeatTask('log_outages', SECOND_MS, () => outageMonitor.logOutages());
    tasks.repeatTask('expire_commands', SECOND_MS, () => expireCommands(context));
    tasks.repeatTask('catch_up_commands', SECOND_MS, () => unitChannel.catchUpCommands());
    tasks.repeatTask('catch_up_apps', 5 * SECOND_MS, () => appChannel.catchUpConnections());
    tasks.repeatTask('delete_expired_sessions', HOUR_MS, () => deleteExpiredSessions(context));
    if (pushWorker) tasks.repeatTask('release_stale_locks', 5 * SECOND_MS, () => pushWorker.releaseStaleLocks());

    logger.info({ url }, 'listening');
    let stopping: Promise<void> | undefined;
    return { url, stop: () => (stopping ??= stopServer()) };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
