import { fillPlaceholders, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { DRIZZLE_OPTIONS, type Executor, getOnlyRow } from './database';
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

/**
 * Defines a statement over a list of items. `buildSql` gets a subquery with one row per item: its `index`, and its fields
 * as `columnTypes`. A single item is passed as plain parameters, which PostgreSQL runs faster than a join with JSON.
 */
export function defineBatchStatement<Item extends object, Row>(
  name: string,
  columnTypes: Record<keyof Item, string>,
  buildSql: (items: SQL) => SQL,
): PreparedStatement<Item[], Row[]> {
  const listColumns = (formatColumn: (key: string, type: SQL) => SQL): SQL =>
    sql.join(
      Object.entries<string>(columnTypes).map(([key, type]) => formatColumn(key, sql.raw(type))),
      sql`, `,
    );
  const parameters = listColumns((key, type) => sql`${sql.placeholder(key)}::${type} as ${sql.identifier(key)}`);
  const definitions = listColumns((key, type) => sql`${sql.identifier(key)} ${type}`);
  const runForOne = defineStatement<Item, Row>(`${name}_one`, () => buildSql(sql`(select 0 as index, ${parameters})`));
  const runForMany = defineStatement<{ json: string }, Row>(`${name}_many`, ({ json }) =>
    buildSql(sql`(select ordinality::int - 1 as index, *
      from rows from (json_to_recordset(${json}) as (${definitions})) with ordinality)`),
  );
  return (executor, items) =>
    items.length === 1 ? runForOne(executor, getOnlyRow(items)) : runForMany(executor, { json: JSON.stringify(items) });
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
