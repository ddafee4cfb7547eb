import type { Spreadsheet } from '@aprumo/domain/api/finance';
import type { DayRange } from '@aprumo/domain/periods';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../../components/choice-rows';
import { Field } from '../../../components/field';
import { IconButton } from '../../../components/icon-button';
import { RowGroup } from '../../../components/list-row';
import { PeriodPicker } from '../../../components/period-picker';
import { useApi } from '../../../hooks/use-api';
import { useWrite } from '../../../hooks/use-api-mutation';
import { useDraft } from '../../../hooks/use-draft';
import { useWorkplace } from '../../../hooks/use-workplace';
import { useService } from '../../../services/services';
import { FormSheet } from '../../money/form-sheet';

interface ExportProps {
  /** What the sheet starts with. */
  period: DayRange;
  of: Spreadsheet;
}

const FILES: Spreadsheet[] = ['ledger', 'commissions', 'commission-visits'];

function ExportSheet({
  onClose,
  ...initialValues
}: ExportProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const sharing = useService('sharing');
  const { shopId, today } = useWorkplace();
  const { draft, change } = useDraft(initialValues);
  const share = useWrite(
    async ({ period, of }: ExportProps) => {
      const file = await api.call('GET /shops/:shopId/spreadsheet', {
        params: { shopId },
        query: { ...period, of },
      });
      await sharing.shareFile({ ...file, mimeType: 'text/csv' });
    },
    // The sheet stays open: unmounting a modal under iOS's share sheet freezes the app.
    { refresh: [] },
  );
  return (
    <FormSheet
      title={t('finance.export.title')}
      onClose={onClose}
      write={share}
      submitLabel={t('finance.export.submit')}
      onSubmit={() => share.mutate(draft)}
    >
      <PeriodPicker
        value={draft.period}
        onChange={(period) => change({ period })}
        today={today}
      />
      <Field label={t('finance.export.file')}>
        <RowGroup>
          {FILES.map((of) => (
            <CheckRow
              key={of}
              radio
              title={t(`finance.export.${of}`)}
              subtitle={t(`finance.export.hints.${of}`)}
              value={of === draft.of}
              onChange={() => change({ of })}
            />
          ))}
        </RowGroup>
      </Field>
    </FormSheet>
  );
}

export function ExportButton(props: ExportProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="download"
        label={t('finance.export.title')}
        onPress={() => setOpen(true)}
      />
      {open && <ExportSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
