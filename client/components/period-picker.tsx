import type { Day } from '@aprumo/domain/days';
import { formatPeriodTitle } from '@aprumo/domain/format/periods';
import {
  calendarKinds,
  kindOf,
  periodAfter,
  periodBefore,
  periodOf,
  periodProblem,
  type DayRange,
} from '@aprumo/domain/periods';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../theme/tokens';
import { Button } from './button';
import { Chip } from './chip';
import { DateField } from './date-field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row, Stack } from './layout';
import { Sheet } from './sheet';
import { Tap } from './tap';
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

/** Chips select a calendar period; the title between the arrows opens a custom one. */
export function PeriodPicker({
  value,
  onChange,
  today,
}: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const selectedKind = kindOf(value);
  const isOtherDay = selectedKind === 'day' && value.from !== today;
  const title = formatPeriodTitle(value, today);

  return (
    <Stack gap="xs">
      <Row gap="xs" wrap role="radiogroup" aria-label={t('periods.label')}>
        {calendarKinds.map((kind) => (
          <Chip
            key={kind}
            label={t(
              kind === 'day' && isOtherDay
                ? 'periods.otherDay'
                : `periods.kinds.${kind}`,
            )}
            selected={kind === selectedKind}
            onPress={() => onChange(periodOf(kind, today))}
            style={styles.chip}
          />
        ))}
      </Row>
      <Row gap="none" style={styles.steps}>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('periods.previous')}
          onPress={() => onChange(periodBefore(value))}
        />
        <Tap
          aria-label={`${t('periods.choose')}: ${title}`}
          onPress={() => setSheetOpen(true)}
          style={styles.title}
        >
          <Icon name="calendar" size={16} color="accent" />
          <Text
            variant="card"
            color={selectedKind === 'custom' ? 'accent' : 'heading'}
            align="center"
            aria-live="polite"
          >
            {title}
          </Text>
        </Tap>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('periods.next')}
          onPress={() => onChange(periodAfter(value))}
        />
      </Row>
      {isSheetOpen && (
        <CustomPeriodSheet
          value={value}
          onChange={onChange}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: sizes.touch, paddingHorizontal: space.xs },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
  },
  // Negative margins keep the arrows' touch targets out of the layout.
  steps: { marginHorizontal: -space.md, marginBottom: -space.sm },
});
