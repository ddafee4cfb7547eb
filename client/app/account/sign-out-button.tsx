import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { useConfirm } from '../../components/use-confirm';
import { useApi } from '../../hooks/use-api';
import { endSession } from '../../services/session';
import { nav } from '../navigation/nav';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();

  async function signOut(): Promise<void> {
    const sure = await confirm({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.confirm'),
      danger: true,
    });
    if (!sure) return;
    // The phone forgets the token at once, even if the server cannot be told.
    void Promise.allSettled([api.call('DELETE /auth/sessions/current', {})]);
    endSession('left');
    nav.restart('Welcome');
  }

  return (
    <Button
      label={t('account.signOut.action')}
      icon="log-out"
      variant="soft"
      tone="danger"
      onPress={signOut}
    />
  );
}
