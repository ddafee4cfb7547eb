import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../components/button';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Empty } from '../../../components/states';
import { useLinkedShop } from '../../../hooks/use-linked-shop';

export function UnknownLink({
  fallbackAction,
}: {
  fallbackAction: Action;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.appName')}>
      <Empty
        icon="link-2"
        title={t('link.unknown.title')}
        message={t('link.unknown.message')}
        action={fallbackAction}
      />
    </Screen>
  );
}

interface LinkedShopProps {
  slug: string;
  /** Offered when the link leads to no shop. */
  fallbackAction: Action;
  children: (shop: ShopProfile) => ReactElement;
}

/** Finds the shop behind a booking link, in the app and on the public site. */
export function LinkedShop({
  slug,
  fallbackAction,
  children,
}: LinkedShopProps): ReactElement {
  const { t } = useTranslation();
  const shop = useLinkedShop(slug);
  if (shop.error?.status === 404)
    return <UnknownLink fallbackAction={fallbackAction} />;
  if (shop.data) return children(shop.data);
  return (
    <Screen title={t('navigation.appName')}>
      <QueryView query={shop}>{children}</QueryView>
    </Screen>
  );
}

interface AppOnlyProps {
  shop: ShopProfile;
  fallbackAction: Action;
}

/** What a link shows while its shop has no Premium. */
export function AppOnly({ shop, fallbackAction }: AppOnlyProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={shop.name}>
      <Empty
        icon="smartphone"
        tone="accent"
        title={t('link.appOnly.title')}
        message={t('link.appOnly.message')}
        action={fallbackAction}
      />
    </Screen>
  );
}
