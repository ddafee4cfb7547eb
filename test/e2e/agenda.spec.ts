import { addDays } from '@aprumo/domain/days';
import {
  hireBarber,
  openShop,
  setPlan,
  setStatus,
  walkIn,
} from '../support/builders';
import { at } from '../support/time';
import { expect, taps, test } from './support/fixtures';
import { LONG_NAME, SATURDAY, busySaturday } from './support/saturday';

const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
const block = (page, name) =>
  button(page, new RegExp(`^\\d\\d:\\d\\d, ${name}`));
const answer = (page, name) =>
  button(page.getByRole('alertdialog'), name).click();
const closed = (page) => expect(page.getByRole('dialog')).toHaveCount(0);

test('a walk-in takes 3 taps and one field, and completing with a method takes 3', async ({
  server,
  open,
  inspect,
}) => {
  const { owner, saved } = await busySaturday(server);
  const page = await open('/loja/agenda', {
    as: owner,
    timezoneId: 'Asia/Tokyo',
  });
  await expect(
    page.getByRole('radio', { name: 'sábado, 6 de março, 7 atendimentos' }),
  ).toBeChecked();
  await expect(block(page, 'Carlos')).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Davi' })).toBeInViewport({
    ratio: 1,
  });
  await inspect(page, 'agenda-day');

  await button(page, 'Agendar com Otávio Dono às 10:30').click();
  await page.getByLabel('Nome do cliente').fill('Wagner Luz');
  await page.getByRole('checkbox', { name: 'Barba' }).click();
  await inspect(page, 'agenda-walk-in');
  await button(page, 'Agendar').click();
  await closed(page);
  expect(await taps(page)).toBe(3);

  await block(page, 'Wagner Luz').click();
  await page.getByRole('radio', { name: 'Dinheiro' }).click();
  await button(page, /^Concluir/).click();
  await expect(block(page, 'Wagner Luz.*Concluído')).toBeVisible();
  expect(await taps(page)).toBe(6);
  expect(await saved('Wagner Luz')).toMatchObject({
    start: at('10:30', SATURDAY),
    barberId: owner.barberId,
    priceCents: 3000,
    paymentMethod: 'cash',
  });
});

