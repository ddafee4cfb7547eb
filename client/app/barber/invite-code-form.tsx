import { parseInviteCode } from '@aprumo/domain/typed/invite-code';
import type { FieldProblem } from '@aprumo/domain/typed/parsed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Stack } from '../../components/layout';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';

interface InviteCodeFormProps {
  /** The last code that was looked up, and why it led nowhere. */
  tried: string;
  refusal?: string;
  onCode: (code: string) => unknown;
}

export function InviteCodeForm({
  tried,
  refusal,
  onCode,
}: InviteCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(tried);
  const [problem, setProblem] = useState<FieldProblem>();

  function submit(): void {
    const code = parseInviteCode(typed);
    setProblem(code.ok ? undefined : code);
    if (code.ok) onCode(code.value);
  }

  return (
    <Screen
      title={t('invites.join.title')}
      footer={<Button label={t('common.continue')} onPress={submit} />}
    >
      <Stack gap="sm">
        <Text variant="title" role="heading" aria-level={2}>
          {t('invites.join.heading')}
        </Text>
        <Text variant="lead" color="secondary">
          {t('invites.join.hint')}
        </Text>
      </Stack>
      <TextField
        label={t('invites.code')}
        placeholder={t('invites.join.example')}
        icon="key"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        value={typed}
        error={problem ?? (typed === tried ? refusal : undefined)}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
