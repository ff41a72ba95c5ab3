import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';

import { HEARTBEAT_MS, LIMITS } from '../../../core/limits';
import { newAccount } from '../../../test/account';
import { bearer, call, follow, listen } from '../../../test/backend/wire';
import { tick } from '../../../test/intents';
import { istanbul, item, list, LIST_A, meal } from '../../../test/lists';
import { startTestServer, type TestServer } from '../../../test/server';

let server: TestServer;

beforeAll(async () => {
  // Only the heartbeat's intervals are ours to wind on.
  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'hrtime',
      'performance',
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setTimeout',
      'clearTimeout',
    ],
  });
  server = await startTestServer();
});
beforeEach(() => server.clock.set(istanbul('03-10 07:00')));
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

async function watched(plan = LIST_A) {
  const owner = await newAccount(server, plan);
  const cook = await newAccount(server);
  const { stream } = await follow(owner, cook);
  const live = listen(server, cook, stream);
  await live.next();
  return { owner, cook, stream, live };
}

test("the heartbeat pings, and brings the owner's new day after midnight", async () => {
  const { owner, live } = await watched();
  await owner.edit(tick(LIST_A, 'elma'));
  expect((await live.next()).days).toHaveLength(1);

  server.clock.set(istanbul('03-11 00:00'));
  jest.advanceTimersByTime(HEARTBEAT_MS);
  await live.pinged;
  expect(await live.next()).toMatchObject({ today: '2027-03-11', days: [] });
});

test('with every signal lost, the heartbeat still finds a tick, a Stop and a sign-out', async () => {
  const [ticked, stopped, left] = [
    await watched(),
    await watched(),
    await watched(),
  ];
  jest.spyOn(server.context.signals, 'send').mockReturnValue();
  await ticked.owner.edit(tick(LIST_A, 'elma'));
  await stopped.owner.backend.share.change({ active: false });
  await left.cook.backend.account.logout();

  jest.advanceTimersByTime(HEARTBEAT_MS);
  expect((await ticked.live.next()).days).toHaveLength(1);
  expect(await stopped.live.ended).toBe(403);
  expect(await left.live.ended).toBe(401);
});

test('nothing gets out between a Stop whose signal is lost and the heartbeat', async () => {
  const { owner, live } = await watched();
  jest.spyOn(server.context.signals, 'send').mockReturnValueOnce();
  await owner.backend.share.change({ active: false });
  await owner.edit(tick(LIST_A, 'elma'));

  expect(await live.ended).toBe(403);
  expect(live.updates).toHaveLength(1);
});

test('a stream that cannot be kept current is closed, not left to pass for live', async () => {
  const { live } = await watched();
  jest.spyOn(server.app.log, 'error').mockReturnValue();
  jest
    .spyOn(server.context.pool, 'query')
    .mockImplementation(() => Promise.reject(new Error('No database')));

  jest.advanceTimersByTime(HEARTBEAT_MS);
  expect(await live.ended).toBeNull();
});

test('nothing piles up for a reader that stops, and it gets the latest when it reads again', async () => {
  // Each event is about 0.9 MB, so that the system's socket buffers fill soon.
  const note = 'ğ'.repeat(500);
  const rows = Array.from({ length: 400 }, (_, n) =>
    item(`row${n}`, 'bread', 1, { note, name: note }),
  );
  const long = list('long', [meal('meal', '08:00', rows)]);
  const { owner, cook, stream, live } = await watched(long);
  const [stalled]: IncomingMessage[] = await once(
    get(server.address + stream, { headers: bearer(cook) }),
    'response',
  );

  const edits = 40;
  let latest = 0;
  for (const row of rows.slice(0, edits)) {
    await owner.edit(tick(long, row.id));
    latest = (await live.next()).revision;
  }

  const chunks: string[] = [];
  for await (const chunk of stalled!.setEncoding('latin1')) {
    chunks.push(chunk);
    if (chunks.slice(-2).join('').includes(`"revision":${latest}`)) break;
  }
  const events = chunks.join('').match(/^event: update$/gm)!;
  expect(events.length).toBeLessThan(edits / 2);
});

test('an account past its limit of streams is refused until they close, and no other is', async () => {
  const { owner, cook, stream, live } = await watched();
  const more = Array.from({ length: LIMITS.streams - 1 }, () =>
    listen(server, cook, stream),
  );
  await Promise.all(more.map(open => open.next()));
  expect(await call(server, cook, `GET ${stream}`)).toMatchObject({
    status: 429,
    body: { code: 'tooManyStreams', message: expect.stringContaining('50') },
  });
  expect((await watched()).live.updates).toHaveLength(1);

  await owner.backend.share.change({ active: false });
  await Promise.all([live, ...more].map(open => open.ended));
  await follow(owner, cook);
  expect((await listen(server, cook, stream).next()).list.id).toBe('A');
});
