import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/accent';
import { colors, space } from '../theme/tokens';
import { Card } from './card';
import { Icon, IconCircle, type IconName } from './icon';
import { Stack } from './layout';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

export interface ListRowProps extends Pick<
  TapProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  left?: ReactNode;
  right?: ReactNode;
  onPress?: () => unknown;
  chevron?: boolean;
  /** Without side padding, for use outside a `RowGroup`. */
  flush?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  left,
  right,
  onPress,
  chevron = onPress !== undefined,
  flush,
  ...rest
}: ListRowProps): ReactElement {
  const style = [styles.row, !flush && styles.padded];
  const content = (
    <>
      {icon ? <IconCircle name={icon} tone={tone} size={36} /> : left}
      <Stack gap="xxs" grow>
        <Text
          variant="card"
          weight="medium"
          color={tone === 'danger' ? tone : 'heading'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
      </Stack>
      {right}
      {chevron && <Icon name="chevron-right" color="faint" />}
    </>
  );
  return onPress ? (
    <Tap onPress={() => void onPress()} style={style} {...rest}>
      {content}
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** Rows in one card, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padding="none" style={styles.group}>
      <View style={styles.rows}>
        {Children.map(children, (row) =>
          row ? <View style={styles.line}>{row}</View> : null,
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.md,
  },
  padded: { paddingHorizontal: space.lg },
  group: { overflow: 'hidden' },
  // The first row's line hides under the card's border.
  rows: { marginTop: -1 },
  line: { borderTopWidth: 1, borderTopColor: colors.border },
});
