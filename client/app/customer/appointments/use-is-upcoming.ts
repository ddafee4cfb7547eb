import type { Appointment } from '@aprumo/domain/api/appointments';
import { useNow } from '../../../hooks/use-now';

export function useIsUpcoming({ status, end }: Appointment): boolean {
  return useNow() < new Date(end) && status === 'booked';
}
