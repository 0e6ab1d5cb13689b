import { randomBytes } from 'node:crypto';
import { drainPushes, listHistory, registerPhone, test } from '@foyerkey/dev/testing/server-fixtures';
import { DAY_MS, routes } from '@foyerkey/protocol';
import { expect } from 'vitest';
import { getTimestamp } from '../../clock';

const countAttempts = ({ pushSender }, token) => pushSender.attempts.filter((push) => push.token === token).length;

test('a failed push is retried for its own token, after checking membership, preference and session again', async ({
  environment,
  building,
  unit,
}) => {
  const members = [];
  for (let index = 0; index < 7; index++) members.push(await environment.addMember(building));
  const tokens = await Promise.all(members.map((member) => registerPhone(member)));
  for (const token of tokens.slice(1)) environment.pushSender.setBehavior('hang', token);
  await unit.sendEvent('unauthorised_entry');
  await expect.poll(() => tokens.map((token) => countAttempts(environment, token))).toEqual(Array(7).fill(1));

  const [, , removed, muted, signedOut, expired, deleted] = members;
  await building.admin.api.callRoute(routes.deleteMembership, { params: removed });
  await muted.api.callRoute(routes.updateMe, { body: { alertsEnabled: false } });
  await signedOut.api.callRoute(routes.logOut);
  await environment.query('update sessions set last_used_at = $1 where user_id = $2', [
    getTimestamp(environment.clock, -91 * DAY_MS),
    expired.id,
  ]);
  await deleted.api.callRoute(routes.deleteMe);
  for (const token of tokens) environment.pushSender.setBehavior('deliver', token);
  const pushes = await Promise.all(tokens.map((token) => drainPushes(environment, token)));
  expect(pushes.map(({ length }) => length)).toEqual([1, 1, 0, 0, 0, 0, 0]);
});

test('a hanging gateway holds up no open and no event', async ({ environment, building, params }) => {
  const token = await registerPhone(building.admin);
  environment.pushSender.setBehavior('hang', token);
  building.simulator.openDoor();
  await expect.poll(() => countAttempts(environment, token)).toBe(1);
  await building.admin.api.callRoute(routes.createCommand, { params, body: { kind: 'open' } });
  expect(await listHistory(building)).toMatchObject([{ type: 'remote_open' }, { type: 'unauthorised_entry' }]);
  expect(countAttempts(environment, token)).toBe(1);
  environment.pushSender.setBehavior('deliver', token);
});

test('a push is retried until it is an hour old, then dropped', async ({ environment, building, unit }) => {
  const token = await registerPhone(await environment.addMember(building));
  environment.pushSender.setBehavior('fail', token);
  await unit.sendEvent('unauthorised_entry');
  environment.clock.advanceTime(59 * 60_000);
  await expect.poll(() => countAttempts(environment, token)).toBe(2);
  environment.clock.advanceTime(60_000);
  expect([await drainPushes(environment, token), countAttempts(environment, token)]).toEqual([[], 2]);
});

test('a token belongs to the session that registered it last, even a long one registered concurrently', async ({
  environment,
  building,
  unit,
}) => {
  const token = randomBytes(2_000).toString('hex');
  await Promise.all([
    registerPhone(building.admin, token),
    registerPhone(await environment.createSession(building.admin), token),
  ]);
  const stranger = await environment.createUser();
  await registerPhone(stranger, token);
  await unit.sendEvent('unauthorised_entry');
  expect(await drainPushes(environment, token)).toEqual([]);
  const profiles = await Promise.all([building.admin, stranger].map(({ api }) => api.callRoute(routes.getMe)));
  expect(profiles.map(({ user }) => user.pushToken)).toEqual([null, token]);
});

test('a token that is reported as unregistered is dropped', async ({ environment, building, unit }) => {
  const token = await registerPhone(building.admin);
  environment.pushSender.setBehavior('unregister', token);
  await unit.sendEvent('unauthorised_entry');
  await drainPushes(environment, token);
  expect([countAttempts(environment, token), (await building.admin.api.callRoute(routes.getMe)).pushStatus]).toEqual([
    1,
    'no_token',
  ]);
});

test("pushes continue after the worker fails to record a job's end", async ({ environment, building, unit }) => {
  const token = await registerPhone(building.admin);
  await environment.query(`create function refuse_delete() returns trigger language plpgsql as $$ begin raise 'refused'; end $$;
    create trigger refuse_delete before delete on graphile_worker._private_jobs execute function refuse_delete()`);
  await unit.sendEvent('unauthorised_entry');
  await expect.poll(() => environment.logLines.join()).toContain('push worker pool ended');
  await environment.query('drop function refuse_delete cascade');
  await unit.sendEvent('door_open_timeout');
  await expect.poll(() => environment.pushSender.listPayloads(token)).toHaveLength(2);
});
