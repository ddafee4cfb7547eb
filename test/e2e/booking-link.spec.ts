import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addDays, weekdayOf } from '@aprumo/domain/days';
import {
  everyDay,
  invite,
  newPhone,
  openShop,
  setPlan,
  signUp,
} from '../support/builders';
import { TODAY } from '../support/time';
import { service } from './support/booking';
import {
  countFilledFields,
  expect,
  press,
  signIn,
  taps,
} from './support/fixtures';
import { option } from './support/locators';
import { test } from './support/site-fixtures';

// In one worker, so that the site is exported once.
test.describe.configure({ mode: 'default' });

async function bookAsNewCustomer(page, server) {
  await service(page, 'Corte').click();
  await option(page, '10:00').click();
  await press(page, 'Confirmar');
  await signIn(page, server, newPhone(), 'Ana Lima');
  await expect(page.getByText('Horário confirmado!')).toBeVisible();
}

const listShopVisits = async (shop, date) =>
  (await shop.owner.must.get(`${shop.path}/appointments`, { date })).items;

test("acceptance 9: in the app, a premium shop's link opens its Booking directly", async ({
  server,
  open,
}) => {
  const shop = await openShop(server, { premium: true });
  const { url } = await shop.owner.must.get(`${shop.path}/link`);
  const page = await open(url);
  await expect(
    page.getByRole('heading', { name: 'Agendar horário' }),
  ).toBeVisible();
  await expect(page.getByText(shop.name)).toBeVisible();
  await bookAsNewCustomer(page, server);
  expect(await listShopVisits(shop, TODAY)).toMatchObject([
    { time: '10:00', source: 'link' },
  ]);
});

test('a plan that lapses while the link is open blocks Confirm', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server, { premium: true });
  const page = await open(`/b/${shop.slug}?date=${TODAY}&time=11:00`, {
    as: await signUp(server),
  });
  await service(page, 'Corte').click();
  await expect(option(page, '11:00')).toBeChecked();
  await setPlan(server, shop, 'lapsed');
  await press(page, 'Confirmar');
  await expect(page.getByText('Agendamento somente pelo app')).toBeVisible();
  await inspect(page, 'link-lapsed');
  await press(page, 'Ver barbearia');
  await expect(page).toHaveURL(`/barbearias/${shop.id}`);
});

test('acceptance 9: on the production site a new customer books in 5 taps and 3 fields, then reschedules and cancels', async ({
  server,
  site,
  inspect,
}) => {
  const shop = await openShop(server, { premium: true });
  // Production keeps the real time, so the first open day is put safely ahead.
  const day = addDays(shop.today, 3);
  await shop.owner.must.patch(shop.path, {
    hours: everyDay('09:00', '18:00').map((hours) => ({
      ...hours,
      closed: hours.weekday !== weekdayOf(day),
    })),
  });

  const page = await site.open(`/b/${shop.slug}`);
  await expect(
    page.getByRole('heading', { name: 'Agendar horário' }),
  ).toBeVisible();
  await expect(page).toHaveTitle(shop.name);
  await inspect(page, 'site-booking');
  await bookAsNewCustomer(page, site);
  expect(await taps(page)).toBe(5);
  expect(await countFilledFields(page)).toBe(3);
  await inspect(page, 'site-confirmation');
  expect(await listShopVisits(shop, day)).toMatchObject([
    { customerName: 'Ana Lima', time: '10:00', source: 'link' },
  ]);

  await setPlan(server, shop, 'lapsed');
  await page.goto(`/b/${shop.slug}`);
  await expect(page.getByText('Agendamento somente pelo app')).toBeVisible();
  await inspect(page, 'site-lapsed');
  await press(page, 'Meus horários');
  await press(page, 'Remarcar');
  await option(page, '11:00').click();
  await press(page, 'Confirmar');
  await expect(page.getByText(/^Remarcado para .* 11:00$/)).toBeVisible();
  await inspect(page, 'site-visits');
  await press(page, shop.name);
  await expect(page.getByText('11:00 às 11:30')).toBeVisible();
  await inspect(page, 'site-visit');
  await press(page, 'Cancelar');
  await press(page, 'Cancelar agendamento');
  await expect(page.getByText('Cancelado por você')).toBeVisible();
  expect(
    await server.sql('select status, start_minute from appointments'),
  ).toEqual([{ status: 'cancelled', start_minute: 11 * 60 }]);
});

