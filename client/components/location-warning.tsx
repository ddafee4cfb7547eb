import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { LocationFailure } from '../services/location';
import { Banner } from './banner';

/** Why the phone gave no position. */
export function LocationWarning({
  failure,
}: {
  failure: LocationFailure;
}): ReactElement {
  const { t } = useTranslation();
  const openSettings = {
    label: t('device.openSettings'),
    onPress: () => Linking.openSettings(),
  };
  return (
    <Banner
      tone="warning"
      message={t(`device.location.${failure}`)}
      action={failure === 'blocked' ? openSettings : undefined}
    />
  );
}
