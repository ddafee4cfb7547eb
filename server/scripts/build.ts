import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { SERVER_DIRECTORY, bundleServer } from './bundle';

const dist = join(SERVER_DIRECTORY, 'dist');
await rm(dist, { recursive: true, force: true });
await bundleServer(dist);
