import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette, type Tone } from '../theme/accent';
import { colors, radii, shadows, space, type Space } from '../theme/tokens';
import { Tap } from './tap';

interface CardProps extends ViewProps {
  children: ReactNode;
  gap?: Space;
  padding?: Space;
  /** Tints the card. */
  tone?: Tone;
  /** Makes it one button, which must hold no other. */
  onPress?: () => void;
}

export function Card({
  gap = 'md',
  padding = 'lg',
  tone,
  onPress,
  style,
  ...rest
}: CardProps): ReactElement {
  const { tint, border } = usePalette(tone);
  const look = [
    styles.card,
    { gap: space[gap], padding: space[padding] },
    tone && { backgroundColor: tint, borderColor: border },
    style,
  ];
  return onPress ? (
    <Tap onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
