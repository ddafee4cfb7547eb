import { readFile } from 'node:fs/promises';
import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils/get-pix-payload-info';
import { setPlan, walkIn } from '../support/builders';
import { march, openBooks, readCsv } from '../support/money';
import { expect, taps, test } from './support/fixtures';

const button = (scope, name) => scope.getByRole('button', { name });
const radio = (scope, name) => scope.getByRole('radio', { name });
const tab = (page, name) => page.getByRole('tab', { name });
const sheet = (page) => page.getByRole('dialog');
const agree = (page, name) =>
  button(page.getByRole('alertdialog'), name).click();
const back = (page) => button(page, 'Voltar').click();
const shown = (page, text) => page.getByText(text).filter({ visible: true });
/** A label with its amount beside it. */
const line = (page, label, amount) => shown(page, `${label}${amount}`);

test('acceptance 5: two R$ 50,00 visits at 40% show R$ 40,00, which 4 taps pay', async ({
  server,
  open,
  inspect,
}) => {
  const books = await openBooks(server, { rate: 40 });
  await books.serve(5000);
  await books.serve(5000);

  const page = await open('/loja/financas', { as: books.owner });
  await button(page, /^Comissões$/).click();
  await expect(line(page, 'A pagar', 'R$ 40,00')).toBeVisible();
  await inspect(page, 'commissions');
  await button(page, 'Pagar R$ 40,00 a Bruno Barbeiro').click();
  await radio(page, 'Dinheiro').click();
  await button(page, 'Marcar como pago').click();

  await expect(
    page.getByRole('heading', { name: '2 atendimentos' }),
  ).toBeVisible();
  expect(await taps(page)).toBe(4);
  expect(await books.readAll('payouts')).toMatchObject([
    { amountCents: 4000, paymentMethod: 'cash' },
  ]);
  await back(page);
  await expect(line(page, 'A pagar', 'R$ 0,00')).toBeVisible();
});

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
  await radio(page, 'Semana').click();
  await button(page, 'Nova despesa').click();
  await page.getByLabel('Valor').fill('60');
  await radio(page, 'Aluguel').click();
  await button(page, 'Salvar despesa').click();
  // 134,99 came in, of which 20 + 13,996 + 21,25 is commission.
  await expect(button(page, 'Saldo R$ 74,99')).toBeVisible();
  await expect(button(page, 'Resultado R$ 19,74')).toBeVisible();

  await button(page, 'Comissões a pagar R$ 55,25').click();
  await button(page, /3 atendimentos/).click();
  await button(page, 'Novo vale').click();
  await page.getByLabel('Valor').fill('15,5');
  await radio(page, 'Dinheiro').click();
  await inspect(page, 'advance');
  await button(page, 'Registrar vale').click();
  await expect(line(page, 'A pagar', 'R$ 39,75')).toBeVisible();
  await expect(shown(page, '40% de R$ 34,99')).toBeVisible();
  await expect(shown(page, '42,5% de R$ 50,00')).toBeVisible();
  await inspect(page, 'statement');
  await button(page, 'Pagar R$ 39,75').click();
  await button(page, 'Marcar como pago').click();
  await expect(line(page, 'Comissão', 'R$ 55,25')).toBeVisible();
  await inspect(page, 'receipt');

  await page.goto('/loja/extrato');
  await button(page, /Edu Engano/).waitFor();
  await inspect(page, 'ledger');
  await button(page, /Edu Engano/).click();
  await button(sheet(page), 'Desfazer').click();
  await agree(page, 'Desfazer');
  // 84,99 − 60 − 15,50 − 39,75
  await expect(line(page, 'Saldo', '-R$ 30,26')).toBeVisible();
  await back(page);
  await tab(page, 'Finanças').click();
  await expect(shown(page, '1 atendimento ficou em aberto')).toBeVisible();
  await expect(
    button(page, 'Dinheiro Entrou R$ 50,00 Saiu R$ 15,50 R$ 34,50'),
  ).toBeVisible();
  await inspect(page, 'finance');

  await setPlan(server, books.shop, 'lapsed');
  await button(page, /^Extrato$/).click();
  await expect(button(page, 'Assinar Premium')).toBeVisible();
  await back(page);
  await expect(page.getByRole('heading', { name: 'Finanças' })).toBeVisible();
  await expect(button(page, 'Assinar Premium')).toBeVisible();
  await expect(page.getByText('R$ 30,26')).toHaveCount(0);
  await inspect(page, 'finance-locked');

  await books.serve(8000);
  await setPlan(server, books.shop, 'active');
  await page.reload();
  await expect(button(page, 'Saldo R$ 49,74')).toBeVisible();
  // 42,5% of 80, less the 21,25 paid for the visit that was reverted.
  await expect(button(page, 'Comissões a pagar R$ 12,75')).toBeVisible();
  const barber = await open('/barbeiro/comissoes', { as: books.barber });
  await expect(line(barber, 'A receber', 'R$ 12,75')).toBeVisible();
  await expect(shown(barber, 'Edu Engano: conclusão desfeita')).toBeVisible();
  await inspect(barber, 'barber-commissions');
});

