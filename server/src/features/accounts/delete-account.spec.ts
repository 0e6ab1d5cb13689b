import { ApiClient } from '@foyerkey/dev/api-client';
import { holdLock, waitForLockWaiters } from '@foyerkey/dev/testing/database-locks';
import { getOutcome, listHistory, registerPhone, test } from '@foyerkey/dev/testing/server-fixtures';
import { routes } from '@foyerkey/protocol';
import { expect } from 'vitest';

async function listTablesContaining(environment, text) {
  const tables = await environment.query(`select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  const names = [];
  for (const { name } of tables) {
    if ((await environment.query(`select from ${name} as t where t::text ilike $1`, [`%${text}%`])).length > 0)
      names.push(name);
  }
  return names;
}

test("no table holds a deleted user's details, and their events read Deleted user", async ({
  environment,
  building,
  params,
}) => {
  const user = await environment.createUser({ displayName: 'Marker Name', email: 'marker@example.com' });
  await environment.addMember(building, { user, apartmentNumber: 'Marker apartment' });
  await user.api.callRoute(routes.registerPushToken, {
    body: { pushToken: 'marker-token', platform: 'ios', deviceName: "Marker's phone" },
  });
  const anonymousApi = new ApiClient(environment.serverUrl);
  await anonymousApi.sendRequest(routes.logIn, { body: { email: user.email, password: 'wrong' } });
  // A failing push leaves a queued job for the user's phone.
  environment.pushSender.setBehavior('fail', 'marker-token');
  building.simulator.openDoor();
  await expect.poll(() => environment.pushSender.attempts.length).toBeGreaterThan(0);
  await user.api.callRoute(routes.acknowledgeAlert, { params: environment.pushSender.attempts[0].payload.data });
  await environment.enrolTag(building, '04A1B2C3', 'Blue fob', user.id);
  building.simulator.presentTag('04A1B2C3');
  await user.api.callRoute(routes.createCommand, { params, body: { kind: 'open' } });
  await building.simulator.waitUntilAcknowledged();
  const [{ password_hash: passwordHash }] = await environment.query('select * from users where id = $1', [user.id]);
  await environment.query("update users set password_hash = 'other' where id <> $1", [user.id]);
  expect(await listTablesContaining(environment, 'marker')).toEqual([
    'public.memberships',
    'public.sessions',
    'public.users',
  ]);

  const adminToken = await registerPhone(building.admin);
  await user.api.callRoute(routes.deleteMe);
  for (const text of ['marker', passwordHash, user.id])
    expect(await listTablesContaining(environment, text)).toEqual([]);
  expect(await getOutcome(user.api.sendRequest(routes.getMe))).toBe('401 unauthenticated');
  expect(Object.fromEntries((await listHistory(building)).map((event) => [event.type, event]))).toMatchObject({
    member_approved: { subjectName: 'Deleted user', actorName: building.admin.displayName },
    unauthorised_entry: { acknowledgedByName: 'Deleted user', actorName: null },
    tag_added: { subjectName: 'Deleted user' },
    tag_open: { actorName: 'Deleted user', actorUserId: null },
    remote_open: { actorName: 'Deleted user', actorUserId: null },
    member_removed: { actorName: 'Deleted user', meta: { isSelfInitiated: true } },
  });
  expect((await building.admin.api.callRoute(routes.listTags, { params })).tags).toMatchObject([
    { holderUserId: null, needsReview: true, syncStatus: 'synced' },
  ]);
  await expect
    .poll(() => environment.pushSender.listPayloads(adminToken))
    .toMatchObject([{ data: { type: 'tag_review' } }]);
  await anonymousApi.callRoute(routes.registerUser, {
    body: { displayName: 'Again', email: user.email, password: 'new password' },
  });
});

test('an admin with other members is told which units to transfer, and nothing is deleted', async ({
  environment,
  building,
}) => {
  const { admin } = building;
  await environment.createBuilding({ user: admin, label: 'Garage' });
  await environment.addMember(building);
  const { status, body } = await admin.api.sendRequest(routes.deleteMe);
  expect([status, body.error.code, body.error.units]).toEqual([
    409,
    'admin_transfer_required',
    [{ id: building.unitId, label: 'Front door' }],
  ]);
  expect((await admin.api.callRoute(routes.getMe)).memberships).toMatchObject([{ role: 'admin' }, { role: 'admin' }]);
});

test('deleting the only member leaves the unit unclaimed', async ({ environment, building }) => {
  await building.admin.api.callRoute(routes.deleteMe);
  const nextUser = await environment.claimUnit(building);
  expect((await nextUser.api.callRoute(routes.getMe)).memberships).toMatchObject([
    { role: 'admin', status: 'approved' },
  ]);
});

test("a request that races its user's deletion gets 404", async ({ environment, building, params }) => {
  const commitDeletion = await holdLock(environment, 'delete from users where id = $1', [building.admin.id]);
  const response = building.admin.api.sendRequest(routes.createCommand, { params, body: { kind: 'enrol_tag' } });
  await waitForLockWaiters(environment, 1);
  await commitDeletion();
  expect(await getOutcome(response)).toBe('404 not_found');
});
