import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/accent';
import { colors, radii } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value }: ProgressBarProps): ReactElement {
  const { main } = usePalette();
  const percent = Math.round(Math.min(value, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: main }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 6,
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
});
