import { readFile } from 'node:fs/promises';
import { addDays } from '@aprumo/domain/days';
import {
  book,
  everyDay,
  hireBarber,
  newPhone,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { TODAY, TOMORROW, at } from '../support/time';
import { confirmBooking, service } from './support/booking';
import { expect, fieldsFilled, signIn, taps, test } from './support/fixtures';
import { agree, button, option, shown } from './support/locators';

const bookingOf = (shop) => `/agendar/${shop.id}?serviceIds=${shop.serviceId}`;
const visitsOf = async (customer) =>
  (await customer.must.get('/appointments')).items;

test('acceptance 2: before 08:00, a 09:00–12:00 shop offers 09:00 to 11:30', async ({
  server,
  open,
}) => {
  const shop = await openShop(server, {
    hours: everyDay('09:00', '12:00'),
    services: [{ name: 'Corte', priceCents: 4500, durationMin: 30 }],
  });
  const page = await open(`/agendar/${shop.id}`);
  await expect(option(page, 'hoje, 1 de março')).toBeChecked();
  await expect(option(page, /^\d\d:\d\d$/)).toHaveText(
    '09:00 09:15 09:30 09:45 10:00 10:15 10:30 10:45 11:00 11:15 11:30'.split(
      ' ',
    ),
  );
});

test('acceptance 3: of two who confirm one time, one is told that it was just taken', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const people = [];
  for (const name of ['Ana', 'Beto']) {
    const customer = await signUp(server, name);
    const page = await open(bookingOf(shop), { as: customer });
    await option(page, 'Otávio Dono').click();
    await option(page, 'amanhã').click();
    await option(page, '10:00').click();
    await page.getByLabel('Observação').fill('Máquina 2');
    people.push({ customer, page });
  }

  const statuses = await Promise.all(
    people.map(async ({ page }) => {
      const reply = page.waitForResponse('**/api/v1/appointments');
      await button(page, 'Confirmar').click();
      return (await reply).status();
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
  expect(await visitsOf(customer)).toMatchObject([
    { date: TOMORROW, time: '10:30', note: 'Máquina 2' },
  ]);
});

test('a guest goes from first launch to a booking in 8 taps and 3 fields', async ({
  server,
  open,
  inspect,
}) => {
  await openShop(server, { lat: -3.11, lng: -60.02 });
  const page = await open('/', {
    geolocation: { latitude: -3.12, longitude: -60.02 },
  });
  await button(page, /^Sou cliente/).click();
  const locate = button(page, /^Usar minha localização/);
  await locate.waitFor();
  // Stands for the answer to the system's prompt, which that tap brings up.
  await page.context().grantPermissions(['geolocation']);
  await locate.click();
  await button(page, /^Navalha São Jorge/).click();
  await button(page, /^Corte/).click();
  await option(page, '10:00').click();
  await button(page, 'Confirmar').click();
  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText([
    'Entre para confirmar',
  ]);
  await inspect(page, 'booking-sign-in');
  await signIn(page, server, newPhone(), 'Ana Lima');

  await expect(shown(page, 'Horário confirmado!')).toBeVisible();
  await expect(shown(page, '10:00 às 10:30')).toBeVisible();
  expect(await taps(page)).toBeLessThanOrEqual(8);
  expect(await fieldsFilled(page)).toBe(3);
});

test('several services for a child, into the calendar and My Appointments', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server, {
    hours: everyDay('09:00', '20:00').map((day) => ({
      ...day,
      closed: day.weekday === 3,
    })),
    services: [
      { name: 'Corte', priceCents: 4500, durationMin: 30 },
      { name: 'Barba', priceCents: 3000, durationMin: 30 },
      { name: 'Sobrancelha', priceCents: 1590, durationMin: 15 },
    ],
  });
  await hireBarber(server, shop, 'Bruno Lima');
  const caio = await hireBarber(server, shop, 'Caio');
  await shop.owner.must.patch(`${shop.path}/barbers/${caio.barberId}`, {
    serviceIds: [shop.serviceId],
  });
  const customer = await signUp(server);
  await book(customer.must, shop, '15:00');

  const page = await open(`/agendar/${shop.id}`, { as: customer });
  await expect(option(page, 'Qualquer barbeiro')).toBeChecked();
  await inspect(page, 'booking-start');
  await option(page, 'Caio').click();
  await service(page, 'Corte').click();
  await service(page, 'Sobrancelha').click();
  await expect(
    shown(page, 'Caio não faz tudo o que você escolheu'),
  ).toBeVisible();
  await expect(shown(page, 'R$ 60,90')).toBeVisible();
  await option(page, 'Bruno Lima').click();
  await button(page, 'Ver horários').click();
  await expect(option(page, 'quarta, 3 de março, fechado')).toBeInViewport();
  await option(page, 'amanhã').click();
  await option(page, '09:30').click();
  await expect(
    shown(page, 'Cancele ou remarque até amanhã, às 07:30.'),
  ).toBeInViewport();
  await inspect(page, 'booking-times');

  await page.getByRole('switch', { name: 'É para outra pessoa' }).click();
  await button(page, 'Confirmar').click();
  await expect(shown(page, 'Preencha este campo.')).toBeInViewport();
  await page.getByLabel('Nome de quem será atendido').fill(' Davi ');
  await inspect(page, 'booking-details');
  await button(page, 'Voltar').click();
  await agree(page, 'Continuar editando');
  await confirmBooking(page);
  await inspect(page, 'confirmation');

  const download = page.waitForEvent('download');
  await button(page, 'Adicionar ao calendário').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'DTSTART:20270302T133000Z',
  );

  await button(page, 'Adicionar às minhas visitas').click();
  const card = button(
    page,
    /^Navalha São Jorge Corte \+ Sobrancelha para Davi, com Bruno Lima.*09:30/,
  );
  await expect(card).toBeInViewport();
  await inspect(page, 'appointments');
  await card.click();
  await expect(button(page, 'Ver barbearia')).toBeVisible();
  await inspect(page, 'appointment');
});

