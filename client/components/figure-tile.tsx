import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Ink, Tone } from '../theme/accent';
import { typography, COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { Card } from './card';
import { IconCircle, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface FigureTileProps {
  label: string;
  value: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  color?: Ink;
  onPress?: () => void;
}

/** The most characters that half a small phone holds at full size. */
const ROOMY_LENGTH = 11;

/** One figure, for a `Grid` two across. */
export function FigureTile({
  label,
  value,
  hint,
  icon,
  tone,
  color,
  onPress,
}: FigureTileProps): ReactElement {
  return (
    <Card gap="xs" padding="md" onPress={onPress} style={styles.tile}>
      <Row gap="sm">
        {icon && <IconCircle name={icon} tone={tone} size={32} />}
        <Text variant="caption" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </Text>
      </Row>
      <Text
        variant={value.length > ROOMY_LENGTH ? 'card' : 'figure'}
        weight="bold"
        color={color}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </Text>
      {hint ? (
        <Text variant="caption" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {hint}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  value: { lineHeight: typography.figure.lineHeight },
});
