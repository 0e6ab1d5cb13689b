import { randomUUID } from 'node:crypto';
import { FakePushService } from '@foyerkey/dev-mobile/fake-push-service';
import { fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import {
  createEvent,
  createMembership,
  createSummary,
  createUser,
  UNIT_ID,
} from '@foyerkey/dev-mobile/testing/fixtures';
import { advanceTime, deliverFrame, pressButton, renderApp } from '@foyerkey/dev-mobile/testing/render-app';
import { MINUTE_MS, POLL_INTERVAL_MS, SECOND_MS } from '@foyerkey/protocol';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { endSession, startSession } from '../../api/session-store';

function createAlert(ageMs = 0, overrides = {}) {
  return createEvent({
    type: 'unauthorised_entry',
    occurredAt: new Date(Date.now() - ageMs).toISOString(),
    ...overrides,
  });
}

function queryBanner() {
  return screen.queryByTestId('alert-banner');
}

async function reconnectWithAlert(server, unacknowledgedAlert) {
  server.summary = createSummary({ unacknowledgedAlert });
  await deliverFrame({ type: 'ready' });
}

it("shows and announces another unit's alert on any screen, until somebody acknowledges it", async () => {
  const garage = createMembership({ unitId: randomUUID(), unit: { label: 'Garage' } });
  const event = createAlert(0, { unitId: garage.unitId });
  await renderApp({ url: '/change-password', memberships: [createMembership(), garage] });
  await deliverFrame({ type: 'alert', event });
  await advanceTime(MINUTE_MS);
  expect(queryBanner()).toHaveTextContent(/^Unauthorised entryGarage/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Unauthorised entry, Garage');

  const acknowledgedEvent = { ...event, acknowledgedAt: event.occurredAt };
  fakeApi.setHandler('getEvent', { event: acknowledgedEvent, mergedCount: 1, precedingEvents: [] });
  await deliverFrame({ type: 'invalidate', unitId: garage.unitId, resource: 'events' });
  expect(queryBanner()).toBeNull();
});

it('shows an alert from its push alone while the server is unreachable', async () => {
  const pushService = new FakePushService();
  await renderApp({ pushService });
  fakeApi.isReachable = false;
  act(() => pushService.receivePush({ type: 'unauthorised_entry', unitId: UNIT_ID, eventId: randomUUID() }));
  await advanceTime();

  expect(queryBanner()).toHaveTextContent('Unauthorised entryFront door');
});

it("replaces a dismissed banner with Home's card, also when more alerts are merged", async () => {
  const server = await renderApp();
  const event = createAlert();
  await reconnectWithAlert(server, event);
  expect(queryBanner()).toContainElement(screen.getByText('Unauthorised entry'));

  await pressButton('Dismiss alert');
  await reconnectWithAlert(server, createAlert(0, { alertGroupId: event.id }));
  expect(queryBanner()).toBeNull();
  expect(screen.getByText('Unauthorised entry')).toBeVisible();
});

it('catches up by polling when no frame arrives', async () => {
  const server = await renderApp({ url: '/settings' });
  server.summary = createSummary({ unacknowledgedAlert: createAlert() });
  await advanceTime(POLL_INTERVAL_MS);

  expect(queryBanner()).toBeVisible();
});

it.each([
  ['that predates the launch', MINUTE_MS, true],
  ['while alerts are off', 0, false],
])("shows only Home's card for an alert %s", async (_description, ageMs, alertsEnabled) => {
  await reconnectWithAlert(await renderApp({ user: createUser({ alertsEnabled }) }), createAlert(ageMs));

  expect(queryBanner()).toBeNull();
  expect(screen.getByText('Unauthorised entry')).toBeVisible();
});

it('shows no banner for the older alert that an acknowledgement uncovers', async () => {
  const server = await renderApp();
  await advanceTime(2 * SECOND_MS);
  await reconnectWithAlert(server, createAlert());
  await pressButton('Dismiss alert');
  await reconnectWithAlert(server, createAlert(SECOND_MS));

  expect(queryBanner()).toBeNull();
});

it('removes the banner with the membership, and does not carry it into the next session', async () => {
  const server = await renderApp();
  await deliverFrame({ type: 'alert', event: createAlert() });
  server.memberships = [createMembership({ status: 'removed' })];
  await advanceTime(POLL_INTERVAL_MS);
  expect(queryBanner()).toBeNull();

  act(() => endSession('signed_out'));
  server.memberships = [createMembership()];
  act(() => startSession({ sessionToken: 'next-token', user: server.user }));
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Open door' })).toBeVisible();
  expect(queryBanner()).toBeNull();
});
