import { dayOf, timeOf, wallAtOffset } from '@aprumo/domain/days';
import { formatShortDay } from '@aprumo/domain/format/days';
import { cancelDeadline } from '@aprumo/domain/visit-actions';
import { useTranslation } from 'react-i18next';
import { useShopClock } from '../../../hooks/use-now';

/** Until when the customer can cancel or move a visit that starts then. */
export function useDeadlineText(start: string, utcOffsetMin: number): string {
  const { t } = useTranslation();
  const { now, today } = useShopClock(utcOffsetMin);
  const deadline = wallAtOffset(cancelDeadline(new Date(start)), utcOffsetMin);
  if (now > deadline) return t('booking.deadline.passed');
  const time = timeOf(deadline);
  return dayOf(deadline) === today
    ? t('booking.deadline.untilToday', { time })
    : t('booking.deadline.until', {
        day: formatShortDay(dayOf(deadline)),
        time,
      });
}
