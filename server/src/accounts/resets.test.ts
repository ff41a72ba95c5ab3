import { millisecondsInMinute } from 'date-fns/constants';

import type { Language } from '../../../core/schemas/basics.schema';
import { type Mail, startMailSink } from '../../../dev/mailSink';
import { newAccount } from '../../../test/account';
import { clientOf, openOwnStream, outcomeOf } from '../../../test/client';
import { allRows } from '../../../test/database';
import { startTestServer } from '../../../test/server';
import {
  type ServerWithStandIns,
  startServerWithStandIns,
} from '../../../test/standIns';

let server: ServerWithStandIns;
beforeAll(async () => {
  server = await startServerWithStandIns();
});
afterAll(() => server.close());

const password = 'a newer password';
const ask = (email: string, language: Language = 'en') =>
  server.mailAfter(() =>
    clientOf(server).account.requestReset({ email, language }),
  );
const reset = (email: string, code: string) =>
  clientOf(server).account.resetPassword({ email, code, password });

it('mails a code that sets the password, signs in and ends the other sign-ins', async () => {
  const account = await newAccount(server);
  const { email } = account;
  const stream = await openOwnStream(account.backend);
  const mail = await ask(email, 'tr');
  expect(mail).toMatchObject({
    to: [email],
    subject: 'Denk şifre yenileme kodunuz',
  });
  expect((await allRows(server.databaseUrl)).join()).not.toContain(
    mail.code.replace(' ', ''),
  );

  const signIn = await reset(email, mail.code);
  expect(signIn.user).toEqual(account.user);
  expect(await stream.ended).toBe(401);
  expect(await outcomeOf(clientOf(server, signIn).sync.fetch(0))).toBe('ok');
  expect(await outcomeOf(account.signInAgain())).toBe('401 wrongCredentials');
  expect(
    await outcomeOf(clientOf(server).account.login({ email, password })),
  ).toBe('ok');
});

it('takes a code once, even when it comes twice at once', async () => {
  const { email } = await newAccount(server);
  const { code } = await ask(email);
  const outcomes = await Promise.all(
    [1, 2].map(() => outcomeOf(reset(email, code))),
  );
  expect(outcomes.sort()).toEqual(['400 wrongCode', 'ok']);
  expect(await outcomeOf(reset(email, code))).toBe('400 wrongCode');
});

it('refuses a code that was replaced, is another account’s, or has expired', async () => {
  const [{ email }, other] = [
    await newAccount(server),
    await newAccount(server),
  ];
  const [replaced, latest, foreign] = [
    await ask(email),
    await ask(email),
    await ask(other.email),
  ];
  expect(await outcomeOf(reset(email, replaced.code))).toBe('400 wrongCode');
  expect(await outcomeOf(reset(email, foreign.code))).toBe('400 wrongCode');
  server.clock.set(server.clock.now() + 15 * millisecondsInMinute);
  expect(await outcomeOf(reset(email, latest.code))).toBe('400 wrongCode');
});

it('allows five tries, which a new code does not renew, and three mails', async () => {
  const { email } = await newAccount(server);
  const replaced = await ask(email);
  await ask(email);
  for (let tries = 0; tries < 5; tries++)
    expect(await outcomeOf(reset(email, replaced.code))).toBe('400 wrongCode');
  expect(await outcomeOf(reset(email, (await ask(email)).code))).toBe(
    '429 tooManyTries',
  );
  expect(await outcomeOf(ask(email))).toBe('429 tooManyTries');
});

it('lets in someone whom guesses at their password have locked out', async () => {
  const { email } = await newAccount(server);
  const login = () =>
    outcomeOf(clientOf(server).account.login({ email, password }));
  expect(await Promise.all(Array.from({ length: 11 }, login))).toContain(
    '429 tooManyTries',
  );
  await reset(email, (await ask(email)).code);
  expect(await login()).toBe('ok');
});

it('answers any address alike without waiting for the mail, and still sends it when closing', async () => {
  const { email } = await newAccount(server);
  const delivered: Mail[] = [];
  let release!: () => void;
  const held = new Promise<void>(resolve => (release = resolve));
  const slowSink = await startMailSink(mail =>
    held.then(() => void delivered.push(mail)),
  );
  const slow = await startTestServer({
    databaseUrl: server.databaseUrl,
    environment: slowSink.environment,
  });

  for (const address of [email, 'unknown@example.com']) {
    const reply = await slow.app
      .inject()
      .post('/auth/password/forgot')
      .body({ email: address, language: 'en' });
    expect([reply.statusCode, reply.body]).toEqual([202, '']);
  }
  release();
  await slow.close();
  expect(delivered.map(mail => mail.to)).toEqual([[email]]);
  await slowSink.close();
  expect(await outcomeOf(reset('unknown@example.com', '12345678'))).toBe(
    '400 wrongCode',
  );
});
