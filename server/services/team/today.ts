import type { TeamMember } from '@aprumo/domain/api/team';
import {
  chairTime,
  occupancyPct,
  type ChairTime,
} from '@aprumo/domain/schedule/occupancy';
import { workdays } from '@aprumo/domain/schedule/workday';
import { and, eq, inArray } from 'drizzle-orm';
import { shopToday, type StaffContext } from '../../context';
import { appointments, type Visit } from '../../models/appointments';
import { loadSchedule } from '../schedule/load';
import { wallSpan } from '../schedule/placing';
import { loadTeam } from './members';

interface Chair extends ChairTime {
  barberId: string;
  /** Booked or completed. */
  visits: Visit[];
}

/** Each barber's working time today, and what fills it. */
export async function chairsToday(ctx: StaffContext): Promise<Chair[]> {
  const shopId = ctx.shop.id;
  const today = shopToday(ctx);
  const schedule = await loadSchedule(ctx, { shopId, from: today, to: today });
  const held = await ctx.db
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.shopId, shopId),
        eq(appointments.day, today),
        inArray(appointments.status, ['booked', 'completed']),
      ),
    );
  return workdays(schedule, today).map((workday) => {
    const barberId = workday.barber.id;
    const visits = held.filter((visit) => visit.barberId === barberId);
    return { barberId, visits, ...chairTime(workday, visits.map(wallSpan)) };
  });
}

export async function teamToday(ctx: StaffContext): Promise<TeamMember[]> {
  const team = await loadTeam(ctx);
  const chairs = await chairsToday(ctx);
  return team.map((barber) => {
    const own = chairs.filter(({ barberId }) => barberId === barber.id);
    return {
      ...barber,
      today: {
        visits: own.flatMap(({ visits }) => visits).length,
        occupancyPct: occupancyPct(own),
      },
    };
  });
}
