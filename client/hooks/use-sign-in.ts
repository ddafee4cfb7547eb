import type { SentCode } from '@aprumo/domain/api/auth';
import type { Reply } from '@aprumo/domain/api/types';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { beginSession } from '../services/session';
import { useApi } from './use-api';
import { useWrite, type Write } from './use-api-mutation';
import { useApiQuery } from './use-api-query';
import { useSetMe } from './use-me';

type NewSession = Reply<'POST /auth/sessions'>;
type Typed = Record<'identifier' | 'name' | 'phone', string>;

export interface SignInFlow {
  emailOnly: boolean;
  typed: Typed;
  type: (change: Partial<Typed>) => void;
  /** Where the code went, once one has. */
  sent: SentCode | null;
  startOver: () => void;
  /** What a proved account has yet to tell. */
  lacks: { name: boolean; phone: boolean } | null;
  sendCode: Write<SentCode, string>;
  checkCode: Write<NewSession, string>;
  saveProfile: Write<void, void>;
}

/** True where the server has no way to send an SMS. */
export const useEmailOnly = (): boolean =>
  useApiQuery('GET /auth/channels', {}).data?.sms === false;

const isWhole = ({ user }: NewSession): boolean =>
  user.name !== null && user.phone !== null;

/**
 * Identifier, code and, for a new account, its name. The app takes the session
 * only at the end, so that no screen meets an account without a name.
 */
export function useSignIn(onDone?: () => void): SignInFlow {
  const api = useApi();
  const queries = useQueryClient();
  const setMe = useSetMe();
  const emailOnly = useEmailOnly();
  const [typed, setTyped] = useState({ identifier: '', name: '', phone: '' });
  const [sent, setSent] = useState<SentCode | null>(null);
  const [proved, setProved] = useState<NewSession | null>(null);
  const identifier = sent?.sentTo ?? '';

  function finish({ token, user }: NewSession): void {
    beginSession(token);
    setMe(user);
    void queries.invalidateQueries();
    onDone?.();
  }

  const sendCode = useWrite(
    (to: string) => api.call('POST /auth/codes', { body: { identifier: to } }),
    { refresh: [], onSuccess: setSent },
  );
  const checkCode = useWrite(
    (code: string) =>
      api.call('POST /auth/sessions', { body: { identifier, code } }),
    {
      refresh: [],
      onSuccess: (session) => (isWhole(session) ? finish : setProved)(session),
    },
  );
  const saveProfile = useWrite(
    async () => {
      if (!proved) return;
      const { token, user } = proved;
      const body = {
        name: user.name ?? typed.name,
        phone: user.phone ? undefined : typed.phone,
      };
      finish({ token, user: await api.call('PATCH /me', { body }, { token }) });
    },
    { refresh: [] },
  );

  return {
    emailOnly,
    typed,
    type: (change) => setTyped((before) => ({ ...before, ...change })),
    sent,
    startOver: () => setSent(null),
    lacks: proved && { name: !proved.user.name, phone: !proved.user.phone },
    sendCode,
    checkCode,
    saveProfile,
  };
}
