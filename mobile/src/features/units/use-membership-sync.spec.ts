import { randomUUID } from 'node:crypto';
import { createEvent, createMembership, createSummary } from '@foyerkey/dev-mobile/testing/fixtures';
import { advanceTime, pressButton, readStorage, renderApp } from '@foyerkey/dev-mobile/testing/render-app';
import { POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { screen } from '@testing-library/react-native';

it("explains a removal and evicts the unit's stored data", async () => {
  const server = await renderApp({ summary: createSummary({ lastEvent: createEvent({ actorName: 'Ben Okafor' }) }) });
  expect(await readStorage()).toContain('Ben Okafor');

  server.memberships = [createMembership({ status: 'removed' })];
  await advanceTime(POLL_INTERVAL_MS);
  expect(screen.getByText('You no longer have access to Front door')).toBeVisible();
  expect(await readStorage()).not.toContain('Ben Okafor');

  await pressButton('OK');
  expect(screen.getByRole('heading', { name: 'Link device' })).toBeVisible();
});

it('keeps the selected unit when another one approves the user', async () => {
  const garage = { unitId: randomUUID(), unit: { label: 'Garage' } };
  const server = await renderApp({
    memberships: [createMembership({ ...garage, status: 'pending' }), createMembership()],
  });
  server.memberships[0] = createMembership(garage);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByRole('button', { name: 'Front door, change unit' })).toBeVisible();
});
