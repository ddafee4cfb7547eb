import { tierAt } from '@aprumo/domain/premium';
import type { Context } from '../../context';
import type { StoredNotice } from '../../models/notices';
import type { Shop } from '../../models/shops';
import { bookingLink } from '../shops/links';

/**
 * Returns the booking link with the non-empty values of `selection` preselected,
 * or null if the shop's link takes no bookings.
 */
export function buildBookingUrl(
  ctx: Context,
  shop: Shop,
  selection: Record<string, string | null | undefined> = {},
): string | null {
  if (!shop.published || tierAt(shop.premiumUntil, ctx.now) === 'free') {
    return null;
  }
  const url = new URL(bookingLink(ctx, shop));
  for (const [name, value] of Object.entries(selection)) {
    if (value) url.searchParams.set(name, value);
  }
  return url.href;
}

/** Returns the public site's page on which a customer can act on `notice`. */
export function buildNoticeUrl(
  ctx: Context,
  shop: Shop,
  { kind, appointmentId, barberId, facts }: StoredNotice,
): string | null {
  if (kind === 'time_opened') {
    return buildBookingUrl(ctx, shop, {
      serviceIds: facts?.serviceIds?.join(),
      barberId,
      date: facts?.date,
      time: facts?.time,
    });
  }
  if (!appointmentId || kind === 'visit_cancelled') {
    return buildBookingUrl(ctx, shop);
  }
  return `${ctx.config.publicUrl}/agendamentos/${shop.slug}/${appointmentId}`;
}
