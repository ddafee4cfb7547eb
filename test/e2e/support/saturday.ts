import {
  book,
  everyDay,
  hireBarber,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../../support/builders';
import { at } from '../../support/time';

export const SATURDAY = '2027-03-06';
export const LONG_NAME =
  'Maximiliano Albuquerque de Vasconcellos Cavalcanti Figueiredo Bittencourt Junior';

/** A four-chair shop at 10:40 on a busy Saturday. */
export async function createBusySaturday(server, options = {}) {
  const shop = await openShop(server, {
    hours: everyDay('09:00', '18:00', {
      breakStarts: '12:30',
      breakEnds: '13:30',
    }),
    services: [
      { name: 'Corte', priceCents: 4500, durationMin: 30 },
      { name: 'Barba', priceCents: 3000, durationMin: 30 },
      { name: 'Sobrancelha', priceCents: 1500, durationMin: 15 },
    ],
    ...options,
  });
  const owner = { ...shop.owner, barberId: shop.barberId };
  const bruno = await hireBarber(server, shop, 'Bruno Sales');
  const caio = await hireBarber(server, shop, 'Caio Prado');
  const davi = await hireBarber(server, shop, 'Davi Rocha');
  const [cut, beard, brow] = shop.services.map(({ id }) => id);
  const bookWalkIn = (
    { barberId },
    time,
    walkInName,
    serviceIds = [cut],
    overrides = {},
  ) =>
    walkIn(owner.must, shop, time, {
      day: SATURDAY,
      barberId,
      walkInName,
      serviceIds,
      ...overrides,
    });

  const carlos = await signUp(server, 'Carlos Mendes', '+5592988887777');
  const earlierNoShow = await book(carlos.must, shop, '09:00');
  const visit = await book(carlos.must, shop, '10:30', {
    day: SATURDAY,
    barberId: bruno.barberId,
    note: 'Máquina 2 nas laterais',
  });
  const completedVisit = await bookWalkIn(
    owner,
    '09:30',
    'João Simões',
    [cut, beard],
    {
      walkInPhone: '92 99123-4567',
    },
  );
  const noShow = await bookWalkIn(caio, '10:00', 'Pedro Lima');
  await bookWalkIn(davi, '10:00', 'Rafael Souza');
  await bookWalkIn(caio, '10:30', LONG_NAME, [cut, brow]);
  await bookWalkIn(bruno, '11:00', 'Tiago Reis', [brow]);
  await bookWalkIn(owner, '11:30', 'Marcos Vieira', [beard]);
  await owner.must.post(`${shop.path}/barbers/${davi.barberId}/time-off`, {
    from: SATURDAY,
    to: SATURDAY,
    startTime: '11:00',
    endTime: '12:00',
    reason: 'Dentista',
  });

  server.clock.hold(at('10:40', SATURDAY));
  await setStatus(owner.must, earlierNoShow, 'no_show');
  await setStatus(owner.must, noShow, 'no_show');
  await setStatus(owner.must, completedVisit, 'completed', {
    paymentMethod: 'pix',
  });

  const findVisit = async (name, date = SATURDAY) => {
    const { items } = await owner.must.get(`${shop.path}/appointments`, {
      date,
    });
    return items.findLast(({ customerName }) => customerName === name);
  };
  return { shop, owner, bruno, caio, davi, visit, bookWalkIn, findVisit };
}
