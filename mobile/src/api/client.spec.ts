import { createErrorResponse, FakeResponse, fakeApi, waitForever } from '@foyerkey/dev-mobile/testing/fake-api';
import { createUser } from '@foyerkey/dev-mobile/testing/fixtures';
import { routes } from '@foyerkey/protocol';
import { onlineManager } from '@tanstack/react-query';
import { isRefusal } from './api-error';
import { callRoute } from './client';
import { getSession, startSession } from './session-store';

beforeEach(() => startSession({ sessionToken: 'first', user: createUser() }));

it.each([
  ['a body that fails its schema', { user: null }],
  ["a captive portal's page", new FakeResponse(200, '<html>')],
  ["a proxy's 502", new FakeResponse(502, 'Bad Gateway')],
  ["a proxy's 404", new FakeResponse(404, 'Not Found')],
])('rejects %s as invalid_response, which is no refusal', async (_description, response) => {
  fakeApi.setHandler('getMe', response);
  const error = await callRoute(routes.getMe, {}).catch((reason) => reason);

  expect(error.code).toBe('invalid_response');
  expect(isRefusal(error)).toBe(false);
});

it.each(['forbidden', 'invalid_password', 'not_found', 'internal_error', 'service_unavailable'])(
  'keeps the session after %s',
  async (code) => {
    fakeApi.setHandler('getMe', createErrorResponse(code));

    await expect(callRoute(routes.getMe, {})).rejects.toMatchObject({ code });
    expect(getSession()).not.toBeNull();
  },
);

it('sends no token to a public route, and keeps the session after its 401', async () => {
  fakeApi.setHandler('logIn', createErrorResponse('invalid_credentials'));

  await expect(callRoute(routes.logIn, { body: { email: 'ada@example.com', password: 'x' } })).rejects.toThrow();
  expect(fakeApi.listRequests('logIn')[0].authorization).toBeUndefined();
  expect(getSession()).not.toBeNull();
});

it("ignores a late 401 for an earlier session's request", async () => {
  fakeApi.setHandler('getMe', createErrorResponse('unauthenticated'));
  const request = callRoute(routes.getMe, {});
  startSession({ sessionToken: 'second', user: createUser() });

  await expect(request).rejects.toThrow();
  expect(getSession().token).toBe('second');
});

it.each([
  [false, 'no other request'],
  [true, 'another request'],
])('sets online to %s after a timeout during which %s was answered', async (isAnswered) => {
  fakeApi.setHandler('getMe', waitForever);
  const error = callRoute(routes.getMe, {}).catch((reason) => reason);
  if (isAnswered) await callRoute(routes.getHealth, {});
  await jest.runAllTimersAsync();

  expect((await error).code).toBe('no_response');
  expect(onlineManager.isOnline()).toBe(isAnswered);
});
