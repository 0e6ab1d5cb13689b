import { ALERT_MERGE_WINDOW_MS, DOOR_OPEN_TIMEOUT_MS, routes, SECOND_MS } from '@foyerkey/protocol';
import { cycleDoor, getBanner, listAlerts, listReceivedPushes, test, waitForPush } from './support/alerts';
import { checkScreen } from './support/check-screen';
import { expect } from './support/fixtures';
import { answerWithServerError, holdApiRequests, interceptApi } from './support/network';
import { getButton, getHeading, getText, openTab, pressButton } from './support/phone';

const ALERT_NAME = /^Unauthorised entry/;
const ACKNOWLEDGE_LABEL = "I've checked the door";

test('acceptance check 9: an unauthorised entry is pushed to both members with alerts on', async ({
  environment,
  building,
  resident,
  openRegisteredPhone,
}) => {
  const mutedMember = await environment.addMember(building);
  const [mutedPage, ...pages] = await Promise.all([mutedMember, building.admin, resident].map(openRegisteredPhone));
  await openTab(mutedPage, 'Settings');
  await mutedPage.getByRole('switch', { name: 'Door alerts' }).tap();
  await expect(getText(mutedPage, 'Alerts are off on all your phones')).toBeVisible();

  await cycleDoor(building);

  const [alert] = await listAlerts(building);
  const expectedData = { type: 'unauthorised_entry', unitId: building.unitId, eventId: alert.id };
  for (const page of pages) {
    expect(await waitForPush(page)).toEqual(expectedData);
    await expect(getBanner(page)).toContainText('Unauthorised entryFront door');
    await pressButton(page, 'Dismiss alert');
  }
  for (const page of [...pages, mutedPage]) {
    await openTab(page, 'History');
    await expect(getButton(page.getByTestId('history-list'), ALERT_NAME)).toBeVisible();
    await expect(getBanner(page)).toBeHidden();
  }
  expect(environment.pushSender.sends.map(({ token }) => token).sort()).toEqual(
    [building.admin.id, resident.id].sort(),
  );
  expect(await listReceivedPushes(mutedPage)).toEqual([]);
});

test('raises no alert within 5 s of the exit button, a tag or an open, and raises one after 6 s', async ({
  environment,
  building,
  resident,
  openRegisteredPhone,
}) => {
  const { simulator, unitId } = building;
  await environment.enrolTag(building, '04A1B2C3', 'Blue fob', resident.id);
  const page = await openRegisteredPhone(resident);
  const lockReleases = [
    () => simulator.pressExitButton(),
    () => simulator.presentTag('04A1B2C3'),
    () => resident.api.callRoute(routes.createCommand, { params: { unitId }, body: { kind: 'open' } }),
  ];

  // The clock also runs by itself, so the delay counts from the unit's own record of the release.
  async function enterAfter(releaseLock, delayMs) {
    await releaseLock();
    const elapsedMs = environment.clock.getTimeMs() - simulator.record.lockReleases.at(-1).timeMs;
    environment.clock.advanceTime(delayMs - elapsedMs);
    await cycleDoor(building);
  }

  for (const releaseLock of lockReleases) await enterAfter(releaseLock, 4.5 * SECOND_MS);
  await expect(getText(page, /Ben Okafor opened the door/)).toBeVisible();
  expect(await listAlerts(building)).toEqual([]);
  await expect(getBanner(page)).toBeHidden();

  for (const releaseLock of lockReleases) await enterAfter(releaseLock, 6 * SECOND_MS);
  expect(await listAlerts(building)).toHaveLength(3);
  await expect(getBanner(page)).toBeVisible();
});

test('merges a burst into one alert, and shows its acknowledgement to the others', async ({
  environment,
  building,
  resident,
  openRegisteredPhone,
}) => {
  await environment.enrolTag(building, '04A1B2C3', 'Blue fob', resident.id);
  const [adminPage, page] = await Promise.all([building.admin, resident].map(openRegisteredPhone));
  building.simulator.presentTag('ED0BA996');
  await cycleDoor(building);
  await pressButton(adminPage, 'Dismiss alert');
  await cycleDoor(building);
  await cycleDoor(building);

  await pressButton(getBanner(page), ALERT_NAME);
  for (const text of ['3 alerts merged into one', 'Door closed now', 'An unknown tag was refused.'])
    await expect(getText(page, text)).toBeVisible();
  await checkScreen(page, 'alert-detail');
  await expect(getBanner(adminPage)).toBeHidden();
  await expect(getButton(adminPage, ALERT_NAME)).toBeVisible();

  await pressButton(page, ACKNOWLEDGE_LABEL);
  await expect(getButton(adminPage, ALERT_NAME)).toBeHidden();
  await openTab(adminPage, 'History');
  await getButton(adminPage, ALERT_NAME).first().tap();
  await expect(getText(adminPage, 'Ben Okafor checked the door')).toBeVisible();
  await checkScreen(adminPage, 'alert-detail-acknowledged');
  expect(await listReceivedPushes(adminPage)).toHaveLength(1);

  environment.clock.advanceTime(ALERT_MERGE_WINDOW_MS);
  await cycleDoor(building);
  await expect(getBanner(adminPage)).toBeVisible();
});