test('the last visit is booked again in 3 taps, also once its barber or a service is gone', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const { barberId } = await hireBarber(server, shop, 'Bruno');
  const customer = await signUp(server);
  const serviceIds = shop.services.map(({ id }) => id);
  const last = await book(customer.must, shop, '09:00', {
    serviceIds,
    barberId,
  });
  server.clock.hold(at('07:00', addDays(TODAY, 14)));
  await setStatus(shop.owner.must, last, 'completed');

  const page = await open('/descobrir', { as: customer });
  await expect(shown(page, 'Sua última visita')).toBeVisible();
  await inspect(page, 'discover-repeat');
  await button(page, 'Repetir').click();
  await option(page, '11:00').click();
  await confirmBooking(page);
  expect(await taps(page)).toBe(3);
  expect(await visitsOf(customer)).toMatchObject([
    { barberId, priceCents: 7500, time: '11:00' },
  ]);

  await shop.owner.must.patch(`${shop.path}/barbers/${barberId}`, {
    active: false,
  });
  await shop.owner.must.patch(`${shop.path}/services/${serviceIds[1]}`, {
    archived: true,
  });
  await page.goto('/agendamentos');
  await page.getByRole('tab', { name: 'Anteriores' }).click();
  await button(page, 'Repetir').click();
  await expect(
    shown(page, 'A barbearia não oferece mais: Barba.'),
  ).toBeVisible();
  await expect(shown(page, 'Bruno não atende mais aqui')).toBeVisible();
  await inspect(page, 'booking-repeat');
  await option(page, '14:00').click();
  await confirmBooking(page);
  expect((await visitsOf(customer))[1]).toMatchObject({
    barberId: shop.barberId,
    priceCents: 4500,
  });
});

