import { createPrivateKey, type KeyObject } from 'node:crypto';
import { isIP } from 'node:net';

import * as v from 'valibot';

/** A kind of value, and how to describe it to someone who gave another. */
export type Kind<Value> = {
  schema: v.GenericSchema<string, Value>;
  expected: string;
};

export function wholeNumber(least: number, most: number): Kind<number> {
  return {
    schema: v.pipe(
      v.string(),
      v.digits(),
      v.transform(Number),
      v.minValue(least),
      v.maxValue(most),
    ),
    expected: `a whole number from ${least} to ${most}`,
  };
}

function matching(pattern: RegExp, expected: string): Kind<string> {
  return { schema: v.pipe(v.string(), v.regex(pattern)), expected };
}

export const DATABASE = matching(
  /^postgres(ql)?:\/\//,
  'an address such as postgres://user:password@localhost:5432/denk',
);
export const HOST = matching(/^[\w.:-]+$/, 'a host name or an IP address');
export const LOG_LEVEL = matching(
  /^(info|warn|error|silent)$/,
  'info, warn, error or silent',
);
export const SENDER = matching(
  /^([^<>\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
  'a sender such as Denk <denk@example.com>',
);
export const APPLE_ID = matching(
  /^[A-Z\d]{10}$/,
  'ten capital letters and digits',
);
export const APP_ID = matching(
  /^[\w-]+(\.[\w-]+)+$/,
  'an identifier such as app.denk',
);
export const FINGERPRINT = matching(
  /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
  'a SHA-256 fingerprint such as 14:6D:E9:…',
);

export const EMAIL: Kind<string> = {
  schema: v.pipe(v.string(), v.rfcEmail()),
  expected: 'an e-mail address',
};

export const SMTP: Kind<string> = {
  schema: v.pipe(v.string(), v.url(), v.regex(/^smtps?:\/\/./)),
  expected: 'an address such as smtps://user:password@mail.example.com',
};

export const ORIGIN: Kind<string> = {
  schema: v.pipe(
    v.string(),
    v.regex(/^https?:\/\/[^/?#]+\/?$/),
    v.transform(url => new URL(url).origin),
  ),
  expected: 'an address with no path, such as https://example.com',
};

function isProxy(entry: string): boolean {
  const [address = '', bits = '1'] = entry.split('/');
  const widest = { 4: 32, 6: 128 }[isIP(address)];
  return widest
    ? /^[1-9]\d*$/.test(bits) && Number(bits) <= widest
    : ['loopback', 'linklocal', 'uniquelocal'].includes(entry);
}

export const PROXIES: Kind<string[]> = {
  schema: v.pipe(
    v.string(),
    v.transform(list => list.split(',').map(entry => entry.trim())),
    v.everyItem(isProxy),
  ),
  expected: 'IP addresses, CIDR ranges or "loopback", with commas between',
};

export const CIPHER_KEY: Kind<Uint8Array> = {
  schema: v.pipe(
    v.string(),
    v.regex(/^[\da-f]{64}$/i),
    v.transform(hex => Uint8Array.from(Buffer.from(hex, 'hex'))),
  ),
  expected: '64 hex digits, as from `openssl rand -hex 32`',
};

export const SIGNING_KEY: Kind<KeyObject> = {
  schema: v.pipe(
    v.string(),
    v.transform(pem => createPrivateKey(pem.replaceAll('\\n', '\n'))),
    v.check(key => key.asymmetricKeyDetails?.namedCurve === 'prime256v1'),
  ),
  expected: 'the text of the .p8 file from Apple',
};
