import { createClient, openDatabase } from '@foyerkey/server/database/database';
import { migrateDatabase } from '@foyerkey/server/database/migrate-database';
import { type ProvisionedUnit, provisionUnit } from '@foyerkey/server/features/units/provision-unit';
import type pg from 'pg';
import { SEED_UNIT_LABEL, seedHistory } from './seed-history';

export interface SeededUnit extends ProvisionedUnit {
  name: string;
}

// The server stores only hashes of a unit's secrets. The simulator's copy is in the same database, so that every
// clone finds it and dropping the database resets everything.
const CREATE_TABLE_STATEMENT = `
  create schema if not exists dev;
  create table if not exists dev.simulated_units (
    id serial primary key,
    unit jsonb not null,
    is_seeded boolean not null default false
  )`;

/** Deletes the units of an interrupted seed, with all rows that refer to them. */
async function deleteUnseededUnits(client: pg.Client): Promise<void> {
  const unitIdsQuery = `select door_units.id from door_units
    join dev.simulated_units on unit ->> 'serial' = door_units.serial and not is_seeded`;
  const { rows } = await client.query<{ tableName: string }>(
    `select conrelid::regclass as "tableName" from pg_constraint where confrelid = 'door_units'::regclass`,
  );
  // The next seed opens at the same past times, which the rate limit would refuse.
  await client.query(`update users set last_open_at = null from memberships
    where user_id = users.id and unit_id in (${unitIdsQuery})`);
  for (const { tableName } of rows) await client.query(`delete from ${tableName} where unit_id in (${unitIdsQuery})`);
  await client.query(`delete from door_units where id in (${unitIdsQuery})`);
  await client.query('delete from dev.simulated_units where not is_seeded');
}

async function addUnit(client: pg.Client, databaseUrl: string, name: string): Promise<SeededUnit> {
  const database = openDatabase(databaseUrl);
  const unit = { name, ...(await provisionUnit(database).finally(() => database.$client.end())) };
  await client.query('insert into dev.simulated_units (unit) values ($1)', [unit]);
  return unit;
}

/** Seeds the database unless an earlier call completed. Returns the claimed unit, then the unclaimed one. */
export async function seedDatabase(databaseUrl: string): Promise<SeededUnit[]> {
  await migrateDatabase(databaseUrl);
  const client = createClient(databaseUrl);
  await client.connect();
  try {
    // Serializes concurrent seeds. The lock is released when the connection ends.
    await client.query("select pg_advisory_lock(hashtext('foyerkey_seed'))");
    await client.query(CREATE_TABLE_STATEMENT);
    await deleteUnseededUnits(client);
    const { rows } = await client.query<{ unit: SeededUnit }>('select unit from dev.simulated_units order by id');
    if (rows.length > 0) return rows.map(({ unit }) => unit);

    const claimedUnit = await addUnit(client, databaseUrl, SEED_UNIT_LABEL);
    const unclaimedUnit = await addUnit(client, databaseUrl, 'Spare unit');
    await seedHistory(databaseUrl, claimedUnit);
    await client.query('update dev.simulated_units set is_seeded = true');
    return [claimedUnit, unclaimedUnit];
  } finally {
    await client.end();
  }
}
