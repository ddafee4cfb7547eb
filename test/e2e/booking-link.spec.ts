import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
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
import { loopbackCertificate } from '../support/certificates';
import { startSmpp, startSmtp } from '../support/message-servers';
import { buildProduction, startProduction } from '../support/production';
import { TODAY } from '../support/time';
import { exportSite } from './support/export-app';
import { test as base, expect, press, signIn, taps } from './support/fixtures';

const test = base.extend({
  build: [
    async ({}, use) => {
      const build = await buildProduction();
      const { cert, key } = loopbackCertificate();
      await writeFile(join(build, 'tls.pem'), cert + key);
      await cp(exportSite(), join(build, 'site'), { recursive: true });
      await use(build);
      await rm(build, { recursive: true });
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  /** The production server over TLS, on the database that `server` fills. */
  async site({ build, server, open }, use) {
    server.clock.hold(null);
    const [smtp, smpp] = await Promise.all([startSmtp(), startSmpp()]);
    const production = await startProduction(build, {
      DATABASE_URL: server.databaseUrl,
      TLS_PROXY: '',
      TLS_CERT_FILE: 'tls.pem',
      TLS_KEY_FILE: 'tls.pem',
      SMTP_URL: smtp.url,
      SMPP_URL: smpp.url,
      SMS_FROM: 'Aprumo',
    });
    await use({
      open: (path) => open(production.url + path, { ignoreHTTPSErrors: true }),
      outbox: {
        read: (phone) =>
          smpp.received
            .filter((pdu) => `+${pdu.destination_addr}` === phone)
            .map((pdu) => ({ text: pdu.short_message.message }))
            .reverse(),
      },
    });
    await production.stop();
    smtp.stop();
    smpp.stop();
  },
});

// In one worker, so that the site is exported once.
test.describe.configure({ mode: 'default' });

async function chooseCut(page, time) {
  await page.getByRole('checkbox', { name: /Corte/ }).click();
  await page.getByRole('radio', { name: time }).click();
}

async function bookAsNewCustomer(page, codes) {
  await chooseCut(page, '10:00');
  await press(page, 'Confirmar');
  await signIn(page, codes, newPhone(), 'Ana Lima');
  await expect(page.getByText('Horário confirmado!')).toBeVisible();
}

const agendaOf = async (shop, date) =>
  (await shop.owner.must.get(`${shop.path}/appointments`, { date })).items;

test("acceptance 9: in the app, a premium shop's link opens its Booking directly", async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server, { premium: true });
  const { url } = await shop.owner.must.get(`${shop.path}/link`);
  const page = await open(url);
  await expect(
    page.getByRole('heading', { name: 'Agendar horário' }),
  ).toBeVisible();
  await expect(page.getByText(shop.name)).toBeVisible();
  await bookAsNewCustomer(page, server);
  expect(await agendaOf(shop, TODAY)).toMatchObject([
    { time: '10:00', source: 'link' },
  ]);

  // The plan lapses while the link is open.
  await page.goto(url);
  await chooseCut(page, '11:00');
  await setPlan(server, shop, 'lapsed');
  await press(page, 'Confirmar');
  await expect(page.getByText('Agendamento somente pelo app')).toBeVisible();
  await inspect(page, 'link-lapsed');
  await press(page, 'Ver barbearia');
  await expect(page).toHaveURL(`/barbearias/${shop.id}`);
});

test('acceptance 9: on the production site a new customer books in 5 taps, and later moves and cancels', async ({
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
  await inspect(page, 'site-confirmation');
  expect(await agendaOf(shop, day)).toMatchObject([
    { customerName: 'Ana Lima', time: '10:00', source: 'link' },
  ]);

  await setPlan(server, shop, 'lapsed');
  await page.goto(`/b/${shop.slug}`);
  await expect(page.getByText('Agendamento somente pelo app')).toBeVisible();
  await inspect(page, 'site-lapsed');
  await press(page, 'Meus horários');
  await press(page, 'Remarcar');
  await page.getByRole('radio', { name: '11:00' }).click();
  await press(page, 'Confirmar');
  await expect(page.getByText(/^Remarcado para .* 11:00$/)).toBeVisible();
  await inspect(page, 'site-visits');
  await press(page, 'Cancelar');
  await press(page, 'Cancelar agendamento');
  await expect(page.getByText('Nenhum agendamento ainda')).toBeVisible();
  expect(
    await server.sql('select status, start_minute from appointments'),
  ).toEqual([{ status: 'cancelled', start_minute: 11 * 60 }]);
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
  let sendFonts;
  const held = new Promise((resolve) => (sendFonts = resolve));
  await page.route(/\.(woff2|ttf)$/, (route) =>
    held.then(() => route.continue()),
  );

  await page.goto(`/b/${shop.slug}`, { waitUntil: 'domcontentloaded' });
  await expect(page.getByRole('checkbox', { name: /Corte/ })).toBeVisible();
  sendFonts();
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
  for (const [name, path, words] of [
    ['invite', `/convite/${code}`, `${code.slice(0, 4)}-${code.slice(4)}`],
    ['no-invite', '/convite/22222222', 'Convite não encontrado'],
    ['no-shop', '/b/nenhuma', 'peça um novo link'],
    ['privacy', '/privacidade', 'Seus direitos'],
    ['home', '/', 'Para barbearias'],
  ]) {
    await page.goto(path);
    await expect(page.getByText(words)).toBeVisible();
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
