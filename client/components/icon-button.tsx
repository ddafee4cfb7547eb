import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette, type Tone } from '../theme/accent';
import { colors, palettes, radii, sizes, space } from '../theme/tokens';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

interface IconButtonProps extends Omit<TapProps, 'children' | 'onPress'> {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** `glass` goes on a gradient and `scrim` on a photo. */
  variant?: 'soft' | 'solid' | 'plain' | 'glass' | 'scrim';
  tone?: Tone;
  count?: number;
}

const LARGEST_COUNT = 99;

/** Sits on the top right corner of its parent. */
export function CountBubble({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text
        variant="caption"
        weight="semibold"
        color="inverse"
        tabular
        maxFontSizeMultiplier={1.2}
      >
        {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'soft',
  tone = variant === 'solid' ? 'accent' : 'neutral',
  count = 0,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette(tone);
  const backgroundColor = {
    soft: palette.tint,
    solid: palette.main,
    plain: colors.clear,
    glass: colors.glass,
    scrim: colors.scrim,
  }[variant];
  const onLight = variant === 'soft' || variant === 'plain';
  return (
    <Tap
      aria-label={t('common.withCount', { label, count })}
      onPress={() => void onPress()}
      style={[styles.button, { backgroundColor }, style]}
      {...rest}
    >
      <Icon
        name={icon}
        size={variant === 'plain' ? 22 : 20}
        color={onLight ? tone : 'inverse'}
      />
      <CountBubble count={count} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  count: {
    position: 'absolute',
    top: -space.xxs,
    right: -space.xs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: palettes.danger.main,
  },
});
