import type { TeamBarber, TimeOff } from '@aprumo/domain/api/team';
import { formatPeriod, formatRelativeDay } from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import { dayCount } from '@aprumo/domain/periods';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { IconRow } from '../../../components/detail-rows';
import { IconButton } from '../../../components/icon-button';
import { ListRow, RowGroup } from '../../../components/list-row';
import { QueryView } from '../../../components/query-view';
import { Section } from '../../../components/section';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useWorkplace } from '../../../hooks/use-workplace';
import { TimeOffSheet } from '../../time-off/time-off-sheet';
import { useDeleteTimeOff } from '../../time-off/use-delete-time-off';

function TimeOffRow({ entry }: { entry: TimeOff }): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  const deleteTimeOff = useDeleteTimeOff();
  const { from, to, startTime, endTime } = entry;
  const daysLabel = capitalize(
    from === to ? formatRelativeDay(from, today) : formatPeriod(from, to),
  );
  const isAllDay = startTime === '00:00' && endTime === '24:00';
  const hoursLabel = isAllDay
    ? t('team.timeOff.wholeDays', { count: dayCount(entry) })
    : t('hours.span', { from: startTime, to: endTime });
  return (
    <ListRow
      icon={isAllDay ? 'sun' : 'coffee'}
      title={daysLabel}
      subtitle={[hoursLabel, entry.reason].filter(Boolean).join(' · ')}
      right={
        <IconButton
          icon="trash-2"
          variant="plain"
          label={t('team.timeOff.freeNamed', { what: daysLabel })}
          onPress={() =>
            deleteTimeOff(entry.id, `${daysLabel} · ${hoursLabel}`)
          }
        />
      }
    />
  );
}

export function TimeOffSection({
  barber,
}: {
  barber: TeamBarber;
}): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const entries = useApiQuery('GET /shops/:shopId/barbers/:barberId/time-off', {
    params: { shopId: useWorkplace().shopId, barberId: barber.id },
  });
  return (
    <Section
      title={t('team.timeOff.section')}
      action={{ label: t('common.add'), onPress: () => setAdding(true) }}
    >
      <QueryView query={entries}>
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <IconRow icon="sun" color="secondary">
                {t('team.timeOff.none')}
              </IconRow>
            </Card>
          ) : (
            <RowGroup>
              {items.map((entry) => (
                <TimeOffRow key={entry.id} entry={entry} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {adding && (
        <TimeOffSheet
          barberId={barber.id}
          barberName={barber.displayName}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
