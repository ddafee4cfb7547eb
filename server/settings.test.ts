import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { loopbackCertificate } from '../test/support/certificates';
import { readSettings } from './settings';
import { realAdapters } from './startup/adapters';

const folder = mkdtempSync(join(tmpdir(), 'aprumo-settings-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const { cert, key } = loopbackCertificate();
const least = {
  DATABASE_URL: 'postgres://aprumo@localhost/aprumo',
  PUBLIC_URL: 'https://aprumo.example/',
  SECRET: '0123456789abcdef'.repeat(2),
  PHOTO_DIRECTORY: folder,
  TLS_PROXY: 'loopback, 10.0.0.0/8',
  SMTP_URL: 'smtp://mail.example',
  MAIL_FROM: 'Aprumo <avisos@aprumo.example>',
};
const everything = {
  ...least,
  TLS_CERT_FILE: file('cert.pem', cert),
  TLS_KEY_FILE: file('key.pem', key),
  SMPP_URL: 'ssmpp://aprumo:secret@sms.example',
  SMS_FROM: 'Aprumo',
  APPLE_APP_ID: '6400000000',
  APPLE_ROOT_CERT_FILE: file('root.pem', cert),
  APPLE_KEY_FILE: file('apple.p8', key),
  APPLE_KEY_ID: 'KEY',
  APPLE_ISSUER_ID: 'issuer',
  GOOGLE_KEY_FILE: file(
    'google.json',
    JSON.stringify({ client_email: 'play@aprumo.example', private_key: key }),
  ),
  GOOGLE_PUSH_ACCOUNT: 'push@aprumo.example',
  GOOGLE_PUSH_AUDIENCE: 'aprumo',
};

test('behind a proxy it listens on loopback, with no SMS and no store', () => {
  expect(readSettings(least)).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'https://aprumo.example',
    trustedProxies: ['loopback', '10.0.0.0/8'],
    smpp: undefined,
    apple: undefined,
    site: { contactEmail: 'avisos@aprumo.example' },
  });
});

test('full settings give every adapter', () => {
  expect(realAdapters(readSettings(everything))).toMatchObject({
    sms: { send: expect.any(Function) },
    stores: {
      apple: { read: expect.any(Function) },
      google: { read: expect.any(Function) },
    },
  });
});

test.each([
  ['PUBLIC_URL', 'http://aprumo.example'],
  ['PUBLIC_URL', 'https://aprumo.example/app'],
  ['SECRET', 'hunter2'],
  ['PORT', 'eighty'],
  ['TLS_PROXY', 'true'],
  ['TLS_PROXY', '0.0.0.0/0'],
  ['TLS_CERT_FILE', join(folder, 'absent.pem')],
  ['TLS_KEY_FILE', file('other.pem', loopbackCertificate().key)],
  ['SMTP_URL', 'mail.example'],
  ['SMPP_URL', 'smpp://aprumo:hunter2@sms.example'],
  [
    'DATABASE_URL',
    'postgres://aprumo:hunter2@db.example/aprumo?sslmode=disable',
  ],
  [
    'DATABASE_URL',
    'postgres://aprumo@localhost/aprumo?host=db.example&sslmode=no-verify',
  ],
  ['PHOTO_DIRECTORY', join(everything.TLS_CERT_FILE, 'photos')],
  ['APPLE_KEY_ID', ''],
  ['GOOGLE_PUSH_AUDIENCE', ''],
  ['NODE_TLS_REJECT_UNAUTHORIZED', '0'],
])(
  'an unsafe or broken %s is named, and its value is not shown (%#)',
  (name, value) => {
    const read = () => readSettings({ ...everything, [name]: value });
    expect(read).toThrow(new RegExp(`:\\n  - ${name} [^\\n]+$`));
    expect(read).not.toThrow('hunter2');
  },
);

test.each([
  ['postgres://aprumo@db.example/aprumo', true],
  ['postgres://aprumo@db.example/aprumo?ssl=0', true],
  ['postgres://aprumo@127.0.0.1/aprumo', false],
  ['postgres://aprumo@/aprumo?host=/run/postgresql', false],
])('%s gets verified TLS: %s', (DATABASE_URL, verified) => {
  const { databaseUrl } = readSettings({ ...least, DATABASE_URL });
  expect(databaseUrl.endsWith('sslmode=verify-full')).toBe(verified);
});

test('.env.example names every setting that is read', () => {
  const asked = new Set<string>();
  readSettings(
    new Proxy(everything, {
      get: (env, name: string) => (asked.add(name), env[name]),
    }),
  );
  asked.delete('NODE_TLS_REJECT_UNAUTHORIZED');
  const example = readFileSync(
    new URL('../.env.example', import.meta.url),
    'utf8',
  );
  expect(
    [...asked].filter((name) => !new RegExp(`\\b${name}=`).test(example)),
  ).toEqual([]);
});
