import { ALERT_MERGE_WINDOW_MS, routes } from '@foyerkey/protocol';
import { cycleDoor, getBanner, listAlerts, setLaunchOptions, tapPush, test, waitForPush } from './support/alerts';
import { expect } from './support/fixtures';
import { getButton, getHeading, getTab, getText, openTab, pressButton, signIn } from './support/phone';

test("opens another unit's Alert detail from a cold start, and links to its History", async ({
  environment,
  resident,
  openRegisteredPhone,
}) => {
  const page = await openRegisteredPhone(resident);
  const garage = await environment.createBuilding({ user: resident, label: 'Garage' });
  await cycleDoor(garage);
  await setLaunchOptions(page, { launchPush: await waitForPush(page) });
  await page.reload();

  await expect(getHeading(page, 'Unauthorised entry')).toBeVisible();
  await expect(getText(page, 'Garage')).toBeVisible();
  await expect(getBanner(page)).toBeHidden();

  await pressButton(page, 'View History');
  await expect(getHeading(page, 'History')).toBeVisible();
  await expect(getText(page, 'Garage')).toBeVisible();
  await expect(getButton(page, /^Unauthorised entry/)).toBeVisible();
});

test('opens Alert detail after signing in, above Home', async ({ building, resident, openPushPhone }) => {
  await cycleDoor(building);
  const [{ type, unitId, id: eventId }] = await listAlerts(building);
  const page = await openPushPhone(undefined, { launchPush: { type, unitId, eventId } });
  await signIn(page, resident);

  await expect(getHeading(page, 'Unauthorised entry')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Open door')).toBeVisible();
});

const ADMIN_PUSH_CAUSES = {
  Members: ({ environment, garage }) => environment.claimUnit(garage),
  Tags: ({ holder }) => holder.api.callRoute(routes.deleteMe, {}),
};

for (const [tabName, causePush] of Object.entries(ADMIN_PUSH_CAUSES)) {
  test(`opens ${tabName} of the admin's unit from its push, while a resident's unit is selected`, async ({
    environment,
    resident,
    openRegisteredPhone,
  }) => {
    const garage = await environment.createBuilding({ user: resident, label: 'Garage' });
    const holder = await environment.addMember(garage);
    await environment.enrolTag(garage, '04A1B2C3', 'Blue fob', holder.id);
    environment.clock.advanceTime(ALERT_MERGE_WINDOW_MS);
    const page = await openRegisteredPhone(resident);
    await expect(getTab(page, tabName)).toBeHidden();

    await causePush({ environment, garage, holder });
    await tapPush(page, await waitForPush(page));

    await expect(getHeading(page, tabName)).toBeVisible();
    await expect(getTab(page, `${tabName}, 1 to review`)).toBeVisible();
    await openTab(page, 'Home');
    await expect(getButton(page, 'Garage, change unit')).toBeVisible();
  });
}
