import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { FakeWebSocket } from '@foyerkey/dev-mobile/testing/fake-web-socket';
import { UNIT_ID } from '@foyerkey/dev-mobile/testing/fixtures';
import {
  advanceTime,
  changeAppState,
  deliverFrame,
  pressButton,
  renderApp,
} from '@foyerkey/dev-mobile/testing/render-app';
import { MINUTE_MS, POLL_INTERVAL_MS } from '@foyerkey/protocol';
import NetInfo from '@react-native-community/netinfo';
import { cleanupAsync, screen } from '@testing-library/react-native';

async function reportDisconnection() {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });
  await advanceTime();
}

it('disables Open door while the server is unreachable, and recovers by probing', async () => {
  await renderApp();
  fakeApi.isReachable = false;
  await reportDisconnection();
  expect(screen.getByText(/You're offline/)).toBeVisible();
  expect(screen.getByText('Door state unknown')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open door' })).toBeDisabled();

  fakeApi.isReachable = true;
  await advanceTime(2_000);
  expect(screen.queryByText(/You're offline/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Open door' })).toBeEnabled();
});

it('stays online when the system reports no network but the server answers', async () => {
  await renderApp();
  await reportDisconnection();

  expect(screen.queryByText(/You're offline/)).toBeNull();
});

it('stops polling and closes the channel in the background, and resumes both', async () => {
  await renderApp();
  await changeAppState('background');
  const countRequests = () => fakeApi.listRequests('getMe').length + fakeApi.listRequests('getUnitSummary').length;
  const requestCount = countRequests();
  await advanceTime(MINUTE_MS);
  expect(countRequests()).toBe(requestCount);

  await changeAppState('active');
  expect(countRequests()).toBe(requestCount + 2);
  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('polls and opens the channel after the root was unmounted in the background', async () => {
  await renderApp();
  await changeAppState('background');
  await cleanupAsync();

  const server = await renderApp();
  server.memberships[0].unit.doorState = 'open';
  await advanceTime(POLL_INTERVAL_MS);
  expect(screen.getByText('Door open')).toBeVisible();
  expect(FakeWebSocket.instances.at(-1).isClosed).toBe(false);
});

it.each([
  ['a 5xx', createErrorResponse('internal_error')],
  ['an invalid body', { user: 1 }],
])('raises one toast for a poll that keeps getting %s', async (_description, response) => {
  await renderApp();
  fakeApi.setHandler('getMe', response);
  await advanceTime(POLL_INTERVAL_MS);
  const requestCount = fakeApi.listRequests('getMe').length;
  await pressButton('Retry');
  expect(fakeApi.listRequests('getMe')).toHaveLength(requestCount + 1);
  expect(screen.getByText('Something went wrong.')).toBeVisible();

  await advanceTime(MINUTE_MS);
  expect(screen.queryByText('Something went wrong.')).toBeNull();
  expect(screen.getByRole('button', { name: 'Open door' })).toBeEnabled();
});

it('catches up when the channel connects', async () => {
  const server = await renderApp();
  server.memberships[0].unit.doorState = 'open';
  await deliverFrame({ type: 'ready' });

  expect(screen.getByText('Door open')).toBeVisible();
});

it('answers a burst of invalidations with one request', async () => {
  await renderApp();
  for (let frameIndex = 0; frameIndex < 100; frameIndex++) {
    FakeWebSocket.instances[0].deliverFrame({ type: 'invalidate', unitId: UNIT_ID, resource: 'events' });
  }
  await advanceTime();

  expect(fakeApi.listRequests('getUnitSummary')).toHaveLength(2);
});
