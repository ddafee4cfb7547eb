import { fileURLToPath } from 'node:url';
import { publicSite } from '@aprumo/server/site/site';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { book, openShop, setPlan, signUp } from '../support/builders';
import { outcome } from '../support/client';

const settings = {
  appId: 'br.com.aprumo.app',
  operator: 'Prumo & Cia Ltda.',
  contactEmail: 'dados@aprumo.example',
  appleTeamId: 'TEAM123456',
  appleAppId: 6400000000,
  androidFingerprints: ['14:6D'],
};
const templates = fileURLToPath(new URL('../../web/public', import.meta.url));
const server = await serverForFile({
  pages: (app, runtime) => app.use(publicSite(runtime, settings, templates)),
});

const visit = (path, headers = {}) =>
  fetch(server.url + path, {
    redirect: 'manual',
    headers: { Accept: 'text/html', ...headers },
  });
const html = async (path) => (await visit(path)).text();

test('a link outlives a new name, and survives capitals and a full stop', async () => {
  const shop = await openShop(server, { name: 'Corte Fino', premium: true });
  await shop.owner.must.patch(shop.path, { name: 'Outro Nome' });
  expect(await shop.owner.must.get(`${shop.path}/link`)).toEqual({
    url: `${server.url}/b/corte-fino`,
  });
  expect(await server.guest.must.get('/links/Corte-Fino.')).toMatchObject({
    id: shop.id,
    tier: 'premium',
  });
});

test("a lapsed shop's link books nothing, though the app still does", async () => {
  const shop = await openShop(server, { premium: true });
  const customer = await signUp(server);
  await setPlan(server, shop, 'lapsed');
  expect(await server.guest.must.get(`/links/${shop.slug}`)).toMatchObject({
    tier: 'free',
  });
  expect(outcome(await book(customer, shop, '10:00', { source: 'link' }))).toBe(
    '403 premium_required',
  );
  expect(outcome(await book(customer, shop, '10:00'))).toBe('200');
});

test("a link previews with the shop's cover, and its name as plain text", async () => {
  const shop = await openShop(server, { name: 'Zé "$&" <b>{{url}}' });
  const [{ cover }] = await server.sql(
    'update shops set cover_file_id = gen_random_uuid() where id = $1 returning cover_file_id as cover',
    [shop.id],
  );
  const page = await html(`/b/${shop.slug}`);
  expect(page).toContain(
    '"og:title" content="Zé &quot;$&amp;&quot; &lt;b&gt;{{url}}"',
  );
  expect(page).toContain(
    `"og:image" content="${server.url}/photos/${cover}-large.jpg"`,
  );
  expect(page).not.toContain('<b>');
});

test.each([
  ['/', 200, 'text/html'],
  ['/convite/ABCD2345', 200, 'text/html'],
  ['/excluir-conta', 200, 'text/html'],
  ['/static/icon.png', 200, 'image/png'],
  ['/b/nobody', 404, 'text/html'],
  ['/b/%00', 404, 'text/html'],
  ['/index.html', 404, 'text/html'],
  ['/b/%E0', 400, 'application/json'],
  ['/api/v1/nothing', 404, 'application/json'],
])('%s answers %i as %s', async (path, status, type) => {
  const response = await visit(path);
  expect(response.status).toBe(status);
  expect(response.headers.get('Content-Type')).toContain(type);
});

test.each(['/privacidade', '/termos'])(
  '%s names the operator and the contact',
  async (path) => {
    const page = await html(path);
    expect(page).toContain('Prumo &amp; Cia Ltda.');
    expect(page).toContain('mailto:dados@aprumo.example');
    expect(page).not.toContain('{{');
  },
);

test('both platforms are told that the app opens our links', async () => {
  const read = async (name) => (await visit(`/.well-known/${name}`)).json();
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    {
      appIDs: ['TEAM123456.br.com.aprumo.app'],
      components: [{ '/': '/b/*' }, { '/': '/convite/*' }],
    },
  ]);
  expect(await read('assetlinks.json')).toMatchObject([
    {
      target: {
        package_name: 'br.com.aprumo.app',
        sha256_cert_fingerprints: ['14:6D'],
      },
    },
  ]);
});

test.each([
  ['iPhone', 'https://apps.apple.com/br/app/id6400000000'],
  [
    'Android',
    'https://play.google.com/store/apps/details?id=br.com.aprumo.app',
  ],
])('/app sends an %s to its store', async (phone, store) => {
  const { headers } = await visit('/app', {
    'User-Agent': `Mozilla/5.0 (${phone})`,
  });
  expect(headers.get('Location')).toBe(store);
});
