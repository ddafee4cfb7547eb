import type { Statement } from '@aprumo/domain/api/commissions';
import type { DayRange } from '@aprumo/domain/periods';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../hooks/use-api-query';
import { useMoneyRead } from '../../hooks/use-money-read';
import { useWorkplace } from '../../hooks/use-workplace';

export function useStatement(
  barberId: string,
  period: DayRange,
): UseQueryResult<Statement> {
  const { shopId } = useWorkplace();
  return useApiQuery(
    'GET /shops/:shopId/commissions/:barberId',
    { params: { shopId, barberId }, query: period },
    useMoneyRead(),
  );
}
