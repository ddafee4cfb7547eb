import type { DayRange } from '@aprumo/domain/periods';
import type { ReactElement, ReactNode } from 'react';
import { PeriodPicker } from '../../components/period-picker';
import { Locked } from '../../components/query-view';
import { Screen, TabScreen } from '../../components/screen';
import type { BodyProps } from '../../components/screen-frame';
import { useRefreshAll } from '../../hooks/use-money-read';
import { useWorkplace } from '../../hooks/use-workplace';

export interface PeriodChoice {
  period: DayRange;
  setPeriod: (period: DayRange) => void;
}

interface MoneyScreenProps extends BodyProps, Partial<PeriodChoice> {
  title: string;
  subtitle?: string;
  /** A tab's first screen. */
  tab?: boolean;
  actions?: ReactNode;
}

/** A premium screen under its period picker. A lapse locks it, whatever the phone has saved. */
export function MoneyScreen({
  title,
  subtitle,
  tab,
  actions,
  period,
  setPeriod,
  ...rest
}: MoneyScreenProps): ReactElement {
  const { premium, today } = useWorkplace();
  const onRefresh = useRefreshAll();
  const toolbar = period && setPeriod && (
    <PeriodPicker value={period} onChange={setPeriod} today={today} />
  );
  const body = premium
    ? { toolbar, onRefresh, ...rest }
    : { children: <Locked /> };
  const titled = { title, subtitle, ...body };
  return tab ? (
    <TabScreen {...titled} actions={premium && actions} />
  ) : (
    <Screen {...titled} action={premium && actions} />
  );
}
