import type { Day } from '@aprumo/domain/days';
import { periodTitle } from '@aprumo/domain/format/periods';
import {
  calendarKinds,
  kindOf,
  periodAfter,
  periodBefore,
  periodOf,
  periodProblem,
  type DayRange,
} from '@aprumo/domain/periods';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { space } from '../theme/tokens';
import { Button } from './button';
import { Chip } from './chip';
import { DateField } from './date-field';
import { IconButton } from './icon-button';
import { Row, Stack, Strip } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

interface PeriodPickerProps {
  value: DayRange;
  onChange: (period: DayRange) => void;
  today: Day;
}

function CustomPeriodSheet({
  value,
  onChange,
  onClose,
}: Omit<PeriodPickerProps, 'today'> & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  const problem = periodProblem(draft);
  const apply = (): void => {
    onChange(draft);
    onClose();
  };
  return (
    <Sheet
      title={t('periods.choose')}
      onClose={onClose}
      footer={
        <Button
          label={t('periods.apply')}
          disabled={problem !== undefined}
          onPress={apply}
        />
      }
    >
      <DateField
        label={t('periods.from')}
        value={draft.from}
        onChange={(from) => setDraft({ ...draft, from })}
      />
      <DateField
        label={t('periods.to')}
        value={draft.to}
        error={problem}
        onChange={(to) => setDraft({ ...draft, to })}
      />
    </Sheet>
  );
}

/** Chips for the kind of period, over its name between previous and next. */
export function PeriodPicker({
  value,
  onChange,
  today,
}: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const current = kindOf(value);
  const otherDay = current === 'day' && value.from !== today;

  // A small phone holds all but the last two chips.
  const strip = useRef<ScrollView>(null);
  const atEnd = current === 'year' || current === 'custom';
  const showChosen = useCallback(() => {
    if (atEnd) strip.current?.scrollToEnd({ animated: false });
    else strip.current?.scrollTo({ x: 0, animated: false });
  }, [atEnd]);
  useEffect(showChosen, [showChosen]);

  return (
    <Stack gap="xs">
      <Strip
        ref={strip}
        onContentSizeChange={showChosen}
        role="radiogroup"
        aria-label={t('periods.label')}
      >
        {calendarKinds.map((kind) => (
          <Chip
            key={kind}
            label={t(
              kind === 'day' && otherDay
                ? 'periods.otherDay'
                : `periods.kinds.${kind}`,
            )}
            selected={kind === current}
            onPress={() => onChange(periodOf(kind, today))}
            style={styles.chip}
          />
        ))}
        <Chip
          label={t('periods.kinds.custom')}
          icon="calendar"
          selected={current === 'custom'}
          onPress={() => setChoosing(true)}
          style={styles.chip}
        />
      </Strip>
      <Row gap="none" style={styles.steps}>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('periods.previous')}
          onPress={() => onChange(periodBefore(value))}
        />
        <Text variant="card" align="center" grow aria-live="polite">
          {periodTitle(value, today)}
        </Text>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('periods.next')}
          onPress={() => onChange(periodAfter(value))}
        />
      </Row>
      {choosing && (
        <CustomPeriodSheet
          value={value}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: space.md },
  // The arrows keep their touch area without taking its room.
  steps: { marginHorizontal: -space.md, marginBottom: -space.sm },
});
