import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { createCommand, createMember, createTag, UNIT_ID } from '@foyerkey/dev-mobile/testing/fixtures';
import { renderAdminTab } from '@foyerkey/dev-mobile/testing/render-admin-tab';
import {
  advanceTime,
  changeAppState,
  deliverFrame,
  fillFields,
  pressButton,
} from '@foyerkey/dev-mobile/testing/render-app';
import { type Command, ENROL_TIMEOUT_MS, SECOND_MS } from '@foyerkey/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';
import { COMMAND_POLL_INTERVAL_MS } from './use-enrolment-step';

let command: Command;

function acceptCommand({ body }) {
  const expiresAt = new Date(Date.now() + ENROL_TIMEOUT_MS).toISOString();
  command = createCommand({ id: body.commandId, kind: 'enrol_tag', status: 'sent', expiresAt });
  return { command };
}

async function endCommand(changes = { status: 'done', maskedUid: '••••••C3' }) {
  Object.assign(command, changes);
  await deliverFrame({ type: 'invalidate', unitId: UNIT_ID, resource: 'commands' });
}

async function readAndLabelTag(label = 'Blue fob') {
  await pressButton('Add tag');
  await endCommand();
  await fillFields({ Label: label });
}

async function expectRetryableEnding(title) {
  expect(screen.getByText(title)).toBeVisible();
  fakeApi.setHandler('createCommand', acceptCommand);
  await pressButton('Try again');
  expect(screen.getByText('Hold the tag at the reader')).toBeVisible();
  expect(new Set(fakeApi.listRequests('createCommand').map(({ body }) => body.commandId)).size).toBe(2);
}

beforeEach(async () => {
  command = undefined;
  await renderAdminTab('/tags', { members: [createMember('Ben Okafor')] });
  fakeApi.setHandler('createCommand', acceptCommand);
  fakeApi.setHandler('getCommand', () => (command ? { command } : createErrorResponse('not_found')));
  fakeApi.setHandler('cancelEnrolment');
  fakeApi.setHandler('addTag', { tag: createTag('Blue fob') });
});

it.each([
  ['expired', null, 'Time ran out.'],
  ['failed', 'tag_already_added', 'Tag already added.'],
  ['failed', 'tag_uid_random', "Phones and bank cards won't work."],
  ['failed', 'tag_uid_unsupported', "This kind of tag isn't supported."],
  ['failed', 'cancelled', 'Adding was cancelled.'],
  ['failed', 'an_unknown_code', "The unit couldn't read the tag."],
])('explains a command that is %s with error %s', async (status, error, title) => {
  await pressButton('Add tag');
  await endCommand({ status, error });
  await expectRetryableEnding(title);
});

it.each([
  ['unit_offline', 'Unit offline.'],
  ['enrolment_active', 'Another tag is being added.'],
  ['internal_error', "Couldn't start the reader."],
])('explains %s at the start', async (code, title) => {
  fakeApi.setHandler('createCommand', createErrorResponse(code));
  await pressButton('Add tag');
  await expectRetryableEnding(title);
});

it.each([
  ['tag_limit_reached', 'No room for another tag.'],
  ['tag_already_added', 'Tag already added.'],
  ['invalid_enrolment_status', 'Read the tag again.'],
])('explains %s at Save, and keeps the label', async (code, title) => {
  fakeApi.setHandler('addTag', createErrorResponse(code));
  await readAndLabelTag();
  await pressButton('Save');
  await expectRetryableEnding(title);
  await endCommand();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Blue fob');
});

it('finds the command when the response to the start is lost', async () => {
  fakeApi.setHandler('createCommand', (request) => {
    acceptCommand(request);
    throw new Error('Network Error');
  });
  await pressButton('Add tag');
  expect(screen.getByText('Hold the tag at the reader')).toBeVisible();
  expect(fakeApi.listRequests('createCommand')).toHaveLength(1);
});

it('resumes after the background and after another screen, without cancelling', async () => {
  await pressButton('Add tag');
  await changeAppState('background');
  await advanceTime(12 * SECOND_MS);
  await changeAppState('active');
  expect(screen.getByRole('timer')).toHaveTextContent(/^1[89] s$/);

  act(() => router.navigate('/home'));
  expect(screen.queryByRole('timer', { includeHiddenElements: true })).toBeNull();
  await endCommand();
  act(() => router.navigate('/tags'));
  await advanceTime();
  expect(screen.getByText('Tag read · ••••••C3')).toBeVisible();
  expect(fakeApi.listRequests('cancelEnrolment')).toEqual([]);
});

it('accepts a result that arrives after the countdown has reached zero', async () => {
  await pressButton('Add tag');
  await advanceTime(ENROL_TIMEOUT_MS + SECOND_MS);
  expect(screen.queryByRole('timer')).toBeNull();
  await endCommand();
  await advanceTime(COMMAND_POLL_INTERVAL_MS);
  expect(screen.getByLabelText('Label')).toBeVisible();
});

it('cancels on the hardware Back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Add tag');
  act(() => expect(addEventListener.mock.lastCall[1]()).toBe(true));
  await advanceTime();
  expect(fakeApi.listRequests('cancelEnrolment')).toMatchObject([{ params: { commandId: command.id } }]);
});

it.each([
  ['  ', 'Fill in this field.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
])('refuses the label "%s" at its field', async (label, expectedText) => {
  await readAndLabelTag(label);
  await pressButton('Save');
  expect(screen.getByText(expectedText)).toBeVisible();
  expect(fakeApi.listRequests('addTag')).toEqual([]);
});

it('sends one request for a double tap on Save', async () => {
  await readAndLabelTag();
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressButton('Save');
  expect(fakeApi.listRequests('addTag').map(({ body }) => body)).toEqual([
    { commandId: command.id, label: 'Blue fob', holderUserId: null },
  ]);
});

describe('after a Save that was stored but reported as failed', () => {
  const tag = createTag('Blue fob');

  beforeEach(async () => {
    fakeApi.setHandler('addTag', createErrorResponse('service_unavailable'));
    await readAndLabelTag();
    await pressButton('Save');
    command.tagId = tag.id;
  });

  it('applies a second Save to the stored tag', async () => {
    fakeApi.setHandler('addTag', createErrorResponse('invalid_enrolment_status'));
    fakeApi.setHandler('updateTag', { tag });
    await fillFields({ Label: 'Green fob' });
    await pressButton('Save');

    expect(fakeApi.listRequests('updateTag')).toMatchObject([
      { params: { tagId: tag.id }, body: { label: 'Green fob' } },
    ]);
    expect(screen.getByTestId('toast')).toHaveTextContent('Green fob saved.');
  });

  it('reports the tag as saved on return to the app', async () => {
    await changeAppState('background');
    await changeAppState('active');

    expect(screen.getByText('Tag saved.')).toBeVisible();
    expect(screen.queryByTestId('toast')).toBeNull();
  });
});

it('starts the next tag empty, and offers the previous holder', async () => {
  await readAndLabelTag();
  await pressButton('Holder: No holder');
  fireEvent.press(screen.getByRole('radio', { name: 'Ben Okafor' }));
  await pressButton('Save and add next');
  await endCommand();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('');

  await fillFields({ Label: 'Red fob' });
  await pressButton('Same holder: Ben Okafor');
  await pressButton('Save');
  const [firstBody, secondBody] = fakeApi.listRequests('addTag').map(({ body }) => body);
  expect(secondBody).toEqual({ commandId: command.id, label: 'Red fob', holderUserId: firstBody.holderUserId });
  expect(firstBody.commandId).not.toBe(command.id);
});
