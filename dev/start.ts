import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { expoCli, expoEnv, root } from './expo';
import { LOOPBACK, resolvePort } from './ports';

const POLL_INTERVAL_MS = 300;

const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (lanInterface) return lanInterface.address;
  console.error(
    "Connect this computer to the phone's network, or set DEV_HOST to its IPv4 address.",
  );
  process.exit(1);
}

const children: ChildProcess[] = [];
process.on('exit', () => children.forEach((child) => child.kill()));
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

/** Spawns Node with `args` and polls `readyUrl`. If the child exits, so does this process. */
async function startServer(
  readyUrl: string,
  args: string[],
  options: { cwd: string; env: NodeJS.ProcessEnv },
): Promise<void> {
  const child = spawn(process.execPath, args, { ...options, stdio: 'inherit' });
  children.push(child.on('exit', (code) => process.exit(code ?? 1)));
  while (!(await fetch(readyUrl).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS);
  }
}

const host = phone ? (process.env.DEV_HOST ?? getLanAddress()) : LOOPBACK;
const apiPort = String(await resolvePort(host, 'API_PORT', 3000));
const appPort = String(await resolvePort(host, 'APP_PORT', 8081));
const apiUrl = `http://${host}:${apiPort}`;
const appUrl = `http://${phone ? host : 'localhost'}:${appPort}`;
const expoGoUrl = `exp://${host}:${appPort}`;

const phoneEnv = {
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
  // Expo Go on an iPhone requires the account of `npx expo login`, which
  // offline mode omits from the manifest.
  EXPO_OFFLINE: process.env.EXPO_OFFLINE,
};

await startServer(`${apiUrl}/health`, ['--import', 'tsx', 'dev/api.ts'], {
  cwd: root,
  env: {
    ...process.env,
    API_HOST: host,
    API_PORT: apiPort,
    PUBLIC_URL: phone ? `${expoGoUrl}/--` : appUrl,
  },
});

await startServer(
  `${appUrl}/status`,
  [expoCli, 'start', '--port', appPort, phone ? '--lan' : '--localhost'],
  {
    cwd: join(root, phone ? 'dev/app/phone' : 'dev'),
    env: { ...expoEnv, EXPO_PUBLIC_API_URL: apiUrl, ...(phone && phoneEnv) },
  },
);

console.log(phone ? `\nOpen in Expo Go: ${expoGoUrl}\n` : `\nApp: ${appUrl}\n`);
