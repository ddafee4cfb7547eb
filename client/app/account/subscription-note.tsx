import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Text } from '../../components/text';

const STORE_PAGES = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

// A browser cannot tell in which store the plan was bought.
const stores = Platform.select<(keyof typeof STORE_PAGES)[]>({
  ios: ['apple'],
  android: ['google'],
  default: ['apple', 'google'],
});

/** Leaving a shop does not stop the store from charging for its plan. */
export function SubscriptionNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card tone="warning">
      <Text>{t('account.ownership.subscription')}</Text>
      {stores.map((store) => (
        <Button
          key={store}
          label={t(`account.ownership.${store}`)}
          icon="external-link"
          variant="outline"
          tone="warning"
          small
          onPress={() => Linking.openURL(STORE_PAGES[store])}
        />
      ))}
    </Card>
  );
}
