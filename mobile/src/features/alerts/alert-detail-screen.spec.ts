import { randomUUID } from 'node:crypto';
import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { createEvent, createMembership, UNIT_ID } from '@foyerkey/dev-mobile/testing/fixtures';
import { advanceTime, pressButton, renderApp } from '@foyerkey/dev-mobile/testing/render-app';
import { POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { screen } from '@testing-library/react-native';

const ACKNOWLEDGE_LABEL = "I've checked the door";
const event = createEvent({ type: 'unauthorised_entry', occurredAt: new Date(2024, 2, 5, 11, 20, 36).toISOString() });

function createDetail(eventOverrides = {}, overrides = {}) {
  return { event: { ...event, ...eventOverrides }, mergedCount: 1, precedingEvents: [], ...overrides };
}

function renderAlert(response, unitId = UNIT_ID) {
  fakeApi.setHandler('getEvent', response);
  return renderApp({ url: `/alert/${event.id}?unitId=${unitId}` });
}

it('shows the kind, unit, time, merged count and preceding events of a delayed alert', async () => {
  const precedingEvents = [
    createEvent({ type: 'tag_denied', occurredAt: new Date(2024, 2, 5, 11, 20, 29).toISOString() }),
    createEvent({ actorName: 'Ben Okafor', occurredAt: new Date(2024, 2, 4, 10, 15).toISOString() }),
  ];
  await renderAlert(createDetail({ meta: { isDelayed: true } }, { mergedCount: 3, precedingEvents }));

  const expectedTexts = [
    'Unauthorised entry',
    'Front door',
    /^5 Mar 2024 at 11:20:36/,
    /The unit reported this later/,
    '3 alerts merged into one',
    'An unknown tag was refused.',
    /^11:20:29/,
    /^4 Mar 2024 at 10:15/,
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeVisible();
});

it("follows the door's state, and disables acknowledging while offline", async () => {
  const server = await renderAlert(createDetail());
  server.memberships = [createMembership({ unit: { doorState: 'open' } })];
  await advanceTime(POLL_INTERVAL_MS);
  expect(screen.getByText('Door open now')).toBeVisible();

  fakeApi.isReachable = false;
  await advanceTime(POLL_INTERVAL_MS);
  expect(screen.getByText('Door state unknown')).toBeVisible();
  expect(screen.getByRole('button', { name: ACKNOWLEDGE_LABEL })).toBeDisabled();
});

it('offers Retry after a failed acknowledgement, then names whoever was first', async () => {
  await renderAlert(createDetail());
  fakeApi.setHandler('acknowledgeAlert', createErrorResponse('service_unavailable'));
  await pressButton(ACKNOWLEDGE_LABEL);
  expect(screen.getByText('Nobody has checked yet')).toBeVisible();

  const acknowledgedDetail = createDetail({ acknowledgedAt: event.occurredAt, acknowledgedByName: 'Ben Okafor' });
  for (const routeName of ['acknowledgeAlert', 'getEvent']) fakeApi.setHandler(routeName, acknowledgedDetail);
  await pressButton('Retry');
  expect(screen.getByText('Ben Okafor checked the door')).toBeVisible();
  expect(screen.queryByRole('button', { name: ACKNOWLEDGE_LABEL })).toBeNull();
  expect(fakeApi.listRequests('acknowledgeAlert')[1].params).toEqual({ eventId: event.id });
});

it('loads the alert on Try again after a 5xx', async () => {
  await renderAlert(createErrorResponse('internal_error'));
  fakeApi.setHandler('getEvent', createDetail());
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: ACKNOWLEDGE_LABEL })).toBeEnabled();
});

it.each([
  ['an unknown event', createErrorResponse('not_found'), UNIT_ID],
  ['an event that is not an alert', createDetail({ type: 'remote_open' }), UNIT_ID],
  ["another unit's event", createDetail({ unitId: randomUUID() }), UNIT_ID],
  ['a unit without a membership', createDetail(), randomUUID()],
])('leads back to Home from a link to %s', async (_description, response, unitId) => {
  await renderAlert(response, unitId);
  expect(screen.getByText("This alert isn't available")).toBeVisible();

  await pressButton('Go to Home');
  expect(screen.getByRole('button', { name: 'Open door' })).toBeVisible();
});
