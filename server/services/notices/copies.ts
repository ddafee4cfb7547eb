import { timeOf } from '@aprumo/domain/days';
import { formatPhone } from '@aprumo/domain/format/phone';
import type { NoticeKind } from '@aprumo/domain/notices';
import { tierAt } from '@aprumo/domain/premium';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { notices } from '../../models/notices';
import { loadUser } from '../auth/users';
import { loadShop } from '../shops/access';
import { bookingLink } from '../shops/links';
import { type NoticeRow, selectNotices } from './queries';
import { isMuted } from './settings';
import { wordNotice } from './wording';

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

/** How a customer reaches the shop, also without the app. */
async function shopDetails(ctx: Context, shopId: string): Promise<string> {
  const shop = await loadShop(ctx, shopId);
  const hasLink =
    shop.published && tierAt(shop.premiumUntil, ctx.now) === 'premium';
  return [
    shop.name,
    shop.address,
    shop.phone && formatPhone(shop.phone),
    hasLink && bookingLink(ctx, shop),
  ]
    .filter(Boolean)
    .join('\n');
}

/** A phone cannot be woken, so a notice also goes by e-mail or, if urgent, by SMS. */
export async function sendCopy(ctx: Context, noticeId: string): Promise<void> {
  const [row] = await selectNotices(ctx.db).where(eq(notices.id, noticeId));
  if (!row || isOutdated(row, ctx.now)) return;
  const { notice } = row;
  const user = await loadUser(ctx, notice.userId);
  const settings = user.notificationSettings;
  if (isMuted(notice, settings)) return;

  const { title, body } = wordNotice(row, ctx.now);
  const toCustomer = notice.audience === 'customer';
  const urgent = toCustomer && URGENT.includes(notice.kind);
  if (user.email && settings.email) {
    const details = toCustomer ? [await shopDetails(ctx, notice.shopId)] : [];
    await ctx.adapters.mailer.send({
      to: user.email,
      subject: `${title} · ${row.shop.name}`,
      text: [body, ...details, SIGNATURE].join('\n\n'),
    });
  } else if (urgent && user.provedPhone && settings.sms) {
    await ctx.adapters.sms?.send({
      to: user.provedPhone,
      text: `Aprumo: ${title}. ${body}`,
    });
  }
}
