import {
  everyDay,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { TODAY } from '../support/time';
import {
  confirmBooking,
  getBookingPath,
  listUpcomingVisits,
} from './support/booking';
import { expect, test } from './support/fixtures';
import { button, option, shown } from './support/locators';

/** A shop with no free slot today. */
async function openFullShop(server) {
  const shop = await openShop(server, { hours: everyDay('09:00', '10:00') });
  await walkIn(shop.owner.must, shop, '09:00');
  const lastVisit = await walkIn(shop.owner.must, shop, '09:30');
  return { shop, lastVisit };
}

test('a full day offers the waiting list, whose notice opens the freed slot', async ({
  server,
  open,
  inspect,
}) => {
  const { shop, lastVisit } = await openFullShop(server);
  const customer = await signUp(server);

  const page = await open(getBookingPath(shop), { as: customer });
  await expect(option(page, 'amanhã')).toBeChecked();
  await option(page, 'hoje, 1 de março, lotado').click();
  await expect(button(page, 'Próxima vaga: ter, 2 mar')).toBeVisible();
  await button(page, 'Avise-me se abrir vaga').click();
  await button(page, 'Sair da lista').scrollIntoViewIfNeeded();
  await inspect(page, 'booking-full-day');
  await button(page, 'Voltar').click();

  await setStatus(shop.owner.must, lastVisit, 'cancelled');
  await page.clock.fastForward(30_000);
  await page.getByRole('tab', { name: 'Avisos, 1 novo' }).click();
  await button(page, /^Abriu uma vaga/).click();
  await expect(option(page, '09:30')).toBeChecked();
  await confirmBooking(page);
  expect(await listUpcomingVisits(customer)).toMatchObject([
    { date: TODAY, time: '09:30' },
  ]);
});

test('an entry in My Appointments opens its day, where it can be withdrawn', async ({
  server,
  open,
  inspect,
}) => {
  const { shop } = await openFullShop(server);
  const customer = await signUp(server);
  await customer.must.post('/waiting-list', {
    shopId: shop.id,
    serviceIds: [shop.serviceId],
    date: TODAY,
  });

  const page = await open('/agendamentos', { as: customer });
  await expect(shown(page, 'Corte com qualquer barbeiro')).toBeVisible();
  await inspect(page, 'appointments-waiting');
  await button(page, 'Ver horários').click();
  await expect(shown(page, 'Você está na lista de espera')).toBeVisible();
  await button(page, 'Sair da lista').click();
  await expect(button(page, 'Avise-me se abrir vaga')).toBeVisible();
  expect((await customer.must.get('/waiting-list')).items).toEqual([]);
});
