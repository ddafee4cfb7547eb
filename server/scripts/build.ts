import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { SERVER_DIRECTORY, bundleServer } from './bundle';

const dist = join(SERVER_DIRECTORY, 'dist');
await rm(dist, { recursive: true, force: true });
await bundleServer(dist);
await cp(join(SERVER_DIRECTORY, '../web/dist'), join(dist, 'site'), {
  recursive: true,
});
