import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../../components/banner';
import { usePushRegistration } from '../../hooks/use-notices';

/** The way to turn the phone's notifications on, while they are off. */
export function usePermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permission = 'granted', register } = usePushRegistration();
  if (permission === 'granted') return null;
  const turnOn = (): unknown =>
    permission === 'denied' ? Linking.openSettings() : register.mutate();
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      message={t('notices.permission.message')}
      action={{ label: t(`notices.permission.${permission}`), onPress: turnOn }}
    />
  );
}
