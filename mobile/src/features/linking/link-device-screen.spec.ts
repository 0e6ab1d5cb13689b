import { randomUUID } from 'node:crypto';
import { createErrorResponse, fakeApi } from '@foyerkey/dev-mobile/testing/fake-api';
import { createMembership } from '@foyerkey/dev-mobile/testing/fixtures';
import {
  advanceTime,
  changeAppState,
  fillFields,
  pressButton,
  renderApp,
} from '@foyerkey/dev-mobile/testing/render-app';
import { formatQrPayload, POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

const CREDENTIALS = { serial: 'ABCD1234', claimSecret: '0123456789ABCDEFGHJKMNPQ' };

async function scanCode(data = formatQrPayload(CREDENTIALS)) {
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data });
  await advanceTime();
}

function answerClaimWith(server, membership) {
  fakeApi.setHandler('claimUnit', () => {
    server.memberships.push(membership);
    return { membership };
  });
}

async function submitDetails(fields = {}) {
  await fillFields({ 'Apartment number': ' 12B ', ...fields });
  await pressButton('Link device');
}

it('keeps scanning after a foreign QR code, and leads the first claimant to Home', async () => {
  answerClaimWith(await renderApp({ memberships: [] }), createMembership({ role: 'admin' }));
  await scanCode('https://example.com/menu');
  expect(screen.getByText(/not a Foyerkey QR code/)).toBeVisible();

  await scanCode();
  await submitDetails();
  expect(fakeApi.listRequests('claimUnit')[0].body).toEqual({ ...CREDENTIALS, apartmentNumber: '12B', label: '' });
  expect(screen.getByText('Online · Administrator')).toBeVisible();
});

it('names the fault in a typed code, and accepts any case and separators', async () => {
  answerClaimWith(await renderApp({ memberships: [] }), createMembership({ status: 'pending' }));
  await pressButton('Enter code instead');
  await submitDetails({ 'Link code': 'abcd-1234' });
  expect(screen.getByText('The code has 32 letters and digits. You entered 8.')).toBeVisible();
  await submitDetails({ 'Link code': 'abcd/1234' });
  expect(screen.getByText('The code has only letters and digits.')).toBeVisible();

  await submitDetails({ 'Link code': ' abcd-l234 o123 4567-89ab cdef ghjk mnpq ' });
  expect(fakeApi.listRequests('claimUnit').map(({ body }) => body)).toMatchObject([CREDENTIALS]);
  expect(screen.getByText('Waiting for approval')).toBeVisible();
});

it('shows invalid_claim for a scanned code, and keeps the input', async () => {
  await renderApp({ memberships: [] });
  fakeApi.setHandler('claimUnit', createErrorResponse('invalid_claim'));
  await scanCode();
  await submitDetails();

  expect(screen.getByText(/No unit has this code/)).toBeVisible();
  expect(screen.getByLabelText('Apartment number')).toHaveDisplayValue(' 12B ');
});

it('keeps the first unit usable while a second one is pending, and shows the second once approved', async () => {
  const server = await renderApp();
  const garage = createMembership({ status: 'pending', unitId: randomUUID(), unit: { label: 'Garage' } });
  answerClaimWith(server, garage);
  await pressButton('Front door, change unit');
  await pressButton('Link another unit');
  await scanCode();
  await submitDetails();
  expect(screen.getByText('Waiting for approval')).toBeVisible();

  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Open door' })).toBeEnabled();

  await pressButton('Front door, change unit');
  await pressButton(/Garage/);
  garage.status = 'approved';
  await advanceTime(POLL_INTERVAL_MS);
  expect(screen.getByRole('button', { name: 'Garage, change unit' })).toBeVisible();
});

it('opens the system settings when the camera is denied, and scans after it is allowed there', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderApp({ memberships: [] });
  expect(screen.getByText('Camera access is off')).toBeVisible();
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await changeAppState('background');
  await changeAppState('active');
  expect(screen.getByTestId('camera')).toBeVisible();
});

it('points to the typed code when the camera fails to start', async () => {
  await renderApp({ memberships: [] });
  fireEvent(screen.getByTestId('camera'), 'mountError');

  expect(screen.getByText("The camera didn't start")).toBeVisible();
});
