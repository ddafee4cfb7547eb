import type { Appointment } from '@aprumo/domain/api/appointments';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/paged-list';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Empty } from '../../../components/states';
import { usePagedQuery } from '../../../hooks/use-api-query';
import { useLive } from '../../../hooks/use-live';
import { useWorkplace } from '../../../hooks/use-workplace';
import { nav } from '../../navigation/nav';
import { MoveSheet } from '../../visit/move-sheet';
import { VisitSheet } from '../../visit/visit-sheet';
import { FlaggedCard } from './flagged-card';
import { ReassignAllButton } from './reassign-all-button';

export function FlaggedVisitsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId };
  const flagged = usePagedQuery('GET /shops/:shopId/flagged-visits', { params }, useLive());
  const [open, setOpen] = useState<Appointment | null>(null);
  const [moving, setMoving] = useState<Appointment | null>(null);
  const someFit = flagged.hasNextPage || flagged.data?.some(({ freeBarbers }) => freeBarbers.length > 0);
  return (
    <Screen title={t('home.flagged.title')} scroll={false} footer={someFit && <ReassignAllButton />}>
      <QueryView query={flagged} fill>
        {(visits) => (
          <PagedList
            items={visits}
            {...flagged.paging}
            renderItem={(visit) => (
              <FlaggedCard visit={visit} onOpen={() => setOpen(visit)} onMove={() => setMoving(visit)} />
            )}
            empty={
              <Empty
                icon="check"
                tone="success"
                title={t('home.flagged.empty')}
                message={t('home.flagged.emptyHint')}
                action={{ label: t('home.seeAgenda'), onPress: () => nav.go('Agenda') }}
              />
            }
          />
        )}
      </QueryView>
      {open && <VisitSheet visitId={open.id} visit={open} onClose={() => setOpen(null)} />}
      {moving && <MoveSheet visit={moving} onClose={() => setMoving(null)} />}
    </Screen>
  );
}
