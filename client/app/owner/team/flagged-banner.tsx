import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { useHome } from '../../../hooks/use-team';
import { nav } from '../../navigation/nav';

/** Leads to the flagged visits while there are any. */
export function FlaggedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const count = useHome().data?.attention.flaggedVisits;
  if (!count) return null;
  return (
    <Banner
      tone="warning"
      message={t('home.flagged.count', { count })}
      action={{
        label: t('home.flagged.resolve'),
        onPress: () => nav.go('FlaggedVisits'),
      }}
    />
  );
}
