import { signUp } from '../support/builders';
import { expect, test } from './support/fixtures';

const API = /\/api\/|\/health/;

async function rename(page, name) {
  await page.getByRole('button', { name: 'Editar perfil' }).click();
  await page.getByLabel('Seu nome').fill(name);
  await page.getByRole('button', { name: 'Salvar' }).click();
}

/** Leaves the next matching request unanswered until the client's timeout expires. */
async function forceTimeout(page, path, method, sendRequest) {
  let pendingRequest;
  await page.route(path, (route) => {
    if (pendingRequest || route.request().method() !== method)
      return route.fallback();
    pendingRequest = route.request();
  });
  await sendRequest();
  await expect.poll(() => pendingRequest).toBeTruthy();
  await page.clock.fastForward(15_000);
  await expect(page.getByText('O servidor demorou')).toBeVisible();
  return pendingRequest;
}

test('a slow API times out after 15 seconds, and the retry goes through', async ({
  server,
  open,
  inspect,
}) => {
  const page = await open('/conta', { as: await signUp(server) });
  const retry = page.getByRole('button', { name: 'Tentar novamente' });

  const first = await forceTimeout(page, '**/me', 'PATCH', () =>
    rename(page, 'Carlos Souza'),
  );
  await inspect(page, 'timeout-write');
  const second = page.waitForRequest((request) => request.method() === 'PATCH');
  await retry.click();
  await expect(page.getByText('Carlos Souza')).toBeVisible();
  expect((await second).headers()).toMatchObject({
    'idempotency-key': first.headers()['idempotency-key'],
  });

  await forceTimeout(page, '**/notification-settings', 'GET', async () => {
    await page.getByRole('button', { name: 'Notificações' }).click();
    await expect(
      page.getByRole('progressbar', { name: 'Carregando' }),
    ).toBeVisible();
    await inspect(page, 'loading');
  });
  await inspect(page, 'timeout-read');
  await retry.click();
  await expect(page.getByRole('switch', { name: 'Lembretes' })).toBeChecked();
});

test('without the API a restart reads the saved copy, and no write is replayed', async ({
  server,
  open,
  inspect,
}) => {
  const person = await signUp(server, 'Ana Lima');
  const page = await open('/conta', { as: person });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Ana Lima');

  await page.route(API, (route) => route.abort());
  await page.reload();
  const banner = page.getByText(/Dados salvos em 01\/03 às 08:0\d/);
  await expect(banner).toBeVisible();
  await expect(page.getByText('Ana Lima')).toBeVisible();
  await rename(page, 'Ana Souza');
  await expect(page.getByRole('alert')).toHaveText(/Você está offline/);
  await inspect(page, 'offline-write');

  await page.unroute(API);
  await expect(banner).toBeHidden();
  expect((await person.must.get('/me')).name).toBe('Ana Lima');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await expect(page.getByText('Ana Souza')).toBeVisible();
});
