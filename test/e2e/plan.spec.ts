import { openShop, setPlan } from '../support/builders';
import { expect, test } from './support/fixtures';

test('an owner upgrades from the lock, and shares the booking link', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const page = await open('/loja/link', {
    as: shop.owner,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const tap = (name) => page.getByRole('button', { name }).click();

  await tap('Assinar Premium');
  await expect(
    page.getByRole('radio', { name: 'R$ 49,90 por mês' }),
  ).toBeChecked();
  await inspect(page, 'plan-free');
  await tap('Restaurar compra');
  await expect(page.getByRole('alert')).toContainText(
    'Nenhuma assinatura ativa',
  );
  await tap('Assinar Premium');
  await expect(page.getByText('Renova em 31/03/2027')).toBeVisible();
  await inspect(page, 'plan-renewing');

  await tap('Voltar');
  const url = `${server.url}/b/${shop.slug}`;
  await expect(page.getByText(url)).toBeVisible();
  await inspect(page, 'share-link');
  await tap('Copiar');
  await expect(page.getByText('Link copiado')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);
  await tap('Compartilhar');
  expect(await page.evaluate(() => recordings.sharedTexts)).toEqual([
    `Navalha São Jorge: agende seu horário em ${url}`,
  ]);
});

test('the plan says what a cancelled or unpaid subscription means, and what to do', async ({
  server,
  open,
  inspect,
}) => {
  const shop = await openShop(server);
  const page = await open('/loja/plano', { as: shop.owner });

  for (const [state, words, action] of [
    ['ending', 'Vale até 13/03/2027', 'Reativar assinatura'],
    ['grace', 'Pagamento em atraso', 'Atualizar pagamento'],
    ['on_hold', 'Premium suspenso', 'Atualizar pagamento'],
    ['lapsed', 'Seu Premium terminou', 'Assinar Premium'],
  ]) {
    await setPlan(server, shop, state);
    await page.reload();
    await expect(page.getByText(words)).toBeVisible();
    await expect(page.getByRole('button', { name: action })).toBeEnabled();
    await inspect(page, `plan-${state}`);
  }
});
