import { inArray, type SQL, type SQLWrapper } from 'drizzle-orm';

/** `column in (values)` with the constants inlined, which a prepared statement needs to use a partial index. */
export function isOneOf(column: SQLWrapper, values: readonly string[]): SQL {
  return inArray(column, values).inlineParams();
}
