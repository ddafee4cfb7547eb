import { useState, type ReactElement } from 'react';
import { Sheet } from '../../components/sheet';
import type { Write } from '../../hooks/use-api-mutation';
import { useSession } from '../../services/session';
import { SignInForm } from './sign-in-form';

interface SignInFirst {
  /** Calls `action` now or, when signed out, after the sign-in. */
  signInFirst: (action?: () => void) => void;
  /** Sends `write` once signed in. After a 401 it signs in again and resends. */
  mutateSignedIn: <Result, Input>(
    write: Write<Result, Input>,
    input: Input,
  ) => void;
  /** To be rendered by the screen. */
  signInSheet: ReactElement | null;
}

/** Signs in through a sheet, so the screen beneath keeps its state. */
export function useSignInFirst(title?: string): SignInFirst {
  const [request, setRequest] = useState<{ action?: () => void } | null>(null);
  const closeSheet = (): void => setRequest(null);

  function signInFirst(action?: () => void): void {
    if (useSession.getState().token) action?.();
    else setRequest({ action });
  }

  function mutateSignedIn<Result, Input>(
    write: Write<Result, Input>,
    input: Input,
  ): void {
    signInFirst(() =>
      write.mutate(input, {
        onError({ status }) {
          if (status === 401) mutateSignedIn(write, input);
        },
      }),
    );
  }

  function resumeAction(): void {
    closeSheet();
    request?.action?.();
  }

  return {
    signInFirst,
    mutateSignedIn,
    signInSheet: request && (
      <SignInForm title={title} onDone={resumeAction}>
        {(step) => (
          <Sheet
            title={step.title}
            dirty={step.isCodeVerified}
            onClose={step.onBack ?? closeSheet}
            footer={step.button}
          >
            {step.body}
          </Sheet>
        )}
      </SignInForm>
    ),
  };
}
