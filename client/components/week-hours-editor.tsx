import { weekdayName } from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import type { DayHours } from '@aprumo/domain/schedule/hours';
import { wholeWeek } from '@aprumo/domain/schedule/week';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayHoursSheet, type HoursOf } from './day-hours-sheet';
import { Stack } from './layout';
import { ListRow, RowGroup } from './list-row';
import { Text } from './text';

interface WeekHoursEditorProps {
  value: DayHours[];
  /** Only ever given a whole, valid week. */
  onChange: (week: DayHours[]) => void;
  of?: HoursOf;
}

function DaySummary({ day, of }: { day: DayHours; of: HoursOf }): ReactElement {
  const { t } = useTranslation();
  if (day.closed)
    return <Text color="secondary">{t(`hours.${of}.closed`)}</Text>;
  return (
    <Stack gap="none" align="flex-end">
      <Text variant="label" color="accent" tabular>
        {t('hours.span', { from: day.opens, to: day.closes })}
      </Text>
      {day.breakStarts && day.breakEnds ? (
        <Text variant="caption" weight="regular" maxFontSizeMultiplier={1.2}>
          {t('hours.breakSpan', { from: day.breakStarts, to: day.breakEnds })}
        </Text>
      ) : null}
    </Stack>
  );
}

export function WeekHoursEditor({
  value,
  onChange,
  of = 'shop',
}: WeekHoursEditorProps): ReactElement {
  const [editing, setEditing] = useState<DayHours | null>(null);
  const week = wholeWeek(value);

  function apply(hours: DayHours, weekdays: number[]): void {
    onChange(
      week.map((day) =>
        weekdays.includes(day.weekday)
          ? { ...hours, weekday: day.weekday }
          : day,
      ),
    );
    setEditing(null);
  }

  return (
    <>
      <RowGroup>
        {week.map((day) => (
          <ListRow
            key={day.weekday}
            title={capitalize(weekdayName(day.weekday))}
            right={<DaySummary day={day} of={of} />}
            onPress={() => setEditing(day)}
          />
        ))}
      </RowGroup>
      {editing && (
        <DayHoursSheet
          day={editing}
          of={of}
          onApply={apply}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
