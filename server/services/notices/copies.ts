import { timeOf } from '@aprumo/domain/days';
import { formatShortDate } from '@aprumo/domain/format/days';
import { formatPhone } from '@aprumo/domain/format/phone';
import type { NoticeKind } from '@aprumo/domain/notices';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';
import { notices } from '../../models/notices';
import type { Shop } from '../../models/shops';
import { loadUser } from '../auth/users';
import { loadShop } from '../shops/access';
import { buildBookingUrl, buildNoticeUrl } from './links';
import { type NoticeRow, selectNotices } from './queries';
import { isMuted } from './settings';
import { wordNotice } from './wording';

const selectNoticeById = prepared('notice_by_id', (db) =>
  selectNotices(db).where(eq(notices.id, sql.placeholder('noticeId'))),
);

/** What a customer must learn even with the app closed and no e-mail. */
const URGENT: NoticeKind[] = ['visit_moved', 'visit_cancelled', 'time_opened'];

const SIGNATURE =
  'Aprumo. Para escolher o que você recebe, abra Conta > Notificações no app.';

/** A delayed reminder or move notice may state a time that the visit no longer has. */
function isOutdated({ notice, visit }: NoticeRow, now: Date): boolean {
  if (notice.kind !== 'reminder' && notice.kind !== 'visit_moved') return false;
  const isCurrent =
    visit?.status === 'booked' &&
    visit.start > now &&
    visit.day === notice.facts?.date &&
    timeOf(visit.startMinute) === notice.facts.time;
  return !isCurrent;
}

function buildMailText(ctx: Context, shop: Shop, row: NoticeRow): string {
  const { body } = wordNotice(row, ctx.now);
  if (row.notice.audience !== 'customer') return `${body}\n\n${SIGNATURE}`;
  const contactLines = [
    shop.name,
    shop.address,
    shop.phone && formatPhone(shop.phone),
    buildNoticeUrl(ctx, shop, row.notice),
  ].filter(Boolean);
  return `${body}\n\n${contactLines.join('\n')}\n\n${SIGNATURE}`;
}

function buildSmsText(ctx: Context, shop: Shop, row: NoticeRow): string {
  const { date, time } = row.notice.facts ?? {};
  const url = buildBookingUrl(ctx, shop, { date, time });
  if (row.notice.kind === 'time_opened' && date && url) {
    // 140 characters leave no room for the full text or for ids in the URL.
    return `Aprumo: vaga ${formatShortDate(date)}, ${time}. ${url}`;
  }
  const { title, body } = wordNotice(row, ctx.now);
  return `Aprumo: ${title}. ${body}`;
}

/** Sends a notice by e-mail or, if urgent, by SMS, since a closed app receives nothing. */
export async function sendCopy(ctx: Context, noticeId: string): Promise<void> {
  const [row] = await selectNoticeById(ctx.db).execute({ noticeId });
  if (!row || isOutdated(row, ctx.now)) return;
  const { notice } = row;
  const user = await loadUser(ctx, notice.userId);
  const settings = user.notificationSettings;
  if (isMuted(notice, settings)) return;

  const shop = await loadShop(ctx, notice.shopId);
  const isUrgent =
    notice.audience === 'customer' && URGENT.includes(notice.kind);
  if (user.email && settings.email) {
    await ctx.adapters.mailer.send({
      to: user.email,
      subject: `${wordNotice(row, ctx.now).title} · ${shop.name}`,
      text: buildMailText(ctx, shop, row),
    });
  } else if (isUrgent && user.provedPhone && settings.sms) {
    await ctx.adapters.sms?.send({
      to: user.provedPhone,
      text: buildSmsText(ctx, shop, row),
    });
  }
}
