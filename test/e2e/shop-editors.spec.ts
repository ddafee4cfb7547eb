import sharp from 'sharp';
import { openShop, walkIn } from '../support/builders';
import { jpeg, picture, served } from '../support/pictures';
import { TOMORROW } from '../support/time';
import { expect, press, test } from './support/fixtures';
import { shown } from './support/locators';

const LONG_NAME =
  'Barbearia Navalha de Ouro do Seu Joaquim e Filhos, Tradição Desde Mil Novecentos';

const photoFile = (buffer) => ({
  name: 'foto.jpg',
  mimeType: 'image/jpeg',
  buffer,
});

async function choose(page, button, ...buffers) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, button);
  await (await chooser).setFiles(buffers.map(photoFile));
}

/** Over 8 MB, stored on its side as cameras do. Upright, its top is red. */
async function cameraPhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const red = await picture(500, 2400, 'red').png().toBuffer();
  return sharp({
    create: {
      width: 3200,
      height: 2400,
      channels: 3,
      background: 'gray',
      noise,
    },
  })
    .composite([{ input: red, gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100 })
    .toBuffer();
}

test('the owner edits the profile, and is told of the visits that hours and closures affect', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  await walkIn(shop.owner.must, shop, '12:00');
  await walkIn(shop.owner.must, shop, '10:00', { day: TOMORROW });
  await walkIn(shop.owner.must, shop, '11:00', { day: TOMORROW });
  const page = await open('/loja/perfil', { as: shop.owner });
  const dialog = page.getByRole('alertdialog');

  await press(page, 'Nome e contato');
  await page.getByLabel('Nome da barbearia').fill(LONG_NAME);
  await page.getByLabel('Descrição').fill('Toalha quente e café.');
  await press(page, 'Voltar');
  await press(dialog, 'Continuar editando');
  await inspect(page, 'shop-details');
  await press(page, 'Salvar');
  await expect(
    page.getByRole('button', { name: 'Falta marcar o ponto' }),
  ).toBeVisible();
  await expect(shown(page, LONG_NAME)).toBeVisible();
  await inspect(page, 'shop-editor');

  await press(page, 'Endereço');
  await press(page, 'Marcar no mapa');
  await page.getByRole('group', { name: 'Mapa da barbearia' }).click();
  await press(page, 'Usar este ponto');
  await inspect(page, 'shop-address');
  await press(page, 'Salvar');

  await press(page, 'Horários');
  await press(page, 'Segunda');
  await page.getByRole('switch', { name: 'Intervalo' }).click();
  await press(page, 'Aplicar');
  await inspect(page, 'shop-hours');
  await page.getByRole('radio', { name: 'Horário de Brasília' }).click();
  await press(page, 'Salvar');
  await expect(dialog).toContainText('1 agendamento será afetado');
  await press(dialog, 'Salvar mesmo assim');

  await press(page, 'Feriados e fechamentos');
  await press(page, 'Fechar: Sexta-feira Santa');
  await press(page, 'Fechar um dia ou período');
  await page.getByLabel('Último dia').fill('2027-03-04');
  await page.getByLabel('Motivo').fill('Reforma');
  await inspect(page, 'closure-form');
  await press(page, 'Salvar fechamento');
  await expect(dialog).toContainText('2 agendamentos serão afetados');
  await press(dialog, 'Salvar mesmo assim');
  await expect(page.getByText('2 a 4 de março de 2027')).toBeVisible();
  await expect(shown(page, '3 agendamentos para remanejar')).toBeVisible();
  await inspect(page, 'shop-closures');
  await press(page, 'Reabrir: 2 a 4 de março');
  await expect(page.getByText('Reforma')).toBeHidden();

  expect(await server.guest.must.get(shop.path)).toMatchObject({
    name: LONG_NAME,
    slug: shop.slug,
    description: 'Toalha quente e café.',
    pinExact: true,
    timezone: 'America/Sao_Paulo',
    closures: [{ date: '2027-03-26', reason: 'Sexta-feira Santa' }],
  });
});

