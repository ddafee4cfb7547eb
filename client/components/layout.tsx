import { Children, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { colors, space, type Space } from '../theme/tokens';

export interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its parent has left. */
  grow?: boolean;
  ref?: Ref<View>;
}

export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <View
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        padding && { padding: space[padding] },
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Stack
      align="center"
      style={[styles.row, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

interface GridProps {
  columns?: number;
  gap?: Space;
  children: ReactNode;
}

/** Cells of one width that fill each line. */
export function Grid({
  columns = 2,
  gap = 'md',
  children,
}: GridProps): ReactElement {
  const half = space[gap] / 2;
  return (
    <View style={[styles.row, styles.wrap, { margin: -half }]}>
      {Children.map(children, (child) =>
        child ? (
          <View
            style={{
              width: `${Math.floor(10_000 / columns) / 100}%`,
              padding: half,
            }}
          >
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}

/** A horizontal ScrollView that extends to the screen's edges. */
export function Strip(
  props: ScrollViewProps & { ref?: Ref<ScrollView> },
): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  stripContent: { gap: space.sm, paddingHorizontal: space.gutter },
  divider: { height: 1, backgroundColor: colors.border },
});
