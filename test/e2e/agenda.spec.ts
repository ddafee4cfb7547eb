import { addDays } from '@aprumo/domain/days';
import { hireBarber, openShop, walkIn } from '../support/builders';
import { getVisitBlock } from './support/agenda';
import { expect, test } from './support/fixtures';
import { button, option } from './support/locators';
import { SATURDAY, createBusySaturday } from './support/saturday';

test("a change on the barber's phone reaches the owner's within 10 seconds", async ({
  server,
  open,
}) => {
  const { owner, bruno } = await createBusySaturday(server);
  const ownerPage = await open('/loja/agenda', { as: owner });
  await expect(getVisitBlock(ownerPage, 'Carlos.*Agendado')).toBeVisible();
  await ownerPage.clock.pauseAt(
    (await ownerPage.evaluate(() => Date.now())) + 5000,
  );

  const barberPage = await open('/barbeiro', { as: bruno });
  await getVisitBlock(barberPage, 'Carlos').click();
  await expect(button(barberPage, 'Faltou')).toBeVisible();
  await expect(
    button(barberPage, /^Cancelar|^Remarcar|^Trocar|^Alterar valor/),
  ).toHaveCount(0);
  await button(barberPage, /^Concluir/).click();
  await expect(getVisitBlock(barberPage, 'Carlos.*Concluído')).toBeVisible();

  // The paused clock allows 9 s for the poll; rendering its reply needs timers again.
  const pollResponse = ownerPage.waitForResponse((response) =>
    response.url().endsWith(`/appointments?date=${SATURDAY}`),
  );
  await ownerPage.clock.runFor(9000);
  await pollResponse;
  await ownerPage.clock.resume();
  await expect(getVisitBlock(ownerPage, 'Carlos.*Concluído')).toBeVisible();
});

test('with 15 barbers the names and the hours stay in view', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const names =
    'Bruno,Caio,Davi,Enzo,Fábio,Gil,Hugo,Igor,João Alves,João Brito,Luan,Nei,Wellington,Zeca';
  for (const [index, name] of names.split(',').entries()) {
    const { barberId } = await hireBarber(server, shop, name);
    await walkIn(shop.owner.must, shop, index % 2 ? '17:00' : '16:15', {
      barberId,
    });
  }
  const page = await open('/loja/agenda', { as: shop.owner });
  const lastBlock = getVisitBlock(page, 'Wagner.*com Zeca');
  await lastBlock.scrollIntoViewIfNeeded();
  await expect(page.getByRole('heading', { name: 'Zeca' })).toBeInViewport();
  await expect(
    page.getByRole('heading', { name: 'Bruno' }),
  ).not.toBeInViewport();
  await expect(page.getByText('16:30', { exact: true })).toBeInViewport();
  expect((await lastBlock.boundingBox()).width).toBeGreaterThan(78);
  await inspect(page, 'agenda-15-barbers');

  await option(page, /^terça/).click();
  await expect(lastBlock).toHaveCount(0);
  await expect(
    page.getByRole('heading', { name: 'Wellington' }),
  ).toBeInViewport();

  await page.setViewportSize({ width: 1280, height: 800 });
  for (const name of ['Otávio', 'João Brito', 'Zeca']) {
    await expect(page.getByRole('heading', { name })).toBeInViewport();
  }
});

test('acceptance 11: offline, the saved agenda shows and a new booking is refused', async ({
  server,
  open,
  inspect,
}) => {
  const { owner, bruno, bookWalkIn, findVisit } =
    await createBusySaturday(server);
  await bookWalkIn(bruno, '09:00', 'Nelson Prado', undefined, {
    day: addDays(SATURDAY, 7),
  });
  const API = /\/api\/|\/health/;

  // Neither has opened the agenda before the connection goes.
  async function restartOffline(path, as) {
    const page = await open(path, { as });
    await page.waitForFunction(
      () =>
        Object.keys(localStorage).filter((key) =>
          /:shopId\/(appointments|setup)/.test(key),
        ).length === 9,
    );
    await page.route(API, (route) => route.abort());
    await page.reload();
    await page.getByRole('tab', { name: 'Agenda' }).click();
    await expect(getVisitBlock(page, 'Carlos')).toBeVisible();
    await button(page, 'Próxima semana').click();
    await expect(getVisitBlock(page, 'Nelson')).toBeVisible();
    return page;
  }
  await restartOffline('/barbeiro/conta', bruno);
  const page = await restartOffline('/loja', owner);
  await button(page, 'Próxima semana').click();
  await expect(button(page, 'Tentar novamente')).toBeVisible();
  await inspect(page, 'agenda-error');
  await button(page, 'Hoje').click();
  await expect(
    page.getByText(/Sem conexão. Dados salvos/).filter({ visible: true }),
  ).toBeVisible();
  await inspect(page, 'agenda-offline');

  await getVisitBlock(page, 'Carlos').click();
  await expect(page.getByText('(92) 98888-7777')).toBeVisible();
  await button(page, 'Fechar').click();
  await button(page, 'Agendar com Otávio Dono às 11:00').click();
  await page.getByLabel('Nome do cliente').fill('Wagner Luz');
  await page.getByRole('checkbox', { name: 'Corte' }).click();
  await button(page, 'Agendar').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'Você está offline',
  );

  await page.unroute(API);
  await page.clock.fastForward(3000);
  await expect(page.getByText(/Sem conexão/)).toHaveCount(0);
  expect(await findVisit('Wagner Luz')).toBeUndefined();
  await button(page, 'Agendar').click();
  await expect(getVisitBlock(page, 'Wagner Luz')).toBeVisible();

  // Any other day stays too, once it has been seen.
  await option(page, /^segunda, 1 de março/).click();
  await expect(getVisitBlock(page, 'Carlos.*Faltou')).toBeVisible();
  await page.route(API, (route) => route.abort());
  await page.reload();
  await expect(getVisitBlock(page, 'Carlos.*Faltou')).toBeVisible();
});
