import { timeOf } from '@aprumo/domain/days';
import type { NoticeKind } from '@aprumo/domain/notices';
import type { NewNotice } from '../../adapters/push';
import type { UserContext } from '../../context';
import type { Visit } from '../../models/appointments';
import type { VisitChange } from '../appointments/changes';
import type { VisitRow } from '../appointments/queries';
import { loadBarber } from '../team/barbers';
import { notify, type Addressed } from './notify';

const NOTICE_OF: Partial<Record<VisitChange['kind'], NoticeKind>> = {
  booked: 'visit_booked',
  moved: 'visit_moved',
  reassigned: 'visit_reassigned',
  cancelled: 'visit_cancelled',
};

/** The part of a notice that says which visit it is about. */
export function aboutVisit(
  visit: Visit,
  before?: Visit | null,
): Omit<NewNotice, 'userId' | 'audience' | 'kind'> {
  return {
    shopId: visit.shopId,
    appointmentId: visit.id,
    barberId: visit.barberId,
    facts: {
      date: visit.day,
      time: timeOf(visit.startMinute),
      ...(before && {
        previousDate: before.day,
        previousTime: timeOf(before.startMinute),
      }),
    },
  };
}

/** Tidying up the past is no news, nor is keeping a flagged visit where it is. */
function isNews(visit: Visit, before: Visit | null, now: Date): boolean {
  if (!before) return visit.end > now;
  const changed =
    visit.status !== before.status ||
    visit.barberId !== before.barberId ||
    visit.start.getTime() !== before.start.getTime();
  return changed && (visit.end > now || before.end > now);
}

/** Tells the customer, the barbers concerned and the owner. */
export async function announceChange(
  ctx: UserContext,
  { visit, barberUserId }: VisitRow,
  { kind: change, shop, before }: VisitChange,
): Promise<void> {
  const kind = NOTICE_OF[change];
  if (!kind || !isNews(visit, before, ctx.now)) return;

  const about = aboutVisit(visit, before);
  const toStaff = (userId: string | null, as = kind): Addressed => ({
    ...about,
    userId,
    kind: as,
    audience: userId === shop.ownerId ? 'owner' : 'barber',
  });
  const toBarbers =
    before && before.barberId !== visit.barberId
      ? [
          toStaff(barberUserId, 'visit_assigned'),
          toStaff(
            (await loadBarber(ctx, before.barberId)).userId,
            'visit_unassigned',
          ),
        ]
      : [toStaff(barberUserId)];
  await notify(
    ctx,
    { ...about, kind, userId: visit.customerId, audience: 'customer' },
    ...toBarbers,
    toStaff(shop.ownerId),
  );
}
