import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { expoCli, expoEnv, root } from './expo';

const LOOPBACK = '127.0.0.1';
const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (found) return found.address;
  console.error('Connect this computer to the network that the phone is on.');
  process.exit(1);
}

const host = phone ? (process.env.DEV_HOST ?? lanAddress()) : LOOPBACK;

/** The usual port, or any other when that one is taken. */
async function freePort(usual: number): Promise<string> {
  const server = createServer().listen(usual, host);
  await once(server, 'listening').catch(() =>
    once(server.listen(0, host), 'listening'),
  );
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

const children: ChildProcess[] = [];
process.on('exit', () => children.forEach((child) => child.kill()));
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

/** Starts a Node program and waits for `readyUrl`. When one ends, all do. */
async function serve(
  readyUrl: string,
  args: string[],
  options: { cwd: string; env: NodeJS.ProcessEnv },
): Promise<void> {
  const child = spawn(process.execPath, args, { ...options, stdio: 'inherit' });
  children.push(child.on('exit', (code) => process.exit(code ?? 1)));
  while (!(await fetch(readyUrl).catch(() => null))?.ok) await pause(300);
}

const apiPort = process.env.API_PORT ?? (await freePort(3000));
const appPort = process.env.APP_PORT ?? (await freePort(8081));
const apiUrl = `http://${host}:${apiPort}`;
const appUrl = `http://${phone ? host : 'localhost'}:${appPort}`;
const expoGoUrl = `exp://${host}:${appPort}`;

await serve(`${apiUrl}/health`, ['--import', 'tsx', 'dev/api.ts'], {
  cwd: root,
  env: {
    ...process.env,
    API_HOST: host,
    API_PORT: apiPort,
    PUBLIC_URL: phone ? `${expoGoUrl}/--` : appUrl,
  },
});

await serve(
  `${appUrl}/status`,
  [expoCli, 'start', '--port', appPort, phone ? '--lan' : '--localhost'],
  {
    cwd: join(root, phone ? 'dev/app/phone' : 'dev'),
    env: {
      ...expoEnv,
      EXPO_PUBLIC_API_URL: apiUrl,
      ...(phone && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
    },
  },
);

console.log(phone ? `\nOpen in Expo Go: ${expoGoUrl}\n` : `\nApp: ${appUrl}\n`);
