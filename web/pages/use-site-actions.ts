import type { Action } from '@aprumo/client/components/button';
import { useTranslation } from 'react-i18next';
import { navigate } from 'wouter/use-browser-location';

export function useSiteActions(): Record<'getApp' | 'goHome', Action> {
  const { t } = useTranslation();
  return {
    // The server knows the stores' addresses, and picks the phone's own.
    getApp: {
      label: t('site.getApp'),
      icon: 'download',
      onPress: () => location.assign('/app'),
    },
    goHome: { label: t('site.goHome'), onPress: () => navigate('/') },
  };
}
