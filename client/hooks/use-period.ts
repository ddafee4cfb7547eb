import {
  periodOf,
  periodProblem,
  type CalendarKind,
  type DayRange,
} from '@aprumo/domain/periods';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useWorkplace } from './use-workplace';

/** A screen's period lives in its route, and starts as the current one of a kind. */
export function usePeriod(
  params: Partial<DayRange> | undefined,
  kind: CalendarKind,
): [DayRange, (period: DayRange) => void] {
  const { today } = useWorkplace();
  const navigation = useNavigation<NavigationProp<Record<string, DayRange>>>();
  const asked = { from: params?.from ?? '', to: params?.to ?? '' };
  return [
    periodProblem(asked) ? periodOf(kind, today) : asked,
    (period) => navigation.setParams(period),
  ];
}
