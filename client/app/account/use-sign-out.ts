import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/use-confirm';
import { useApi } from '../../hooks/use-api';
import { endSession } from '../../services/session';

/** Asks first, and says whether the user signed out. */
export function useSignOut(): () => Promise<boolean> {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();

  return async () => {
    const sure = await confirm({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.confirm'),
      danger: true,
    });
    if (!sure) return false;
    // The phone forgets the token at once, even if the server cannot be told.
    void Promise.allSettled([api.call('DELETE /auth/sessions/current', {})]);
    endSession('left');
    return true;
  };
}
