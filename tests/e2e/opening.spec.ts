import { HOUR_MS, MINUTE_MS, OPEN_REQUEST_WINDOW_MS, OPEN_TIMEOUT_MS, routes, SECOND_MS } from '@foyerkey/protocol';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { answerWithServerError, holdApiRequests } from './support/network';
import { getButton, getText, getToast, openTab, pressButton, pressDialogButton } from './support/phone';

const COMMANDS_URL = '**/units/*/commands';

function listOpenCommands(environment) {
  return environment.query("SELECT status FROM commands WHERE kind = 'open' ORDER BY created_at");
}

function countReceivedOpens({ simulator }) {
  return simulator.record.commands.filter(({ kind }) => kind === 'open').length;
}

async function expectOneRelease(page, { simulator }) {
  await expect(getToast(page)).toHaveText('Front door opened.');
  expect(simulator.record.lockReleases).toHaveLength(1);
}

/** Taps Open door on a silent unit, and waits until the unit has the command. */
async function startUnansweredOpen(page, building) {
  building.simulator.setMode('silent');
  await pressButton(page, 'Open door');
  await expect.poll(() => countReceivedOpens(building)).toBe(1);
}

test('acceptance check 4: a remote open succeeds', async ({ building, resident, openPhone }) => {
  const page = await openPhone(resident);
  await pressButton(page, 'Open door');
  await expectOneRelease(page, building);
  await checkScreen(page, 'home-opened');
  building.simulator.pressExitButton();
  building.simulator.openDoor();
  await expect(getText(page, /^Door open$/)).toBeVisible();

  await openTab(page, 'History');
  await expect(page.getByTestId('history-list').getByRole('button').first()).toContainText(
    /Opened by phone.*Ben Okafor opened the door/,
  );
});

test('acceptance check 5: an open on an offline unit is refused', async ({
  environment,
  building,
  resident,
  openPhone,
}) => {
  building.simulator.setMode('offline');
  environment.clock.advanceTime(90 * SECOND_MS);
  const page = await openPhone(resident);
  await expect(getText(page, 'Offline · Resident')).toBeVisible();
  await pressButton(page, 'Open door');

  await expect(getToast(page)).toContainText('Unit offline');
  await checkScreen(page, 'home-unit-offline');
  expect(await listOpenCommands(environment)).toEqual([]);
  expect(countReceivedOpens(building)).toBe(0);
});

test('acceptance check 6: an unanswered open expires, and Retry is a new command', async ({
  environment,
  building,
  resident,
  openPhone,
}) => {
  const page = await openPhone(resident);
  await startUnansweredOpen(page, building);
  await expect(page.getByTestId('open-spinner')).toBeVisible();

  // In real time, to show that the app's HTTP timeout outlasts the command.
  await expect(getToast(page)).toContainText('Door did not respond');
  expect(await listOpenCommands(environment)).toEqual([{ status: 'expired' }]);

  building.simulator.setMode('online');
  await pressButton(page, 'Retry');
  await expectOneRelease(page, building);
  expect(await listOpenCommands(environment)).toEqual([{ status: 'expired' }, { status: 'done' }]);
});

test('opens from a phone whose clock is hours behind', async ({ building, resident, openPhone }) => {
  const page = await openPhone(resident, { preparePage: (page) => page.clock.setSystemTime(Date.now() - 3 * HOUR_MS) });
  await pressButton(page, 'Open door');

  await expectOneRelease(page, building);
});

test('looks the command up when the response is lost', async ({ building, resident, openPhone }) => {
  const page = await openPhone(resident);
  await page.route(COMMANDS_URL, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, 'Open door');

  await expectOneRelease(page, building);
  await expect(getButton(page, 'Open door')).toBeEnabled();
});

test('releases nothing for a request that arrives after notAfter', async ({
  environment,
  building,
  resident,
  openPhone,
}) => {
  const page = await openPhone(resident);
  await page.route(COMMANDS_URL, (route) => {
    environment.clock.advanceTime(OPEN_REQUEST_WINDOW_MS + 1);
    return route.continue();
  });
  await pressButton(page, 'Open door');

  await expect(getToast(page)).toContainText('The request arrived too late.');
  await checkScreen(page, 'home-retry');
  expect(countReceivedOpens(building)).toBe(0);
});