test('a full day offers the next free one and the waiting list, whose notice leads to the time', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server, { hours: everyDay('09:00', '10:00') });
  await walkIn(shop.owner.must, shop, '09:00');
  const leaving = await walkIn(shop.owner.must, shop, '09:30');
  const customer = await signUp(server);

  const page = await open(bookingOf(shop), { as: customer });
  await expect(option(page, 'amanhã')).toBeChecked();
  await option(page, 'hoje, 1 de março, lotado').click();
  await expect(button(page, 'Próxima vaga: ter, 2 mar')).toBeVisible();
  await button(page, 'Avise-me se abrir vaga').click();
  await button(page, 'Sair da lista').click();
  await button(page, 'Avise-me se abrir vaga').click();
  await expect(shown(page, 'Você está na lista de espera')).toBeVisible();
  await inspect(page, 'booking-full-day');
  await page.goto('/agendamentos');
  await expect(shown(page, 'Corte com qualquer barbeiro')).toBeVisible();
  await inspect(page, 'appointments-waiting');

  await setStatus(shop.owner.must, leaving, 'cancelled');
  await page.clock.fastForward(30_000);
  await page.getByRole('tab', { name: 'Avisos, 1 novo' }).click();
  await button(page, /^Abriu uma vaga/).click();
  await expect(option(page, '09:30')).toBeChecked();
  await confirmBooking(page);
  expect(await visitsOf(customer)).toMatchObject([
    { date: TODAY, time: '09:30' },
  ]);
});

test('a retry after a lost reply gives the same visit, edited or not, and never "just taken"', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const customer = await signUp(server);
  const page = await open(bookingOf(shop), { as: customer });
  async function loseReply(time) {
    await page.route('**/api/v1/appointments', (route) => route.fetch(), {
      times: 1,
    });
    await option(page, time).click();
    await button(page, 'Confirmar').click();
    await expect
      .poll(async () => (await visitsOf(customer)).at(-1)?.time)
      .toBe(time);
    await page.clock.fastForward(15_000);
    await expect(page.getByRole('alert')).toContainText(
      'O servidor demorou para responder.',
    );
  }

  await loseReply('10:00');
  await inspect(page, 'booking-timeout');
  await button(page, 'Tentar novamente').click();
  await expect(shown(page, 'Horário confirmado!')).toBeVisible();

  await page.goto(bookingOf(shop));
  await loseReply('11:00');
  await option(page, '11:15').click();
  // Long enough for the free times to be due for another look.
  await page.clock.fastForward(60_000);
  await page.getByLabel('Observação').fill('Sem navalha');
  await page.getByRole('switch', { name: 'É para outra pessoa' }).click();
  await page.getByLabel('Nome de quem será atendido').fill('Davi');
  await button(page, 'Confirmar').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    'A tentativa anterior foi salva',
  );
  await agree(page, 'Entendi');
  await expect(shown(page, '11:00 às 11:30')).toBeVisible();
  expect(await visitsOf(customer)).toMatchObject([
    { time: '10:00' },
    { time: '11:00', guestName: null },
  ]);
});

for (const timezoneId of ['America/Sao_Paulo', 'UTC', 'Asia/Tokyo']) {
  test(`late in the evening, a Manaus shop reads the same from ${timezoneId}`, async ({
    server,
    open,
  }) => {
    server.clock.hold(at('23:10', '2027-03-30'));
    const shop = await openShop(server, { hours: everyDay('20:00', '00:00') });
    const customer = await signUp(server);
    const page = await open(bookingOf(shop), { as: customer, timezoneId });

    await expect(option(page, 'hoje, 30 de março, encerrado')).toBeVisible();
    await expect(
      shown(page, 'Amanhã, 31 de março (horário de Manaus)'),
    ).toBeVisible();
    await option(page, '20:30').click();
    await confirmBooking(page);
    await expect(shown(page, /Amanhã, 31 de março\s*20:30/)).toBeVisible();
    await button(page, 'Adicionar às minhas visitas').click();
    await expect(
      button(page, /Amanhã, 31 de março · 20:30 \(horário de Manaus\)/),
    ).toBeVisible();
    expect(await visitsOf(customer)).toMatchObject([
      { start: '2027-04-01T00:30:00.000Z' },
    ]);
  });
}

test('the choice outlives being offline and a lapsed sign-in', async ({
  server,
  open,
}) => {
  const shop = await openShop(server);
  const customer = await signUp(server);
  const page = await open(bookingOf(shop), { as: customer });
  await option(page, '10:00').click();
  await page.getByLabel('Observação').fill('Sem navalha');

  await page.context().setOffline(true);
  await button(page, 'Confirmar').click();
  await expect(page.getByRole('alert')).toContainText('Você está offline');
  await page.context().setOffline(false);

  // The sign-in ends while Confirm is on its way.
  await page.route(
    '**/api/v1/appointments',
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
