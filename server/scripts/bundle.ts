import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

export const SERVER_DIRECTORY = join(import.meta.dirname, '..');

/** Our own code becomes one file; the server's libraries stay in node_modules. */
export async function bundleServer(outdir: string): Promise<void> {
  await build({
    entryPoints: [join(SERVER_DIRECTORY, 'main.ts')],
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies).filter(
      (name) => !name.startsWith('@aprumo/'),
    ),
  });
  await cp(join(SERVER_DIRECTORY, 'migrations'), join(outdir, 'migrations'), {
    recursive: true,
  });
}
