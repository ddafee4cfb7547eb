import type { ShopPlan } from '@aprumo/domain/api/billing';
import { formatDate } from '@aprumo/domain/format/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { ValueRow } from '../../../components/detail-rows';
import { Stack } from '../../../components/layout';
import {
  PremiumBenefits,
  PremiumHero,
  type Benefit,
} from '../../../components/premium-lock';
import { Text } from '../../../components/text';
import { WriteError } from '../../../components/write-error';
import { phoneStore, useManageSubscription } from '../../../hooks/use-billing';
import { nav } from '../../navigation/nav';

const BENEFIT_SCREENS = {
  finance: 'Finance',
  commissions: 'Commissions',
  reports: 'Reports',
  link: 'ShareLink',
} as const;

const openBenefit = (benefit: Benefit): void =>
  nav.go(BENEFIT_SCREENS[benefit]);

export function Subscription({ plan }: { plan: ShopPlan }): ReactElement {
  const { t } = useTranslation();
  const { tier, state, until, period, store } = plan;
  const manage = useManageSubscription();
  const boughtHere = store === phoneStore;
  const openStore = {
    onPress: (): void => manage.mutate(),
    busy: manage.isPending,
  };

  return (
    <>
      {until && (
        <PremiumHero
          icon="star"
          title={t('plan.premium')}
          message={t(state === 'renewing' ? 'plan.renews' : 'plan.ends', {
            day: formatDate(until),
          })}
        />
      )}
      {(state === 'ending' || state === 'grace' || state === 'on_hold') && (
        <Banner
          tone={state === 'on_hold' ? 'danger' : 'warning'}
          title={t(`plan.${state}.title`)}
          message={t(`plan.${state}.message`)}
          action={
            boughtHere
              ? { label: t(`plan.${state}.action`), ...openStore }
              : undefined
          }
        />
      )}
      <PremiumBenefits onOpen={tier === 'premium' ? openBenefit : undefined} />
      {store && period && (
        <Card>
          <ValueRow
            label={t('plan.billing')}
            value={t(`plan.period.${period}`)}
          />
          <ValueRow
            label={t('plan.paidThrough')}
            value={t(`plan.store.${store}`)}
          />
        </Card>
      )}
      {store && !boughtHere && (
        <Banner
          message={t('plan.otherStore', { store: t(`plan.store.${store}`) })}
        />
      )}
      <WriteError write={manage} />
      {state === 'renewing' && boughtHere && (
        <Stack gap="sm">
          <Button
            label={t('plan.cancel')}
            icon="external-link"
            variant="plain"
            tone="danger"
            small
            {...openStore}
          />
          <Text variant="caption" align="center">
            {t('plan.cancelHint')}
          </Text>
        </Stack>
      )}
    </>
  );
}
