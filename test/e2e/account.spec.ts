import { readFile } from 'node:fs/promises';
import {
  book,
  hireBarber,
  openShop,
  setStatus,
  signUp,
} from '../support/builders';
import { at } from '../support/time';
import { enterCode, expect, press, test } from './support/fixtures';
import { agree, button, option, shown } from './support/locators';

const LONG_NAME = 'Maria Auxiliadora '.repeat(5).slice(0, 80);

test('acceptance 12: a deleted customer is signed out, and unnamed in the history', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const customer = await signUp(server, 'Ana Lima');
  const visit = await book(customer.must, shop, '09:00');
  server.clock.hold(at('09:30'));
  await setStatus(shop.owner.must, visit, 'completed');

  const page = await open('/conta', { as: customer });
  await expect(page.getByText('Ana Lima')).toBeVisible();
  await inspect(page, 'account');
  await press(page, 'Excluir meus dados');
  const confirmation = page.getByLabel('Digite EXCLUIR para confirmar');
  await confirmation.fill('EXCLU');
  await expect(button(page, 'Excluir meus dados')).toBeDisabled();
  await confirmation.fill('excluir');
  await inspect(page, 'account-delete');
  await press(page, 'Excluir meus dados');
  await expect(button(page, /^Sou cliente/)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`Ana Lima|${customer.token}`));
  await press(page, 'Sou cliente');
  await page.getByRole('tab', { name: 'Conta' }).click();
  await expect(page.getByText('Entre na sua conta')).toBeVisible();
  await inspect(page, 'account-guest');

  const agenda = await open('/loja/agenda', { as: shop.owner });
  await expect(agenda.getByText('Cliente excluído')).toBeVisible();
  await expect(agenda.getByText('Ana Lima')).toBeHidden();
});

test('the profile sheet rejects an invalid phone and keeps the name', async ({
  server,
  open,
  inspect,
}) => {
  const { owner } = await openShop(server, { premium: true });
  const page = await open('/loja/mais', { as: owner });
  await expect(page.getByText('Premium')).toBeVisible();
  await inspect(page, 'more');
  await press(page, owner.name);

  await press(page, 'Editar perfil');
  await page.getByLabel('Seu nome').fill(LONG_NAME);
  await page.getByLabel('Telefone de contato').fill('(92) 9100-2030');
  await press(page, 'Salvar');
  await expect(page.getByRole('alert')).toContainText('nono dígito');
  await inspect(page, 'account-profile');
  await page.getByLabel('Telefone de contato').fill('92991002030');
  await press(page, 'Salvar');
  await expect(shown(page, LONG_NAME)).toBeVisible();
  await inspect(page, 'account-owner');
});

test('adding an e-mail an hour after sign-in verifies the account first', async ({
  server,
  open,
  inspect,
}) => {
  const customer = await signUp(server);
  server.clock.hold(at('08:00'));
  const page = await open('/conta', { as: customer });
  await press(page, /^E-mail/);
  await page
    .getByRole('textbox', { name: 'E-mail' })
    .fill('carlos@example.com');
  await inspect(page, 'account-email');
  await press(page, 'Enviar código');
  await expect(button(page, 'Receber código por SMS')).toBeVisible();
  await inspect(page, 'account-recheck');
  await press(page, 'Receber código por SMS');
  await enterCode(page, server, customer.identifier);
  await expect(page.getByText('Enviamos um e-mail')).toBeVisible();
  await enterCode(page, server, 'carlos@example.com');
  await expect(button(page, 'E-mail carlos@example.com')).toBeVisible();
});

test('a notification switch saves only its own setting', async ({
  server,
  open,
  inspect,
}) => {
  const customer = await signUp(server, 'Ana Lima', 'ana@example.com');
  const page = await open('/conta/notificacoes', { as: customer });
  const emailSwitch = page.getByRole('switch', { name: /^E-mail/ });
  await emailSwitch.click();
  await expect
    .poll(() => customer.must.get('/me/notification-settings'))
    .toEqual({ reminders: true, agenda: true, email: false, sms: true });
  await expect(emailSwitch).not.toBeChecked();
  await inspect(page, 'account-notices');
});

test('"Baixar meus dados" downloads the account as JSON', async ({
  server,
  open,
  inspect,
}) => {
  const page = await open('/conta', { as: await signUp(server, 'Ana Lima') });
  const download = page.waitForEvent('download');
  await press(page, 'Baixar meus dados');
  const json = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(json).account.name).toBe('Ana Lima');
  await button(page, 'Sair da conta').scrollIntoViewIfNeeded();
  await inspect(page, 'account-end');
});

test('a selected role persists across a restart, until sign-out', async ({
  server,
  open,
}) => {
  const { owner } = await openShop(server, { premium: true });
  const page = await open('/conta', { as: owner });
  await option(page, 'Barbeiro').click();
  await expect(page.getByRole('tab', { name: 'Comissões' })).toBeVisible();
  await page.goto('/');
  await page.getByRole('tab', { name: 'Conta' }).click();
  await expect(page).toHaveURL('/barbeiro/conta');

  await press(page, 'Sair da conta');
  await agree(page, 'Sair');
  await expect(button(page, /^Sou cliente/)).toBeVisible();
  await expect.poll(() => server.sql('select from sessions')).toEqual([]);
});

test('an owner transfers the shop before deleting their account, and the new owner closes it', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server, { premium: true });
  const barber = await hireBarber(server, shop);
  await book((await signUp(server)).must, shop, '15:00');

  const page = await open('/conta/excluir', { as: shop.owner });
  await expect(page.getByRole('button', { name: barber.name })).toBeVisible();
  await inspect(page, 'account-delete-owner');
  await press(page, barber.name);
  await press(page, 'Enviar pedido');
  await expect(page.getByText(`Aguardando ${barber.name}`)).toBeVisible();
  await inspect(page, 'transfer-waiting');

  const newOwnerPage = await open('/barbeiro/conta', { as: barber });
  await expect(
    newOwnerPage.getByText('Quer assumir a barbearia?'),
  ).toBeVisible();
  await inspect(newOwnerPage, 'transfer-offer');
  await press(newOwnerPage, 'Aceitar');
  await newOwnerPage.getByRole('tab', { name: 'Mais' }).click();

  await page.clock.fastForward(5000);
  await page.getByLabel('Digite EXCLUIR para confirmar').fill('EXCLUIR');
  await expect(page.getByText('Cancelar no Google Play')).toBeVisible();
  await press(page, 'Excluir meus dados');
  await expect(button(page, /^Sou cliente/)).toBeVisible();

  await press(newOwnerPage, 'Transferir ou encerrar');
  await expect(
    newOwnerPage.getByText('Não há outro barbeiro ativo'),
  ).toBeVisible();
  await inspect(newOwnerPage, 'ownership');
  await press(newOwnerPage, 'Encerrar barbearia');
  await expect(newOwnerPage.getByRole('alertdialog')).toContainText(
    '1 agendamento será cancelado',
  );
  await inspect(newOwnerPage, 'ownership-close');
  await press(newOwnerPage, 'Encerrar de vez');
  await expect(newOwnerPage).toHaveURL('/descobrir');
});
