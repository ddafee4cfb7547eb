import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import escapeHtml from 'escape-html';
import express, { type Request, type Response, type Router } from 'express';
import { contextOf, type Runtime } from '../context';
import { appLinks } from './app-links';
import { previews, shopPreview, type Preview } from './previews';
import type { SiteSettings } from './settings';

const PAGES = {
  '/': previews.home,
  '/convite/:code': previews.invite,
  '/agendamentos/*rest': previews.appointments,
  '/excluir-conta': previews.deletion,
};

/** Serves the public site from `directory`, the export of web/. */
export function publicSite(
  runtime: Runtime,
  settings: SiteSettings,
  directory: string,
): Router {
  /** Fills a file's `{{name}}` blanks. */
  async function render(
    file: string,
    values: Record<string, string>,
  ): Promise<string> {
    const html = await readFile(join(directory, file), 'utf8');
    return html.replace(/{{(\w+)}}/g, (_, name: string) =>
      escapeHtml(values[name]),
    );
  }

  async function sendPage(
    request: Request,
    response: Response,
    preview: Preview,
  ): Promise<void> {
    const { publicUrl } = runtime.config;
    const html = await render('index.html', {
      ...preview,
      image: publicUrl + (preview.image ?? '/static/icon.png'),
      url: publicUrl + request.path,
    });
    response
      .status(preview === previews.missing ? 404 : 200)
      .set('Cache-Control', 'no-cache')
      .send(html);
  }

  const router = express.Router().use(appLinks(settings));
  // These files have their content's hash in their name.
  router.get(
    ['/_expo/*file', '/assets/*file'],
    express.static(directory, { immutable: true, maxAge: '1y' }),
  );
  router.get(
    ['/static/*file', '/favicon.ico'],
    express.static(directory, { maxAge: '1d' }),
  );

  router.get('/b/:slug', async (request, response) => {
    const preview = await shopPreview(contextOf(runtime), request.params.slug);
    await sendPage(request, response, preview);
  });
  for (const [path, preview] of Object.entries(PAGES)) {
    router.get(path, (request, response) =>
      sendPage(request, response, preview),
    );
  }
  const { operator, contactEmail: contact } = settings;
  for (const name of ['privacidade', 'termos']) {
    router.get(`/${name}`, async (_request, response) => {
      response.send(await render(`${name}.html`, { operator, contact }));
    });
  }
  router.get(/^\/(?!api\/)/, (request, response, next) =>
    request.accepts('json', 'html') === 'html'
      ? sendPage(request, response, previews.missing)
      : next(),
  );
  return router;
}
