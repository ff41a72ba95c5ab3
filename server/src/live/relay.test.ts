import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

import { cutConnections } from '../../../test/backend/cutConnections';
import { startTestServer, type TestServer } from '../../../test/server';

let here: TestServer;
let there: TestServer;

beforeAll(async () => {
  const settings = { logLevel: 'silent' } as const;
  here = await startTestServer({ settings });
  there = await startTestServer({ settings, databaseUrl: here.databaseUrl });
});

afterAll(async () => {
  await there.close();
  await here.close();
});

/** Sends until one gets through, since the other side may not be listening yet. */
async function getInTouch() {
  const send = () => here.context.signals.send('signedOut', randomUUID());
  const timer = setInterval(send, 10);
  await once(there.context.signals, 'signedOut');
  clearInterval(timer);
}

async function expectAllToArrive(count: number) {
  const ids = Array.from({ length: count }, () => randomUUID());
  const arrivals = on(there.context.signals, 'changed');
  ids.forEach(id => here.context.signals.send('changed', id));

  const heard = [];
  for await (const [id] of arrivals) if (heard.push(id) === count) break;
  expect(heard).toEqual(ids);
}

test('more signals than one notice holds all reach the other server', async () => {
  await getInTouch();
  await expectAllToArrive(1000);
});

test('cut off, both servers come back unaided and have their streams catch up', async () => {
  await getInTouch();
  const caughtUp = [here, there].map(({ context }) =>
    once(context.signals, 'missed'),
  );
  await cutConnections(here.databaseUrl);

  await Promise.all(caughtUp);
  await expectAllToArrive(1);
});
