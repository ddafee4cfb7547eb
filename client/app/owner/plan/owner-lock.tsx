import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PremiumLock } from '../../../components/premium-lock';
import { useWorkplace } from '../../../hooks/use-workplace';
import { nav } from '../../navigation/nav';

/** The owner's Premium lock. After a lapse, it states that the data is kept. */
export function OwnerLock(): ReactElement {
  const { t } = useTranslation();
  const hasLapsed = Boolean(useWorkplace().shop.premiumUntil);
  return (
    <PremiumLock
      message={hasLapsed ? t('plan.lapsed.message') : undefined}
      onUpgrade={() => nav.go('Plan')}
    />
  );
}
