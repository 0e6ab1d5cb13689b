import { FakePushService } from '@foyerkey/dev-mobile/fake-push-service';
import { createMembership, createUser } from '@foyerkey/dev-mobile/testing/fixtures';
import { advanceTime, pressButton, renderApp } from '@foyerkey/dev-mobile/testing/render-app';
import { POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { screen } from '@testing-library/react-native';

let pushService: FakePushService;

function queryReason() {
  return screen.queryByText(/^So you know at once/);
}

beforeEach(() => {
  // Android can prompt again after a first refusal.
  pushService = new FakePushService({ permission: 'requestable', promptResult: 'requestable' });
});

it.each([
  ['Allow', 1],
  ['Not now', 0],
])('gives the reason after approval, and does not ask again after %s', async (label, expectedPromptCount) => {
  const server = await renderApp({ pushService, memberships: [createMembership({ status: 'pending' })] });
  expect(queryReason()).toBeNull();

  server.memberships = [createMembership()];
  await advanceTime(POLL_INTERVAL_MS);
  expect(queryReason()).toBeVisible();

  await pressButton(label);
  expect(queryReason()).toBeNull();
  expect(pushService.record.promptCount).toBe(expectedPromptCount);
});

it.each([
  ['the server has no gateway', { pushStatus: 'no_gateway' }],
  ['alerts are off', { user: createUser({ alertsEnabled: false }) }],
])('does not ask while %s', async (_description, serverState) => {
  await renderApp({ pushService, ...serverState });

  expect(screen.getByRole('button', { name: 'Open door' })).toBeVisible();
  expect(queryReason()).toBeNull();
});
