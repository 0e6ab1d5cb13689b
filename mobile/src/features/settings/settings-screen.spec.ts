import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { createMembership, createSummary, UNIT_ID } from '@foyerkey/dev-mobile/testing/fixtures';
import {
  advanceTime,
  fillFields,
  pressButton,
  readStorage,
  renderApp,
  SESSION_TOKEN,
} from '@foyerkey/dev-mobile/testing/render-app';
import { POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { screen } from '@testing-library/react-native';

function renderSettings(role = 'resident', summary = {}) {
  return renderApp({ url: '/settings', memberships: [createMembership({ role })], summary: createSummary(summary) });
}

async function submitDeletion(confirmation) {
  await fillFields({ 'Type DELETE to confirm': confirmation });
  await pressButton('Delete account');
}

it.each([
  ['12B', 'Apartment 12B'],
  ['Flat 3', 'Flat 3'],
])('shows apartmentNumber %s as %s', async (apartmentNumber, expectedText) => {
  await renderApp({ url: '/settings', memberships: [createMembership({ apartmentNumber })] });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('changes the display name', async () => {
  const server = await renderSettings();
  fakeApi.setHandler('updateMe', ({ body }) => ({ user: Object.assign(server.user, body) }));
  await pressButton(/Ada Novak/);
  await fillFields({ 'Display name': ' Ada Lind ' });
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Ada Lind/ })).toBeVisible();
  expect(screen.queryByText('Rename unit')).toBeNull();
});

it('stays on Settings when a save ends after its screen was left', async () => {
  const { user } = await renderSettings();
  fakeApi.setHandler('updateMe', () => new Promise((resolve) => setTimeout(resolve, 1_000, { user })));
  for (const name of [/Ada Novak/, 'Save', 'Back']) await pressButton(name);
  await advanceTime(1_000);

  expect(screen.getByText('Name saved.')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

it('lets the admin rename the unit', async () => {
  const { unit } = (await renderSettings('admin')).memberships[0];
  fakeApi.setHandler('renameUnit', ({ body }) => ({
    unit: { ...Object.assign(unit, body), serial: 'ABCD1234', lastSeenAt: null, adminUserId: null },
  }));
  await pressButton('Rename unit');
  await fillFields({ 'Unit name': 'Elm Street 4' });
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Elm Street 4' })).toBeVisible();
});

it('shows invalid_password at the field and stays signed in', async () => {
  await renderSettings();
  fakeApi.setHandler('changePassword', createErrorResponse('invalid_password'));
  await pressButton('Change password');
  await fillFields({ 'Current password': 'wrong', 'New password': 'new password' });
  await pressButton('Change password');

  expect(screen.getByText("That isn't your current password.")).toBeVisible();
});

it.each([
  ['resident', { ownTagCount: 3 }, /Your 3 tags will be removed too/],
  [
    'admin',
    { approvedMemberCount: 1, pendingRequestCount: 2 },
    /next person to scan .* 2 waiting requests will be dropped/,
  ],
])('warns a leaving %s with %j', async (role, summary, expectedWarning) => {
  const [membership] = (await renderSettings(role, summary)).memberships;
  fakeApi.setHandler(
    'deleteMembership',
    () => void Object.assign(membership, { status: 'removed', decidedBy: membership.userId }),
  );
  await pressButton('Leave unit');
  expect(screen.getByText(expectedWarning)).toBeVisible();

  await pressButton('Leave unit');
  expect(screen.getByText('You left Front door.')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Link device' })).toBeVisible();
});

it('tells an admin with other members to transfer before leaving', async () => {
  await renderSettings('admin');
  await pressButton('Leave unit');
  expect(screen.getByText('Transfer admin first')).toBeVisible();

  await pressButton('Go to Members');
  expect(screen.getByRole('heading', { name: 'Members' })).toBeVisible();
});

it('clears everything stored at sign-out', async () => {
  await renderSettings();
  expect(await readStorage()).toContain(SESSION_TOKEN);
  fakeApi.setHandler('logOut');
  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await readStorage()).not.toMatch(new RegExp(`${SESSION_TOKEN}|${UNIT_ID}|Ada`));
});

it('deletes the account only after DELETE is typed', async () => {
  await renderApp({ url: '/delete-account' });
  fakeApi.setHandler('deleteMe');
  await submitDeletion('DELET');
  expect(fakeApi.listRequests('deleteMe')).toEqual([]);

  await submitDeletion('Delete ');
  expect(screen.getByText('Your account has been deleted.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

it('names the units that block a deletion, and leads to their members', async () => {
  await renderSettings('admin');
  fakeApi.setHandler(
    'deleteMe',
    createErrorResponse('admin_transfer_required', { units: [{ id: UNIT_ID, label: 'Front door' }] }),
  );
  await pressButton('Delete account');
  await submitDeletion('DELETE');
  await pressButton('Front door');

  expect(screen.getByRole('heading', { name: 'Members' })).toBeVisible();
});

it('disables every action while offline', async () => {
  await renderSettings('admin');
  fakeApi.isReachable = false;
  await advanceTime(POLL_INTERVAL_MS);

  for (const name of [/Ada Novak/, 'Rename unit', 'Leave unit', 'Change password', 'Sign out', 'Delete account']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
