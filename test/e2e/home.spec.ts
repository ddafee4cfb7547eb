import {
  blockTime,
  book,
  hireBarber,
  invite,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { TOMORROW, at } from '../support/time';
import { expect, test } from './support/fixtures';
import { agree, button, shown } from './support/locators';

test('a new shop sees its next steps, and the owner starts and stops cutting', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server, { ownerIsBarber: false });
  const page = await open('/loja', { as: shop.owner });
  await expect(shown(page, '0 de 5 concluídos')).toBeVisible();
  await inspect(page, 'home-new');

  await button(page, /Nenhum barbeiro ativo/).click();
  const cutting = page.getByRole('switch', { name: 'Eu também atendo' });
  await cutting.click();
  await expect(shown(page, '1 barbeiro ativo')).toBeVisible();
  await page.getByRole('tab', { name: 'Início' }).click();
  await button(page, 'Agende o primeiro cliente').click();
  await expect(
    page.getByRole('dialog', { name: 'Novo agendamento' }),
  ).toBeVisible();
  await button(page, 'Fechar').click();

  await page.getByRole('tab', { name: 'Equipe' }).click();
  await cutting.click();
  await agree(page, 'Parar de atender');
  await expect(shown(page, 'Ninguém atendendo')).toBeVisible();
});

test("a new shop's empty client list and agenda lead to the team", async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server, { ownerIsBarber: false });
  const page = await open('/loja/clientes', { as: shop.owner });
  await expect(shown(page, 'Nenhum cliente ainda')).toBeVisible();
  await inspect(page, 'clients-empty');

  await button(page, 'Agendar cliente').click();
  await expect(shown(page, 'Ninguém atende ainda')).toBeVisible();
  await inspect(page, 'agenda-no-barbers');
  await button(page, 'Ver equipe').click();
  await expect(page).toHaveURL(/\/loja\/equipe$/);
});

test('home shows the day and leads to what needs attention, and to the clients', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const owner = shop.owner.must;
  const { barberId } = await hireBarber(server, shop);
  const customer = await signUp(server, 'Antônio Conceição');
  const came = await book(customer.must, shop, '09:00');
  const missed = await book(customer.must, shop, '10:00');
  await book(customer.must, shop, '10:00', { day: TOMORROW, barberId });
  await blockTime(owner, shop, barberId, { from: TOMORROW });
  await walkIn(owner, shop, '11:00', {
    walkInName: 'Wagner Reis',
    walkInPhone: '92 98888-7777',
  });
  await walkIn(owner, shop, '14:00', {
    walkInName: 'Maximiliano Bartolomeu de Albuquerque Cavalcanti',
  });
  await invite(shop, 'Davi');
  server.clock.hold(at('13:00'));
  await setStatus(owner, came, 'completed');
  await setStatus(owner, missed, 'no_show');

  const page = await open('/loja', { as: shop.owner });
  await expect(button(page, /^Hoje\s*3\s*atendimentos/)).toBeVisible();
  for (const matter of ['1 agendamento para remanejar', '1 convite pendente'])
    await expect(button(page, matter)).toBeVisible();
  await inspect(page, 'home');
  await button(page, /^14:00.*Maximiliano/).scrollIntoViewIfNeeded();
  await inspect(page, 'home-next');
  await button(page, /Wagner Reis.*há 6 h/).scrollIntoViewIfNeeded();
  await inspect(page, 'home-activity');

  await button(page, '1 atendimento em aberto').click();
  await expect(shown(page, /O horário já passou/)).toBeVisible();
  await inspect(page, 'open-visits');
  await button(page, /Wagner Reis/).click();
  await button(page, /^Concluir/).click();
  await expect(shown(page, 'Tudo em dia')).toBeVisible();
  await button(page, 'Voltar').click();
  await expect(button(page, /^Concluídos\s*2/)).toBeVisible();

  await button(page, 'Clientes').click();
  await expect(button(page, /Maximiliano.*Sem visitas/)).toBeVisible();
  await inspect(page, 'clients');
  await page.getByRole('searchbox').fill('antonio');
  await expect(button(page, /Wagner/)).toHaveCount(0);
  await button(page, /Antônio Conceição.*1 visita.*1 falta/).click();
  await expect(button(page, /Corte/)).toHaveText([
    /Remanejar/,
    /Faltou/,
    /Concluído/,
  ]);
  await inspect(page, 'client');

  await page.route(/\/api\/|\/health/, (route) => route.abort());
  await page.goto('/loja');
  await expect(shown(page, /Sem conexão/)).toBeVisible();
  await expect(button(page, /^Concluídos\s*2/)).toBeVisible();
});
