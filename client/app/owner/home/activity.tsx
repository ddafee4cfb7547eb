import type { Appointment } from '@aprumo/domain/api/appointments';
import type { Home } from '@aprumo/domain/api/home';
import { DAY_MIN } from '@aprumo/domain/days';
import { formatNearDay } from '@aprumo/domain/format/days';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { IconCircle } from '../../../components/icon';
import { Row, Stack } from '../../../components/layout';
import { RowGroup } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { Tap } from '../../../components/tap';
import { Text } from '../../../components/text';
import { useWorkplace } from '../../../hooks/use-workplace';

type Event = Home['activity'][number];

const iconsByKind = {
  booked: { name: 'calendar', tone: 'success' },
  moved: { name: 'clock', tone: 'warning' },
  reassigned: { name: 'repeat', tone: 'warning' },
  cancelled: { name: 'x', tone: 'danger' },
  completed: { name: 'check', tone: 'completed' },
  no_show: { name: 'user-x', tone: 'danger' },
  reverted: { name: 'rotate-ccw', tone: 'neutral' },
} as const;

function formatElapsed(minutes: number): string {
  if (minutes < 1) return t('home.activity.now');
  if (minutes < 60) return t('home.activity.minutes', { count: minutes });
  return minutes < DAY_MIN
    ? t('home.activity.hours', { count: Math.floor(minutes / 60) })
    : t('home.activity.days', { count: Math.floor(minutes / DAY_MIN) });
}

function EventRow({
  event: { kind, visit, minutesAgo },
  onPress,
}: {
  event: Event;
  onPress: () => void;
}): ReactElement {
  const { today } = useWorkplace();
  const when = t('home.when', {
    day: formatNearDay(visit.date, today),
    time: visit.time,
  });
  return (
    <Tap onPress={onPress}>
      <Row padding="md">
        <IconCircle size={36} {...iconsByKind[kind]} />
        <Stack gap="xxs" grow>
          <Row gap="sm">
            <Text variant="label" numberOfLines={1} grow>
              {visit.customerName}
            </Text>
            <Text variant="caption" weight="regular" tabular>
              {formatElapsed(minutesAgo)}
            </Text>
          </Row>
          <Text color="secondary" numberOfLines={2}>
            {t(`home.activity.${kind}`, { when, barber: visit.barberName })}
          </Text>
        </Stack>
      </Row>
    </Tap>
  );
}

export function Activity({
  events,
  onOpen,
}: {
  events: Event[];
  onOpen: (visit: Appointment) => void;
}): ReactElement | null {
  if (events.length === 0) return null;
  return (
    <Section title={t('home.activity.title')}>
      <RowGroup>
        {events.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            onPress={() => onOpen(event.visit)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