test('offers Retry after a 5xx', async ({ building, resident, openPhone }) => {
  const page = await openPhone(resident);
  await page.route(COMMANDS_URL, answerWithServerError, { times: 1 });
  await pressButton(page, 'Open door');
  await expect(getToast(page)).toContainText("Front door wasn't opened.");
  expect(countReceivedOpens(building)).toBe(0);

  await pressButton(page, 'Retry');
  await expectOneRelease(page, building);
});

test('reports on the right door when the unit is switched mid-open, and starts cold on the last unit', async ({
  environment,
  building,
  resident,
  openPhone,
}) => {
  const page = await openPhone(resident);
  await expect(getButton(page, 'Front door, change unit')).toBeVisible();
  const garage = await environment.createBuilding({ user: resident, label: 'Garage' });
  await startUnansweredOpen(page, building);
  await pressButton(page, /change unit/);
  await pressDialogButton(page, /Garage/);
  await expect(getButton(page, 'Open door')).toHaveText('Open door');
  environment.clock.advanceTime(OPEN_TIMEOUT_MS);
  await expect(getToast(page)).toHaveText('Door did not respond.No answer from Front door.');
  expect(countReceivedOpens(garage)).toBe(0);

  const releaseRequests = await holdApiRequests(page);
  await page.goto('/');
  await expect(getButton(page, 'Garage, change unit')).toBeVisible();
  await pressButton(page, 'Open door');
  await releaseRequests();
  await expect(getToast(page)).toHaveText('Garage opened.');
  expect(garage.simulator.record.lockReleases).toHaveLength(1);
  expect(building.simulator.record.lockReleases).toEqual([]);
});

test('keeps the button in place while cards and the offline banner appear', async ({
  environment,
  building,
  resident,
  openPhone,
}) => {
  const page = await openPhone(building.admin);
  const expectedBox = await getButton(page, 'Open door').boundingBox();
  await checkScreen(page, 'home');

  await environment.claimUnit(building);
  await environment.enrolTag(building, '04A1B2C3', 'Blue fob', resident.id);
  await resident.api.callRoute(routes.deleteMe, {});
  building.simulator.openDoor();
  for (const name of [/1 request to join/, /1 tag to review/]) await expect(getButton(page, name)).toBeVisible();
  await expect(getText(page, /^Door open$/)).toBeVisible();
  await checkScreen(page, 'home-cards');
  await page.context().setOffline(true);
  await expect(getButton(page, 'Open door')).toBeDisabled();

  expect(await getButton(page, 'Open door').boundingBox()).toEqual(expectedBox);
});

test('ends in "unknown" when every request times out, and recovers at the first answer', async ({
  building,
  resident,
  openPhone,
}) => {
  const page = await openPhone(resident);
  await expect(getButton(page, 'Open door')).toBeEnabled();
  const releaseRequests = await holdApiRequests(page);
  await pressButton(page, 'Open door');
  await Promise.all([
    checkScreen(page, 'home-sending'),
    expect(getToast(page)).toContainText('Outcome unknown.', { timeout: MINUTE_MS }),
  ]);
  await expect(getText(page, "You're offline")).toBeVisible();

  await releaseRequests();
  await pressButton(page, 'Open door');
  await expectOneRelease(page, building);
});

test('opens on a plain-HTTP origin, where the browser withholds randomUUID and the camera', async ({
  building,
  resident,
  openPhone,
}) => {
  const page = await openPhone(resident, { hostname: 'lan.test' });
  expect(await page.evaluate(() => 'randomUUID' in crypto)).toBe(false);
  await pressButton(page, 'Open door');
  await expectOneRelease(page, building);

  await page.goto('/link-another');
  await expect(getText(page, "The camera didn't start")).toBeVisible();
});
