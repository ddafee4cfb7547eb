import { DeleteAccount } from '@aprumo/client/app/account/delete-account';
import { useSignInFirst } from '@aprumo/client/app/auth/use-sign-in-first';
import { LegalLinks } from '@aprumo/client/components/legal-links';
import { Screen } from '@aprumo/client/components/screen';
import { Empty } from '@aprumo/client/components/states';
import { useSignedIn } from '@aprumo/client/services/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WithSignOut } from './with-sign-out';

/** Google Play requires a way to delete an account without the app. */
export default function DeletionPage(): ReactElement {
  const { t } = useTranslation();
  const [deleted, setDeleted] = useState(false);
  const { signInFirst, signInSheet } = useSignInFirst();
  if (useSignedIn()) {
    return (
      <WithSignOut>
        <DeleteAccount onDeleted={() => setDeleted(true)} />
      </WithSignOut>
    );
  }
  return (
    <Screen title={t('site.deletion.title')}>
      {deleted ? (
        <Empty
          icon="check"
          tone="success"
          title={t('site.deletion.done')}
          message={t('site.deletion.doneMessage')}
        />
      ) : (
        <Empty
          icon="user-x"
          title={t('site.deletion.heading')}
          message={t('site.deletion.message')}
          action={{
            label: t('site.deletion.signIn'),
            onPress: () => signInFirst(),
          }}
        />
      )}
      <LegalLinks />
      {signInSheet}
    </Screen>
  );
}
