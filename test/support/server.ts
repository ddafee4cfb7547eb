import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { contextOf } from '@aprumo/server/context';
import { jobs } from '@aprumo/server/jobs/index';
import { workerOptions } from '@aprumo/server/jobs/worker';
import express from 'express';
import { runOnce } from 'graphile-worker';
import { pino } from 'pino';
import { dropDatabase, siblingUrl } from '../../dev/server/databases';
import { startDevServer } from '../../dev/server/dev-server';
import { createApiClient } from './client';
import { NOW } from './time';

export const generateDatabaseUrl = () =>
  siblingUrl(`aprumo_test_${randomBytes(6).toString('hex')}`);

/**
 * Starts the dev server with its clock fixed at NOW. `stop` drops the database.
 * Clients created by `signUp` send `clientHeaders` with every request.
 */
export async function startTestServer({
  databaseUrl = generateDatabaseUrl(),
  clientHeaders = {},
  ...options
} = {}) {
  const photoDirectory = await mkdtemp(join(tmpdir(), 'aprumo-photos-'));
  const server = await startDevServer({
    databaseUrl,
    photoDirectory,
    log: pino({ level: 'error' }),
    ...options,
  });
  server.clock.hold(NOW);

  return {
    ...server,
    databaseUrl,
    photoDirectory,
    clientHeaders,
    guest: createApiClient(server.url),
    sql: async (text, values = []) =>
      (await server.runtime.pool.query(text, values)).rows,

    /** No worker runs in tests. This runs each periodic job, then all that is queued, retries included. */
    async runJobs() {
      for (const job of Object.values(jobs)) {
        if (job.cron) await job.run(contextOf(server.runtime));
      }
      await server.runtime.pool.query(
        'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())',
      );
      await runOnce(workerOptions(server.runtime));
    },

    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(photoDirectory, { recursive: true, force: true });
    },
  };
}

/** A `pages` option that serves an exported Expo app at every other path. */
export const exportedApp = (directory) => (app) =>
  app
    .use((_request, response, next) => {
      response.removeHeader('Content-Security-Policy');
      next();
    })
    .use(express.static(directory))
    .get(/^\/(?!api\/|photos\/)/, (_request, response) =>
      response.sendFile('index.html', { root: directory }),
    );
