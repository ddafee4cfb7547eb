import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expoCli, expoEnv, root } from '../../../dev/expo';

export const appFolder = join(root, 'dev/dist');

const NOT_BUNDLED = /^(node_modules|dist|\..*)$|\.test\./;

function filesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_BUNDLED.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path) : [path];
    });
}

function fingerprint(folders: string[]) {
  const hash = createHash('sha256');
  const files = folders.flatMap((folder) => filesIn(join(root, folder)));
  for (const file of [...files, join(root, 'package-lock.json')]) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports an Expo project for the browser, unless its sources are unchanged. */
function exportProject(project: string, ownSources: string[]) {
  const folder = join(root, project, 'dist');
  const stamp = join(folder, '.sources');
  const sources = fingerprint(['client', 'domain', ...ownSources]);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources)
    return folder;
  execFileSync(process.execPath, [expoCli, 'export', '--platform', 'web'], {
    cwd: join(root, project),
    env: { ...expoEnv, EXPO_PUBLIC_API_URL: undefined },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(stamp, sources);
  return folder;
}

export const exportSite = () => exportProject('web', ['web']);

export default function exportApp() {
  exportProject('dev', ['dev/app', 'web/adapters']);
}
