import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { describeError } from '../log';

export type Db = NodePgDatabase;

const handles = new WeakMap<pg.Pool | pg.PoolClient, Db>();

/** One handle for each connection, so that its prepared queries are kept. */
export function dbOn(connection: pg.Pool | pg.PoolClient): Db {
  let db = handles.get(connection);
  if (!db) {
    db = drizzle({ client: connection, casing: 'snake_case' });
    handles.set(connection, db);
  }
  return db;
}

export function openPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: 10_000,
    // Compiling a query costs more than running any of ours. The threshold is
    // how loosely the name search forgives typos.
    options:
      '-c jit=off -c timezone=UTC -c pg_trgm.word_similarity_threshold=0.4',
    ...config,
  });
  // A cut connection emits an error, idle or in use, which unheard ends the process.
  const report = (error: Error): void =>
    log.warn({ error: describeError(error) }, 'database connection lost');
  pool.on('connect', (client) => client.on('error', report));
  pool.on('error', () => {});
  return pool;
}
