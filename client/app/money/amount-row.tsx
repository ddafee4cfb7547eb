import { formatMoney } from '@aprumo/domain/format/numbers';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/card';
import { Icon, IconCircle, type IconName } from '../../components/icon';
import { Row, Stack } from '../../components/layout';
import { Tap } from '../../components/tap';
import { Text } from '../../components/text';
import type { Ink, Tone } from '../../theme/accent';
import { sizes } from '../../theme/tokens';

interface AmountRowProps {
  title: string;
  /** Small lines under the title; blank ones are left out. */
  details?: (string | false | null)[];
  cents: number;
  /** Under the amount. */
  caption?: string | false | null;
  icon?: IconName;
  tone?: Tone;
  color?: Ink;
  strong?: boolean;
  struck?: boolean;
  /** A button of its own, in a row that has no `onPress`. */
  right?: ReactNode;
  onPress?: () => void;
}

/** A row for a `RowGroup` that ends in an amount of money. */
export function AmountRow({
  title,
  details = [],
  cents,
  caption,
  icon,
  tone,
  color,
  strong,
  struck,
  right,
  onPress,
}: AmountRowProps): ReactElement {
  const row = (
    <Row padding="md" style={styles.row}>
      {icon && <IconCircle name={icon} tone={tone} size={36} />}
      <Stack gap="xxs" grow>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {details.filter(Boolean).map((line, index) => (
          <Text
            key={index}
            variant="caption"
            weight="regular"
            numberOfLines={3}
          >
            {line}
          </Text>
        ))}
      </Stack>
      <Row gap="xs">
        <Stack gap="xxs" align="flex-end">
          <Text
            variant={strong ? 'card' : 'label'}
            color={color}
            struck={struck}
            tabular
          >
            {formatMoney(cents)}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </Stack>
        {right}
        {onPress && !icon && (
          <Icon name="chevron-right" size={16} color="faint" />
        )}
      </Row>
    </Row>
  );
  return onPress ? <Tap onPress={onPress}>{row}</Tap> : row;
}

/** The same as an item of a list. */
export function AmountCard(props: AmountRowProps): ReactElement {
  return (
    <Card padding="none">
      <AmountRow {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.control } });
