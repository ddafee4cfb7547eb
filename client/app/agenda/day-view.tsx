import type { Agenda } from '@aprumo/domain/api/agenda';
import { daysBetween } from '@aprumo/domain/days';
import { limits } from '@aprumo/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/banner';
import { Stack } from '../../components/layout';
import { PagedList } from '../../components/paged-list';
import { Empty } from '../../components/states';
import { useWorkplace } from '../../hooks/use-workplace';
import { nav } from '../navigation/nav';
import { VisitRow } from '../visit/visit-row';
import type { GridTaps } from './barber-column';
import { DayGrid } from './day-grid';
import { ROOM_BELOW } from './day-grid-styles';
import { FormerBarberBanner } from './former-barber-banner';

const hasWorkingHours = ({ columns }: Agenda): boolean =>
  columns.some(({ open }) => open.length > 0);

function EmptyDay({
  agenda,
  bookable,
}: {
  agenda: Agenda;
  bookable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { active, role } = useWorkplace();
  if (!active) {
    return (
      <Empty
        icon="calendar"
        title={t('agenda.nothingBooked')}
        action={{
          label: t('agenda.former.action'),
          onPress: () => nav.go('BarberHistory'),
        }}
      />
    );
  }
  if (role === 'owner' && agenda.columns.length === 0) {
    return (
      <Empty
        icon="users"
        title={t('agenda.noBarbers.title')}
        message={t('agenda.noBarbers.message')}
        action={{
          label: t('agenda.noBarbers.action'),
          onPress: () => nav.go('Team'),
        }}
      />
    );
  }
  return (
    <Empty
      icon="calendar"
      title={t(
        hasWorkingHours(agenda) ? 'agenda.nothingBooked' : 'agenda.dayOff',
      )}
      message={bookable ? t('agenda.bookHint') : undefined}
    />
  );
}

/** The banner that explains why the day of `agenda` is not bookable, if any. */
function useDayBanner({ date, closure }: Agenda): ReactElement | null {
  const { t } = useTranslation();
  const { active, today } = useWorkplace();
  if (!active) return <FormerBarberBanner />;
  if (closure !== null) {
    const message = closure
      ? t('agenda.closedFor', { reason: closure })
      : t('agenda.closed');
    return <Banner tone="warning" message={message} />;
  }
  const days = limits.bookingHorizonDays;
  if (daysBetween(today, date) <= days) return null;
  return (
    <Banner tone="neutral" message={t('agenda.beyondHorizon', { days })} />
  );
}

interface DayViewProps extends GridTaps {
  agenda: Agenda;
  /** The list also holds the cancelled visits. */
  asList: boolean;
  onRefresh: () => unknown;
}

export function DayView({ asList, ...grid }: DayViewProps): ReactElement {
  const { agenda, onVisit, onSlot, onRefresh } = grid;
  const { items } = agenda;
  const { role } = useWorkplace();
  const banner = useDayBanner(agenda);
  const hasGridContent =
    hasWorkingHours(agenda) ||
    items.some(({ status }) => status !== 'cancelled');
  if (hasGridContent && !asList) {
    return (
      <>
        {banner && <Stack padding="md">{banner}</Stack>}
        <DayGrid {...grid} />
      </>
    );
  }
  return (
    <PagedList
      header={banner}
      items={items}
      gap="sm"
      empty={<EmptyDay agenda={agenda} bookable={onSlot !== undefined} />}
      onRefresh={onRefresh}
      renderItem={(visit) => (
        <View style={visit === items.at(-1) && { marginBottom: ROOM_BELOW }}>
          <VisitRow
            visit={visit}
            showBarber={role === 'owner'}
            onPress={() => onVisit(visit.id)}
          />
        </View>
      )}
    />
  );
}
