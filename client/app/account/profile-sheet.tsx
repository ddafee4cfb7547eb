import type { Me } from '@aprumo/domain/api/auth';
import { formatPhone } from '@aprumo/domain/format/phone';
import { limits } from '@aprumo/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';
import { toast } from '../../components/toast';
import { PhoneField } from '../../components/typed-fields';
import { WriteError } from '../../components/write-error';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useDraft } from '../../hooks/use-draft';

interface ProfileSheetProps {
  me: Me;
  onClose: () => void;
}

export function ProfileSheet({ me, onClose }: ProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const { draft, change, dirty } = useDraft({
    name: me.name ?? '',
    phone: me.phone ? formatPhone(me.phone) : '',
  });
  const save = useApiMutation('PATCH /me', {
    onSuccess() {
      toast.success(t('common.saved'));
      onClose();
    },
  });
  const saveProfile = (): void => save.mutate({ body: draft });

  return (
    <Sheet
      title={t('account.profile.edit')}
      dirty={dirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          busy={save.isPending}
          onPress={saveProfile}
        />
      }
    >
      <TextField
        label={t('auth.profile.name')}
        icon="user"
        error={save.fieldError('name')}
        value={draft.name}
        onChangeText={(name) => change({ name })}
        maxLength={limits.nameLength}
        autoCapitalize="words"
        autoComplete="name"
      />
      <PhoneField
        label={t('account.profile.phone')}
        hint={t('account.profile.phoneHint')}
        error={save.fieldError('phone')}
        value={draft.phone}
        onChangeText={(phone) => change({ phone })}
      />
      <WriteError
        write={save}
        fields={['name', 'phone']}
        onRetry={saveProfile}
      />
    </Sheet>
  );
}
