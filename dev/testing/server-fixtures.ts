import { randomUUID } from 'node:crypto';
import { type DoorEvent, type EventPage, type EventType, errorResponseSchema, routes } from '@foyerkey/protocol';
import type { Clock } from '@foyerkey/server/clock';
import type { Context } from '@foyerkey/server/context';
import type { PushPayload } from '@foyerkey/server/features/alerts/push-sender';
import { createLogger } from '@foyerkey/server/logger';
import { openContext } from '@foyerkey/server/open-context';
import type { RunningServer } from '@foyerkey/server/start-server';
import { test as baseTest, onTestFinished } from 'vitest';
import type { RawResponse } from '../api-client';
import { waitUntil } from '../wait-until';
import { connectUnit, type UnitSocketClient } from './socket-client';
import { startTestEnvironment, type TestBuilding, type TestEnvironment, type TestUser } from './test-environment';

interface ServerFixtures {
  $file: { environment: TestEnvironment; secondServer: RunningServer };
  $test: {
    /** A claimed unit with a connected simulator. */
    building: TestBuilding;
    /** Takes the place of the building's simulator. */
    unit: UnitSocketClient;
    params: { unitId: string };
  };
}

/** The tests of one file share an environment, and each gets its own building. */
export const test = baseTest.extend<ServerFixtures>({
  environment: [
    // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const environment = await startTestEnvironment();
      await use(environment);
      await environment.stop();
    },
    { scope: 'file' },
  ],
  secondServer: [async ({ environment }, use) => use(await environment.startServer()), { scope: 'file' }],
  building: async ({ environment }, use) => {
    const building = await environment.createBuilding();
    await use(building);
    building.simulator.stop();
  },
  unit: async ({ environment, building }, use) => {
    building.simulator.stop();
    await use(await connectUnit(environment.serverUrl, building));
  },
  params: ({ building }, use) => use({ unitId: building.unitId }),
});

/** Returns the status, and for a failure its code: `409 unit_offline`. */
export async function getOutcome(response: RawResponse | Promise<RawResponse>): Promise<string> {
  const { status, body } = await response;
  return status < 400 ? String(status) : `${status} ${errorResponseSchema.parse(body).error.code}`;
}

/** Reads every page of the building's History as its admin. */
export async function listHistory(
  { unitId, admin }: Pick<TestBuilding, 'unitId' | 'admin'>,
  type?: EventType,
): Promise<DoorEvent[]> {
  const events: DoorEvent[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: EventPage = await admin.api.callRoute(routes.listEvents, { params: { unitId }, query: { cursor } });
    events.push(...page.events);
    cursor = page.nextCursor;
  }
  return events.filter((event) => !type || event.type === type);
}

/** Registers a new push token for the user's session, and returns it. */
export async function registerPhone({ api }: Pick<TestUser, 'api'>, pushToken: string = randomUUID()): Promise<string> {
  await api.callRoute(routes.registerPushToken, { body: { pushToken, platform: 'android' } });
  return pushToken;
}

/** Waits until no push job is left, then returns the pushes that were delivered to `token`. */
export async function drainPushes(environment: TestEnvironment, token: string): Promise<PushPayload[]> {
  await waitUntil(
    'the push queue is empty',
    async () => (await environment.query('select from graphile_worker.jobs')).length === 0,
  );
  return environment.pushSender.listPayloads(token);
}

/** Returns the collaborators of a feature, as another process would have them, until the test ends. */
export async function openTestContext(
  environment: TestEnvironment,
  clock: Clock = environment.clock,
): Promise<Context> {
  const { databaseUrl, pushSender } = environment;
  const { context, closeContext } = await openContext({
    databaseUrl,
    pushSender,
    clock,
    logger: createLogger('silent'),
  });
  onTestFinished(closeContext);
  return context;
}
