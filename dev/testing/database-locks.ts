import { createClient } from '@foyerkey/server/database/database';
import { waitUntil } from '../wait-until';
import type { TestEnvironment } from './test-environment';

/** Runs a statement in a transaction that keeps its locks. Returns a function that commits it. */
export async function holdLock(
  { databaseUrl }: TestEnvironment,
  text: string,
  values: unknown[] = [],
): Promise<() => Promise<void>> {
  const client = createClient(databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query(text, values);
  return () => client.query('commit').then(() => client.end());
}

export function waitForLockWaiters(environment: TestEnvironment, count: number): Promise<void> {
  const text = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return waitUntil(`${count} statements wait for a lock`, async () => (await environment.query(text)).length >= count);
}
