import { defineConfig } from '@playwright/test';
import e2eConfig from '../playwright.config';

const LOCAL_HOUR = 17;

/** Returns the time zone in which the current hour is `LOCAL_HOUR`, so that no clock needs to be faked. */
function getDaytimeZoneId(): string {
  const hoursBehindUtc = ((new Date().getUTCHours() - LOCAL_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export default defineConfig(e2eConfig, {
  testDir: '.',
  testMatch: 'capture-screenshots.ts',
  outputDir: '../test-results',
  globalSetup: '../e2e/support/export-web-app.ts',
  use: { deviceScaleFactor: 2, timezoneId: getDaytimeZoneId() },
});
