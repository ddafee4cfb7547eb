import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { nav } from '../navigation/nav';
import { DeleteAccount } from './delete-account';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DeleteAccount
      onDeleted={() => {
        nav.restart('Welcome');
        toast.success(t('account.deletion.done'));
      }}
    />
  );
}
