import type { Notice } from '@aprumo/domain/api/notices';
import type { NoticeKind } from '@aprumo/domain/notices';
import type { IconName } from '../../components/icon';
import type { Tone } from '../../theme/accent';
import { nav } from '../navigation/nav';

function openAgenda({ audience, date }: Notice, appointmentId?: string): void {
  if (audience === 'owner') nav.go('Agenda', { date, appointmentId });
  else nav.go('BarberAgenda', { date, appointmentId });
}

function openVisit(notice: Notice): void {
  const { appointmentId, audience } = notice;
  if (!appointmentId) return;
  if (audience === 'customer') nav.go('Appointment', { appointmentId });
  else openAgenda(notice, appointmentId);
}

function openBarber({ barberId }: Notice): void {
  if (barberId) nav.go('Barber', { barberId });
}

function openTime({ shopId, serviceIds, barberId, date, time }: Notice): void {
  nav.go('Booking', {
    shopId,
    serviceIds,
    barberId: barberId ?? undefined,
    date,
    time,
  });
}

function openPayout({ payoutId }: Notice): void {
  if (payoutId) nav.go('BarberPayout', { payoutId });
}

interface KindOfNotice {
  icon: IconName;
  tone: Tone;
  /** Where a tap leads, in the inbox and on the phone's notification. */
  open: (notice: Notice) => void;
}

export const kindsOfNotice: Record<NoticeKind, KindOfNotice> = {
  visit_booked: { icon: 'calendar', tone: 'success', open: openVisit },
  visit_moved: { icon: 'clock', tone: 'warning', open: openVisit },
  visit_reassigned: { icon: 'repeat', tone: 'warning', open: openVisit },
  visit_assigned: { icon: 'user-plus', tone: 'success', open: openVisit },
  // The visit is a colleague's now.
  visit_unassigned: { icon: 'user-minus', tone: 'neutral', open: openAgenda },
  visit_cancelled: { icon: 'x-circle', tone: 'danger', open: openVisit },
  transfer_offered: {
    icon: 'key',
    tone: 'shop',
    open: () => nav.go('BarberAccount'),
  },
  transfer_accepted: {
    icon: 'key',
    tone: 'shop',
    open: () => nav.go('Account'),
  },
  barber_joined: { icon: 'user-check', tone: 'success', open: openBarber },
  barber_left: { icon: 'user-minus', tone: 'warning', open: openBarber },
  barber_away: {
    icon: 'alert-triangle',
    tone: 'warning',
    open: () => nav.go('FlaggedVisits'),
  },
  barber_deactivated: { icon: 'user-x', tone: 'neutral', open: openAgenda },
  barber_reactivated: { icon: 'user-check', tone: 'success', open: openAgenda },
  reminder: { icon: 'bell', tone: 'customer', open: openVisit },
  payout_made: { icon: 'dollar-sign', tone: 'success', open: openPayout },
  payout_undone: { icon: 'rotate-ccw', tone: 'warning', open: openPayout },
  time_opened: { icon: 'zap', tone: 'success', open: openTime },
};
