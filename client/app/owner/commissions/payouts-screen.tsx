import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../hooks/use-api-query';
import { useMoneyRead } from '../../../hooks/use-money-read';
import { useWorkplace } from '../../../hooks/use-workplace';
import { NoPayouts, PayoutCard } from '../../money/commission-rows';
import { MoneyList } from '../../money/money-list';
import { MoneyScreen } from '../../money/money-screen';

/** All of the shop's payouts, latest first. */
export function PayoutsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId };
  const query = usePagedQuery(
    'GET /shops/:shopId/payouts',
    { params, query: {} },
    useMoneyRead(),
  );
  return (
    <MoneyScreen title={t('payouts.history')} scroll={false}>
      <MoneyList
        query={query}
        empty={<NoPayouts />}
        renderItem={(payout) => <PayoutCard payout={payout} named />}
      />
    </MoneyScreen>
  );
}
