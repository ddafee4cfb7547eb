import { weekdayName } from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import type { DayHours } from '@aprumo/domain/schedule/hours';
import { MONDAY_FIRST } from '@aprumo/domain/schedule/week';
import { parseDayHours, type TypedHours } from '@aprumo/domain/typed/day-hours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../hooks/use-draft';
import { useProblems } from '../hooks/use-problems';
import { Button } from './button';
import { Chip } from './chip';
import { SwitchRow } from './choice-rows';
import { Field, FieldError } from './field';
import { Grid, Row, Stack } from './layout';
import { RowGroup } from './list-row';
import { Sheet } from './sheet';
import { TimeField } from './typed-fields';

export type HoursOf = 'shop' | 'barber';

interface DayHoursSheetProps {
  day: DayHours;
  of: HoursOf;
  onApply: (hours: DayHours, weekdays: number[]) => void;
  onClose: () => void;
}

export function DayHoursSheet({
  day,
  of,
  onApply,
  onClose,
}: DayHoursSheetProps): ReactElement {
  const { t } = useTranslation();
  const { errorOf, submit } = useProblems();
  const { draft, change, dirty } = useDraft({
    open: !day.closed,
    opens: day.opens,
    closes: day.closes,
    hasBreak: Boolean(day.breakStarts),
    breakStarts: day.breakStarts ?? '12:00',
    breakEnds: day.breakEnds ?? '13:00',
    weekdays: [day.weekday],
  });
  const { weekdays } = draft;

  function apply(): void {
    if (!draft.open) return onApply({ ...day, closed: true }, weekdays);
    submit(parseDayHours(day.weekday, draft), (hours) =>
      onApply(hours, weekdays),
    );
  }

  const toggle = (weekday: number): void =>
    change({
      weekdays: weekdays.includes(weekday)
        ? weekdays.filter((other) => other !== weekday)
        : [...weekdays, weekday],
    });

  const timeField = (
    name: Exclude<keyof TypedHours, 'hasBreak'>,
    label: string,
  ): ReactElement => (
    <TimeField
      label={label}
      value={draft[name]}
      onChangeText={(text) => change({ [name]: text })}
      error={errorOf(name)}
      grow
    />
  );

  return (
    <Sheet
      title={capitalize(weekdayName(day.weekday))}
      dirty={dirty}
      onClose={onClose}
      footer={<Button label={t('hours.apply')} onPress={apply} />}
    >
      <RowGroup>
        <SwitchRow
          title={t(`hours.${of}.open`)}
          value={draft.open}
          onChange={(open) => change({ open })}
        />
        {draft.open && (
          <Row align="flex-start" padding="lg">
            {timeField('opens', t(`hours.${of}.opens`))}
            {timeField('closes', t(`hours.${of}.closes`))}
          </Row>
        )}
        {draft.open && (
          <SwitchRow
            title={t('hours.hasBreak')}
            value={draft.hasBreak}
            onChange={(hasBreak) => change({ hasBreak })}
          />
        )}
        {draft.open && draft.hasBreak && (
          <Stack gap="sm" padding="lg">
            <Row align="flex-start">
              {timeField('breakStarts', t('hours.breakStarts'))}
              {timeField('breakEnds', t('hours.breakEnds'))}
            </Row>
            <FieldError error={errorOf('break')} />
          </Stack>
        )}
      </RowGroup>
      <Field label={t('hours.repeat')}>
        <Grid columns={3} gap="sm">
          {MONDAY_FIRST.filter((weekday) => weekday !== day.weekday).map(
            (weekday) => (
              <Chip
                key={weekday}
                label={capitalize(weekdayName(weekday))}
                multiple
                selected={weekdays.includes(weekday)}
                onPress={() => toggle(weekday)}
              />
            ),
          )}
        </Grid>
      </Field>
    </Sheet>
  );
}
