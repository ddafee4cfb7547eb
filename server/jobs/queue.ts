import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { jobs } from './index';

type Jobs = typeof jobs;

/** Queues a job in the caller's transaction: it runs only if that commits. */
export async function enqueue<Name extends keyof Jobs>(
  ctx: Context,
  name: Name,
  payload: Parameters<Jobs[Name]['run']>[1],
): Promise<void> {
  await ctx.db.execute(
    sql`select from graphile_worker.add_job(${name}, ${JSON.stringify(payload ?? {})}::json)`,
  );
}
