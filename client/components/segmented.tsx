import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Tap } from './tap';
import { Text } from './text';

interface SegmentedProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function Segmented<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? 'accent' : 'body';
        return (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Row
              gap="sm"
              justify="center"
              style={[styles.face, selected && styles.selected]}
            >
              {option.icon && <Icon name={option.icon} size={16} color={ink} />}
              <Text
                variant="label"
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </Row>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    padding: space.xs,
  },
  // Under Yoga, `flexGrow` here could stretch the control to the screen's height.
  face: {
    minHeight: sizes.touch - 2 * space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
});
