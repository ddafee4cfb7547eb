import type { ShopProfile } from '@aprumo/domain/api/shops';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './use-api';

/** The shop behind a booking link. Booking then opens with no further wait. */
export function useLinkedShop(slug: string): UseQueryResult<ShopProfile> {
  const api = useApi();
  const input = { params: { slug } };
  return useQuery({
    queryKey: ['GET /links/:slug', input],
    async queryFn({ client, signal }) {
      const shop = await api.call('GET /links/:slug', input, { signal });
      client.setQueryData(
        ['GET /shops/:shopId', { params: { shopId: shop.id } }],
        shop,
      );
      return shop;
    },
  });
}
