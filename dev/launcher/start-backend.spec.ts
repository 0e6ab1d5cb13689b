import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS, parseLinkCode, routes } from '@foyerkey/protocol';
import { openDatabase } from '@foyerkey/server/database/database';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { ApiClient } from '../api-client';
import { SEED_ACCOUNTS, SEED_PASSWORD } from '../seed/seed-accounts';
import { createTestDatabase, type TestDatabase } from '../testing/test-database';
import { createPortArguments } from './create-port-arguments';
import { type DevOptions, parseDevOptions } from './dev-options';
import { type Backend, startBackend } from './start-backend';

let database: TestDatabase;
let options: DevOptions;
let backend: Backend;

beforeEach(async () => {
  database = await createTestDatabase();
  options = { ...parseDevOptions(await createPortArguments()), databaseUrl: database.url };
});

afterEach(async () => {
  await backend?.stop();
  await database.drop();
});

/** Starts with empty unit storage, as a new clone does, and signs in as the admin. */
async function startAsAdmin() {
  const storageDirectory = mkdtempSync(join(tmpdir(), 'foyerkey-units-'));
  onTestFinished(() => rmSync(storageDirectory, { recursive: true }));
  backend = await startBackend(options, storageDirectory);
  const body = { email: SEED_ACCOUNTS.admin.email, password: SEED_PASSWORD };
  const { sessionToken } = await new ApiClient(options.server.url).callRoute(routes.logIn, { body });
  const api = new ApiClient(options.server.url, sessionToken);
  const { memberships } = await api.callRoute(routes.getMe);
  expect(memberships).toMatchObject([{ role: 'admin', unit: { label: 'Linden Court', online: true } }]);
  return (route, body) => api.callRoute(route, { params: { unitId: memberships[0].unitId }, body });
}

async function expectSeedData(callRoute) {
  const { members } = await callRoute(routes.listMembers);
  expect(members.map(({ status }) => status)).toEqual(['approved', 'approved', 'approved', 'pending']);
  const { events } = await callRoute(routes.listEvents);
  expect(events).toHaveLength(19);
  expect(Date.parse(events[0].occurredAt)).toBeLessThan(Date.now());
  expect(Date.parse(events.at(-1).occurredAt)).toBeLessThan(Date.now() - 3 * DAY_MS);
  await expect.poll(() => backend.units[0].simulator.getState().uids).toHaveLength(3);
}

describe('startBackend', { timeout: 90_000 }, () => {
  it('creates a missing database, and seeds a claimed and an unclaimed unit', async () => {
    await database.drop();
    const callRoute = await startAsAdmin();
    await expectSeedData(callRoute);
    const claim = { ...parseLinkCode(backend.units[1].linkCode), apartmentNumber: '1' };
    expect((await callRoute(routes.claimUnit, claim)).membership.role).toBe('admin');
    const { headers } = await fetch(`${options.server.url}/health`, { headers: { origin: options.app.url } });
    expect(headers.get('access-control-allow-origin')).toBe(options.app.url);
  });

  it('keeps the data and the link codes at a second start from another clone', async () => {
    const { command } = await (await startAsAdmin())(routes.createCommand, { kind: 'open' });
    const firstUnits = backend.units.map(({ linkCode }) => ({ linkCode }));
    await backend.stop();

    const { events } = await (await startAsAdmin())(routes.listEvents);
    expect(events).toHaveLength(20);
    expect(events[0].meta.commandId).toBe(command.id);
    expect(backend.units).toMatchObject(firstUnits);
  });

  it('seeds exactly once after an interrupted seed', async () => {
    const pool = openDatabase(database.url, 1).$client;
    const countRows = async (tableName) => (await pool.query(`select from ${tableName}`)).rowCount;
    // The constraint ends the seed at its first approval, after it has stored members, tags and events.
    await pool.query("alter table events add constraint interrupt_seed check (type <> 'member_approved')");
    await expect(startAsAdmin()).rejects.toThrow('approve returned 500');
    expect(await countRows('tags')).toBe(2);
    await pool.query('alter table events drop constraint interrupt_seed');

    await expectSeedData(await startAsAdmin());
    expect([await countRows('door_units'), await countRows('users')]).toEqual([2, 4]);
    await pool.end();
  });
});