test("the site's booking page keeps its selection across a reload", async ({
  server,
  site,
}) => {
  const shop = await openShop(server, { premium: true });
  const page = await site.open(`/b/${shop.slug}`);
  await service(page, 'Barba').click();
  await option(page, 'Otávio Dono').click();
  await option(page, 'amanhã').click();
  await option(page, '10:00').click();

  await page.reload();
  await expect(service(page, 'Barba')).toBeChecked();
  await expect(option(page, 'Otávio Dono')).toBeChecked();
  await expect(option(page, '10:00')).toBeChecked();
});

test('the booking page loads at most 300 kB of JavaScript, and shows before any font arrives', async ({
  server,
  site,
}) => {
  const shop = await openShop(server, { premium: true });
  const page = await site.open('/health');
  const scripts = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'script') scripts.push(request.sizes());
  });
  let releaseFonts;
  const fontsReleased = new Promise((resolve) => (releaseFonts = resolve));
  await page.route(/\.(woff2|ttf)$/, (route) =>
    fontsReleased.then(() => route.continue()),
  );

  await page.goto(`/b/${shop.slug}`, { waitUntil: 'domcontentloaded' });
  await expect(service(page, 'Corte')).toBeVisible();
  releaseFonts();
  const bytes = (await Promise.all(scripts)).map(
    (size) => size.responseBodySize,
  );
  expect(bytes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(300_000);
  expect(
    await page.evaluate(async () =>
      [...(await document.fonts.ready)]
        .filter(({ family }) => family.includes('Inter'))
        .map(({ display }) => display),
    ),
  ).toEqual(Array(4).fill('swap'));
});

test('the site loads every locale area that its screens use', async ({
  build,
}) => {
  const folder = join(build, 'site/_expo/static/js/web');
  const bundles = await Promise.all(
    (await readdir(folder)).map((name) => readFile(join(folder, name), 'utf8')),
  );
  const areas = await readFile('client/locales/pt-br/index.ts', 'utf8');
  const entry = await readFile('web/index.ts', 'utf8');
  const used = areas
    .match(/(?<={ )\w+/g)
    .filter((area) => new RegExp(`['"\`]${area}\\.[a-z]`).test(bundles.join()));
  expect(used).toContain('booking');
  expect(used.filter((area) => !entry.includes(`{ ${area} }`))).toEqual([]);
});

test('the site shows an invite and the legal pages, and deletes an account', async ({
  server,
  site,
  inspect,
}) => {
  const shop = await openShop(server);
  const { code } = await invite(shop, 'Bruno');
  const customer = await signUp(server);

  const page = await site.open('/health');
  for (const [name, path, expectedText] of [
    ['invite', `/convite/${code}`, `${code.slice(0, 4)}-${code.slice(4)}`],
    ['no-invite', '/convite/22222222', 'Convite não encontrado'],
    ['no-shop', '/b/nenhuma', 'peça um novo link'],
    ['privacy', '/privacidade', 'Seus direitos'],
    ['terms', '/termos', 'Atualizado em'],
    ['home', '/', 'Para barbearias'],
  ]) {
    await page.goto(path);
    await expect(page.getByText(expectedText)).toBeVisible();
    await inspect(page, `site-${name}`);
  }

  await page.getByRole('link', { name: 'Excluir minha conta' }).click();
  await expect(page.getByText('Exclua sua conta do Aprumo')).toBeVisible();
  await inspect(page, 'site-deletion');
  await press(page, 'Entrar para continuar');
  await signIn(page, site, customer.identifier);
  await page.getByLabel(/EXCLUIR/).fill('EXCLUIR');
  await press(page, 'Excluir meus dados');
  await expect(page.getByText('Conta excluída')).toBeVisible();
  expect((await customer.get('/me')).status).toBe(401);
});
