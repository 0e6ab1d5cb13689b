import { randomUUID } from 'node:crypto';
import { holdLock, waitForLockWaiters } from '@foyerkey/dev/testing/database-locks';
import { getOutcome, listHistory, openTestContext, test } from '@foyerkey/dev/testing/server-fixtures';
import { connectApp, connectUnit, openUnitSocket } from '@foyerkey/dev/testing/socket-client';
import { routes } from '@foyerkey/protocol';
import fc from 'fast-check';
import { expect } from 'vitest';
import { rotateUnitKey } from '../features/units/provision-unit';

test('answers 401 to a wrong key, the claim secret and a malformed serial, and keeps the live connection', async ({
  environment,
  building,
  unit,
}) => {
  for (const override of [
    { unitKey: 'wrong' },
    { unitKey: building.claimSecret },
    { unitKey: '' },
    { serial: 'A\0B' },
  ]) {
    await expect(openUnitSocket(environment.serverUrl, { ...building, ...override })).rejects.toThrow('401');
  }
  await unit.sendHeartbeat();
});

test('closes with 4426 for an unsupported protocolVersion', async ({ unit }) => {
  unit.sendFrame({ type: 'hello', protocolVersion: 2 });
  expect(await unit.closeCode).toBe(4426);
});

test('closes with 4408 when no hello arrives within 10 s', async ({ environment }) => {
  const unit = await openUnitSocket(environment.serverUrl, await environment.provisionUnit());
  environment.clock.advanceTime(10_000);
  expect(await unit.closeCode).toBe(4408);
});

test('takes a frame of 4 KiB and closes with 1009 for a larger one', async ({ unit }) => {
  unit.webSocket.send('{"type":"future"}'.padEnd(4096));
  await unit.sendHeartbeat({ futureField: true });
  expect(unit.frames).toEqual([]);
  unit.webSocket.send('{"type":"future"}'.padEnd(4097));
  expect(await unit.closeCode).toBe(1009);
});

test.for(['the same process', 'another process'])(
  'a new connection on %s replaces the old one with 4409, and outlives its closing',
  async (location, { environment, secondServer, building, unit, params }) => {
    await environment.startSimulator(
      building,
      location === 'another process' ? secondServer.url : environment.serverUrl,
    );
    expect(await unit.closeCode).toBe(4409);
    const { command } = await building.admin.api.callRoute(routes.createCommand, { params, body: { kind: 'open' } });
    expect(command.status).toBe('done');
  },
);

test('of simultaneous connections exactly one remains', async ({ environment }) => {
  const credentials = await environment.provisionUnit();
  const clients = await Promise.all(
    Array.from({ length: 10 }, () => openUnitSocket(environment.serverUrl, credentials)),
  );
  const listOpenClients = () => clients.filter(({ webSocket }) => webSocket.readyState === webSocket.OPEN);
  await expect.poll(() => listOpenClients().length).toBe(1);
  await listOpenClients()[0].sendHello();
});

test('answers a bad report with invalid_frame and its reportId, and stays connected', async ({ unit }) => {
  const eventId = randomUUID();
  unit.sendFrame({ type: 'event', eventId, eventType: 'remote_open', occurredAt: null });
  expect(await unit.takeFrame({ type: 'error' })).toMatchObject({
    code: 'invalid_frame',
    reportId: eventId,
    message: expect.stringContaining('eventType'),
  });
  await unit.sendHeartbeat();
});

test('malformed frames never fail a task, close the socket or lose an acknowledged event', async ({
  environment,
  building,
  unit,
}) => {
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', '\ud800', '0000-00-00T00:00:00Z', '9999-12-31T23:59:59Z', 1e308),
  );
  const frameArbitrary = fc.record({
    type: fc.constantFrom('event', 'event', 'command_result', 'heartbeat'),
    eventId: fc.oneof(fc.noBias(fc.uuid()), valueArbitrary),
    commandId: fc.oneof(fc.uuid(), valueArbitrary),
    eventType: fc.oneof(fc.constantFrom('tag_open', 'tag_denied', 'unauthorised_entry'), valueArbitrary),
    status: fc.constantFrom('done', 'failed', 7),
    doorState: fc.constantFrom('open', 'ajar'),
    uptimeMs: fc.oneof(fc.nat(), valueArbitrary),
    ...Object.fromEntries(['occurredAt', 'uid', 'error', 'tagListHash'].map((key) => [key, valueArbitrary])),
  });
  const messageArbitrary = fc.oneof(
    { arbitrary: frameArbitrary.map((frame) => JSON.stringify(frame)), weight: 5 },
    fc.json({ maxDepth: 2 }),
    fc.string(),
    fc.uint8Array(),
  );
  const messages = fc.sample(messageArbitrary, { seed: 5, numRuns: 800 });
  for (const message of messages) unit.webSocket.send(message);
  await unit.sendEvent('door_open_timeout');

  const storedIds = (await environment.query('select report_id from events where unit_id = $1', [building.unitId])).map(
    (row) => row.report_id,
  );
  const acknowledgedIds = unit
    .listFrames({ type: 'ack' })
    .map(({ reportId }) => reportId)
    .filter((id) => messages.join().includes(`"eventId":"${id}"`));
  expect(acknowledgedIds.length).toBeGreaterThan(30);
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
  expect(await listHistory(building)).toHaveLength(storedIds.length);
  expect(environment.logLines.filter((line) => line.includes('task failed'))).toEqual([]);
});

