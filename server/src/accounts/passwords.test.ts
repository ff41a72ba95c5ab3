import { millisecondsInDay } from 'date-fns/constants';

import { newAccount } from '../../../test/account';
import { clientOf, openOwnStream, outcomeOf } from '../../../test/client';
import { allRows } from '../../../test/database';
import { ISTANBUL } from '../../../test/lists';
import { startTestServer, type TestServer } from '../../../test/server';
import { purge } from '../purge';

import { hashSecret } from './hashing';
import { setPassword } from './passwords';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

const register = (email: string, password: string) =>
  clientOf(server).account.register({ email, password, timeZone: ISTANBUL });
const login = (email: string, password: string) =>
  clientOf(server).account.login({ email, password });
const passDays = (days: number) =>
  server.clock.set(server.clock.now() + days * millisecondsInDay);

describe('registering and signing in', () => {
  it('knows an address however it is capitalised, and a password however its letters are composed', async () => {
    const { user } = await register(' İlk@Example.com ', 'üzüm çilek');
    expect(user).toMatchObject({
      email: 'ilk@example.com',
      authMethod: 'password',
    });
    expect(
      (await login('ILK@example.com', 'üzüm çilek'.normalize('NFD'))).user,
    ).toEqual(user);
  });

  it.each([
    ['short@example.com', '1234567'],
    ['long@example.com', 'x'.repeat(501)],
    ['nobody@example', 'a long password'],
    ['a@example.com\r\nBcc: b@example.com', 'a long password'],
  ])('refuses to register %j with its password', async (email, password) => {
    expect(await outcomeOf(register(email, password))).toBe('400 invalid');
  });

  it('gives an address to only one of those who ask at once', async () => {
    const outcomes = await Promise.all(
      [1, 2, 3].map(() =>
        outcomeOf(register('once@example.com', 'a long password')),
      ),
    );
    expect(outcomes.sort()).toEqual(['409 emailTaken', '409 emailTaken', 'ok']);
  });

  it('answers a wrong password as it does an unknown address', async () => {
    const { email, password } = await newAccount(server);
    expect(await outcomeOf(login(email, 'wrong'))).toBe('401 wrongCredentials');
    expect(await outcomeOf(login('unknown@example.com', password))).toBe(
      '401 wrongCredentials',
    );
  });

  it('stores an argon2id hash, and neither the password nor the token', async () => {
    const { email, password, accessToken } = await newAccount(server);
    const rows = await allRows(server.databaseUrl);
    expect(rows.find(row => row.includes(email))).toContain('$argon2id$');
    for (const secret of [
      password,
      accessToken,
      Buffer.from(accessToken).toString('hex'),
    ])
      expect(rows.join()).not.toContain(secret);
  });
});

describe('a session', () => {
  it('ends on signing out, stream and all, while the others go on', async () => {
    const account = await newAccount(server);
    const other = clientOf(server, await account.signInAgain());
    const stream = await openOwnStream(other);
    await other.account.logout();

    expect(await stream.ended).toBe(401);
    expect(await outcomeOf(other.sync.fetch(0))).toBe('401 signedOut');
    expect(await outcomeOf(account.copy())).toBe('ok');
  });

  it('lasts while it is used, and is purged after 180 days of disuse', async () => {
    const account = await newAccount(server);
    const unused = clientOf(server, await account.signInAgain());
    passDays(179);
    await account.copy();
    passDays(2);
    expect(await outcomeOf(unused.sync.fetch(0))).toBe('401 signedOut');

    await purge(server.context);
    expect(await outcomeOf(account.copy())).toBe('ok');
    const left = (await allRows(server.databaseUrl)).filter(row =>
      /^(sessions|tries) /.test(row),
    );
    expect(left).toEqual([expect.stringContaining(account.user.id)]);
  });
});

describe('changing the password', () => {
  it('ends the old password and the other sign-ins, but not this one', async () => {
    const account = await newAccount(server);
    const stream = await openOwnStream(
      clientOf(server, await account.signInAgain()),
    );
    await account.backend.account.changePassword({
      currentPassword: account.password,
      password: 'a newer password',
    });

    expect(await stream.ended).toBe(401);
    expect(await outcomeOf(account.copy())).toBe('ok');
    expect(await outcomeOf(account.signInAgain())).toBe('401 wrongCredentials');
    expect(await outcomeOf(login(account.email, 'a newer password'))).toBe(
      'ok',
    );
  });

  it('needs the current one, with few tries and without signing out', async () => {
    const account = await newAccount(server);
    const guess = () =>
      outcomeOf(
        account.backend.account.changePassword({
          currentPassword: 'a guess',
          password: 'a newer password',
        }),
      );
    for (let tries = 0; tries < 10; tries++)
      expect(await guess()).toBe('400 wrongPassword');
    expect(await guess()).toBe('429 tooManyTries');
    expect(await outcomeOf(account.signInAgain())).toBe('ok');
  });

  it('leaves no session to an old password that was being checked meanwhile', async () => {
    const { user, signInAgain } = await newAccount(server);
    const { db, pool } = server.context;
    const blocked = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

    const { signingIn } = await db.transaction().execute(async uncommitted => {
      await setPassword(
        uncommitted,
        user.id,
        await hashSecret('a newer password'),
      );
      let answered = false;
      const attempt = outcomeOf(signInAgain()).finally(() => (answered = true));
      while (!answered && !(await pool.query(blocked)).rowCount);
      return { signingIn: attempt };
    });
    expect(await signingIn).toBe('401 wrongCredentials');
  });
});
