import { randomUUID } from 'node:crypto';
import { createMembership } from '@foyerkey/dev-mobile/testing/fixtures';
import { advanceTime, pressButton, renderApp } from '@foyerkey/dev-mobile/testing/render-app';
import { POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';

function listModalTitles() {
  return screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);
}

it('presents only the newest dialog, and returns to the older one', async () => {
  const garage = createMembership({ unitId: randomUUID(), unit: { label: 'Garage' } });
  await renderApp({ memberships: [createMembership(), garage] });
  await pressButton('Front door, change unit');
  garage.status = 'removed';
  await advanceTime(POLL_INTERVAL_MS);
  expect(listModalTitles()).toEqual(['You no longer have access to Garage']);

  await pressButton('OK');
  expect(listModalTitles()).toEqual(['Your units']);
});

it('dismisses the keyboard', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressButton('Front door, change unit');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
