import { dayOf, timeOf, wallAtOffset } from '@aprumo/domain/days';
import { formatNearDay } from '@aprumo/domain/format/days';
import { cancelDeadline } from '@aprumo/domain/visit-actions';
import { useTranslation } from 'react-i18next';
import { useShopClock } from '../../../hooks/use-now';

/** Until when the customer can cancel or move a visit that starts then. */
export function useDeadlineText(start: string, utcOffsetMin: number): string {
  const { t } = useTranslation();
  const { now, today } = useShopClock(utcOffsetMin);
  const deadline = wallAtOffset(cancelDeadline(new Date(start)), utcOffsetMin);
  if (now > deadline) return t('booking.deadline.passed');
  return t('booking.deadline.until', {
    day: formatNearDay(dayOf(deadline), today),
    time: timeOf(deadline),
  });
}
