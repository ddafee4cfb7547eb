import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const OLDEST_VERSION = 15;

/** From the environment or `.env`; else a local PostgreSQL as the system user. */
export function devDatabaseUrl(): string {
  const envFile = new URL('../../.env', import.meta.url);
  if (existsSync(envFile)) process.loadEnvFile(envFile);
  // Linux packages let a system user in without a password only on the socket.
  const socket = existsSync('/var/run/postgresql')
    ? '?host=/var/run/postgresql'
    : '';
  const user = encodeURIComponent(userInfo().username);
  return (
    process.env.DATABASE_URL ||
    `postgres://${user}@localhost/aprumo_dev${socket}`
  );
}

/** Another database on the same PostgreSQL. */
export function siblingUrl(name: string): string {
  const url = new URL(devDatabaseUrl());
  url.pathname = name;
  return url.href;
}

const nameOf = (url: string): string =>
  decodeURIComponent(new URL(url).pathname.slice(1));

async function administer(
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(siblingUrl('postgres'));
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Set DATABASE_URL, in the environment or .env, to a running PostgreSQL ${OLDEST_VERSION} or newer with a role that may create databases (${message || code}).`,
    );
  } finally {
    await client.end();
  }
}

export function ensureDatabase(url: string): Promise<void> {
  return administer(async (client) => {
    const { rows } = await client.query<{ version: string; present: boolean }>(
      "select current_setting('server_version') as version, exists(select from pg_database where datname = $1) as present",
      [nameOf(url)],
    );
    const { version = '', present } = rows[0] ?? {};
    if (parseInt(version) < OLDEST_VERSION) throw new Error(`found ${version}`);
    if (!present)
      await client.query(`create database ${pg.escapeIdentifier(nameOf(url))}`);
  });
}

export function dropDatabase(url: string): Promise<void> {
  return administer((client) =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(nameOf(url))} with (force)`,
    ),
  );
}
