import type { Home } from '@aprumo/domain/api/home';
import type { TeamBarber } from '@aprumo/domain/api/team';
import { addDays, daysBetween } from '@aprumo/domain/days';
import { occupancyPct } from '@aprumo/domain/schedule/occupancy';
import type { InviteState } from '@aprumo/domain/team';
import { dayAt } from '@aprumo/domain/zone';
import { and, eq } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { appointments } from '../../models/appointments';
import { shopPhotos } from '../../models/photos';
import { isComing, isFlagged, isLeftOpen } from '../appointments/conditions';
import { selectVisits } from '../appointments/queries';
import { visitView } from '../appointments/views';
import { loadTeam } from '../team/members';
import { chairsToday } from '../team/today';
import { recentActivity } from './activity';

const NEXT_SHOWN = 4;
// Every step is optional: an owner who works alone is not asked for ever.
const NEW_SHOP_DAYS = 30;

/** Empty once all is done, or the shop is no longer new. */
async function setupSteps(
  { db, shop, now }: StaffContext,
  team: TeamBarber[],
): Promise<Home['setup']> {
  const opened = dayAt(shop.timezone, shop.createdAt);
  if (daysBetween(opened, dayAt(shop.timezone, now)) > NEW_SHOP_DAYS) return [];

  const photos = await db.$count(shopPhotos, eq(shopPhotos.shopId, shop.id));
  const [visit] = await db
    .select({ id: appointments.id })
    .from(appointments)
    .where(eq(appointments.shopId, shop.id))
    .limit(1);
  const steps: Home['setup'] = [
    { step: 'team', done: team.some(({ isOwner }) => !isOwner) },
    { step: 'photos', done: photos > 0 },
    { step: 'pin', done: shop.pinExact },
    { step: 'description', done: shop.description !== '' },
    { step: 'visit', done: visit !== undefined },
  ];
  return steps.every(({ done }) => done) ? [] : steps;
}

export async function ownerHome(ctx: StaffContext): Promise<Home> {
  const { db, shop, now } = ctx;
  const date = dayAt(shop.timezone, now);
  const team = await loadTeam(ctx);
  const chairs = await chairsToday(ctx);
  const visits = chairs.flatMap((chair) => chair.visits);
  const next = await selectVisits(db)
    .where(isComing(ctx))
    .orderBy(appointments.day, appointments.start, appointments.id)
    .limit(NEXT_SHOWN);
  const invites = (state: InviteState): number =>
    team.filter(({ invite }) => invite?.state === state).length;

  return {
    date,
    today: {
      visits: visits.length,
      completed: visits.filter(({ status }) => status === 'completed').length,
      occupancyPct: occupancyPct(chairs),
    },
    visitsTomorrow: await db.$count(
      appointments,
      and(isComing(ctx), eq(appointments.day, addDays(date, 1))),
    ),
    next: next.map((row) => visitView(row, ctx)),
    attention: {
      noBarbers: !team.some(({ active }) => active),
      flaggedVisits: await db.$count(appointments, isFlagged(ctx)),
      openVisits: await db.$count(appointments, isLeftOpen(ctx)),
      pendingInvites: invites('pending'),
      expiredInvites: invites('expired'),
    },
    setup: await setupSteps(ctx, team),
    activity: await recentActivity(ctx, date),
  };
}
