import * as v from 'valibot';

import { LIMITS } from '../../core/limits';
import { FollowedViewSchema } from '../../core/schemas/share.schema';
import { CODE_TRIES } from '../../server/src/postgresBacking';
import { newAccount, stamped } from '../account';
import { save, tick, TODAY } from '../intents';
import { istanbul, item, list, LIST_A, meal } from '../lists';
import { startTestServer, type TestServer } from '../server';

import { call, follow, listen, startSharing } from './wire';

// They share a database and nothing else.
let first: TestServer;
let second: TestServer;
const either = (n: number) => (n % 2 ? first : second);

function setClocks(instant: number) {
  first.clock.set(instant);
  second.clock.set(instant);
}

beforeAll(async () => {
  first = await startTestServer();
  second = await startTestServer({ databaseUrl: first.databaseUrl });
});
beforeEach(() => setClocks(istanbul('03-10 07:00')));
afterEach(() => jest.restoreAllMocks());
afterAll(async () => {
  await second.close();
  await first.close();
});

async function pair() {
  const owner = await newAccount(first, LIST_A);
  const cook = await newAccount(second);
  return { owner, cook, ...(await follow(owner, cook)) };
}
type Pair = Awaited<ReturnType<typeof pair>>;

function accounts(count: number) {
  return Promise.all(Array.from({ length: count }, () => newAccount(first)));
}

/** The reply's problem code, if it has one. */
async function join(n: number, caller: { accessToken: string }, code: string) {
  const body = { code, name: 'Cook' };
  return (await call(either(n), caller, 'POST /follow', body)).body.code;
}

test("a follower gets no address, history, archive, reminder or other follower of the owner's", async () => {
  const { owner, cook, id, code, stream } = await pair();
  const other = await newAccount(first);
  await other.backend.follow.join({ code, name: 'Neighbour' });
  await owner.edit(tick(LIST_A, 'ekmek', '2027-03-09'));
  const lunch = meal('lunch', '12:00', [item('rice', 'bread', 1)], {
    notify: true,
  });
  const current = list('current', [lunch]);
  await owner.edit(save(current));

  const live = listen(second, cook, stream);
  const views = [await live.next()];
  await owner.edit(tick(current, 'rice'));
  views.push(await live.next());
  views.push((await call(second, cook, `GET /follow/${id}`)).body);
  expect(v.parse(v.array(FollowedViewSchema), views)).toEqual(views);

  const follows = await call(second, cook, 'GET /follows');
  const received = JSON.stringify([views, follows]);
  const hidden = [owner.email, owner.user.id, code, 'Neighbour', '2027-03-09'];
  hidden.push('ekmek', 'stamps', 'theme', '"notify":true');
  expect(received).toContain('"eaten":true');
  expect(hidden.filter(text => received.includes(text))).toEqual([]);
});

test.each<[string, number, (pair: Pair) => Promise<unknown>]>([
  ['Stop', 403, ({ owner }) => owner.backend.share.change({ active: false })],
  ['Remove', 403, ({ owner, id }) => owner.backend.follow.end(id)],
  ["the owner's deletion", 403, ({ owner }) => owner.backend.account.delete()],
  ['sign-out', 401, ({ cook }) => call(first, cook, 'POST /auth/logout', {})],
  ['their deletion', 401, ({ cook }) => call(first, cook, 'DELETE /account')],
])(
  'after %s a follower on another server gets only %i',
  async (_, status, end) => {
    const both = await pair();
    const { owner, cook, id, stream } = both;
    const live = listen(second, cook, stream);
    await live.next();

    await end(both);
    const later = stamped(tick(LIST_A, 'elma'), first.clock.now());
    expect(await Promise.race([live.ended, live.pinged])).toBe(status);
    await call(first, owner, `PUT /intake/${TODAY}`, later);
    expect((await call(second, cook, `GET /follow/${id}`)).status).toBe(status);
    expect(await listen(second, cook, stream).ended).toBe(status);
    expect(live.updates).toHaveLength(1);
  },
);

test("an account's tries of a code are counted across servers, and come back in time", async () => {
  const { cook, code } = await pair();
  for (let n = 1; n < CODE_TRIES.limit; n++)
    expect(await join(n, cook, 'mistyped')).toBe('codeNotValid');
  expect(await join(0, cook, code)).toBe('tooManyTries');

  setClocks(first.clock.now() + CODE_TRIES.windowMs);
  expect(await join(0, cook, code)).toBeUndefined();
});

test("an address's tries are counted across accounts and servers", async () => {
  setClocks(istanbul('03-11 07:00'));
  const neighbours = await accounts(3);
  for (const { context } of [first, second])
    jest.replaceProperty(context.settings, 'triesPerAddress', 2);

  const codes = [];
  for (const [n, account] of neighbours.entries())
    codes.push(await join(n, account, 'mistyped'));
  expect(codes).toEqual(['codeNotValid', 'codeNotValid', 'tooManyTries']);
});

test('the 51st follower and the 51st follow are refused, though all come at once', async () => {
  jest.replaceProperty(CODE_TRIES, 'limit', 100);
  const host = await newAccount(first);
  const guests = await accounts(LIMITS.followers + 1);
  const [code, ...codes] = await Promise.all(
    [host, ...guests].map(startSharing),
  );

  const refusals = await Promise.all(
    guests.flatMap((guest, n) => [
      join(n, guest, code!),
      join(n + 1, host, codes[n]!),
    ]),
  );
  expect(refusals.filter(Boolean).sort()).toEqual([
    'tooManyFollowers',
    'tooManyFollows',
  ]);
  expect((await host.backend.share.get()).followers).toHaveLength(50);
  expect(await host.backend.follow.list()).toHaveLength(50);
});
