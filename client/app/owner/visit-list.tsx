import type { Appointment } from '@aprumo/domain/api/appointments';
import type { ReactElement, ReactNode } from 'react';
import { PagedList } from '../../components/paged-list';
import { QueryView } from '../../components/query-view';
import type { PagedQuery } from '../../hooks/use-api-query';
import { useVisitSheet } from '../visit/use-visit-sheet';
import { VisitRow } from '../visit/visit-row';

interface VisitListProps {
  query: PagedQuery<Appointment>;
  header?: ReactNode;
  empty?: ReactElement;
  hideCustomer?: boolean;
}

/** Visits of any day and barber, each of which opens its sheet. */
export function VisitList({
  query,
  hideCustomer,
  ...listProps
}: VisitListProps): ReactElement {
  const { openVisit, visitSheet } = useVisitSheet();
  return (
    <>
      <QueryView query={query} fill>
        {(visits) => (
          <PagedList
            items={visits}
            gap="sm"
            renderItem={(visit) => (
              <VisitRow
                visit={visit}
                showDate
                showBarber
                hideCustomer={hideCustomer}
                onPress={() => openVisit(visit)}
              />
            )}
            {...listProps}
            {...query.paging}
          />
        )}
      </QueryView>
      {visitSheet}
    </>
  );
}
