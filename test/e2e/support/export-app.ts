import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expoCli, expoEnv, root } from '../../../dev/expo';

export const appFolder = join(root, 'dev/dist');

const SOURCES = ['client', 'domain', 'dev/app', 'web/adapters'];
const NOT_BUNDLED = /^(node_modules|dist|\..*)$|\.test\./;

function filesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_BUNDLED.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path) : [path];
    });
}

function fingerprint() {
  const hash = createHash('sha256');
  const files = SOURCES.flatMap((folder) => filesIn(join(root, folder)));
  for (const file of [...files, join(root, 'package-lock.json')]) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the dev app for the browser, unless its sources are unchanged. */
export default function exportApp() {
  const stamp = join(appFolder, '.sources');
  const sources = fingerprint();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;
  execFileSync(process.execPath, [expoCli, 'export', '--platform', 'web'], {
    cwd: join(root, 'dev'),
    env: { ...expoEnv, EXPO_PUBLIC_API_URL: undefined },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(stamp, sources);
}
