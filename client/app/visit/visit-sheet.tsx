import type { VisitRecord } from '@aprumo/domain/api/agenda';
import type { Appointment } from '@aprumo/domain/api/appointments';
import { formatRelativeDay } from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/query-view';
import { Sheet } from '../../components/sheet';
import { WriteError } from '../../components/write-error';
import { LIVE_MS } from '../../hooks/use-agenda';
import { useApiQuery } from '../../hooks/use-api-query';
import { useWorkplace } from '../../hooks/use-workplace';
import { BillCard, BillEditor } from './bill-card';
import { CompleteBar } from './complete-bar';
import { MoveSheet } from './move-sheet';
import { useBill } from './use-bill';
import { useVisitStatus } from './use-visit-status';
import { VisitActions } from './visit-actions';
import { VisitEvents } from './visit-events';
import { VisitFacts } from './visit-facts';
import { personOf } from './visit-look';

interface OpenVisitProps {
  visit: Appointment;
  record?: VisitRecord;
  onClose: () => void;
}

function OpenVisit({ visit, record, onClose }: OpenVisitProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  const [change, setChange] = useState<'move' | 'reassign' | null>(null);
  const status = useVisitStatus(visit, onClose);
  const bill = useBill(visit);

  if (change) {
    return (
      <MoveSheet
        visit={visit}
        barberOnly={change === 'reassign'}
        onClose={() => setChange(null)}
        onMoved={onClose}
      />
    );
  }

  const completable = visit.actions.includes('complete');
  const actions = (
    <VisitActions
      visit={visit}
      status={status}
      onMove={() => setChange('move')}
      onReassign={() => setChange('reassign')}
    />
  );
  const footer = (
    <>
      <WriteError write={status.write} />
      {completable ? <CompleteBar bill={bill} status={status} /> : actions}
    </>
  );
  return (
    <Sheet
      title={personOf(visit)}
      subtitle={t('visit.when', {
        day: capitalize(formatRelativeDay(visit.date, today)),
        time: visit.time,
        endTime: visit.endTime,
      })}
      dirty={completable && bill.altered}
      footer={(visit.actions.length > 0 || status.write.isError) && footer}
      onClose={onClose}
    >
      <VisitFacts visit={visit} earlier={record?.earlier} />
      {completable ? (
        <>
          <BillEditor
            bill={bill}
            canChangePrice={visit.actions.includes('change_price')}
          />
          {actions}
        </>
      ) : (
        <BillCard visit={visit} />
      )}
      {record && record.events.length > 0 && (
        <VisitEvents events={record.events} />
      )}
    </Sheet>
  );
}

interface VisitSheetProps {
  visitId: string;
  /** The copy that a list holds, shown at once and while offline. */
  visit?: Appointment;
  onClose: () => void;
}

/** All that staff know of a visit and may do to it. */
export function VisitSheet({
  visitId,
  visit: listed,
  onClose,
}: VisitSheetProps): ReactElement {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const record = useApiQuery(
    'GET /shops/:shopId/appointments/:appointmentId',
    { params: { shopId, appointmentId: visitId } },
    { refetchInterval: LIVE_MS },
  );
  // A record left from an earlier opening can be older than the list's copy.
  const fresh = record.isFetchedAfterMount && record.isSuccess;
  const visit = fresh ? record.data : (listed ?? record.data);

  return visit && record.error?.status !== 404 ? (
    <OpenVisit visit={visit} record={record.data} onClose={onClose} />
  ) : (
    <Sheet title={t('visit.title')} onClose={onClose}>
      <QueryView query={record}>{() => null}</QueryView>
    </Sheet>
  );
}
