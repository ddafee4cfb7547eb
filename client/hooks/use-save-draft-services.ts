import type { ServiceTerms } from '@aprumo/domain/typed/service';
import { useApi } from './use-api';
import { useWrite, type Write } from './use-api-mutation';
import { useSetShopSetup } from './use-shop-setup';

const SETUP_CALL = 'GET /shops/:shopId/setup';

/**
 * Makes a draft shop's active services equal to the given list. Services are
 * matched by index against a fresh read, so a retry creates no duplicates.
 */
export function useSaveDraftServices(
  shopId: string,
  onSuccess: () => void,
): Write<void, ServiceTerms[]> {
  const api = useApi();
  const setShop = useSetShopSetup();
  const params = { shopId };

  return useWrite(
    async (services: ServiceTerms[]) => {
      const storedServices = (await api.call(SETUP_CALL, { params })).services;
      for (const [index, { id }] of storedServices.entries()) {
        await api.call('PATCH /shops/:shopId/services/:serviceId', {
          params: { shopId, serviceId: id },
          body: services[index] ?? { archived: true },
        });
      }
      for (const body of services.slice(storedServices.length))
        await api.call('POST /shops/:shopId/services', { params, body });
      setShop(await api.call(SETUP_CALL, { params }));
    },
    { onSuccess },
  );
}
