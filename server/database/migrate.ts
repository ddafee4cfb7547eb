import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { dbOn } from './connection';

const MIGRATION_LOCK = 0x61707275;

/** Brings the database up to date. Processes that start together take turns. */
export async function migrateDatabase(
  pool: pg.Pool,
  migrationsFolder: string,
): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(dbOn(client), { migrationsFolder });
    await runMigrations({ pgPool: pool });
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}
