import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/sheet';
import { useSignedIn } from '../../services/session';
import { SignInForm } from './sign-in-form';

interface SignInFirst {
  /** Runs the action now or, for a guest, as soon as they have signed in. */
  signInFirst: (action?: () => void) => void;
  /** To be rendered by the screen. */
  signInSheet: ReactElement | null;
}

/** Asks for sign-in over a screen, which keeps whatever was chosen on it. */
export function useSignInFirst(title?: string): SignInFirst {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const [waiting, setWaiting] = useState<{ action?: () => void } | null>(null);
  const close = (): void => setWaiting(null);

  function onDone(): void {
    close();
    waiting?.action?.();
  }

  return {
    signInFirst: (action) => (signedIn ? action?.() : setWaiting({ action })),
    signInSheet: waiting && (
      <SignInForm onDone={onDone}>
        {(step, button) => (
          <Sheet
            title={title ?? t('auth.signIn')}
            onClose={close}
            footer={button}
          >
            {step}
          </Sheet>
        )}
      </SignInForm>
    ),
  };
}
