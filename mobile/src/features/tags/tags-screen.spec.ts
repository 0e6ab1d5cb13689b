import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { createMember, createTag, UNIT_ID } from '@foyerkey/dev-mobile/testing/fixtures';
import { renderAdminTab } from '@foyerkey/dev-mobile/testing/render-admin-tab';
import { advanceTime, deliverFrame, fillFields, pressButton } from '@foyerkey/dev-mobile/testing/render-app';
import { POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { fireEvent, screen } from '@testing-library/react-native';
import { SYNC_NOTICE_DELAY_MS } from './sync-notice';

const holder = createMember('Ben Okafor', { apartmentNumber: '7' });

it.each([
  ['add_pending', /Not on the door yet/, /It doesn't accept Blue fob yet/],
  ['remove_pending', /Still opens the door until the unit reconnects/, /It still accepts Blue fob/],
  ['synced', /Blue fobNo holder/, /It may accept other tags than these/],
])('describes an unconfirmed list with a %s tag until the unit confirms', async (syncStatus, rowText, noticeText) => {
  const { lists } = await renderAdminTab('/tags', { tags: [createTag('Blue fob', { syncStatus })], isSynced: false });
  expect(screen.getByTestId('tag-row')).toHaveTextContent(rowText);
  await advanceTime(SYNC_NOTICE_DELAY_MS);
  expect(screen.getByText(noticeText)).toBeVisible();

  Object.assign(lists, { tags: [createTag('Blue fob')], isSynced: true });
  await deliverFrame({ type: 'invalidate', unitId: UNIT_ID, resource: 'tags' });
  expect(screen.queryByText(/the door/i)).toBeNull();
});

it.each(['blue', 'okafor', 'apt 7'])('finds a tag by "%s"', async (searchText) => {
  await renderAdminTab('/tags', { tags: [createTag('Blue fob', { holder }), createTag('Spare')] });
  await fillFields({ 'Search tags': searchText });
  expect(screen.getByTestId('tag-row')).toHaveTextContent(/Blue fobBen Okafor · Apartment 7••••••C3 · Added today/);
});

it('warns before a removal that an offline unit will not learn of it', async () => {
  await renderAdminTab('/tags', { tags: [createTag('Blue fob')], isUnitOnline: false });
  await pressButton('Remove Blue fob');
  expect(screen.getByText(/it will still open Front door until the unit reconnects/)).toBeVisible();
});

it('keeps a tag listed when its removal fails, and takes a 404 on Retry for success', async () => {
  const { lists } = await renderAdminTab('/tags', { tags: [createTag('Blue fob')] });
  fakeApi.setHandler('removeTag', createErrorResponse('service_unavailable'));
  await pressButton('Remove Blue fob');
  await pressButton('Remove');
  expect(screen.getByTestId('tag-row')).toBeVisible();

  lists.tags = [];
  fakeApi.setHandler('removeTag', createErrorResponse('not_found'));
  await pressButton('Retry');
  expect(screen.getByText('No tags yet — add one.')).toBeVisible();
  expect(screen.getByTestId('toast')).toHaveTextContent(/Removing Blue fob/);
});

it('marks the list as a saved copy and disables every action while offline', async () => {
  await renderAdminTab('/tags', { tags: [createTag('Blue fob', { needsReview: true })] });
  fakeApi.isReachable = false;
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('Saved copy · Front door')).toBeVisible();
  for (const name of ['Add tag', 'Blue fob', 'Keep Blue fob', 'Remove Blue fob']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

it('lists tags to review first, and keeps one', async () => {
  const tag = createTag('Blue fob', { needsReview: true });
  await renderAdminTab('/tags', { tags: [createTag('Spare'), tag] });
  fakeApi.setHandler('updateTag', ({ body }) => ({ tag: Object.assign(tag, body) }));
  expect(screen.getAllByTestId('tag-row')[0]).toHaveTextContent(/Blue fob/);

  await pressButton('Keep Blue fob');
  expect(screen.getByText('All tags · 2')).toBeVisible();
});

describe('editing', () => {
  const tag = createTag('Blue fob', { needsReview: true });

  beforeEach(async () => {
    await renderAdminTab('/tags', { tags: [tag], members: [holder, createMember('Stranger', { status: 'pending' })] });
    await pressButton('Blue fob');
    await fillFields({ Label: ' Green fob ' });
  });

  it('offers only approved members as holders, and ends the review of a tag that gets one', async () => {
    fakeApi.setHandler('updateTag', { tag });
    await pressButton('Holder: No holder');
    expect(screen.queryByText('Stranger')).toBeNull();
    fireEvent.press(screen.getByRole('radio', { name: 'Ben Okafor' }));
    await pressButton('Save');

    expect(fakeApi.listRequests('updateTag').map(({ body }) => body)).toEqual([
      { label: 'Green fob', holderUserId: holder.userId, needsReview: false },
    ]);
    expect(screen.queryByText('Edit tag')).toBeNull();
  });

  it.each([
    ['validation_failed', /no longer a member/],
    ['not_found', 'This tag has been removed.'],
    ['internal_error', 'Something went wrong.'],
  ])('explains %s and keeps the input', async (code, expectedText) => {
    fakeApi.setHandler('updateTag', createErrorResponse(code));
    await pressButton('Save');

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue(' Green fob ');
  });

  it('asks before discarding the input', async () => {
    await pressButton('Close');
    expect(screen.getByText('Edit tag', { includeHiddenElements: true })).toBeOnTheScreen();
    await pressButton('Discard');
    expect(screen.queryByText('Edit tag')).toBeNull();
  });
});
