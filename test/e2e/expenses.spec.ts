import { readFile } from 'node:fs/promises';
import { openBooks, readCsv } from '../support/money';
import { expect, test } from './support/fixtures';
import { agree, button, option, shown } from './support/locators';
import { getAmountRow, selectTab } from './support/money';

test('an expense is added as monthly, changed, exported and deleted', async ({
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
  await option(page, 'Outra').click();
  await page.getByLabel('Nome da categoria').fill('Vale do Bruno');
  await expect(button(page, 'Ir para Comissões')).toBeVisible();
  await page.getByLabel('Nome da categoria').fill('Contador');
  await page.getByLabel('Data').fill('2027-01-31');
  await page.getByRole('switch', { name: 'Repetir todo mês' }).click();
  await expect(
    shown(page, 'mais 1 mês que já passou. Depois, em 31/03/2027'),
  ).toBeVisible();
  await page.getByLabel('Observação').fill('=1+1');
  await inspect(page, 'expense-form-end');
  await button(page, 'Salvar despesa').click();
  await expect(shown(page, 'Despesa salva em 31/01/2027')).toBeVisible();

  await button(page, 'Período anterior').click();
  await expect(shown(page, 'Ontem, 28 de fevereiro')).toBeVisible();
  await button(page, /Contador/).click();
  await page.getByLabel('Valor').fill('19,90');
  await button(page, 'Salvar despesa').click();
  await option(page, 'Ano').click();
  await selectTab(page, 'Categorias');
  await button(page, 'Contador 100% do total R$ 1.270,40').waitFor();
  await inspect(page, 'expenses-categories');
  await button(page, /^Contador/).click();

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

  await button(page.getByRole('dialog'), 'Fechar').click();
  await button(page, /19,90/).click();
  await button(page, 'Excluir despesa').click();
  await agree(page, 'Excluir');
  await button(page, 'Voltar').click();
  await expect(
    getAmountRow(page, 'Total do período', 'R$ 1.250,50'),
  ).toBeVisible();
});

test('a monthly expense is stopped starting from one of its postings', async ({
  server,
  open,
  inspect,
}) => {
  const books = await openBooks(server);
  await books.spend(120_000, { category: 'Aluguel', monthly: true });

  const page = await open('/loja/extrato', { as: books.owner });
  await button(page, /^Aluguel/).click();
  await button(page, 'Mudar os próximos').click();
  await expect(
    getAmountRow(page, 'Total por mês', 'R$ 1.200,00'),
  ).toBeVisible();
  await inspect(page, 'expenses-monthly');
  await button(page, /Todo dia 1/).click();
  await inspect(page, 'expense-repeat');
  await button(page, 'Parar de repetir').click();
  await agree(page, 'Parar de repetir');
  await expect(shown(page, 'Nenhuma despesa mensal')).toBeVisible();
});
