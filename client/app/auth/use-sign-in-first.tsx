import { useState, type ReactElement } from 'react';
import { Sheet } from '../../components/sheet';
import { useSession } from '../../services/session';
import { SignInForm } from './sign-in-form';

interface SignInFirst {
  /** Runs the action now or, for a guest, as soon as they have signed in. */
  signInFirst: (action?: () => void) => void;
  /** To be rendered by the screen. */
  signInSheet: ReactElement | null;
}

/** Asks for sign-in over a screen, which keeps whatever was chosen on it. */
export function useSignInFirst(title?: string): SignInFirst {
  const [waiting, setWaiting] = useState<{ action?: () => void } | null>(null);
  const close = (): void => setWaiting(null);

  function onDone(): void {
    close();
    waiting?.action?.();
  }

  return {
    signInFirst(action) {
      if (useSession.getState().token) action?.();
      else setWaiting({ action });
    },
    signInSheet: waiting && (
      <SignInForm title={title} onDone={onDone}>
        {(step) => (
          <Sheet
            title={step.title}
            dirty={step.begun}
            onClose={close}
            footer={step.button}
          >
            {step.body}
          </Sheet>
        )}
      </SignInForm>
    ),
  };
}
