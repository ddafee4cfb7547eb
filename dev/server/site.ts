import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Surroundings } from '@aprumo/server/http/app';
import { publicSite } from '@aprumo/server/site/site';
import { root } from '../expo';

const settings = {
  appId: 'br.com.aprumo.app',
  operator: 'Aprumo',
  contactEmail: 'contato@aprumo.example',
};

/** The whole public site once `npm run build` has run; until then, its legal pages. */
export const devSite: Surroundings['after'] = (app, runtime) => {
  const built = existsSync(join(root, 'web/dist/index.html'));
  app.use(
    publicSite(
      runtime,
      settings,
      join(root, built ? 'web/dist' : 'web/public'),
    ),
  );
};
