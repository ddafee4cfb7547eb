import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { connect } from 'node:net';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases';
import manifest from '../../server/package.json';
import { loopbackCertificate } from '../support/certificates';
import { startSmtp } from '../support/message-servers';
import {
  VIA_PROXY,
  buildProduction,
  runProduction,
  startProduction,
} from '../support/production';
import { generateDatabaseUrl } from '../support/server';

const DATABASE_URL = generateDatabaseUrl();
await ensureDatabase(DATABASE_URL);
const build = await buildProduction();
const smtp = await startSmtp();
afterAll(async () => {
  smtp.stop();
  await dropDatabase(DATABASE_URL);
  await rm(build, { recursive: true });
});

const CITIES = '/api/v1/cities?q=manaus';

async function start(env = {}) {
  const server = await startProduction(build, {
    DATABASE_URL,
    SMTP_URL: smtp.url,
    ...env,
  });
  onTestFinished(() => server.stop());
  return server;
}

test('with no settings it stops, with one message that lists them all', async () => {
  const run = runProduction(build, {});
  expect(await run.ended).toBe(1);
  expect(run.output().match(/(?<=- )\w+/g)).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'SECRET',
    'PHOTO_DIRECTORY',
    'TLS',
    'SMTP_URL',
    'MAIL_FROM',
  ]);
});

test('the bundle holds no dev code and imports no dev dependency', async () => {
  const code = await readFile(join(build, 'main.js'), 'utf8');
  expect(code).toMatch(/^\/\/ .*main\.ts$/m);
  expect(code).not.toMatch(/^\/\/ (\.\.\/)*(dev|test|client)\//m);
  const packages = code.match(
    /(?<= from ")(?!node:)(@[\w-]+\/)?[\w-]+(?=.*";$)/gm,
  );
  expect(Object.keys(manifest.dependencies)).toEqual(
    expect.arrayContaining(packages),
  );
});

test('with its own certificate it speaks only TLS, and sends HSTS', async () => {
  const { cert, key } = loopbackCertificate();
  await writeFile(join(build, 'tls.pem'), cert + key);
  const { url } = await start({
    TLS_PROXY: '',
    TLS_CERT_FILE: 'tls.pem',
    TLS_KEY_FILE: 'tls.pem',
  });

  const [response] = await once(
    https.get(url + CITIES, { ca: cert }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  expect(response.headers['strict-transport-security']).toContain(
    'max-age=31536000',
  );
  await expect(fetch(url.replace('https', 'http') + CITIES)).rejects.toThrow();
});

test('behind a proxy it answers only what reached that proxy over TLS', async () => {
  const [trusting, wary] = await Promise.all([
    start(),
    start({ TLS_PROXY: '192.0.2.1' }),
  ]);
  const status = async ({ url }, path, headers = {}) =>
    (await fetch(url + path, { headers, redirect: 'manual' })).status;

  expect(await status(trusting, CITIES, VIA_PROXY)).toBe(200);
  expect(await status(trusting, CITIES)).toBe(308);
  expect(await status(wary, CITIES, VIA_PROXY)).toBe(308);
  expect(await status(trusting, '/health')).toBe(200);
  expect(await status(trusting, '/dev/outbox', VIA_PROXY)).toBe(404);
});

test("a browser's spare connection does not hold up a shutdown", async () => {
  const server = await start();
  const spare = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(
    spare.on('error', () => {}),
    'connect',
  );
  await fetch(`${server.url}/health`);
  expect(await server.stop()).toBe(0);
});

test('on SIGTERM it finishes the request under way, whose code goes out by SMTP', async () => {
  const server = await start();
  const request = http.request(`${server.url}/api/v1/auth/codes`, {
    method: 'POST',
    headers: { ...VIA_PROXY, Expect: '100-continue' },
  });
  await once(request, 'continue');
  const ended = server.stop();
  await expect.poll(server.output, { timeout: 10_000 }).toContain('stopping');
  request.end(JSON.stringify({ identifier: 'ana@example.com' }));

  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await ended).toBe(0);
  expect(smtp.received).toMatchObject([
    { to: ['ana@example.com'], raw: expect.stringMatching(/\d{6}/) },
  ]);
  expect(server.output()).not.toContain('ana@');
});
