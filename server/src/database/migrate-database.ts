import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { createClient } from './database';
import { describeError } from './query-errors';

/** Runs `callback` on a connection without timeouts, while no other process migrates. */
export async function runWithMigrationLock(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<void>,
): Promise<void> {
  let client: pg.Client | undefined;
  try {
    client = createClient(databaseUrl);
    await client.connect();
    // The lock is released when the connection ends.
    await client.query("select pg_advisory_lock(hashtext('foyerkey_migrations'))");
    await callback(client);
  } catch (error) {
    throw new Error(`cannot use the database at DATABASE_URL: ${describeError(error)}`, { cause: error });
  } finally {
    await client?.end();
  }
}

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithMigrationLock(databaseUrl, (client) =>
    migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}
