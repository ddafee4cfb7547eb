import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/query-view';
import { usePeriod } from '../../hooks/use-period';
import { useWorkplace } from '../../hooks/use-workplace';
import { MoneyScreen } from '../money/money-screen';
import { StatementList } from '../money/statement-list';
import { useStatement } from '../money/use-statement';
import type { ScreenProps } from '../navigation/routes';
import { NoticeBell } from '../notices/notice-bell';

export function BarberCommissionsScreen({
  route,
}: ScreenProps<'BarberCommissions'>): ReactElement {
  const { t } = useTranslation();
  const { shop, barberId } = useWorkplace();
  const [period, setPeriod] = usePeriod(route.params, 'month');
  const query = useStatement(barberId ?? '', period);
  const choice = { period, setPeriod };
  return (
    <MoneyScreen
      tab
      title={t('commissions.title')}
      subtitle={shop.name}
      actions={<NoticeBell />}
      scroll={false}
      {...choice}
    >
      <QueryView query={query} fill>
        {(statement) => <StatementList statement={statement} {...choice} />}
      </QueryView>
    </MoneyScreen>
  );
}
