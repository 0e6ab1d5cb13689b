import { customType } from 'drizzle-orm/pg-core';

export function parseDatabaseTimestamp(text: string): string {
  return new Date(text).toISOString();
}

/** A timestamptz column whose values are ISO 8601 strings in UTC, as in the API. */
export const timestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: parseDatabaseTimestamp,
});
