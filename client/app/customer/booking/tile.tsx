import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap, type TapProps } from '../../../components/tap';
import { usePalette } from '../../../theme/accent';
import { colors, radii, sizes } from '../../../theme/tokens';

/** A service, a day or a time. It fills with the accent when chosen. */
export function Tile({
  chosen,
  style,
  ...rest
}: TapProps & { chosen: boolean }): ReactElement {
  const { main } = usePalette();
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      style={[
        styles.tile,
        style,
        chosen && { backgroundColor: main, borderColor: main },
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
