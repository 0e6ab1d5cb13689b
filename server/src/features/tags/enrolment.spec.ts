import { getOutcome, listHistory, test } from '@foyerkey/dev/testing/server-fixtures';
import { connectUnit } from '@foyerkey/dev/testing/socket-client';
import { routes } from '@foyerkey/protocol';
import { expect } from 'vitest';

const requestEnrolment = ({ admin, unitId }) =>
  admin.api.sendRequest(routes.createCommand, { params: { unitId }, body: { kind: 'enrol_tag' } });
const getCommand = async ({ admin }, commandId) =>
  (await admin.api.callRoute(routes.getCommand, { params: { commandId } })).command;
const saveTag = ({ admin, unitId }, commandId, fields) =>
  getOutcome(
    admin.api.sendRequest(routes.addTag, { params: { unitId }, body: { commandId, label: 'Fob', ...fields } }),
  );

async function startEnrolment(building, unit) {
  await requestEnrolment(building);
  return (await unit.takeFrame({ kind: 'enrol_tag' })).commandId;
}

test('4-byte and 7-byte UIDs enrol from another process, open the door and stay distinct', async ({
  environment,
  secondServer,
  building,
}) => {
  const uids = ['ED0BA996', '04A1B2C3', '04A1B2C3D4E5F6'];
  const admin = await environment.createSession(building.admin, secondServer.url);
  for (const [index, uid] of uids.entries()) await environment.enrolTag({ ...building, admin }, uid, `Fob ${index}`);
  for (const uid of uids) building.simulator.presentTag(uid);
  await building.simulator.waitUntilAcknowledged();
  const events = await listHistory(building, 'tag_open');
  expect(events.map(({ tagLabel, maskedUid }) => `${tagLabel} ${maskedUid}`)).toEqual([
    'Fob 2 ••••••••••E5F6',
    'Fob 1 ••••••C3',
    'Fob 0 ••••••96',
  ]);
});

test.for([
  [{ uid: '04:a1:b2:c3' }, 'tag_already_added'],
  [{ uid: '08A1B2C3' }, 'tag_uid_random'],
  [{ uid: '04A1B2C3D4E5F6071829' }, 'tag_uid_unsupported'],
  [{}, 'tag_uid_unsupported'],
  [{ status: 'failed', error: 'tag_already_added' }, 'tag_already_added'],
  [{ status: 'failed', error: 'collision with 04A1B2C3' }, 'unit_error'],
])('the result %j fails the enrolment with %s', async ([result, error], { building, unit }) => {
  const firstCommandId = await startEnrolment(building, unit);
  await unit.sendResult(firstCommandId, { uid: '04A1B2C3' });
  await saveTag(building, firstCommandId);
  const commandId = await startEnrolment(building, unit);
  await unit.sendResult(commandId, result);
  expect(await getCommand(building, commandId)).toMatchObject({ status: 'failed', error });
  expect(await saveTag(building, commandId)).toBe('409 invalid_enrolment_status');
});

test('one enrolment is active per unit, until it is cancelled or expires; a late result completes none', async ({
  environment,
  building,
  unit,
}) => {
  const outcomes = await Promise.all(Array.from({ length: 6 }, () => getOutcome(requestEnrolment(building))));
  expect(outcomes.sort()).toEqual(['202', ...Array(5).fill('409 enrolment_active')]);
  const { commandId: cancelledId } = await unit.takeFrame({ kind: 'enrol_tag' });
  await building.admin.api.callRoute(routes.cancelEnrolment, { params: { commandId: cancelledId } });
  await unit.takeFrame({ type: 'cancel_command', commandId: cancelledId });

  const expiredId = await startEnrolment(building, unit);
  environment.clock.advanceTime(30_000);
  const activeId = await startEnrolment(building, unit);
  for (const commandId of [cancelledId, expiredId]) await unit.sendResult(commandId, { uid: '04A1B2C3' });
  expect(await Promise.all([cancelledId, expiredId, activeId].map((id) => getCommand(building, id)))).toMatchObject([
    { status: 'failed', error: 'cancelled', maskedUid: null },
    { status: 'expired', maskedUid: null },
    { status: 'sent', maskedUid: null },
  ]);
});

test('a unit that was disconnected during a cancellation learns of it when it reconnects', async ({
  environment,
  building,
  unit,
}) => {
  const commandId = await startEnrolment(building, unit);
  unit.webSocket.close();
  await unit.closeCode;
  await building.admin.api.callRoute(routes.cancelEnrolment, { params: { commandId } });
  const nextConnection = await connectUnit(environment.serverUrl, building);
  expect(await nextConnection.takeFrame({ type: 'cancel_command' })).toMatchObject({ commandId });
});

test('a read tag grants nothing until Save, a replayed result does not change it, and saving twice adds one tag', async ({
  building,
  unit,
}) => {
  const commandId = await startEnrolment(building, unit);
  await unit.sendResult(commandId, { uid: '04A1B2C3' });
  await unit.sendResult(commandId, { uid: 'ED0BA996' });
  await unit.sendHeartbeat();
  expect(unit.frames).toEqual([]);
  expect((await Promise.all([saveTag(building, commandId), saveTag(building, commandId)])).sort()).toEqual([
    '201',
    '409 invalid_enrolment_status',
  ]);
  expect((await unit.takeFrame({ kind: 'sync_tags' })).uids).toEqual(['04A1B2C3']);
  expect((await getCommand(building, commandId)).tagId).toBe((await listHistory(building, 'tag_added'))[0].tagId);
});

test('an enrolment can be saved for 10 minutes, with an approved holder, unless its UID was added meanwhile', async ({
  environment,
  building,
}) => {
  const commandIds = [];
  for (const uid of ['04A1B2C3', '04A1B2C3', 'ED0BA996']) commandIds.push(await environment.readTag(building, uid));
  environment.clock.advanceTime(9 * 60_000);
  for (const holder of [await environment.claimUnit(building), await environment.createUser()]) {
    expect(await saveTag(building, commandIds[0], { holderUserId: holder.id })).toBe('400 validation_failed');
  }
  expect([await saveTag(building, commandIds[0]), await saveTag(building, commandIds[1])]).toEqual([
    '201',
    '409 tag_already_added',
  ]);
  environment.clock.advanceTime(61_000);
  expect(await saveTag(building, commandIds[2])).toBe('409 invalid_enrolment_status');
});

test('a unit takes 5,000 tags and refuses one more', async ({ environment, building }) => {
  await environment.query(
    `insert into tags (unit_id, uid, label, sync_status, created_at)
      select $1, upper(left(md5(n::text), 14)), 'Fob', 'add_pending', now() from generate_series(1, 4999) as n`,
    [building.unitId],
  );
  await environment.enrolTag(building, '04A1B2C3', 'Last fob');
  expect(building.simulator.getState().uids).toHaveLength(5_000);
  expect(await saveTag(building, await environment.readTag(building, 'ED0BA996'))).toBe('409 tag_limit_reached');
});
