import type { Appointment } from '@aprumo/domain/api/appointments';
import type { Home } from '@aprumo/domain/api/home';
import { DAY_MIN } from '@aprumo/domain/days';
import { formatShortDate } from '@aprumo/domain/format/days';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { IconCircle } from '../../../components/icon';
import { ListRow, RowGroup } from '../../../components/list-row';
import { Section } from '../../../components/section';

type Event = Home['activity'][number];

const looks = {
  booked: { name: 'calendar', tone: 'success' },
  moved: { name: 'clock', tone: 'warning' },
  reassigned: { name: 'repeat', tone: 'warning' },
  cancelled: { name: 'x', tone: 'danger' },
  completed: { name: 'check', tone: 'completed' },
  no_show: { name: 'user-x', tone: 'danger' },
  reverted: { name: 'rotate-ccw', tone: 'neutral' },
} as const;

function ago(minutes: number): string {
  if (minutes < 1) return t('home.activity.now');
  if (minutes < 60) return t('home.activity.minutes', { count: minutes });
  return minutes < DAY_MIN
    ? t('home.activity.hours', { count: Math.floor(minutes / 60) })
    : t('home.activity.days', { count: Math.floor(minutes / DAY_MIN) });
}

function describe({ kind, visit, minutesAgo }: Event): string {
  const when = t('home.when', { day: formatShortDate(visit.date), time: visit.time });
  const what = t(`home.activity.${kind}`, { when, barber: visit.barberName });
  return `${what} · ${ago(minutesAgo)}`;
}

export function Activity({ events, onOpen }: { events: Event[]; onOpen: (visit: Appointment) => void }): ReactElement | null {
  if (events.length === 0) return null;
  return (
    <Section title={t('home.activity.title')}>
      <RowGroup>
        {events.map((event) => (
          <ListRow
            key={event.id}
            left={<IconCircle size={36} {...looks[event.kind]} />}
            title={event.visit.customerName}
            subtitle={describe(event)}
            chevron={false}
            onPress={() => onOpen(event.visit)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
