import { addDays } from '@aprumo/domain/days';
import { getVisitBlock } from './support/agenda';
import { expect, taps, test } from './support/fixtures';
import { agree, button, option } from './support/locators';
import { LONG_NAME, SATURDAY, createBusySaturday } from './support/saturday';

test('completing a visit with its payment method takes 3 taps', async ({
  server,
  open,
}) => {
  const { owner, findVisit } = await createBusySaturday(server);
  const page = await open('/loja/agenda', { as: owner });
  await getVisitBlock(page, 'Carlos').click();
  await option(page, 'Dinheiro').click();
  await button(page, /^Concluir/).click();
  await expect(getVisitBlock(page, 'Carlos.*Concluído')).toBeVisible();
  expect(await taps(page)).toBe(3);
  expect(await findVisit('Carlos Mendes')).toMatchObject({
    paymentMethod: 'cash',
  });
});

test('the visit sheet shows the client, completes with changes, and tells who did what', async ({
  server,
  open,
  inspect,
}) => {
  const { owner, findVisit } = await createBusySaturday(server);
  const page = await open('/loja/agenda', { as: owner });
  const sheet = page.getByRole('dialog');
  await getVisitBlock(page, 'Carlos').click();
  for (const text of [
    'Já faltou 1 vez',
    'Máquina 2 nas laterais',
    'Agendado pelo app',
    '(92) 98888-7777',
  ]) {
    await expect(sheet.getByText(text)).toBeVisible();
  }
  await inspect(page, 'visit-sheet');

  await page.evaluate(() => {
    window['opened'] = [];
    window.open = (url) => void window['opened'].push(url);
  });
  await button(page, 'WhatsApp').click();
  expect(await page.evaluate(() => window['opened'])).toEqual([
    'https://wa.me/5592988887777',
  ]);

  await button(page, 'Adicionar serviço').click();
  await button(page, 'Barba').click();
  await button(page, 'Alterar valor de Corte').click();
  await page.getByLabel('Valor de Corte').fill('39,999');
  await expect(button(page, /^Concluir/)).toBeDisabled();
  await page.getByLabel('Valor de Corte').fill('39,9');
  await option(page, 'Pix').click();
  await inspect(page, 'visit-bill');
  await button(page, /^Concluir · R\$\s69,90/).click();

  await getVisitBlock(page, 'Carlos.*Concluído').click();
  await expect(
    sheet.getByText('Concluído por R$ 69,90 em vez de R$ 45,00'),
  ).toBeVisible();
  await expect(sheet.getByText('Carlos Mendes · 01/03 às 07:00')).toBeVisible();
  await expect(sheet.getByText('Otávio Dono · 06/03 às 10:40')).toBeVisible();
  await expect(button(page, 'Cancelar')).toHaveCount(0);
  await inspect(page, 'visit-completed');
  await button(page, 'Desfazer conclusão').click();
  await agree(page, 'Desfazer');
  await expect(getVisitBlock(page, 'Carlos.*Agendado')).toBeVisible();
  expect(await findVisit('Carlos Mendes')).toMatchObject({
    priceCents: 4500,
    paymentMethod: null,
  });
});

test('the visit sheet changes the barber or the time', async ({
  server,
  open,
  inspect,
}) => {
  const { owner, findVisit } = await createBusySaturday(server);
  const page = await open('/loja/agenda', { as: owner });
  await getVisitBlock(page, 'Carlos').click();
  await button(page, 'Trocar barbeiro').click();
  await expect(option(page, 'Caio · ocupado')).toBeVisible();
  await option(page, 'Davi · livre').click();
  await inspect(page, 'visit-reassign');
  await button(page, 'Confirmar').click();
  await expect(getVisitBlock(page, 'Carlos.*com Davi')).toBeVisible();

  const monday = addDays(SATURDAY, 2);
  await getVisitBlock(page, LONG_NAME).click();
  await button(page, 'Remarcar').click();
  await page.getByLabel('Dia', { exact: true }).fill(monday);
  await option(page, '09:15').click();
  await inspect(page, 'visit-move');
  await button(page, 'Mover para seg, 8 mar, 09:15').click();
  await expect(getVisitBlock(page, LONG_NAME)).toHaveCount(0);
  expect(await findVisit(LONG_NAME, monday)).toMatchObject({ time: '09:15' });
});

test("a no-show's time is given to a walk-in", async ({
  server,
  open,
  inspect,
}) => {
  const { owner } = await createBusySaturday(server);
  const page = await open('/loja/agenda', { as: owner });
  await getVisitBlock(page, 'Carlos').click();
  await button(page, 'Faltou').click();
  await agree(page, 'Marcar falta');
  await button(page, 'Agendar com Bruno Sales às 10:30').click();
  await page.getByLabel('Nome do cliente').fill('Nelson Prado');
  await page.getByRole('checkbox', { name: 'Corte' }).click();
  await button(page, 'Agendar').click();
  await expect(getVisitBlock(page, 'Nelson.*com Bruno')).toBeVisible();
  await expect(getVisitBlock(page, 'Carlos.*Faltou')).toBeVisible();
  await inspect(page, 'agenda-no-show');
});

test('a cancelled visit leaves the grid and stays in the list', async ({
  server,
  open,
  inspect,
}) => {
  const { owner } = await createBusySaturday(server);
  const page = await open('/loja/agenda', { as: owner });
  await getVisitBlock(page, 'Marcos').click();
  await expect(button(page, 'Remarcar')).toBeVisible();
  await expect(button(page, /^Concluir|^Faltou/)).toHaveCount(0);
  await button(page, 'Cancelar').click();
  await agree(page, 'Cancelar atendimento');
  await expect(getVisitBlock(page, 'Marcos')).toHaveCount(0);
  await button(page, 'Ver em lista').click();
  await expect(button(page, /Marcos Vieira.*Cancelado/)).toBeVisible();
  await inspect(page, 'agenda-list');
});
