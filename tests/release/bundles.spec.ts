import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { NodeProcess } from '@foyerkey/dev/node-process';
import { SEED_ACCOUNTS, SEED_PASSWORD } from '@foyerkey/dev/seed/seed-accounts';
import { startTestEnvironment } from '@foyerkey/dev/testing/test-environment';
import { MINUTE_MS } from '@foyerkey/protocol';
import { chromium } from '@playwright/test';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { recordProblems } from '../e2e/support/fixtures';
import { getButton, getText, signIn } from '../e2e/support/phone';
import playwrightConfig from '../playwright.config';
import { listBundledSources, listFilesContaining, readOutputFiles } from './support/build-output';
import { createTemporaryDirectory, MOBILE_DIRECTORY, REPOSITORY_DIRECTORY, runExpoTool } from './support/run-expo';

const MAX_WEB_GZIP_BYTES = 1_000_000;
const PHONE_SERVER_URL = 'https://door.example.org';
const TEST_CREDENTIALS = [SEED_PASSWORD, ...Object.values(SEED_ACCOUNTS).map(({ email }) => email)];

const temporaryDirectory = createTemporaryDirectory();
// Vitest's global setup builds the server.
const serverDirectory = path.join(REPOSITORY_DIRECTORY, 'server/dist');

function getExportDirectory(platform) {
  return path.join(temporaryDirectory, platform);
}

const PLATFORMS = ['web', 'ios', 'android'];
const BUILDS = [
  { name: 'server', entry: 'server/src/main.ts', outputDirectory: serverDirectory, sourceRoot: serverDirectory },
  ...PLATFORMS.map((name) => ({
    name,
    entry: 'mobile/index.ts',
    outputDirectory: getExportDirectory(name),
    sourceRoot: REPOSITORY_DIRECTORY,
  })),
];

beforeAll(async () => {
  for (const platform of PLATFORMS) {
    // Hermes's compiler has no build for Linux on Arm.
    const options = [
      '--platform',
      platform,
      '--output-dir',
      getExportDirectory(platform),
      '--source-maps',
      '--no-bytecode',
    ];
    // Metro caches inlined settings under TMPDIR, so a private one keeps other builds' values out.
    const env = { TMPDIR: temporaryDirectory, EXPO_PUBLIC_SERVER_URL: platform === 'web' ? '' : PHONE_SERVER_URL };
    await runExpoTool(['expo', 'export', ...options], MOBILE_DIRECTORY, env);
  }
}, 20 * MINUTE_MS);

describe.each(BUILDS)('the $name build', ({ entry, outputDirectory, sourceRoot }) => {
  test('holds no file of dev/, tests/ or bench/, and no spec', () => {
    const sources = listBundledSources(outputDirectory, sourceRoot);

    expect(sources).toContain(entry);
    expect(sources.filter((source) => /^(dev|tests|bench)\/|\.spec\./.test(source))).toEqual([]);
  });

  test('holds no test login', () => {
    expect(TEST_CREDENTIALS.flatMap((text) => listFilesContaining(outputDirectory, text))).toEqual([]);
  });
});

test.each(['ios', 'android'])('the %s build holds EXPO_PUBLIC_SERVER_URL', (platform) => {
  expect(listFilesContaining(getExportDirectory(platform), PHONE_SERVER_URL)).toHaveLength(1);
});

test('web JavaScript is at most 1 MB gzip', () => {
  const scripts = readOutputFiles(getExportDirectory('web'), '.js');
  const byteCount = scripts.reduce((sum, { content }) => sum + gzipSync(content).length, 0);

  expect(scripts).not.toEqual([]);
  expect(byteCount).toBeLessThanOrEqual(MAX_WEB_GZIP_BYTES);
});

test('the built server serves the web build, which signs in with a clean console', {
  timeout: 3 * MINUTE_MS,
}, async () => {
  const environment = await startTestEnvironment();
  onTestFinished(() => environment.stop());
  const { admin } = await environment.createBuilding({ isConnected: false });
  await environment.stopServers();
  const server = new NodeProcess([path.join(serverDirectory, 'main.js')], {
    DATABASE_URL: environment.databaseUrl,
    PORT: '0',
    LOG_LEVEL: 'info',
    WEB_APP_DIRECTORY: getExportDirectory('web'),
  });
  onTestFinished(() => server.stop('SIGKILL'));
  await server.waitForOutput('listening');
  const { url } = JSON.parse(server.stdout.split('\n')[0]);
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ viewport: playwrightConfig.use.viewport });
  const problems = [];
  await recordProblems(page.context(), url, problems);
  page.on(
    'response',
    (response) => response.status() >= 400 && problems.push(`${response.status()} ${response.url()}`),
  );

  await page.goto(url);
  await page.waitForURL('**/welcome');
  await signIn(page, admin);
  await getButton(page, 'Open door').waitFor();
  await page.goto(`${url}/settings`);
  await getText(page, 'No alerts when the app is closed').waitFor();

  expect(problems).toEqual([]);
});
