import type { ReactElement } from 'react';
import { Screen, type ScreenProps } from '../../components/screen';
import { SignInForm } from './sign-in-form';

/** Stands in the place of a screen that needs an account, until there is one. */
export function SignInScreen({
  onBack,
}: Pick<ScreenProps, 'onBack'>): ReactElement {
  return (
    <SignInForm>
      {({ title, body, button }) => (
        <Screen title={title} gap="lg" onBack={onBack} footer={button}>
          {body}
        </Screen>
      )}
    </SignInForm>
  );
}
