import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { createMember, createTag } from '@foyerkey/dev-mobile/testing/fixtures';
import { renderAdminTab } from '@foyerkey/dev-mobile/testing/render-admin-tab';
import { advanceTime, fillFields, pressButton } from '@foyerkey/dev-mobile/testing/render-app';
import { POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { fireEvent, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../components/double-tap';

const resident = createMember('Ben Okafor', { apartmentNumber: '7' });

function createRequest(displayName, overrides) {
  return createMember(displayName, { status: 'pending', ...overrides });
}

it('shows a request that arrives by polling, with its code and the occupants of its apartment', async () => {
  const members = ['B', 'C', 'D', 'E'].map((displayName) => createMember(displayName, { apartmentNumber: '#12b' }));
  const { lists } = await renderAdminTab('/members', { members });
  lists.members.push(createRequest('Cleo Marsh', { email: 'cleo@example.com', apartmentNumber: '12 B' }));
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByTestId('request-card')).toHaveTextContent(
    /Cleo MarshToday at .*cleo@example.comApartment 12 B.*apartment: Ada Novak, B, C and 2 more.*482 913/,
  );
});

it('does not let a double tap approve the next request', async () => {
  const requests = [createRequest('Cleo Marsh'), createRequest('Stranger')];
  await renderAdminTab('/members', { members: requests });
  fakeApi.setHandler('approveMembership', () => ({ membership: Object.assign(requests[0], { status: 'approved' }) }));

  await pressButton('Approve Cleo Marsh');
  expect(screen.getAllByTestId('request-card')).toHaveLength(1);
  await pressButton('Approve Stranger');
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

  expect(fakeApi.listRequests('approveMembership').map(({ params }) => params.membershipId)).toEqual([requests[0].id]);
  expect(screen.getByRole('button', { name: 'Approve Stranger' })).toBeEnabled();
});

it('keeps a request after a 5xx, and rejects it through Retry into the collapsed list', async () => {
  const request = createRequest('Cleo Marsh');
  await renderAdminTab('/members', { members: [request] });
  fakeApi.setHandler('rejectMembership', createErrorResponse('service_unavailable'));
  await pressButton('Reject Cleo Marsh');
  expect(screen.getByTestId('request-card')).toBeVisible();

  fakeApi.setHandler('rejectMembership', () => ({ membership: Object.assign(request, { status: 'rejected' }) }));
  await pressButton('Retry');
  expect(screen.queryByTestId('request-card')).toBeNull();

  await pressButton('Rejected requests · 1');
  expect(screen.getByRole('button', { name: 'Approve Cleo Marsh' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Reject Cleo Marsh' })).toBeNull();
});

it('searches requests and members together', async () => {
  await renderAdminTab('/members', { members: [resident, createRequest('Cleo Marsh', { apartmentNumber: '7' })] });
  await fillFields({ 'Search members': '7' });
  expect(screen.getByTestId('request-card')).toHaveTextContent(/Cleo Marsh/);
  expect(screen.getByTestId('member-row')).toHaveTextContent(/Ben Okafor/);

  await fillFields({ 'Search members': '77' });
  expect(screen.getByText('No matches')).toBeVisible();
});

it('offers no action on the admin, and transfers the role only after the confirmation', async () => {
  const { serverState } = await renderAdminTab('/members', { members: [resident] });
  fakeApi.setHandler('transferAdmin', () => {
    serverState.memberships[0].role = 'resident';
    return { membership: resident };
  });
  expect(screen.queryByRole('button', { name: /Ada Novak/ })).toBeNull();

  await pressButton(/Ben Okafor/);
  await pressButton('Transfer admin to Ben Okafor');
  expect(fakeApi.listRequests('transferAdmin')).toEqual([]);
  await pressButton('Transfer admin');

  expect(fakeApi.listRequests('transferAdmin')).toMatchObject([{ params: { membershipId: resident.id } }]);
  expect(screen.queryByText('Members')).toBeNull();
});

describe('removal', () => {
  const tags = [
    createTag('Blue fob', { holder: resident }),
    createTag('Lost fob', { holder: resident, syncStatus: 'remove_pending' }),
    createTag('Spare'),
  ];

  async function expandResident(options) {
    await renderAdminTab('/members', { members: [resident], tags, ...options });
    fakeApi.setHandler('deleteMembership');
    await pressButton(/Ben Okafor/);
  }

  it.each([false, true])("lists the member's active tags, and sends keepTags=%s", async (keepTags) => {
    await expandResident();
    await pressButton('Remove Ben Okafor');
    expect(screen.getByText('Blue fob')).toBeVisible();
    expect(screen.queryByText(/Lost fob|Spare/)).toBeNull();

    if (keepTags) fireEvent.press(screen.getByRole('checkbox'));
    await pressButton('Remove');
    expect(fakeApi.listRequests('deleteMembership')).toMatchObject([
      { params: { membershipId: resident.id }, query: { keepTags: String(keepTags) } },
    ]);
  });

  it('warns that an offline unit still accepts the tags', async () => {
    await expandResident({ isUnitOnline: false });
    await pressButton('Remove Ben Okafor');
    expect(screen.getByText(/Removed tags still open the door/)).toBeVisible();
  });

  it('asks for no confirmation when the tags cannot be listed', async () => {
    await expandResident();
    fakeApi.setHandler('listTags', createErrorResponse('internal_error'));
    await pressButton('Remove Ben Okafor');

    expect(screen.queryByText('Remove Ben Okafor?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});
