import { routes } from '@foyerkey/protocol';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { blockAppChannel, holdApiRequests } from './support/network';
import { fillFields, getButton, getHeading, getTab, getText, pressButton, pressDialogButton } from './support/phone';

async function enterLinkCode(page, linkCode) {
  await pressButton(page, 'Enter code instead');
  await fillFields(page, { 'Link code': linkCode, 'Apartment number': '4' });
}

async function pullDown(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 200, y: 200 }] });
  for (const y of [250, 350, 450])
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 200, y }] });
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function decideRequest(building, member, route) {
  return building.admin.api.callRoute(route, { params: { membershipId: member.membershipId } });
}

test('acceptance check 1: the first scan makes an admin', async ({ environment, camera, openPhone }) => {
  const unit = await environment.provisionUnit();
  const page = await openPhone(undefined, { camera });
  await expect(getHeading(page, 'Foyerkey')).toBeVisible();
  await checkScreen(page, 'welcome');
  await pressButton(page, 'Create account');
  await fillFields(page, { 'Display name': 'Ada Novak', 'E-mail': 'ada@example.com', Password: 'short' });
  await page.keyboard.press('Enter');
  await expect(getText(page, 'Use at least 8 characters.')).toBeVisible();
  await checkScreen(page, 'register');
  await fillFields(page, { Password: 'long enough' });
  await pressButton(page, 'Create account');

  await expect(getText(page, 'not a Foyerkey QR code')).toBeVisible();
  await checkScreen(page, 'link-scanner');
  await camera.showQrCode(unit.qrPayload);
  await fillFields(page, { 'Apartment number': '12B' });
  await checkScreen(page, 'link-details');
  expect(page.url()).not.toContain(unit.claimSecret);
  await pressButton(page, 'Link device');

  await expect(getButton(page, 'Open door')).toBeVisible();
  await expect(getText(page, 'Administrator')).toBeVisible();
  expect(await environment.query('SELECT role, status, apartment_number FROM memberships')).toEqual([
    { role: 'admin', status: 'approved', apartment_number: '12B' },
  ]);
});

test('acceptance check 2: a later scan waits for approval', async ({ environment, camera, openPhone }) => {
  const building = await environment.createBuilding({ label: 'Elm Street 4' });
  await camera.showQrCode(building.qrPayload);
  const page = await openPhone(await environment.createUser(), { camera });
  await fillFields(page, { 'Apartment number': '7', 'Unit name (optional)': 'Ignored label' });
  await page.keyboard.press('Enter');

  await expect(getHeading(page, 'Waiting for approval')).toBeVisible();
  await expect(getText(page, 'Elm Street 4')).toBeVisible();
  await checkScreen(page, 'waiting');
  await page.goto('/home');
  await expect(getHeading(page, 'Waiting for approval')).toBeVisible();
  await expect(getButton(page, 'Open door')).toHaveCount(0);
  await expect(getTab(page, 'History')).toHaveCount(0);
});

test('acceptance check 10: simultaneous first claims make one admin', async ({ environment, openPhone }) => {
  const { linkCode } = await environment.provisionUnit();
  const pages = [await openPhone(await environment.createUser()), await openPhone(await environment.createUser())];
  await enterLinkCode(pages[0], linkCode);
  await enterLinkCode(pages[1], ` ${linkCode.toLowerCase().replaceAll('-', ' ')} `);
  const heldRoutes = [];
  for (const page of pages) {
    await page.route('**/units/claim', (route) => void heldRoutes.push(route));
    await pressButton(page, 'Link device');
  }
  await expect.poll(() => heldRoutes.length).toBe(2);
  await Promise.all(heldRoutes.map((route) => route.continue()));

  const texts = await Promise.all(pages.map((page) => getText(page, /^(Open door|Waiting for approval)$/).innerText()));
  expect(texts.sort()).toEqual(['Open door', 'Waiting for approval']);
  expect(await environment.query('SELECT role, status FROM memberships ORDER BY role::text')).toEqual([
    { role: 'admin', status: 'approved' },
    { role: 'resident', status: 'pending' },
  ]);
});

test('acceptance check 12: a denied camera is explained', async ({ environment, openPhone }) => {
  const page = await openPhone(await environment.createUser());
  await expect(getText(page, 'needs the camera to read the QR code')).toBeVisible();
  await checkScreen(page, 'link-camera-denied');

  await pressButton(page, 'Open settings');
  await expect(page.getByRole('dialog')).toContainText('Set Camera to Allow');
  await checkScreen(page, 'link-browser-steps');
});

test('shows invalid_claim at the code field', async ({ environment, openPhone }) => {
  const page = await openPhone(await environment.createUser());
  await enterLinkCode(page, 'ABCD-EFGH-JKMN-PQRS-TVWX-YZ01-2345-6789');
  await pressButton(page, 'Link device');

  await expect(getText(page, 'No unit has this code')).toBeVisible();
  await checkScreen(page, 'link-code-error');
});

test('shows a rejection, and then its reversal by polling alone', async ({ environment, openPhone }) => {
  const building = await environment.createBuilding();
  const member = await environment.claimUnit(building, { apartmentNumber: 'W'.repeat(200) });
  const page = await openPhone(member, { preparePage: blockAppChannel });
  await expect(getHeading(page, 'Waiting for approval')).toBeVisible();

  await decideRequest(building, member, routes.rejectMembership);
  await expect(getHeading(page, 'Rejected')).toBeVisible();
  await checkScreen(page, 'rejected');
  await pressButton(page, 'Scan another');
  await pressButton(page, 'Back');
  await decideRequest(building, member, routes.approveMembership);
  await expect(getButton(page, 'Open door')).toBeEnabled();
});

test('refreshes Waiting on a pull, and cancels the request', async ({ environment, openPhone }) => {
  const member = await environment.claimUnit(await environment.createBuilding());
  const page = await openPhone(member);
  await expect(getHeading(page, 'Waiting for approval')).toBeVisible();
  const releaseRequests = await holdApiRequests(page);
  await pullDown(page);
  await expect(page.getByLabel('Refreshing')).toBeVisible();
  await releaseRequests();
  await expect(page.getByLabel('Refreshing')).toBeHidden();

  await pressButton(page, 'Cancel request');
  await checkScreen(page, 'waiting-cancel');
  await pressDialogButton(page, 'Cancel request');
  await expect(getHeading(page, 'Link device')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await member.api.callRoute(routes.getMe, {})).memberships).toEqual([]);
});

test('lists a pending unit beside an approved one, and starts on the approved one', async ({
  environment,
  openPhone,
}) => {
  const member = await environment.addMember(await environment.createBuilding());
  const garage = await environment.createBuilding({ label: 'Garage' });
  const page = await openPhone(member);
  await pressButton(page, /change unit/);
  await pressDialogButton(page, 'Link another unit');
  await enterLinkCode(page, garage.linkCode);
  await pressButton(page, 'Link device');
  await expect(getHeading(page, 'Waiting for approval')).toBeVisible();

  await page.goto('/');
  await expect(getButton(page, 'Open door')).toBeEnabled();
  await pressButton(page, 'Front door, change unit');
  await expect(getButton(page, /Garage/)).toContainText('Waiting for approval');
  await expect(page.locator(':focus')).toContainText('Your units');
  await checkScreen(page, 'unit-selector');
  await getButton(page, 'Close dialog').tap({ position: { x: 100, y: 100 } });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
