import { pino } from 'pino';
import { describe, expect, test, vi } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  everyDay,
  move,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { deliverCopies, generateEmail } from '../support/notices';
import { TODAY } from '../support/time';

const server = await serverForFile({ log: pino({ level: 'silent' }) });

test('a move by the shop is e-mailed to the customer with a link to the visit', async () => {
  const shop = await openShop(server);
  const customer = await signUp(server, 'Edu', generateEmail());
  const visit = await book(customer.must, shop, '14:00');
  await move(shop.owner.must, visit, '16:00');

  const mails = await deliverCopies(server, customer);
  expect(mails).toMatchObject([
    { subject: 'Seu horário mudou · Navalha São Jorge' },
  ]);
  expect(mails[0].text).toContain('Agora é hoje, 1 de março, às 16:00');
  expect(mails[0].text).toContain(`/agendamentos/${shop.slug}/${visit.id}`);
  expect(server.outbox.read(customer.phone)).toEqual([]);
});

test('staff without an e-mail get no SMS about a booking', async () => {
  const shop = await openShop(server);
  await book((await signUp(server)).must, shop, '15:00');
  expect(await deliverCopies(server, shop.owner)).toEqual([]);
});

test('a queued move notice is not sent after the visit moves again', async () => {
  const shop = await openShop(server);
  const customer = await signUp(server);
  const visit = await book(customer.must, shop, '14:00');
  await move(shop.owner.must, visit, '15:00');
  await move(shop.owner.must, visit, '17:00');
  expect(await deliverCopies(server, customer)).toMatchObject([
    { text: expect.stringContaining('Agora é hoje, 1 de março, às 17:00') },
  ]);
});

describe('a cancellation by the shop, for a customer without an e-mail,', () => {
  async function cancelNewCustomersVisit() {
    const shop = await openShop(server);
    const customer = await signUp(server);
    const visit = await book(customer.must, shop, '15:00');
    await setStatus(shop.owner.must, visit, 'cancelled');
    return customer;
  }

  test('is sent by SMS', async () => {
    const customer = await cancelNewCustomersVisit();
    expect(await deliverCopies(server, customer)).toMatchObject([
      {
        text: 'Aprumo: A barbearia cancelou seu horário. Era hoje, 1 de março, às 15:00, em Navalha São Jorge.',
      },
    ]);
  });

  test('is retried after the SMS gateway fails', async () => {
    await server.runJobs();
    const customer = await cancelNewCustomersVisit();
    vi.spyOn(server.outbox, 'send').mockRejectedValueOnce(
      new Error('SMPP connection closed'),
    );
    expect(await deliverCopies(server, customer)).toHaveLength(0);
    expect(await deliverCopies(server, customer)).toHaveLength(1);
  });
});

describe("a premium shop's waiting-list notice links to the free time", () => {
  async function releaseSlotToWaitingCustomer(customer) {
    const shop = await openShop(server, {
      premium: true,
      hours: everyDay('09:00', '09:30'),
    });
    const visit = await walkIn(shop.owner.must, shop, '09:00');
    await customer.must.post('/waiting-list', {
      shopId: shop.id,
      date: TODAY,
      serviceIds: [shop.serviceId],
    });
    await setStatus(shop.owner.must, visit, 'cancelled');
    return shop;
  }

  test('by e-mail, with the services', async () => {
    const customer = await signUp(server, 'Edu', generateEmail());
    const { slug, serviceId } = await releaseSlotToWaitingCustomer(customer);
    const [mail] = await deliverCopies(server, customer);
    expect(mail.text).toContain(
      `/b/${slug}?serviceIds=${serviceId}&date=${TODAY}&time=09%3A00`,
    );
  });

  test('by SMS, with the date and time only', async () => {
    const customer = await signUp(server);
    const { slug } = await releaseSlotToWaitingCustomer(customer);
    const [sms] = await deliverCopies(server, customer);
    expect(sms.text).toBe(
      `Aprumo: vaga 01/03, 09:00. ${server.url}/b/${slug}?date=${TODAY}&time=09%3A00`,
    );
  });
});
