import type { Finance } from '@aprumo/domain/api/finance';
import { formatMoney, formatPercent } from '@aprumo/domain/format/numbers';
import { percentChange } from '@aprumo/domain/money/sum';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/icon';
import { Row } from '../../../components/layout';
import { Tap } from '../../../components/tap';
import { Text } from '../../../components/text';
import { useWorkplace } from '../../../hooks/use-workplace';
import { colors, gradients, radii, space } from '../../../theme/tokens';
import { shortPeriod } from '../../money/wording';
import { nav } from '../../navigation/nav';

function Trend({
  now,
  before,
}: {
  now: number;
  before: number;
}): ReactElement | null {
  const change = percentChange(now, before);
  if (!change) return null;
  return (
    <Row gap="xxs">
      <Icon
        name={change > 0 ? 'trending-up' : 'trending-down'}
        size={12}
        color="inverse"
      />
      <Text variant="caption" weight="semibold" color="inverse" tabular>
        {`${change > 0 ? '+' : ''}${formatPercent(change, 0)}`}
      </Text>
    </Row>
  );
}

interface FigureProps {
  label: string;
  now: number;
  before: number;
  /** The large figure names the days that all three are compared with. */
  comparedWith?: string;
  onPress: () => void;
}

/** The most characters that half the card holds at full size on a small phone. */
const ROOMY_LENGTH = 12;

function Figure({
  label,
  now,
  before,
  comparedWith: period,
  onPress,
}: FigureProps): ReactElement {
  const { t } = useTranslation();
  const value = formatMoney(now);
  const amount = formatMoney(before);
  const small = value.length > ROOMY_LENGTH ? 'label' : 'card';
  return (
    <Tap onPress={onPress} style={[styles.figure, !period && styles.pane]}>
      <Row gap="xs" justify="space-between" wrap>
        <Row gap="xxs">
          <Text variant={period ? 'label' : 'caption'} color="inverse">
            {label}
          </Text>
          <Icon name="chevron-right" size={12} color="inverse" />
        </Row>
        <Trend now={now} before={before} />
      </Row>
      <Text
        variant={period ? 'hero' : small}
        weight="bold"
        color="inverse"
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant="caption" weight="regular" color="inverse">
        {period
          ? t('finance.beforeIn', { period, amount })
          : t('finance.before', { amount })}
      </Text>
    </Tap>
  );
}

/** The balance, revenue and expenses, each against the period before. */
export function BalanceCard({ finance }: { finance: Finance }): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkplace();
  const { from, to, previous } = finance;
  return (
    <LinearGradient
      // The green gradient is reserved for a non-negative `balanceCents`.
      colors={finance.balanceCents < 0 ? gradients.navy : gradients.shop}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Figure
        label={t('finance.balance')}
        now={finance.balanceCents}
        before={previous.balanceCents}
        comparedWith={shortPeriod(previous, today)}
        onPress={() => nav.go('Ledger', { from, to })}
      />
      <Row gap="lg" align="stretch" style={styles.sides}>
        <Figure
          label={t('finance.revenue')}
          now={finance.revenueCents}
          before={previous.revenueCents}
          onPress={() => nav.go('Ledger', { from, to, show: 'revenue' })}
        />
        <Figure
          label={t('finance.expenses')}
          now={finance.expensesCents}
          before={previous.expensesCents}
          onPress={() => nav.go('Expenses', { from, to })}
        />
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radii.lg },
  figure: { gap: space.xxs },
  sides: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.glass,
  },
  pane: { flex: 1 },
});
