import type { ShopProfile } from '@aprumo/domain/api/shops';
import type { Context, UserContext } from '@aprumo/server/context';
import { act, addPerson, samplePhone } from './acting';
import { getHireHours, sixDayHours } from './hours';
import {
  interior,
  paint,
  palettes,
  storefront,
  tools,
} from './pictures/scenes';
import { menu, type SampleShop } from './shops';

export interface OpenedShop {
  profile: ShopProfile;
  owner: UserContext;
}

const nearestFiveReais = (reais: number): number => Math.round(reais / 5) * 500;

async function addServicesAndPhotos(
  owner: UserContext,
  shopId: string,
  sample: SampleShop,
): Promise<void> {
  const palette = sample.look && palettes[sample.look];
  for (const { share, scene, ...service } of menu) {
    const body = {
      ...service,
      priceCents: nearestFiveReais(sample.haircut * share),
    };
    const { id } = await act(
      owner,
      'POST /shops/:shopId/services',
      { shopId },
      { body },
    );
    if (!palette || !scene) continue;
    await act(
      owner,
      'PUT /shops/:shopId/services/:serviceId/photo',
      { shopId, serviceId: id },
      { bytes: await paint(scene, palette) },
    );
  }
  if (!palette) return;
  // The first photo is the cover: vary it along a list.
  const gallery =
    sample.name.length % 2 ? [interior, storefront] : [storefront, interior];
  for (const scene of [...gallery, tools]) {
    await act(
      owner,
      'POST /shops/:shopId/photos',
      { shopId },
      { bytes: await paint(scene, palette) },
    );
  }
}

export async function openShop(
  ctx: Context,
  sample: SampleShop,
): Promise<OpenedShop> {
  const [ownerPerson, ...hires] = sample.team;
  const [lat, lng] = sample.pin;
  const hours = sample.hours ?? sixDayHours;
  const owner = await addPerson(ctx, ownerPerson);
  const { id: shopId } = await act(
    owner,
    'POST /shops',
    {},
    { body: { ...sample, lat, lng, phone: samplePhone(), hours } },
  );
  await addServicesAndPhotos(owner, shopId, sample);
  await act(
    owner,
    'POST /shops/:shopId/publish',
    { shopId },
    { body: { ownerIsBarber: true } },
  );

  for (const [index, hire] of hires.entries()) {
    const { code, barberId } = await act(
      owner,
      'POST /shops/:shopId/invites',
      { shopId },
      { body: { displayName: hire.name } },
    );
    await act(await addPerson(ctx, hire), 'POST /invites/:code/accept', {
      code,
    });
    await act(
      owner,
      'PATCH /shops/:shopId/barbers/:barberId',
      { shopId, barberId },
      { body: { hours: getHireHours(hours, index) } },
    );
  }
  return {
    owner,
    profile: await act(owner, 'GET /shops/:shopId/setup', { shopId }),
  };
}
