import type { Commission, Deduction } from '@aprumo/domain/api/commissions';
import { formatMoney } from '@aprumo/domain/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/icon-button';
import { Text } from '../../../components/text';
import { showErrorToast } from '../../../components/show-error-toast';
import { toast } from '../../../components/toast';
import { useConfirm } from '../../../components/use-confirm';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useWorkplace } from '../../../hooks/use-workplace';
import { FormSheet, closing } from '../../money/form-sheet';
import {
  SpendingDate,
  SpendingFields,
  useSpendingForm,
} from '../expenses/spending-form';

interface AdvanceSheetProps {
  barber: Commission;
  onClose: () => void;
}

export function AdvanceSheet({
  barber: { barberId, barberName },
  onClose,
}: AdvanceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { shopId, today } = useWorkplace();
  const save = useApiMutation(
    'POST /shops/:shopId/advances',
    closing(t('commissions.advance.saved'), onClose),
  );
  const form = useSpendingForm({ date: today }, save.fieldError);
  const submit = (): void =>
    form.submit((body) =>
      save.mutate({ params: { shopId }, body: { ...body, barberId } }),
    );
  return (
    <FormSheet
      title={t('commissions.advance.title')}
      subtitle={barberName}
      {...form.sheet}
      onClose={onClose}
      write={save}
      submitLabel={t('commissions.advance.save')}
      onSubmit={submit}
    >
      <Text color="secondary">{t('commissions.advance.hint')}</Text>
      <SpendingFields
        form={form}
        when={<SpendingDate form={form} max={today} />}
      />
    </FormSheet>
  );
}

export function VoidAdvanceButton({
  advance,
}: {
  advance: Deduction;
}): ReactElement {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const confirm = useConfirm();
  const amount = formatMoney(advance.amountCents);
  const remove = useApiMutation('DELETE /shops/:shopId/advances/:advanceId', {
    onSuccess: () => toast.success(t('commissions.advance.deleted')),
    onError: showErrorToast,
  });
  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('commissions.advance.deleteTitle', { amount }),
      message: t('commissions.advance.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (sure) remove.mutate({ params: { shopId, advanceId: advance.id } });
  }
  return (
    <IconButton
      icon="trash-2"
      variant="plain"
      label={t('commissions.advance.delete', { amount })}
      onPress={ask}
    />
  );
}
