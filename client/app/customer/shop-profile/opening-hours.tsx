import type { ShopProfile } from '@aprumo/domain/api/shops';
import { weekdayOf } from '@aprumo/domain/days';
import {
  formatPeriod,
  formatRelativeDay,
  weekdayName,
} from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import { closedPeriods } from '@aprumo/domain/schedule/closures';
import type { DayHours } from '@aprumo/domain/schedule/hours';
import { wholeWeek } from '@aprumo/domain/schedule/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { Row } from '../../../components/layout';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { useShopClock } from '../../../hooks/use-now';
import { getZoneNameIfDifferent } from '../appointments/visit-words';

const MOST_CLOSURES = 6;

export function OpeningHours({ shop }: { shop: ShopProfile }): ReactElement {
  const { t } = useTranslation();
  const { today } = useShopClock(shop.utcOffsetMin);
  const zoneName = getZoneNameIfDifferent(shop.utcOffsetMin);
  const closures = closedPeriods(
    shop.closures.filter(({ date }) => date >= today),
  );
  const closedToday = closures[0]?.from === today;
  const notes = closures.slice(0, MOST_CLOSURES).map(({ from, to, reason }) => {
    const days = capitalize(
      from === to ? formatRelativeDay(from, today) : formatPeriod(from, to),
    );
    return reason ? `${days} · ${reason}` : days;
  });

  return (
    <Section
      title={t('shopProfile.hours.title')}
      hint={zoneName && t('booking.zone', { name: zoneName })}
    >
      <Card>
        {wholeWeek(shop.hours).map((day) => {
          const isToday = day.weekday === weekdayOf(today);
          const closed = day.closed || (isToday && closedToday);
          return (
            <DayRow
              key={day.weekday}
              day={{ ...day, closed }}
              isToday={isToday}
            />
          );
        })}
      </Card>
      {notes.length > 0 && (
        <Banner
          tone="warning"
          icon="calendar"
          title={t('shopProfile.hours.closures')}
          message={notes.join('\n')}
        />
      )}
    </Section>
  );
}

function DayRow({
  day,
  isToday,
}: {
  day: DayHours;
  isToday: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { opens, closes, breakStarts, breakEnds } = day;
  const span = (from: string, to: string): string =>
    t('hours.span', { from, to });
  const times =
    breakStarts && breakEnds
      ? `${span(opens, breakStarts)}\n${span(breakEnds, closes)}`
      : span(opens, closes);
  const look = isToday
    ? ({ weight: 'semibold', color: 'heading' } as const)
    : {};
  return (
    <Row accessible align="flex-start">
      <Row gap="sm" grow>
        <Text {...look}>{capitalize(weekdayName(day.weekday))}</Text>
        {isToday && <Badge label={t('common.today')} />}
      </Row>
      <Text
        color={day.closed ? 'secondary' : 'body'}
        align="right"
        tabular
        {...look}
      >
        {day.closed ? t('shopProfile.closed') : times}
      </Text>
    </Row>
  );
}
