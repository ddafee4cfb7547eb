import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/banner';
import { Screen, type ScreenProps } from '../../components/screen';
import { useSession } from '../../services/session';
import { SignInForm } from './sign-in-form';

/** Stands in the place of a screen that needs an account, until there is one. */
export function SignInScreen({
  onBack,
}: Pick<ScreenProps, 'onBack'>): ReactElement {
  const { t } = useTranslation();
  const lapsed = useSession((session) => session.lapsed);
  return (
    <SignInForm>
      {(step, button) => (
        <Screen title={t('auth.signIn')} onBack={onBack} footer={button}>
          {lapsed && (
            <Banner tone="warning" message={t('common.errors.signed_out')} />
          )}
          {step}
        </Screen>
      )}
    </SignInForm>
  );
}
