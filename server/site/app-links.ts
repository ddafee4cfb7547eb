import express, { type Router } from 'express';
import type { SiteSettings } from './settings';

const APP_PATHS = ['/b/*', '/convite/*'];

/** What lets a link open the app, and the way to the app for those without it. */
export function appLinks(settings: SiteSettings): Router {
  const { appId, appleTeamId, appleAppId, androidFingerprints } = settings;
  const ios = {
    appIDs: [`${appleTeamId}.${appId}`],
    components: APP_PATHS.map((path) => ({ '/': path })),
  };
  const android = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: appId,
      sha256_cert_fingerprints: androidFingerprints,
    },
  };
  const appStore = `https://apps.apple.com/br/${appleAppId ? `app/id${appleAppId}` : 'search?term=Aprumo'}`;
  const playStore = `https://play.google.com/store/apps/details?id=${appId}`;

  return express
    .Router()
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({ applinks: { details: appleTeamId ? [ios] : [] } });
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      response.json(androidFingerprints ? [android] : []);
    })
    .get('/app', (request, response) => {
      const apple = /iPhone|iPad|Macintosh/.test(
        request.get('User-Agent') ?? '',
      );
      response.redirect(apple ? appStore : playStore);
    });
}
