import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, sizes, space } from '../theme/tokens';
import { Button } from './button';
import { Card } from './card';
import { Icon, IconCircle, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Empty } from './states';
import { Tap } from './tap';
import { Text } from './text';

const BENEFITS = [
  ['finance', 'dollar-sign'],
  ['commissions', 'percent'],
  ['reports', 'bar-chart-2'],
  ['link', 'link'],
] as const;

export type Benefit = (typeof BENEFITS)[number][0];

/** With `onOpen`, each benefit links to its feature. */
export function PremiumBenefits({
  onOpen,
}: {
  onOpen?: (benefit: Benefit) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="none" padding="md">
      {BENEFITS.map(([benefit, icon]) => {
        const row = (
          <Row key={benefit} style={styles.benefit}>
            <IconCircle name={icon} tone="shop" size={32} />
            <Text weight="medium" grow>
              {t(`common.premium.${benefit}`)}
            </Text>
            {onOpen && <Icon name="chevron-right" color="faint" />}
          </Row>
        );
        return onOpen ? (
          <Tap key={benefit} onPress={() => onOpen(benefit)}>
            {row}
          </Tap>
        ) : (
          row
        );
      })}
    </Card>
  );
}

interface PremiumHeroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function PremiumHero({
  icon,
  title,
  message,
}: PremiumHeroProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients.shop}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={24} color="inverse" />
      </View>
      <Text
        variant="title"
        role="heading"
        aria-level={2}
        color="inverse"
        align="center"
      >
        {title}
      </Text>
      <Text color="inverseSoft" align="center">
        {message}
      </Text>
    </LinearGradient>
  );
}

interface PremiumLockProps {
  /** Left out for a barber, who is never asked to upgrade. */
  onUpgrade?: () => void;
  /** What the locked feature offers. */
  message?: string;
  /** A card among others, where only a part of the screen is locked. */
  compact?: boolean;
}

export function PremiumLock({
  onUpgrade,
  message,
  compact,
}: PremiumLockProps): ReactElement {
  const { t } = useTranslation();
  const title = t('common.premium.title');
  if (!onUpgrade)
    return (
      <Empty
        icon="lock"
        title={title}
        message={t('common.premium.forBarber')}
      />
    );

  const offer = message ?? t('common.premium.offer');
  const upgrade = (
    <Button
      label={t('common.premium.upgrade')}
      icon="star"
      tone="shop"
      small={compact}
      onPress={onUpgrade}
    />
  );
  if (compact) {
    return (
      <Card>
        <Row>
          <IconCircle name="lock" tone="shop" />
          <Stack gap="xxs" grow>
            <Text variant="card">{title}</Text>
            <Text color="secondary">{offer}</Text>
          </Stack>
        </Row>
        {upgrade}
      </Card>
    );
  }
  return (
    <Stack>
      <PremiumHero icon="lock" title={title} message={offer} />
      <PremiumBenefits />
      {upgrade}
    </Stack>
  );
}

const styles = StyleSheet.create({
  benefit: { minHeight: sizes.touch },
  hero: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radii.lg,
  },
  icon: {
    padding: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
});
