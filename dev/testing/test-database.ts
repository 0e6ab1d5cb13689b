import { randomBytes } from 'node:crypto';
import { createClient } from '@foyerkey/server/database/database';
import { migrateDatabase } from '@foyerkey/server/database/migrate-database';
import { getLocalDatabaseUrl } from '../local-database';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = createClient(getLocalDatabaseUrl('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createEmptyDatabase(): Promise<TestDatabase> {
  const name = `foyerkey_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(`create database ${name}`);
  return { url: getLocalDatabaseUrl(name), drop: () => runMaintenanceStatement(`drop database ${name} with (force)`) };
}

/** Creates a migrated throw-away database. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url);
  return database;
}
