import { addDays } from '@aprumo/domain/days';
import { limits } from '@aprumo/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { DateField } from '../../../components/date-field';
import { Row } from '../../../components/layout';
import { Sheet } from '../../../components/sheet';
import { TextField } from '../../../components/text-field';
import { toast } from '../../../components/toast';
import { WriteError } from '../../../components/write-error';
import { useDraft } from '../../../hooks/use-draft';
import { useScheduleWrite } from '../../../hooks/use-schedule-write';
import { useWorkplace } from '../../../hooks/use-workplace';

export function ClosureSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { shopId, today } = useWorkplace();
  const tomorrow = addDays(today, 1);
  const latest = addDays(today, limits.periodDays);
  const { draft, change, dirty } = useDraft({
    from: tomorrow,
    to: tomorrow,
    reason: '',
  });
  const save = useScheduleWrite('POST /shops/:shopId/closures', {
    onSuccess() {
      toast.success(t('shop.closures.saved'));
      onClose();
    },
  });
  const oneDay = draft.from === draft.to;

  const footer = (
    <>
      <WriteError write={save} fields={['from', 'to', 'reason']} />
      <Button
        label={t('shop.closures.save')}
        busy={save.isPending}
        onPress={() => save.mutate({ params: { shopId }, body: draft })}
      />
    </>
  );
  return (
    <Sheet
      title={t('shop.closures.form')}
      dirty={dirty}
      footer={footer}
      onClose={onClose}
    >
      <Row align="flex-start">
        <DateField
          label={t('shop.closures.from')}
          value={draft.from}
          min={today}
          max={latest}
          onChange={(from) =>
            change({ from, to: oneDay || from > draft.to ? from : draft.to })
          }
          error={save.fieldError('from')}
          grow
        />
        <DateField
          label={t('shop.closures.to')}
          value={draft.to}
          min={draft.from}
          max={latest}
          onChange={(to) => change({ to })}
          error={save.fieldError('to')}
          grow
        />
      </Row>
      <TextField
        label={t('shop.closures.reason')}
        hint={t('shop.closures.reasonHint')}
        value={draft.reason}
        onChangeText={(reason) => change({ reason })}
        error={save.fieldError('reason')}
        maxLength={limits.nameLength}
        optional
      />
    </Sheet>
  );
}
