import type { Finance } from '@aprumo/domain/api/finance';
import { formatMoney } from '@aprumo/domain/format/numbers';
import { periodTitle } from '@aprumo/domain/format/periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../../components/detail-rows';
import { Stack } from '../../../components/layout';
import { RowGroup } from '../../../components/list-row';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { useWorkplace } from '../../../hooks/use-workplace';
import { AmountRow } from '../../money/amount-row';
import { countVisits } from '../../money/wording';
import { nav } from '../../navigation/nav';

interface ResultSheetProps {
  finance: Finance;
  onClose: () => void;
}

/** Revenue less commission and costs, each opening what is behind it. */
export function ResultSheet({
  finance,
  onClose,
}: ResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  const { from, to, resultCents } = finance;
  const go: typeof nav.go = (...destination) => {
    onClose();
    nav.go(...destination);
  };
  return (
    <Sheet
      title={t('finance.result')}
      subtitle={periodTitle(finance, today)}
      onClose={onClose}
    >
      <Text>{t('finance.workings.hint')}</Text>
      <RowGroup>
        <AmountRow
          title={t('finance.revenue')}
          details={[countVisits(finance.visits)]}
          cents={finance.revenueCents}
          onPress={() => go('Ledger', { from, to, show: 'revenue' })}
        />
        <AmountRow
          title={t('commissions.title')}
          details={[t('finance.workings.commissionHint')]}
          cents={-finance.commissionCents}
          onPress={() => go('Commissions', { from, to })}
        />
        <AmountRow
          title={t('finance.workings.costs')}
          details={[t('finance.workings.costsHint')]}
          cents={-finance.costsCents}
          onPress={() => go('Ledger', { from, to, show: 'costs' })}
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
    </Sheet>
  );
}
