import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const FOREIGN_KEY_VIOLATION = '23503';
export const UNIQUE_VIOLATION = '23505';
export const DEADLOCK_DETECTED = '40P01';

/**
 * SQLSTATEs that say nothing about the statement: connection exception, read-only server, failed authorization, missing
 * database, rollback, insufficient resources, database not accepting connections, operator intervention, system error.
 */
const UNAVAILABLE_SQL_STATE_PATTERN = /^(08|25006|25P03|28|3D|40|53|55|57|58)/;

/** Marks an error of a direct driver call as a query error, as Drizzle does for its own calls. */
export function throwQueryError(cause: Error): never {
  throw new DrizzleQueryError('(driver call)', [], cause);
}

export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** True for a constraint violation or a deadlock, which one row of a statement can cause. */
export function isRowConflict(error: unknown): boolean {
  return /^(23|40P01)/.test(getSqlState(error) ?? '');
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const sqlState = getSqlState(error);
  return error instanceof DrizzleQueryError && (sqlState === undefined || UNAVAILABLE_SQL_STATE_PATTERN.test(sqlState));
}

/** Returns one line without query parameters. */
export function describeError(error: unknown): string {
  const cause = unwrapQueryError(error);
  // A failed connection to a host with several addresses is an AggregateError with an empty message.
  if (cause instanceof AggregateError) return describeError(cause.errors[0]);
  return (cause instanceof Error ? cause.message : String(cause)).replace(/\s+/g, ' ');
}
