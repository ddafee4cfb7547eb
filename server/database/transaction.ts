import type { Context } from '../context';
import { dbOn } from './connection';

/** Runs `work` with a context whose `db` is one transaction. Every write call gets one. */
export async function transact<C extends Context, Result>(
  ctx: C,
  work: (ctx: C) => Promise<Result>,
  ending: 'commit' | 'rollback' = 'commit',
): Promise<Result> {
  const client = await ctx.pool.connect();
  try {
    await client.query('begin');
    const result = await work({ ...ctx, db: dbOn(client) });
    await client.query(ending);
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
