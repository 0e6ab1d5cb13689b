import type { TestUser } from '@foyerkey/dev/testing/test-environment';
import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('heading', { name, exact: true });
}

/** Unlike `getByText`, this skips the screens that stay mounted behind the current one. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
}

export function getToast(page: Page): Locator {
  return page.getByTestId('toast');
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name });
}

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await getButton(scope, name).tap();
}

export async function pressDialogButton(page: Page, name: string | RegExp): Promise<void> {
  await pressButton(page.getByRole('dialog'), name);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await getTab(page, name).tap();
  await expect(getTab(page, name)).toHaveAttribute('aria-selected', 'true');
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textsByLabel))
    await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function signIn(page: Page, { email, password }: Pick<TestUser, 'email' | 'password'>): Promise<void> {
  await fillFields(page, { 'E-mail': email, Password: password });
  await page.keyboard.press('Enter');
}

/** Returns everything that the app has stored on the phone, as one text. */
export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}
