import { join } from 'node:path';
import { addDays } from '@aprumo/domain/days';
import {
  book,
  freeTimes,
  hireBarber,
  invite,
  openShop,
  signUp,
  walkIn,
} from '../support/builders';
import { TODAY, TOMORROW } from '../support/time';
import { expectSheetClosed } from './support/agenda';
import { expect, test } from './support/fixtures';
import { agree, button, option, shown } from './support/locators';
import { LONG_NAME } from './support/saturday';

test("the owner sets a barber's name, photo, services, hours and rate", async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server, { premium: true });
  const { barberId } = await hireBarber(server, shop);
  await hireBarber(server, shop, LONG_NAME);
  await invite(shop, 'Davi');
  for (const time of ['09:00', '10:00', '11:00'])
    await walkIn(shop.owner.must, shop, time, { barberId });
  const page = await open('/loja/equipe', { as: shop.owner });
  const saveSheet = async () => {
    await button(page, 'Salvar').click();
    await expectSheetClosed(page);
  };

  const card = button(page, /Bruno Barbeiro.*3 atendimentos hoje.*17% ocupado/);
  await expect(card).toBeVisible();
  await inspect(page, 'team');
  await card.click();
  await button(page, /Nome e foto/).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Escolher foto').click();
  await (
    await chooser
  ).setFiles(join(import.meta.dirname, '../../client/assets/icon.png'));
  await expect(button(page, 'Remover foto')).toBeEnabled();
  await page.getByLabel('Nome na agenda').fill('Bruninho');
  await inspect(page, 'barber-profile');
  await saveSheet();

  await button(page, /Serviços que faz/).click();
  await page.getByRole('checkbox', { name: 'Barba' }).click();
  await inspect(page, 'barber-services');
  await saveSheet();

  await button(page, /Horário de trabalho/).click();
  await page.getByRole('switch', { name: 'O mesmo da barbearia' }).click();
  await button(page, /^Terça/).click();
  await page.getByLabel('Entra às').fill('14h');
  await button(page, 'Aplicar').click();
  await inspect(page, 'barber-hours');
  await saveSheet();

  await button(page, /Comissão/).click();
  const rateField = page.getByRole('textbox', { name: 'Percentual' });
  await rateField.fill('140');
  await button(page, 'Salvar').click();
  await expect(shown(page, /0 a 100/)).toBeVisible();
  await inspect(page, 'barber-commission');
  await rateField.fill('37,5%');
  await saveSheet();

  await expect(button(page, /37,5% de cada atendimento/)).toBeVisible();
  await inspect(page, 'barber');
  expect((await server.guest.must.get(shop.path)).barbers[1]).toMatchObject({
    displayName: 'Bruninho',
    photo: { smallUrl: expect.stringMatching(/^\/photos\//) },
    serviceIds: [shop.serviceId],
  });
  expect((await freeTimes(server, shop, { barberId, date: TOMORROW }))[0]).toBe(
    '14:00',
  );
});

test("time off disappears from a customer's times, and comes back when freed", async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  await walkIn(shop.owner.must, shop, '10:00', { day: addDays(TODAY, 9) });
  const page = await open(`/loja/equipe/${shop.barberId}`, { as: shop.owner });
  await expect(shown(page, 'Recurso Premium')).toBeVisible();
  await button(page, 'Adicionar').click();
  await page.getByRole('tab', { name: 'Algumas horas' }).click();
  await page.getByLabel('Começa às').fill('9h30');
  await page.getByLabel('Termina às').fill('1730');
  await inspect(page, 'time-off-hours');
  await button(page, 'Bloquear').click();
  await expect(shown(page, '09:30 às 17:30')).toBeVisible();

  const customer = await open(
    `/agendar/${shop.id}?serviceIds=${shop.serviceId}`,
  );
  const times = option(customer, /^\d\d:\d\d$/);
  await expect(times).toHaveText(['09:00', '17:30']);

  await button(page, 'Adicionar').click();
  await page.getByLabel('Primeiro dia').fill(addDays(TODAY, 7));
  await page.getByLabel('Último dia').fill(addDays(TODAY, 13));
  await page.getByLabel('Motivo').fill('Férias');
  await inspect(page, 'time-off-days');
  await button(page, 'Bloquear').click();
  await expect(shown(page, '1 agendamento será afetado')).toBeVisible();
  await agree(page, 'Salvar mesmo assim');
  await expect(shown(page, '1 agendamento para remanejar')).toBeVisible();
  await shown(page, '7 dias · Férias').scrollIntoViewIfNeeded();
  await inspect(page, 'barber-time-off');

  await button(page, /Liberar Hoje/).click();
  await agree(page, 'Liberar');
  await expect(shown(page, 'Horário liberado')).toBeVisible();
  await customer.reload();
  await expect(times).toHaveCount(35);
});

test('deactivating a barber flags their visits, which the owner reassigns, moves and cancels', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const { barberId } = await hireBarber(server, shop);
  const day = TOMORROW;
  const customer = await signUp(server, 'Ana Lima');
  const visit = await book(customer.must, shop, '09:00', { barberId, day });
  for (const [time, walkInName] of [
    ['10:00', LONG_NAME],
    ['11:00', 'Caio'],
    ['14:00', 'Davi'],
    ['15:00', 'Enzo'],
  ]) {
    await walkIn(shop.owner.must, shop, time, { barberId, day, walkInName });
  }
  for (const time of ['14:00', '15:00'])
    await walkIn(shop.owner.must, shop, time, { day });

  const page = await open(`/loja/equipe/${barberId}`, { as: shop.owner });
  const card = (name) => page.getByRole('group', { name, exact: true });
  await button(page, 'Desativar barbeiro').click();
  await expect(shown(page, /5 agendamentos ficam pendentes/)).toBeVisible();
  await inspect(page, 'barber-deactivate');
  await agree(page, 'Desativar barbeiro');
  await expect(card('Ana Lima')).toBeVisible();
  await inspect(page, 'flagged');

  await button(card('Ana Lima'), 'Passar para Otávio Dono').click();
  await expect(card('Ana Lima')).toHaveCount(0);
  expect((await customer.must.get(`/appointments/${visit.id}`)).barberId).toBe(
    shop.barberId,
  );

  await button(page, 'Distribuir entre a equipe').click();
  await expect(shown(page, 'Passar 2 agendamentos?')).toBeVisible();
  await agree(page, 'Distribuir');
  await expect(shown(page, /2 continuam na lista/)).toBeVisible();
  await agree(page, 'Entendi');
  await expect(card('Caio')).toHaveCount(0);
  await inspect(page, 'flagged-left');

  await button(card('Davi'), 'Outro horário').click();
  await option(page, 'Otávio').click();
  await option(page, '16:00').click();
  await button(page, /Mover para/).click();
  await button(card('Enzo'), 'Cancelar').click();
  await agree(page, 'Cancelar atendimento');
  await expect(shown(page, 'Tudo resolvido')).toBeVisible();
  await inspect(page, 'flagged-empty');

  await button(page, 'Voltar').click();
  await button(page, 'Reativar barbeiro').click();
  await expect(button(page, 'Desativar barbeiro')).toBeVisible();
});
