import { useSignOut } from '@aprumo/client/app/account/use-sign-out';
import { IconButton } from '@aprumo/client/components/icon-button';
import { BarActionContext } from '@aprumo/client/components/screen-context';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The site has no account page, and a browser may be a borrowed one. */
export function WithSignOut({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const signOut = (
    <IconButton
      icon="log-out"
      variant="plain"
      label={t('account.signOut.action')}
      onPress={useSignOut()}
    />
  );
  return <BarActionContext value={signOut}>{children}</BarActionContext>;
}
