import type { Appointment } from '@aprumo/domain/api/appointments';
import { wallMinuteAt, type WallMinute } from '@aprumo/domain/days';
import type { VisitStatus } from '@aprumo/domain/visit';
import { t } from 'i18next';
import type { IconName } from '../../components/icon';
import type { Tone } from '../../theme/accent';

export interface VisitLook {
  label: string;
  icon: IconName;
  tone: Tone;
}

const looks: Record<VisitStatus, Omit<VisitLook, 'label'>> = {
  booked: { icon: 'clock', tone: 'accent' },
  completed: { icon: 'check-circle', tone: 'completed' },
  no_show: { icon: 'user-x', tone: 'danger' },
  cancelled: { icon: 'slash', tone: 'neutral' },
};

/** A visit's status for staff, to whom a flagged or overdue one stands out. */
export function visitLook(visit: Appointment, now: WallMinute): VisitLook {
  const { status, date, time, durationMin } = visit;
  if (status === 'booked' && wallMinuteAt(date, time) + durationMin <= now) {
    return { label: t('visit.overdue'), icon: 'help-circle', tone: 'warning' };
  }
  if (visit.flag) {
    return {
      label: t('visit.flagged'),
      icon: 'alert-triangle',
      tone: 'warning',
    };
  }
  return { label: t(`visit.status.${status}`), ...looks[status] };
}

/** Who sits in the chair, and who booked it if that is someone else. */
export const personOf = ({ guestName, customerName }: Appointment): string =>
  guestName
    ? t('visit.guest', { guest: guestName, customer: customerName })
    : customerName;

export const serviceNames = ({ services }: Appointment): string =>
  services.map(({ name }) => name).join(' + ');
