import { routes } from '@foyerkey/protocol';
import { test } from './support/alerts';
import { checkScreen } from './support/check-screen';
import { expect } from './support/fixtures';
import { getButton, getText, getToast, openTab, pressButton } from './support/phone';

const READY_TEXT = 'Alerts reach this phone';
const TEST_ALERT_NAME = /^Send a test alert/;

test('asks for the notification permission with a reason once the user is approved', async ({
  environment,
  building,
  openPushPhone,
}) => {
  const { membershipId, ...user } = await environment.claimUnit(building);
  const page = await openPushPhone(user, { permission: 'requestable' });
  await expect(getText(page, 'Waiting for approval')).toBeVisible();
  await building.admin.api.callRoute(routes.approveMembership, { params: { membershipId } });

  await expect(getText(page, /^So you know at once/)).toBeVisible();
  await checkScreen(page, 'permission-card');
  expect(await page.evaluate(() => fakePushService.record.promptCount)).toBe(0);

  await pressButton(page, 'Not now');
  await page.reload();
  await openTab(page, 'Settings');
  await expect(getText(page, /needs your permission/)).toBeVisible();
  await expect(page.getByText('Allow notifications?')).toHaveCount(0);
  await checkScreen(page, 'alert-settings-requestable');
  await pressButton(page, 'Allow notifications');
  await expect(getText(page, READY_TEXT)).toBeVisible();
});

test("sends a test alert to this phone alone, and reports the gateway's failure", async ({
  environment,
  resident,
  openRegisteredPhone,
}) => {
  const otherSession = await environment.createSession(resident);
  await otherSession.api.callRoute(routes.registerPushToken, { body: { pushToken: 'other-phone', platform: 'ios' } });
  const page = await openRegisteredPhone(resident);
  await openTab(page, 'Settings');
  environment.pushSender.setBehavior('fail');
  await pressButton(page, TEST_ALERT_NAME);
  await expect(getToast(page)).toContainText("The test alert couldn't be sent.");

  environment.pushSender.setBehavior('deliver');
  await pressButton(page, 'Retry');
  await expect(getText(page, 'The test alert arrived.')).toBeVisible();
  expect(environment.pushSender.sends).toMatchObject([{ token: resident.id, payload: { title: 'Test alert' } }]);
  await checkScreen(page, 'alert-settings-ready');

  await getText(page, 'Door alerts').tap();
  await expect(getText(page, 'Alerts are off on all your phones')).toBeVisible();
  await checkScreen(page, 'alert-settings-off');
});

test('says when the permission is denied', async ({ resident, openPushPhone }) => {
  const page = await openPushPhone(resident, { permission: 'denied' });
  await openTab(page, 'Settings');

  await expect(getText(page, /turned off in this phone's settings/)).toBeVisible();
  await expect(getButton(page, TEST_ALERT_NAME)).toBeDisabled();
  await checkScreen(page, 'alert-settings-denied');
});

test('says when the phone has no token, and when the server has no gateway', async ({
  environment,
  building,
  openPushPhone,
}) => {
  const page = await openPushPhone(building.admin, { isRegistrationFailing: true });
  await openTab(page, 'Settings');
  await expect(getText(page, /couldn't be registered/)).toBeVisible();
  await checkScreen(page, 'alert-settings-no-token');

  // One task, so that the app's own retry cannot remove the button in between.
  await getButton(page, 'Try again').evaluate((button) => {
    fakePushService.options.isRegistrationFailing = false;
    button.click();
  });
  await expect(getText(page, READY_TEXT)).toBeVisible();

  await environment.restartServer({ pushSender: null });
  await expect(getText(page, /isn't set up to send notifications/)).toBeVisible();
  await checkScreen(page, 'alert-settings-no-gateway');
});
