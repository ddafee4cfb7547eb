import type { InboxState, Notice } from '@aprumo/domain/api/notices';
import type { Reply } from '@aprumo/domain/api/types';
import { and, desc, eq, inArray, lt, not, sql } from 'drizzle-orm';
import type { UserContext } from '../../context';
import { prepared } from '../../database/prepared';
import { found, PAGE_ROWS, toPage } from '../../database/rows';
import { notices } from '../../models/notices';
import { users } from '../../models/users';
import { selectNotices, type NoticeRow } from './queries';
import { comingReminders } from './reminders';
import { isMuted } from './settings';
import { wordNotice } from './wording';

const MOST_ALERTS = 5;

function noticeView(row: NoticeRow, now: Date): Notice {
  const { sort, userId, facts, createdAt, ...notice } = row.notice;
  return {
    ...notice,
    ...wordNotice(row, now),
    createdAt: createdAt.toISOString(),
    date: facts?.date,
    time: facts?.time,
    serviceIds: facts?.serviceIds,
    payoutId: facts?.payoutId,
  };
}

export async function listNotices(
  { db, user, now }: UserContext,
  cursor?: number,
): Promise<Reply<'GET /notices'>> {
  const rows = await selectNotices(db)
    .where(
      and(
        eq(notices.userId, user.id),
        cursor === undefined ? undefined : lt(notices.sort, cursor),
      ),
    )
    .orderBy(desc(notices.sort))
    .limit(PAGE_ROWS);
  const page = toPage(rows, ({ notice }) => [notice.sort]);
  return { ...page, items: page.items.map((row) => noticeView(row, now)) };
}

// Every open app asks for these again and again.
const callerId = sql.placeholder('id');
const unreadByCaller = and(eq(notices.userId, callerId), not(notices.read));
const unreadCount = prepared('unread_count', (db) =>
  db
    .select({
      unread: db.$count(notices, unreadByCaller),
      settings: users.notificationSettings,
    })
    .from(users)
    .where(eq(users.id, callerId)),
);
// Read ones hold their place, or reading would bring old ones up as news.
const latestNotices = prepared('latest_notices', (db) =>
  selectNotices(db)
    .where(eq(notices.userId, callerId))
    .orderBy(desc(notices.sort))
    .limit(MOST_ALERTS),
);

export async function inboxState(ctx: UserContext): Promise<InboxState> {
  const { id } = ctx.user;
  const { unread, settings } = found(await unreadCount(ctx.db).execute({ id }));
  const latest = unread > 0 ? await latestNotices(ctx.db).execute({ id }) : [];
  return {
    unread,
    alerts: latest
      // The phone has rung its own reminder by then.
      .filter(({ notice }) => notice.kind !== 'reminder')
      .filter(({ notice }) => !notice.read && !isMuted(notice, settings))
      .map((row) => noticeView(row, ctx.now)),
    reminders: await comingReminders(ctx),
  };
}

export async function markRead(
  { db, user }: UserContext,
  ids?: string[],
): Promise<void> {
  await db
    .update(notices)
    .set({ read: true })
    .where(
      and(
        eq(notices.userId, user.id),
        not(notices.read),
        ids && inArray(notices.id, ids),
      ),
    );
}
