import { book, openShop, signUp } from '../support/builders';
import { TOMORROW, at } from '../support/time';
import {
  confirmBooking,
  getReminderTimes,
  listUpcomingVisits,
} from './support/booking';
import { expect, signIn, test } from './support/fixtures';
import { button, option, shown } from './support/locators';

const getVisitStatus = async (customer, visit) =>
  (await customer.must.get(`/appointments/${visit.id}`)).status;

/** Opens Reschedule for today's 10:00 visit, with 17:00 selected. */
async function openReschedule(server, open) {
  const shop = await openShop(server);
  const customer = await signUp(server);
  const visit = await book(customer.must, shop, '10:00');
  const page = await open(`/agendar/${shop.id}?rescheduleId=${visit.id}`, {
    as: customer,
  });
  await option(page, '17:00').click();
  return { customer, page };
}

test('acceptance 6: an hour before, only the shop can cancel', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const customer = await signUp(server);
  const visit = await book(customer.must, shop, '10:00');
  server.clock.hold(at('09:00'));

  const page = await open('/agendamentos', { as: customer });
  await button(page, 'Cancelar').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Faltam menos de 2 horas. Agora só a barbearia pode cancelar.',
  );
  await expect(button(page, 'Ligar')).toBeVisible();
  await expect(button(page, 'WhatsApp')).toBeVisible();
  await inspect(page, 'appointment-too-late');
  expect(await getVisitStatus(customer, visit)).toBe('booked');
});

test("a deadline that passes while rescheduling replaces the form with the shop's contacts", async ({
  server,
  open,
  inspect,
}) => {
  const { page } = await openReschedule(server, open);
  server.clock.hold(at('08:01'));
  await button(page, 'Confirmar').click();
  await expect(
    shown(page, 'Agora só a barbearia pode remarcar.'),
  ).toBeVisible();
  await expect(button(page, 'WhatsApp')).toBeVisible();
  await inspect(page, 'reschedule-too-late');
});

test('a session that expires while rescheduling asks for sign-in and keeps the selection', async ({
  server,
  open,
}) => {
  const { customer, page } = await openReschedule(server, open);
  await customer.must.delete('/auth/sessions/current');
  await page.clock.fastForward(30_000);
  await signIn(page, server, customer.identifier);
  await expect(option(page, '17:00')).toBeChecked();
});

test('rescheduling and cancelling update the scheduled reminder', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const customer = await signUp(server);
  const visit = await book(customer.must, shop, '15:00');
  const page = await open('/agendamentos', {
    as: customer,
    timezoneId: 'America/Manaus',
  });
  await expect.poll(() => getReminderTimes(page)).toEqual([at('13:00')]);

  await button(page, 'Remarcar').click();
  // The visit being moved does not block the slots that it overlaps.
  await expect(option(page, '15:15')).toBeEnabled();
  await expect(page.getByText('horário de Manaus')).toHaveCount(0);
  await inspect(page, 'reschedule');
  await option(page, '17:00').click();
  await button(page, 'Confirmar').click();
  await expect(button(page, /· 17:00/)).toBeVisible();
  await expect.poll(() => getReminderTimes(page)).toEqual([at('15:00')]);

  await button(page, 'Cancelar').click();
  await button(page, 'Cancelar agendamento').click();
  await expect(shown(page, 'Nenhum agendamento ainda')).toBeVisible();
  await inspect(page, 'appointments-empty');
  await expect.poll(() => getReminderTimes(page)).toEqual([]);
  await page.getByRole('tab', { name: 'Anteriores' }).click();
  await expect(shown(page, 'Cancelado por você')).toBeVisible();
  await inspect(page, 'appointments-past');
  expect(await getVisitStatus(customer, visit)).toBe('cancelled');
});

test('a visit stays readable offline after a restart, and a blocked write is never replayed', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server, {
    name: 'Barbearia e Clube de Cavalheiros Dom Pedro de Alcântara Francisco Antônio e Neto',
    services: [
      {
        name: 'Dia do noivo completo, com corte, barba, massagem e brinde para todos os amigos',
        priceCents: 1_000_000,
        durationMin: 240,
      },
    ],
  });
  const customer = await signUp(server);
  const page = await open(`/agendar/${shop.id}?date=${TOMORROW}&time=10:00`, {
    as: customer,
  });
  await expect(option(page, '10:00')).toBeChecked();
  await inspect(page, 'booking-long-names');
  await confirmBooking(page);
  // My Appointments is saved without ever having been opened.
  await page.waitForFunction(() =>
    Object.entries(localStorage).some(
      ([key, saved]) =>
        key.includes('upcoming') && saved.includes('Dia do noivo'),
    ),
  );

  const apiPattern = /\/api\/|\/health/;
  await page.route(apiPattern, (route) => route.abort());
  await page.goto('/agendamentos');
  await expect(
    shown(page, /Sem conexão\. Dados salvos em 01\/03/),
  ).toBeVisible();
  await inspect(page, 'appointments-offline');
  await button(page, /· 10:00/).click();
  await expect(shown(page, '(92) 3232-1000')).toBeVisible();
  await button(page, 'Cancelar').click();
  await button(page, 'Cancelar agendamento').click();
  await expect(page.getByRole('alert')).toContainText('Você está offline');
  await inspect(page, 'appointment-offline');

  await page.unroute(apiPattern);
  await page.clock.fastForward(3000);
  await expect(shown(page, 'Sem conexão')).toBeHidden();
  expect(await listUpcomingVisits(customer)).toHaveLength(1);
});
