import { randomUUID } from 'node:crypto';
import type { TestBuilding, TestUser } from '@foyerkey/dev/testing/test-environment';
import type { FakePushOptions } from '@foyerkey/dev-mobile/fake-push-service';
import { type DoorEvent, type PushData, routes } from '@foyerkey/protocol';
import type { Locator, Page } from '@playwright/test';
import { test as base, expect } from './fixtures';
import { getButton } from './phone';

interface PushFixtures {
  /** Launches a phone whose FakePushService receives what FakePushSender sends to its token. */
  openPushPhone: (user?: TestUser, options?: Partial<FakePushOptions>) => Promise<Page>;
  /** The same, with the user's id as the token. Resolves once Home shows and the server has the token. */
  openRegisteredPhone: (user: TestUser) => Promise<Page>;
}

export const test = base.extend<PushFixtures>({
  openPushPhone: async ({ environment, openPhone }, use) => {
    const pagesByToken = new Map<string, Page>();
    const deliveries: Promise<void>[] = [];
    const stopDelivery = environment.pushSender.onSend(({ token, payload }) => {
      const page = pagesByToken.get(token);
      if (page) deliveries.push(page.evaluate((data) => fakePushService.receivePush(data), payload.data));
    });
    await use((user, { token = randomUUID(), ...options } = {}) =>
      openPhone(user, {
        preparePage: (page) => {
          pagesByToken.set(token, page);
          return setLaunchOptions(page, { token, ...options });
        },
      }),
    );
    stopDelivery();
    await Promise.all(deliveries);
  },

  openRegisteredPhone: ({ openPushPhone }, use) =>
    use(async (user) => {
      const page = await openPushPhone(user, { token: user.id });
      await expect(getButton(page, 'Open door')).toBeVisible();
      await expect.poll(async () => (await user.api.callRoute(routes.getMe, {})).user.pushToken).toBe(user.id);
      return page;
    }),
});

/** Sets FakePushService's options from the next page load. */
export async function setLaunchOptions(page: Page, options: Partial<FakePushOptions>): Promise<void> {
  await page.addInitScript((launchOptions) => {
    globalThis.fakePushOptions = { ...globalThis.fakePushOptions, ...launchOptions };
  }, options);
}

export function listReceivedPushes(page: Page): Promise<PushData[]> {
  return page.evaluate(() => fakePushService.record.receivedPushes);
}

/** Waits until the phone has received one push, and returns it. */
export async function waitForPush(page: Page): Promise<PushData> {
  await expect.poll(() => listReceivedPushes(page)).toHaveLength(1);
  return (await listReceivedPushes(page))[0];
}

export function tapPush(page: Page, data: PushData): Promise<void> {
  return page.evaluate((pushData) => fakePushService.openPush(pushData), data);
}

export function getBanner(page: Page): Locator {
  return page.getByTestId('alert-banner');
}

/** Opens and closes the door, and waits until the server has stored any alert that this raised. */
export async function cycleDoor({ simulator }: TestBuilding): Promise<void> {
  simulator.openDoor();
  simulator.closeDoor();
  await simulator.waitUntilAcknowledged();
}

export async function listAlerts({ admin, unitId }: TestBuilding): Promise<DoorEvent[]> {
  return (await admin.api.callRoute(routes.listEvents, { params: { unitId }, query: { type: 'alerts' } })).events;
}
