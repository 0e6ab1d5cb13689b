import { FakePushService } from '@foyerkey/dev-mobile/fake-push-service';
import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { createMembership } from '@foyerkey/dev-mobile/testing/fixtures';
import { advanceTime, renderApp } from '@foyerkey/dev-mobile/testing/render-app';
import { POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { act, screen } from '@testing-library/react-native';
import { endSession, startSession } from '../../api/session-store';
import { REGISTRATION_RETRY_INTERVAL_MS } from './use-push-registration';

let pushService: FakePushService;

function listRegisteredTokens() {
  return fakeApi.listRequests('registerPushToken').map(({ body }) => body.pushToken);
}

beforeEach(() => {
  pushService = new FakePushService({ token: 'token-1' });
  fakeApi.setHandler('registerPushToken');
});

it('registers once per session, already while the user waits for approval', async () => {
  const memberships = [createMembership({ status: 'pending' })];
  const { user } = await renderApp({ pushService, memberships, isSignedIn: false });
  for (const sessionToken of ['first', 'second']) {
    act(() => startSession({ sessionToken, user }));
    await advanceTime();
    await advanceTime(REGISTRATION_RETRY_INTERVAL_MS);
    act(() => endSession('signed_out'));
    await advanceTime();
  }

  const body = { pushToken: 'token-1', platform: 'web', deviceName: 'FakePushService' };
  expect(fakeApi.listRequests('registerPushToken')).toMatchObject([
    { body, authorization: 'Bearer first' },
    { body, authorization: 'Bearer second' },
  ]);
});

it('registers a replaced token', async () => {
  await renderApp({ pushService });
  act(() => pushService.replaceToken('token-2'));
  await advanceTime();

  expect(listRegisteredTokens()).toEqual(['token-1', 'token-2']);
});

it('registers again when pushStatus becomes no_token, then only at the retry interval', async () => {
  const server = await renderApp({ pushService });
  server.pushStatus = 'no_token';
  await advanceTime(POLL_INTERVAL_MS);
  expect(listRegisteredTokens()).toHaveLength(2);

  await advanceTime(REGISTRATION_RETRY_INTERVAL_MS);
  expect(listRegisteredTokens()).toHaveLength(3);
});

it('retries a failed registration without a toast, though the server holds an older token', async () => {
  fakeApi.setHandler('registerPushToken', createErrorResponse('service_unavailable'));
  await renderApp({ pushService });
  expect(screen.queryByTestId('toast')).toBeNull();

  fakeApi.setHandler('registerPushToken');
  await advanceTime(3 * REGISTRATION_RETRY_INTERVAL_MS);
  expect(listRegisteredTokens()).toHaveLength(2);
});
