import { FakePushService } from '@foyerkey/dev-mobile/fake-push-service';
import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { UNIT_ID } from '@foyerkey/dev-mobile/testing/fixtures';
import { advanceTime, changeAppState, pressButton, renderApp } from '@foyerkey/dev-mobile/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

const SWITCH_VALUE_PROP = Platform.select({ ios: 'value', android: 'on' });
const READY_TEXT = 'Alerts reach this phone';
const TEST_ALERT_NAME = /^Send a test alert/;

async function renderSettings(permission = 'granted', pushStatus = 'ready') {
  const pushService = new FakePushService({ permission });
  return { pushService, server: await renderApp({ url: '/settings', pushService, pushStatus }) };
}

function getToggle() {
  return screen.getByLabelText('Door alerts');
}

it('reverts the toggle after a failed save, and saves it on Retry', async () => {
  const { server } = await renderSettings();
  fakeApi.setHandler('updateMe', createErrorResponse('service_unavailable'));
  fireEvent(getToggle(), 'valueChange', false);
  await advanceTime();
  expect(getToggle()).toHaveProp(SWITCH_VALUE_PROP, true);

  fakeApi.setHandler('updateMe', ({ body }) => ({ user: Object.assign(server.user, body) }));
  await pressButton('Retry');
  expect(getToggle()).toHaveProp(SWITCH_VALUE_PROP, false);
  expect(screen.getByText('Alerts are off on all your phones')).toBeVisible();
});

it.each([
  ['requestable', 'ready', /needs your permission/],
  ['denied', 'ready', /turned off in this phone's settings/],
  ['denied', 'no_token', /turned off in this phone's settings/],
  ['granted', 'no_token', /couldn't be registered/],
  ['granted', 'no_gateway', /isn't set up to send notifications/],
  ['denied', 'no_gateway', /isn't set up to send notifications/],
  ['unsupported', 'no_token', /Use the phone app/],
])('names the cause for permission %s and pushStatus %s', async (permission, pushStatus, expectedText) => {
  await renderSettings(permission, pushStatus);

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.queryByText(READY_TEXT)).toBeNull();
  expect(screen.getByRole('button', { name: TEST_ALERT_NAME })).toBeDisabled();
});

it("opens the system's settings, and reads the permission again on return", async () => {
  const { pushService } = await renderSettings('denied');
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await changeAppState('background');
  pushService.options.permission = 'granted';
  await changeAppState('active');
  expect(screen.getByText(READY_TEXT)).toBeVisible();
});

it('reports a test alert as arrived when its push overtakes the response', async () => {
  const { pushService } = await renderSettings();
  fakeApi.setHandler('sendTestAlert', () => pushService.receivePush({ type: 'test_alert', unitId: UNIT_ID }));
  await pressButton(TEST_ALERT_NAME);
  expect(screen.getByText('The test alert arrived.')).toBeVisible();

  fakeApi.setHandler('sendTestAlert');
  await pressButton(TEST_ALERT_NAME);
  expect(screen.getByText(/^Sent\./)).toBeVisible();
});

it('corrects the status when the test alert gets push_unavailable', async () => {
  const { server } = await renderSettings();
  server.pushStatus = 'no_token';
  fakeApi.setHandler('sendTestAlert', createErrorResponse('push_unavailable'));
  await pressButton(TEST_ALERT_NAME);

  expect(screen.getByText("The test alert couldn't be sent.")).toBeVisible();
  expect(screen.queryByText(READY_TEXT)).toBeNull();
});
