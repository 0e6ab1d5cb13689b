import { randomUUID } from 'node:crypto';
import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import {
  createCommand,
  createEvent,
  createMembership,
  createSummary,
  UNIT_ID,
} from '@foyerkey/dev-mobile/testing/fixtures';
import { advanceTime, deliverFrame, pressButton, renderApp } from '@foyerkey/dev-mobile/testing/render-app';
import { MINUTE_MS, OPEN_RATE_LIMIT_MS } from '@foyerkey/protocol';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

const UNIT_DELAY_MS = 2_000;

function answerOpensWith(status) {
  fakeApi.setHandler(
    'createCommand',
    () => new Promise((resolve) => setTimeout(resolve, UNIT_DELAY_MS, { command: createCommand({ status }) })),
  );
}

it("shows a resident the door's state and the last event, and no admin tabs", async () => {
  await renderApp({ summary: createSummary({ lastEvent: createEvent({ actorName: 'Ben Okafor' }) }) });

  expect(screen.getByText('Online · Resident')).toBeVisible();
  expect(screen.getByText('Door closed')).toBeVisible();
  expect(screen.getByText(/Ben Okafor opened the door\./)).toBeVisible();
  expect(screen.queryByText(/^(Tags|Members)$/)).toBeNull();
});

it("shows an admin's cards and badges, and removes them when the role is transferred", async () => {
  const server = await renderApp({
    memberships: [createMembership({ role: 'admin' })],
    summary: createSummary({ pendingRequestCount: 120, reviewTagCount: 1 }),
  });
  expect(screen.getByText('120 requests to join')).toBeVisible();
  expect(screen.getByText('1 tag to review')).toBeVisible();
  expect(screen.getByLabelText('Members, 99+ to review')).toBeVisible();
  expect(screen.getByLabelText('Tags, 1 to review')).toBeVisible();

  server.memberships[0].role = 'resident';
  await deliverFrame({ type: 'invalidate', unitId: UNIT_ID, resource: 'me' });
  expect(screen.queryByText(/Tags|Members|to join|to review/)).toBeNull();
});

it('shows sending, opened and ready, and ignores a second tap while sending', async () => {
  await renderApp();
  answerOpensWith('done');
  await pressButton('Open door');
  await pressButton('Open door');
  expect(screen.getByRole('button', { name: 'Open door' })).toBeBusy();

  await advanceTime(UNIT_DELAY_MS);
  expect(screen.getByText('Opened')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Front door opened.');

  await advanceTime(OPEN_RATE_LIMIT_MS);
  expect(screen.getByText('Open door')).toBeVisible();
  expect(fakeApi.listRequests('createCommand')).toHaveLength(1);
});

it.each([
  ['Unit offline.', createErrorResponse('unit_offline')],
  ['No permission.', createErrorResponse('forbidden')],
  ['Too soon after the last open.', createErrorResponse('rate_limited')],
  ['The request arrived too late.', createErrorResponse('request_expired')],
  ['Door did not respond.', { command: createCommand({ status: 'expired' }) }],
  ['The unit reported a failure.', { command: createCommand({ status: 'failed', error: 'E_RELAY' }) }],
])('shows the toast "%s"', async (expectedMessage, response) => {
  await renderApp();
  fakeApi.setHandler('createCommand', response);
  await pressButton('Open door');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByText('Not opened')).toBeVisible();
});

it('retries only when asked, as a new command', async () => {
  await renderApp();
  answerOpensWith('expired');
  await pressButton('Open door');
  await advanceTime(UNIT_DELAY_MS);
  await pressButton('Retry');
  await advanceTime(MINUTE_MS);

  const commandIds = fakeApi.listRequests('createCommand').map(({ body }) => body.commandId);
  expect(commandIds).toHaveLength(2);
  expect(commandIds[1]).not.toBe(commandIds[0]);
});

it("keeps an open's result off another unit's button, and offers no Retry there", async () => {
  await renderApp({
    memberships: [createMembership(), createMembership({ unitId: randomUUID(), unit: { label: 'Garage' } })],
  });
  answerOpensWith('expired');
  await pressButton('Open door');
  await pressButton('Front door, change unit');
  await pressButton(/Garage/);
  expect(screen.getByRole('button', { name: 'Open door' })).toBeEnabled();

  await advanceTime(UNIT_DELAY_MS);
  expect(screen.getByText('No answer from Front door.')).toBeVisible();
  expect(screen.queryByText(/Retry|Not opened/)).toBeNull();
  expect(fakeApi.listRequests('createCommand').map(({ params }) => params.unitId)).toEqual([UNIT_ID]);
});
