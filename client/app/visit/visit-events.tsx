import type { VisitEvent } from '@aprumo/domain/api/agenda';
import { formatShortDate } from '@aprumo/domain/format/days';
import { formatMoney } from '@aprumo/domain/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/layout';
import { Text } from '../../components/text';
import { colors, space } from '../../theme/tokens';

function EventLine({
  event,
  before = event,
}: {
  event: VisitEvent;
  before?: VisitEvent;
}): ReactElement {
  const { t } = useTranslation();
  const repriced =
    event.kind === 'completed' && event.priceCents !== before.priceCents;
  return (
    <Stack gap="xxs" accessible style={styles.event}>
      <Text>
        {t(`visit.events.${repriced ? 'repriced' : event.kind}`, {
          date: formatShortDate(event.date),
          time: event.time,
          barber: event.barberName,
          price: formatMoney(event.priceCents),
          before: formatMoney(before.priceCents),
        })}
      </Text>
      <Text variant="caption" weight="regular">
        {t('visit.events.by', {
          name: event.actorName ?? t(`visit.events.actor.${event.actorRole}`),
          date: formatShortDate(event.at.date),
          time: event.at.time,
        })}
      </Text>
    </Stack>
  );
}

/** Who changed what and when, oldest first. */
export function VisitEvents({
  events,
}: {
  events: VisitEvent[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Text variant="label" role="heading" aria-level={3}>
        {t('visit.events.title')}
      </Text>
      {events.map((event, index) => (
        <EventLine key={index} event={event} before={events[index - 1]} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  event: {
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
});
