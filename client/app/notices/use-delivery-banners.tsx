import type { ReactElement } from 'react';
import { useMe } from '../../hooks/use-me';
import { AddEmailBanner } from '../account/add-email-banner';
import { usePermissionBanner } from './use-permission-banner';

/** A banner for each unavailable channel: phone notifications and, for staff, e-mail. */
export function useDeliveryBanners(): ReactElement | null {
  const { data: me } = useMe();
  const permissionBanner = usePermissionBanner();
  const isStaff = me?.ownedShop ?? me?.membership?.active;
  if (!me || !isStaff || me.email) return permissionBanner;
  return (
    <>
      {permissionBanner}
      <AddEmailBanner me={me} />
    </>
  );
}
