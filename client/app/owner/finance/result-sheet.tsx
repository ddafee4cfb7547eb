import type { Finance } from '@aprumo/domain/api/finance';
import { formatMoney } from '@aprumo/domain/format/numbers';
import { formatPeriodTitle } from '@aprumo/domain/format/periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../../components/detail-rows';
import { Stack } from '../../../components/layout';
import { RowGroup } from '../../../components/list-row';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { useWorkplace } from '../../../hooks/use-workplace';
import { AmountRow } from '../../money/amount-row';
import { createSheetNavigator } from '../../money/form-sheet';
import { formatVisitCount } from '../../money/wording';

interface ResultSheetProps {
  finance: Finance;
  onClose: () => void;
}

/** `resultCents` as revenue minus commission and costs. Each term links to its entries. */
export function ResultSheet({
  finance,
  onClose,
}: ResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  const { from, to, balanceCents, resultCents } = finance;
  const openScreen = createSheetNavigator(onClose);
  return (
    <Sheet
      title={t('finance.result')}
      subtitle={formatPeriodTitle(finance, today)}
      onClose={onClose}
    >
      <RowGroup>
        <AmountRow
          title={t('finance.revenue')}
          details={[formatVisitCount(finance.visits)]}
          cents={finance.revenueCents}
          onPress={() => openScreen('Ledger', { from, to, show: 'revenue' })}
        />
        <AmountRow
          title={t('commissions.title')}
          details={[t('finance.workings.commissionHint')]}
          cents={-finance.commissionCents}
          onPress={() => openScreen('Commissions', { from, to })}
        />
        <AmountRow
          title={t('finance.workings.costs')}
          details={[t('finance.workings.costsHint')]}
          cents={-finance.costsCents}
          onPress={() => openScreen('Ledger', { from, to, show: 'costs' })}
        />
        <Stack padding="md">
          <ValueRow
            label={t('finance.result')}
            value={formatMoney(resultCents)}
            color={resultCents < 0 ? 'danger' : 'money'}
            strong
          />
        </Stack>
      </RowGroup>
      <Text>
        {balanceCents === resultCents
          ? t('finance.workings.sameAsBalance')
          : t('finance.workings.versusBalance', {
              balance: formatMoney(balanceCents),
              paid: formatMoney(finance.expensesCents - finance.costsCents),
            })}
      </Text>
    </Sheet>
  );
}
