import { fileURLToPath } from 'node:url';
import type pg from 'pg';
import type { Runtime } from './context';
import { dbOn, openPool } from './database/connection';
import { migrateDatabase } from './database/migrate';

const MIGRATIONS = fileURLToPath(new URL('./migrations', import.meta.url));

/** Connects to the database and brings it up to date. */
export async function openRuntime(
  database: pg.PoolConfig,
  given: Pick<Runtime, 'adapters' | 'config' | 'log'>,
): Promise<Runtime> {
  const pool = openPool(database, given.log);
  const sidePool = openPool({ ...database, max: 5 }, given.log);
  await migrateDatabase(sidePool, MIGRATIONS);
  return { ...given, pool, sidePool, db: dbOn(pool) };
}

export async function closeRuntime({ pool, sidePool }: Runtime): Promise<void> {
  await Promise.all([pool.end(), sidePool.end()]);
}