test('the walk-in sheet suggests, refuses an overlap, asks about a break and blocks time', async ({
  server,
  open,
  inspect,
}) => {
  const { owner, saved } = await busySaturday(server);
  const page = await open('/loja/agenda', { as: owner });
  await button(page, 'Novo agendamento').click();
  await expect(page.getByText('Hoje, 10:40 · Otávio Dono')).toBeVisible();
  await page.getByLabel('Nome do cliente').fill('simoes');
  await button(page, /^João Simões/).click();
  await expect(page.getByLabel('Telefone')).toHaveValue('(92) 99123-4567');
  await button(page, 'Agendar').click();
  await expect(page.getByText('Escolha um serviço.')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Corte' }).click();
  await page.getByLabel('Horário', { exact: true }).fill('1115');
  await expect(
    page.getByRole('radio', { name: 'Otávio · ocupado' }),
  ).toBeChecked();
  await button(page, 'Agendar').click();
  await expect(page.getByRole('alert')).toContainText('já tem um atendimento');
  await inspect(page, 'agenda-walk-in-refused');
  await page.getByLabel('Horário', { exact: true }).fill('12h30');
  await page.getByLabel('Telefone').fill('99123-4567');
  await button(page, 'Agendar').click();
  await expect(page.getByText(/^Falta o DDD/)).toBeVisible();
  await expect(page.getByLabel('Telefone')).toBeFocused();
  await page.getByLabel('Telefone').fill('092 99123.4567');
  await button(page, 'Agendar').click();
  await answer(page, 'Agendar mesmo assim');
  await closed(page);
  expect(await saved('João Simões')).toMatchObject({
    time: '12:30',
    walkInPhone: '+5592991234567',
  });

  const slot = button(page, 'Agendar com Bruno Sales às 14:00');
  await slot.click();
  await button(page, 'Bloquear').click();
  await page.getByLabel('Motivo').fill('Banco');
  await button(page, /^Bloquear/).click();
  await expect(slot).toHaveCount(0);
  await button(page, 'Banco: Bruno Sales, de 14:00 até 15:00').click();
  await answer(page, /^Liberar/);
  await expect(slot).toBeVisible();
});

test('the visit sheet shows the client, completes with changes, and tells who did what', async ({
  server,
  open,
  inspect,
}) => {
  const { owner, saved } = await busySaturday(server);
  const page = await open('/loja/agenda', { as: owner });
  const sheet = page.getByRole('dialog');
  await block(page, 'Carlos').click();
  for (const text of [
    'Já faltou 1 vez',
    'Máquina 2 nas laterais',
    'Agendado pelo app',
    '(92) 98888-7777',
  ]) {
    await expect(sheet.getByText(text)).toBeVisible();
  }
  await inspect(page, 'visit-sheet');

  await page.evaluate(() => {
    window['opened'] = [];
    window.open = (url) => void window['opened'].push(url);
  });
  await button(page, 'WhatsApp').click();
  expect(await page.evaluate(() => window['opened'])).toEqual([
    'https://wa.me/5592988887777',
  ]);

  await button(page, 'Adicionar serviço').click();
  await button(page, 'Barba').click();
  await button(page, 'Alterar valor de Corte').click();
  await page.getByLabel('Valor de Corte').fill('39,999');
  await expect(button(page, /^Concluir/)).toBeDisabled();
  await page.getByLabel('Valor de Corte').fill('39,9');
  await page.getByRole('radio', { name: 'Pix' }).click();
  await inspect(page, 'visit-bill');
  await button(page, /^Concluir · R\$\s69,90/).click();

  await block(page, 'Carlos.*Concluído').click();
  await expect(
    sheet.getByText('Concluído por R$ 69,90 em vez de R$ 45,00'),
  ).toBeVisible();
  await expect(sheet.getByText('Carlos Mendes · 01/03 às 07:00')).toBeVisible();
  await expect(sheet.getByText('Otávio Dono · 06/03 às 10:40')).toBeVisible();
  await expect(button(page, 'Cancelar')).toHaveCount(0);
  await inspect(page, 'visit-completed');
  await button(page, 'Desfazer conclusão').click();
  await answer(page, 'Desfazer');
  await expect(block(page, 'Carlos.*Agendado')).toBeVisible();
  expect(await saved('Carlos Mendes')).toMatchObject({
    priceCents: 4500,
    paymentMethod: null,
  });
});

test('the visit sheet reassigns, moves, marks a no-show and cancels', async ({
  server,
  open,
  inspect,
}) => {
  const { owner, saved } = await busySaturday(server);
  const page = await open('/loja/agenda', { as: owner });
  await block(page, 'Carlos').click();
  await button(page, 'Trocar barbeiro').click();
  await expect(
    page.getByRole('radio', { name: 'Caio · ocupado' }),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Davi · livre' }).click();
  await inspect(page, 'visit-reassign');
  await button(page, 'Confirmar').click();
  await expect(block(page, 'Carlos.*com Davi')).toBeVisible();

  const monday = addDays(SATURDAY, 2);
  await block(page, LONG_NAME).click();
  await button(page, 'Remarcar').click();
  await page.getByLabel('Dia', { exact: true }).fill(monday);
  await page.getByRole('radio', { name: '09:15' }).click();
  await inspect(page, 'visit-move');
  await button(page, 'Mover para seg, 8 mar, 09:15').click();
  await expect(block(page, LONG_NAME)).toHaveCount(0);
  expect(await saved(LONG_NAME, monday)).toMatchObject({ time: '09:15' });

  await expect(block(page, 'Rafael.*Em aberto')).toBeVisible();
  await block(page, 'Carlos').click();
  await button(page, 'Faltou').click();
  await answer(page, 'Marcar falta');
  await expect(block(page, 'Carlos.*Faltou')).toBeVisible();
  await inspect(page, 'agenda-no-show');
  await button(page, 'Agendar com Davi Rocha às 10:30').click({
    position: { x: 60, y: 20 },
    trial: true,
  });

  await block(page, 'Marcos').click();
  await expect(button(page, 'Remarcar')).toBeVisible();
  await expect(button(page, /^Concluir|^Faltou/)).toHaveCount(0);
  await button(page, 'Cancelar').click();
  await answer(page, 'Cancelar atendimento');
  await expect(block(page, 'Marcos')).toHaveCount(0);
  await button(page, 'Ver em lista').click();
  await expect(button(page, /Marcos Vieira.*Cancelado/)).toBeVisible();
  await inspect(page, 'agenda-list');
});

test("a change on the barber's phone reaches the owner's within 10 seconds", async ({
  server,
  open,
}) => {
  const { owner, bruno } = await busySaturday(server);
  const counter = await open('/loja/agenda', { as: owner });
  await expect(block(counter, 'Carlos.*Agendado')).toBeVisible();
  await counter.clock.pauseAt(
    (await counter.evaluate(() => Date.now())) + 5000,
  );

  const chair = await open('/barbeiro', { as: bruno });
  await block(chair, 'Carlos').click();
  await expect(button(chair, 'Faltou')).toBeVisible();
  await expect(
    button(chair, /^Cancelar|^Remarcar|^Trocar|^Alterar valor/),
  ).toHaveCount(0);
  await button(chair, /^Concluir/).click();
  await expect(block(chair, 'Carlos.*Concluído')).toBeVisible();

  await counter.clock.runFor(9000);
  await expect(block(counter, 'Carlos.*Concluído')).toBeVisible();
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
  const last = block(page, 'Wagner.*com Zeca');
  await last.scrollIntoViewIfNeeded();
  await expect(page.getByRole('heading', { name: 'Zeca' })).toBeInViewport();
  await expect(
    page.getByRole('heading', { name: 'Bruno' }),
  ).not.toBeInViewport();
  await expect(page.getByText('16:30', { exact: true })).toBeInViewport();
  expect((await last.boundingBox()).width).toBeGreaterThan(78);
  await inspect(page, 'agenda-15-barbers');

  await page.setViewportSize({ width: 1280, height: 800 });
  for (const name of ['Otávio', 'João Brito', 'Zeca']) {
    await expect(page.getByRole('heading', { name })).toBeInViewport();
  }
});

test('acceptance 8: a barber in a free shop has no Comissões tab', async ({
  server,
  open,
  inspect,
}) => {
  const { shop, bruno } = await busySaturday(server);
  const page = await open('/barbeiro', { as: bruno });
  await expect(block(page, 'Carlos')).toBeVisible();
  await expect(block(page, 'Rafael')).toHaveCount(0);
  await expect(page.getByRole('tab')).toContainText([
    'Agenda',
    'Histórico',
    'Conta',
  ]);
  await expect(page.getByRole('tab', { name: 'Comissões' })).toHaveCount(0);
  await inspect(page, 'barber-agenda');

  await setPlan(server, shop, 'active');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Comissões' })).toBeVisible();
});

test('a deactivated barber reads their history, without phones or actions', async ({
  server,
  open,
  inspect,
}) => {
  const { shop, owner, bruno, visit } = await busySaturday(server);
  await setStatus(bruno.must, visit, 'completed');
  await owner.must.patch(`${shop.path}/barbers/${bruno.barberId}`, {
    active: false,
  });
  const page = await open('/barbeiro', { as: bruno });
  await expect(button(page, /Carlos Mendes/)).toBeVisible();
  await expect(page.getByText('Você não está mais na equipe')).toBeVisible();
  await expect(button(page, /Tiago|^Agendar|^Novo/)).toHaveCount(0);
  await inspect(page, 'barber-deactivated');

  await page.getByRole('tab', { name: 'Histórico' }).click();
  await button(page, 'Período anterior').click();
  await expect(page.getByText('Nenhum atendimento no período')).toBeVisible();
  await page.getByRole('radio', { name: 'Semana' }).click();
  await expect(
    page.getByRole('heading', { name: 'Hoje, 6 de março' }),
  ).toBeVisible();
  await inspect(page, 'barber-history');
  await button(page, /Carlos Mendes/).click();
  await expect(page.getByText('Bruno Sales · 06/03 às 10:40')).toBeVisible();
  await expect(
    page.getByRole('dialog').getByRole('button'),
  ).toHaveAccessibleName('Fechar');
});

test('acceptance 11: offline, the saved agenda shows and a new booking is refused', async ({
  server,
  open,
  inspect,
}) => {
  const { owner, bruno, seat, saved } = await busySaturday(server);
  await seat(bruno, '09:00', 'Nelson Prado', undefined, {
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
    await expect(block(page, 'Carlos')).toBeVisible();
    await button(page, 'Próxima semana').click();
    await expect(block(page, 'Nelson')).toBeVisible();
    return page;
  }
  await restartOffline('/barbeiro/conta', bruno);
  const page = await restartOffline('/loja', owner);
  await button(page, 'Próxima semana').click();
  await expect(button(page, 'Tentar novamente')).toBeVisible();
  await button(page, 'Hoje').click();
  await expect(
    page.getByText(/Sem conexão. Dados salvos/).filter({ visible: true }),
  ).toBeVisible();
  await inspect(page, 'agenda-offline');

  await block(page, 'Carlos').click();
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
  expect(await saved('Wagner Luz')).toBeUndefined();
  await button(page, 'Agendar').click();
  await expect(block(page, 'Wagner Luz')).toBeVisible();

  // Any other day stays too, once it has been seen.
  await page.getByRole('radio', { name: /^segunda, 1 de março/ }).click();
  await expect(block(page, 'Carlos.*Faltou')).toBeVisible();
  await page.route(API, (route) => route.abort());
  await page.reload();
  await expect(block(page, 'Carlos.*Faltou')).toBeVisible();
});
