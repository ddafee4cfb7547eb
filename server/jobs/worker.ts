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

/** Runs queued and periodic jobs until stopped. */
export function startWorker(runtime: Runtime): Promise<Runner> {
  return run({
    ...workerOptions(runtime),
    concurrency: 3,
    parsedCronItems: parseCronItems(
      allJobs.flatMap(([task, { cron }]) =>
        cron ? [{ task, match: cron, options: { jobKey: task } }] : [],
      ),
    ),
  });
}
