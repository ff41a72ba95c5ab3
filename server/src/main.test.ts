import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { join, resolve } from 'node:path';

import { startMailSink } from '../../dev/mailSink';
import { newAccount } from '../../test/account';
import { clientOf, openOwnStream } from '../../test/client';
import { createTestDatabase } from '../../test/database';
import { LIST_A } from '../../test/lists';
import {
  type ServerProcess,
  startServerProcess,
} from '../../test/serverProcess';

// Under node_modules, so that the built server finds its packages.
const folder = mkdtempSync(resolve('node_modules/.denk-'));
const entry = join(folder, 'main.mjs');
let database: Awaited<ReturnType<typeof createTestDatabase>>;
const started: ServerProcess[] = [];

beforeAll(async () => {
  execFileSync('npx', [
    'vite',
    'build',
    '--config',
    'server/vite.config.mts',
    '--outDir',
    folder,
  ]);
  database = await createTestDatabase();
});
afterAll(async () => {
  await Promise.all(started.map(server => server.close()));
  rmSync(folder, { recursive: true });
  await database.drop();
});

async function start(environment = {}) {
  const server = await startServerProcess({
    databaseUrl: database.url,
    args: [entry],
    environment,
  });
  started.push(server);
  return server;
}

describe('the built server', () => {
  it('holds no stand-in or demo login', () => {
    expect(readFileSync(entry, 'utf8')).not.toMatch(
      /stand-?in|demo|smtp-server|#region (dev|test)\//i,
    );
  });

  it.each([
    ['PORT', 'eighty'],
    ['DATABASE_URL', ''],
    ['DATABASE_URL', `postgres:///denk?host=${folder}`],
  ])('stops with the name of a wrong %s', (name, value) => {
    const { status, stderr } = spawnSync('node', [entry], {
      env: { ...process.env, DATABASE_URL: database.url, [name]: value },
      encoding: 'utf8',
    });
    expect(status).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(name)]);
  });

  it('on SIGTERM ends its streams, answers the request under way and exits cleanly', async () => {
    const server = await start();
    const { backend, email, password } = await newAccount(server);
    const stream = await openOwnStream(backend);
    const underWay = request(`${server.address}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(underWay, 'continue');

    const stopping = server.stop();
    expect(await stream.ended).toBeNull();
    const [reply] = await once(
      underWay.end(JSON.stringify({ email, password })),
      'response',
    );
    expect(reply.resume().statusCode).toBe(200);
    expect(await stopping).toBe(0);
  });

  it('logs routes and faults, but nothing of a person', async () => {
    const sink = await startMailSink(({ to }) => {
      throw new Error(`There is no mailbox ${to}`);
    });
    const server = await start(sink.environment);
    const { email, password, accessToken, user } = await newAccount(
      server,
      LIST_A,
    );
    await clientOf(server).account.requestReset({ email, language: 'en' });
    for (const path of [
      '/app/code?code=SECRET42',
      '/SECRET42',
      '/intake/SECRET42',
      '/%zzSECRET42',
    ])
      await fetch(server.address + path);
    await server.stop();
    const output = server.output();
    await sink.close();

    expect(output).toContain(
      '"method":"POST","route":"/auth/register","status":201',
    );
    expect(output).toContain('A reset code was not sent');
    for (const personal of [
      email,
      password,
      accessToken,
      user.id,
      'bulgur',
      'SECRET42',
      '"127.0.0.1"',
    ])
      expect(output).not.toContain(personal);
  });
});
