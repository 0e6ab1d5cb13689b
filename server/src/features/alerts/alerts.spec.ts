import { drainPushes, getOutcome, listHistory, registerPhone, test } from '@foyerkey/dev/testing/server-fixtures';
import { connectApp, connectUnit } from '@foyerkey/dev/testing/socket-client';
import { routes } from '@foyerkey/protocol';
import { expect } from 'vitest';
import { getTimestamp } from '../../clock';

test('unauthorised_entry reaches every phone with alerts on, and door_open_timeout only the admin', async ({
  environment,
  building,
  unit,
}) => {
  const [resident, mutedResident] = [await environment.addMember(building), await environment.addMember(building)];
  await mutedResident.api.callRoute(routes.updateMe, { body: { alertsEnabled: false } });
  const phones = [
    building.admin,
    resident,
    await environment.createSession(resident),
    mutedResident,
    await environment.claimUnit(building),
  ];
  const tokens = await Promise.all(phones.map((phone) => registerPhone(phone)));
  const apps = await Promise.all(phones.map((phone) => connectApp(environment.serverUrl, phone)));
  await unit.sendEvent('door_open_timeout');
  await unit.sendEvent('unauthorised_entry');

  const expectedTypes = [
    ['door_open_timeout', 'unauthorised_entry'],
    ['unauthorised_entry'],
    ['unauthorised_entry'],
    [],
    [],
  ];
  const pushes = await Promise.all(tokens.map((token) => drainPushes(environment, token)));
  expect(pushes.map((payloads) => payloads.map(({ data }) => data.type).sort())).toEqual(expectedTypes);
  await expect
    .poll(() =>
      apps.map((app) =>
        app
          .listFrames({ type: 'alert' })
          .map(({ event }) => event.type)
          .sort(),
      ),
    )
    .toEqual(expectedTypes);
});

test('100 alerts in 10 s are 100 events and one push, and the fixed window holds across processes', async ({
  environment,
  secondServer,
  building,
  unit,
}) => {
  const token = await registerPhone(building.admin);
  for (let second = 0; second < 10; second++) {
    await Promise.all(Array.from({ length: 10 }, () => unit.sendEvent('unauthorised_entry')));
    environment.clock.advanceTime(1_000);
  }
  expect(await listHistory(building)).toHaveLength(100);
  const [push, ...laterPushes] = await drainPushes(environment, token);
  expect(laterPushes).toEqual([]);
  expect((await building.admin.api.callRoute(routes.getEvent, { params: push.data })).mergedCount).toBe(100);

  const movedUnit = await connectUnit(secondServer.url, building);
  environment.clock.advanceTime(5_000);
  await movedUnit.sendEvent('unauthorised_entry');
  expect(await drainPushes(environment, token)).toHaveLength(1);
  environment.clock.advanceTime(15_000);
  await movedUnit.sendEvent('unauthorised_entry');
  expect(await drainPushes(environment, token)).toHaveLength(2);
});

test('a delayed alert says when it happened and silences no live one, and a resent one is not pushed again', async ({
  environment,
  building,
  unit,
}) => {
  const token = await registerPhone(building.admin);
  const delayedFields = { eventId: crypto.randomUUID(), occurredAt: getTimestamp(environment.clock, -25 * 60_000) };
  await unit.sendEvent('unauthorised_entry', delayedFields);
  await drainPushes(environment, token);
  await unit.sendEvent('unauthorised_entry');
  environment.clock.advanceTime(31_000);
  await unit.sendEvent('unauthorised_entry', delayedFields);
  expect((await drainPushes(environment, token)).map(({ message }) => message)).toEqual([
    'Front door was opened without a tag or the app. This happened 25 minutes ago.',
    'Front door was opened without a tag or the app.',
  ]);
});

test('an acknowledgement covers the merged alerts, and not one that is merged afterwards', async ({
  environment,
  building,
  unit,
  params,
}) => {
  const resident = await environment.addMember(building);
  const getHomeAlert = async ({ api }) =>
    (await api.callRoute(routes.getUnitSummary, { params })).summary.unacknowledgedAlert;
  const acknowledgeAlert = ({ api }, { id }) => api.sendRequest(routes.acknowledgeAlert, { params: { eventId: id } });
  for (const type of ['tag_denied', 'unauthorised_entry', 'unauthorised_entry', 'door_open_timeout'])
    await unit.sendEvent(type);
  const [timeoutAlert, secondAlert, firstAlert, deniedEvent] = await listHistory(building);
  expect(await getHomeAlert(building.admin)).toEqual(secondAlert);

  await acknowledgeAlert(resident, firstAlert);
  expect((await acknowledgeAlert(building.admin, secondAlert)).body).toMatchObject({
    event: { acknowledgedByName: resident.displayName },
    mergedCount: 2,
    precedingEvents: [{ type: 'tag_denied' }, { type: 'member_approved' }],
  });
  expect([await getHomeAlert(resident), await getHomeAlert(building.admin)]).toEqual([null, timeoutAlert]);
  expect(await getOutcome(acknowledgeAlert(resident, deniedEvent))).toBe('400 validation_failed');

  await unit.sendEvent('unauthorised_entry');
  expect(await getHomeAlert(resident)).toMatchObject({ type: 'unauthorised_entry', acknowledgedAt: null });
});

test('a test alert goes to the calling phone alone, and /me says whether it can', async ({
  environment,
  building,
  params,
}) => {
  const { admin } = building;
  const sendTestAlert = async ({ api }) => [
    (await api.callRoute(routes.getMe)).pushStatus,
    await getOutcome(api.sendRequest(routes.sendTestAlert, { params })),
  ];
  const otherToken = await registerPhone(await environment.createSession(admin));
  expect(await sendTestAlert(admin)).toEqual(['no_token', '409 push_unavailable']);
  const token = await registerPhone(admin);
  expect(await sendTestAlert(admin)).toEqual(['ready', '204']);
  expect([await drainPushes(environment, token), await drainPushes(environment, otherToken)]).toMatchObject([
    [{ data: { type: 'test_alert' } }],
    [],
  ]);
  environment.pushSender.setBehavior('fail', token);
  expect(await sendTestAlert(admin)).toEqual(['ready', '503 service_unavailable']);
});

test('without a gateway an alert still reaches open apps', async ({ environment, building, params }) => {
  building.simulator.stop();
  const { url } = await environment.startServer({ pushSender: null });
  const admin = await environment.createSession(building.admin, url);
  const app = await connectApp(url, admin);
  await (await connectUnit(url, building)).sendEvent('unauthorised_entry');
  expect((await app.takeFrame({ type: 'alert' })).event).toEqual((await listHistory(building))[0]);
  expect((await admin.api.callRoute(routes.getMe)).pushStatus).toBe('no_gateway');
  expect(await getOutcome(admin.api.sendRequest(routes.sendTestAlert, { params }))).toBe('409 push_unavailable');
});

test('an alert is not merged into a window of the unclaimed unit, nor into one dated in the future', async ({
  environment,
  building,
  unit,
}) => {
  await building.admin.api.callRoute(routes.deleteMembership, { params: building.admin });
  await unit.sendEvent('unauthorised_entry');
  const token = await registerPhone(await environment.claimUnit(building));
  await unit.sendEvent('unauthorised_entry');
  expect(await drainPushes(environment, token)).toHaveLength(1);
  await environment.query("update push_windows set opened_at = opened_at + interval '2 hours' where unit_id = $1", [
    building.unitId,
  ]);
  await unit.sendEvent('unauthorised_entry');
  expect(await drainPushes(environment, token)).toHaveLength(2);
});
