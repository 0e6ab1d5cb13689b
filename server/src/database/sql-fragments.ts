import { SECOND_MS } from '@foyerkey/protocol';
import { inArray, type SQL, type SQLWrapper, sql } from 'drizzle-orm';

/** `column in (values)` with the constants inlined, which a prepared statement needs to use a partial index. */
export function isOneOf(column: SQLWrapper, values: readonly string[]): SQL {
  return inArray(column, values).inlineParams();
}

/**
 * True unless `startedAt` began a window of `durationMs` that is still open at `now`. A start far in the future does not
 * count, so a wall clock that was once wrong blocks nothing.
 */
export function isWindowClosed(startedAt: SQLWrapper, durationMs: number, now: SQLWrapper): SQL {
  const elapsed = sql`(${now}::timestamptz - ${startedAt})`;
  return sql`(${elapsed} between interval '-1 minute' and ${formatInterval(durationMs - 1)}) is not true`;
}

export function formatInterval(durationMs: number): SQL {
  return sql.raw(`interval '${durationMs / SECOND_MS} s'`);
}
