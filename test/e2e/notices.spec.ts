import {
  book,
  hireBarber,
  move,
  openShop,
  setStatus,
  signUp,
} from '../support/builders';
import { TOMORROW, at } from '../support/time';
import { getReminderTimes } from './support/booking';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';

test("the shop's changes reach the phone in the background, and a tap opens the visit", async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const { barberId } = await hireBarber(server, shop, 'Bruno');
  const customer = await signUp(server);
  const visit = await book(customer.must, shop, '15:00', {
    barberId: shop.barberId,
  });
  const page = await open('/descobrir', { as: customer });
  await expect.poll(() => getReminderTimes(page)).toEqual([at('13:00')]);
  await expect(shown(page, 'Sua próxima visita')).toBeVisible();
  await inspect(page, 'discover-next-visit');
  const runBackgroundSync = () =>
    page.evaluate(() =>
      recordings
        .backgroundSync()
        .then(() => JSON.parse(JSON.stringify(recordings))),
    );

  await move(shop.owner.must, visit, '15:00', { barberId });
  expect((await runBackgroundSync()).reminders).toMatchObject([
    { body: expect.stringContaining('com Bruno') },
  ]);
  await setStatus(shop.owner.must, visit, 'cancelled');
  await runBackgroundSync();
  expect(await runBackgroundSync()).toMatchObject({
    reminders: [],
    shown: [
      { title: 'Troca de barbeiro' },
      { title: 'A barbearia cancelou seu horário' },
    ],
  });

  await page.evaluate(() =>
    recordings.openNotification(recordings.shown[1].data),
  );
  await expect(shown(page, 'Cancelado pela barbearia')).toBeVisible();
  await button(page, 'Voltar').click();
  await page.getByRole('tab', { name: 'Avisos, 1 novo' }).click();
  await expect(button(page, /^Troca de barbeiro Não lido/)).toBeVisible();
  await inspect(page, 'notices');
  await button(page, 'Marcar como lidos').click();
  await expect(
    page.getByRole('tab', { name: 'Avisos', exact: true }),
  ).toBeVisible();
  expect(
    await server.sql('select push_token from users where id = $1', [
      customer.id,
    ]),
  ).toEqual([{ push_token: 'dev-installation' }]);
});

test("the owner's bell counts a new booking, whose notice opens it in the agenda", async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  await book((await signUp(server, 'Ana Lima')).must, shop, '15:00', {
    day: TOMORROW,
  });
  const page = await open('/loja', { as: shop.owner });
  await button(page, 'Avisos, 1 novo').click();
  await expect(button(page, 'Adicionar e-mail')).toBeVisible();
  await inspect(page, 'notices-staff');
  await button(page, 'Adicionar e-mail').click();
  await button(
    page.getByRole('dialog', { name: 'Adicionar e-mail' }),
    'Fechar',
  ).click();
  await button(page, /^Novo agendamento Não lido/).click();
  await expect(page.getByRole('dialog')).toContainText('Ana Lima');
});

test('the inbox offers to turn notifications on while they are off', async ({
  server,
  open,
  inspect,
}) => {
  const page = await open('/descobrir', { as: await signUp(server) });
  const noticesTab = page.getByRole('tab', { name: 'Avisos' });
  await noticesTab.waitFor();
  await expect
    .poll(() => page.evaluate('recordings.pushCalls'))
    .toContainEqual({ call: 'register' });
  await page.evaluate(() => (recordings.pushPermission = 'unasked'));

  await noticesTab.click();
  const banner = shown(page, 'As notificações estão desativadas');
  await expect(banner).toBeVisible();
  await inspect(page, 'notices-off');
  await button(page, 'Ativar notificações').click();
  await expect(banner).toBeHidden();
});
