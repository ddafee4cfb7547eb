import {
  visitNoticeKinds,
  type NotificationSettings,
} from '@aprumo/domain/notices';
import { eq } from 'drizzle-orm';
import type { UserContext } from '../../context';
import type { StoredNotice } from '../../models/notices';
import { users } from '../../models/users';
import { loadUser, lockUser } from '../auth/users';

export async function readSettings(
  ctx: UserContext,
): Promise<NotificationSettings> {
  return (await loadUser(ctx, ctx.user.id)).notificationSettings;
}

export async function changeSettings(
  ctx: UserContext,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const user = await lockUser(ctx);
  const notificationSettings = { ...user.notificationSettings, ...changes };
  await ctx.db
    .update(users)
    .set({ notificationSettings })
    .where(eq(users.id, user.id));
  return notificationSettings;
}

/** A muted notice stays in the inbox, with no alert and no copy. */
export function isMuted(
  { kind, audience }: StoredNotice,
  settings: NotificationSettings,
): boolean {
  const aboutAgenda =
    audience !== 'customer' && visitNoticeKinds.some((one) => one === kind);
  return aboutAgenda && !settings.agenda;
}