test('a service is added once though its photo fails at first, then archived and restored', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server, {
    services: [{ name: LONG_NAME, priceCents: 1_000_000, durationMin: 480 }],
  });
  const page = await open('/loja/servicos', { as: shop.owner });

  await press(page, 'Novo serviço');
  await page.getByLabel('Nome do serviço').fill('Platinado');
  await page.getByLabel('Preço').fill('12.000');
  await page.getByLabel('Duração').fill('1h30');
  await press(page, 'Salvar');
  await expect(page.getByText('O valor máximo é R$ 10.000,00.')).toBeVisible();
  await page.getByLabel('Preço').fill('120');
  await choose(page, 'Escolher foto', await jpeg('peru'));
  await expect(page.getByRole('button', { name: 'Trocar foto' })).toBeEnabled();
  await page.route('**/photo', (route) => route.abort(), { times: 1 });
  await press(page, 'Salvar');
  await expect(page.getByRole('dialog')).toContainText('Você está offline');
  await inspect(page, 'service-form');
  await press(page, 'Salvar');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Platinado' })).toContainText(
    'R$ 120,00',
  );
  await inspect(page, 'services');

  await press(page, 'Platinado');
  await press(page, 'Arquivar serviço');
  await press(page.getByRole('alertdialog'), 'Arquivar');
  await page.getByRole('tab', { name: 'Arquivados (1)' }).click();
  await inspect(page, 'services-archived');
  await press(page, 'Restaurar Platinado');
  await expect(page.getByRole('button', { name: /^Platinado/ })).toBeVisible();

  expect((await server.guest.must.get(shop.path)).services).toMatchObject([
    { name: LONG_NAME },
    {
      name: 'Platinado',
      durationMin: 90,
      photo: { smallUrl: expect.any(String) },
    },
  ]);
});

test('the gallery takes a sideways 8 MB photo after a retry, and refuses a non-image and a 13th', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const profile = () => server.guest.must.get(shop.path);
  const page = await open('/loja/perfil/fotos', { as: shop.owner });
  await expect(page.getByText('Mostre o seu espaço')).toBeVisible();
  await inspect(page, 'gallery-empty');

  await choose(page, 'Adicionar fotos', Buffer.from('not a photo'));
  await expect(page.getByRole('alert')).toContainText('não é uma foto');

  const large = await cameraPhoto();
  expect(large.length).toBeGreaterThan(8 * 1024 * 1024);
  await page.route('**/shops/*/photos', (route) => route.abort(), { times: 1 });
  await choose(page, 'Adicionar fotos', await jpeg(), large);
  await expect(page.getByText('2 fotos não foram enviadas')).toBeVisible();
  await inspect(page, 'gallery-failed');
  await press(page.getByRole('alert'), 'Tentar novamente');
  await expect(page.getByText('2 de 12')).toBeVisible();

  await press(page, 'Foto 2');
  await inspect(page, 'gallery-photo');
  await press(page, 'Mover para antes');
  await expect(page.getByText('Posição 1 de 2')).toBeVisible();
  await press(page, 'Mover para depois');
  await press(page, 'Usar como capa');
  await expect(page.getByRole('dialog')).toBeHidden();
  const cover = await served(server, (await profile()).cover.largeUrl);
  expect(await cover.metadata()).toMatchObject({ width: 1050, height: 1400 });
  const [red, green] = await cover
    .extract({ left: 1000, top: 50, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red - green).toBeGreaterThan(200);

  const more = await jpeg('peru');
  for (let sent = 0; sent < 9; sent++)
    await shop.owner.must.post(`${shop.path}/photos`, more);
  await choose(page, 'Adicionar fotos', more);
  await expect(page.getByText('12 de 12')).toBeVisible();
  await press(page, 'Adicionar fotos');
  await expect(page.getByRole('alert')).toContainText('até 12 fotos');
  await inspect(page, 'gallery-full');

  await press(page, 'Foto de capa');
  await press(page, 'Remover foto');
  await press(page.getByRole('alertdialog'), 'Remover');
  await expect(page.getByText('11 de 12')).toBeVisible();
});
