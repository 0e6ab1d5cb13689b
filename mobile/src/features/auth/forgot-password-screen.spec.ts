import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { fillFields, pressButton, renderApp } from '@foyerkey/dev-mobile/testing/render-app';
import { screen } from '@testing-library/react-native';

it('shows invalid_reset_code at the field, and returns to Welcome after a reset', async () => {
  await renderApp({ isSignedIn: false });
  await pressButton('Forgot password?');
  await fillFields({ 'E-mail': 'ada@example.com', 'Reset code': 'abcd efgh-1234', 'New password': 'new password' });
  fakeApi.setHandler('resetPassword', createErrorResponse('invalid_reset_code'));
  await pressButton('Set new password');
  expect(screen.getByText(/This code doesn't match/)).toBeVisible();

  fakeApi.setHandler('resetPassword');
  await pressButton('Set new password');
  expect(fakeApi.listRequests('resetPassword')[1].body.resetCode).toBe('ABCDEFGH1234');
  expect(screen.getByText('Password changed.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
