import { createClient } from '@foyerkey/server/database/database';
import { describeError, getSqlState } from '@foyerkey/server/database/query-errors';
import pg from 'pg';

const INVALID_CATALOG_NAME = '3D000';

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = createClient(databaseUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function createDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  return runStatement(url.href, `create database ${pg.escapeIdentifier(databaseName)}`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select').catch((error: unknown) => {
      if (getSqlState(error) !== INVALID_CATALOG_NAME) throw error;
      return createDatabase(databaseUrl);
    });
  } catch (cause) {
    throw new Error(
      `cannot use PostgreSQL (${describeError(cause)}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`,
      { cause },
    );
  }
}
