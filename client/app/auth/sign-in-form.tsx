import { limits } from '@aprumo/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Stack } from '../../components/layout';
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
  draft,
  change,
  sendCode,
}: SignInFlow): ReactElement {
  const { t } = useTranslation();
  const lapsed = useSession((session) => session.lapsed);

  function submitIdentifier(): void {
    if (!sendCode.isPending) sendCode.mutate(draft.identifier);
  }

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
          emailOnly || /[a-z@]/i.test(draft.identifier) ? 'mail' : 'smartphone'
        }
        error={sendCode.fieldError('identifier')}
        value={draft.identifier}
        onChangeText={(identifier) => change({ identifier })}
        onSubmitEditing={submitIdentifier}
        autoFocus
        autoCapitalize="none"
        autoComplete={emailOnly ? 'email' : 'username'}
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      <WriteError
        write={sendCode}
        fields={['identifier']}
        onRetry={submitIdentifier}
      />
      <Stack gap="none">
        <Text variant="caption" align="center">
          {t('auth.identify.consent')}
        </Text>
        <LegalLinks />
      </Stack>
    </>
  );
}

function ProfileStep({
  missingFields,
  draft,
  change,
  saveProfile,
}: SignInFlow): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text color="secondary">{t('auth.profile.hint')}</Text>
      {missingFields?.name && (
        <TextField
          label={t('auth.profile.name')}
          icon="user"
          error={saveProfile.fieldError('name')}
          value={draft.name}
          onChangeText={(name) => change({ name })}
          onSubmitEditing={() => !missingFields.phone && saveProfile.mutate()}
          maxLength={limits.nameLength}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
        />
      )}
      {missingFields?.phone && (
        <PhoneField
          label={t('auth.profile.phone')}
          hint={t('auth.profile.phoneHint')}
          error={saveProfile.fieldError('phone')}
          value={draft.phone}
          onChangeText={(phone) => change({ phone })}
          onSubmitEditing={() => saveProfile.mutate()}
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
  /** Leaving now would discard a verified code. */
  isCodeVerified?: boolean;
  /** Returns to the previous step, where there is one. */
  onBack?: () => void;
}

interface SignInFormProps {
  /** Overrides the first step's title. */
  title?: string;
  onDone?: () => void;
  /** Renders the current step in a screen or a sheet. */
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

  if (flow.missingFields) {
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
      isCodeVerified: true,
    });
  }
  if (flow.sentCode) {
    return children({
      title: t('auth.code.title'),
      body: (
        <CodeEntry
          sent={flow.sentCode}
          send={sendCode}
          check={checkCode}
          onChangeAddress={flow.editIdentifier}
        />
      ),
      onBack: flow.editIdentifier,
    });
  }
  return children({
    title: title ?? t('auth.identify.title'),
    body: <IdentifierStep {...flow} />,
    button: (
      <Button
        label={t('auth.identify.send')}
        busy={sendCode.isPending}
        onPress={() => sendCode.mutate(flow.draft.identifier)}
      />
    ),
  });
}
