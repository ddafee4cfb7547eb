import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useWorkplace } from '../../../hooks/use-workplace';
import { Offer } from './offer';
import { Subscription } from './subscription';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const query = useApiQuery('GET /shops/:shopId/plan', { params: { shopId } });
  const { data, refetch } = query;

  // A suspended subscription is paid in the store, not bought a second time.
  if (data?.state === 'free' || data?.state === 'lapsed') {
    return <Offer plan={data} onRefresh={refetch} />;
  }
  return (
    <Screen title={t('plan.title')} gap="lg" onRefresh={refetch}>
      <QueryView query={query}>
        {(plan) => <Subscription plan={plan} />}
      </QueryView>
    </Screen>
  );
}
