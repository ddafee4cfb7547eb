import { X509Certificate, createPrivateKey } from 'node:crypto';
import type { SmtpSettings } from './adapters/mailer';
import type { SmppSettings } from './adapters/sms';
import type { AppleSettings } from './adapters/stores/apple';
import type { GoogleSettings, ServiceAccount } from './adapters/stores/google';
import type { SiteSettings } from './site/settings';
import * as kinds from './startup/setting-kinds';

type Environment = Record<string, string | undefined>;

export interface Settings {
  databaseUrl: string;
  publicUrl: string;
  secret: string;
  photoDirectory: string;
  logLevel: string;
  host: string | undefined;
  port: number;
  /** Without it, `trustedProxies` end TLS. */
  tls?: { cert: Buffer; key: string };
  trustedProxies: string[];
  smtp: SmtpSettings;
  smpp?: SmppSettings;
  apple?: AppleSettings;
  google?: GoogleSettings & { serviceAccount: ServiceAccount };
  site: SiteSettings;
}

export class SettingsError extends Error {
  constructor(problems: string[]) {
    super(
      [
        'Aprumo cannot start. Fix these settings (see .env.example):',
        ...problems,
      ].join('\n  - '),
    );
  }
}

/** Notes each problem and reads on, so that one message can list them all. */
class Reader {
  readonly problems: string[] = [];

  constructor(private readonly env: Environment) {}

  hasAny(...names: string[]): boolean {
    return names.some((name) => this.env[name]?.trim());
  }

  optional<T>(name: string, { wanted, read }: kinds.Kind<T>): T | undefined {
    const value = this.env[name]?.trim();
    try {
      return value ? read(value) : undefined;
    } catch {
      // Never the value itself: it may hold a password.
      this.problems.push(`${name} must be ${wanted}.`);
      return undefined;
    }
  }

  /** The value is only of use when no problem was noted. */
  required<T>(name: string, kind: kinds.Kind<T>): T {
    if (!this.hasAny(name))
      this.problems.push(`${name} is missing: ${kind.wanted}.`);
    return this.optional(name, kind) as T;
  }

  /** Settings that go together: all of them, or none. */
  group<T>(fields: { [Key in keyof T]: [string, kinds.Kind<T[Key]>] }):
    T | undefined {
    const entries = Object.entries<[string, kinds.Kind<unknown>]>(fields);
    if (!this.hasAny(...entries.map(([, [name]]) => name))) return undefined;
    return Object.fromEntries(
      entries.map(([key, field]) => [key, this.required(...field)]),
    ) as T;
  }
}

function readListening(
  read: Reader,
): Pick<Settings, 'host' | 'port' | 'tls' | 'trustedProxies'> {
  const tls = read.group({
    cert: ['TLS_CERT_FILE', kinds.certificateFile],
    key: ['TLS_KEY_FILE', kinds.keyFile],
  });
  if (!tls && !read.hasAny('TLS_PROXY')) {
    read.problems.push(
      'TLS is missing: set TLS_CERT_FILE and TLS_KEY_FILE, or name the proxy that ends TLS in TLS_PROXY.',
    );
  }
  if (
    tls?.cert &&
    tls.key &&
    !new X509Certificate(tls.cert).checkPrivateKey(createPrivateKey(tls.key))
  ) {
    read.problems.push('TLS_KEY_FILE must be the key of TLS_CERT_FILE.');
  }
  return {
    tls,
    trustedProxies: read.optional('TLS_PROXY', kinds.proxies) ?? [],
    // Plain HTTP stays on this machine unless HOST says otherwise.
    host:
      read.optional('HOST', kinds.text('an address')) ??
      (tls ? undefined : '127.0.0.1'),
    port: read.optional('PORT', kinds.wholeNumber(65535)) ?? (tls ? 443 : 3000),
  };
}

function readSmpp(read: Reader): SmppSettings | undefined {
  const gateway = read.group({
    url: ['SMPP_URL', kinds.smppUrl],
    from: ['SMS_FROM', kinds.text("the sender's name or short code")],
  });
  return (
    gateway && {
      ...gateway,
      destinationTon: read.optional('SMS_TON', kinds.wholeNumber(255)),
      destinationNpi: read.optional('SMS_NPI', kinds.wholeNumber(255)),
    }
  );
}

function readStores(
  read: Reader,
  appId: string,
): Pick<Settings, 'apple' | 'google'> {
  const apple = read.group({
    appId: ['APPLE_APP_ID', kinds.wholeNumber(Number.MAX_SAFE_INTEGER)],
    rootCertificate: ['APPLE_ROOT_CERT_FILE', kinds.certificateFile],
    privateKey: ['APPLE_KEY_FILE', kinds.keyFile],
    keyId: ['APPLE_KEY_ID', kinds.text("the In-App Purchase key's id")],
    issuerId: ['APPLE_ISSUER_ID', kinds.text("that key's issuer id")],
  });
  const google = read.group({
    serviceAccount: ['GOOGLE_KEY_FILE', kinds.serviceAccountFile],
    pushAccount: ['GOOGLE_PUSH_ACCOUNT', kinds.email],
    pushAudience: [
      'GOOGLE_PUSH_AUDIENCE',
      kinds.text("the push subscription's audience"),
    ],
  });
  return {
    apple: apple && { ...apple, bundleId: appId },
    google: google && { ...google, packageName: appId },
  };
}

/** Throws a SettingsError that lists everything missing or unsafe. */
export function readSettings(env: Environment): Settings {
  const read = new Reader(env);
  const appId =
    read.optional('APP_ID', kinds.text("the app's id")) ?? 'br.com.aprumo.app';
  const basics = {
    databaseUrl: read.required('DATABASE_URL', kinds.databaseUrl),
    publicUrl: read.required('PUBLIC_URL', kinds.httpsOrigin),
    secret: read.required('SECRET', kinds.secret),
    photoDirectory: read.required('PHOTO_DIRECTORY', kinds.directory),
    logLevel: read.optional('LOG_LEVEL', kinds.logLevel) ?? 'info',
    ...readListening(read),
  };
  const smtpUrl = read.required('SMTP_URL', kinds.smtpUrl);
  const sender = read.required('MAIL_FROM', kinds.email);
  const stores = readStores(read, appId);
  const settings: Settings = {
    ...basics,
    ...stores,
    smtp: { url: smtpUrl, from: `Aprumo <${sender}>` },
    smpp: readSmpp(read),
    site: {
      appId,
      operator:
        read.optional('OPERATOR_NAME', kinds.text('a name')) ?? 'Aprumo',
      contactEmail: read.optional('CONTACT_EMAIL', kinds.email) ?? sender,
      appleTeamId: read.optional('APPLE_TEAM_ID', kinds.text('a team id')),
      appleAppId: stores.apple?.appId,
      androidFingerprints: read.optional(
        'ANDROID_FINGERPRINTS',
        kinds.fingerprints,
      ),
    },
  };
  if (env.NODE_TLS_REJECT_UNAUTHORIZED === '0') {
    read.problems.push(
      'NODE_TLS_REJECT_UNAUTHORIZED must not be 0: it turns certificate checks off.',
    );
  }
  if (read.problems.length > 0) throw new SettingsError(read.problems);
  return settings;
}
