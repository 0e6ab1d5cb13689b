import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const BACKGROUNDS = { dark: 'rgb(11, 17, 20)', light: 'rgb(247, 245, 240)' };
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** The app's `maxFontSizeMultiplier` and `allowFontScaling` limits, which the DOM does not show. */
const MAX_TEXT_SCALES = {
  bySelector: { '[role="tablist"]': 1, '[aria-label="Open door"]': 1.25 },
  byFontSize: { '34px': 1.4, '26px': 1.4, '20px': 1.6 } as Record<string, number>,
};

export type ColorScheme = keyof typeof BACKGROUNDS;

/** Resolves once the app has rendered in `colorScheme`. */
export async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator(`[style*="background-color: ${BACKGROUNDS[colorScheme]}"]`).first()).toBeAttached();
}

async function expectNoAxeViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
  expect.soft(seriousViolations).toEqual([]);
}

/** Imitates the phone's 200% text size, which browsers do not apply to pixel sizes. Returns a function that undoes it. */
async function doubleTextSize(page: Page): Promise<() => Promise<void>> {
  const animations = await page.evaluateHandle(({ bySelector, byFontSize }) => {
    const elements = [...document.querySelectorAll('[dir="auto"], input, textarea')];
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale =
        Object.entries(bySelector).find(([selector]) => element.closest(selector))?.[1] ?? byFontSize[fontSize] ?? 2;
      const scaleLength = (length: string): string => length.replace(/[\d.]+/, (size) => String(Number(size) * scale));
      return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    });
    // A filled animation overrides the styles that React owns without changing them.
    return elements.map((element, index) => element.animate(sizes[index], { fill: 'forwards' }));
  }, MAX_TEXT_SCALES);
  return () =>
    animations.evaluate((list) => {
      for (const animation of list) animation.cancel();
    });
}

function listOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]:not([aria-hidden="true"] *)')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > document.documentElement.clientWidth + 1;
      })
      .map((element) => element.textContent ?? ''),
  );
}

/** A sheet is moved by script after each change of size, which a screenshot cannot fast-forward. */
export function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const readPositions = (): string =>
      [...document.querySelectorAll('[role="heading"]')].map((heading) => heading.getBoundingClientRect().top).join();
    for (let stableFrameCount = 0; stableFrameCount < 4;) {
      const positions = readPositions();
      await new Promise(requestAnimationFrame);
      stableFrameCount = positions === readPositions() ? stableFrameCount + 1 : 0;
    }
  });
}

/**
 * Checks the current screen with axe in light and dark, and for text that leaves the screen at 320 points and at 200%
 * text size. With `SCREENSHOT_DIRECTORY` set, it saves each variant there as `<name>.<variant>.png`.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  async function checkVariant(variant: string): Promise<void> {
    await expect.poll(() => listOverflowingTexts(page), `${name}.${variant}`).toEqual([]);
    await waitForStableLayout(page);
    const directory = process.env.SCREENSHOT_DIRECTORY;
    // Taking the screenshot also fast-forwards CSS transitions, whose intermediate colours would mislead axe.
    await page.screenshot({
      animations: 'disabled',
      path: directory && path.join(directory, `${name}.${variant}.png`),
    });
  }

  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    await checkVariant(colorScheme);
    await expectNoAxeViolations(page);
  }
  await page.setViewportSize(SMALL_VIEWPORT);
  await checkVariant('small');
  const restoreTextSize = await doubleTextSize(page);
  await checkVariant('small-large-text');
  await restoreTextSize();
  await page.setViewportSize(REGULAR_VIEWPORT);
}
