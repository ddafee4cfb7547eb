import { newPhone, signUp } from '../support/builders';
import { expectSheetClosed } from './support/agenda';
import { expect, press, signIn, test } from './support/fixtures';

test('acceptance 1: a new owner completes the wizard, and a customer finds the shop by name', async ({
  server,
  open,
  inspect,
}) => {
  const page = await open('/', {
    geolocation: { latitude: -3.13, longitude: -60.02 },
    permissions: ['geolocation'],
  });
  await press(page, 'Tenho uma barbearia');
  await signIn(page, server, newPhone(), 'Rui Alves');

  await page.getByLabel('Nome da barbearia').fill('Navalha São Jorge');
  await inspect(page, 'wizard-name');
  await page.keyboard.press('Enter');

  await page.getByLabel('Cidade').fill('manaus');
  await press(page, 'Manaus – AM');
  await page.getByLabel('Rua e número').fill('Av. Eduardo Ribeiro, 520');
  await page.getByLabel('Bairro').fill('Centro');
  await press(page, 'Usar minha localização');
  await expect(page.getByText('Ponto marcado')).toBeVisible();
  await inspect(page, 'wizard-address');
  await press(page, 'Próximo');

  await expect(page.getByLabel('Telefone ou WhatsApp')).toBeFocused();
  await inspect(page, 'wizard-phone');
  await press(page, 'Usar o meu');
  await press(page, 'Próximo');

  await expect(
    page.getByRole('button', { name: 'Domingo Fechado' }),
  ).toBeVisible();
  await inspect(page, 'wizard-hours');
  await press(page, 'Próximo');

  await expect(
    page.getByRole('switch', { name: 'Eu também atendo' }),
  ).toBeChecked();
  await inspect(page, 'wizard-services');
  await press(page, 'Publicar barbearia');
  await expect(page.getByRole('tab', { name: 'Equipe' })).toBeVisible();

  const { items } = await server.guest.must.get('/shops', {
    lat: -3.13,
    lng: -60.02,
  });
  expect(await server.guest.must.get(`/shops/${items[0].id}`)).toMatchObject({
    lat: -3.13,
    pinExact: true,
    timezone: 'America/Manaus',
    barbers: [{ displayName: 'Rui Alves' }],
  });

  const customer = await open('/');
  await press(customer, 'Sou cliente');
  await customer.getByRole('searchbox').fill('sao jorge');
  await expect(
    customer.getByRole('button', { name: 'Navalha São Jorge' }),
  ).toContainText('R$ 30,00');
});

test('the wizard validates each step, and resumes from its draft on another phone or after a reload', async ({
  server,
  open,
  inspect,
}) => {
  const owner = await signUp(server, 'Rui Alves');
  const firstPage = await open('/nova-barbearia', { as: owner });
  await press(firstPage, 'Próximo');
  await expect(firstPage.getByText('Preencha este campo.')).toBeVisible();
  await firstPage.getByLabel('Nome da barbearia').fill('Toca do Leão');
  await press(firstPage, 'Próximo');

  await firstPage.getByLabel('Rua e número').fill('Rua Augusta, 100');
  await firstPage.getByLabel('Cidade').fill('sao pau');
  await press(firstPage, 'Próximo');
  await expect(firstPage.getByText('escolha a cidade na lista')).toBeVisible();
  await expect(firstPage.getByText('São Paulo – SP')).toBeVisible();
  await inspect(firstPage, 'wizard-city');
  await press(firstPage, 'São Paulo – SP');
  await press(firstPage, 'Usar minha localização');
  await expect(
    firstPage.getByText(/Sem a sua permissão|bloqueada/),
  ).toBeVisible();
  await inspect(firstPage, 'wizard-no-location');
  await press(firstPage, 'Marcar no mapa');
  await firstPage.getByRole('group', { name: 'Mapa da barbearia' }).click();
  await inspect(firstPage, 'wizard-map');
  await press(firstPage, 'Usar este ponto');
  await press(firstPage, 'Próximo');
  await expect(firstPage.getByText('Etapa 3 de 5')).toBeVisible();

  const page = await open('/', { as: owner });
  const phone = page.getByLabel('Telefone ou WhatsApp');
  await phone.fill('98765-4321');
  await press(page, 'Próximo');
  await expect(page.getByText('Falta o DDD')).toBeVisible();
  await press(page, 'Voltar');
  await press(page, 'Descartar');
  await expect(page.getByRole('textbox', { name: 'Cidade' })).toHaveValue(
    'São Paulo – SP',
  );
  await press(page, 'Próximo');
  await phone.fill('11 98765-4321');
  await press(page, 'Próximo');

  await press(page, 'Segunda');
  await page.getByLabel('Abre às').fill('830');
  await page.getByLabel('Fecha às').fill('6');
  await page.getByRole('switch', { name: 'Intervalo' }).click();
  await page.getByRole('checkbox', { name: 'Terça' }).click();
  await press(page, 'Aplicar');
  await expect(page.getByText('depois da abertura')).toBeVisible();
  await inspect(page, 'day-hours');
  await page.getByLabel('Fecha às').fill('18h');
  await press(page, 'Aplicar');
  await press(page, 'Próximo');

  await press(page, 'Corte e barba');
  await press(page, 'Remover serviço');
  await expectSheetClosed(page);
  await press(page, 'Corte');
  await page.getByLabel('Preço').fill('45,5');
  await press(page, 'Salvar');
  await expectSheetClosed(page);
  await page.reload();
  await page.getByRole('switch', { name: 'Eu também atendo' }).click();
  await press(page, 'Publicar barbearia');
  await expect(page.getByRole('tab', { name: 'Equipe' })).toBeVisible();

  const { ownedShop } = await owner.must.get('/me');
  const shop = await server.guest.must.get(`/shops/${ownedShop.id}`);
  const expectedHours = {
    opens: '08:30',
    closes: '18:00',
    breakStarts: '12:00',
    breakEnds: '13:00',
  };
  expect(shop).toMatchObject({
    pinExact: true,
    phone: '+5511987654321',
    barbers: [],
    services: [{ name: 'Corte', priceCents: 4550 }, { name: 'Barba' }],
  });
  expect(shop.hours.slice(0, 3)).toMatchObject([
    expectedHours,
    expectedHours,
    { opens: '09:00' },
  ]);
  const { items: allServices } = await owner.must.get(
    `/shops/${shop.id}/services`,
  );
  const archivedNames = allServices
    .filter(({ archived }) => archived)
    .map(({ name }) => name);
  expect(archivedNames).toEqual([]);
});
