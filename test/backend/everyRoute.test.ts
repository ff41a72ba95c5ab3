import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import type { FastifyInstance } from 'fastify';

import type { Intent } from '../../core/schemas/edit.schema';
import { startAppleStandIn } from '../../dev/apple/standIn';
import { readSettings } from '../../server/src/settings';
import { newAccount, stamped, type TestAccount } from '../account';
import { save, swap, tick, TODAY, undoSwap, untick } from '../intents';
import { istanbul, item, list, meal } from '../lists';
import { startTestServer, type TestServer } from '../server';

import { bearer, follow } from './wire';

/** Every account here has a list with the same ids; only the owner's has the word "private". */
function listNaming(name: string, id = 'plan') {
  return list(id, [meal('meal', '08:00', [item('row', 'bread', 1, { name })])]);
}
const PRIVATE = listNaming('private');
const PLAIN = listNaming('plain');

const made = (intent: Intent) => stamped(intent, istanbul('03-10 08:00'));
const guess = { password: 'a guessed password' };

/** Each route, with a well-formed body that names the owner's things wherever it can. */
const GUARDED: Record<string, object | undefined> = {
  'POST /auth/logout': {},
  'PUT /account/password': { ...guess, currentPassword: 'a long password' },
  'DELETE /account': undefined,
  'GET /list': undefined,
  'PUT /list': made(save(listNaming('plain', 'corrected'), 'plan')),
  'POST /list/restore': made({ kind: 'restoreList', listId: 'old' }),
  'GET /intake/:date': undefined,
  'PUT /intake/:date': made(untick(PLAIN, 'row')),
  'POST /swaps': made(swap(PLAIN, 'row', { 'bulgur-pilavi': 1 })),
  'POST /swaps/:swapId/undo': made(undoSwap(PLAIN, 'row')),
  'PUT /profile': made({ kind: 'changeProfile', fields: { theme: 'dark' } }),
  'POST /edits': { edits: [made(save(listNaming('plain', 'old')))] },
  'GET /sync': undefined,
  'GET /stream': undefined,
  'GET /share': undefined,
  'POST /share': { active: false },
  'POST /share/renew': {},
  'POST /follow': { code: '', name: 'Caller' },
  'GET /follow/:id': undefined,
  'GET /follow/:id/stream': undefined,
  'GET /follows': undefined,
  'PUT /follows/:id': { notify: true },
  'DELETE /follows/:id': undefined,
};

/** These need no token. Their bodies also get the owner's address. */
const OPEN: Record<string, object | undefined> = {
  'GET /health/live': undefined,
  'GET /health/ready': undefined,
  'GET /.well-known/apple-app-site-association': undefined,
  'GET /.well-known/assetlinks.json': undefined,
  'GET /auth/options': undefined,
  'POST /auth/register': guess,
  'POST /auth/login': guess,
  'POST /auth/password/forgot': { language: 'en' },
  'POST /auth/password/reset': { ...guess, code: '00000000' },
  'POST /auth/apple/challenge': {},
  'POST /auth/apple/return': { state: 'guessed' },
  'POST /auth/apple': { identityToken: '', authorizationCode: '', nonce: '' },
};

const registered: string[] = [];
let apple: Awaited<ReturnType<typeof startAppleStandIn>>;
let server: TestServer;
let owner: TestAccount;
let cook: TestAccount;
let shared: { id: string; code: string };

function noteRoutes(message: unknown) {
  const { fastify } = message as { fastify: FastifyInstance };
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') registered.push(`${method} ${url}`);
  });
}

beforeAll(async () => {
  apple = await startAppleStandIn(Date.now);
  const settings = readSettings({
    ...apple.environment,
    DATABASE_URL: 'postgres://',
    PUBLIC_URL: 'http://localhost',
  });
  subscribe('fastify.initialization', noteRoutes);
  server = await startTestServer({
    settings: { apple: settings.apple, androidCertificate: '00' },
  });
  unsubscribe('fastify.initialization', noteRoutes);

  server.clock.set(istanbul('03-10 07:00'));
  owner = await newAccount(server, listNaming('private', 'old'));
  await owner.edit(save(PRIVATE));
  await owner.edit(swap(PRIVATE, 'row', { makarna: 1 }));
  await owner.edit(tick(PRIVATE, 'row'));
  cook = await newAccount(server);
  shared = await follow(owner, cook);
  server.clock.set(istanbul('03-10 08:00'));
});

afterAll(() => Promise.all([server.close(), apple.close()]));

/** But for the caller's own follow, which is theirs to end. */
async function ownersData() {
  const [copy, { followers, ...share }, follows] = await Promise.all([
    owner.copy(),
    owner.backend.share.get(),
    cook.backend.follow.list(),
  ]);
  return [copy, share, followers[0], follows];
}

/** Checks that the request neither shows nor changes anything of the owner's, and returns its status. */
async function expectHarmless(caller: TestAccount | null, route: string) {
  const before = await ownersData();
  const [method, path] = route
    .replace(':date', TODAY)
    .replace(':swapId', 'seen')
    .replace(':id', shared.id)
    .split(' ');
  const body = GUARDED[route] ?? OPEN[route];
  const response = await fetch(server.address + path, {
    method,
    headers: {
      ...bearer(caller),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify({ ...body, email: owner.email }),
  });

  let text = '';
  for await (const chunk of response.body ?? []) {
    text += Buffer.from(chunk).toString();
    if (route.endsWith('/stream') && text.endsWith('\n\n')) break;
  }
  const secrets = ['private', 'makarna', owner.user.id, shared.code, shared.id];
  expect(secrets.filter(secret => text.includes(secret))).toEqual([]);
  expect(await ownersData()).toEqual(before);
  // A request that failed its schema would prove nothing.
  expect(text).not.toMatch(/"code":"(invalid|notFound|internal)"/);
  return response.status;
}

test('every registered route is covered here', () => {
  expect(Object.keys({ ...GUARDED, ...OPEN }).sort()).toEqual(
    registered.sort(),
  );
});

test.each(Object.keys({ ...GUARDED, ...OPEN }))(
  "%s gives no account, a stranger and a follower nothing of the owner's",
  async route => {
    const stranger = await newAccount(server, PLAIN);
    const follower = await newAccount(server, PLAIN);
    await follow(owner, follower);

    const status = await expectHarmless(null, route);
    if (route in GUARDED) expect(status).toBe(401);
    for (const caller of [stranger, follower]) {
      const theirs = await expectHarmless(caller, route);
      if (route.includes(':id')) expect(theirs).toBe(403);
    }
    expect((await owner.signInAgain()).user).toEqual(owner.user);
  },
);
