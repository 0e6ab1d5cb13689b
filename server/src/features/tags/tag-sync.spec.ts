import { test } from '@foyerkey/dev/testing/server-fixtures';
import { connectUnit, hashUids } from '@foyerkey/dev/testing/socket-client';
import { routes } from '@foyerkey/protocol';
import fc from 'fast-check';
import { expect } from 'vitest';
import { getTimestamp } from '../../clock';

const UID = '04A1B2C3';
const OTHER_UID = 'ED0BA996';

/** Saves a tag from a stored enrolment, which works whether or not the unit is connected. The label is the UID. */
async function addTag(environment, { admin, unitId }, uid) {
  const [{ id: commandId }] = await environment.query(
    `insert into commands (unit_id, kind, requested_by, status, created_at, expires_at, completed_at, tag_uid)
      values ($1, 'enrol_tag', $2, 'done', $3, $3, $3, $4) returning id`,
    [unitId, admin.id, getTimestamp(environment.clock), uid],
  );
  return (await admin.api.callRoute(routes.addTag, { params: { unitId }, body: { commandId, label: uid } })).tag.id;
}

const removeTag = ({ admin, unitId }, tagId) => admin.api.callRoute(routes.removeTag, { params: { unitId, tagId } });
const takeSync = (unit) => unit.takeFrame({ kind: 'sync_tags' });
const confirmSync = (unit, { commandId, uids }) => unit.sendResult(commandId, { tagListHash: hashUids(uids) });
/** The result of an unknown command passes through the synchronizer's queue, so its ack follows every earlier step. */
const flushSteps = (unit) => unit.sendResult(crypto.randomUUID());

async function getListState({ admin, unitId }) {
  const { tags, isSynced } = await admin.api.callRoute(routes.listTags, { params: { unitId } });
  return { isSynced, ...Object.fromEntries(tags.map(({ label, syncStatus }) => [label, syncStatus])) };
}

test('one sync is in flight, and only the result for the current list clears the pending states', async ({
  environment,
  building,
  unit,
}) => {
  const tagId = await addTag(environment, building, UID);
  const firstSync = await takeSync(unit);
  await addTag(environment, building, OTHER_UID);
  await removeTag(building, tagId);
  await unit.sendHeartbeat({ tagListHash: hashUids([OTHER_UID]) });
  await flushSteps(unit);
  expect(unit.frames).toEqual([]);

  await confirmSync(unit, firstSync);
  expect(await getListState(building)).toEqual({
    isSynced: false,
    [UID]: 'remove_pending',
    [OTHER_UID]: 'add_pending',
  });
  await confirmSync(unit, await takeSync(unit));
  await confirmSync(unit, firstSync);
  expect(await getListState(building)).toEqual({ isSynced: true, [OTHER_UID]: 'synced' });
});

test.for([{ status: 'failed' }, { tagListHash: hashUids([]) }, {}])(
  'the result %j is retried at the next heartbeat, not at once',
  async (result, { environment, building, unit }) => {
    await addTag(environment, building, UID);
    await unit.sendResult((await takeSync(unit)).commandId, result);
    await flushSteps(unit);
    expect([unit.frames, await getListState(building)]).toEqual([[], { isSynced: false, [UID]: 'add_pending' }]);
    await unit.sendHeartbeat();
    expect((await takeSync(unit)).uids).toEqual([UID]);
  },
);

async function expireSync(environment, { commandId }) {
  environment.clock.advanceTime(10_000);
  await expect
    .poll(() => environment.query('select status from commands where id = $1', [commandId]))
    .toEqual([{ status: 'expired' }]);
}

test('after a lost result, a matching heartbeat confirms the list', async ({ environment, building, unit }) => {
  await addTag(environment, building, UID);
  await expireSync(environment, await takeSync(unit));
  await unit.sendHeartbeat({ tagListHash: hashUids([UID]) });
  await expect.poll(() => getListState(building)).toEqual({ isSynced: true, [UID]: 'synced' });
});

