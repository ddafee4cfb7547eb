import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

// Comments, psql commands and session settings vary by run or by pg_dump version.
const VARIABLE_LINE = /^(--|\\|SET |$)/;

/** Runs pg_dump with `flags`, and returns the lines of its SQL statements. */
export async function dumpDatabase(databaseUrl, flags = []) {
  const { stdout } = await promisify(execFile)('pg_dump', [
    '--no-owner',
    '--no-privileges',
    '--no-comments',
    ...flags,
    databaseUrl,
  ]);
  return stdout.split('\n').filter((line) => !VARIABLE_LINE.test(line));
}
