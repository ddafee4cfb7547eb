import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../../components/banner';
import { useMe } from '../../hooks/use-me';
import { usePushRegistration } from '../../hooks/use-notices';
import { nav } from '../navigation/nav';

/** A banner for each thing that keeps notices from reaching this person. */
export function useReachHints(): ReactElement[] {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const { permission, register } = usePushRegistration();
  const hints: ReactElement[] = [];

  if (permission === 'denied' || permission === 'unasked') {
    hints.push(
      <Banner
        key="permission"
        tone="warning"
        icon="bell-off"
        message={t('notices.permission.message')}
        action={{
          label: t(`notices.permission.${permission}`),
          onPress: () =>
            permission === 'denied'
              ? Linking.openSettings()
              : register.mutate(),
        }}
      />,
    );
  }
  if (me && !me.email && (me.ownedShop || me.membership?.active)) {
    hints.push(
      <Banner
        key="email"
        icon="mail"
        message={t('notices.email.message')}
        action={{
          label: t('notices.email.add'),
          onPress: () => nav.go('Account'),
        }}
      />,
    );
  }
  return hints;
}
