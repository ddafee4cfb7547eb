import type { Read, Reply } from '@aprumo/domain/api/types';
import { and, asc, desc, eq, inArray, not, sql } from 'drizzle-orm';
import type { UserContext } from '../../context';
import { PAGE_ROWS, found, pastCursor, toPage } from '../../database/rows';
import { appointments } from '../../models/appointments';
import { shops } from '../../models/shops';
import { selectVisits } from './queries';
import { visitWithShopView } from './views';

/** Upcoming visits come soonest first, and all the others latest first. */
export async function customerVisits(
  ctx: UserContext,
  { when, shopId, cursor }: Read<'GET /appointments', 'query'>,
): Promise<Reply<'GET /appointments'>> {
  const upcoming = sql`(${appointments.status} = 'booked' and ${appointments.end} > ${ctx.now})`;
  const order = when === 'upcoming' ? 'asc' : 'desc';
  const by = { asc, desc }[order];
  const rows = await selectVisits(ctx.db)
    .where(
      and(
        eq(appointments.customerId, ctx.user.id),
        shopId ? eq(appointments.shopId, shopId) : undefined,
        when === 'upcoming' ? upcoming : not(upcoming),
        pastCursor([appointments.start, appointments.id], order, cursor),
      ),
    )
    .orderBy(by(appointments.start), by(appointments.id))
    .limit(PAGE_ROWS);
  const visited = await ctx.db
    .select()
    .from(shops)
    .where(
      inArray(
        shops.id,
        rows.map(({ visit }) => visit.shopId),
      ),
    );

  const views = rows.map((row) =>
    visitWithShopView(
      row,
      found(visited.filter(({ id }) => id === row.visit.shopId)),
      { ...ctx, staff: null },
    ),
  );
  return toPage(views, ({ start, id }) => [start, id]);
}
