import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { ReactElement } from 'react';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { useShopSetup } from '../../../hooks/use-shop-setup';

interface WithShopProps {
  shopId: string;
  title: string;
  children: (shop: ShopProfile) => ReactElement;
}

/** For a whole screen that starts from the shop's profile; until then, a plain one. */
export function WithShop({
  shopId,
  title,
  children,
}: WithShopProps): ReactElement {
  const setup = useShopSetup(shopId);
  if (setup.data) return children(setup.data);
  return (
    <Screen title={title}>
      <QueryView query={setup}>{() => null}</QueryView>
    </Screen>
  );
}
