import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { lastCode } from '../../support/builders';
import { exportedApp, startTestServer } from '../../support/server';
import { NOW } from '../../support/time';
import { appFolder } from './export-app';
import { inspect } from './inspect';
import { createSessionStorage } from './session-storage';

type Server = Awaited<ReturnType<typeof startTestServer>>;

interface Fixtures {
  server: Server;
  /** Opens a path or a URL in a browser of its own, as a guest or as someone. */
  open: (
    path: string,
    options?: BrowserContextOptions & { as?: { token: string } },
  ) => Promise<Page>;
  inspect: typeof inspect;
}

// Chromium logs this for each refusal and each lost connection, which the app
// is meant to meet, and when the print frame's sandbox stops Playwright's own scripts.
const EXPECTED =
  /^Failed to load resource: (net::|.* status of 4\d\d)|^Blocked script execution in 'about:srcdoc'/;

async function empty(server: Server) {
  const tables = await server.sql(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  await server.sql(
    `truncate graphile_worker._private_jobs, ${tables.map(({ tablename }) => tablename)}`,
  );
}

function prepareWindow() {
  if (!location.host) return;
  localStorage.setItem('aprumo.dev.panel', 'off');
  Object.assign(window, { taps: 0, fields: new Set() });
  addEventListener('input', ({ target }) => window['fields'].add(target), {
    capture: true,
  });
  addEventListener(
    'pointerdown',
    ({ target }) => {
      if (!(target as Element).matches('input, textarea')) window['taps'] += 1;
    },
    { capture: true },
  );
}

export const test = base.extend<Fixtures, { workerServer: Server }>({
  workerServer: [
    async ({}, use) => {
      const server = await startTestServer({ pages: exportedApp(appFolder) });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer }, use) {
    await empty(workerServer);
    workerServer.clock.hold(NOW);
    await use(workerServer);
  },

  async open({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await use(async (path, { as, ...options } = {}) => {
      const { origin, href } = new URL(path, server.url);
      const context = await browser.newContext({
        baseURL: origin,
        // Playwright can start a click on a sliding sheet, and release it elsewhere.
        reducedMotion: 'reduce',
        storageState: {
          cookies: [],
          origins: as ? [createSessionStorage(origin, as.token)] : [],
        },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (thrown) => errors.push(thrown.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED.test(message.text())) {
          errors.push(message.text());
        }
      });
      await context.addInitScript(prepareWindow);
      // The phone's clock starts where the server's is held, and runs on.
      await context.clock.install({ time: server.clock.now() });
      const page = await context.newPage();
      await page.goto(href);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'console errors').toEqual([]);
  },

  inspect: ({}, use) => use(inspect),
});

export { expect };

export const press = (within: Pick<Page, 'getByRole'>, name: string) =>
  within.getByRole('button', { name }).click();

/** Taps since the page was loaded, not counting those that focus a field. */
export const taps = (page: Page): Promise<number> =>
  page.evaluate(() => window['taps']);

/** The number of fields that received input since the page loaded. */
export const countFilledFields = (page: Page): Promise<number> =>
  page.evaluate(() => window['fields'].size);

/** Goes through the open sign-in form. A new account also takes a name. */
export async function signIn(
  page: Page,
  server: Pick<Server, 'outbox'>,
  identifier: string,
  name?: string,
) {
  await page.getByLabel(/^(Celular ou e-mail|E-mail)$/).fill(identifier);
  await page.getByRole('button', { name: 'Enviar código' }).click();
  await enterCode(page, server, identifier);
  if (!name) return;
  await page.getByLabel('Seu nome').fill(name);
  await page.getByRole('button', { name: 'Continuar' }).click();
}

export async function enterCode(
  page: Page,
  server: Pick<Server, 'outbox'>,
  identifier: string,
) {
  const field = page.getByRole('textbox', { name: 'Código', exact: true });
  await field.waitFor();
  await field.fill(lastCode(server, identifier));
}
