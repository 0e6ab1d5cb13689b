import { fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { createMembership, UNIT_ID } from '@foyerkey/dev-mobile/testing/fixtures';
import {
  advanceTime,
  deliverFrame,
  pressButton,
  renderApp,
  type ServerState,
} from '@foyerkey/dev-mobile/testing/render-app';
import { POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

let server: ServerState;

beforeEach(async () => {
  server = await renderApp({ memberships: [createMembership({ status: 'pending' })] });
});

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}

it("shows the request and asks for none of the unit's data", () => {
  for (const text of ['Front door', '482 913', '12B', /^Today at/]) expect(screen.getByText(text)).toBeVisible();
  expect(screen.queryByText('Open door')).toBeNull();
  expect(fakeApi.listRequests('getUnitSummary')).toEqual([]);
});

it.each([
  ['the next poll', () => advanceTime(POLL_INTERVAL_MS)],
  ['an invalidate frame', () => deliverFrame({ type: 'invalidate', unitId: UNIT_ID, resource: 'me' })],
  ['pull-to-refresh', pullToRefresh],
])('moves to Home on %s after approval', async (_description, triggerRefresh) => {
  server.memberships = [createMembership()];
  await triggerRefresh();

  expect(screen.getByRole('button', { name: 'Open door' })).toBeEnabled();
});

it('keeps the refresh spinner from the gesture until the response', async () => {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);

  await advanceTime();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

it('offers Scan another, and no cancellation, after a rejection', async () => {
  server.memberships[0].status = 'rejected';
  await advanceTime(POLL_INTERVAL_MS);
  expect(screen.queryByText('Cancel request')).toBeNull();

  await pressButton('Scan another');
  expect(screen.getByTestId('camera')).toBeVisible();
});

it('cancels the request without a lost-access notice', async () => {
  fakeApi.setHandler('deleteMembership', () => void server.memberships.pop());
  await pressButton('Cancel request');
  await pressButton('Cancel request');

  expect(screen.getByRole('heading', { name: 'Link device' })).toBeVisible();
  expect(screen.queryByText(/has ended/)).toBeNull();
});

it('reaches Sign out and Delete account', async () => {
  await pressButton('Settings');

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeEnabled();
});
