import { writeFile } from 'node:fs/promises';
import {
  startTestEnvironment,
  type TestBuilding,
  type TestEnvironment,
  type TestMember,
  type TestUser,
} from '@foyerkey/dev/testing/test-environment';
import { type Browser, type BrowserContext, test as base, expect, type Page } from '@playwright/test';
import { WEB_APP_DIRECTORY } from './export-web-app';
import { renderQrVideo } from './qr-video';

export { expect };

/** Chromium's own lines for a request that failed or got an error status. */
const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection to .* failed)/;

interface Camera {
  browser: Browser;
  /** Holds a QR code in front of the camera, also while it is running. */
  showQrCode(text: string): Promise<void>;
}

interface PhoneOptions {
  /** Without one, the camera permission is denied. */
  camera?: Camera;
  /** Runs before the app loads, to install routes, clocks and init scripts. */
  preparePage?: (page: Page) => Promise<unknown>;
  /** Another name for the server; see `--host-resolver-rules` in playwright.config.ts. */
  hostname?: string;
}

interface Fixtures {
  environment: TestEnvironment;
  /** "Front door", connected, with the admin Ada Novak. */
  building: TestBuilding;
  /** Ben Okafor, approved at `building`. */
  resident: TestMember;
  camera: Camera;
  /** Launches the app on a new phone, signed in as `user` if given. */
  openPhone: (user?: Pick<TestUser, 'id' | 'sessionToken'>, options?: PhoneOptions) => Promise<Page>;
}

export async function recordProblems(context: BrowserContext, serverUrl: string, problems: string[]): Promise<void> {
  context.on('weberror', (webError) => problems.push(`Page error: ${webError.error().stack}`));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type()) && !FAILED_REQUEST_PATTERN.test(message.text());
    if (isProblem) problems.push(`Console ${message.type()}: ${message.text()}`);
  });
  await context.route(
    (url) => url.origin !== serverUrl,
    (route) => {
      problems.push(`Outside request: ${route.request().url()}`);
      return route.abort();
    },
  );
}

export const test = base.extend<Fixtures>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
  environment: async ({}, use) => {
    const environment = await startTestEnvironment({ env: { WEB_APP_DIRECTORY } });
    await use(environment);
    await environment.stop();
  },

  building: async ({ environment }, use) =>
    use(await environment.createBuilding({ displayName: 'Ada Novak', apartmentNumber: '12B' })),

  resident: async ({ environment, building }, use) =>
    use(await environment.addMember(building, { displayName: 'Ben Okafor', apartmentNumber: '7' })),

  // Chromium takes the video's path as a launch argument, so a camera needs a browser of its own.
  camera: async ({ playwright, launchOptions }, use, testInfo) => {
    const videoPath = testInfo.outputPath('camera.y4m');
    await writeFile(videoPath, renderQrVideo('https://example.com/menu'));
    const args = [...(launchOptions.args ?? []), `--use-file-for-fake-video-capture=${videoPath}`];
    const browser = await playwright.chromium.launch({ ...launchOptions, args });
    // Overwritten in place, since Chromium keeps the file open and rereads it for each frame.
    await use({ browser, showQrCode: (text) => writeFile(videoPath, renderQrVideo(text), { flag: 'r+' }) });
    await browser.close();
  },

  openPhone: async ({ browser, environment }, use) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await use(async (user, { camera, preparePage, hostname = '127.0.0.1' } = {}) => {
      const serverUrl = `http://${hostname}:${new URL(environment.serverUrl).port}`;
      const session = user ? { token: user.sessionToken, userId: user.id } : null;
      const localStorage = [{ name: 'foyerkey.session', value: JSON.stringify({ state: { session }, version: 0 }) }];
      const context = await (camera?.browser ?? browser).newContext({
        baseURL: serverUrl,
        permissions: camera ? ['camera'] : [],
        storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
      });
      contexts.push(context);
      await recordProblems(context, serverUrl, problems);
      const page = await context.newPage();
      await preparePage?.(page);
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});
