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

/** The visits in `period` that were completed while the barber had no rate. */
interface UnratedVisits {
  period: DayRange;
  count: number;
  totalCents: number;
}

interface BackfillPreviewProps {
  unrated: UnratedVisits;
  typedRate: string;
}

/** A backfill is irreversible, so its cost is shown before saving. */
function BackfillPreview({
  unrated: { period, count, totalCents },
  typedRate,
}: BackfillPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  const rate = parsePercent(typedRate);
  const share = shareOf({
    priceCents: totalCents,
    commissionBp: rate.ok ? toBp(rate.value) : null,
  });
  return (
    <Card tone="accent" gap="sm" padding="md">
      <ValueRow
        label={formatVisitCount(count)}
        value={formatMoney(totalCents)}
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
  barberId: string;
  barberName: string;
  currentRate: number | null;
  unrated?: UnratedVisits;
  /** Leaves the barber's current rate unchanged. */
  backfillOnly?: boolean;
  onClose: () => void;
}

/** Sets a barber's rate, and optionally backfills it onto the `unrated` visits. */
export function RateSheet({
  barberId,
  barberName,
  currentRate,
  unrated,
  backfillOnly = false,
  onClose,
}: RateSheetProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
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
    if (unrated && draft.backfill) {
      await api.call('POST /shops/:shopId/commissions/:barberId/rate', {
        params,
        body: { ...unrated.period, commissionPct },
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
      subtitle={barberName}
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
      {!backfillOnly && unrated && unrated.count > 0 && (
        <SwitchRow
          flush
          title={t('commissions.rate.backfill', { count: unrated.count })}
          value={draft.backfill}
          onChange={(backfill) => change({ backfill })}
        />
      )}
      {unrated && draft.backfill && (
        <BackfillPreview unrated={unrated} typedRate={draft.rate} />
      )}
    </FormSheet>
  );
}
