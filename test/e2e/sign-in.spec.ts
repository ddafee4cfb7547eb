import { hireBarber, newPhone, openShop, signUp } from '../support/builders';
import { enterCode, expect, signIn, taps, test } from './support/fixtures';
import { button } from './support/locators';

test('a new account signs in by e-mail, and gives its name and phone once', async ({
  server,
  open,
  inspect,
}) => {
  const page = await open('/');
  await expect(page.getByText('Tenho uma barbearia')).toBeInViewport();
  await inspect(page, 'welcome');
  await button(page, 'Entrar').click();

  const sendButton = button(page, 'Enviar código');
  await page.getByLabel('Celular ou e-mail').fill('99100-2030');
  await sendButton.click();
  await expect(page.getByRole('alert')).toContainText('Falta o DDD');
  await inspect(page, 'sign-in');

  await page.getByLabel('Celular ou e-mail').fill(' Ana@Example.com ');
  await sendButton.click();
  await expect(button(page, /Reenviar em/)).toBeDisabled();
  await page.clock.fastForward(31_000);
  await button(page, 'Reenviar código').click();
  await expect(page.getByRole('status')).toContainText('novo código');
  await page.clock.fastForward(5000);
  await page.getByLabel('Código').fill('000 000');
  await expect(page.getByRole('alert')).toContainText('Código incorreto');
  await inspect(page, 'sign-in-code');
  await enterCode(page, server, 'ana@example.com');

  await page.getByLabel('Seu nome').fill('Ana Lima');
  await page.getByLabel('Celular').fill('092 99100.2030');
  await inspect(page, 'sign-in-name');
  await button(page, 'Continuar').click();
  await expect(page.getByRole('tab', { name: 'Descobrir' })).toBeVisible();
  expect(await server.sql('select name, phone, email from users')).toEqual([
    { name: 'Ana Lima', phone: '+5592991002030', email: 'ana@example.com' },
  ]);
});

test('an existing account signs in from a guest tab in 2 taps', async ({
  server,
  open,
  inspect,
}) => {
  await signUp(server, 'Ana Lima', 'ana@example.com');
  const page = await open('/agendamentos');
  await expect(page.getByText('Entre na sua conta')).toBeVisible();
  await inspect(page, 'guest-tab');
  await button(page, 'Entrar ou criar conta').click();
  await inspect(page, 'sign-in-sheet');
  await signIn(page, server, 'ana@example.com');
  await expect(page.getByText('Entre na sua conta')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await taps(page)).toBe(2);
});

test('going back from the code step returns to the typed identifier', async ({
  open,
}) => {
  const phone = newPhone();
  const page = await open('/entrar');
  await page.getByLabel('Celular ou e-mail').fill(phone);
  await button(page, 'Enviar código').click();
  await expect(page.getByText('Digite o código')).toBeVisible();
  await button(page, 'Voltar').click();
  await expect(page.getByLabel('Celular ou e-mail')).toHaveValue(phone);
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

test('without an SMS adapter, sign-in accepts only an e-mail', async ({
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
    await button(page, 'Enviar código').click();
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
