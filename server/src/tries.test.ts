import { randomUUID } from 'node:crypto';

import { newAccount } from '../../test/account';
import { clientOf, outcomeOf } from '../../test/client';
import { startTestServer, type TestServer } from '../../test/server';

import { TRY_WINDOW_MS } from './tries';

let first: TestServer;
let second: TestServer;
beforeAll(async () => {
  first = await startTestServer();
});
afterEach(() => second.close());
afterAll(() => first.close());

async function startSecond(environment = {}) {
  second = await startTestServer({
    databaseUrl: first.databaseUrl,
    environment,
  });
}

/** The status of one wrong sign-in from each address in turn, each to another account. */
async function statusesFrom(...addresses: string[]) {
  const statuses = [];
  for (const address of addresses) {
    const reply = await second.app.inject({
      method: 'POST',
      url: '/auth/login',
      remoteAddress: '127.0.0.2',
      headers: { 'x-forwarded-for': address },
      body: { email: `${randomUUID()}@example.com`, password: 'a guess' },
    });
    statuses.push(reply.statusCode);
  }
  return statuses;
}

it('allows an account ten guesses between all processes, until the window has passed', async () => {
  await startSecond();
  const { email, signInAgain } = await newAccount(first);
  const outcomes = await Promise.all(
    Array.from({ length: 16 }, (_, turn) =>
      outcomeOf(
        clientOf(turn % 2 ? first : second).account.login({
          email,
          password: 'a guess',
        }),
      ),
    ),
  );
  expect(
    outcomes.filter(outcome => outcome === '401 wrongCredentials'),
  ).toHaveLength(10);
  expect(await outcomeOf(signInAgain())).toBe('429 tooManyTries');

  first.clock.set(first.clock.now() + TRY_WINDOW_MS);
  expect(await outcomeOf(signInAgain())).toBe('ok');
});

it('does not count sign-ins that succeed against the account', async () => {
  await startSecond();
  const { signInAgain } = await newAccount(second);
  for (let turn = 0; turn < 12; turn++)
    expect(await outcomeOf(signInAgain())).toBe('ok');
});

it('limits each client behind a trusted proxy, an IPv6 one by its /64', async () => {
  await startSecond({ TRIES_PER_ADDRESS: '1', TRUST_PROXY: 'loopback' });
  expect(await statusesFrom('192.0.2.1', '192.0.2.2', '192.0.2.1')).toEqual([
    401, 401, 429,
  ]);
  expect(
    await statusesFrom('2001:db8::1', '2001:db8:1::1', '2001:db8::2'),
  ).toEqual([401, 401, 429]);
});

it('believes no forwarded address unless told to', async () => {
  await startSecond({ TRIES_PER_ADDRESS: '1' });
  expect(await statusesFrom('192.0.2.3', '192.0.2.4')).toEqual([401, 429]);
});
