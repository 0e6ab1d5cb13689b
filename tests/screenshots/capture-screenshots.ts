import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import UPNG from 'upng-js';
import { getTagRow } from '../e2e/support/admin-phone';
import { cycleDoor, getBanner } from '../e2e/support/alerts';
import { type ColorScheme, setColorScheme, waitForStableLayout } from '../e2e/support/check-screen';
import { expect, test } from '../e2e/support/fixtures';
import { getText, openTab, pressButton, pressDialogButton } from '../e2e/support/phone';
import { populateBuilding } from './populate-building';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../docs/images');
const PALETTE_SIZE = 256;

/** An indexed PNG is about a third of the size of Chromium's. */
function quantizePng(png: Buffer): Buffer {
  const image = UPNG.decode(png);
  return Buffer.from(UPNG.encode(UPNG.toRGBA8(image), image.width, image.height, PALETTE_SIZE));
}

async function saveScreenshot(page: Page, name: string, colorScheme: ColorScheme): Promise<void> {
  await setColorScheme(page, colorScheme);
  await waitForStableLayout(page);
  const png = await page.screenshot({ animations: 'disabled' });
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.png`), quantizePng(png));
}

test("captures the README's screenshots", async ({ environment, building, openPhone }) => {
  await populateBuilding(environment, building);
  const page = await openPhone(building.admin);
  await expect(getText(page, '1 request to join')).toBeVisible();
  await saveScreenshot(page, 'home', 'dark');

  await openTab(page, 'History');
  await expect(getText(page, 'Tag denied')).toBeVisible();
  await saveScreenshot(page, 'history', 'light');

  await openTab(page, 'Members');
  await expect(getText(page, 'Verification code')).toBeVisible();
  await saveScreenshot(page, 'members', 'dark');

  await openTab(page, 'Tags');
  await expect(getTagRow(page, 'Blue fob')).toBeVisible();
  await pressButton(page, 'Add tag');
  // Waits until the ring is visibly short of full.
  await expect(page.getByRole('timer')).toHaveText(/^2[0-4] s$/);
  await saveScreenshot(page, 'tags', 'light');
  await pressDialogButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();

  await cycleDoor(building);
  await pressButton(getBanner(page), /^Unauthorised entry/);
  await expect(getText(page, 'Door closed now')).toBeVisible();
  await saveScreenshot(page, 'alert', 'dark');
});
