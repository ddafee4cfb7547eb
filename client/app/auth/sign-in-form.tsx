import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { LegalLinks } from '../../components/legal-links';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { PhoneField } from '../../components/typed-fields';
import { WriteError } from '../../components/write-error';
import { useSignIn, type SignInFlow } from '../../hooks/use-sign-in';
import { useSession } from '../../services/session';
import { CodeEntry } from './code-entry';

function IdentifierStep({
  emailOnly,
  typed,
  type,
  sendCode,
}: SignInFlow): ReactElement {
  const { t } = useTranslation();
  const lapsed = useSession((session) => session.lapsed);
  const send = (): unknown =>
    sendCode.isPending || sendCode.mutate(typed.identifier);
  return (
    <>
      {lapsed ? (
        <Banner tone="warning" message={t('common.errors.signed_out')} />
      ) : (
        <Text color="secondary">{t('auth.identify.hint')}</Text>
      )}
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
        onSubmitEditing={send}
        autoFocus
        autoCapitalize="none"
        autoComplete={emailOnly ? 'email' : 'username'}
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      <WriteError write={sendCode} fields={['identifier']} onRetry={send} />
      <LegalLinks />
    </>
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
    <>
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
    </>
  );
}

interface SignInStep {
  title: string;
  body: ReactElement;
  button?: ReactElement;
  /** A code has gone out, which leaving would waste. */
  begun: boolean;
}

interface SignInFormProps {
  /** The first step's title, where it can say what the sign-in is for. */
  title?: string;
  onDone?: () => void;
  /** Puts the current step in a screen or a sheet. */
  children: (step: SignInStep) => ReactElement;
}

export function SignInForm({
  title,
  onDone,
  children,
}: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const flow = useSignIn(onDone);
  const { sendCode, checkCode, saveProfile } = flow;

  if (flow.lacks) {
    return children({
      title: t('auth.profile.title'),
      body: <ProfileStep {...flow} />,
      button: (
        <Button
          label={t('common.continue')}
          busy={saveProfile.isPending}
          onPress={() => saveProfile.mutate()}
        />
      ),
      begun: true,
    });
  }
  if (flow.sent) {
    return children({
      title: t('auth.code.title'),
      body: (
        <CodeEntry
          sent={flow.sent}
          send={sendCode}
          check={checkCode}
          onChangeAddress={flow.startOver}
        />
      ),
      begun: true,
    });
  }
  return children({
    title: title ?? t('auth.identify.title'),
    body: <IdentifierStep {...flow} />,
    button: (
      <Button
        label={t('auth.identify.send')}
        busy={sendCode.isPending}
        onPress={() => sendCode.mutate(flow.typed.identifier)}
      />
    ),
    begun: false,
  });
}
