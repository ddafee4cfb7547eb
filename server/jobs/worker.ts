import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import { contextOf, type Runtime } from '../context';
import { describeError } from '../log';
import { jobs } from './index';
import type { Job } from './job';

const RESTART_MS = 1000;
const allJobs = Object.entries<Job<never>>(jobs);

function taskFor(runtime: Runtime, name: string, job: Job<never>): Task {
  return async (payload) => {
    try {
      await job.run(contextOf(runtime), payload as never);
    } catch (error) {
      runtime.log.error(
        { job: name, error: describeError(error) },
        'job failed',
      );
      // The queue stores the message, and the real one may quote a person's data.
      throw new Error(`${name} failed`);
    }
  };
}

export function workerOptions(runtime: Runtime): RunnerOptions {
  return {
    pgPool: runtime.sidePool,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      allJobs.map(([name, job]) => [name, taskFor(runtime, name, job)]),
    ),
    logger: new Logger(() => (level, message) => {
      if (level === 'error') runtime.log.warn(message.split('\n')[0]);
    }),
  };
}

function startRunner(runtime: Runtime): Promise<Runner> {
  return run({
    ...workerOptions(runtime),
    concurrency: 3,
    // Unbatched, a connection cut while a result is recorded crashes the process.
    preset: { worker: { completeJobBatchDelay: 50, failJobBatchDelay: 50 } },
    parsedCronItems: parseCronItems(
      allJobs.flatMap(([task, { cron }]) =>
        cron ? [{ task, match: cron, options: { jobKey: task } }] : [],
      ),
    ),
  });
}

/** Runs queued and periodic jobs until stopped. A runner that loses the database ends, so another follows it. */
export function startWorker(runtime: Runtime): { stop: () => Promise<void> } {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function keepRunning(): Promise<void> {
    const stopped = once(signal, 'abort');
    while (!signal.aborted) {
      try {
        const runner = await startRunner(runtime);
        await Promise.race([runner.promise, stopped]);
        if (signal.aborted) await runner.stop();
      } catch (error) {
        runtime.log.error({ error: describeError(error) }, 'jobs interrupted');
        await setTimeout(RESTART_MS);
      }
    }
  }

  const ended = keepRunning();
  return {
    stop(): Promise<void> {
      stopping.abort();
      return ended;
    },
  };
}
