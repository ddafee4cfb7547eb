import type { Day } from '@aprumo/domain/days';
import { formatRelativeDay } from '@aprumo/domain/format/days';
import { capitalize } from '@aprumo/domain/format/text';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Stack } from './layout';
import { Text } from './text';

interface DayGroupItemProps {
  date: Day;
  /** The date of the preceding item; undefined at index 0. */
  previousDate: Day | undefined;
  today: Day;
  children: ReactNode;
}

/** An item of a list sorted by date. The first item of each date gets a heading. */
export function DayGroupItem({
  date,
  previousDate,
  today,
  children,
}: DayGroupItemProps): ReactElement {
  return (
    <Stack gap="sm">
      {date !== previousDate && (
        <Text
          variant="label"
          color="body"
          role="heading"
          aria-level={2}
          style={styles.heading}
        >
          {capitalize(formatRelativeDay(date, today))}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm } });
