import { fillPlaceholders, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { DRIZZLE_OPTIONS, type Executor } from './database';
import { throwQueryError } from './query-errors';

type Placeholders<Values> = { [Name in keyof Values]-?: Placeholder };
export type PreparedStatement<Values, Result> = (executor: Executor, values: Values) => Promise<Result>;

interface PreparedQuery<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

const dialect = new PgDialect(DRIZZLE_OPTIONS);

/** Yields a placeholder for each property that a statement destructures, so the compiler checks their names. */
function createPlaceholders<Values>(): Placeholders<Values> {
  return new Proxy({} as Placeholders<Values>, { get: (_target, name) => sql.placeholder(String(name)) });
}

/** Defines a named SQL statement that PostgreSQL parses once per connection. */
export function defineStatement<Values extends object, Row>(
  name: string,
  buildSql: (placeholders: Placeholders<Values>) => SQL,
): PreparedStatement<Values, Row[]> {
  const { sql: text, params } = dialect.sqlToQuery(buildSql(createPlaceholders()));
  return (executor, values) =>
    executor.$client
      .query({ name, text, values: fillPlaceholders(params, values as Record<string, unknown>) })
      .then((result) => result.rows, throwQueryError);
}

/** Like defineStatement, for Drizzle's query builder. */
export function defineQuery<Names extends string, Result>(
  name: string,
  buildQuery: (
    executor: Executor,
    placeholders: Record<Names, Placeholder>,
  ) => { prepare(name: string): PreparedQuery<Result> },
): PreparedStatement<Record<Names, unknown>, Result> {
  const queryByExecutor = new WeakMap<Executor, PreparedQuery<Result>>();
  return (executor, values) => {
    const query =
      queryByExecutor.get(executor) ?? buildQuery(executor, createPlaceholders<Record<Names, unknown>>()).prepare(name);
    queryByExecutor.set(executor, query);
    return query.execute(values);
  };
}

/** Annotates the second parameter of a defineQuery callback. */
export type QueryParameters<Names extends string> = Record<Names, Placeholder>;
