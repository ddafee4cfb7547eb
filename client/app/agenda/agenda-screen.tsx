import { isDay } from '@aprumo/domain/periods';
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
import { useWorkplace } from '../../hooks/use-workplace';
import { shadows, space } from '../../theme/tokens';
import { getZoneNameIfDifferent } from '../customer/appointments/visit-words';
import type { RouteParams, ScreenProps } from '../navigation/routes';
import { NoticeBell } from '../notices/notice-bell';
import type { Slot } from '../visit/use-slot-draft';
import { VisitSheet } from '../visit/visit-sheet';
import { DayView } from './day-view';
import { useDefaultSlot } from './use-default-slot';
import { WalkInSheet } from './walk-in-sheet';
import { WeekStrip } from './week-strip';

/** The owner's agenda and the barber's: the server gives each their columns. */
export function AgendaScreen({
  route: { params },
}: ScreenProps<'Agenda' | 'BarberAgenda'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<RouteParams, 'Agenda'>>();
  const focused = useIsFocused();
  const { shop, role, active, today } = useWorkplace();
  const [asList, setAsList] = useState(false);
  const [selectedSlot, setSelectedSlot] = useState<Slot | null>(null);

  const date = isDay(params?.date) ? params.date : today;
  const agenda = useAgenda(date, {
    enabled: focused,
    keepPrevious: true,
    refetchInterval: LIVE_MS,
  });
  const day = agenda.isPlaceholderData ? undefined : agenda.data;

  const zoneName = getZoneNameIfDifferent(shop.utcOffsetMin);
  const shopName = role === 'barber' ? shop.name : undefined;
  const defaultSlot = useDefaultSlot(day);
  const slot = selectedSlot ?? (params?.walkIn ? defaultSlot : null);
  const visitId = params?.appointmentId;

  const openVisit = useCallback(
    (appointmentId: string) => navigation.setParams({ appointmentId }),
    [navigation],
  );
  // Today is stored as `date: undefined`, so that the agenda advances at midnight.
  const openDay = (next: string): void =>
    navigation.setParams({ date: next === today ? undefined : next });
  function closeSheet(): void {
    setSelectedSlot(null);
    navigation.setParams({ appointmentId: undefined, walkIn: undefined });
  }

  return (
    <TabScreen
      title={t('agenda.title')}
      subtitle={zoneName ? t('shop.zone.clock', { name: zoneName }) : shopName}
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
              onSlot={defaultSlot ? setSelectedSlot : undefined}
              onRefresh={agenda.refetch}
            />
          ) : (
            <Loading />
          )
        }
      </QueryView>
      {defaultSlot && (
        <IconButton
          icon="plus"
          variant="solid"
          label={t('agenda.walkIn.title')}
          onPress={() => setSelectedSlot(defaultSlot)}
          style={styles.add}
        />
      )}
      {focused && slot && (
        <WalkInSheet initialSlot={slot} onClose={closeSheet} />
      )}
      {focused && visitId && !slot ? (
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
