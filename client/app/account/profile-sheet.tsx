import type { Me } from '@aprumo/domain/api/auth';
import { formatPhone } from '@aprumo/domain/format/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';
import { toast } from '../../components/toast';
import { PhoneField } from '../../components/typed-fields';
import { WriteError } from '../../components/write-error';
import { useApiMutation } from '../../hooks/use-api-mutation';

interface ProfileSheetProps {
  me: Me;
  onClose: () => void;
}

export function ProfileSheet({ me, onClose }: ProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const savedName = me.name ?? '';
  const savedPhone = me.phone ? formatPhone(me.phone) : '';
  const [name, setName] = useState(savedName);
  const [phone, setPhone] = useState(savedPhone);
  const save = useApiMutation('PATCH /me', {
    onSuccess() {
      toast.success(t('common.saved'));
      onClose();
    },
  });

  return (
    <Sheet
      title={t('account.profile.edit')}
      dirty={name !== savedName || phone !== savedPhone}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          busy={save.isPending}
          onPress={() => save.mutate({ body: { name, phone } })}
        />
      }
    >
      <TextField
        label={t('auth.profile.name')}
        icon="user"
        error={save.fieldError('name')}
        value={name}
        onChangeText={setName}
        autoCapitalize="words"
        autoComplete="name"
      />
      <PhoneField
        label={t('account.profile.phone')}
        hint={t('account.profile.phoneHint')}
        error={save.fieldError('phone')}
        value={phone}
        onChangeText={setPhone}
      />
      <WriteError write={save} fields={['name', 'phone']} />
    </Sheet>
  );
}
