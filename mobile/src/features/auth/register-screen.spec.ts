import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { createUser } from '@foyerkey/dev-mobile/testing/fixtures';
import { fillFields, pressButton, renderApp } from '@foyerkey/dev-mobile/testing/render-app';
import { screen } from '@testing-library/react-native';

beforeEach(async () => {
  await renderApp({ isSignedIn: false, memberships: [] });
  await pressButton('Create account');
  await fillFields({ 'Display name': 'Ada Novak', 'E-mail': 'ada@example.com', Password: '12345678' });
});

it.each([
  [{ 'Display name': '   ' }, 'Fill in this field.'],
  [{ 'Display name': 'x'.repeat(101) }, 'Use at most 100 characters.'],
  [{ 'Display name': 'A\0' }, /a character that can't be saved/],
  [{ 'E-mail': 'ada@example' }, 'Enter an e-mail address like name@example.com.'],
  [{ Password: '🔑🔑🔑🔑' }, 'Use at least 8 characters.'],
])('refuses %j at the field', async (fields, expectedMessage) => {
  await fillFields(fields);
  await pressButton('Create account');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(fakeApi.listRequests('registerUser')).toEqual([]);
});

it('shows email_already_registered at the field', async () => {
  fakeApi.setHandler('registerUser', createErrorResponse('email_already_registered'));
  await pressButton('Create account');

  expect(screen.getByText(/already has an account/)).toBeVisible();
});

it('leads to Link Device', async () => {
  fakeApi.setHandler('registerUser', { sessionToken: 'token', user: createUser() });
  await pressButton('Create account');

  expect(screen.getByRole('heading', { name: 'Link device' })).toBeVisible();
});

it('asks before discarding the input', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ada Novak');

  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
