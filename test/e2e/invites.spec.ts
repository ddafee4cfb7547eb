import { addDays } from '@aprumo/domain/days';
import {
  hireBarber,
  invite,
  newPhone,
  openShop,
  signUp,
  walkIn,
} from '../support/builders';
import { TODAY, at } from '../support/time';
import { expect, signIn, test } from './support/fixtures';
import { agree, button, shown } from './support/locators';

test('acceptance 7: an invited barber opens the link, signs in and sees only their own agenda', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  await walkIn(shop.owner.must, shop, '09:00', {
    walkInName: 'Cliente do Dono',
  });
  const owner = await open('/loja/equipe', {
    as: shop.owner,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(shown(owner, 'Monte sua equipe')).toBeVisible();
  await inspect(owner, 'team-alone');
  await button(owner, 'Convidar barbeiro').click();
  await owner.getByLabel('Nome do barbeiro').fill('Bruno');
  await inspect(owner, 'invite-form');
  await button(owner, 'Criar convite').click();
  await button(owner, 'Enviar convite').click();
  await inspect(owner, 'invite-ready');
  await button(owner, 'Copiar link').click();
  await expect(shown(owner, 'Link copiado')).toBeVisible();
  const link = await owner.evaluate(() => navigator.clipboard.readText());
  expect(await owner.evaluate('recordings.sharedTexts')).toEqual([
    expect.stringContaining(link),
  ]);

  const page = await open(link);
  await expect(page.getByRole('heading', { name: shop.name })).toBeVisible();
  await inspect(page, 'invitation');
  await button(page, 'Aceitar convite').click();
  await signIn(page, server, newPhone(), 'Bruno Alves');
  await expect(page).toHaveURL(/\/barbeiro$/);

  const { barbers } = await server.guest.must.get(shop.path);
  await walkIn(shop.owner.must, shop, '09:00', {
    barberId: barbers[1].id,
    walkInName: 'Cliente do Bruno',
  });
  await page.reload();
  await expect(shown(page, 'Cliente do Bruno').first()).toBeVisible();
  await expect(page.getByText('Cliente do Dono')).toHaveCount(0);
  await expect(page.getByRole('tab', { name: 'Equipe' })).toHaveCount(0);

  await page.goto(link);
  await expect(shown(page, 'Você já está nesta equipe')).toBeVisible();
});

test('a used, expired or revoked invite says so, and a renewed one works', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const [used, expired] = [
    await invite(shop, 'Bruno'),
    await invite(shop, 'Caio'),
  ];
  await (await signUp(server)).must.post(`/invites/${used.code}/accept`);
  server.clock.hold(at('08:00', addDays(TODAY, 7)));
  const revoked = await invite(shop, 'Davi');

  const owner = await open('/loja/equipe', { as: shop.owner });
  await button(owner, /Davi/).click();
  await expect(button(owner, /Nome e foto/)).toBeVisible();
  await inspect(owner, 'barber-invited');
  await button(owner, 'Cancelar convite').click();
  await agree(owner, 'Cancelar convite');
  await button(owner, /Caio.*Expirou em 8 de março/).click();
  await expect(button(owner, 'Renovar convite')).toBeVisible();

  const page = await open('/');
  await button(page, 'Tenho um convite').click();
  const tryCode = async (typed) => {
    await page.getByLabel('Código do convite').fill(typed);
    await button(page, 'Continuar').click();
  };
  await tryCode('abcd-234O');
  await expect(shown(page, /O código tem 8 letras e números/)).toBeVisible();
  await tryCode('abcd-2345');
  await expect(shown(page, /Não encontramos esse convite/)).toBeVisible();
  await inspect(page, 'invite-code');
  for (const [typed, words] of [
    [used.code.toLowerCase(), 'Este convite já foi usado'],
    [revoked.url, 'Este convite foi cancelado'],
    [expired.code, 'Este convite expirou'],
  ]) {
    await tryCode(typed);
    await expect(shown(page, words)).toBeVisible();
    if (typed === expired.code) await inspect(page, 'invite-expired');
    await button(page, 'Digitar outro código').click();
  }

  await button(owner, 'Renovar convite').click();
  await tryCode(await shown(owner, /^\w{4}-\w{4}$/).innerText());
  await expect(button(page, 'Aceitar convite')).toBeVisible();
});

test('a barber changes shops by an invite, and leaves from their account', async ({
  server,
  open,
  inspect,
}) => {
  const barber = await hireBarber(
    server,
    await openShop(server, { name: 'Barbearia Antiga' }),
  );
  const shop = await openShop(server);
  const page = await open((await invite(shop)).url, { as: barber });
  await expect(shown(page, /Você atende em Barbearia Antiga/)).toBeVisible();
  await inspect(page, 'invitation-employed');
  await button(page, 'Sair da equipe').click();
  await agree(page, 'Sair da equipe');
  await button(page, 'Aceitar convite').click();

  await page.getByRole('tab', { name: 'Conta' }).click();
  await button(page, /Sair da equipe/).click();
  await agree(page, 'Sair da equipe');
  await expect(button(page, /Sair da equipe/)).toHaveCount(0);

  const owner = await open('/loja/equipe', { as: shop.owner });
  await button(owner, /Bruno Barbeiro.*Saiu da equipe/).click();
  await expect(button(owner, 'Convidar de novo')).toBeVisible();
  await inspect(owner, 'barber-left');
});
