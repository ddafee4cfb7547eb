import type { ShopPlan } from '@aprumo/domain/api/billing';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { CheckRow } from '../../../components/choice-rows';
import { Stack } from '../../../components/layout';
import { LegalLinks } from '../../../components/legal-links';
import { ListRow, RowGroup } from '../../../components/list-row';
import { PremiumBenefits } from '../../../components/premium-lock';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { Loading } from '../../../components/states';
import { Text } from '../../../components/text';
import { toast } from '../../../components/toast';
import { WriteError } from '../../../components/write-error';
import {
  usePaymentPending,
  useStorePlans,
  useUpgrade,
} from '../../../hooks/use-billing';
import { useWorkplace } from '../../../hooks/use-workplace';
import type { Plan } from '../../../services/billing';

interface PricesProps {
  prices: UseQueryResult<Plan[]>;
  chosen: Plan | undefined;
  onChoose: (id: string) => void;
}

function Prices({ prices, chosen, onChoose }: PricesProps): ReactElement {
  const { t } = useTranslation();
  if (prices.isPending) return <Loading />;
  if (!prices.data) {
    const retry = {
      label: t('common.retry'),
      onPress: prices.refetch,
      busy: prices.isFetching,
    };
    return (
      <Banner tone="danger" message={t('plan.pricesFailed')} action={retry} />
    );
  }
  if (!chosen) return <Banner tone="warning" message={t('plan.notOnSale')} />;
  return (
    <RowGroup>
      {prices.data.map(({ id, period, price }) => (
        <CheckRow
          key={id}
          radio
          title={t(`plan.price.${period}`, { price })}
          value={id === chosen.id}
          onChange={() => onChoose(id)}
        />
      ))}
    </RowGroup>
  );
}

interface OfferProps {
  plan: ShopPlan;
  onRefresh: () => unknown;
}

/** Both stores require the price and the renewal terms beside the button. */
export function Offer({ plan, onRefresh }: OfferProps): ReactElement {
  const { t } = useTranslation();
  const prices = useStorePlans(plan);
  const [chosenId, choose] = useState<string>();
  const chosen =
    prices.data?.find(({ id }) => id === chosenId) ?? prices.data?.[0];
  const upgrade = useUpgrade(useWorkplace().shopId, (outcome) => {
    if (outcome === 'premium') toast.success(t('plan.activated'));
    if (outcome === 'nothing') toast.error(t('plan.nothingToRestore'));
  });
  const pending = usePaymentPending() || upgrade.data === 'pending';
  const restoring = upgrade.isPending && upgrade.variables === 'restore';

  const footer = (
    <Stack gap="sm">
      <WriteError write={upgrade} />
      {chosen && (
        <Text variant="caption" align="center">
          {t(`plan.renewal.${chosen.period}`, { price: chosen.price })}
        </Text>
      )}
      <Button
        label={t('common.premium.upgrade')}
        icon="star"
        busy={upgrade.isPending && !restoring}
        disabled={!chosen || pending || restoring}
        onPress={() => chosen && upgrade.mutate(chosen)}
      />
    </Stack>
  );

  return (
    <Screen
      title={t('plan.title')}
      gap="lg"
      footer={footer}
      onRefresh={onRefresh}
    >
      {pending && (
        <Banner
          tone="warning"
          icon="clock"
          title={t('plan.pending.title')}
          message={t('plan.pending.message')}
        />
      )}
      {plan.state === 'lapsed' && !pending && (
        <Banner
          tone="warning"
          title={t('plan.lapsed.title')}
          message={t('plan.lapsed.message')}
        />
      )}
      <RowGroup>
        <ListRow
          title={t('plan.free')}
          subtitle={t('plan.freeHint')}
          right={<Badge label={t('plan.current')} tone="shop" />}
        />
      </RowGroup>
      <Section title={t('plan.offer')}>
        <Prices prices={prices} chosen={chosen} onChoose={choose} />
        <PremiumBenefits />
        <Text variant="caption">{t('plan.terms')}</Text>
      </Section>
      <Stack gap="xs">
        <Button
          label={t('plan.restore')}
          icon="rotate-ccw"
          variant="outline"
          small
          busy={restoring}
          disabled={upgrade.isPending}
          onPress={() => upgrade.mutate('restore')}
        />
        <LegalLinks />
      </Stack>
    </Screen>
  );
}
