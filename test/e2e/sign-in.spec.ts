import { hireBarber, openShop } from '../support/builders';
import { enterCode, expect, signIn, taps, test } from './support/fixtures';

test('a new account signs in by e-mail, and gives its name and phone once', async ({
  server,
  open,
  inspect,
}) => {
  const page = await open('/');
  await expect(page.getByText('Tenho uma barbearia')).toBeInViewport();
  await inspect(page, 'welcome');
  await page.getByRole('button', { name: 'Entrar' }).click();

  const send = page.getByRole('button', { name: 'Enviar código' });
  await page.getByLabel('Celular ou e-mail').fill('99100-2030');
  await send.click();
  await expect(page.getByRole('alert')).toContainText('Falta o DDD');
  await inspect(page, 'sign-in');

  await page.getByLabel('Celular ou e-mail').fill(' Ana@Example.com ');
  await send.click();
  await expect(
    page.getByRole('button', { name: /Reenviar em/ }),
  ).toBeDisabled();
  await page.clock.fastForward(31_000);
  await page.getByRole('button', { name: 'Reenviar código' }).click();
  await expect(page.getByRole('status')).toContainText('novo código');
  await page.clock.fastForward(5000);
  await page.getByLabel('Código').fill('000 000');
  await expect(page.getByRole('alert')).toContainText('Código incorreto');
  await inspect(page, 'sign-in-code');
  await enterCode(page, server, 'ana@example.com');

  await page.getByLabel('Seu nome').fill('Ana Lima');
  await page.getByLabel('Celular').fill('092 99100.2030');
  await inspect(page, 'sign-in-name');
  await page.getByRole('button', { name: 'Continuar' }).click();
  await expect(page.getByRole('tab', { name: 'Descobrir' })).toBeVisible();
  expect(await server.sql('select name, phone, email from users')).toEqual([
    { name: 'Ana Lima', phone: '+5592991002030', email: 'ana@example.com' },
  ]);

  const again = await open('/agendamentos');
  await expect(again.getByText('Entre na sua conta')).toBeVisible();
  await inspect(again, 'guest-tab');
  await again.getByRole('button', { name: 'Entrar' }).click();
  await inspect(again, 'sign-in-sheet');
  await signIn(again, server, 'ana@example.com');
  await expect(again.getByText('Entre na sua conta')).toBeHidden();
  await expect(again.getByRole('dialog')).toBeHidden();
  expect(await taps(again)).toBe(2);
});

test('a link and a lapsed sign-in both carry on where they were', async ({
  server,
  open,
  inspect,
}) => {
  const { owner } = await openShop(server);
  const page = await open('/loja/mais');
  const selected = page.getByRole('tab', { selected: true });
  await signIn(page, server, owner.identifier);
  await expect(selected).toHaveAccessibleName('Mais');

  await page.getByRole('tab', { name: 'Equipe' }).click();
  await expect(page).toHaveURL('/loja/equipe');
  await page.goBack();
  await expect(selected).toHaveAccessibleName('Mais');

  await server.sql('delete from sessions');
  await page.reload();
  await expect(page.getByText('Sua sessão terminou')).toBeVisible();
  await inspect(page, 'sign-in-lapsed');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    owner.name,
  );
  expect(await page.evaluate('recordings.pushCalls')).toContainEqual({
    call: 'clear',
  });
  await signIn(page, server, owner.identifier);
  await expect(selected).toHaveAccessibleName('Mais');
});

test('a server without SMS offers e-mail alone, and says so', async ({
  server,
  open,
  inspect,
}) => {
  const { adapters } = server.runtime;
  const { sms } = adapters;
  adapters.sms = null;
  try {
    const page = await open('/entrar');
    await expect(page.getByText('somente por e-mail')).toBeVisible();
    await page.getByLabel('E-mail', { exact: true }).fill('92 99100-2030');
    await page.getByRole('button', { name: 'Enviar código' }).click();
    await expect(page.getByRole('alert')).toContainText('Use um e-mail');
    await inspect(page, 'sign-in-email-only');
  } finally {
    adapters.sms = sms;
  }
});

test('each account opens in its own portal, and in no other', async ({
  server,
  open,
}) => {
  const shop = await openShop(server);
  const barber = await hireBarber(server, shop);
  await expect(await open('/', { as: shop.owner })).toHaveURL('/loja');
  await expect(await open('/loja/plano', { as: barber })).toHaveURL(
    '/barbeiro',
  );
});
