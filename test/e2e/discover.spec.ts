import { movedBy } from '@aprumo/domain/geo';
import type { Page } from '@playwright/test';
import { everyDay, openShop } from '../support/builders';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

const USER_POSITION = { lat: -3.11, lng: -60.02 };
const SAO_PAULO = 3550308;
const offsetPoint = (eastKm, northKm) =>
  movedBy(USER_POSITION, { eastKm, northKm });

const getShopCards = (page: Page) => button(page, /A partir de/);

test('acceptance 10: with location denied, entering a city lists the shops near it', async ({
  server,
  open,
  inspect,
}) => {
  await openShop(server);
  await openShop(server, { name: 'Barbearia Paulista', cityId: SAO_PAULO });
  const page = await open('/', { permissions: [] });
  await button(page, /Sou cliente/).click();
  await expect(page.getByLabel('Cidade')).toBeVisible();
  await inspect(page, 'discover-start');

  await button(page, /Usar minha localização/).click();
  await expect(page.getByText(/Sem a sua permissão/)).toBeVisible();
  await page.getByLabel('Cidade').fill('manaus - am');
  await expect(button(page, 'Manaus – AM')).toBeVisible();
  await inspect(page, 'discover-denied');
  await button(page, 'Manaus – AM').click();
  await expect(getShopCards(page)).toHaveText([/Navalha São Jorge/]);

  await page.reload();
  await expect(page.getByText('Em Manaus e arredores')).toBeVisible();
  await inspect(page, 'discover-city');

  await button(page, /Alterar/).click();
  await page.getByLabel('Cidade').fill('xapuri');
  await button(page, 'Xapuri – AC').click();
  await expect(
    page.getByText('Ainda não há barbearias por aqui'),
  ).toBeVisible();
  await inspect(page, 'discover-empty');
});

test('nearby shops show by distance, in the list and on the map', async ({
  server,
  open,
  inspect,
}) => {
  const longName =
    'Barbearia e Clube dos Cavalheiros da Antiga Estrada da Ponta Negra, desde 1987';
  await openShop(server, {
    name: longName,
    district: 'Ponta Negra',
    ...offsetPoint(-3, 4),
  });
  await openShop(server, {
    hours: everyDay('06:00', '20:00'),
    ...offsetPoint(0.35, 0),
  });
  await openShop(server, { name: 'Longe Demais', ...offsetPoint(11, 0) });
  await openShop(server, { name: 'Dom Bigode' });
  await openShop(server, { name: 'Dom Pente' });
  const page = await open('/descobrir', {
    permissions: ['geolocation'],
    geolocation: { latitude: USER_POSITION.lat, longitude: USER_POSITION.lng },
  });
  await expect(getShopCards(page)).toHaveText([
    /Navalha São Jorge350\sm · CentroAberto · até 20:00A partir de R\$\s30,00/,
    /Dom \D+CentroFechado · abre às 09:00/,
    /Dom /,
    /5\skm · Ponta Negra/,
  ]);
  await inspect(page, 'discover-nearby');

  await button(page, 'Mapa').click();
  const map = page.getByRole('group', { name: 'Mapa de barbearias' });
  await map.getByRole('button', { name: /^Dom/ }).last().click();
  await expect(page.getByText('Local aproximado')).toBeVisible();
  await expect(getShopCards(page)).toHaveText([/Dom /, /Dom /]);
  await inspect(page, 'discover-map-shared-pin');

  await map.click({ position: { x: 20, y: 20 } });
  await expect(getShopCards(page)).toHaveCount(0);
  await button(page, 'Lista').click();
  await button(page, 'Mapa').click();
  await map.getByRole('button', { name: longName }).click();
  await expect(getShopCards(page)).toHaveCount(1);
  await inspect(page, 'discover-map');

  await getShopCards(page).click();
  await expect(page.getByRole('heading', { name: longName })).toBeVisible();
  await inspect(page, 'shop-profile-no-photos');
});

test('a name is searched as it is typed, and a failed search can be retried', async ({
  server,
  open,
  inspect,
}) => {
  await openShop(server);
  const page = await open('/descobrir');
  const search = page.getByRole('searchbox');
  await search.fill('tesoura');
  await expect(page.getByText(/Nenhuma com o nome “tesoura”/)).toBeVisible();

  await page.route(
    /\/shops\?/,
    (route) =>
      route.fulfill({
        status: 429,
        json: { error: { code: 'too_many_requests' } },
      }),
    { times: 1 },
  );
  await search.fill('sao jorje');
  await expect(page.getByText('Não foi possível carregar')).toBeVisible();
  await inspect(page, 'discover-error');
  await button(page, 'Tentar novamente').click();
  await expect(getShopCards(page)).toHaveText([
    /Navalha São JorgeCentro · Manaus – AM/,
  ]);
  await inspect(page, 'discover-search');

  await button(page, 'Limpar').click();
  await expect(page.getByLabel('Cidade')).toBeVisible();
  await expect(getShopCards(page)).toHaveCount(0);
});
