import type { Commission } from '@aprumo/domain/api/commissions';
import { formatDecimal, formatMoney } from '@aprumo/domain/format/numbers';
import { roundShare, shareOf, toBp } from '@aprumo/domain/money/commission';
import type { DayRange } from '@aprumo/domain/periods';
import { readForm } from '@aprumo/domain/typed/form';
import { parsePercent } from '@aprumo/domain/typed/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { SwitchRow } from '../../../components/choice-rows';
import { ValueRow } from '../../../components/detail-rows';
import { Text } from '../../../components/text';
import { TextField } from '../../../components/text-field';
import { useApi } from '../../../hooks/use-api';
import { useWrite } from '../../../hooks/use-api-mutation';
import { useDraft } from '../../../hooks/use-draft';
import { useProblems } from '../../../hooks/use-problems';
import { useWorkplace } from '../../../hooks/use-workplace';
import { FormSheet, closing } from '../../money/form-sheet';
import { formatVisitCount, shortPeriod } from '../../money/wording';

interface BackfillPreviewProps {
  commission: Commission;
  period: DayRange;
  typedRate: string;
}

/** A backfill is irreversible, so its cost is shown before saving. */
function BackfillPreview({
  commission: { unratedVisits, unratedCents },
  period,
  typedRate,
}: BackfillPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  const rate = parsePercent(typedRate);
  const share = shareOf({
    priceCents: unratedCents,
    commissionBp: rate.ok ? toBp(rate.value) : null,
  });
  return (
    <Card tone="accent" gap="sm" padding="md">
      <ValueRow
        label={formatVisitCount(unratedVisits)}
        value={formatMoney(unratedCents)}
      />
      <ValueRow
        label={t('payouts.receipt.commission')}
        value={formatMoney(roundShare(share))}
        color="money"
        strong
      />
      <Text variant="caption" color="body" weight="regular">
        {t('commissions.unrated.hint', { period: shortPeriod(period, today) })}
      </Text>
    </Card>
  );
}

interface RateSheetProps {
  commission: Commission;
  period: DayRange;
  /** Leaves the barber's current rate unchanged. */
  backfillOnly: boolean;
  onClose: () => void;
}

/** Sets a barber's rate, and optionally backfills it onto the unrated visits in `period`. */
export function RateSheet({
  commission,
  period,
  backfillOnly,
  onClose,
}: RateSheetProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { barberId, commissionPct: currentRate, unratedVisits } = commission;
  const params = { shopId: useWorkplace().shopId, barberId };
  const { draft, change, dirty } = useDraft({
    rate: currentRate === null ? '' : formatDecimal(currentRate),
    backfill: backfillOnly,
  });

  async function saveRate(commissionPct: number): Promise<void> {
    if (!backfillOnly) {
      await api.call('PATCH /shops/:shopId/barbers/:barberId', {
        params,
        body: { commissionPct },
      });
    }
    if (draft.backfill) {
      await api.call('POST /shops/:shopId/commissions/:barberId/rate', {
        params,
        body: { ...period, commissionPct },
      });
    }
  }
  const save = useWrite(
    saveRate,
    closing(t('commissions.rate.saved'), onClose),
  );
  const problems = useProblems(save.fieldError);
  const submitForm = (): void =>
    problems.submit(
      readForm((field) => field('commissionPct', parsePercent(draft.rate))),
      save.mutate,
    );

  return (
    <FormSheet
      title={t('commissions.rate.title')}
      subtitle={commission.barberName}
      dirty={dirty}
      onClose={onClose}
      write={save}
      fields={['commissionPct']}
      submitLabel={t(
        backfillOnly ? 'commissions.unrated.action' : 'common.save',
      )}
      onSubmit={submitForm}
    >
      <TextField
        label={t('commissions.rate.field')}
        hint={backfillOnly ? undefined : t('commissions.rate.hint')}
        suffix="%"
        inputMode="decimal"
        autoFocus={!backfillOnly}
        selectTextOnFocus
        value={draft.rate}
        error={problems.errorOf('commissionPct')}
        onChangeText={(rate) => change({ rate })}
      />
      {!backfillOnly && unratedVisits > 0 && (
        <SwitchRow
          flush
          title={t('commissions.rate.backfill', { count: unratedVisits })}
          value={draft.backfill}
          onChange={(backfill) => change({ backfill })}
        />
      )}
      {draft.backfill && (
        <BackfillPreview
          commission={commission}
          period={period}
          typedRate={draft.rate}
        />
      )}
    </FormSheet>
  );
}
