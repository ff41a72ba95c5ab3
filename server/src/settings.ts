import type { KeyObject } from 'node:crypto';

import * as v from 'valibot';

import * as kind from './settingKinds';

type Environment = Record<string, string | undefined>;

export type MailSettings = { smtpUrl: string; from: string };

export type AppleSettings = {
  url: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  /** Encrypts the refresh tokens that the database keeps. */
  tokenKey: Uint8Array;
  bundleId: string;
  /** For the web and Android. */
  web: { clientId: string; redirectUri: string } | null;
};

export type Settings = {
  databaseUrl: string;
  poolSize: number;
  host: string;
  port: number;
  logLevel: string;
  trustedProxies: string[] | null;
  triesPerAddress: number;
  contactEmail: string | null;
  androidCertificate: string | null;
  mail: MailSettings | null;
  apple: AppleSettings | null;
};

export const APPLE_RETURN_PATH = '/auth/apple/return';

/** A blank counts as not set. The error names the setting but never its value, which may be secret. */
function read<Value>(
  env: Environment,
  name: string,
  { schema, expected }: kind.Kind<Value>,
  fallback?: string,
): Value {
  const text = env[name]?.trim() || fallback;
  try {
    return v.parse(schema, text);
  } catch {
    throw new Error(
      `${name} is ${text ? 'wrong' : 'missing'}: it must be ${expected}.`,
    );
  }
}

function readIfSet<Value>(
  env: Environment,
  name: string,
  ofKind: kind.Kind<Value>,
): Value | null {
  return env[name] ? read(env, name, ofKind) : null;
}

function readMail(env: Environment): MailSettings | null {
  if (!env.SMTP_URL && !env.MAIL_FROM) return null;
  return {
    smtpUrl: read(env, 'SMTP_URL', kind.SMTP),
    from: read(env, 'MAIL_FROM', kind.SENDER),
  };
}

function readApple(env: Environment): AppleSettings | null {
  const switches = [
    'TEAM_ID',
    'KEY_ID',
    'PRIVATE_KEY',
    'TOKEN_KEY',
    'SERVICES_ID',
  ];
  if (!switches.some(name => env[`APPLE_${name}`])) return null;
  return {
    url: read(env, 'APPLE_URL', kind.ORIGIN, 'https://appleid.apple.com'),
    teamId: read(env, 'APPLE_TEAM_ID', kind.APPLE_ID),
    keyId: read(env, 'APPLE_KEY_ID', kind.APPLE_ID),
    privateKey: read(env, 'APPLE_PRIVATE_KEY', kind.SIGNING_KEY),
    tokenKey: read(env, 'APPLE_TOKEN_KEY', kind.CIPHER_KEY),
    bundleId: read(env, 'APPLE_BUNDLE_ID', kind.APP_ID, 'app.denk'),
    web: env.APPLE_SERVICES_ID
      ? {
          clientId: read(env, 'APPLE_SERVICES_ID', kind.APP_ID),
          redirectUri: read(env, 'PUBLIC_URL', kind.ORIGIN) + APPLE_RETURN_PATH,
        }
      : null,
  };
}

export function readSettings(env: Environment): Settings {
  return {
    databaseUrl: read(env, 'DATABASE_URL', kind.DATABASE),
    poolSize: read(env, 'DATABASE_POOL_SIZE', kind.wholeNumber(1, 1000), '10'),
    host: read(env, 'HOST', kind.HOST, '127.0.0.1'),
    port: read(env, 'PORT', kind.wholeNumber(0, 65_535), '3000'),
    logLevel: read(env, 'LOG_LEVEL', kind.LOG_LEVEL, 'info'),
    trustedProxies: readIfSet(env, 'TRUST_PROXY', kind.PROXIES),
    triesPerAddress: read(
      env,
      'TRIES_PER_ADDRESS',
      kind.wholeNumber(1, 1_000_000),
      '100',
    ),
    contactEmail: readIfSet(env, 'CONTACT_EMAIL', kind.EMAIL),
    androidCertificate: readIfSet(env, 'ANDROID_CERT_SHA256', kind.FINGERPRINT),
    mail: readMail(env),
    apple: readApple(env),
  };
}
