import type { NewNotice } from '../../adapters/push';
import type { Caller, Context } from '../../context';

/** Its `userId` is null for a walk-in, or for a barber without an account. */
export type Addressed = Omit<NewNotice, 'userId'> & { userId: string | null };

/**
 * Tells people of a change, in its transaction. Each gets only the first notice
 * addressed to them, and whoever made the change gets none.
 */
export async function notify(
  ctx: Context & { user?: Caller },
  ...notices: Addressed[]
): Promise<void> {
  const byUser = new Map<string, NewNotice>();
  for (const { userId, ...notice } of notices) {
    if (userId && userId !== ctx.user?.id && !byUser.has(userId))
      byUser.set(userId, { ...notice, userId });
  }
  if (byUser.size > 0) await ctx.adapters.push.send(ctx, [...byUser.values()]);
}
