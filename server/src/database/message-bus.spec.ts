import { test } from '@foyerkey/dev/testing/server-fixtures';
import { connectApp, connectUnit } from '@foyerkey/dev/testing/socket-client';
import { routes } from '@foyerkey/protocol';
import { expect } from 'vitest';

/** Starts a server whose notifications are all lost, as when a process dies between its commit and its NOTIFY. */
async function startServerWithoutNotify(environment) {
  await environment.query(`create schema if not exists muted;
    create or replace function muted.pg_notify(text, text) returns int language sql as 'select 1'`);
  const databaseUrl = new URL(environment.databaseUrl);
  databaseUrl.searchParams.set('options', '-csearch_path=muted,public,pg_catalog');
  return environment.startServer({ env: { DATABASE_URL: databaseUrl.href }, pushSender: null });
}

function terminateListeners(environment) {
  return environment.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen foyerkey_bus'`);
}

test('commands, cancellations, alerts and revocations arrive from the tables when their messages are lost', async ({
  environment,
  building,
  unit,
  params,
}) => {
  const server = await startServerWithoutNotify(environment);
  const admin = await environment.createSession(building.admin, server.url);
  const app = await connectApp(environment.serverUrl, admin);
  const otherApp = await connectApp(environment.serverUrl, building.admin);

  const { command } = await admin.api.callRoute(routes.createCommand, { params, body: { kind: 'enrol_tag' } });
  await unit.takeFrame({ kind: 'enrol_tag', commandId: command.id });
  await admin.api.callRoute(routes.cancelEnrolment, { params: { commandId: command.id } });
  await unit.takeFrame({ type: 'cancel_command', commandId: command.id });

  const simulator = await environment.startSimulator(building, server.url);
  const opened = await building.admin.api.callRoute(routes.createCommand, { params, body: { kind: 'open' } });
  expect(opened.command.status).toBe('done');
  expect(unit.listFrames({ kind: 'open' })).toEqual([]);

  environment.clock.advanceTime(6_000);
  simulator.openDoor();
  await admin.api.callRoute(routes.logOut);
  await otherApp.takeFrame({ type: 'alert' });
  expect(await app.closeCode).toBe(4401);
});

test('a restored LISTEN connection catches up on tag changes and invalidations, and receives again', async ({
  environment,
  secondServer,
  building,
  params,
}) => {
  const admin = await environment.createSession(building.admin, (await startServerWithoutNotify(environment)).url);
  const commandId = await environment.readTag(building, '04A1B2C3');
  const app = await connectApp(environment.serverUrl, admin);
  await admin.api.callRoute(routes.addTag, { params, body: { commandId, label: 'Blue fob' } });
  expect(building.simulator.getState().uids).toEqual([]);

  await terminateListeners(environment);
  await expect.poll(() => building.simulator.getState().uids).toEqual(['04A1B2C3']);
  await app.takeFrame({ type: 'invalidate', resource: 'events' });

  building.simulator.stop();
  const unit = await connectUnit(environment.serverUrl, building);
  await connectUnit(secondServer.url, building);
  expect(await unit.closeCode).toBe(4409);
});
