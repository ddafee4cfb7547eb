import {
  blockTime,
  hireBarber,
  openShop,
  setPlan,
  setStatus,
} from '../support/builders';
import { getVisitBlock } from './support/agenda';
import { expect, test } from './support/fixtures';
import { agree, button, option, shown } from './support/locators';
import { createBusySaturday } from './support/saturday';

test('acceptance 8: a barber in a free shop has no Comissões tab', async ({
  server,
  open,
  inspect,
}) => {
  const { shop, bruno } = await createBusySaturday(server);
  const page = await open('/barbeiro', { as: bruno });
  await expect(getVisitBlock(page, 'Carlos')).toBeVisible();
  await expect(getVisitBlock(page, 'Rafael')).toHaveCount(0);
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
  const { shop, owner, bruno, visit } = await createBusySaturday(server);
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
  await option(page, 'Semana').click();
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

test('a barber deletes time off that is beyond the booking horizon', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const barber = await hireBarber(server, shop);
  await blockTime(barber.must, shop, barber.barberId, {
    from: '2027-05-03',
    to: '2027-05-09',
    reason: 'Férias',
  });
  const page = await open('/barbeiro?date=2027-05-05', { as: barber });
  const timeOff = button(page, 'Férias: Bruno Barbeiro, 3 a 9 de maio de 2027');
  await expect(
    shown(page, 'Os agendamentos abrem 30 dias antes.'),
  ).toBeVisible();
  await inspect(page, 'barber-agenda-time-off');
  await timeOff.click();
  await agree(page, 'Liberar');
  await expect(timeOff).toHaveCount(0);
});
