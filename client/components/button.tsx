import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useInk, usePalette, type Tone } from '../theme/accent';
import { colors, radii, sizes, space } from '../theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

/** `glass` goes on a gradient. */
export type ButtonVariant = 'solid' | 'soft' | 'outline' | 'plain' | 'glass';

export interface ButtonProps extends Omit<TapProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  tone?: Tone;
  icon?: IconName;
  busy?: boolean;
  small?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

/** What a component needs in order to draw a button of its own choosing. */
export type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'busy'>;

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'accent',
  icon,
  busy = false,
  small,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const palette = usePalette(tone);
  const ink = variant === 'solid' || variant === 'glass' ? 'inverse' : tone;
  const inkColor = useInk(ink);
  const [backgroundColor, borderColor] = {
    solid: [palette.main, palette.main],
    soft: [palette.tint, palette.border],
    outline: [colors.surface, colors.controlBorder],
    plain: [colors.clear, colors.clear],
    glass: [colors.glass, colors.glass],
  }[variant];
  return (
    <Tap
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        busy && styles.busy,
        { backgroundColor, borderColor },
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor} />
      ) : (
        icon && <Icon name={icon} size={small ? 16 : 20} color={ink} />
      )}
      <Text
        variant={small ? 'label' : 'card'}
        color={ink}
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touch, paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  busy: { opacity: 0.85 },
});
