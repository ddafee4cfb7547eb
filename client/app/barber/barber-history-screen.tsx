import { formatCount } from '@aprumo/domain/format/numbers';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayGroupItem } from '../../components/day-group-item';
import { FigureTile } from '../../components/figure-tile';
import { Grid } from '../../components/layout';
import { PagedList } from '../../components/paged-list';
import { PeriodPicker } from '../../components/period-picker';
import { QueryView } from '../../components/query-view';
import { TabScreen } from '../../components/screen';
import { Empty } from '../../components/states';
import { useApiQuery, usePagedQuery } from '../../hooks/use-api-query';
import { usePeriod } from '../../hooks/use-period';
import { useWorkplace } from '../../hooks/use-workplace';
import { FormerBarberBanner } from '../agenda/former-barber-banner';
import type { ScreenProps } from '../navigation/routes';
import { NoticeBell } from '../notices/notice-bell';
import { useVisitSheet } from '../visit/use-visit-sheet';
import { VisitRow } from '../visit/visit-row';

export function BarberHistoryScreen({
  route,
}: ScreenProps<'BarberHistory'>): ReactElement {
  const { t } = useTranslation();
  const { shop, shopId, active, today } = useWorkplace();
  const [period, setPeriod] = usePeriod(route.params, 'month');
  const { openVisit, visitSheet } = useVisitSheet();
  const input = { params: { shopId }, query: period };
  const options = { saved: true, enabled: useIsFocused() };
  const history = usePagedQuery('GET /shops/:shopId/history', input, options);
  const totals = useApiQuery(
    'GET /shops/:shopId/history/totals',
    input,
    options,
  );

  const header = (
    <>
      {!active && <FormerBarberBanner />}
      {totals.data && (
        <Grid>
          <FigureTile
            label={t('agenda.history.completed')}
            value={formatCount(totals.data.completed)}
            icon="check-circle"
            tone="completed"
          />
          <FigureTile
            label={t('agenda.history.noShows')}
            value={formatCount(totals.data.noShows)}
            icon="user-x"
            tone="danger"
          />
        </Grid>
      )}
    </>
  );
  return (
    <TabScreen
      title={t('agenda.history.title')}
      subtitle={shop.name}
      actions={<NoticeBell />}
      scroll={false}
      toolbar={
        <PeriodPicker value={period} onChange={setPeriod} today={today} />
      }
    >
      <QueryView query={history} fill>
        {(visits) => (
          <PagedList
            items={visits}
            gap="sm"
            header={header}
            empty={
              <Empty
                icon="clock"
                title={t('agenda.history.empty')}
                message={t('agenda.history.emptyHint')}
              />
            }
            renderItem={(visit, index) => (
              <DayGroupItem
                date={visit.date}
                previousDate={visits[index - 1]?.date}
                today={today}
              >
                <VisitRow visit={visit} onPress={() => openVisit(visit)} />
              </DayGroupItem>
            )}
            {...history.paging}
            onRefresh={() => Promise.all([history.refetch(), totals.refetch()])}
          />
        )}
      </QueryView>
      {visitSheet}
    </TabScreen>
  );
}
