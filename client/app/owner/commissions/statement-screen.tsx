import { isVoidable } from '@aprumo/domain/money/commission';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/query-view';
import { usePeriod } from '../../../hooks/use-period';
import { MoneyScreen } from '../../money/money-screen';
import { StatementList } from '../../money/statement-list';
import { useStatement } from '../../money/use-statement';
import type { ScreenProps } from '../../navigation/routes';
import { CommissionActionSheet, type CommissionAction } from './action-sheet';
import { VoidAdvanceButton } from './advance-sheet';
import { PaymentButtons, hasPaymentActions } from './payment-buttons';

export function StatementScreen({
  route: { params },
}: ScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = usePeriod(params, 'month');
  const [action, setAction] = useState<CommissionAction | null>(null);
  const query = useStatement(params.barberId, period);
  const choice = { period, setPeriod };
  return (
    <MoneyScreen
      title={query.data?.barberName ?? t('commissions.title')}
      subtitle={t('commissions.statement')}
      scroll={false}
      footer={
        query.data &&
        hasPaymentActions(query.data) && (
          <PaymentButtons commission={query.data} onAction={setAction} />
        )
      }
      {...choice}
    >
      <QueryView query={query} fill>
        {(statement) => (
          <>
            <StatementList
              statement={statement}
              onEditRate={() => setAction('setRate')}
              onBackfillRate={() => setAction('backfillRate')}
              deductionAction={(deduction) =>
                isVoidable(deduction) && (
                  <VoidAdvanceButton advance={deduction} />
                )
              }
              {...choice}
            />
            {action && (
              <CommissionActionSheet
                action={action}
                commission={statement}
                period={period}
                onClose={() => setAction(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </MoneyScreen>
  );
}
