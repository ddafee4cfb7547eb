import { hireBarber, openShop, setStatus, walkIn } from '../support/builders';
import { march, openBooks } from '../support/money';
import { expect, test } from './support/fixtures';
import { renderPrintout } from './support/money';
import { LONG_NAME } from './support/saturday';

const MARKUP = '<b>Zé</b> & "Cia" </table>';

test('acceptance 4: a free shop sees the Premium lock on Reports', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const page = await open('/loja/relatorios', { as: shop.owner });
  await expect(
    page.getByText('Recurso Premium').filter({ visible: true }),
  ).toBeVisible();
  await inspect(page, 'reports-locked');
  await page.getByRole('button', { name: 'Assinar Premium' }).click();
  await expect(page).toHaveURL(/\/loja\/plano/);
});

test('reports answer taps and periods, and the summary prints on A4', async ({
  server,
  open,
  inspect,
}) => {
  const books = await openBooks(server, { name: MARKUP, barberName: MARKUP });
  const { shop, owner } = books;
  const { barberId } = await hireBarber(server, shop, LONG_NAME);
  await setStatus(
    owner.must,
    await walkIn(owner.must, shop, '09:00'),
    'no_show',
  );
  await walkIn(owner.must, shop, '10:00');
  for (let day = 1; day <= 18; day++) {
    books.eveningOf(march(day));
    await books.serve(day * 1000, {
      walkInName: `Cliente ${day % 12}`,
      paymentMethod: 'pix',
    });
  }
  await books.serve(3490, { barberId });
  await books.spend(120000, { category: 'Aluguel' });
  await books.spend(8990);

  const page = await open('/loja/relatorios', { as: owner });
  const getChart = (name) => page.getByRole('group', { name });
  await expect(getChart('Principais serviços')).toContainText('R$ 1.744,90');
  await expect(page.getByText('R$ 91,84')).toBeVisible();
  await expect(page.getByText('5%', { exact: true })).toBeVisible();
  await inspect(page, 'reports');

  const days = getChart('Receita por dia');
  await days.getByRole('button', { name: /^Sex, 5 mar/ }).click();
  await expect(days.getByText('R$ 50,00')).toBeVisible();
  await days.getByRole('button', { name: 'Próxima coluna' }).click();
  await expect(days).toContainText(/Sáb, 6 mar.*60,00.*1 atendimento/);
  await getChart('Receita por barbeiro')
    .getByRole('button', { name: LONG_NAME })
    .click();
  await expect(page.getByText('ticket médio de R$ 34,90')).toBeVisible();
  await expect(getChart('Horários de pico')).toContainText('Das 9h às 10h');
  await expect(getChart('Despesas por categoria')).toContainText('R$ 1.200,00');
  await days.getByRole('button', { name: 'Ver valores' }).click();
  await expect(days.getByText('R$ 214,90')).toBeVisible();

  const month = await renderPrintout(page, 'Imprimir', 'summary-month');
  expect(month.pageSizes.length).toBeGreaterThan(1);
  expect(new Set(month.pageSizes)).toEqual(new Set(['595×842']));
  await expect(month.document.getByText(MARKUP)).toHaveCount(3);
  await expect(
    month.document.getByRole('row', { name: /^Total R\$\s684,00/ }),
  ).toBeVisible();
  await expect(month.document.locator('b')).toHaveCount(0);
  await expect(month.document.locator('.figures')).toContainText(
    /Saldo\s*R\$\s455,00/,
  );
  await expect(
    month.document.getByText('1 atendimento passado, de R$ 50,00'),
  ).toBeVisible();

  await page.getByRole('radio', { name: 'Ano' }).click();
  await expect(getChart('Receita por mês')).toContainText(
    /Março de 2027.*19 atendimentos/,
  );
  await page.getByRole('button', { name: 'Escolher período' }).click();
  await page.getByLabel('De', { exact: true }).fill(march(10));
  await page.getByLabel('Até', { exact: true }).fill(march(9));
  await expect(
    page.getByText('O fim não pode ser antes do início.'),
  ).toBeVisible();
  await inspect(page, 'custom-period');
  await page.getByLabel('Até', { exact: true }).fill(march(19));
  await page.getByRole('button', { name: 'Aplicar' }).click();
  await expect(
    getChart('Clientes novos e recorrentes').getByRole('button'),
  ).toHaveText(['Novos4', 'Recorrentes6']);

  await page.getByRole('button', { name: 'Próximo período' }).click();
  await expect(page.getByText('Nada para mostrar neste período')).toBeVisible();
  await inspect(page, 'reports-empty');
  const empty = await renderPrintout(page, 'Compartilhar PDF', 'summary-empty');
  expect(empty.pageSizes).toEqual(['595×842']);
  await expect(
    empty.document.getByText('20 a 29 de março de 2027'),
  ).toBeVisible();
});
