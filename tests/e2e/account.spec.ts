import { routes, SESSION_IDLE_TIMEOUT_MS } from '@foyerkey/protocol';
import { issueResetCode } from '@foyerkey/server/features/accounts/reset-codes';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { answerWithServerError } from './support/network';
import {
  fillFields,
  getButton,
  getHeading,
  getText,
  getToast,
  openTab,
  pressButton,
  pressDialogButton,
  readStorage,
  signIn,
} from './support/phone';

async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

async function deleteAccount(page) {
  await openSetting(page, 'Delete account');
  await fillFields(page, { 'Type DELETE to confirm': 'DELETE' });
  await checkScreen(page, 'delete-account');
  await pressButton(page, 'Delete account');
}

test('acceptance check 11: account deletion', async ({ building, resident, openPhone }) => {
  const page = await openPhone(resident);
  const adminPage = await openPhone(building.admin);
  await pressButton(page, 'Open door');
  await openTab(adminPage, 'History');
  await expect(getText(adminPage, 'Ben Okafor opened the door.')).toBeVisible();
  await deleteAccount(page);

  await expect(getHeading(page, 'Foyerkey')).toBeVisible();
  expect(await readStorage(page)).not.toMatch(/Okafor|Novak|example\.com/);
  await signIn(page, resident);
  await expect(getText(page, 'Wrong e-mail or password.')).toBeVisible();
  await expect(getText(adminPage, 'Deleted user opened the door.')).toBeVisible();
  await expect(getText(adminPage, 'Ben Okafor')).toHaveCount(0);
});

test('tells an admin with other members which unit to transfer first', async ({
  environment,
  building,
  resident,
  openPhone,
}) => {
  const page = await openPhone(building.admin);
  await deleteAccount(page);

  await expect(page.getByRole('dialog')).toContainText('Nothing has been deleted');
  await checkScreen(page, 'delete-account-blocked');
  await pressDialogButton(page, 'Front door');
  await expect(getHeading(page, 'Members')).toBeVisible();
  expect(await environment.query('SELECT id FROM users WHERE email IS NOT NULL ORDER BY created_at')).toEqual([
    { id: building.admin.id },
    { id: resident.id },
  ]);
});

test('leads to sign-in when the session expires, and back to Home', async ({ environment, resident, openPhone }) => {
  const page = await openPhone(resident);
  await openTab(page, 'History');
  environment.clock.advanceTime(SESSION_IDLE_TIMEOUT_MS + 1);

  await expect(getText(page, "You've been signed out")).toBeVisible();
  await checkScreen(page, 'welcome-expired');
  await signIn(page, resident);
  await expect(getButton(page, 'Open door')).toBeEnabled();
});

test('signs out every other phone when the password changes', async ({ environment, resident, openPhone }) => {
  const page = await openPhone(resident);
  const otherPage = await openPhone(await environment.createSession(resident));
  await openSetting(page, 'Change password');
  await fillFields(page, { 'Current password': resident.password, 'New password': 'another password' });
  await checkScreen(page, 'change-password');
  await pressButton(page, 'Change password');

  await expect(getToast(page)).toContainText('Password changed.');
  await signIn(otherPage, { ...resident, password: 'another password' });
  await expect(getButton(otherPage, 'Open door')).toBeEnabled();
  await expect(getHeading(page, 'Settings')).toBeVisible();
});

test("sets a new password with the operator's reset code", async ({ environment, resident, openPhone }) => {
  const { resetCode } = await issueResetCode(environment, resident.id);
  const page = await openPhone();
  await pressButton(page, 'Forgot password?');
  await fillFields(page, {
    'Reset code': resetCode.toLowerCase(),
    'E-mail': resident.email,
    'New password': 'another password',
  });
  await checkScreen(page, 'forgot-password');
  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Keep editing');
  await pressButton(page, 'Set new password');
  await expect(getToast(page)).toContainText('Password changed.');

  await signIn(page, { ...resident, password: 'another password' });
  await expect(getButton(page, 'Open door')).toBeEnabled();
});

test('saves a name through Retry after a 5xx, and renames the unit for every member', async ({
  building,
  resident,
  openPhone,
}) => {
  const page = await openPhone(building.admin);
  const residentPage = await openPhone(resident);
  await openTab(page, 'Settings');
  await checkScreen(page, 'settings');
  await pressButton(page, /Ada Novak/);
  await fillFields(page, { 'Display name': 'Ada Lind' });
  await checkScreen(page, 'display-name');
  await page.route('**/me', (route) =>
    route.request().method() === 'PATCH' ? answerWithServerError(route) : route.fallback(),
  );
  await pressButton(page, 'Save');
  await expect(getToast(page)).toContainText('unavailable');
  await page.unroute('**/me');
  await pressButton(page, 'Retry');
  await expect(getButton(page, /Ada Lind/)).toBeVisible();

  await pressButton(page, 'Rename unit');
  await fillFields(page, { 'Unit name': 'The courtyard entrance of Elm Street 4, next to the bicycle shed' });
  await page.keyboard.press('Enter');
  await expect(getButton(residentPage, /^The courtyard entrance/)).toBeVisible();
  await checkScreen(residentPage, 'home-long-label');
});

test("warns the only member before leaving, and shows the next user none of the last one's data", async ({
  environment,
  building,
  openPhone,
}) => {
  const page = await openPhone(building.admin);
  await environment.enrolTag(building, '04A1B2C3', 'Blue fob', building.admin.id);
  await openSetting(page, 'Leave unit');
  await expect(page.getByRole('dialog')).toContainText(/Your 1 tag will be removed.*next person to scan/s);
  await checkScreen(page, 'leave-unit');
  await pressDialogButton(page, 'Leave unit');
  await expect(getHeading(page, 'Link device')).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  const garage = await environment.createBuilding({ label: 'Garage' });
  await signIn(page, garage.admin);
  await expect(getButton(page, 'Garage, change unit')).toBeVisible();
  expect(await readStorage(page)).not.toMatch(/Novak|Front door|Blue fob/);
  expect((await building.admin.api.sendRequest(routes.getMe, {})).status).toBe(401);
});
