import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Icon } from '../../../components/icon';
import { Row, Stack } from '../../../components/layout';
import { Tap } from '../../../components/tap';
import { Text } from '../../../components/text';
import { useMyVisits } from '../../../hooks/use-my-visits';
import { useNow } from '../../../hooks/use-now';
import { HeroCard } from './hero-card';
import { visitLinks } from './visit-links';
import {
  servicesWithBarber,
  useDayAndTime,
  appendZoneName,
} from './visit-words';

function Words(props: {
  label: string;
  title: string;
  detail: string;
}): ReactElement {
  return (
    <Stack gap="xxs" grow>
      <Text variant="caption" weight="medium" color="inverseSoft">
        {props.label}
      </Text>
      <Text variant="card" color="inverse" numberOfLines={2}>
        {props.title}
      </Text>
      <Text color="inverseSoft" numberOfLines={2}>
        {props.detail}
      </Text>
    </Stack>
  );
}

function NextVisit({ visit }: { visit: AppointmentWithShop }): ReactElement {
  const { t } = useTranslation();
  const { name, utcOffsetMin } = visit.shop;
  return (
    <Tap onPress={() => visitLinks.onOpen(visit)}>
      <HeroCard>
        <Row>
          <Words
            label={appendZoneName(t('appointments.next'), utcOffsetMin)}
            title={useDayAndTime(visit)}
            detail={name}
          />
          <Icon name="chevron-right" color="inverse" />
        </Row>
      </HeroCard>
    </Tap>
  );
}

function LastVisit({ visit }: { visit: AppointmentWithShop }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Row>
        <Words
          label={t('appointments.last')}
          title={visit.shop.name}
          detail={servicesWithBarber(visit)}
        />
        <Button
          label={t('appointments.repeat')}
          icon="repeat"
          variant="outline"
          small
          onPress={() => visitLinks.onRepeat(visit)}
        />
      </Row>
    </HeroCard>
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
