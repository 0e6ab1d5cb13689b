import { systemClock } from '@foyerkey/server/clock';
import { readConfig } from '@foyerkey/server/config';
import { type RunningServer, startServer } from '@foyerkey/server/start-server';
import { FakePushSender } from './fake-push-sender';

export interface DevServer extends RunningServer {
  pushSender: FakePushSender;
}

/** The dev entry of the server: the production server with a FakePushSender in place of the gateway. */
export async function startDevServer(env: Record<string, string>): Promise<DevServer> {
  const pushSender = new FakePushSender();
  return { ...(await startServer({ config: readConfig(env), pushSender, clock: systemClock })), pushSender };
}
