import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useInk, type Ink } from '../theme/accent';
import {
  fonts,
  maxFontScales,
  typography,
  type TextVariant,
  type Weight,
} from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Ink;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
  /** For money and times: digits of one width, never squeezed in a row. */
  tabular?: boolean;
  /** Takes the room left in a row. */
  grow?: boolean;
  struck?: boolean;
}

const defaultColors: Partial<Record<TextVariant, Ink>> = {
  lead: 'body',
  body: 'body',
  caption: 'secondary',
};

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  tabular,
  grow,
  struck,
  style,
  ...rest
}: TextProps): ReactElement {
  const ink = useInk(color ?? defaultColors[variant] ?? 'heading');
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        styles.text,
        typography[variant],
        { color: ink, textAlign: align },
        weight && { fontFamily: fonts[weight] },
        tabular && styles.tabular,
        grow && styles.grow,
        struck && styles.struck,
        style,
        rest.adjustsFontSizeToFit && styles.fitted,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  // With `lineHeight` set, iOS may shrink text to the minimum size although it fits.
  fitted: { lineHeight: undefined },
  struck: { textDecorationLine: 'line-through' },
});
