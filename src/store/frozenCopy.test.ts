import { swappedParts } from '../../core/rules/row';
import { newAccount } from '../../test/account';
import { openDevice } from '../../test/device';
import FROZEN from '../../test/fixtures/formats/device-v1.json';
import { istanbul, LIST_A } from '../../test/lists';
import { memoryStorage } from '../../test/memoryStorage';
import { startTestServer } from '../../test/server';
import * as format from '../storage/format';
import type { Backend } from '../types/backend.type';

import { selectQueue, selectRefused } from './copy.slice';
import { selectDraft } from './draft/draft.slice';
import { selectFollowedLists } from './follows.slice';
import { selectPreferences } from './preferences.slice';
import { selectMenu, selectRestorableLists } from './selectors';

// The sample is what release 1 stored. It never changes: a new format gets a migration and a sample of its own.
function frozenEntries(userId: string): Record<string, string> {
  return Object.fromEntries(
    Object.entries(FROZEN).map(([key, value]) =>
      [key, JSON.stringify(value)].map(text => text.replace('USER', userId)),
    ),
  );
}

const now = () => istanbul('03-11 12:30');
const unanswered = () => new Promise(() => undefined);
const OFFLINE = {
  actFor: () => undefined,
  sync: { send: unanswered, fetch: unanswered, watch: () => () => undefined },
  follow: { list: unanswered },
} as unknown as Backend;

function renameKeys(from: string, to: string): format.Migration {
  return entries =>
    Object.fromEntries(
      Object.entries(entries).map(([key, value]) => [
        key.replace(from, to),
        value,
      ]),
    );
}

afterEach(() => jest.restoreAllMocks());

test('a device’s copy in format 1 opens whole', async () => {
  const device = await openDevice(OFFLINE, {
    storage: memoryStorage(frozenEntries('someone')),
    now,
  });
  await device.until(
    state => selectDraft(state) && selectFollowedLists(state).length,
  );
  device.close();

  const meals = (date: string) =>
    device.select(state => selectMenu(state, date)).meals;
  expect(swappedParts(meals('2027-03-10')[2]!.rows[0]!.record)).toEqual([
    { foodId: 'muz', count: 0.5 },
    { foodId: 'portakal', count: 0.5 },
  ]);
  expect(meals('2027-03-11')[1]).toMatchObject({
    meal: { time: '13:00' },
    rows: [
      { record: { swap: { parts: [{ foodId: 'makarna' }] } } },
      { record: { eaten: true } },
    ],
  });
  expect(device.select(selectQueue)).toHaveLength(3);
  expect(device.select(selectRefused)).toMatchObject([
    { refusal: { reason: 'outdated' } },
  ]);
  expect(device.select(selectRestorableLists)).toMatchObject([
    { list: { id: 'old' } },
  ]);
  expect(device.select(selectDraft)?.meals).toMatchObject([
    { time: '08:00', rows: [{ group: 'bread', count: '2' }] },
  ]);
  expect(device.select(selectFollowedLists)).toMatchObject([
    { view: { list: { id: 'old' } } },
  ]);
  expect(device.select(selectPreferences).language).toBe('tr');
});

test('scenario 20: a build with a changed format opens the copy offline, and sends its tick', async () => {
  const server = await startTestServer();
  server.clock.set(now());
  const account = await newAccount(server, LIST_A);

  // An earlier build that kept its queue under other keys, and this one with the migration from it.
  const earlier = renameKeys(
    '/queue/',
    '/outbox/',
  )(frozenEntries(account.user.id));
  const token = JSON.stringify({ [account.user.id]: account.accessToken });
  const storage = memoryStorage({ ...earlier, token });
  const { upgradeStorage } = format;
  jest
    .spyOn(format, 'upgradeStorage')
    .mockImplementation(held =>
      upgradeStorage(held, [renameKeys('/outbox/', '/queue/')]),
    );

  const offline = await openDevice(OFFLINE, { storage, now });
  offline.close();
  const online = await openDevice(account.backend, { storage, now });
  await online.synced();
  const { days } = await account.copy();
  online.close();
  await server.close();

  const totals = (date: string) =>
    offline.select(state => selectMenu(state, date)).totals;
  expect(totals('2027-03-11').milk).toEqual({ eaten: 1, allowed: 1 });
  expect(totals('2027-03-10').bread).toEqual({ eaten: 2, allowed: 3 });
  expect(days[0]?.rows).toContainEqual(
    expect.objectContaining({ itemId: 'yogurt', eaten: true }),
  );
});
