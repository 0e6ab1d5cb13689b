import {
  ENROL_SAVE_WINDOW_MS,
  ENROL_TIMEOUT_MS,
  HOUR_MS,
  routes,
  SECOND_MS,
  UNIT_OFFLINE_AFTER_MS,
} from '@foyerkey/protocol';
import { dragFinger, getLabelField, getTagRow, presentTagToSheet, readNewTag, test } from './support/admin-phone';
import { checkScreen } from './support/check-screen';
import { expect } from './support/fixtures';
import { blockAppChannel } from './support/network';
import { getButton, getHeading, getText, getToast, pressButton, pressDialogButton } from './support/phone';

const UID = '04A1B2C3';

async function saveTag(page, label, buttonName = 'Save') {
  await getLabelField(page).pressSequentially(label);
  await pressButton(page, buttonName);
}

async function retryAfterEnding(page, title, screenName) {
  await expect(getHeading(page, title)).toBeVisible();
  if (screenName) await checkScreen(page, screenName);
  await pressDialogButton(page, 'Try again');
}

test('acceptance check 7: an enrolled tag is listed and synced', async ({ building, resident, openAdminTab }) => {
  const page = await openAdminTab('Tags');
  await expect(getHeading(page, 'No tags yet — add one.')).toBeVisible();
  await checkScreen(page, 'tags-empty');
  await readNewTag(page, building, UID);

  await getLabelField(page).pressSequentially('Blue fob with the red lanyard');
  await pressButton(page, 'Holder: No holder');
  await page.getByRole('radio', { name: resident.displayName }).tap();
  await expect(getLabelField(page)).toHaveValue('Blue fob with the red lanyard');
  await checkScreen(page, 'enrolment-label');
  expect(building.simulator.getState().uids).toEqual([]);
  await getLabelField(page).press('Enter');

  await expect(getTagRow(page)).toContainText(/Blue fob with the red lanyardBen Okafor.*••••••C3/);
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(building.simulator.record.commands.at(-1)).toMatchObject({ kind: 'sync_tags', uids: [UID] });
});

test('enrols a box of tags that open and stay distinct', async ({ environment, building, openAdminTab }) => {
  const uids = ['ED0BA996', '04A1B2C3', '04A1B2C3D4E5F6'];
  const { simulator } = building;
  const page = await openAdminTab('Tags');
  await pressButton(page, 'Add tag');
  for (const [index, uid] of uids.entries()) {
    await presentTagToSheet(page, building, uid);
    await saveTag(page, `Fob ${index + 1}`, 'Save and add next');
  }
  await expect(getText(page, 'Fob 3 saved · 3 tags so far')).toBeVisible();
  await environment.waitUntilSynced(building);

  await presentTagToSheet(page, building, '04:a1:b2:c3');
  await expect(getText(page, "It's listed as Fob 2.")).toBeVisible();
  await retryAfterEnding(page, 'Tag already added.', 'enrolment-already-added');
  await expect(page.getByRole('timer')).toBeVisible();
  await checkScreen(page, 'enrolment-reading');
  await pressDialogButton(page, 'Close');

  await expect.poll(() => simulator.getState().isEnrolling).toBe(false);
  for (const uid of uids) simulator.presentTag(uid);
  expect(simulator.record.lockReleases.map(({ uid }) => uid)).toEqual([UID, ...uids]);
  await expect(getTagRow(page)).toHaveText([
    /Fob 3.*•E5F6.*Last used/,
    /Fob 2.*•C3.*Last used/,
    /Fob 1.*•96.*Last used/,
  ]);
});

test('explains each unusable read, by polling alone', async ({ environment, building, openAdminTab }) => {
  const { simulator } = building;
  const page = await openAdminTab('Tags', blockAppChannel);
  await readNewTag(page, building, '08A1B2C3');
  await retryAfterEnding(page, "Phones and bank cards won't work.", 'enrolment-random-uid');

  await presentTagToSheet(page, building, '04A1B2C3D4E5F6A7B8C9');
  await retryAfterEnding(page, "This kind of tag isn't supported.");

  await simulator.waitUntilEnrolling();
  const { commandId } = simulator.record.commands.at(-1);
  simulator.storage.saveReport({ type: 'command_result', commandId, status: 'failed', error: 'collision' });
  simulator.reboot();
  await retryAfterEnding(page, "The unit couldn't read the tag.");

  await simulator.waitUntilEnrolling();
  environment.clock.advanceTime(ENROL_TIMEOUT_MS);
  await retryAfterEnding(page, 'Time ran out.');

  await presentTagToSheet(page, building, UID);
  await expect(getLabelField(page)).toBeFocused();
});

