import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../theme/accent';
import { colors, radii, sizes, space } from '../theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

interface ChipProps extends Omit<TapProps, 'children'> {
  label: string;
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  /** Several may be chosen at once. */
  multiple?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  selected,
  multiple,
  icon,
  style,
  ...rest
}: ChipProps): ReactElement {
  const { main } = usePalette();
  const ink = selected ? 'inverse' : 'body';
  const choiceRole = multiple ? 'checkbox' : 'radio';
  return (
    <Tap
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      style={[
        styles.chip,
        selected && { backgroundColor: main, borderColor: main },
        style,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text
        weight="medium"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
