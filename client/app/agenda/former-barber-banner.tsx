import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/banner';

export function FormerBarberBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="lock"
      title={t('agenda.former.title')}
      message={t('agenda.former.message')}
    />
  );
}
