import { randomUUID } from 'node:crypto';
import { getOutcome, listHistory, test } from '@foyerkey/dev/testing/server-fixtures';
import { connectUnit } from '@foyerkey/dev/testing/socket-client';
import { routes } from '@foyerkey/protocol';
import { expect } from 'vitest';
import { getTimestamp } from '../../clock';
import { runDatabaseTransaction } from '../../database/database';
import { listEvents } from './list-events';

test('paging neither skips nor repeats when events share a timestamp or arrive meanwhile', async ({
  environment,
  building,
  unit,
  params,
}) => {
  const occurredAt = getTimestamp(environment.clock);
  await Promise.all(Array.from({ length: 100 }, () => unit.sendEvent('tag_denied', { occurredAt })));
  const expectedIds = (await listHistory(building)).map(({ id }) => id);
  const firstPage = await building.admin.api.callRoute(routes.listEvents, { params });
  await unit.sendEvent('tag_denied', { occurredAt });
  const secondPage = await building.admin.api.callRoute(routes.listEvents, {
    params,
    query: { cursor: firstPage.nextCursor },
  });
  expect([firstPage.events.length, new Set(expectedIds).size, secondPage.nextCursor]).toEqual([50, 100, null]);
  expect([...firstPage.events, ...secondPage.events].map(({ id }) => id)).toEqual(expectedIds);
});

test('each filter lists its types, and an empty one lists all', async ({ environment, building, params }) => {
  await environment.query(
    'insert into events (unit_id, type, occurred_at) select $1, unnest(enum_range(null::event_type)), now()',
    [params.unitId],
  );
  const listTypes = async (type) =>
    (await building.admin.api.callRoute(routes.listEvents, { params, query: { type } })).events
      .map((event) => event.type)
      .sort();
  expect(await listTypes('opens')).toEqual(['remote_open', 'tag_open']);
  expect(await listTypes('denied')).toEqual(['tag_denied']);
  expect(await listTypes('alerts')).toEqual(['door_open_timeout', 'unauthorised_entry', 'unit_offline']);
  expect(await listTypes('')).toHaveLength(11);
});

test.for([{ type: 'everything' }, { cursor: 'nonsense' }, { cursor: btoa('[1e18,1]') }])(
  'returns 400 for the query %j',
  async (query, { building, params }) => {
    expect(await getOutcome(building.admin.api.sendRequest(routes.listEvents, { params, query }))).toBe(
      '400 validation_failed',
    );
  },
);

test('an eventId is stored once per unit', async ({ environment, building, unit }) => {
  const eventId = randomUUID();
  const otherBuilding = await environment.createBuilding({ isConnected: false });
  await Promise.all(
    [eventId, eventId, eventId.toUpperCase()].map((id) => unit.sendEvent('tag_denied', { eventId: id })),
  );
  await (await connectUnit(environment.serverUrl, otherBuilding)).sendEvent('tag_denied', { eventId });
  expect([(await listHistory(building)).length, (await listHistory(otherBuilding)).length]).toEqual([1, 1]);
});

test('an implausible time becomes the arrival time, and an old one is kept and marked as delayed', async ({
  environment,
  building,
  unit,
}) => {
  const [recentTime, oldTime, startTime] = [-30_000, -61_000, 0].map((offsetMs) =>
    getTimestamp(environment.clock, offsetMs),
  );
  for (const occurredAt of [
    null,
    '2019-12-31T23:59:59Z',
    getTimestamp(environment.clock, 120_000),
    recentTime,
    oldTime,
  ]) {
    await unit.sendEvent('tag_denied', { occurredAt });
  }
  const events = await listHistory(building);
  expect(events.map(({ meta }) => meta)).toEqual([
    ...Array(3).fill({ isTimeApproximate: true }),
    {},
    { isDelayed: true },
  ]);
  expect(events.slice(3).map(({ occurredAt }) => occurredAt)).toEqual([recentTime, oldTime]);
  expect(events[2].occurredAt >= startTime && events[0].occurredAt <= getTimestamp(environment.clock)).toBe(true);
});

test('an event whose uid has another length is still stored, masked', async ({ building, unit }) => {
  await unit.sendEvent('tag_denied', { uid: '04:a1:b2:c3:d4:e5:f6:07:18:29' });
  expect(await listHistory(building)).toMatchObject([
    { maskedUid: '••••••••••••••••1829', tagLabel: null, actorName: null },
  ]);
});

test("a page of a unit with far more events than the average reads only that page's rows", async ({
  environment,
  params,
}) => {
  await environment.query(`
    insert into door_units (serial, claim_secret_hash, unit_key_hash, label, tag_list_hash) select n, '', '', '', '' from generate_series(1, 300) as n;
    insert into events (unit_id, type, occurred_at)
      select id, 'tag_open', now() - n * interval '1 s' from door_units,
        generate_series(1, case when id = '${params.unitId}' then 5000 else 150 end) as n order by md5(id::text || n);
    analyze`);
  const readRowCount = await runDatabaseTransaction(environment.database, async (transaction) => {
    await transaction.$client.query('set local plan_cache_mode = force_generic_plan');
    const countReadRows = async () =>
      (
        await transaction.$client.query(
          "select (seq_tup_read + idx_tup_fetch)::int as count from pg_stat_xact_user_tables where relname = 'events'",
        )
      ).rows[0].count;
    const initialCount = await countReadRows();
    for (const filter of ['all', 'opens']) await listEvents(transaction, params.unitId, filter);
    return (await countReadRows()) - initialCount;
  });
  expect(readRowCount).toBe(2 * 51);
});
