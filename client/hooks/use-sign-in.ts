import type { SentCode } from '@aprumo/domain/api/auth';
import type { Reply } from '@aprumo/domain/api/types';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { beginSession } from '../services/session';
import { useApi } from './use-api';
import { useWrite, type Write } from './use-api-mutation';
import { useApiQuery } from './use-api-query';
import { useDraft, type Draft } from './use-draft';
import { useSetMe } from './use-me';

type NewSession = Reply<'POST /auth/sessions'>;
type SignInFields = Record<'identifier' | 'name' | 'phone', string>;

export interface SignInFlow extends Omit<Draft<SignInFields>, 'dirty'> {
  emailOnly: boolean;
  /** The code's channel and recipient. Null until a code is sent. */
  sentCode: SentCode | null;
  editIdentifier: () => void;
  /** Null until the code is verified. */
  missingFields: { name: boolean; phone: boolean } | null;
  sendCode: Write<SentCode, string>;
  checkCode: Write<NewSession, string>;
  saveProfile: Write<void, void>;
}

/** True where the server has no way to send an SMS. */
export const useEmailOnly = (): boolean =>
  useApiQuery('GET /auth/channels', {}).data?.sms === false;

/**
 * Steps through identifier, code and, for a new account, profile. The session
 * begins after the last step, so no screen reads an account without a name.
 */
export function useSignIn(onDone?: () => void): SignInFlow {
  const api = useApi();
  const queryClient = useQueryClient();
  const setMe = useSetMe();
  const emailOnly = useEmailOnly();
  const { draft, change } = useDraft({ identifier: '', name: '', phone: '' });
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [pendingSession, setPendingSession] = useState<NewSession | null>(null);
  const identifier = sentCode?.sentTo ?? '';

  function completeSignIn({ token, user }: NewSession): void {
    beginSession(token);
    setMe(user);
    void queryClient.invalidateQueries();
    onDone?.();
  }

  const sendCode = useWrite(
    (recipient: string) =>
      api.call('POST /auth/codes', { body: { identifier: recipient } }),
    { refresh: [], onSuccess: setSentCode },
  );
  const checkCode = useWrite(
    (code: string) =>
      api.call('POST /auth/sessions', { body: { identifier, code } }),
    {
      refresh: [],
      onSuccess(session) {
        if (session.user.name && session.user.phone) completeSignIn(session);
        else setPendingSession(session);
      },
    },
  );
  const saveProfile = useWrite(
    async () => {
      if (!pendingSession) return;
      const { token, user } = pendingSession;
      const body = {
        name: user.name ?? draft.name,
        phone: user.phone ? undefined : draft.phone,
      };
      const savedUser = await api.call('PATCH /me', { body }, { token });
      completeSignIn({ token, user: savedUser });
    },
    { refresh: [] },
  );

  return {
    emailOnly,
    draft,
    change,
    sentCode,
    editIdentifier() {
      checkCode.reset();
      setSentCode(null);
    },
    missingFields: pendingSession && {
      name: !pendingSession.user.name,
      phone: !pendingSession.user.phone,
    },
    sendCode,
    checkCode,
    saveProfile,
  };
}
