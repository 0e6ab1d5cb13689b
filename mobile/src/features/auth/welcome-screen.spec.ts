import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { createMembership, createUser } from '@foyerkey/dev-mobile/testing/fixtures';
import { advanceTime, fillFields, pressButton, renderApp } from '@foyerkey/dev-mobile/testing/render-app';
import { POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { fireEvent, screen } from '@testing-library/react-native';

async function submitCredentials(response = { sessionToken: 'new-token', user: createUser() }) {
  fakeApi.setHandler('logIn', response);
  await fillFields({ 'E-mail': ' Ada@Example.com ', Password: ' secret ' });
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime();
}

it.each([
  ['an approved membership', [createMembership()], 'Open door'],
  ['a pending request', [createMembership({ status: 'pending' })], 'Waiting for approval'],
  ['a rejected request', [createMembership({ status: 'rejected' })], 'Rejected'],
  ['no membership', [], 'Link device'],
])('routes a user with %s after sign-in', async (_description, memberships, expectedText) => {
  await renderApp({ isSignedIn: false, memberships });
  await submitCredentials();

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(fakeApi.listRequests('logIn')[0].body).toEqual({ email: 'ada@example.com', password: ' secret ' });
  expect(fakeApi.listRequests('getMe')[0].authorization).toBe('Bearer new-token');
});

it('shows invalid_credentials at the field and keeps the input', async () => {
  await renderApp({ isSignedIn: false });
  await submitCredentials(createErrorResponse('invalid_credentials'));

  expect(screen.getByText('Wrong e-mail or password.')).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(' secret ');
  expect(screen.queryByText("You've been signed out")).toBeNull();
});

it('offers Retry after a 5xx', async () => {
  await renderApp({ isSignedIn: false });
  await submitCredentials(createErrorResponse('service_unavailable'));
  fakeApi.setHandler('logIn', { sessionToken: 'new-token', user: createUser() });
  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Open door' })).toBeEnabled();
});

it('shows Welcome with an explanation after a 401', async () => {
  await renderApp();
  fakeApi.setHandler('getMe', createErrorResponse('unauthenticated'));
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText("You've been signed out")).toBeVisible();
});

it('withdraws Retry once the form is submitted again', async () => {
  await renderApp({ isSignedIn: false, memberships: [] });
  await submitCredentials(createErrorResponse('service_unavailable'));
  await submitCredentials();

  expect(screen.queryByText('Retry')).toBeNull();
});
