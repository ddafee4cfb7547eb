import type { Me, SentCode } from '@aprumo/domain/api/auth';
import { formatPhone } from '@aprumo/domain/format/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';
import { toast } from '../../components/toast';
import { PhoneField } from '../../components/typed-fields';
import { WriteError } from '../../components/write-error';
import { useApi } from '../../hooks/use-api';
import { useWrite, type Write } from '../../hooks/use-api-mutation';
import { CodeEntry } from '../auth/code-entry';
import { useRecheck } from './use-recheck';

interface IdentifierSheetProps {
  me: Me;
  channel: SentCode['channel'];
  onClose: () => void;
}

/** Verifies a phone or an e-mail by code, making it a sign-in identifier. */
export function IdentifierSheet({
  me,
  channel,
  onClose,
}: IdentifierSheetProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { recheck, recheckSheet } = useRecheck(me);
  const currentIdentifier = channel === 'sms' ? me.provedPhone : me.email;
  const unverifiedPhone =
    channel === 'sms' && me.phone !== currentIdentifier && me.phone;
  const [inputText, setInputText] = useState(
    unverifiedPhone ? formatPhone(unverifiedPhone) : '',
  );
  const [sent, setSent] = useState<SentCode | null>(null);

  const send: Write<SentCode, string> = useWrite(
    (identifier: string) =>
      api.call('POST /me/identifiers/codes', { body: { identifier } }),
    {
      refresh: [],
      onSuccess: setSent,
      onError: (error, input) => recheck(error, () => send.mutate(input)),
    },
  );
  const check: Write<Me, string> = useWrite(
    (code: string) =>
      api.call('POST /me/identifiers', {
        body: { identifier: sent?.sentTo ?? '', code },
      }),
    {
      onSuccess() {
        toast.success(t(`account.access.${channel}.saved`));
        onClose();
      },
      onError: (error, code) => recheck(error, () => check.mutate(code)),
    },
  );

  if (recheckSheet) return recheckSheet;
  const title = t(
    `account.access.${channel}.${currentIdentifier ? 'change' : 'add'}`,
  );
  if (sent) {
    return (
      <Sheet title={title} dirty onClose={onClose}>
        <CodeEntry
          sent={sent}
          send={send}
          check={check}
          onChangeAddress={() => {
            check.reset();
            setSent(null);
          }}
        />
      </Sheet>
    );
  }

  function sendCode(): void {
    if (!send.isPending) send.mutate(inputText);
  }

  const field = {
    label: t(`account.access.${channel}.label`),
    hint: t('account.access.hint'),
    error: send.fieldError('identifier'),
    value: inputText,
    onChangeText: setInputText,
    onSubmitEditing: sendCode,
    autoFocus: true,
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('auth.identify.send')}
          busy={send.isPending}
          onPress={sendCode}
        />
      }
    >
      {channel === 'sms' ? (
        <PhoneField {...field} />
      ) : (
        <TextField
          {...field}
          icon="mail"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
        />
      )}
      <WriteError write={send} fields={['identifier']} onRetry={sendCode} />
    </Sheet>
  );
}
