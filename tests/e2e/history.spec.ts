import { routes } from '@foyerkey/protocol';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { answerWithServerError, blockAppChannel, interceptApi } from './support/network';
import {
  getButton,
  getHeading,
  getText,
  getToast,
  openTab,
  pressButton,
  pressDialogButton,
  readStorage,
} from './support/phone';

const EVENTS_URL = '**/units/*/events?*';

function getRows(page) {
  return page.getByTestId('history-list').getByRole('button');
}

async function selectFilter(page, name) {
  await page.getByRole('radio', { name }).tap();
}

test('shows new events live, filters them and shows details', async ({ environment, building, openPhone }) => {
  const page = await openPhone(building.admin);
  await openTab(page, 'History');
  await expect(getHeading(page, 'No events yet.')).toBeVisible();
  await checkScreen(page, 'history-empty');

  const holder = await environment.addMember(building, { displayName: 'Ben Okafor' });
  await environment.enrolTag(building, '04A1B2C3', 'Blue fob', holder.id);
  await holder.api.callRoute(routes.createCommand, { params: { unitId: building.unitId }, body: { kind: 'open' } });
  building.simulator.presentTag('04A1B2C3');
  building.simulator.presentTag('ED0BA996');
  await expect(getRows(page)).toHaveCount(5);
  await checkScreen(page, 'history');

  await selectFilter(page, 'Opens');
  await expect(getRows(page)).toHaveCount(2);
  await expect(getButton(page, /Opened by tag/)).toContainText('Ben Okafor used Blue fob.');
  await selectFilter(page, 'Alerts');
  await expect(getHeading(page, 'No events yet.')).toBeVisible();
  await selectFilter(page, 'Denied');
  await pressButton(page, /Tag denied/);
  await expect(page.getByRole('dialog')).toContainText('••••••96');
  await checkScreen(page, 'history-details');
});

test('pages through events that share a timestamp while new ones arrive', async ({
  environment,
  building,
  openPhone,
}) => {
  const expectedNames = Array.from({ length: 120 }, (_value, index) => `Member ${index}`);
  for (const displayName of expectedNames) await environment.addMember(building, { displayName });
  await environment.query('UPDATE events SET occurred_at = (SELECT max(occurred_at) FROM events)');
  const page = await openPhone(building.admin);
  await openTab(page, 'History');

  const seenNames = new Set();
  async function scrollAndCollectNames() {
    const names = (await getRows(page).allInnerTexts()).flatMap((text) => text.match(/Member \d+/) ?? []);
    expect.soft(names).toEqual([...new Set(names)]);
    if (names.some((name) => !seenNames.has(name))) building.simulator.presentTag('ED0BA996');
    for (const name of names) seenNames.add(name);
    await page.getByTestId('history-list').evaluate((list) => list.scrollBy(0, list.clientHeight));
    return seenNames;
  }

  await expect.poll(scrollAndCollectNames, { intervals: [100] }).toEqual(new Set(expectedNames));
  await expect(getButton(page, 'Load older events')).toHaveCount(0);
});

test('serves stored history read-only after a cold start with no network, then recovers', async ({
  resident,
  openPhone,
}) => {
  const page = await openPhone(resident, { preparePage: blockAppChannel });
  await expect.poll(() => readStorage(page)).toContain('nextCursor');
  const restoreNetwork = await interceptApi(page, (route) => route.abort('internetdisconnected'));
  await page.goto('/');

  const banner = getText(page, "You're offline");
  await expect(banner).toBeVisible();
  await expect(getButton(page, 'Open door')).toBeDisabled();
  await checkScreen(page, 'home-offline');
  await openTab(page, 'History');
  await expect(getRows(page)).toContainText(['Ada Novak approved Ben Okafor.']);
  await checkScreen(page, 'history-offline');
  await openTab(page, 'Settings');
  await expect(banner).toBeVisible();
  await expect(getButton(page, 'Leave unit')).toBeDisabled();
  await checkScreen(page, 'settings-offline');

  await restoreNetwork();
  await expect(banner).toBeHidden();
  await expect(getButton(page, 'Leave unit')).toBeEnabled();
});

for (const [description, handleRequest] of [
  ['a 5xx', answerWithServerError],
  ['a response that fails its schema', (route) => route.fulfill({ json: { events: [{ type: 7 }] } })],
]) {
  test(`shows a toast with Retry after ${description}`, async ({ resident, openPhone }) => {
    const page = await openPhone(resident);
    await openTab(page, 'History');
    await expect(getRows(page)).toHaveCount(1);
    await page.route(EVENTS_URL, handleRequest);
    await selectFilter(page, 'Denied');
    await expect(getButton(getToast(page), 'Retry')).toBeVisible();

    await page.unroute(EVENTS_URL);
    await pressButton(page, 'Retry');
    await expect(getHeading(page, 'No events yet.')).toBeVisible();
  });
}

test('shows an error state when history fails to load', async ({ resident, openPhone }) => {
  const page = await openPhone(resident, { preparePage: (page) => page.route(EVENTS_URL, answerWithServerError) });
  await openTab(page, 'History');

  await expect(getButton(page, 'Try again')).toBeVisible();
  await checkScreen(page, 'history-error');
});

test('explains a removal and erases the stored history', async ({ building, resident, openPhone }) => {
  const page = await openPhone(resident);
  await openTab(page, 'History');
  await expect.poll(() => readStorage(page)).toContain('Ada Novak');
  await building.admin.api.callRoute(routes.deleteMembership, { params: { membershipId: resident.membershipId } });

  await expect(page.getByRole('dialog')).toContainText('The administrator removed you');
  await checkScreen(page, 'lost-access');
  await pressDialogButton(page, 'OK');
  await expect(getHeading(page, 'Link device')).toBeVisible();
  expect(await readStorage(page)).not.toContain('Ada Novak');
});
