// A process of its own, since Jest's phone presets cannot load the server. It
// tells its parent of a shop in mid-day, and serves it until they disconnect.
import {
  book,
  hireBarber,
  invite,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { startTestServer } from '../support/server';
import { at, TODAY } from '../support/time';

const server = await startTestServer();
process.once('disconnect', () => void server.stop());

const shop = await openShop(server, { premium: true });
const barber = await hireBarber(server, shop);
const { barberId } = barber;
const customer = await signUp(server);
await shop.owner.must.patch(`${shop.path}/barbers/${barberId}`, {
  commissionPct: 40,
});
const done = await book(customer.must, shop, '09:00', { barberId });
const coming = await book(customer.must, shop, '15:00', { barberId });
await walkIn(shop.owner.must, shop, '09:00');
server.clock.hold(at('10:00'));
await setStatus(barber.must, done, 'completed');
const payout = await shop.owner.must.post(`${shop.path}/payouts`, {
  barberId,
  from: TODAY,
  to: TODAY,
  expectedCents: 1800,
});

process.send({
  url: server.url,
  tokens: {
    customer: customer.token,
    owner: shop.owner.token,
    barber: barber.token,
  },
  params: {
    shopId: shop.id,
    slug: shop.slug,
    barberId,
    payoutId: payout.id,
    appointmentId: coming.id,
    clientId: (await shop.owner.must.get(`${shop.path}/clients`)).items[0].id,
    code: (await invite(shop, 'Convidado')).code,
  },
});
