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
