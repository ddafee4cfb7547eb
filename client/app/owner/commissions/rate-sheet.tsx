import type { Commission } from '@aprumo/domain/api/commissions';
import { formatDecimal } from '@aprumo/domain/format/numbers';
import { periodTitle } from '@aprumo/domain/format/periods';
import type { DayRange } from '@aprumo/domain/periods';
import { readForm } from '@aprumo/domain/typed/form';
import { parsePercent } from '@aprumo/domain/typed/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/text-field';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useDraft } from '../../../hooks/use-draft';
import { useProblems } from '../../../hooks/use-problems';
import { useWorkplace } from '../../../hooks/use-workplace';
import { FormSheet, closing } from '../../money/form-sheet';

interface RateSheetProps {
  barber: Commission;
  period: DayRange;
  onClose: () => void;
}

/** Gives a rate to the visits that were completed before the barber had one. */
export function RateSheet({
  barber: { barberId, commissionPct, unratedVisits },
  period,
  onClose,
}: RateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { shopId, today } = useWorkplace();
  const { draft, change, dirty } = useDraft({
    rate: commissionPct === null ? '' : formatDecimal(commissionPct),
  });
  const save = useApiMutation(
    'POST /shops/:shopId/commissions/:barberId/rate',
    closing(t('commissions.unrated.done'), onClose),
  );
  const problems = useProblems(save.fieldError);
  const submit = (): void =>
    problems.submit(
      readForm((field) => ({
        ...period,
        commissionPct: field('commissionPct', parsePercent(draft.rate)),
      })),
      (body) => save.mutate({ params: { shopId, barberId }, body }),
    );
  return (
    <FormSheet
      title={t('commissions.unrated.title', { count: unratedVisits })}
      subtitle={periodTitle(period, today)}
      dirty={dirty}
      onClose={onClose}
      write={save}
      fields={['commissionPct']}
      submitLabel={t('commissions.unrated.action')}
      onSubmit={submit}
    >
      <TextField
        label={t('commissions.unrated.field')}
        hint={t('commissions.unrated.hint')}
        suffix="%"
        inputMode="decimal"
        selectTextOnFocus
        value={draft.rate}
        error={problems.errorOf('commissionPct')}
        onChangeText={(rate) => change({ rate })}
      />
    </FormSheet>
  );
}
