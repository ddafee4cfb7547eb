import type { ReactElement } from 'react';
import { useMe } from '../../hooks/use-me';
import { AddEmailBanner } from '../account/add-email-banner';
import { usePermissionBanner } from './use-permission-banner';

/** A banner for each thing that keeps notices from reaching this person. */
export function useReachHints(): ReactElement | null {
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
