import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { nav } from '../navigation/nav';
import { useSignOut } from './use-sign-out';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Button
      label={t('account.signOut.action')}
      icon="log-out"
      variant="soft"
      tone="danger"
      onPress={async () => (await signOut()) && nav.restart('Welcome')}
    />
  );
}
