import type { Appointment } from '@aprumo/domain/api/appointments';
import { useState, type ReactElement, type ReactNode } from 'react';
import { PagedList } from '../../components/paged-list';
import { QueryView } from '../../components/query-view';
import type { PagedQuery } from '../../hooks/use-api-query';
import { VisitRow } from '../visit/visit-row';
import { VisitSheet } from '../visit/visit-sheet';

interface VisitListProps {
  query: PagedQuery<Appointment>;
  header?: ReactNode;
  empty?: ReactElement;
}

/** Visits of any day and barber, each of which opens its sheet. */
export function VisitList({ query, ...parts }: VisitListProps): ReactElement {
  const [open, setOpen] = useState<Appointment | null>(null);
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
                onPress={() => setOpen(visit)}
              />
            )}
            {...parts}
            {...query.paging}
          />
        )}
      </QueryView>
      {open && (
        <VisitSheet
          visitId={open.id}
          visit={open}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
