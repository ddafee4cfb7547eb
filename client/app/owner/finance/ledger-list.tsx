import type { Expense } from '@aprumo/domain/api/expenses';
import type { LedgerEntry } from '@aprumo/domain/api/finance';
import type { Sent } from '@aprumo/domain/api/types';
import { firstName } from '@aprumo/domain/format/text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayGroupItem } from '../../../components/day-group-item';
import { usePagedQuery } from '../../../hooks/use-api-query';
import { useMoneyRead } from '../../../hooks/use-money-read';
import { useWorkplace } from '../../../hooks/use-workplace';
import { AmountCard } from '../../money/amount-row';
import { MoneyList } from '../../money/money-list';
import { dotted } from '../../money/wording';
import { nav } from '../../navigation/nav';
import { useVisitSheet } from '../../visit/use-visit-sheet';
import { personOf, serviceNames } from '../../visit/visit-look';
import { VisitRow } from '../../visit/visit-row';
import { ExpenseSheet } from '../expenses/expense-sheet';

interface EntryProps {
  entry: LedgerEntry;
  onPress: () => void;
}

function EntryCard({ entry, onPress }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const { paymentMethod } =
    entry.type === 'visit' ? entry.visit : entry.expense;
  const amount = {
    cents: entry.amountCents,
    caption: paymentMethod && t(`visit.payment.${paymentMethod}`),
    onPress,
  };
  if (entry.type === 'expense') {
    const { kind, category, barberName, note, repeatId } = entry.expense;
    return (
      <AmountCard
        icon="arrow-up-right"
        tone="danger"
        title={kind === 'manual' ? category : t(`finance.ledger.${kind}`)}
        details={[
          dotted(repeatId && t('finance.ledger.monthly'), barberName, note),
        ]}
        {...amount}
      />
    );
  }
  const { visit } = entry;
  if (visit.status !== 'completed')
    return <VisitRow visit={visit} showBarber onPress={onPress} />;
  return (
    <AmountCard
      icon="scissors"
      color="money"
      title={personOf(visit)}
      details={[
        serviceNames(visit),
        dotted(visit.time, firstName(visit.barberName)),
      ]}
      {...amount}
    />
  );
}

interface LedgerListProps {
  query: Sent<'GET /shops/:shopId/ledger', 'query'>;
  header: ReactNode;
  empty: ReactElement;
}

/** Ledger entries grouped by date. A tap opens the entry's sheet or screen. */
export function LedgerList({ query, ...list }: LedgerListProps): ReactElement {
  const { shopId, today } = useWorkplace();
  const entries = usePagedQuery(
    'GET /shops/:shopId/ledger',
    { params: { shopId }, query },
    useMoneyRead(),
  );
  const { openVisit, visitSheet } = useVisitSheet();
  const [editedExpense, setEditedExpense] = useState<Expense | null>(null);

  function openEntry(entry: LedgerEntry): void {
    if (entry.type === 'visit') return openVisit(entry.visit);
    const { payoutId, barberId } = entry.expense;
    if (payoutId) nav.go('Payout', { payoutId });
    else if (barberId)
      nav.go('Statement', { barberId, from: query.from, to: query.to });
    else setEditedExpense(entry.expense);
  }

  return (
    <>
      <MoneyList
        {...list}
        query={entries}
        renderItem={(entry, index) => (
          <DayGroupItem
            date={entry.date}
            previousDate={entries.data?.[index - 1]?.date}
            today={today}
          >
            <EntryCard entry={entry} onPress={() => openEntry(entry)} />
          </DayGroupItem>
        )}
      />
      {visitSheet}
      {editedExpense && (
        <ExpenseSheet
          expense={editedExpense}
          onClose={() => setEditedExpense(null)}
        />
      )}
    </>
  );
}
