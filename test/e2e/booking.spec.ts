import { readFile } from 'node:fs/promises';
import { addDays } from '@aprumo/domain/days';
import {
  book,
  changeBarber,
  everyDay,
  hireBarber,
  newPhone,
  openShop,
  setStatus,
  signUp,
} from '../support/builders';
import { TODAY, at } from '../support/time';
import {
  confirmBooking,
  enterGuestName,
  getBookingPath,
  listUpcomingVisits,
  service,
} from './support/booking';
import {
  countFilledFields,
  expect,
  signIn,
  taps,
  test,
} from './support/fixtures';
import { button, option, shown } from './support/locators';

/** A customer whose visit with Bruno, for both services, was 14 days ago. */
async function createReturningCustomer(server) {
  const shop = await openShop(server);
  const { barberId } = await hireBarber(server, shop, 'Bruno');
  const customer = await signUp(server);
  const serviceIds = shop.services.map(({ id }) => id);
  const visit = await book(customer.must, shop, '09:00', {
    serviceIds,
    barberId,
  });
  server.clock.hold(at('07:00', addDays(TODAY, 14)));
  await setStatus(shop.owner.must, visit, 'completed');
  return { shop, customer, barberId };
}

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
  const locateButton = button(page, /^Usar minha localização/);
  await locateButton.waitFor();
  // Simulates accepting the system's permission prompt, which is not counted.
  await page.context().grantPermissions(['geolocation']);
  await locateButton.click();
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
  expect(await countFilledFields(page)).toBe(3);
});

test('a visit with several services goes from Booking to the calendar and My Appointments', async ({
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

  const page = await open(`/agendar/${shop.id}`, { as: await signUp(server) });
  await expect(option(page, 'Qualquer barbeiro')).toBeChecked();
  await inspect(page, 'booking-start');
  await service(page, 'Corte').click();
  await service(page, 'Sobrancelha').click();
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
  await enterGuestName(page, ' Davi ');
  await expect(shown(page, 'Para Davi')).toBeVisible();
  await inspect(page, 'booking-details');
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
  await expect(button(page, 'WhatsApp')).toBeVisible();
  await inspect(page, 'appointment');
});

test('selecting a service that the barber does not do falls back to any barber', async ({
  server,
  open,
}) => {
  const shop = await openShop(server);
  const { barberId } = await hireBarber(server, shop, 'Caio');
  await changeBarber(shop.owner.must, shop, barberId, {
    serviceIds: [shop.serviceId],
  });

  const page = await open(`/agendar/${shop.id}?barberId=${barberId}`);
  await service(page, 'Barba').click();
  await expect(
    shown(page, 'Caio não faz tudo o que você escolheu'),
  ).toBeVisible();
  await expect(option(page, 'Qualquer barbeiro')).toBeChecked();
});

test('the last visit is repeated in 3 taps', async ({
  server,
  open,
  inspect,
}) => {
  const { customer, barberId } = await createReturningCustomer(server);
  const page = await open('/descobrir', { as: customer });
  await expect(shown(page, 'Sua última visita')).toBeVisible();
  await inspect(page, 'discover-repeat');
  await button(page, 'Repetir').click();
  await option(page, '11:00').click();
  await confirmBooking(page);
  expect(await taps(page)).toBe(3);
  expect(await listUpcomingVisits(customer)).toMatchObject([
    { barberId, priceCents: 7500, time: '11:00' },
  ]);
});

test('a repeat drops a deactivated barber and an archived service', async ({
  server,
  open,
  inspect,
}) => {
  const { shop, customer, barberId } = await createReturningCustomer(server);
  await changeBarber(shop.owner.must, shop, barberId, { active: false });
  await shop.owner.must.patch(`${shop.path}/services/${shop.services[1].id}`, {
    archived: true,
  });

  const page = await open('/agendamentos', { as: customer });
  await page.getByRole('tab', { name: 'Anteriores' }).click();
  await button(page, 'Repetir').click();
  await expect(
    shown(page, 'A barbearia não oferece mais: Barba.'),
  ).toBeVisible();
  await expect(shown(page, 'Bruno não atende mais aqui')).toBeVisible();
  await inspect(page, 'booking-repeat');
  await option(page, '14:00').click();
  await confirmBooking(page);
  expect(await listUpcomingVisits(customer)).toMatchObject([
    { barberId: shop.barberId, priceCents: 4500 },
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
    const page = await open(getBookingPath(shop), { as: customer, timezoneId });

    await expect(option(page, 'hoje, 30 de março, encerrado')).toBeVisible();
    await expect(
      shown(page, 'Amanhã, 31 de março (horário de Manaus)'),
    ).toBeVisible();
    await option(page, '20:30').click();
    await confirmBooking(page);
    await expect(shown(page, /Amanhã, 31 de março\s*20:30/)).toBeVisible();
    await button(page, 'Adicionar às minhas visitas').click();
    await button(
      page,
      /Amanhã, 31 de março · 20:30 No horário de Manaus/,
    ).click();
    await expect(
      shown(page, /Amanhã, 31 de março\s*20:30 às 21:00/),
    ).toBeVisible();
    await button(page, 'Voltar').click();
    await page.getByRole('tab', { name: 'Descobrir' }).click();
    await expect(
      button(page, /^Sua próxima visita.*Amanhã, 31 de março · 20:30/),
    ).toBeVisible();
    expect(await listUpcomingVisits(customer)).toMatchObject([
      { start: '2027-04-01T00:30:00.000Z' },
    ]);
  });
}
