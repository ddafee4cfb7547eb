import { isVoidable } from '@aprumo/domain/money/commission';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Row } from '../../../components/layout';
import { QueryView } from '../../../components/query-view';
import { usePeriod } from '../../../hooks/use-period';
import { MoneyScreen } from '../../money/money-screen';
import { StatementList } from '../../money/statement-list';
import { useStatement } from '../../money/use-statement';
import type { ScreenProps } from '../../navigation/routes';
import { AdvanceSheet, VoidAdvanceButton } from './advance-sheet';
import { PayButton } from './barber-card';
import { PaySheet } from './pay-sheet';
import { RateSheet } from './rate-sheet';

export function StatementScreen({
  route: { params },
}: ScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = usePeriod(params, 'month');
  const [sheet, setSheet] = useState<'pay' | 'advance' | 'rate' | null>(null);
  const query = useStatement(params.barberId, period);
  const choice = { period, setPeriod };
  const onClose = (): void => setSheet(null);
  return (
    <MoneyScreen
      title={query.data?.barberName ?? t('commissions.title')}
      subtitle={t('commissions.statement')}
      scroll={false}
      footer={
        query.data && (
          <Row gap="sm">
            <Button
              label={t('commissions.advance.action')}
              aria-label={t('commissions.advance.title')}
              icon="plus"
              variant="outline"
              onPress={() => setSheet('advance')}
            />
            <PayButton
              commission={query.data}
              onPay={() => setSheet('pay')}
              grow
            />
          </Row>
        )
      }
      {...choice}
    >
      <QueryView query={query} fill>
        {(statement) => (
          <>
            <StatementList
              statement={statement}
              onRate={() => setSheet('rate')}
              deductionAction={(deduction) =>
                isVoidable(deduction) && (
                  <VoidAdvanceButton advance={deduction} />
                )
              }
              {...choice}
            />
            {sheet === 'pay' && (
              <PaySheet offered={statement} period={period} onClose={onClose} />
            )}
            {sheet === 'advance' && (
              <AdvanceSheet barber={statement} onClose={onClose} />
            )}
            {sheet === 'rate' && (
              <RateSheet barber={statement} period={period} onClose={onClose} />
            )}
          </>
        )}
      </QueryView>
    </MoneyScreen>
  );
}
