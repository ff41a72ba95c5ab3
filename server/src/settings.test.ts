import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { readSettings } from './settings';

const DATABASE_URL = 'postgres://denk@localhost/denk';
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** The example file with every line switched on, and its blanks filled. */
const EVERYTHING = {
  ...parseEnv(
    readFileSync('server/.env.example', 'utf8').replace(/^# (?=\w+=)/gm, ''),
  ),
  APPLE_TEAM_ID: 'ABCDE12345',
  APPLE_KEY_ID: 'FGHIJ67890',
  APPLE_PRIVATE_KEY: String(
    privateKey.export({ type: 'pkcs8', format: 'pem' }),
  ).replaceAll('\n', '\\n'),
  APPLE_TOKEN_KEY: 'ab'.repeat(32),
};

it('needs only the database, and takes a blank as not set', () => {
  expect(
    readSettings({ DATABASE_URL, PORT: '', SMTP_URL: '', APPLE_TEAM_ID: '' }),
  ).toMatchObject({
    port: 3000,
    trustedProxies: null,
    mail: null,
    apple: null,
  });
});

it('switches mail and Apple on with their settings', () => {
  expect(readSettings(EVERYTHING)).toMatchObject({
    trustedProxies: ['loopback'],
    mail: { from: 'Denk <denk@example.com>' },
    apple: {
      url: 'https://appleid.apple.com',
      web: { redirectUri: 'https://denk.example.com/auth/apple/return' },
    },
  });
});

it.each(Object.keys(EVERYTHING))(
  'names a wrong %s, without its value',
  name => {
    const read = () => readSettings({ ...EVERYTHING, [name]: 'top secret' });
    expect(read).toThrow(new RegExp(`^${name} is wrong`));
    expect(read).not.toThrow('top secret');
  },
);

it.each([
  'DATABASE_URL',
  'SMTP_URL',
  'MAIL_FROM',
  'APPLE_TEAM_ID',
  'APPLE_TOKEN_KEY',
  'PUBLIC_URL',
])('names a missing %s', name => {
  expect(() => readSettings({ ...EVERYTHING, [name]: undefined })).toThrow(
    `${name} is missing`,
  );
});