test('fits the sheet into a window that becomes shorter than its content', async ({ building, openAdminTab }) => {
  const page = await openAdminTab('Tags');
  await readNewTag(page, building, UID);
  for (const height of [640, 350]) {
    await getLabelField(page).tap();
    await page.setViewportSize({ width: 390, height });
    await expect(getLabelField(page)).toBeInViewport({ ratio: 1 });
  }

  await dragFinger(getButton(page, 'Holder: No holder'), { x: 0, y: -200 });
  await expect(getButton(page, 'Save and add next')).toBeInViewport({ ratio: 1 });
});

test('explains a busy unit and an offline one', async ({ environment, building, openAdminTab }) => {
  const { admin, simulator, unitId } = building;
  const page = await openAdminTab('Tags');
  await admin.api.callRoute(routes.createCommand, { params: { unitId }, body: { kind: 'enrol_tag' } });
  await pressButton(page, 'Add tag');
  await expect(getHeading(page, 'Another tag is being added.')).toBeVisible();

  simulator.setMode('offline');
  environment.clock.advanceTime(UNIT_OFFLINE_AFTER_MS + ENROL_TIMEOUT_MS);
  await pressDialogButton(page, 'Try again');
  await expect(getHeading(page, 'Unit offline.')).toBeVisible();

  simulator.setMode('online');
  await simulator.waitUntilConnected();
  await pressDialogButton(page, 'Try again');
  await presentTagToSheet(page, building, UID);
  await simulator.waitUntilAcknowledged();
  simulator.setMode('offline');
  await saveTag(page, 'Blue fob');
  await expect(getTagRow(page)).toContainText('Not on the door yet');
  await checkScreen(page, 'tags-addition-pending');
  simulator.setMode('online');
  await expect(getTagRow(page)).not.toContainText('Not on the door yet');
});

test('keeps the label when the save window has passed', async ({ environment, building, openAdminTab }) => {
  const page = await openAdminTab('Tags');
  await readNewTag(page, building, UID);
  await expect(getLabelField(page)).toBeVisible();
  await environment.query(`update commands set completed_at = completed_at - $1 * interval '1 ms'`, [
    ENROL_SAVE_WINDOW_MS + SECOND_MS,
  ]);
  await saveTag(page, 'Blue fob');
  await retryAfterEnding(page, 'Read the tag again.');

  await presentTagToSheet(page, building, UID);
  await expect(getLabelField(page)).toHaveValue('Blue fob');
  // The countdown covers reading the tag, not labelling it.
  environment.clock.advanceTime(ENROL_TIMEOUT_MS);
  await pressButton(page, 'Save');
  await expect(getTagRow(page, 'Blue fob')).toBeVisible();
});

test('frees the unit however the sheet is closed', async ({ building: { simulator }, openAdminTab }) => {
  const page = await openAdminTab('Tags');
  const closeActions = [
    () => pressDialogButton(page, 'Cancel'),
    () => page.keyboard.press('Escape'),
    () => page.touchscreen.tap(195, 40),
    () => dragFinger(getHeading(page, 'Add tag'), { x: 0, y: 320 }),
    // The rest of this drag interrupts the exit animation.
    () => dragFinger(getHeading(page, 'Add tag'), { x: 0, y: 60 }, () => page.keyboard.press('Escape')),
  ];
  for (const closeSheet of closeActions) {
    await pressButton(page, 'Add tag');
    await simulator.waitUntilEnrolling();
    await page.getByRole('timer').tap();
    const cancellation = page.waitForResponse((response) => response.request().method() === 'DELETE');
    await closeSheet();

    expect((await cancellation).status()).toBe(204);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect.poll(() => simulator.getState().isEnrolling).toBe(false);
  }
});

test("resumes the server's countdown and the typed label after a reload, on a wrong phone clock", async ({
  environment,
  building,
  openAdminTab,
}) => {
  const page = await openAdminTab('Tags', (page) => page.clock.install({ time: Date.now() - 3 * HOUR_MS }));
  await pressButton(page, 'Add tag');
  await building.simulator.waitUntilEnrolling();
  environment.clock.advanceTime(5 * SECOND_MS);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/^(1?\d|2[0-6]) s$/);

  await presentTagToSheet(page, building, UID);
  await getLabelField(page).pressSequentially('Blue');
  await page.reload();
  await expect(getLabelField(page)).toHaveValue('Blue');

  await pressDialogButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect(getTagRow(page, 'Blue')).toBeVisible();
  expect(building.simulator.record.commands.filter(({ kind }) => kind === 'enrol_tag')).toHaveLength(1);
});

test('adds one tag when the response to Save is lost', async ({ building, openAdminTab }) => {
  const page = await openAdminTab('Tags');
  await readNewTag(page, building, UID);
  await page.route('**/units/*/tags', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await saveTag(page, 'Blue fob');

  await expect(getToast(page)).toHaveText('Blue fob saved.');
  await expect(getTagRow(page)).toHaveText([/Blue fob/]);
});
