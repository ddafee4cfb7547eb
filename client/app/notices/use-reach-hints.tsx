import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/banner';
import { useMe } from '../../hooks/use-me';
import { nav } from '../navigation/nav';
import { usePermissionBanner } from './use-permission-banner';

/** A banner for each thing that keeps notices from reaching this person. */
export function useReachHints(): ReactElement | null {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const permissionBanner = usePermissionBanner();
  const isStaff = me?.ownedShop ?? me?.membership?.active;
  if (!isStaff || me?.email) return permissionBanner;
  return (
    <>
      {permissionBanner}
      <Banner
        icon="mail"
        message={t('notices.email.message')}
        action={{
          label: t('notices.email.add'),
          onPress: () => nav.go('Account'),
        }}
      />
    </>
  );
}
