import type { TestBuilding } from '@foyerkey/dev/testing/test-environment';
import { SECOND_MS } from '@foyerkey/protocol';
import type { Locator, Page } from '@playwright/test';
import { test as base, expect } from './fixtures';
import { getText, openTab, pressButton } from './phone';

export const LONG_APARTMENT_NUMBER = 'Rear-courtyard-staircase-'.repeat(8);

interface Fixtures {
  /** Launches the app as the admin of `building`, on one of the admin's tabs. */
  openAdminTab: (name: 'Members' | 'Tags', preparePage?: (page: Page) => Promise<unknown>) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  openAdminTab: ({ building, openPhone }, use) =>
    use(async (name, preparePage) => {
      const page = await openPhone(building.admin, { preparePage });
      await openTab(page, name);
      return page;
    }),
});

export function getTagRow(page: Page, label?: string): Locator {
  return page.getByTestId('tag-row').filter({ hasText: label });
}

export function getLabelField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Label' });
}

/** Presents `uid` once the open sheet asks for a tag. */
export async function presentTagToSheet(page: Page, { simulator }: TestBuilding, uid: string): Promise<void> {
  await expect(getText(page, 'Hold the tag at the reader')).toBeVisible();
  await simulator.waitUntilEnrolling();
  simulator.presentTag(uid);
}

export async function readNewTag(page: Page, building: TestBuilding, uid: string): Promise<void> {
  await pressButton(page, 'Add tag');
  await presentTagToSheet(page, building, uid);
}

/** Drags a finger from the centre of `target` by `offset` points, and calls `onMidpoint` halfway. */
export async function dragFinger(
  target: Locator,
  offset: { x: number; y: number },
  onMidpoint?: () => Promise<unknown>,
): Promise<void> {
  const stepCount = 10;
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.evaluate((element) => element.getBoundingClientRect().toJSON());
  const session = await target.page().context().newCDPSession(target.page());
  // The finger rests before it lifts. Otherwise Chromium starts a fling, and spends the next tap on stopping it.
  const startTimeSeconds = Date.now() / SECOND_MS - 1;
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
    const progress = stepIndex / stepCount;
    const touchPoints = [{ x: x + width / 2 + offset.x * progress, y: y + height / 2 + offset.y * progress }];
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex ? 'touchMove' : 'touchStart',
      touchPoints,
      timestamp: startTimeSeconds + progress / 2,
    });
    if (progress === 0.5) await onMidpoint?.();
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Scrolls `list` well past its first rows, and expects only a window of `rows` to be in the DOM there. */
export async function expectVirtualisedRows(list: Locator, rows: Locator): Promise<void> {
  const maxMountedRowCount = 120;
  const rowHeight = await rows.first().evaluate((row) => row.clientHeight);
  const targetOffset = rowHeight * maxMountedRowCount * 1.5;
  const scrollList = (): Promise<number> =>
    list.evaluate((element, top) => {
      element.scrollTop = top;
      return element.scrollTop;
    }, targetOffset);
  await expect.poll(scrollList, { intervals: [50] }).toBe(targetOffset);
  await expect.poll(() => rows.count()).toBeLessThan(maxMountedRowCount);
}
