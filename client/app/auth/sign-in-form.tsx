import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Stack } from '../../components/layout';
import { LegalLinks } from '../../components/legal-links';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { PhoneField } from '../../components/typed-fields';
import { WriteError } from '../../components/write-error';
import { useSignIn, type SignInFlow } from '../../hooks/use-sign-in';
import { CodeEntry } from './code-entry';

function Step({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="figure" role="heading" aria-level={2}>
        {title}
      </Text>
      <Stack gap="lg">{children}</Stack>
    </Stack>
  );
}

function IdentifierStep({
  emailOnly,
  typed,
  type,
  sendCode,
}: SignInFlow): ReactElement {
  const { t } = useTranslation();
  return (
    <Step title={t('auth.identify.title')}>
      <Text color="secondary">{t('auth.identify.hint')}</Text>
      <TextField
        label={t(`auth.identify.${emailOnly ? 'email' : 'label'}`)}
        placeholder={t(
          `auth.identify.${emailOnly ? 'emailPlaceholder' : 'placeholder'}`,
        )}
        hint={emailOnly ? t('auth.identify.emailOnly') : undefined}
        icon={
          emailOnly || /[a-z@]/i.test(typed.identifier) ? 'mail' : 'smartphone'
        }
        error={sendCode.fieldError('identifier')}
        value={typed.identifier}
        onChangeText={(identifier) => type({ identifier })}
        onSubmitEditing={() =>
          !sendCode.isPending && sendCode.mutate(typed.identifier)
        }
        autoFocus
        autoCapitalize="none"
        autoComplete={emailOnly ? 'email' : 'username'}
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      <WriteError write={sendCode} fields={['identifier']} />
      <LegalLinks />
    </Step>
  );
}

function ProfileStep({
  lacks,
  typed,
  type,
  saveProfile,
}: SignInFlow): ReactElement {
  const { t } = useTranslation();
  return (
    <Step title={t('auth.profile.title')}>
      <Text color="secondary">{t('auth.profile.hint')}</Text>
      {lacks?.name && (
        <TextField
          label={t('auth.profile.name')}
          icon="user"
          error={saveProfile.fieldError('name')}
          value={typed.name}
          onChangeText={(name) => type({ name })}
          onSubmitEditing={() => !lacks.phone && saveProfile.mutate()}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
        />
      )}
      {lacks?.phone && (
        <PhoneField
          label={t('auth.profile.phone')}
          hint={t('auth.profile.phoneHint')}
          error={saveProfile.fieldError('phone')}
          value={typed.phone}
          onChangeText={(phone) => type({ phone })}
        />
      )}
      <WriteError write={saveProfile} fields={['name', 'phone']} />
    </Step>
  );
}

interface SignInFormProps {
  onDone?: () => void;
  /** Puts the current step and its button in a screen or a sheet. */
  children: (step: ReactElement, button: ReactElement | null) => ReactElement;
}

export function SignInForm({
  onDone,
  children,
}: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const flow = useSignIn(onDone);
  const { sendCode, checkCode, saveProfile } = flow;

  if (flow.lacks) {
    return children(
      <ProfileStep {...flow} />,
      <Button
        label={t('common.continue')}
        busy={saveProfile.isPending}
        onPress={() => saveProfile.mutate()}
      />,
    );
  }
  if (flow.sent) {
    return children(
      <Step title={t('auth.code.title')}>
        <CodeEntry
          sent={flow.sent}
          send={sendCode}
          check={checkCode}
          onChangeAddress={flow.startOver}
        />
      </Step>,
      null,
    );
  }
  return children(
    <IdentifierStep {...flow} />,
    <Button
      label={t('auth.identify.send')}
      busy={sendCode.isPending}
      onPress={() => sendCode.mutate(flow.typed.identifier)}
    />,
  );
}
