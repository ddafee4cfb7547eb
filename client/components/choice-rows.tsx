import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/accent';
import { colors, radii, space } from '../theme/tokens';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

interface ChoiceProps extends Omit<
  ListRowProps,
  'onPress' | 'chevron' | 'role' | 'right'
> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({
  value,
  onChange,
  ...rest
}: ChoiceProps): ReactElement {
  const { main } = usePalette();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
      right={
        <View
          style={[
            styles.track,
            value && { backgroundColor: main, alignItems: 'flex-end' },
          ]}
        >
          <View style={styles.thumb} />
        </View>
      }
      {...rest}
    />
  );
}

/** With `radio`, one of several. */
export function CheckRow({
  value,
  onChange,
  radio,
  ...rest
}: ChoiceProps & { radio?: boolean }): ReactElement {
  return (
    <ListRow
      role={radio ? 'radio' : 'checkbox'}
      aria-checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
      right={<CheckMark checked={value} round={radio} />}
      {...rest}
    />
  );
}

function CheckMark({
  checked,
  round,
}: {
  checked: boolean;
  round?: boolean;
}): ReactElement {
  const { main } = usePalette();
  return (
    <View
      style={[
        styles.mark,
        round && styles.round,
        checked && { backgroundColor: main, borderColor: main },
      ]}
    >
      {checked && <Icon name="check" size={16} color="inverse" />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: space.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.faint,
  },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.faint,
  },
  round: { borderRadius: radii.pill },
});
