import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { SERVER_DIRECTORY, bundleServer } from '@aprumo/server/scripts/bundle';
import manifest from '../../package.json' with { type: 'json' };

const SECRET = randomBytes(32).toString('hex');
const NODE_FLAGS = manifest.scripts.start
  .split(' ')
  .filter((argument) => argument.startsWith('--'));

/** Bundles the production server into a new folder, which the caller removes. */
export async function buildProduction() {
  const builds = join(SERVER_DIRECTORY, 'dist');
  await mkdir(builds, { recursive: true });
  const directory = await mkdtemp(join(builds, 'test-'));
  await bundleServer(directory);
  return directory;
}

/** Runs the build in `directory` as `npm start` would, with only `env`. `ended` resolves to its exit code. */
export function runProduction(directory, env) {
  const child = spawn(process.execPath, [...NODE_FLAGS, 'main.js'], {
    cwd: directory,
    env,
  });
  const chunks = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => chunks.push(chunk));
  }
  return {
    child,
    output: () => Buffer.concat(chunks).toString(),
    ended: once(child, 'close').then(([code]) => code),
  };
}

/** Starts a build on a free loopback port, behind a declared proxy unless `env` says otherwise. */
export async function startProduction(directory, env) {
  const run = runProduction(directory, {
    PUBLIC_URL: 'https://aprumo.example',
    SECRET,
    PHOTO_DIRECTORY: 'photos',
    HOST: '127.0.0.1',
    PORT: '0',
    TLS_PROXY: 'loopback',
    MAIL_FROM: 'avisos@aprumo.example',
    ...env,
  });
  const port = await new Promise((resolve, reject) => {
    run.child.stdout.on('data', function watch() {
      const listening = /"port":(\d+),"msg":"listening"/.exec(run.output());
      if (!listening) return;
      run.child.stdout.off('data', watch);
      resolve(Number(listening[1]));
    });
    run.ended.then(() => reject(new Error(run.output())));
  });
  return {
    ...run,
    url: `${env.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`,
    stop(signal = 'SIGTERM') {
      run.child.kill(signal);
      return run.ended;
    },
  };
}

/** What a proxy that ended TLS adds to a request. */
export const VIA_PROXY = { 'X-Forwarded-Proto': 'https' };
