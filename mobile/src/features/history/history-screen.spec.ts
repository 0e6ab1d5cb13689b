import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { createEvent, UNIT_ID } from '@foyerkey/dev-mobile/testing/fixtures';
import {
  advanceTime,
  deliverFrame,
  pressButton,
  readStorage,
  renderApp,
} from '@foyerkey/dev-mobile/testing/render-app';
import { POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { fireEvent, screen } from '@testing-library/react-native';

function renderHistory(events) {
  fakeApi.setHandler('listEvents', { events, nextCursor: null });
  return renderApp({ url: '/history' });
}

async function selectFilter(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

it('shows the empty state, then an event announced by the channel', async () => {
  const events = [];
  await renderHistory(events);
  expect(screen.getByText('No events yet.')).toBeVisible();

  events.push(createEvent({ actorName: 'Ben Okafor' }));
  await deliverFrame({ type: 'invalidate', unitId: UNIT_ID, resource: 'events' });
  expect(screen.getByText('Ben Okafor opened the door.')).toBeVisible();
});

it('shows a new event at the next poll when the channel is down', async () => {
  const events = [];
  const server = await renderHistory(events);
  server.summary.lastEvent = createEvent({ type: 'unit_online' });
  events.push(server.summary.lastEvent);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('Unit back online')).toBeVisible();
});

it("groups by the phone's calendar day", async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 12));
  const times = [
    new Date(2027, 0, 8, 0, 1),
    new Date(2027, 0, 7, 23, 59),
    new Date(2027, 0, 7, 1),
    new Date(2027, 0, 4),
    new Date(2026, 11, 31),
  ];
  await renderHistory(times.map((time) => createEvent({ occurredAt: time.toISOString() })));

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'History',
    'Today',
    'Yesterday',
    'Mon 4 Jan',
    '31 Dec 2026',
  ]);
});

it("shows an event's details", async () => {
  await renderHistory([createEvent({ type: 'tag_denied', maskedUid: '••••••C3', meta: { isDelayed: true } })]);
  await pressButton(/Tag denied/);

  expect(screen.getByText('••••••C3')).toBeVisible();
  expect(screen.getByText(/reported this later/)).toBeVisible();
});

it('requests each filter', async () => {
  await renderHistory([]);
  for (const name of ['Opens', 'Denied', 'Alerts']) {
    await selectFilter(name);
    expect(fakeApi.listRequests('listEvents').at(-1).query.type).toBe(name.toLowerCase());
  }
});

it('filters the stored events while offline', async () => {
  await renderHistory([createEvent(), createEvent({ type: 'tag_denied' })]);
  fakeApi.isReachable = false;
  await selectFilter('Denied');

  expect(screen.getByText('Tag denied')).toBeVisible();
  expect(screen.queryByText('Opened by phone')).toBeNull();
});

it('stores the first page before History is ever opened', async () => {
  fakeApi.setHandler('listEvents', { events: [createEvent({ actorName: 'Ben Okafor' })], nextCursor: null });
  await renderApp();

  expect(await readStorage()).toContain('Ben Okafor');
});

it('follows the cursor, and stores at most four pages', async () => {
  fakeApi.setHandler('listEvents', ({ query: { cursor = '1' } }) => ({
    events: [createEvent({ actorName: `Page ${cursor}` })],
    nextCursor: String(Number(cursor) + 1),
  }));
  await renderApp({ url: '/history' });
  for (let pageCount = 1; pageCount < 6; pageCount++) await pressButton('Load older events');

  expect(screen.getByText('Page 6 opened the door.')).toBeVisible();
  expect((await readStorage()).match(/Page \d/g)).toEqual(['Page 1', 'Page 2', 'Page 3', 'Page 4']);
});

it('shows an error state that can be retried', async () => {
  fakeApi.setHandler('listEvents', createErrorResponse('internal_error'));
  await renderApp({ url: '/history' });
  fakeApi.setHandler('listEvents', { events: [], nextCursor: null });
  await pressButton('Try again');

  expect(screen.getByText('No events yet.')).toBeVisible();
});
