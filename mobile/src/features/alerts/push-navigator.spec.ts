import { randomUUID } from 'node:crypto';
import { FakePushService } from '@foyerkey/dev-mobile/fake-push-service';
import { fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { createEvent, createMembership, UNIT_ID } from '@foyerkey/dev-mobile/testing/fixtures';
import { advanceTime, deliverFrame, pressButton, renderApp } from '@foyerkey/dev-mobile/testing/render-app';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { startSession } from '../../api/session-store';
import { isUnitSelected } from '../units/unit-store';

const garage = createMembership({ unitId: randomUUID(), role: 'admin', unit: { label: 'Garage' } });
const memberships = [createMembership(), garage];
const event = createEvent({ type: 'unauthorised_entry', unitId: garage.unitId });
const alertPush = { type: event.type, unitId: event.unitId, eventId: event.id };

let pushService: FakePushService;

async function tapPush(data) {
  act(() => pushService.openPush(data));
  await advanceTime();
}

async function expectAlertAboveHome() {
  expect(screen.getByRole('heading', { name: 'Unauthorised entry' })).toBeVisible();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Garage, change unit' })).toBeVisible();
}

beforeEach(() => {
  pushService = new FakePushService();
  fakeApi.setHandler('getEvent', { event, mergedCount: 1, precedingEvents: [] });
});

it('opens Alert detail once for repeated taps, and shows no banner for that alert', async () => {
  await renderApp({ pushService, memberships });
  await tapPush(alertPush);
  await tapPush(alertPush);
  await deliverFrame({ type: 'alert', event });

  expect(screen.queryByTestId('alert-banner')).toBeNull();
  await expectAlertAboveHome();
});

it.each([true, false])('opens the push that launched the app, with isSignedIn %s at launch', async (isSignedIn) => {
  pushService.options.launchPush = alertPush;
  const { user } = await renderApp({ pushService, memberships, isSignedIn });
  if (!isSignedIn) act(() => startSession({ sessionToken: 'new-token', user }));
  await advanceTime();

  await expectAlertAboveHome();
});

it('waits for /me when the cached memberships predate the approval', async () => {
  const server = await renderApp({ pushService, memberships: [{ ...garage, status: 'pending' }] });
  server.memberships = [garage];
  await tapPush(alertPush);

  await expectAlertAboveHome();
});

it.each([
  ['member_request', '/home', 'Members'],
  ['tag_review', '/change-password', 'Tags'],
  ['test_alert', '/history', 'Settings'],
])('opens the tab of a %s push from %s', async (type, url, expectedHeading) => {
  await renderApp({ pushService, memberships, url });
  await tapPush({ type, unitId: garage.unitId });

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  expect(isUnitSelected(garage.unitId)).toBe(true);
  expect(router.canDismiss()).toBe(false);
});

it.each([
  ["That notification is for a unit that you don't have access to.", alertPush],
  ["You're not the administrator of Front door.", { type: 'member_request', unitId: UNIT_ID }],
])('stays on Home and says: %s', async (expectedText, data) => {
  await renderApp({ pushService });
  await tapPush(data);

  expect(screen.getByTestId('toast')).toHaveTextContent(expectedText);
  expect(screen.getByRole('button', { name: 'Open door' })).toBeVisible();
});
