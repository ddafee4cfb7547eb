import { openShop, walkIn } from '../support/builders';
import { at } from '../support/time';
import { expectSheetClosed, getVisitBlock } from './support/agenda';
import { expect, countFilledFields, taps, test } from './support/fixtures';
import { agree, button, option, shown } from './support/locators';
import { SATURDAY, createBusySaturday } from './support/saturday';

test('a walk-in takes 3 taps and one field', async ({
  server,
  open,
  inspect,
}) => {
  const { owner, findVisit } = await createBusySaturday(server);
  const page = await open('/loja/agenda', {
    as: owner,
    timezoneId: 'Asia/Tokyo',
  });
  await expect(
    option(page, 'sábado, 6 de março, 6 atendimentos'),
  ).toBeChecked();
  await expect(getVisitBlock(page, 'Carlos')).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Davi' })).toBeInViewport({
    ratio: 1,
  });
  await expect(getVisitBlock(page, 'Rafael.*Em aberto')).toBeVisible();
  // João's block starts above the initial scroll offset.
  await expect(shown(page, /^João$/)).toBeInViewport();
  await inspect(page, 'agenda-day');

  await button(page, 'Agendar com Otávio Dono às 10:30').click();
  await page.getByLabel('Nome do cliente').fill('Wagner Luz');
  await page.getByRole('checkbox', { name: 'Barba' }).click();
  await inspect(page, 'agenda-walk-in');
  await button(page, 'Agendar').click();
  await expectSheetClosed(page);
  expect(await taps(page)).toBe(3);
  expect(await countFilledFields(page)).toBe(1);
  expect(await findVisit('Wagner Luz')).toMatchObject({
    start: at('10:30', SATURDAY),
    barberId: owner.barberId,
    priceCents: 3000,
  });
});

test('an overlapping walk-in is refused, and a listed free time books it', async ({
  server,
  open,
  inspect,
}) => {
  const { owner, findVisit } = await createBusySaturday(server);
  const page = await open('/loja/agenda', { as: owner });
  await button(page, 'Agendar com Otávio Dono às 11:00').click();
  await page.getByLabel('Nome do cliente').fill('Wagner Luz');
  await page.getByRole('checkbox', { name: 'Corte' }).click();
  await page.getByRole('checkbox', { name: 'Barba' }).click();
  await expect(option(page, 'Otávio · ocupado')).toBeChecked();
  await button(page, 'Agendar').click();
  await expect(page.getByRole('alert')).toContainText('já tem um atendimento');
  await inspect(page, 'agenda-walk-in-refused');

  await option(page, /^\d\d:\d\d$/)
    .first()
    .click();
  await button(page, 'Agendar').click();
  await expectSheetClosed(page);
  expect(await findVisit('Wagner Luz')).toMatchObject({ time: '13:30' });
});

test('a suggested walk-in is booked in a break after field errors and a confirmation', async ({
  server,
  open,
}) => {
  const { owner, findVisit } = await createBusySaturday(server);
  const page = await open('/loja/agenda', { as: owner });
  await button(page, 'Novo agendamento').click();
  await expect(page.getByText('Hoje, 10:40 · Otávio Dono')).toBeVisible();
  await page.getByLabel('Nome do cliente').fill('simoes');
  await button(page, /^João Simões/).click();
  await expect(page.getByLabel('Telefone')).toHaveValue('(92) 99123-4567');
  await button(page, 'Agendar').click();
  await expect(page.getByText('Escolha um serviço.')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Corte' }).click();
  await page.getByLabel('Horário', { exact: true }).fill('12h30');
  await page.getByLabel('Telefone').fill('99123-4567');
  await button(page, 'Agendar').click();
  await expect(page.getByText(/^Falta o DDD/)).toBeVisible();
  await expect(page.getByLabel('Telefone')).toBeFocused();
  await page.getByLabel('Telefone').fill('092 99123.4567');
  await button(page, 'Agendar').click();
  await agree(page, 'Agendar mesmo assim');
  await expectSheetClosed(page);
  expect(await findVisit('João Simões')).toMatchObject({
    time: '12:30',
    walkInPhone: '+5592991234567',
  });
});

test('an empty slot is blocked and unblocked from the grid', async ({
  server,
  open,
}) => {
  const { owner } = await createBusySaturday(server);
  const page = await open('/loja/agenda', { as: owner });
  const slot = button(page, 'Agendar com Bruno Sales às 14:00');
  await slot.click();
  await button(page, 'Bloquear').click();
  await page.getByLabel('Motivo').fill('Banco');
  await button(page, /^Bloquear/).click();
  await expect(slot).toHaveCount(0);
  await button(page, 'Banco: Bruno Sales, 14:00 às 15:00').click();
  await agree(page, 'Liberar');
  await expect(slot).toBeVisible();
});

test("a walk-in client's page books their next visit with no typing", async ({
  server,
  open,
}) => {
  const shop = await openShop(server);
  await walkIn(shop.owner.must, shop, '09:00', {
    walkInPhone: '92 99123-4567',
  });
  const page = await open('/loja/clientes', { as: shop.owner });
  await button(page, /Wagner Avulso/).click();
  await button(page, 'Novo agendamento').click();
  await page.getByRole('checkbox', { name: 'Barba' }).click();
  await button(page, 'Agendar').click();
  await expect(button(page, /^09:30.*Barba/)).toBeVisible();
});
