import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils/get-pix-payload-info';
import { march, openBooks } from '../support/money';
import { expect, taps, test } from './support/fixtures';
import { agree, button, option, shown } from './support/locators';
import { getAmountRow, renderPrintout, selectTab } from './support/money';

test('acceptance 5: two R$ 50,00 visits at 40% show R$ 40,00, which 4 taps pay', async ({
  server,
  open,
  inspect,
}) => {
  const books = await openBooks(server, { rate: 40 });
  await books.serve(5000);
  await books.serve(5000);

  const page = await open('/loja/financas', { as: books.owner });
  await button(page, 'Comissões').click();
  await expect(
    getAmountRow(page, 'Comissão do período', 'R$ 40,00'),
  ).toBeVisible();
  await inspect(page, 'commissions');
  await button(page, 'Pagar R$ 40,00 a Bruno Barbeiro').click();
  await option(page, 'Dinheiro').click();
  await button(page, 'Marcar como pago').click();

  await expect(
    page.getByRole('heading', { name: '2 atendimentos' }),
  ).toBeVisible();
  expect(await taps(page)).toBe(4);
  expect(await books.readAll('payouts')).toMatchObject([
    { amountCents: 4000, paymentMethod: 'cash' },
  ]);
  await button(page, 'Voltar').click();
  await expect(getAmountRow(page, 'Total a pagar', 'R$ 0,00')).toBeVisible();
});

test('a first rate is set and applied to earlier visits in one form', async ({
  server,
  open,
  inspect,
}) => {
  const books = await openBooks(server, { rate: null });
  for (let index = 0; index < 3; index++) await books.serve(3490);

  const page = await open('/loja/financas', { as: books.owner });
  await button(page, 'Definir percentual').click();
  await button(page, /Bruno Barbeiro/).waitFor();
  await button(page, 'Definir percentual').click();
  await page.getByRole('textbox', { name: 'Percentual' }).fill('35%');
  await page.getByRole('switch', { name: /3 atendimentos/ }).click();
  await expect(getAmountRow(page, 'Comissão', 'R$ 36,65')).toBeVisible();
  await inspect(page, 'commission-rate');
  await button(page, 'Salvar').click();

  await expect(button(page, /^Pagar R\$ 36,65/)).toBeVisible();
  expect((await books.statement()).commissionPct).toBe(35);
});

test('applying another rate to unrated visits keeps the current rate', async ({
  server,
  open,
}) => {
  const books = await openBooks(server, { rate: null });
  await books.serve(5000);
  await books.setRate(40);

  const page = await open('/loja/comissoes', { as: books.owner });
  await button(page, 'Aplicar percentual').click();
  await page.getByRole('textbox', { name: 'Percentual' }).fill('37,5');
  await button(page.getByRole('dialog'), 'Aplicar percentual').click();

  await expect(button(page, /^Pagar R\$ 18,75/)).toBeVisible();
  expect((await books.statement()).commissionPct).toBe(40);
});

test("a barber's Pix key gives the owner a code for the exact amount", async ({
  server,
  open,
  inspect,
}) => {
  const books = await openBooks(server, { rate: 35 });
  await books.serve(3490);
  const barberPage = await open('/barbeiro/comissoes', { as: books.barber });
  await button(barberPage, /^Minha chave Pix/).click();
  const keyField = barberPage.getByRole('textbox', { name: 'Chave Pix' });
  await keyField.fill('51998259765');
  await button(barberPage, 'Salvar').click();
  await expect(shown(barberPage, 'Pode ser CPF ou celular')).toBeVisible();
  await inspect(barberPage, 'pix-key');
  await keyField.fill('519.982.597-65');
  await button(barberPage, 'Salvar').click();
  await expect(shown(barberPage, 'CPF: 519.982.597-65')).toBeVisible();

  const page = await open(`/loja/comissoes/${books.barberId}`, {
    as: books.owner,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, /^Pagar R\$ 12,22/).click();
  await button(page, 'Copiar código Pix').click();
  await expect(option(page, 'Pix')).toBeChecked();
  const code = await page.evaluate(() => navigator.clipboard.readText());
  expect(getPixPayloadInfo(code)).toMatchObject({
    key: '51998259765',
    amount: 12.22,
  });
  await inspect(page, 'pay');
});

test('a cached Pix code cannot be copied offline', async ({ server, open }) => {
  const books = await openBooks(server);
  await books.serve(5000);
  await books.barber.must.put(`${books.path}/pix-key`, {
    pixKey: 'bruno@exemplo.com',
  });
  const page = await open(`/loja/comissoes/${books.barberId}`, {
    as: books.owner,
  });
  await button(page, /^Pagar/).waitFor();

  await page.route(/\/api\/|\/health/, (route) => route.abort());
  await button(page, /^Pagar/).click();
  await page.getByText('Sem conexão').first().waitFor({ state: 'attached' });
  await expect(button(page, 'Copiar código Pix')).toBeDisabled();
});

test('a payout whose amount changed is confirmed again at the new amount', async ({
  server,
  open,
  inspect,
}) => {
  const books = await openBooks(server, { rate: 35 });
  await books.serve(3490);
  const page = await open('/loja/comissoes', { as: books.owner });
  await button(page, /^Pagar R\$ 12,22/).click();
  await expect(button(page, 'Marcar como pago')).toBeEnabled();

  await books.serve(3490);
  await button(page, 'Marcar como pago').click();
  await expect(
    shown(page, 'O valor mudou de R$ 12,22 para R$ 24,43'),
  ).toBeVisible();
  await inspect(page, 'pay-changed');
  await button(page, 'Marcar como pago').click();
  await expect(getAmountRow(page, 'Comissão', 'R$ 24,43')).toBeVisible();
});

test("the barber's notice opens a printable receipt that ends on the payment day", async ({
  server,
  open,
}) => {
  const barberName = 'Zé <b>Navalha</b>';
  const books = await openBooks(server, { barberName });
  await books.serve(5000);
  await books.advance(500);
  books.eveningOf(march(5));
  await books.pay(1500);

  const page = await open('/meus-avisos', { as: books.barber });
  await button(page, /Comissão paga/).click();
  const { document } = await renderPrintout(page, 'Imprimir', 'receipt');
  await expect(
    document.getByText(
      'a quantia de R$ 15,00, referente à comissão de 1 atendimento de 1 a 5 de março de 2027, já descontados R$ 5,00',
    ),
  ).toBeVisible();
  await expect(document.locator('.signature')).toHaveText(barberName);
  await expect(button(page, 'Desfazer pagamento')).toHaveCount(0);
});

test('an undone payout stays in the history, and its amount is owed again', async ({
  server,
  open,
  inspect,
}) => {
  const books = await openBooks(server);
  await books.serve(5000);
  await books.pay(2000);

  const page = await open('/loja/comissoes', { as: books.owner });
  await button(page, 'Pagamentos e recibos').click();
  await button(page, /Pago em 01\/03\/2027/).click();
  await button(page, 'Desfazer pagamento').click();
  await agree(page, 'Desfazer');
  await expect(shown(page, 'Este recibo não vale mais')).toBeVisible();
  await button(page, 'Voltar').click();
  await expect(button(page, /20,00 Desfeito/)).toBeVisible();
  await inspect(page, 'payouts');

  await button(page, 'Voltar').click();
  await button(page, /1 atendimento/).click();
  await selectTab(page, 'Pagamentos');
  await expect(button(page, /20,00 Desfeito/)).toBeVisible();
  await expect(button(page, /^Pagar R\$ 20,00/)).toBeVisible();
});
