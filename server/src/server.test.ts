import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { LIMITS } from '../../core/limits';
import { queryOnce } from '../../dev/database';
import { newAccount } from '../../test/account';
import { clientOf, outcomeOf } from '../../test/client';
import { createTestDatabase } from '../../test/database';
import { startTestServer, type TestServer } from '../../test/server';

const FINGERPRINT = Array(32).fill('AB').join(':');
const webRoot = mkdtempSync(join(tmpdir(), 'denk-web-'));
let server: TestServer;

beforeAll(async () => {
  mkdirSync(join(webRoot, 'assets'));
  for (const name of ['index.html', 'sw.js', 'assets/main-1a2b.js']) {
    writeFileSync(join(webRoot, name), name);
    writeFileSync(join(webRoot, `${name}.br`), brotliCompressSync(name));
  }
  server = await startTestServer({
    webRoot,
    environment: { ANDROID_CERT_SHA256: FINGERPRINT },
  });
});
afterAll(async () => {
  await server.close();
  rmSync(webRoot, { recursive: true });
});

const get = (path: string, encoding = 'gzip, br') =>
  fetch(server.address + path, { headers: { 'accept-encoding': encoding } });

describe('the web app', () => {
  it.each([
    '/',
    '/app',
    '/app/',
    '/app/share',
    '/app/history/2027-03-10',
    '/app/code?code=a.b',
  ])('opens at %s', async path => {
    const reply = await get(path);
    expect([reply.status, await reply.text()]).toEqual([200, 'index.html']);
    expect(reply.url).toContain('/app/');
    expect(reply.headers.get('cache-control')).toBe('no-cache');
    expect(reply.headers.get('content-security-policy')).toContain(
      "default-src 'self'",
    );
  });

  it('has only its hashed files cached for good', async () => {
    expect(
      (await get('/app/assets/main-1a2b.js')).headers.get('cache-control'),
    ).toContain('immutable');
    expect((await get('/app/sw.js')).headers.get('cache-control')).toBe(
      'no-cache',
    );
  });

  it.each([
    ['gzip, br', 'br'],
    ['identity', null],
  ])('is sent to a browser that takes %s as %s', async (accepted, sent) => {
    const reply = await get('/app/assets/main-1a2b.js', accepted);
    expect(reply.headers.get('content-encoding')).toBe(sent);
    expect(reply.headers.get('content-type')).toContain('javascript');
    expect(await reply.text()).toBe('assets/main-1a2b.js');
  });

  it.each(['/app/assets/gone-3c4d.js', '/nowhere'])(
    'does not stand in for %s',
    async path => {
      const reply = await get(path);
      expect([reply.status, (await reply.json()).code]).toEqual([
        404,
        'notFound',
      ]);
      expect(reply.headers.get('cache-control')).toBe('no-store');
    },
  );

  it('names the Android app that may open its links', async () => {
    const [{ target }] = await (
      await get('/.well-known/assetlinks.json')
    ).json();
    expect(target).toMatchObject({
      package_name: 'app.denk',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });
});

describe('the API', () => {
  it.each([
    ['broken JSON', '{"password": secret', 400, 'invalid'],
    [
      'a wrong shape',
      '{"email":"a@example.com","password":["secret"]}',
      400,
      'invalid',
    ],
    ['no object', 'null', 400, 'invalid'],
    ['too much', `"${'x'.repeat(LIMITS.requestBytes)}"`, 413, 'tooLarge'],
  ])('refuses %s without quoting it', async (_, body, status, code) => {
    const reply = await server.app
      .inject()
      .post('/auth/login')
      .headers({ 'content-type': 'application/json' })
      .body(body);
    expect([reply.statusCode, reply.json().code]).toEqual([status, code]);
    expect(reply.body).not.toContain('secret');
  });

  it('offers neither mail nor Apple until they are set up', async () => {
    const { account } = clientOf(server);
    expect(await account.options()).toMatchObject({
      passwordReset: false,
      apple: { native: false, web: false },
    });
    expect(
      await outcomeOf(
        account.requestReset({ email: 'a@example.com', language: 'en' }),
      ),
    ).toBe('404 notSetUp');
  });
});

describe('the database', () => {
  let database: Awaited<ReturnType<typeof createTestDatabase>>;
  let started: TestServer[];
  const start = () =>
    startTestServer({
      databaseUrl: database.url,
      settings: { logLevel: 'silent' },
    });
  beforeEach(async () => {
    database = await createTestDatabase();
  });
  afterEach(async () => {
    await Promise.all(started.map(each => each.close()));
    await database.drop();
  });

  it('is migrated once when servers start together', async () => {
    started = await Promise.all([start(), start(), start()]);
    const { email, password } = await newAccount(started[0]!);
    for (const each of started)
      expect(
        await outcomeOf(clientOf(each).account.login({ email, password })),
      ).toBe('ok');
  });

  it('may go away: the server stays alive, answers 503, and recovers by itself', async () => {
    const own = await start();
    started = [own];
    const account = await newAccount(own);
    const state = async () => [
      (await fetch(`${own.address}/health/live`)).status,
      (await fetch(`${own.address}/health/ready`)).status,
      await outcomeOf(account.copy()),
    ];
    const administer = (statement: string) =>
      queryOnce(server.databaseUrl, statement);

    await administer(`alter database ${database.name} allow_connections false`);
    await administer(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${database.name}' and usename = current_user`,
    );
    expect(await state()).toEqual([200, 503, '503 unavailable']);
    await administer(`alter database ${database.name} allow_connections true`);
    expect(await state()).toEqual([200, 200, 'ok']);
  });
});
