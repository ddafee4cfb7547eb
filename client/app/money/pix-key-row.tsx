import type { PixKey } from '@aprumo/domain/api/commissions';
import { formatPixKey } from '@aprumo/domain/format/pix-key';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/list-row';
import { TextField } from '../../components/text-field';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useDraft } from '../../hooks/use-draft';
import { useWorkplace } from '../../hooks/use-workplace';
import { FormSheet, RemoveButton, closing } from './form-sheet';
import { namePixKey } from './wording';

interface PixKeyProps {
  pixKey: PixKey | null;
}

function PixKeySheet({
  pixKey,
  onClose,
}: PixKeyProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId };
  const { draft, change, dirty } = useDraft({
    pixKey: pixKey ? formatPixKey(pixKey) : '',
  });
  const save = useApiMutation(
    'PUT /shops/:shopId/pix-key',
    closing(t('commissions.pix.saved'), onClose),
  );
  const remove = useApiMutation(
    'DELETE /shops/:shopId/pix-key',
    closing(t('commissions.pix.removed'), onClose),
  );
  return (
    <FormSheet
      title={t('commissions.pix.title')}
      dirty={dirty}
      onClose={onClose}
      write={save}
      fields={['pixKey']}
      submitLabel={t('common.save')}
      onSubmit={() => save.mutate({ params, body: draft })}
    >
      <TextField
        label={t('commissions.pix.field')}
        hint={t('commissions.pix.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        value={draft.pixKey}
        error={save.fieldError('pixKey')}
        onChangeText={(typed) => change({ pixKey: typed })}
      />
      {pixKey && (
        <RemoveButton
          label={t('commissions.pix.remove')}
          write={remove}
          input={{ params }}
        />
      )}
    </FormSheet>
  );
}

/** A `RowGroup` row that shows and edits the caller's own Pix key. */
export function PixKeyRow({ pixKey }: PixKeyProps): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="key"
        title={t('commissions.pix.title')}
        subtitle={pixKey ? namePixKey(pixKey) : t('commissions.pix.offer')}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <PixKeySheet pixKey={pixKey} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
