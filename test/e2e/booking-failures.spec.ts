import { book, hireBarber, openShop, signUp } from '../support/builders';
import { TOMORROW } from '../support/time';
import {
  confirmBooking,
  enterGuestName,
  getBookingPath,
  listUpcomingVisits,
} from './support/booking';
import { expect, signIn, test } from './support/fixtures';
import { agree, button, option, shown } from './support/locators';

const BOOKING_URL = '**/api/v1/appointments';

/** Opens Booking for a signed-in customer, with today's 10:00 selected. */
async function openBooking(server, open) {
  const shop = await openShop(server);
  const customer = await signUp(server);
  const page = await open(getBookingPath(shop), { as: customer });
  await option(page, '10:00').click();
  return { shop, customer, page };
}

/** Confirms, lets the server save the visit, and withholds the response until the timeout. */
async function confirmWithoutResponse(page, customer) {
  await page.route(BOOKING_URL, (route) => route.fetch(), { times: 1 });
  await button(page, 'Confirmar').click();
  await expect.poll(() => listUpcomingVisits(customer)).toHaveLength(1);
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText(
    'O servidor demorou para responder.',
  );
}

test('acceptance 3: of two customers confirming one slot, one gets "just taken"', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const people = [];
  for (const name of ['Ana', 'Beto']) {
    const customer = await signUp(server, name);
    const page = await open(getBookingPath(shop), { as: customer });
    await option(page, 'Otávio Dono').click();
    await option(page, 'amanhã').click();
    await option(page, '10:00').click();
    await page.getByLabel('Observação').fill('Máquina 2');
    people.push({ customer, page });
  }

  const statuses = await Promise.all(
    people.map(async ({ page }) => {
      const response = page.waitForResponse(BOOKING_URL);
      await button(page, 'Confirmar').click();
      return (await response).status();
    }),
  );
  expect(statuses.toSorted()).toEqual([200, 409]);
  await expect(
    shown(people[statuses.indexOf(200)].page, 'Horário confirmado!'),
  ).toBeVisible();

  const { page, customer } = people[statuses.indexOf(409)];
  await expect(page.getByRole('alert')).toContainText(
    'Este horário acabou de ser reservado',
  );
  await expect(option(page, '10:00')).toHaveCount(0);
  await expect(shown(page, 'Dia e horário')).toBeInViewport();
  await expect(option(page, 'Otávio Dono')).toBeChecked();
  await inspect(page, 'booking-taken');
  await option(page, '10:30').click();
  await confirmBooking(page);
  expect(await listUpcomingVisits(customer)).toMatchObject([
    { date: TOMORROW, time: '10:30', note: 'Máquina 2' },
  ]);
});

test('a retry after a timeout returns the visit that was saved', async ({
  server,
  open,
  inspect,
}) => {
  const { customer, page } = await openBooking(server, open);
  await confirmWithoutResponse(page, customer);
  await inspect(page, 'booking-timeout');
  await button(page, 'Tentar novamente').click();
  await expect(shown(page, 'Horário confirmado!')).toBeVisible();
  expect(await listUpcomingVisits(customer)).toMatchObject([{ time: '10:00' }]);
});

test('a form edited after a timeout books no second visit', async ({
  server,
  open,
}) => {
  const { customer, page } = await openBooking(server, open);
  await confirmWithoutResponse(page, customer);
  await option(page, '10:15').click();
  // Past the refetch interval: a refetch would report 10:15 as taken.
  await page.clock.fastForward(60_000);
  await enterGuestName(page, 'Davi');
  await button(page, 'Confirmar').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    'A tentativa anterior foi salva',
  );
  await agree(page, 'Entendi');
  await expect(shown(page, '10:00 às 10:30')).toBeVisible();
  expect(await listUpcomingVisits(customer)).toMatchObject([
    { time: '10:00', guestName: null },
  ]);
});

test('Confirm is blocked offline, and works once the connection returns', async ({
  server,
  open,
}) => {
  const { customer, page } = await openBooking(server, open);
  await page.context().setOffline(true);
  await button(page, 'Confirmar').click();
  await expect(page.getByRole('alert')).toContainText('Você está offline');
  await page.context().setOffline(false);
  await confirmBooking(page);
  expect(await listUpcomingVisits(customer)).toMatchObject([{ time: '10:00' }]);
});

test('a 401 at Confirm asks for sign-in and resends the same booking', async ({
  server,
  open,
}) => {
  const { customer, page } = await openBooking(server, open);
  await page.getByLabel('Observação').fill('Sem navalha');
  await page.route(
    BOOKING_URL,
    async (route) => {
      await customer.must.delete('/auth/sessions/current');
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, 'Confirmar').click();
  await expect(page.getByRole('dialog')).toContainText('Sua sessão terminou');
  await signIn(page, server, customer.identifier);
  await expect(shown(page, 'Horário confirmado!')).toBeVisible();
  expect(await server.sql('select note from appointments')).toEqual([
    { note: 'Sem navalha' },
  ]);
});

test("a slot that overlaps the customer's own visit needs another person's name", async ({
  server,
  open,
}) => {
  const { shop, customer, page } = await openBooking(server, open);
  await hireBarber(server, shop);
  await book(customer.must, shop, '10:00');
  await button(page, 'Confirmar').click();
  await expect(page.getByRole('alert')).toContainText('para a mesma pessoa');
  await expect(page.getByRole('switch')).toBeInViewport();

  await enterGuestName(page, ' ');
  await button(page, 'Confirmar').click();
  await expect(shown(page, 'Preencha este campo.')).toBeInViewport();
  await page.getByLabel('Nome de quem será atendido').fill('Davi');
  await confirmBooking(page);
});

test('going back with an unsent note asks before discarding it', async ({
  server,
  open,
}) => {
  const { page } = await openBooking(server, open);
  await page.getByLabel('Observação').fill('Sem navalha');
  await button(page, 'Voltar').click();
  await agree(page, 'Continuar editando');
  await expect(page.getByLabel('Observação')).toHaveValue('Sem navalha');
});
