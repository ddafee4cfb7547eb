import type { Appointment } from '@aprumo/domain/api/appointments';
import { formatRelativeDay } from '@aprumo/domain/format/days';
import { formatCount } from '@aprumo/domain/format/numbers';
import { capitalize } from '@aprumo/domain/format/text';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FigureTile } from '../../components/figure-tile';
import { Grid, Stack } from '../../components/layout';
import { PagedList } from '../../components/paged-list';
import { PeriodPicker } from '../../components/period-picker';
import { QueryView } from '../../components/query-view';
import { TabScreen } from '../../components/screen';
import { Empty } from '../../components/states';
import { Text } from '../../components/text';
import { useApiQuery, usePagedQuery } from '../../hooks/use-api-query';
import { usePeriod } from '../../hooks/use-period';
import { useWorkplace } from '../../hooks/use-workplace';
import { space } from '../../theme/tokens';
import { FormerBarberBanner } from '../agenda/former-barber-banner';
import type { ScreenProps } from '../navigation/routes';
import { NoticeBell } from '../notices/notice-bell';
import { VisitRow } from '../visit/visit-row';
import { VisitSheet } from '../visit/visit-sheet';

export function BarberHistoryScreen({
  route,
}: ScreenProps<'BarberHistory'>): ReactElement {
  const { t } = useTranslation();
  const { shopId, active, today } = useWorkplace();
  const [period, setPeriod] = usePeriod(route.params, 'month');
  const [open, setOpen] = useState<Appointment | null>(null);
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
              <Stack gap="sm">
                {visit.date !== visits[index - 1]?.date && (
                  <Text
                    variant="label"
                    color="body"
                    role="heading"
                    aria-level={2}
                    style={styles.day}
                  >
                    {capitalize(formatRelativeDay(visit.date, today))}
                  </Text>
                )}
                <VisitRow visit={visit} onPress={() => setOpen(visit)} />
              </Stack>
            )}
            {...history.paging}
            onRefresh={() => Promise.all([history.refetch(), totals.refetch()])}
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
    </TabScreen>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.sm } });
