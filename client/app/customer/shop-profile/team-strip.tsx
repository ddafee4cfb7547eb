import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/avatar';
import { Card } from '../../../components/card';
import { Strip } from '../../../components/layout';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { nav } from '../../navigation/nav';

export function TeamStrip({ shop }: { shop: ShopProfile }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('shopProfile.team.title')}>
      <Strip>
        {shop.barbers.map(({ id, displayName: name, photo }) => (
          <Card
            key={id}
            aria-label={t('shopProfile.team.bookWith', { name })}
            gap="sm"
            padding="md"
            style={styles.barber}
            onPress={() => nav.go('Booking', { shopId: shop.id, barberId: id })}
          >
            <Avatar name={name} photo={photo} size={56} />
            <Text variant="label" align="center" numberOfLines={2}>
              {name}
            </Text>
          </Card>
        ))}
      </Strip>
    </Section>
  );
}

const styles = StyleSheet.create({
  barber: { width: 116, alignItems: 'center' },
});
