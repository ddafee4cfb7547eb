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
import { useVisitSheet } from '../../visit/use-visit-sheet';
import { FlaggedCard } from './flagged-card';
import { ReassignAllButton } from './reassign-all-button';

export function FlaggedVisitsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId };
  const flagged = usePagedQuery(
    'GET /shops/:shopId/flagged-visits',
    { params },
    useLive(),
  );
  const { openVisit, visitSheet } = useVisitSheet();
  const [moving, setMoving] = useState<Appointment | null>(null);
  const canReassign =
    flagged.hasNextPage ||
    flagged.data?.some(({ freeBarbers }) => freeBarbers.length > 0);
  return (
    <Screen
      title={t('home.flagged.title')}
      scroll={false}
      footer={canReassign && <ReassignAllButton />}
    >
      <QueryView query={flagged} fill>
        {(visits) => (
          <PagedList
            items={visits}
            {...flagged.paging}
            renderItem={(visit) => (
              <FlaggedCard
                visit={visit}
                onOpen={() => openVisit(visit)}
                onMove={() => setMoving(visit)}
              />
            )}
            empty={
              <Empty
                icon="check"
                tone="success"
                title={t('home.flagged.empty')}
                message={t('home.flagged.emptyHint')}
                action={{
                  label: t('home.seeAgenda'),
                  onPress: () => nav.go('Agenda'),
                }}
              />
            }
          />
        )}
      </QueryView>
      {visitSheet}
      {moving && <MoveSheet visit={moving} onClose={() => setMoving(null)} />}
    </Screen>
  );
}
