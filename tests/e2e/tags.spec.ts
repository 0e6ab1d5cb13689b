import { MAX_TAG_COUNT } from '@foyerkey/protocol';
import {
  dragFinger,
  expectVirtualisedRows,
  getLabelField,
  getTagRow,
  LONG_APARTMENT_NUMBER,
  test,
} from './support/admin-phone';
import { checkScreen } from './support/check-screen';
import { expect } from './support/fixtures';
import { answerWithServerError } from './support/network';
import { getButton, getHeading, getText, openTab, pressButton, pressDialogButton } from './support/phone';

const UID = '04A1B2C3';

test.describe('with one tag', () => {
  test.beforeEach(({ environment, building, resident }) =>
    environment.enrolTag(building, UID, 'Blue fob', resident.id),
  );

  async function expectTagDenied(page, { simulator }) {
    const releaseCount = simulator.record.lockReleases.length;
    simulator.presentTag(UID);
    await openTab(page, 'History');
    await expect(getText(page, 'Tag denied')).toBeVisible();
    expect(simulator.record.lockReleases).toHaveLength(releaseCount);
  }

  test('acceptance check 8: a removed tag is denied', async ({ building, openAdminTab }) => {
    const page = await openAdminTab('Tags');
    await pressButton(page, 'Remove Blue fob');
    await expect(page.getByRole('dialog')).toContainText('Remove Blue fob?It will no longer open Front door.');
    await checkScreen(page, 'tags-remove');
    await pressDialogButton(page, 'Remove');

    await expect(getHeading(page, 'No tags yet — add one.')).toBeVisible();
    await expectTagDenied(page, building);
  });

  test('removes by a swipe, after the same confirmation', async ({ building, openAdminTab }) => {
    const page = await openAdminTab('Tags');
    // Unlike a finger's, a mouse's drag ends in a click, which must not open the editor.
    await getTagRow(page).dragTo(getTagRow(page), { targetPosition: { x: 90, y: 40 }, steps: 10 });
    await pressDialogButton(page, 'Cancel');
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(building.simulator.getState().uids).toEqual([UID]);

    await dragFinger(getTagRow(page), { x: -150, y: 0 });
    await pressDialogButton(page, 'Remove');
    await expect(getTagRow(page)).toBeHidden();
    expect(building.simulator.getState().uids).toEqual([]);
  });

  test('warns of a removal until an offline unit reconnects', async ({ building, openAdminTab }) => {
    const { simulator } = building;
    const page = await openAdminTab('Tags');
    simulator.setMode('offline');
    await pressButton(page, 'Remove Blue fob');
    await pressDialogButton(page, 'Remove');

    await expect(getTagRow(page)).toContainText('Still opens the door until the unit reconnects');
    await expect(page.getByRole('status')).toContainText('It still accepts Blue fob.');
    await checkScreen(page, 'tags-removal-pending');
    simulator.presentTag(UID);
    expect(simulator.record.lockReleases).toHaveLength(1);

    simulator.setMode('online');
    await expect(getTagRow(page)).toBeHidden();
    await expect(page.getByRole('status')).toBeHidden();
    simulator.reboot();
    await expectTagDenied(page, building);
  });

  test('shows the last use live, and edits the label and holder', async ({ environment, building, openAdminTab }) => {
    await environment.addMember(building, { displayName: 'Zoë Åberg', apartmentNumber: LONG_APARTMENT_NUMBER });
    await environment.enrolTag(building, '04A1B2C3D4E5F6', 'Spare');
    const page = await openAdminTab('Tags');
    await expect(getTagRow(page, 'Blue fob')).toContainText(
      /Ben Okafor · Apartment 7.*••••••C3.*Added today.*Never used/,
    );
    building.simulator.presentTag(UID);
    await expect(getTagRow(page, 'Blue fob')).toContainText('Last used today');
    await checkScreen(page, 'tags-list');

    await pressButton(page, /^Blue fob/);
    await getLabelField(page).fill('Green fob');
    await pressButton(page, /^Holder: Ben Okafor/);
    await expect(page.getByRole('radio', { name: 'Ben Okafor' })).toBeChecked();
    await checkScreen(page, 'tags-holder-picker');
    await page.getByRole('searchbox', { name: 'Search holders' }).pressSequentially('zoe aberg');
    await expect(page.getByRole('radio')).toHaveCount(1);
    await page.getByRole('radio').tap();
    await expect(getLabelField(page)).toHaveValue('Green fob');
    await checkScreen(page, 'tags-edit');
    await pressButton(page, 'Save');

    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByRole('searchbox').fill('courtyard');
    await expect(getTagRow(page)).toHaveText([/Green fobZoë Åberg/]);
    await checkScreen(page, 'tags-long-apartment');
  });
});

test('virtualises and searches 5,000 tags, and refuses one more', async ({ environment, building, openAdminTab }) => {
  await environment.query(
    `insert into tags (unit_id, uid, label, sync_status, created_at)
     select $1, upper(to_hex(x'10000000'::int + index)), 'Fob ' || index, 'add_pending', now() - index * interval '1 hour'
     from generate_series(1, $2) as index`,
    [building.unitId, MAX_TAG_COUNT - 1],
  );
  await environment.enrolTag(building, UID, 'Newest');
  const page = await openAdminTab('Tags');
  await expect(getHeading(page, /· 5,000$/)).toBeVisible();
  await expectVirtualisedRows(page.getByTestId('tag-list'), getTagRow(page));

  await page.getByRole('searchbox').pressSequentially('fob 4321');
  await expect(getTagRow(page)).toHaveText([/Fob 4321/]);
  await page.getByRole('searchbox').pressSequentially('0');
  await expect(getHeading(page, 'No matches')).toBeVisible();

  await pressButton(page, 'Add tag');
  await expect(page.getByRole('dialog')).toContainText('A unit holds up to 5,000 tags.');
  expect(building.simulator.getState().isEnrolling).toBe(false);
});

for (const [tabName, actionName] of [
  ['Tags', 'Add tag'],
  ['Members', 'Approve Cleo Marsh'],
] as const) {
  test(`shows the loading, error and offline states of ${tabName}`, async ({ environment, building, openAdminTab }) => {
    const resource = tabName.toLowerCase();
    const urlPattern = `**/units/*/${resource}`;
    const heldRoutes = [];
    await environment.claimUnit(building, { displayName: 'Cleo Marsh' });
    const page = await openAdminTab(tabName, (page) => page.route(urlPattern, (route) => heldRoutes.push(route)));
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

    await page.route(urlPattern, answerWithServerError);
    await Promise.all(heldRoutes.map(answerWithServerError));
    await expect(getHeading(page, "Couldn't load this")).toBeVisible();
    await checkScreen(page, `${resource}-error`);

    await page.unroute(urlPattern);
    await expect(getHeading(page, /^(No tags yet|Pending requests)/)).toBeVisible();
    await page.context().setOffline(true);
    await expect(getText(page, 'Saved copy · Front door')).toBeVisible();
    await expect(getButton(page, actionName)).toBeDisabled();
    await checkScreen(page, `${resource}-offline`);
  });
}
