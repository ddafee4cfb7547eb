import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useMyVisits } from '../../../hooks/use-my-visits';
import { useNow } from '../../../hooks/use-now';
import { visitLinks } from './visit-links';
import { servicesWithBarber, useDayAndTime, withZone } from './visit-words';

function Words(props: {
  label: string;
  title: string;
  detail: string;
}): ReactElement {
  return (
    <Stack gap="xxs" grow>
      <Text variant="caption" weight="semibold" color="accent">
        {props.label}
      </Text>
      <Text variant="card" numberOfLines={2}>
        {props.title}
      </Text>
      <Text numberOfLines={2}>{props.detail}</Text>
    </Stack>
  );
}

function NextVisit({ visit }: { visit: AppointmentWithShop }): ReactElement {
  const { t } = useTranslation();
  const { name, utcOffsetMin } = visit.shop;
  return (
    <Card tone="accent" onPress={() => visitLinks.onOpen(visit)}>
      <Row>
        <Words
          label={withZone(t('appointments.next'), utcOffsetMin)}
          title={useDayAndTime(visit)}
          detail={name}
        />
        <Icon name="chevron-right" color="accent" />
      </Row>
    </Card>
  );
}

function LastVisit({ visit }: { visit: AppointmentWithShop }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card tone="accent">
      <Row>
        <Words
          label={t('appointments.last')}
          title={visit.shop.name}
          detail={servicesWithBarber(visit)}
        />
        <Button
          label={t('appointments.repeat')}
          icon="repeat"
          small
          onPress={() => visitLinks.onRepeat(visit)}
        />
      </Row>
    </Card>
  );
}

/** A returning customer's next visit, or else their last one to book again. */
export function ReturningCard(): ReactElement | undefined {
  const now = useNow();
  const upcoming = useMyVisits('upcoming').data;
  const next = upcoming?.find(({ end }) => new Date(end) > now);
  const past = useMyVisits('past', {
    enabled: upcoming !== undefined && !next,
  }).data;
  if (next) return <NextVisit visit={next} />;
  if (!upcoming) return undefined;

  const repeatable = [...upcoming, ...(past ?? [])].filter(
    ({ shop }) => shop.bookable,
  );
  const last = repeatable.find(({ status }) => status !== 'cancelled');
  return last && <LastVisit visit={last} />;
}
