import { addDays } from '@aprumo/domain/days';
import sharp from 'sharp';
import {
  book,
  hireBarber,
  invite,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from './builders';
import { NOW, TODAY, TOMORROW, at } from './time';

export const PHOTO = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

/** A premium shop with one record of every kind. Those of a barber are all Bruno's. */
export async function openBusyShop(server) {
  server.clock.hold(NOW);
  const shop = await openShop(server, { premium: true });
  const { owner, path, serviceId } = shop;
  const barber = await hireBarber(server, shop, 'Bruno Barbeiro');
  const colleague = await hireBarber(server, shop, 'Célio Colega');
  const former = await hireBarber(server, shop, 'Dario Desativado');
  const customer = await signUp(server, 'Zuleica Freguesa');
  const { barberId } = barber;
  const add = (what, body) => owner.must.post(`${path}/${what}`, body);

  await owner.must.patch(`${path}/barbers/${barberId}`, { commissionPct: 40 });
  const served = await book(customer.must, shop, '09:00', { barberId });
  const coming = await book(customer.must, shop, '09:00', {
    barberId,
    day: TOMORROW,
    note: 'Alergia à loção',
  });
  const stranger = await walkIn(owner.must, shop, '09:30', {
    barberId,
    walkInName: 'Zeferino Avulso',
    walkInPhone: '92 99888-7766',
  });
  const formersOwn = await walkIn(owner.must, shop, '09:00', {
    barberId: former.barberId,
    walkInPhone: '92 99888-5544',
  });

  server.clock.hold(at('10:00'));
  await setStatus(owner.must, served, 'completed', { paymentMethod: 'pix' });
  await setStatus(owner.must, formersOwn, 'completed');
  await owner.must.patch(`${path}/barbers/${former.barberId}`, {
    active: false,
  });
  await barber.must.put(`${path}/pix-key`, { pixKey: 'bruno.pix@example.com' });
  await add('advances', { barberId, amountCents: 300 });
  const payout = await add('payouts', {
    barberId,
    from: TODAY,
    to: TODAY,
    expectedCents: 1500,
  });
  const advance = await add('advances', { barberId, amountCents: 500 });
  const rent = await add('expenses', {
    amountCents: 123456,
    category: 'Aluguel',
    date: TODAY,
    monthly: true,
  });
  // With this, Bruno's tomorrow is full.
  const off = await add(`barbers/${barberId}/time-off`, {
    from: TOMORROW,
    to: TOMORROW,
    startTime: '09:30',
    endTime: '18:00',
    reason: 'Dentista',
  });
  const waiter = await signUp(server, 'Waldir Espera');
  const entry = await waiter.must.post('/waiting-list', {
    shopId: shop.id,
    date: TOMORROW,
    serviceIds: [serviceId],
    barberId,
  });
  await add('closures', {
    from: addDays(TODAY, 20),
    to: addDays(TODAY, 20),
    reason: 'Reforma',
  });
  await add('photos', PHOTO);
  const invited = await invite(shop, 'Ivo Convidado');
  const { gallery } = await server.guest.must.get(path);

  return {
    shop,
    // Some of an owner's calls need a sign-in from the last minutes.
    people: {
      owner: await signUp(server, owner.name, owner.identifier),
      barber,
      colleague,
      former,
      customer,
      waiter,
    },
    ids: {
      shopId: shop.id,
      barberId,
      serviceId,
      appointmentId: coming.id,
      clientId: customer.id,
      photoId: gallery[0].id,
      timeOffId: off.id,
      expenseId: rent.id,
      repeatId: rent.repeatId,
      advanceId: advance.id,
      payoutId: payout.id,
      entryId: entry.id,
    },
    invited,
    startedVisit: stranger,
    /** What only the owner, Bruno or his customer may read. */
    secrets: [
      'Zuleica',
      'Zeferino',
      'Alergia',
      'Dentista',
      'bruno.pix',
      '123456,',
      customer.phone,
      stranger.walkInPhone,
      formersOwn.walkInPhone,
      barber.phone,
      owner.phone,
      coming.id,
      served.id,
      payout.id,
    ],
  };
}
