import { navigationRef } from '@aprumo/client/app/navigation/nav';
import { routeNames, routes } from '@aprumo/client/app/navigation/routes';
import { timeoutManager } from '@tanstack/react-query';
import { screen, waitFor, within } from '@testing-library/react-native';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { Platform } from 'react-native';
import { mountApp, openLink, ORIGIN } from './mount-app';
import { findBareText, findUnreachableControls } from './native-tree';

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
let pendingRequestCount = 0;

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
  pendingRequestCount += 1;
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
    pendingRequestCount -= 1;
  }
}

const waitForScreen = (name) =>
  waitFor(() =>
    expect({
      name: navigationRef.getCurrentRoute()?.name,
      pendingRequestCount,
      loading: screen.queryAllByLabelText('Carregando').length,
      failed: screen.queryAllByText(
        /Não foi possível|Nada por aqui|Algo deu errado/,
      ).length,
      titled: screen.queryAllByRole('heading').length > 0,
    }).toEqual({
      name,
      pendingRequestCount: 0,
      loading: 0,
      failed: 0,
      titled: true,
    }),
  );

test.each([
  ['customer', 'Discover', ['Descobrir', 'Agendamentos', 'Avisos', 'Conta']],
  ['owner', 'OwnerHome', ['Início', 'Agenda', 'Equipe', 'Finanças', 'Mais']],
  ['barber', 'BarberAgenda', ['Agenda', 'Histórico', 'Comissões', 'Conta']],
])(
  "the %s's portal opens, and each of its screens renders real data",
  async (portal, firstRoute, tabs) => {
    await mountApp(transport, { token: shop.people[portal].token });
    await waitForScreen(firstRoute);
    const tabRole = Platform.OS === 'ios' ? 'button' : 'tab';
    const tabBar = within(screen.getByTestId('tab-bar'));
    for (const name of tabs) {
      expect(tabBar.getByRole(tabRole, { name })).toBeOnTheScreen();
    }

    // SignIn only leads on to a portal.
    const portalRoutes = routeNames.filter(
      (name) =>
        (routes[name].portal ?? 'customer') === portal && name !== 'SignIn',
    );
    for (const name of portalRoutes) {
      await openLink(
        `/${routes[name].path.replace(/:(\w+)\??/g, (_, param) => shop.params[param])}`,
      );
      await waitForScreen(name);
      const tree = screen.toJSON();
      expect(findBareText(tree)).toEqual([]);
      expect(findUnreachableControls(tree)).toEqual([]);
    }
  },
);
