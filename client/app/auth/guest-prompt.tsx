import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '../../components/states';
import { useSession } from '../../services/session';
import { useSignInFirst } from './use-sign-in-first';

/** The signed-out state of a tab that needs an account. */
export function GuestPrompt(): ReactElement {
  const { t } = useTranslation();
  const lapsed = useSession((session) => session.lapsed);
  const { signInFirst, signInSheet } = useSignInFirst();
  return (
    <>
      <Empty
        icon="user"
        title={t('navigation.guest.title')}
        message={t(
          lapsed ? 'common.errors.signed_out' : 'navigation.guest.message',
        )}
        action={{
          label: t('auth.signInOrSignUp'),
          onPress: () => signInFirst(),
        }}
      />
      {signInSheet}
    </>
  );
}
