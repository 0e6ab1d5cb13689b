import { test } from '@foyerkey/dev/testing/server-fixtures';
import { connectApp, openAppSocket } from '@foyerkey/dev/testing/socket-client';
import { routes } from '@foyerkey/protocol';
import { expect } from 'vitest';

test.for([{ type: 'authenticate', sessionToken: 'wrong\0' }, { type: 'ping' }, null, 'text'])(
  'closes with 4401 for the first frame %j',
  async (frame, { environment }) => {
    const app = await openAppSocket(environment.serverUrl);
    app.sendFrame(frame);
    expect(await app.closeCode).toBe(4401);
  },
);

test('closes with 4401 when no frame arrives within 10 s', async ({ environment }) => {
  const app = await openAppSocket(environment.serverUrl);
  environment.clock.advanceTime(10_000);
  expect(await app.closeCode).toBe(4401);
});

test('sign-out on another process closes that session alone', async ({ environment, secondServer }) => {
  const user = await environment.createUser();
  const app = await connectApp(secondServer.url, user);
  const otherApp = await connectApp(secondServer.url, await environment.createSession(user));
  await user.api.callRoute(routes.logOut);
  expect(await app.closeCode).toBe(4401);
  otherApp.sendFrame({ type: 'ping' });
  await otherApp.takeFrame({ type: 'pong' });
});

test('sends each frame only to those whom it concerns', async ({ environment, secondServer, building }) => {
  const [resident, removed] = [await environment.addMember(building), await environment.addMember(building)];
  const [pending, rejected] = [await environment.claimUnit(building), await environment.claimUnit(building)];
  const users = [building.admin, resident, pending, rejected, removed, (await environment.createBuilding()).admin];
  const apps = await Promise.all(users.map((user) => connectApp(secondServer.url, user)));
  const [adminApp, residentApp, ...excludedApps] = apps;
  await building.admin.api.callRoute(routes.rejectMembership, { params: rejected });
  await building.admin.api.callRoute(routes.deleteMembership, { params: removed });
  await excludedApps[2].takeFrame({ type: 'invalidate', resource: 'me', unitId: building.unitId });
  // Invalidations arrive in order, so this one marks the end of those from the setup.
  await environment.readTag(building, '11111111');
  await adminApp.takeFrame({ resource: 'commands' });
  for (const app of apps) app.frames.length = 0;

  await environment.claimUnit(building);
  await environment.enrolTag(building, '04A1B2C3', 'Blue fob');
  building.simulator.openDoor();
  const listTopics = (app) => [...new Set(app.frames.map((frame) => frame.resource ?? frame.type))].sort();
  await expect.poll(() => listTopics(adminApp)).toEqual(['alert', 'commands', 'events', 'me', 'members', 'tags']);
  await expect.poll(() => listTopics(residentApp)).toEqual(['alert', 'events', 'me']);
  expect(excludedApps.flatMap((app) => app.frames)).toEqual([]);
});
