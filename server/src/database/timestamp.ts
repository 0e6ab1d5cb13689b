import { type SQL, sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

export function parseDatabaseTimestamp(text: string): string {
  return new Date(text).toISOString();
}

/** A timestamptz column whose values are ISO 8601 strings in UTC, as in the API. */
export const timestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: parseDatabaseTimestamp,
});

/** Formats a timestamptz as parseDatabaseTimestamp does, for a value inside JSON, or to spare the event loop that work. */
export function formatTimestamp(value: SQL): SQL {
  return sql`to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