test('a report that cannot be stored gets no answer, and its UID stays out of the log', async ({
  environment,
  building,
  unit,
}) => {
  const frame = { type: 'event', eventId: randomUUID(), eventType: 'tag_denied', occurredAt: null, uid: 'DEADBEEF' };
  await environment.query(`alter table events add constraint refuse_report check (report_id <> '${frame.eventId}')`);
  unit.sendFrame(frame);
  await expect.poll(() => environment.logLines.join()).toContain('refuse_report');
  await unit.sendHeartbeat();
  expect(unit.frames).toEqual([]);
  expect(environment.logLines.splice(0).join()).not.toContain('DEADBEEF');

  await environment.query('alter table events drop constraint refuse_report');
  await unit.sendEvent('tag_denied', frame);
  expect(await listHistory(building)).toHaveLength(1);
});

test('drops a unit that does not read its socket', async ({ unit }) => {
  unit.webSocket.pause();
  const sendUntilClosed = () => {
    for (let index = 0; index < 500; index++) unit.sendFrame({ type: 'event', eventId: 'x'.repeat(4_000) });
    return unit.webSocket.readyState;
  };
  await expect.poll(sendUntilClosed).not.toBe(unit.webSocket.OPEN);
});

test('a unit is online by its last heartbeat, whatever its socket does', async ({
  environment,
  building,
  unit,
  params,
}) => {
  const getUnit = async () => (await building.admin.api.callRoute(routes.getMe)).memberships[0].unit;
  await unit.sendHeartbeat({ doorState: 'open' });
  expect(await getUnit()).toMatchObject({ online: true, doorState: 'open' });
  environment.clock.advanceTime(61_000);
  expect(await getUnit()).toMatchObject({ online: false, doorState: 'unknown' });
  expect(
    await getOutcome(building.admin.api.sendRequest(routes.createCommand, { params, body: { kind: 'open' } })),
  ).toBe('409 unit_offline');

  const nextConnection = await connectUnit(environment.serverUrl, building);
  nextConnection.webSocket.close();
  await nextConnection.closeCode;
  expect(await getUnit()).toMatchObject({ online: true, doorState: 'closed' });
});

test('a connection that races a key rotation is refused', async ({ environment, building, unit }) => {
  const context = await openTestContext(environment);
  const releaseLock = await holdLock(environment, 'select from unit_presence where unit_id = $1 for update', [
    building.unitId,
  ]);
  const rotation = rotateUnitKey(context, building.unitId);
  await waitForLockWaiters(environment, 1);
  const connection = openUnitSocket(environment.serverUrl, building).catch((error) => error.message);
  await waitForLockWaiters(environment, 2);

  await releaseLock();
  await rotation;
  expect([await connection, await unit.closeCode]).toEqual([expect.stringContaining('401'), 4409]);
});

test('stopping waits for the result of an open that another process requested', async ({
  environment,
  building,
  params,
}) => {
  building.simulator.stop();
  const server = await environment.startServer();
  const unit = await connectUnit(server.url, building);
  const app = await connectApp(server.url, building.admin);
  const response = building.admin.api.callRoute(routes.createCommand, { params, body: { kind: 'open' } });
  const { commandId } = await unit.takeFrame({ kind: 'open' });
  const stopping = server.stop();
  await app.closeCode;
  unit.sendFrame({ type: 'command_result', commandId, status: 'done' });
  expect([(await response).command.status, await unit.closeCode]).toEqual(['done', 1001]);
  await stopping;
});
