import { sql, type Placeholder } from 'drizzle-orm';
import type { Db } from './connection';

/**
 * A query that Drizzle builds and PostgreSQL parses once. For the busiest
 * calls, where building a query costs more than running it.
 */
export function prepared<Query>(
  name: string,
  build: (db: Db) => { prepare: (name: string) => Query },
): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>();
  return (db) => {
    let query = queries.get(db);
    if (!query) {
      query = build(db).prepare(name);
      queries.set(db, query);
    }
    return query;
  };
}

/** The `values` of a prepared insert: one placeholder per column, named after it. */
export function createPlaceholders<Column extends string>(
  columns: Column[],
): Record<Column, Placeholder> {
  const entries = columns.map((column) => [column, sql.placeholder(column)]);
  return Object.fromEntries(entries) as Record<Column, Placeholder>;
}
