import type { SentCode } from '@aprumo/domain/api/auth';
import { formatPhone } from '@aprumo/domain/format/phone';
import { limits } from '@aprumo/domain/limits';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { Row, Stack } from '../../components/layout';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { toast } from '../../components/toast';
import { WriteError } from '../../components/write-error';
import type { Write } from '../../hooks/use-api-mutation';
import { space } from '../../theme/tokens';
import { typography } from '../../theme/typography';

const RESEND_AFTER_MS = 30_000;

/** Read from the clock, since timers stop while the user is in their inbox. */
function useSecondsUntil(instant: number): number {
  const [now, setNow] = useState(Date.now);
  const left = Math.min(Math.max(instant - now, 0), RESEND_AFTER_MS);
  useEffect(() => {
    if (left === 0) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [left]);
  return Math.ceil(left / 1000);
}

interface CodeEntryProps<Proof> {
  sent: SentCode;
  send: Write<SentCode, string>;
  check: Write<Proof, string>;
  onChangeAddress?: () => void;
}

/** The code field. It submits `check` on the last digit. */
export function CodeEntry<Proof>({
  sent: { channel, sentTo },
  send,
  check,
  onChangeAddress,
}: CodeEntryProps<Proof>): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const seconds = useSecondsUntil(
    send.isError ? 0 : send.submittedAt + RESEND_AFTER_MS,
  );
  const isCodeRejected = check.error?.refused;

  function onChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, limits.codeDigits);
    if (digits === code || check.isPending) return;
    setCode(digits);
    if (digits.length < limits.codeDigits) return check.reset();
    check.mutate(digits, { onError: ({ refused }) => refused && setCode('') });
  }

  function resendCode(): void {
    check.reset();
    setCode('');
    send.mutate(sentTo, {
      onSuccess: () => toast.success(t('auth.code.resent')),
    });
  }

  return (
    <Stack gap="lg">
      <Text color="secondary">
        {t(`auth.code.${channel}`, {
          to: channel === 'sms' ? formatPhone(sentTo) : sentTo,
        })}
      </Text>
      <TextField
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        error={isCodeRejected ? check.errorText : null}
        value={code}
        onChangeText={onChangeText}
        placeholder={'•'.repeat(limits.codeDigits)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.digits}
        right={
          check.isPending && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              style={styles.spinner}
            />
          )
        }
      />
      {!isCodeRejected && <WriteError write={check} />}
      <WriteError write={send} />
      <Row justify="space-between" gap="none" wrap>
        <Button
          label={
            seconds > 0
              ? t('auth.code.resendIn', { seconds })
              : t('auth.code.resend')
          }
          variant="plain"
          small
          disabled={seconds > 0}
          busy={send.isPending}
          onPress={resendCode}
        />
        {onChangeAddress && (
          <Button
            label={t(`auth.code.change.${channel}`)}
            variant="plain"
            small
            onPress={onChangeAddress}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  digits: { ...typography.title, letterSpacing: space.sm, textAlign: 'center' },
  spinner: { marginRight: space.sm },
});
