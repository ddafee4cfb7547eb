import {
  book,
  hireBarber,
  move,
  openShop,
  setStatus,
  signUp,
} from '../support/builders';
import { TOMORROW, at } from '../support/time';
import { confirmBooking } from './support/booking';
import { expect, test } from './support/fixtures';
import { button, option, shown } from './support/locators';

const reminderTimes = (page) =>
  expect.poll(() =>
    page.evaluate(() => recordings.reminders.map((reminder) => reminder.at)),
  );
const statusOf = async (customer, visit) =>
  (await customer.must.get(`/appointments/${visit.id}`)).status;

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
  expect(await statusOf(customer, visit)).toBe('booked');
});

test("rescheduling and cancelling take the phone's reminder along", async ({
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
  await reminderTimes(page).toEqual([at('13:00')]);

  await button(page, 'Remarcar').click();
  // The visit does not stand in its own way.
  await expect(option(page, '15:15')).toBeEnabled();
  await expect(page.getByText('horário de Manaus')).toHaveCount(0);
  await inspect(page, 'reschedule');
  await option(page, '17:00').click();
  await button(page, 'Confirmar').click();
  await expect(button(page, /· 17:00/)).toBeVisible();
  await reminderTimes(page).toEqual([at('15:00')]);

  await button(page, 'Cancelar').click();
  await button(page, 'Cancelar agendamento').click();
  await expect(shown(page, 'Nenhum agendamento ainda')).toBeVisible();
  await inspect(page, 'appointments-empty');
  await reminderTimes(page).toEqual([]);
  await page.getByRole('tab', { name: 'Anteriores' }).click();
  await expect(shown(page, 'Cancelado por você')).toBeVisible();
  await inspect(page, 'appointments-past');
  expect(await statusOf(customer, visit)).toBe('cancelled');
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

  const api = /\/api\/|\/health/;
  await page.route(api, (route) => route.abort());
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

  await page.unroute(api);
  await page.clock.fastForward(3000);
  await expect(shown(page, 'Sem conexão')).toBeHidden();
  expect((await customer.must.get('/appointments')).items).toHaveLength(1);
});

test("the shop's changes reach the phone in the background, and a tap opens the visit", async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const { barberId } = await hireBarber(server, shop, 'Bruno');
  const customer = await signUp(server);
  const visit = await book(customer.must, shop, '15:00', {
    barberId: shop.barberId,
  });
  const page = await open('/descobrir', { as: customer });
  await reminderTimes(page).toEqual([at('13:00')]);
  await expect(shown(page, 'Sua próxima visita')).toBeVisible();
  await inspect(page, 'discover-next-visit');
  const wake = () =>
    page.evaluate(() =>
      recordings
        .backgroundSync()
        .then(() => JSON.parse(JSON.stringify(recordings))),
    );

  await move(shop.owner.must, visit, '15:00', { barberId });
  expect((await wake()).reminders).toMatchObject([
    { body: expect.stringContaining('com Bruno') },
  ]);
  await setStatus(shop.owner.must, visit, 'cancelled');
  await wake();
  expect(await wake()).toMatchObject({
    reminders: [],
    shown: [
      { title: 'Troca de barbeiro' },
      { title: 'A barbearia cancelou seu horário' },
    ],
  });

  await page.evaluate(() =>
    recordings.openNotification(recordings.shown[1].data),
  );
  await expect(shown(page, 'Cancelado pela barbearia')).toBeVisible();
  await button(page, 'Voltar').click();
  await page.getByRole('tab', { name: 'Avisos, 1 novo' }).click();
  await expect(button(page, /^Troca de barbeiro Não lido/)).toBeVisible();
  await inspect(page, 'notices');
  await button(page, 'Marcar como lidos').click();
  await expect(
    page.getByRole('tab', { name: 'Avisos', exact: true }),
  ).toBeVisible();
  expect(
    await server.sql('select push_token from users where id = $1', [
      customer.id,
    ]),
  ).toEqual([{ push_token: 'dev-installation' }]);
});

test("the owner's bell counts a new booking, whose notice opens it in the agenda", async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  await book((await signUp(server, 'Ana Lima')).must, shop, '15:00', {
    day: TOMORROW,
  });
  const page = await open('/loja', { as: shop.owner });
  await button(page, 'Avisos, 1 novo').click();
  await expect(button(page, 'Adicionar e-mail')).toBeVisible();
  await inspect(page, 'notices-staff');
  await button(page, 'Adicionar e-mail').click();
  await button(
    page.getByRole('dialog', { name: 'Adicionar e-mail' }),
    'Fechar',
  ).click();
  await button(page, /^Novo agendamento Não lido/).click();
  await expect(page.getByRole('dialog')).toContainText('Ana Lima');
});
