import { startOfDay, timeOf } from '@aprumo/domain/days';
import { isDay } from '@aprumo/domain/periods';
import { soonestSeat } from '@aprumo/domain/schedule/day-grid';
import { staffWindow } from '@aprumo/domain/schedule/slots';
import {
  useIsFocused,
  useNavigation,
  type NavigationProp,
} from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/chip';
import { IconButton } from '../../components/icon-button';
import { QueryView } from '../../components/query-view';
import { TabScreen } from '../../components/screen';
import { Loading } from '../../components/states';
import { LIVE_MS, useAgenda } from '../../hooks/use-agenda';
import { useNow } from '../../hooks/use-now';
import { useWorkplace } from '../../hooks/use-workplace';
import { shadows, space } from '../../theme/tokens';
import type { RouteParams, ScreenProps } from '../navigation/routes';
import { NoticeBell } from '../notices/notice-bell';
import type { Seat } from '../visit/use-seat';
import { VisitSheet } from '../visit/visit-sheet';
import { DayView } from './day-view';
import { WalkInSheet } from './walk-in-sheet';
import { WeekStrip } from './week-strip';

/** The owner's agenda and the barber's: the server gives each their columns. */
export function AgendaScreen({
  route: { params },
}: ScreenProps<'Agenda' | 'BarberAgenda'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<RouteParams, 'Agenda'>>();
  const focused = useIsFocused();
  const { shop, role, active, today, now } = useWorkplace();
  const horizon = staffWindow(useNow(), shop.utcOffsetMin);
  const [asList, setAsList] = useState(false);
  const [tapped, setTapped] = useState<Seat | null>(null);

  const date = isDay(params?.date) ? params.date : today;
  const agenda = useAgenda(date, {
    enabled: focused,
    keepPrevious: true,
    refetchInterval: LIVE_MS,
  });
  const day = agenda.isPlaceholderData ? undefined : agenda.data;

  const midnight = startOfDay(date);
  const bookable = horizon.start <= midnight && midnight < horizon.end;
  const soonest =
    day && bookable && soonestSeat(day.columns, day.items, now - midnight);
  const offered = soonest
    ? { barberId: soonest.barberId, date, time: timeOf(soonest.start) }
    : null;
  const seat = tapped ?? (params?.walkIn ? offered : null);
  const visitId = params?.appointmentId;

  const openVisit = useCallback(
    (appointmentId: string) => navigation.setParams({ appointmentId }),
    [navigation],
  );
  // Today is no date at all, so that the agenda turns over at midnight.
  const openDay = (next: string): void =>
    navigation.setParams({ date: next === today ? undefined : next });
  function closeSheet(): void {
    setTapped(null);
    navigation.setParams({ appointmentId: undefined, walkIn: undefined });
  }

  return (
    <TabScreen
      title={t('agenda.title')}
      subtitle={role === 'barber' ? shop.name : undefined}
      scroll={false}
      wide
      toolbar={
        <WeekStrip
          date={date}
          today={today}
          week={agenda.data?.week}
          onChange={openDay}
        />
      }
      actions={
        <>
          {date !== today && (
            <Chip label={t('common.today')} onPress={() => openDay(today)} />
          )}
          {active && (
            <IconButton
              icon={asList ? 'columns' : 'list'}
              label={t(asList ? 'agenda.showGrid' : 'agenda.showList')}
              onPress={() => setAsList(!asList)}
            />
          )}
          <NoticeBell />
        </>
      }
    >
      <QueryView query={agenda} fill>
        {() =>
          day ? (
            <DayView
              agenda={day}
              asList={asList || !active}
              onVisit={openVisit}
              onSlot={offered ? setTapped : undefined}
              onRefresh={agenda.refetch}
            />
          ) : (
            <Loading />
          )
        }
      </QueryView>
      {offered && (
        <IconButton
          icon="plus"
          variant="solid"
          label={t('agenda.walkIn.title')}
          onPress={() => setTapped(offered)}
          style={styles.add}
        />
      )}
      {focused && seat && <WalkInSheet seat={seat} onClose={closeSheet} />}
      {focused && visitId && !seat ? (
        <VisitSheet
          key={visitId}
          visitId={visitId}
          visit={day?.items.find(({ id }) => id === visitId)}
          onClose={closeSheet}
        />
      ) : null}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  add: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
    boxShadow: shadows.raised,
  },
});
