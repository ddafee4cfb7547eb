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
  await expect(
    page.getByRole('button', { name: 'Excluir meus dados' }),
  ).toBeDisabled();
  await confirmation.fill('excluir');
  await inspect(page, 'account-delete');
  await press(page, 'Excluir meus dados');
  await expect(page.getByRole('button', { name: 'Sou cliente' })).toBeVisible();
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

test('an owner edits their account, switches role and signs out', async ({
  server,
  open,
  inspect,
}) => {
  const { owner } = await openShop(server, { premium: true });
  server.clock.hold(at('08:00'));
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
  await expect(page.getByText(LONG_NAME).last()).toBeVisible();
  await inspect(page, 'account-owner');

  // The sign-in is an hour old, so the account is proved again first.
  await press(page, /^E-mail/);
  await page
    .getByRole('textbox', { name: 'E-mail' })
    .fill('otavio@example.com');
  await inspect(page, 'account-email');
  await press(page, 'Enviar código');
  await expect(
    page.getByText('Confirme que é você', { exact: true }),
  ).toBeVisible();
  await inspect(page, 'account-recheck');
  await press(page, 'Receber código por SMS');
  await enterCode(page, server, owner.identifier);
  await expect(page.getByText('Enviamos um e-mail')).toBeVisible();
  await enterCode(page, server, 'otavio@example.com');
  await expect(
    page.getByRole('button', { name: 'otavio@example.com' }),
  ).toBeVisible();

  await press(page, /^Notificações/);
  await page.getByRole('switch', { name: /^E-mail/ }).click();
  await expect
    .poll(() => server.sql('select notification_settings saved from users'))
    .toMatchObject([{ saved: { email: false, reminders: true } }]);
  await expect(page.getByRole('switch', { name: /^E-mail/ })).not.toBeChecked();
  await inspect(page, 'account-notices');
  await press(page, 'Voltar');

  const download = page.waitForEvent('download');
  await press(page, 'Baixar meus dados');
  const copy = JSON.parse(
    await readFile(await (await download).path(), 'utf8'),
  );
  expect(copy.account.email).toBe('otavio@example.com');
  await inspect(page, 'account-privacy');

  await page.getByRole('radio', { name: 'Barbeiro' }).click();
  await expect(page.getByRole('tab', { name: 'Comissões' })).toBeVisible();
  await page.goto('/');
  await page.getByRole('tab', { name: 'Conta' }).click();
  await expect(page).toHaveURL('/barbeiro/conta');
  await press(page, 'Sair da conta');
  await press(page.getByRole('alertdialog'), 'Sair');
  await expect(page.getByRole('button', { name: 'Sou cliente' })).toBeVisible();
  await expect.poll(() => server.sql('select from sessions')).toEqual([]);
});

test('an owner hands the shop over to be deleted, and its new owner closes it', async ({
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

  const heir = await open('/barbeiro/conta', { as: barber });
  await expect(heir.getByText('Quer assumir a barbearia?')).toBeVisible();
  await inspect(heir, 'transfer-offer');
  await press(heir, 'Aceitar');
  await heir.getByRole('tab', { name: 'Mais' }).click();

  await page.clock.fastForward(5000);
  await page.getByLabel('Digite EXCLUIR para confirmar').fill('EXCLUIR');
  await expect(page.getByText('Cancelar no Google Play')).toBeVisible();
  await press(page, 'Excluir meus dados');
  await expect(page.getByRole('button', { name: 'Sou cliente' })).toBeVisible();

  await press(heir, 'Transferir ou encerrar');
  await expect(heir.getByText('Não há outro barbeiro ativo')).toBeVisible();
  await inspect(heir, 'ownership');
  await press(heir, 'Encerrar barbearia');
  await expect(heir.getByRole('alertdialog')).toContainText(
    '1 agendamento será cancelado',
  );
  await inspect(heir, 'ownership-close');
  await press(heir, 'Encerrar de vez');
  await expect(heir).toHaveURL('/descobrir');
});
