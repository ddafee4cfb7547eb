import { addDays } from '@aprumo/domain/days';
import { dayAt } from '@aprumo/domain/zone';
import type { Context } from '@aprumo/server/context';
import { found } from '@aprumo/server/database/rows';
import { subMinutes } from 'date-fns/subMinutes';
import { act, addPerson } from './acting';
import { bookFirstFreeTime } from './booking';
import { BOOKED_DAYS_AHEAD } from './history';
import type { OpenedShop } from './opening';

const RECENT_BOOKINGS = [
  { name: 'Thiago Lacerda', minutesAgo: 410, cancelled: true },
  { name: 'Júlio Bastos', minutesAgo: 155, cancelled: false },
  { name: 'Cauã Peixoto', minutesAgo: 38, cancelled: false },
];

/** Bookings of the last hours, made through the API so that staff have notices. */
export async function addRecentBookings(
  ctx: Context,
  { profile }: OpenedShop,
): Promise<void> {
  const booking = {
    shopId: profile.id,
    serviceIds: [found(profile.services).id],
    barberId: found(profile.barbers.slice(1)).id,
  };
  for (const { name, minutesAgo, cancelled } of RECENT_BOOKINGS) {
    const now = subMinutes(ctx.now, minutesAgo);
    const customer = await addPerson({ ...ctx, now }, { name });
    const { id } = await bookFirstFreeTime(customer, booking, 3);
    if (!cancelled) continue;
    await act(
      { ...customer, now: subMinutes(ctx.now, minutesAgo / 2) },
      'POST /appointments/:appointmentId/status',
      { appointmentId: id },
      { body: { status: 'cancelled' } },
    );
  }
}

/** A pending invite, a vacation, and time off tomorrow that flags the visits under it. */
export async function addTeamChanges(
  ctx: Context,
  { profile, owner }: OpenedShop,
  inviteeName: string,
): Promise<void> {
  const caller = { ...owner, now: ctx.now };
  const shopId = profile.id;
  const tomorrow = addDays(dayAt(profile.timezone, ctx.now), 1);
  const vacationStart = addDays(tomorrow, BOOKED_DAYS_AHEAD);

  await act(
    caller,
    'POST /shops/:shopId/invites',
    { shopId },
    { body: { displayName: inviteeName } },
  );
  await act(
    caller,
    'POST /shops/:shopId/barbers/:barberId/time-off',
    { shopId, barberId: found(profile.barbers).id },
    {
      body: {
        from: tomorrow,
        to: tomorrow,
        startTime: '10:00',
        endTime: '12:00',
        reason: 'Dentista',
      },
    },
  );
  await act(
    caller,
    'POST /shops/:shopId/barbers/:barberId/time-off',
    { shopId, barberId: found(profile.barbers.slice(-1)).id },
    {
      body: {
        from: vacationStart,
        to: addDays(vacationStart, 9),
        reason: 'Férias',
      },
    },
  );
}
