import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ink } from '../theme/accent';
import { space } from '../theme/tokens';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface IconRowProps {
  icon: IconName;
  iconColor?: Ink;
  color?: Ink;
  children: ReactNode;
}

/** A small icon and a line of text. */
export function IconRow({
  icon,
  color,
  iconColor = color,
  children,
}: IconRowProps): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={iconColor} />
      </View>
      <Text color={color}>{children}</Text>
    </Row>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  color?: Ink;
  /** For a total. */
  strong?: boolean;
}

export function ValueRow({
  label,
  value,
  color,
  strong,
}: ValueRowProps): ReactElement {
  return (
    <Row accessible align="baseline">
      <Text variant={strong ? 'card' : 'body'} grow>
        {label}
      </Text>
      <Text
        variant={strong ? 'section' : 'label'}
        color={color}
        align="right"
        tabular
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: space.xxs },
  value: { maxWidth: '66%' },
});
