import { everyDay, hireBarber, openShop } from '../support/builders';
import { jpeg } from '../support/pictures';
import { service } from './support/booking';
import { expect, test } from './support/fixtures';
import { button, option } from './support/locators';

test('a guest reads a whole profile and starts booking from it', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server, {
    description: 'Corte clássico, toalha quente e café passado na hora.',
    hours: everyDay('09:00', '18:00', {
      breakStarts: '12:00',
      breakEnds: '13:00',
    }).slice(1),
    lat: -3.13,
    lng: -60.02,
  });
  await hireBarber(server, shop);
  for (const color of ['#7C4A21', '#1F5F5B', '#8C2F39']) {
    await shop.owner.must.post(`${shop.path}/photos`, await jpeg(color));
  }
  await shop.owner.must.post(`${shop.path}/closures`, {
    from: '2027-03-25',
    to: '2027-03-27',
    reason: 'Páscoa',
  });

  const page = await open(`/barbearias/${shop.id}`, {
    timezoneId: 'Asia/Tokyo',
  });
  await expect(page.getByText('Fechado · abre às 09:00')).toBeVisible();
  await expect(page.getByText('(92) 3232-1000')).toBeVisible();
  await expect(button(page, 'WhatsApp')).toBeVisible();
  await inspect(page, 'shop-profile');

  await button(page, /Agendar com Bruno/).scrollIntoViewIfNeeded();
  await inspect(page, 'shop-profile-services');

  await expect(page.getByText(/horário de Manaus/)).toBeVisible();
  await expect(
    page.getByText(/^SegundaHoje09:00 às 12:00\s13:00 às 18:00$/),
  ).toBeVisible();
  await expect(page.getByText(/^DomingoFechado$/)).toBeVisible();
  await expect(
    page.getByText('25 a 27 de março de 2027 · Páscoa'),
  ).toBeVisible();
  await page.getByRole('img', { name: shop.name }).scrollIntoViewIfNeeded();
  await inspect(page, 'shop-profile-hours');

  await button(page, 'Foto 2 de 3').click();
  const viewer = page.getByRole('dialog');
  await expect(viewer.getByAltText('Foto 2 de 3')).toBeInViewport({
    ratio: 0.9,
  });
  await inspect(page, 'shop-profile-viewer');
  await viewer.hover();
  await page.mouse.wheel(360, 0);
  await expect(viewer.getByAltText('Foto 3 de 3')).toBeInViewport({
    ratio: 0.99,
  });
  await expect(button(page, 'Próxima foto')).toBeDisabled();
  await button(page, 'Foto anterior').click();
  await expect(viewer.getByText('Foto 2 de 3')).toBeVisible();
  await button(page, 'Fechar').click();

  await button(page, /^Barba\s/).click();
  await expect(service(page, 'Barba')).toBeChecked();
  await button(page, 'Voltar').click();
  await button(page, /Agendar com Bruno/).click();
  await expect(option(page, 'Bruno')).toBeChecked();
});

test('a shop with no barbers offers its contacts instead of Booking', async ({
  server,
  open,
}) => {
  const shop = await openShop(server, { ownerIsBarber: false });
  const page = await open(`/barbearias/${shop.id}`);
  await expect(page.getByText(/ainda não tem horários pelo app/)).toBeVisible();
  await expect(button(page, /Agendar|Corte/)).toHaveCount(0);

  await page.goto(`/agendar/${shop.id}`);
  await expect(page.getByText('Agenda fechada por enquanto')).toBeVisible();
  await expect(button(page, 'WhatsApp')).toBeVisible();
});

test("a closed shop's profile leads to Discover", async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  await server.sql('update shops set published = false');
  const page = await open(`/barbearias/${shop.id}`);
  await expect(page.getByText('Barbearia não encontrada')).toBeVisible();
  await inspect(page, 'shop-profile-not-found');
  await button(page, 'Ver outras barbearias').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});
