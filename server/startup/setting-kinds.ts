import { X509Certificate, createPrivateKey } from 'node:crypto';
import { accessSync, constants, mkdirSync, readFileSync } from 'node:fs';
import pg from 'pg';
import { z } from 'zod';
import { isLoopback } from '../adapters/loopback';
import { isSafeSmppUrl } from '../adapters/sms';
import type { ServiceAccount } from '../adapters/stores/google';

/** How a setting is read. `read` throws on a value that is not what is `wanted`. */
export interface Kind<T> {
  wanted: string;
  read: (value: string) => T;
}

function kind<T>(wanted: string, schema: z.ZodType<T>): Kind<T> {
  return { wanted, read: (value) => schema.parse(value) };
}

function listOf(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((value) => value.split(/\s*,\s*/))
    .pipe(z.array(item));
}

function file<T>(wanted: string, read: (bytes: Buffer) => T): Kind<T> {
  return {
    wanted: `the path of ${wanted}`,
    read: (path) => read(readFileSync(path)),
  };
}

export const text = (wanted: string): Kind<string> => kind(wanted, z.string());

export const wholeNumber = (max: number): Kind<number> =>
  kind(`a whole number up to ${max}`, z.coerce.number().int().min(0).max(max));

export const secret = kind(
  'at least 32 random characters (try: openssl rand -hex 32)',
  z.string().min(32),
);

export const logLevel = kind(
  'debug, info, warn, error or silent',
  z.enum(['debug', 'info', 'warn', 'error', 'silent']),
);

export const httpsOrigin = kind(
  'an https:// address with no path',
  z
    .url({ protocol: /^https$/ })
    .transform((value) => new URL(value))
    .refine((url) => url.href === `${url.origin}/`)
    .transform((url) => url.origin),
);

export const smtpUrl = kind(
  'an smtp:// or smtps:// address',
  z.url({ protocol: /^smtps?$/, hostname: /./ }),
);

export const smppUrl = kind(
  'an ssmpp:// address (plain smpp:// is for loopback only)',
  z.url({ hostname: /./ }).refine(isSafeSmppUrl),
);

export const email = kind(
  'an e-mail address',
  z
    .string()
    .overwrite((value) => value.replace(/^.*<(.+)>$/, '$1'))
    .regex(z.regexes.html5Email),
);

export const proxies = kind(
  '"loopback", IP addresses or CIDR ranges, separated by commas',
  listOf(
    z
      .union([
        z.literal('loopback'),
        z.ipv4(),
        z.ipv6(),
        z.cidrv4(),
        z.cidrv6(),
      ])
      .refine((range) => !range.endsWith('/0')),
  ),
);

export const fingerprints = kind(
  'SHA-256 fingerprints like 14:6D:…:E5, separated by commas',
  listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/),
  ),
);

export const certificateFile = file('a certificate', (bytes) => {
  new X509Certificate(bytes);
  return bytes;
});

export const keyFile = file('an unencrypted PEM private key', (bytes) => {
  createPrivateKey(bytes);
  return bytes.toString();
});

export const serviceAccountFile = file(
  "a Google service account's JSON key",
  (bytes): ServiceAccount =>
    z
      .object({ client_email: z.string(), private_key: z.string() })
      .parse(JSON.parse(bytes.toString())),
);

export const directory: Kind<string> = {
  wanted: 'a folder that the server can write to',
  read(path) {
    mkdirSync(path, { recursive: true });
    accessSync(path, constants.W_OK);
    return path;
  },
};

/** On another host TLS is always on, and the certificate's name is checked. */
export const databaseUrl: Kind<string> = {
  wanted: 'a postgres:// address that does not turn TLS off for another host',
  read(value) {
    z.string()
      .regex(/^postgres(ql)?:\/\//)
      .parse(value);
    // The driver says which host it would use, since the address may name none.
    const { host } = new pg.Client(value);
    if (host.startsWith('/') || isLoopback(host)) return value;
    const url = new URL(value);
    if (
      ['disable', 'no-verify'].includes(url.searchParams.get('sslmode') ?? '')
    ) {
      throw new Error('TLS is turned off');
    }
    url.searchParams.set('sslmode', 'verify-full');
    return url.href;
  },
};
