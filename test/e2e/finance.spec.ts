import { setPlan, walkIn } from '../support/builders';
import { march, openBooks } from '../support/money';
import { expect, test } from './support/fixtures';
import { agree, button, option, shown } from './support/locators';
import { getAmountRow, selectTab } from './support/money';

test('a week of a shop: rent, an advance, a payout, a revert, lapse and renewal', async ({
  server,
  open,
  inspect,
}) => {
  const books = await openBooks(server, { rate: 40 });
  await books.serve(5000, { paymentMethod: 'cash' });
  books.eveningOf(march(2));
  await books.serve(3499, { paymentMethod: 'debit' });
  await books.setRate(42.5);
  books.eveningOf(march(5));
  await books.serve(5000, { paymentMethod: 'pix', walkInName: 'Edu Engano' });

  const page = await open('/loja/financas', { as: books.owner });
  const balance = button(page, /^Saldo/);
  const owed = button(page, /^Comissões a pagar/);
  await option(page, 'Semana').click();
  await button(page, 'Nova despesa').click();
  await page.getByLabel('Valor').fill('60');
  await option(page, 'Aluguel').click();
  await button(page, 'Salvar despesa').click();
  // Revenue is 134,99, of which 20 + 13,996 + 21,25 is commission.
  await expect(balance).toContainText('R$ 74,99');
  await expect(button(page, /^Resultado/)).toContainText('R$ 19,74');
  await expect(owed).toContainText('R$ 55,25');

  await owed.click();
  await button(page, 'Novo vale para Bruno Barbeiro').click();
  await page.getByLabel('Valor').fill('15,5');
  await option(page, 'Dinheiro').click();
  await inspect(page, 'advance');
  await button(page, 'Registrar vale').click();
  await button(page, /3 atendimentos/).click();
  await expect(shown(page, '40% de R$ 34,99')).toBeVisible();
  await expect(shown(page, '42,5% de R$ 50,00')).toBeVisible();
  await inspect(page, 'statement');
  await button(page, /^Pagar R\$ 39,75/).click();
  await button(page, 'Marcar como pago').click();
  await expect(getAmountRow(page, 'Comissão', 'R$ 55,25')).toBeVisible();
  await inspect(page, 'receipt');

  await page.goto('/loja/extrato');
  await button(page, /Edu Engano/).waitFor();
  await inspect(page, 'ledger');
  await button(page, /Edu Engano/).click();
  await button(page.getByRole('dialog'), /^Desfazer/).click();
  await agree(page, 'Desfazer');
  // 84,99 − 60 − 15,50 − 39,75
  await expect(getAmountRow(page, 'Saldo', '-R$ 30,26')).toBeVisible();
  await button(page, 'Voltar').click();
  await selectTab(page, 'Finanças');
  await expect(shown(page, '1 atendimento ficou em aberto')).toBeVisible();
  await expect(
    button(page, 'Dinheiro Entrou R$ 50,00 Saiu R$ 15,50 R$ 34,50'),
  ).toBeVisible();
  await inspect(page, 'finance');

  await setPlan(server, books.shop, 'lapsed');
  await button(page, 'Extrato').click();
  await expect(button(page, 'Assinar Premium')).toBeVisible();
  await button(page, 'Voltar').click();
  await expect(page.getByRole('heading', { name: 'Finanças' })).toBeVisible();
  await expect(button(page, 'Assinar Premium')).toBeVisible();
  await expect(page.getByText('R$ 30,26')).toHaveCount(0);
  await expect(shown(page, 'Seus dados estão guardados')).toBeVisible();
  await inspect(page, 'finance-locked');

  await books.serve(8000);
  await setPlan(server, books.shop, 'active');
  await page.reload();
  await expect(balance).toContainText('R$ 49,74');
  // 42,5% of 80, minus the 21,25 paid for the reverted visit.
  await expect(owed).toContainText('R$ 12,75');
  const barberPage = await open('/barbeiro/comissoes', { as: books.barber });
  await expect(getAmountRow(barberPage, 'A receber', 'R$ 12,75')).toBeVisible();
  await expect(
    shown(barberPage, 'Edu Engano: conclusão desfeita'),
  ).toBeVisible();
  await inspect(barberPage, 'barber-commissions');
});

test('cached figures are read offline, until Premium expires', async ({
  server,
  open,
  inspect,
}) => {
  const books = await openBooks(server);
  await books.serve(5000);
  const page = await open('/loja/financas', { as: books.owner });
  await expect(button(page, /^Saldo R\$ 50,00/)).toBeVisible();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('/finance')),
  );

  await page.route(/\/api\/|\/health/, (route) => route.abort());
  await page.reload();
  await expect(button(page, /^Saldo R\$ 50,00/)).toBeVisible();
  await inspect(page, 'finance-offline');
  await button(page, 'Nova despesa').click();
  await page.getByLabel('Valor').fill('19,90');
  await option(page, 'Produtos').click();
  await button(page, 'Salvar despesa').click();
  await expect(
    page.getByRole('dialog').getByText('Você está offline'),
  ).toBeVisible();
  await expect(page.getByLabel('Valor')).toHaveValue('19,90');

  await page.clock.setSystemTime('2027-04-02');
  await page.clock.fastForward(60_000);
  await expect(button(page, 'Assinar Premium')).toBeVisible();
  await expect(page.getByText('R$ 50,00')).toHaveCount(0);
});

test('the money screens fit long names and large amounts', async ({
  server,
  open,
  inspect,
}) => {
  const longName = 'Maximiliano Albuquerque '.repeat(4).slice(0, 80);
  const books = await openBooks(server, { rate: 100, barberName: longName });
  for (let index = 0; index < 13; index++) {
    await books.serve(949_667, {
      walkInName: longName,
      paymentMethod: 'credit',
    });
  }
  await books.spend(24_691_349, {
    category: longName,
    note: longName,
    paymentMethod: 'credit',
  });
  await books.spend(12_345_678, { date: '2027-02-01' });
  await books.advance(1_000_000, { note: longName });
  await walkIn(books.owner.must, books.shop, '17:00');

  const page = await open('/loja/financas', { as: books.owner });
  await button(page, /^Resultado/).waitFor();
  await inspect(page, 'large-finance');
  await button(page, /^Resultado/).click();
  await inspect(page, 'large-result');
  await button(page, /^Outras despesas/).click();
  await selectTab(page, 'Tudo');
  await button(page, /^Vale/).waitFor();
  await inspect(page, 'large-ledger');
  await button(page, /^Vale/).click();
  await button(page, /^Excluir vale/).scrollIntoViewIfNeeded();
  await inspect(page, 'large-statement');
  await button(page, /^Excluir vale/).click();
  await agree(page, 'Excluir');
  await expect(getAmountRow(page, 'A pagar', 'R$ 123.456,71')).toBeVisible();

  await page.goto('/loja/financas?from=2027-03-08&to=2027-03-14');
  await button(page, /Há mais, de antes do período/).click();
  await button(page, 'Incluir no período').click();
  await expect(button(page, /^Pagar R\$ 123\.456,71/)).toBeVisible();
  await inspect(page, 'large-commissions');
});
