import type { Me, SentCode } from '@aprumo/domain/api/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { WriteError } from '../../components/write-error';
import { useApi } from '../../hooks/use-api';
import { useWrite } from '../../hooks/use-api-mutation';
import type { ApiError } from '../../services/api/api-error';
import { beginSession, useSession } from '../../services/session';
import { CodeEntry } from '../auth/code-entry';

interface RecheckSheetProps {
  me: Me;
  onDone: () => void;
  onClose: () => void;
}

/** Signs the same account in again, with a code to an address that it has proved. */
function RecheckSheet({
  me,
  onDone,
  onClose,
}: RecheckSheetProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const [sent, setSent] = useState<SentCode | null>(null);
  const addresses = [
    ['sms', me.provedPhone],
    ['email', me.email],
  ] as const;

  const send = useWrite(
    (identifier: string) =>
      api.call('POST /auth/codes', { body: { identifier } }),
    { refresh: [], onSuccess: setSent },
  );
  const check = useWrite(
    async (code: string) => {
      const body = { identifier: sent?.sentTo ?? '', code };
      const fresh = await api.call('POST /auth/sessions', { body });
      const token = useSession.getState().token ?? '';
      beginSession(fresh.token);
      await Promise.allSettled([
        api.call('DELETE /auth/sessions/current', {}, { token }),
      ]);
    },
    { onSuccess: onDone },
  );

  return (
    <Sheet title={t('account.recheck.title')} onClose={onClose}>
      {sent ? (
        <CodeEntry sent={sent} send={send} check={check} />
      ) : (
        <>
          <Text>{t('account.recheck.message')}</Text>
          {addresses.map(
            ([channel, address]) =>
              address && (
                <Button
                  key={channel}
                  label={t(`account.recheck.${channel}`)}
                  busy={send.isPending && send.variables === address}
                  onPress={() => send.mutate(address)}
                />
              ),
          )}
          <WriteError write={send} />
        </>
      )}
    </Sheet>
  );
}

interface Recheck {
  /** If the write wanted a recent sign-in, asks for one and then calls `retry`. */
  recheck: (error: ApiError, retry: () => void) => void;
  recheckSheet: ReactElement | null;
}

export function useRecheck(me: Me): Recheck {
  const [waiting, setWaiting] = useState<{ retry: () => void } | null>(null);
  return {
    recheck({ code }, retry) {
      if (code === 'sign_in_not_recent') setWaiting({ retry });
    },
    recheckSheet: waiting && (
      <RecheckSheet
        me={me}
        onClose={() => setWaiting(null)}
        onDone={() => {
          setWaiting(null);
          waiting.retry();
        }}
      />
    ),
  };
}