test('an expired sync that the unit applies after a later one is corrected at once', async ({
  environment,
  building,
  unit,
}) => {
  const tagId = await addTag(environment, building, UID);
  const delayedSync = await takeSync(unit);
  await removeTag(building, tagId);
  await expireSync(environment, delayedSync);
  await confirmSync(unit, await takeSync(unit));
  await confirmSync(unit, delayedSync);
  expect(await getListState(building)).toEqual({ isSynced: false });
  expect((await takeSync(unit)).uids).toEqual([]);
});

test.for([
  ['lost its storage', []],
  ['is ahead of a restored database', [UID, OTHER_UID]],
])('a unit that %s gets the list again', async ([, unitUids], { environment, building, unit }) => {
  await addTag(environment, building, UID);
  await confirmSync(unit, await takeSync(unit));
  const nextConnection = await connectUnit(environment.serverUrl, building, { tagListHash: hashUids(unitUids) });
  const sync = await takeSync(nextConnection);
  expect([sync.uids, (await getListState(building)).isSynced]).toEqual([[UID], false]);
  await confirmSync(nextConnection, sync);
  expect((await getListState(building)).isSynced).toBe(true);
});

test('under adds, removals, disconnects and dropped frames, every UID on the door stays listed and the lists end equal', {
  timeout: 120_000,
}, async ({ environment, secondServer }) => {
  const uids = [UID, OTHER_UID, '04A1B2C3D4E5F6'];
  const stepArbitrary = fc.record({
    action: fc.constantFrom(
      'toggle',
      'toggle',
      'toggle',
      'confirm',
      'confirm',
      'dropCommand',
      'dropResult',
      'fail',
      'heartbeat',
      'timeout',
      'disconnect',
      'connect',
      'connect',
    ),
    index: fc.nat(2),
  });

  async function runSteps(steps) {
    const building = await environment.createBuilding({ isConnected: false });
    const tagIdByUid = new Map();
    let doorUids = [];
    let unit = null;
    const takeCommand = () => unit?.frames.shift();
    const applySync = (sync = takeCommand()) => {
      doorUids = sync?.uids ?? doorUids;
      return sync;
    };
    const actions = {
      async toggle(index) {
        const uid = uids[index];
        if (!tagIdByUid.has(uid)) return tagIdByUid.set(uid, await addTag(environment, building, uid));
        await removeTag(building, tagIdByUid.get(uid));
        tagIdByUid.delete(uid);
      },
      confirm: (_index, sync = applySync()) => sync && confirmSync(unit, sync),
      fail: (_index, sync = takeCommand()) => sync && unit.sendResult(sync.commandId, { status: 'failed' }),
      dropCommand: takeCommand,
      dropResult: () => applySync(),
      heartbeat: () => unit?.sendHeartbeat({ tagListHash: hashUids(doorUids) }),
      timeout() {
        // A frame that has not been read within the timeout is lost.
        unit?.frames.splice(0);
        environment.clock.advanceTime(10_000);
      },
      disconnect() {
        unit?.webSocket.terminate();
        unit = null;
      },
      async connect(index) {
        unit = await connectUnit(index ? environment.serverUrl : secondServer.url, building, {
          tagListHash: hashUids(doorUids),
        });
      },
    };

    await actions.connect(1);
    for (const { action, index } of steps) {
      await actions[action](index);
      if (unit) await flushSteps(unit);
      expect(Object.keys(await getListState(building))).toEqual(expect.arrayContaining(doorUids));
    }
    await actions.connect(1);
    const expectedState = {
      isSynced: true,
      ...Object.fromEntries([...tagIdByUid.keys()].map((uid) => [uid, 'synced'])),
    };
    await expect
      .poll(() => Promise.resolve(actions.confirm()).then(() => getListState(building)))
      .toEqual(expectedState);
    expect(doorUids).toEqual([...tagIdByUid.keys()].sort());
  }

  await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 25 }), runSteps), {
    seed: 7,
    numRuns: 20,
    endOnFailure: true,
  });
});
