import { navigationRef } from '@aprumo/client/app/navigation/nav';
import { routeNames, routes } from '@aprumo/client/app/navigation/routes';
import { timeoutManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { mountApp, openLink, ORIGIN } from './mount-app';

// The cache's five-minute timers must not keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, ms) => setTimeout(run, ms).unref(),
  setInterval,
  clearTimeout,
  clearInterval,
});

let server;
let ended;
let shop;
let underWay = 0;

beforeAll(async () => {
  // Real replies and timers arrive when they will, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = fork(`${__dirname}/api-process.ts`, {
    execArgv: ['--import', 'tsx'],
  });
  ended = once(server, 'exit');
  [shop] = await Promise.race([once(server, 'message'), ended]);
  expect(server.exitCode).toBeNull();
});

afterAll(async () => {
  if (server.connected) server.disconnect();
  await ended;
});

async function transport({ url, method, headers, body }) {
  underWay += 1;
  try {
    const sent = request(url.replace(ORIGIN, shop.url), {
      method,
      headers,
      agent: false,
    });
    const [reply] = await once(sent.end(body), 'response');
    return {
      status: reply.statusCode,
      text: await text(reply),
      header: (name) => reply.headers[name.toLowerCase()] ?? null,
    };
  } finally {
    underWay -= 1;
  }
}

/** A browser draws text outside a <Text>; a phone throws. */
const bareText = (node) =>
  node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap((child) =>
        typeof child === 'string' ? child : bareText(child),
      );

const loaded = (name) =>
  waitFor(() =>
    expect({
      name: navigationRef.getCurrentRoute()?.name,
      underWay,
      loading: screen.queryAllByLabelText('Carregando').length,
      failed: screen.queryAllByText(/Não foi possível|Algo deu errado/).length,
      titled: screen.queryAllByRole('heading').length > 0,
    }).toEqual({ name, underWay: 0, loading: 0, failed: 0, titled: true }),
  );

test.each([
  ['customer', 'Discover', ['Descobrir', 'Agendamentos', 'Avisos', 'Conta']],
  ['owner', 'OwnerHome', ['Início', 'Agenda', 'Equipe', 'Finanças', 'Mais']],
  ['barber', 'BarberAgenda', ['Agenda', 'Histórico', 'Comissões', 'Conta']],
])(
  "the %s's portal opens, and every screen of it draws real data",
  async (portal, first, tabs) => {
    await mountApp(transport, { token: shop.people[portal].token });
    await loaded(first);
    for (const name of tabs)
      expect(screen.getByRole('tab', { name })).toBeOnTheScreen();

    // SignIn only leads on to a portal.
    const own = routeNames.filter(
      (name) =>
        (routes[name].portal ?? 'customer') === portal && name !== 'SignIn',
    );
    for (const name of own) {
      await openLink(
        `/${routes[name].path.replace(/:(\w+)\??/g, (_, param) => shop.params[param])}`,
      );
      await loaded(name);
      expect([screen.toJSON()].flat().flatMap(bareText)).toEqual([]);
    }
  },
);
