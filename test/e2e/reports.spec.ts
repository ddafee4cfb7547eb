import { join } from 'node:path';
import { hireBarber, openShop, setStatus, walkIn } from '../support/builders';
import { march, openBooks } from '../support/money';
import { expect, test } from './support/fixtures';
import { LONG_NAME } from './support/saturday';

const MARKUP = '<b>Zé</b> & "Cia" </table>';

/** Opens what a button sent to the print service, and gives its pages' sizes in points. */
async function printed(page, button, name) {
  await page.evaluate(() => (recordings.printed.length = 0));
  await page.getByRole('button', { name: button }).click();
  const markup = await page.waitForFunction(() => recordings.printed[0]);
  const paper = await page.context().newPage();
  await paper.setContent(await markup.jsonValue());
  const folder = process.env.SCREENS;
  const pdf = await paper.pdf({
    preferCSSPageSize: true,
    path: folder && join(folder, `${name}.pdf`),
  });
  const boxes = pdf
    .toString('latin1')
    .matchAll(/MediaBox \[0 0 ([\d.]+) ([\d.]+)/g);
  return {
    paper,
    sizes: [...boxes].map(
      ([, width, height]) => `${Math.round(width)}×${Math.round(height)}`,
    ),
  };
}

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
  const chart = (name) => page.getByRole('group', { name });
  await expect(chart('Principais serviços')).toContainText('R$ 1.744,90');
  await expect(page.getByText('R$ 91,84')).toBeVisible();
  await expect(page.getByText('5%', { exact: true })).toBeVisible();
  await inspect(page, 'reports');

  const days = chart('Receita por dia');
  await days.getByRole('button', { name: /^Sex, 5 mar/ }).click();
  await expect(days.getByText('R$ 50,00')).toBeVisible();
  await days.getByRole('button', { name: 'Próxima coluna' }).click();
  await expect(days.getByText('Sáb, 6 mar · 1 atendimento')).toBeVisible();
  await chart('Receita por barbeiro')
    .getByRole('button', { name: LONG_NAME })
    .click();
  await expect(page.getByText('ticket médio de R$ 34,90')).toBeVisible();
  await expect(chart('Horários de pico')).toContainText('Das 9h às 10h');
  await expect(chart('Despesas por categoria')).toContainText('R$ 1.200,00');
  await days.getByRole('button', { name: 'Ver valores' }).click();
  await expect(days.getByText('R$ 214,90')).toBeVisible();

  const month = await printed(page, 'Imprimir', 'summary-month');
  expect(month.sizes.length).toBeGreaterThan(1);
  expect(new Set(month.sizes)).toEqual(new Set(['595×842']));
  await expect(month.paper.getByText(MARKUP)).toHaveCount(2);
  await expect(month.paper.locator('b')).toHaveCount(0);
  await expect(month.paper.locator('.figures')).toContainText(
    /Saldo\s*R\$\s455,00/,
  );
  await expect(
    month.paper.getByText('1 atendimento passado, de R$ 50,00'),
  ).toBeVisible();

  await page.getByRole('radio', { name: 'Ano' }).click();
  await expect(chart('Receita por mês')).toContainText(
    'Março de 2027 · 19 atendimentos',
  );
  await page.getByRole('radio', { name: 'Personalizado' }).click();
  await page.getByLabel('De', { exact: true }).fill(march(10));
  await page.getByLabel('Até', { exact: true }).fill(march(9));
  await expect(
    page.getByText('O fim não pode ser antes do início.'),
  ).toBeVisible();
  await page.getByLabel('Até', { exact: true }).fill(march(19));
  await page.getByRole('button', { name: 'Aplicar' }).click();
  await expect(
    chart('Clientes novos e recorrentes').getByRole('button'),
  ).toHaveText(['Novos4', 'Recorrentes6']);

  await page.getByRole('button', { name: 'Próximo período' }).click();
  await expect(page.getByText('Nada para mostrar neste período')).toBeVisible();
  await inspect(page, 'reports-empty');
  const empty = await printed(page, 'Compartilhar PDF', 'summary-empty');
  expect(empty.sizes).toEqual(['595×842']);
  await expect(empty.paper.getByText('20 a 29 de março de 2027')).toBeVisible();
});
