import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette, type Tone } from '../theme/accent';
import { radii, space } from '../theme/tokens';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'accent',
  icon,
}: BadgeProps): ReactElement {
  const { tint, border } = usePalette(tone);
  return (
    // The outer row keeps the pill from stretching in a column.
    <Row>
      <Row
        gap="xs"
        style={[styles.pill, { backgroundColor: tint, borderColor: border }]}
      >
        {icon && <Icon name={icon} size={12} color={tone} />}
        <Text
          variant="caption"
          weight="semibold"
          color={tone}
          numberOfLines={1}
        >
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
