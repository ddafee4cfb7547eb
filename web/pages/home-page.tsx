import { Button } from '@aprumo/client/components/button';
import { Stack } from '@aprumo/client/components/layout';
import { LegalLinks } from '@aprumo/client/components/legal-links';
import { ListRow, RowGroup } from '@aprumo/client/components/list-row';
import { Mark } from '@aprumo/client/components/mark';
import { frame } from '@aprumo/client/components/screen-styles';
import { Text } from '@aprumo/client/components/text';
import {
  colors,
  gradients,
  palettes,
  space,
} from '@aprumo/client/theme/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { navigate } from 'wouter/use-browser-location';
import { useSiteActions } from './use-site-actions';

export default function HomePage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView style={frame.page}>
      <LinearGradient colors={gradients.navy} style={styles.hero}>
        <Mark
          size={72}
          color={colors.inverse}
          pointColor={palettes.customer.border}
        />
        <Text variant="hero" role="heading" color="inverse">
          {t('navigation.appName')}
        </Text>
        <Text variant="lead" color="inverseSoft">
          {t('navigation.welcome.tagline')}
        </Text>
      </LinearGradient>
      <Stack padding="gutter" style={frame.column}>
        <RowGroup>
          <ListRow
            icon="user"
            tone="customer"
            title={t('site.home.customers')}
            subtitle={t('navigation.welcome.customerHint')}
          />
          <ListRow
            icon="scissors"
            tone="shop"
            title={t('site.home.shops')}
            subtitle={t('navigation.welcome.ownerHint')}
          />
        </RowGroup>
        <Button {...useSiteActions().getApp} />
        <Stack gap="none">
          <LegalLinks />
          <Button
            role="link"
            label={t('site.home.deleteAccount')}
            variant="plain"
            small
            onPress={() => navigate('/excluir-conta')}
          />
        </Stack>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.sm, paddingVertical: space.xxl },
});
