import type { Commission } from '@aprumo/domain/api/commissions';
import type { DayRange } from '@aprumo/domain/periods';
import type { ReactElement } from 'react';
import { AdvanceSheet } from './advance-sheet';
import { PaySheet } from './pay-sheet';
import { RateSheet } from './rate-sheet';

export type CommissionAction = 'pay' | 'advance' | 'setRate' | 'backfillRate';

interface CommissionActionSheetProps {
  action: CommissionAction;
  commission: Commission;
  period: DayRange;
  onClose: () => void;
}

/** The owner's forms for one barber, shared by the team list and the statement. */
export function CommissionActionSheet({
  action,
  commission,
  period,
  onClose,
}: CommissionActionSheetProps): ReactElement {
  switch (action) {
    case 'pay':
      return (
        <PaySheet offered={commission} period={period} onClose={onClose} />
      );
    case 'advance':
      return <AdvanceSheet barber={commission} onClose={onClose} />;
    case 'setRate':
    case 'backfillRate':
      return (
        <RateSheet
          barberId={commission.barberId}
          barberName={commission.barberName}
          currentRate={commission.commissionPct}
          unrated={{
            period,
            count: commission.unratedVisits,
            totalCents: commission.unratedCents,
          }}
          backfillOnly={action === 'backfillRate'}
          onClose={onClose}
        />
      );
  }
}