test('shows an alert once when its push arrives after the banner was dismissed', async ({
  environment,
  building,
  openRegisteredPhone,
}) => {
  const page = await openRegisteredPhone(building.admin);
  environment.pushSender.setBehavior('hang');
  await cycleDoor(building);
  await expect(getBanner(page)).toBeVisible();
  await checkScreen(page, 'alert-banner');
  await openTab(page, 'Settings');
  await checkScreen(page, 'alert-overlay');
  await pressButton(page, 'Dismiss alert');
  await openTab(page, 'Home');

  environment.pushSender.setBehavior('deliver');
  await waitForPush(page);
  await expect(getButton(page, ALERT_NAME)).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
  await checkScreen(page, 'alert-card');
});

test('opens an alert from above the enrolment sheet', async ({ building, openRegisteredPhone }) => {
  const page = await openRegisteredPhone(building.admin);
  await openTab(page, 'Tags');
  await pressButton(page, 'Add tag');
  await expect(getText(page, 'Hold the tag at the reader')).toBeVisible();
  await cycleDoor(building);

  await pressButton(getBanner(page), ALERT_NAME);
  await pressButton(page, ACKNOWLEDGE_LABEL);
  await expect(getText(page, 'Ada Novak checked the door')).toBeVisible();
});

test('alerts only the admin to a door left open', async ({ environment, building, resident, openRegisteredPhone }) => {
  const [adminPage, page] = await Promise.all([building.admin, resident].map(openRegisteredPhone));
  building.simulator.pressExitButton();
  building.simulator.openDoor();
  environment.clock.advanceTime(DOOR_OPEN_TIMEOUT_MS);

  await pressButton(getBanner(adminPage), /^Door left open/);
  await expect(getText(adminPage, 'Door open now')).toBeVisible();
  await openTab(page, 'History');
  await expect(getText(page, 'The door stood open for a minute.')).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
  expect(await listReceivedPushes(page)).toEqual([]);
});

test('catches up and reconnects after a server restart, with no gateway', async ({
  environment,
  building,
  openPhone,
}) => {
  const frameTypes = [];
  const page = await openPhone(building.admin, {
    preparePage: async (newPage) =>
      newPage.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) => frameTypes.push(JSON.parse(payload).type)),
      ),
  });
  await openTab(page, 'Settings');
  await expect(getText(page, 'Alerts reach this phone')).toBeVisible();

  // The unit reports to a process at another address, which the phone cannot reach.
  building.simulator.stop();
  await environment.stopServers();
  const otherServer = await environment.startServer({ pushSender: null });
  const simulator = await environment.startSimulator(building, otherServer.url);
  await cycleDoor({ ...building, simulator });
  simulator.stop();
  frameTypes.length = 0;
  await environment.restartServer({ pushSender: null });

  await pressButton(page, 'Dismiss alert');
  await expect.poll(() => frameTypes).toContain('ready');
  expect(frameTypes).not.toContain('alert');

  environment.clock.advanceTime(ALERT_MERGE_WINDOW_MS);
  building.simulator.start();
  await cycleDoor(building);
  await expect(getBanner(page)).toBeVisible();
  await expect.poll(() => frameTypes).toContain('alert');
});

test("shows Alert detail's error, offline, loading and unavailable states", async ({ environment, openPhone }) => {
  const building = await environment.createBuilding({ label: `Courtyard entrance ${'Långholmsgatan'.repeat(5)}` });
  await cycleDoor(building);
  const page = await openPhone(building.admin);
  await expect(getButton(page, ALERT_NAME)).toBeVisible();

  let restoreNetwork = await interceptApi(page, answerWithServerError);
  await pressButton(page, ALERT_NAME);
  await expect(getHeading(page, "Couldn't load this")).toBeVisible();
  await checkScreen(page, 'alert-detail-error');
  await restoreNetwork();

  restoreNetwork = await interceptApi(page, (route) => route.abort());
  await page.reload();
  await expect(getHeading(page, 'No connection')).toBeVisible();
  await checkScreen(page, 'alert-detail-offline');
  await restoreNetwork();

  restoreNetwork = await holdApiRequests(page);
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await checkScreen(page, 'alert-detail-loading');
  await restoreNetwork();
  await expect(getButton(page, ACKNOWLEDGE_LABEL)).toBeEnabled();
  await checkScreen(page, 'alert-detail-long-label');

  await page.goto(`/alert/not-an-id?unitId=${building.unitId}`);
  await expect(getHeading(page, "This alert isn't available")).toBeVisible();
  await checkScreen(page, 'alert-detail-unavailable');
  await pressButton(page, 'Go to Home');
  await expect(getButton(page, 'Open door')).toBeVisible();
});