test('saved figures are read offline, until Premium runs out', async ({
  server,
  open,
}) => {
  const books = await openBooks(server);
  await books.serve(5000);
  const page = await open('/loja/financas', { as: books.owner });
  await expect(button(page, 'Saldo R$ 50,00')).toBeVisible();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('/finance')),
  );

  await page.route(/\/api\/|\/health/, (route) => route.abort());
  await page.reload();
  await expect(button(page, 'Saldo R$ 50,00')).toBeVisible();
  await button(page, 'Nova despesa').click();
  await page.getByLabel('Valor').fill('19,90');
  await radio(page, 'Produtos').click();
  await button(page, 'Salvar despesa').click();
  await expect(sheet(page).getByText('Você está offline')).toBeVisible();
  await expect(page.getByLabel('Valor')).toHaveValue('19,90');

  await page.clock.setSystemTime('2027-04-02');
  await page.clock.fastForward(60_000);
  await expect(button(page, 'Assinar Premium')).toBeVisible();
  await expect(page.getByText('R$ 50,00')).toHaveCount(0);
});

test("a barber's Pix key pays the exact amount, and a payout is printed and undone", async ({
  server,
  open,
  inspect,
}) => {
  const books = await openBooks(server, {
    rate: null,
    barberName: 'Zé <b>Navalha</b>',
  });
  await books.serve(3490);
  const barber = await open('/barbeiro/comissoes', { as: books.barber });
  await button(barber, 'Minha chave Pix').click();
  const key = barber.getByRole('textbox', { name: 'Chave Pix' });
  await key.fill('51998259765');
  await button(barber, 'Salvar').click();
  await expect(shown(barber, 'Pode ser CPF ou celular')).toBeVisible();
  await inspect(barber, 'pix-key');
  await key.fill('519.982.597-65');
  await button(barber, 'Salvar').click();
  await expect(shown(barber, 'CPF: 519.982.597-65')).toBeVisible();

  const page = await open(`/loja/comissoes/${books.barberId}`, {
    as: books.owner,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Aplicar percentual').click();
  await page.getByRole('textbox', { name: 'Percentual' }).fill('35%');
  await button(sheet(page), 'Aplicar percentual').click();
  await button(page, 'Pagar R$ 12,22').click();
  await button(page, 'Copiar código Pix').click();
  await expect(radio(page, 'Pix')).toBeChecked();
  const code = await page.evaluate(() => navigator.clipboard.readText());
  expect(getPixPayloadInfo(code)).toMatchObject({
    key: '51998259765',
    amount: 12.22,
  });
  await expect(button(page, 'Marcar como pago')).toBeEnabled();
  await inspect(page, 'pay');

  await books.setRate(35);
  await books.serve(3490);
  await button(page, 'Marcar como pago').click();
  await expect(
    shown(page, 'O valor mudou de R$ 12,22 para R$ 24,43'),
  ).toBeVisible();
  await inspect(page, 'pay-changed');
  await button(page, 'Marcar como pago').click();
  await button(page, 'Imprimir').click();
  await expect.poll(() => page.evaluate('recordings.printed.length')).toBe(1);
  const paper = await page.context().newPage();
  await paper.setContent(await page.evaluate('recordings.printed[0]'));
  await expect(paper.getByText('a quantia de R$ 24,43')).toBeVisible();
  await expect(paper.locator('.signature')).toHaveText('Zé <b>Navalha</b>');
  await paper.close();

  await barber.goto('/meus-avisos');
  await button(barber, /Comissão paga/).click();
  await expect(line(barber, 'Comissão', 'R$ 24,43')).toBeVisible();
  await expect(button(barber, 'Desfazer pagamento')).toHaveCount(0);

  await button(page, 'Desfazer pagamento').click();
  await agree(page, 'Desfazer');
  await expect(shown(page, 'Este recibo não vale mais')).toBeVisible();
  await back(page);
  await tab(page, 'Pagamentos').click();
  await expect(button(page, /24,43 Desfeito/)).toBeVisible();
  await expect(button(page, 'Pagar R$ 24,43')).toBeEnabled();
});

test('expenses are added, repeated, changed, exported and deleted', async ({
  server,
  open,
  inspect,
}) => {
  const books = await openBooks(server);
  const page = await open('/loja/despesas', { as: books.owner });
  await expect(shown(page, 'Nenhuma despesa')).toBeVisible();
  await inspect(page, 'expenses-empty');

  await button(page, 'Nova despesa').click();
  await page.getByLabel('Valor').fill('1,250.5');
  await button(page, 'Salvar despesa').click();
  await expect(shown(page, 'Digite um valor como')).toBeVisible();
  await page.getByLabel('Valor').fill('1.250,5');
  await button(page, 'Salvar despesa').click();
  await expect(shown(page, 'Escolha uma categoria')).toBeVisible();
  await inspect(page, 'expense-form');
  await radio(page, 'Outra').click();
  await page.getByLabel('Nome da categoria').fill('Contador');
  await page.getByLabel('Data').fill('2027-01-31');
  await page.getByRole('switch', { name: 'Repetir todo mês' }).click();
  await expect(
    shown(page, 'mais 1 mês que já passou. Depois, em 31/03/2027'),
  ).toBeVisible();
  await page.getByLabel('Observação').fill('=1+1');
  await inspect(page, 'expense-form-end');
  await button(page, 'Salvar despesa').click();

  await button(page, 'Período anterior').click();
  await expect(shown(page, 'Ontem, 28 de fevereiro')).toBeVisible();
  await button(page, /Contador/).click();
  await page.getByLabel('Valor').fill('19,90');
  await button(page, 'Salvar despesa').click();
  await radio(page, 'Ano').click();
  await tab(page, 'Categorias').click();
  await button(page, 'Contador 100% do total R$ 1.270,40').click();

  await button(page, 'Exportar').click();
  await inspect(page, 'export');
  const download = page.waitForEvent('download');
  await button(page, 'Exportar planilha').click();
  const file = await readFile(await (await download).path());
  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(readCsv(file)).toMatchObject([
    { Data: '31/01/2027', Descrição: "'=1+1", 'Valor (R$)': '-1250,50' },
    { Data: '28/02/2027', 'Valor (R$)': '-19,90' },
  ]);

  await button(page, /19,90/).click();
  await button(page, 'Excluir despesa').click();
  await agree(page, 'Excluir');
  await back(page);
  await expect(line(page, 'Total do período', 'R$ 1.250,50')).toBeVisible();
  await tab(page, 'Mensais').click();
  await button(page, /Todo dia 31/).waitFor();
  await inspect(page, 'expenses-monthly');
  await button(page, /Todo dia 31/).click();
  await button(page, 'Parar de repetir').click();
  await agree(page, 'Parar de repetir');
  await expect(shown(page, 'Nenhuma despesa mensal')).toBeVisible();
});

test('the money screens hold long names and large amounts', async ({
  server,
  open,
  inspect,
}) => {
  const long = 'Maximiliano Albuquerque '.repeat(4).slice(0, 80);
  const books = await openBooks(server, { rate: 100, barberName: long });
  for (let visit = 0; visit < 13; visit++) {
    await books.serve(949_667, { walkInName: long, paymentMethod: 'credit' });
  }
  await books.spend(24_691_349, {
    category: long,
    note: long,
    paymentMethod: 'credit',
  });
  await books.spend(12_345_678, { date: '2027-02-01' });
  await books.advance(1_000_000, { note: long });
  await walkIn(books.owner.must, books.shop, '17:00');

  const page = await open('/loja/financas', { as: books.owner });
  await button(page, /^Resultado/).waitFor();
  await inspect(page, 'large-finance');
  await button(page, /^Resultado/).click();
  await inspect(page, 'large-result');
  await button(sheet(page), /^Outras despesas/).click();
  await tab(page, 'Tudo').click();
  await button(page, /^Vale/).waitFor();
  await inspect(page, 'large-ledger');
  await button(page, /^Vale/).click();
  await button(page, /^Excluir vale/).scrollIntoViewIfNeeded();
  await inspect(page, 'large-statement');
  await button(page, /^Excluir vale/).click();
  await agree(page, 'Excluir');
  await expect(line(page, 'A pagar', 'R$ 123.456,71')).toBeVisible();

  await page.goto('/loja/comissoes?from=2027-03-08&to=2027-03-14');
  await button(page, 'Incluir no período').click();
  await expect(button(page, 'Pagar R$ 123.456,71')).toBeVisible();
  await inspect(page, 'large-commissions');
});
