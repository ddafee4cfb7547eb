import { limits } from '@aprumo/domain/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Sheet } from '../../../components/sheet';
import { TextField } from '../../../components/text-field';
import { WriteError } from '../../../components/write-error';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useWorkplace } from '../../../hooks/use-workplace';
import { InviteCode } from './invite-code';

/** Asks for the barber's name, then shows the invite to send. */
export function InviteSheet({
  name = '',
  onClose,
}: {
  name?: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const [displayName, setDisplayName] = useState(name);
  const create = useApiMutation('POST /shops/:shopId/invites');
  const submit = (): void =>
    create.mutate({ params: { shopId }, body: { displayName } });

  if (create.data) {
    return (
      <Sheet
        title={t('invites.ready')}
        subtitle={displayName}
        onClose={onClose}
      >
        <InviteCode invite={create.data} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('invites.new')}
      dirty={displayName !== name}
      onClose={onClose}
      footer={
        <Button
          label={t('invites.create')}
          busy={create.isPending}
          onPress={submit}
        />
      }
    >
      <TextField
        label={t('invites.name')}
        hint={t('team.barber.nameHint')}
        autoFocus
        autoCapitalize="words"
        maxLength={limits.nameLength}
        value={displayName}
        error={create.fieldError('displayName')}
        onChangeText={setDisplayName}
        onSubmitEditing={submit}
      />
      <WriteError write={create} fields={['displayName']} />
    </Sheet>
  );
}
