import type { ReactElement } from 'react';
import { Screen, type ScreenProps } from '../../components/screen';
import { HardwareBack } from './hardware-back';
import { SignInForm } from './sign-in-form';

/** Rendered instead of a screen that needs an account, while signed out. */
export function SignInScreen({
  onBack,
}: Pick<ScreenProps, 'onBack'>): ReactElement {
  return (
    <SignInForm>
      {(step) => (
        <Screen
          title={step.title}
          gap="lg"
          onBack={step.onBack ?? onBack}
          footer={step.button}
        >
          {step.body}
          {step.onBack && <HardwareBack onPress={step.onBack} />}
        </Screen>
      )}
    </SignInForm>
  );
}
