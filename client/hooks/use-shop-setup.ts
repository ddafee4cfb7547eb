import type { ShopProfile } from '@aprumo/domain/api/shops';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './use-api-query';

const SETUP = 'GET /shops/:shopId/setup';

/** The shop's profile as its staff see it, also while it is a draft. */
export function useShopSetup(shopId: string): UseQueryResult<ShopProfile> {
  return useApiQuery(SETUP, { params: { shopId } });
}

/** Keeps what a save answered, so that the next form starts from it. */
export function useSetShopSetup(): (shop: ShopProfile) => void {
  const queries = useQueryClient();
  return (shop) =>
    queries.setQueryData([SETUP, { params: { shopId: shop.id } }], shop);
}
