import type { Group } from '../../../core/schemas/basics.schema';
import { newAccount } from '../../../test/account';
import {
  type DeviceOptions,
  openDevice,
  signedInDevice,
  type TestDevice,
} from '../../../test/device';
import { swap, tick, TODAY, untick } from '../../../test/intents';
import { istanbul, LIST_A } from '../../../test/lists';
import { startTestServer } from '../../../test/server';
import { RequestError } from '../../services/requestError';
import { selectDiskFailed, selectIsOffline } from '../connection.slice';
import {
  editQueued,
  refusalDismissed,
  selectConfirmed,
  selectQueue,
  selectRefused,
} from '../copy.slice';
import { chooseTheme, submitEdit } from '../edit.thunks';
import { selectMenu, selectThemeChoice } from '../selectors';
import { selectUser } from '../session.slice';
import { completeSignIn, signOut } from '../session.thunks';

let server: Awaited<ReturnType<typeof startTestServer>>;
const opened: TestDevice[] = [];

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.clock.set(istanbul('03-10 07:00')));
afterEach(() => opened.splice(0).forEach(device => device.close()));
afterAll(() => server.close());

async function dieter(list = LIST_A) {
  const account = await newAccount(server, list);
  async function newDevice(options?: DeviceOptions) {
    const device = await signedInDevice(server, account, options);
    opened.push(device);
    return device;
  }
  return { account, newDevice };
}

async function restart(device: Awaited<ReturnType<typeof signedInDevice>>) {
  await new Promise(resolve => setImmediate(resolve));
  device.close();
  const again = await openDevice(device.backend, {
    storage: device.storage,
    now: server.clock.now,
  });
  opened.push(again);
  return again;
}

function eaten(device: TestDevice, group: Group): number {
  return device.select(state => selectMenu(state, TODAY)).totals[group].eaten;
}

test('the second device to tick a last bread is told why it did not count, until it dismisses that', async () => {
  const plan = { ...LIST_A, dayLimits: { bread: 2 } };
  const { newDevice } = await dieter(plan);
  const [first, second] = [await newDevice(), await newDevice()];
  second.setOnline(false);
  second.dispatch(submitEdit(tick(plan, 'bulgur')));
  second.dispatch(submitEdit(tick(plan, 'elma')));
  first.dispatch(submitEdit(tick(plan, 'ekmek')));
  await first.synced();

  second.setOnline(true);
  await second.synced();
  const restarted = await restart(second);
  const [notice] = restarted.select(selectRefused);
  expect(notice?.refusal).toEqual({
    reason: 'limit',
    group: 'bread',
    eaten: 2,
    allowed: 2,
  });
  expect([eaten(restarted, 'bread'), eaten(restarted, 'fruit')]).toEqual([
    2, 1,
  ]);
  restarted.dispatch(refusalDismissed(notice!.edit.id));
  expect(restarted.select(selectRefused)).toEqual([]);
});

test('an edit is on disk before it is sent, and outlasts time-outs, 429 and 5xx', async () => {
  const { account, newDevice } = await dieter();
  const device = await newDevice();
  const onDisk: boolean[] = [];
  const send = jest.spyOn(device.backend.sync, 'send');
  for (const status of [null, 429, 503]) {
    send.mockImplementationOnce(async ([edit]) => {
      onDisk.push(
        (await device.storage.getAllKeys()).some(key => key.endsWith(edit!.id)),
      );
      setImmediate(() => device.setOnline(true));
      throw new RequestError(status, 'failed');
    });
  }

  device.dispatch(submitEdit(tick(LIST_A, 'elma')));
  await device.until(selectIsOffline);
  await device.synced();
  expect(onDisk).toEqual([true, true, true]);
  expect((await account.copy()).days[0]?.rows).toMatchObject([
    { itemId: 'elma', eaten: true },
  ]);
});

test('a malformed edit is announced, and does not hold up those behind it', async () => {
  const device = await (await dieter()).newDevice();
  device.setOnline(false);
  device.dispatch(submitEdit(tick(LIST_A, 'elma')));
  const [queued] = device.select(selectQueue);
  device.dispatch(
    editQueued({
      edit: { ...queued!.edit, id: 'bad', at: -1 },
      sequence: 0,
    }),
  );

  device.setOnline(true);
  await device.synced();
  expect(device.select(selectRefused)).toMatchObject([
    { edit: { id: 'bad' }, refusal: { reason: 'invalid' } },
  ]);
  expect(eaten(device, 'fruit')).toBe(1);
});

test('a backlog longer than one request arrives whole and in order', async () => {
  const device = await (await dieter()).newDevice();
  device.setOnline(false);
  for (let turn = 0; turn <= 600; turn++)
    device.dispatch(submitEdit((turn % 2 ? untick : tick)(LIST_A, 'elma')));
  device.setOnline(true);
  await device.synced();
  expect([eaten(device, 'fruit'), device.select(selectRefused)]).toEqual([
    1,
    [],
  ]);
});

test('with a full disk, the edit still reaches the server and the user is warned', async () => {
  const { account, newDevice } = await dieter();
  const device = await newDevice();
  jest.spyOn(device.storage, 'setMany').mockRejectedValue(new Error('full'));
  device.dispatch(submitEdit(swap(LIST_A, 'elma', { kivi: 1 })));
  await device.synced();
  expect([
    device.select(selectDiskFailed),
    (await account.copy()).days.length,
  ]).toEqual([true, 1]);
});

test('a device whose clock is an hour slow still wins with its later edit', async () => {
  const { newDevice } = await dieter();
  const [right, slow] = [
    await newDevice(),
    await newDevice({ now: () => server.clock.now() - 3_600_000 }),
  ];
  slow.setOnline(false);
  right.dispatch(chooseTheme('dark'));
  await right.synced();
  server.clock.set(istanbul('03-10 07:10'));
  slow.dispatch(chooseTheme('light'));

  slow.setOnline(true);
  await right.until(state => selectThemeChoice(state) === 'light');
  expect(slow.select(selectRefused)).toEqual([]);
});

test('the account takes the time zone of the device last opened', async () => {
  const { account, newDevice } = await dieter();
  await newDevice();
  await (await newDevice({ timeZone: () => 'Europe/Berlin' })).synced();
  expect((await account.copy()).profile?.timeZone).toBe('Europe/Berlin');
});

test('the device drops days that History no longer reaches', async () => {
  const device = await (await dieter()).newDevice();
  device.dispatch(submitEdit(tick(LIST_A, 'elma')));
  await device.synced();
  device.setOnline(false);
  server.clock.set(istanbul('04-09 07:00'));

  const later = await restart(device);
  await new Promise(resolve => setImmediate(resolve));
  expect(later.select(selectConfirmed).days).toEqual([]);
  expect(
    (await later.storage.getAllKeys()).filter(key => key.includes('/day/')),
  ).toEqual([]);
});

test('after a 401 the device keeps only unsent edits, and sends them for their own account alone', async () => {
  const { account, newDevice } = await dieter();
  const other = await newAccount(server);
  const device = await newDevice();
  device.setOnline(false);
  device.dispatch(submitEdit(tick(LIST_A, 'ekmek')));
  await device.backend.account.logout();
  device.setOnline(true);
  await device.until(state => !selectUser(state));

  await device.dispatch(completeSignIn(await other.signInAgain()));
  await device.synced();
  await device.dispatch(signOut());
  const left = (await device.storage.getAllKeys()).filter(key =>
    key.startsWith('account/'),
  );
  expect(left).toEqual([expect.stringContaining(`${account.user.id}/queue/`)]);
  expect((await other.copy()).days).toEqual([]);

  await device.dispatch(completeSignIn(await account.signInAgain()));
  await device.synced();
  expect(eaten(device, 'bread')).toBe(2);
});

test('a clock set years ahead has its tick announced, and set right shows the real day again', async () => {
  let ahead = 0;
  const { newDevice } = await dieter();
  const device = await newDevice({ now: () => server.clock.now() + ahead });
  device.dispatch(submitEdit(tick(LIST_A, 'elma')));
  await device.synced();

  ahead = Date.parse('2030-07-10T12:00Z') - istanbul('03-10 07:00');
  device.setVisible(true);
  device.dispatch(submitEdit(tick(LIST_A, 'armut', '2030-07-10')));
  await device.synced();
  expect(device.select(selectRefused)).toMatchObject([
    { refusal: { reason: 'dayClosed' } },
  ]);

  ahead = 0;
  device.setVisible(true);
  await device.synced();
  expect(eaten(device, 'fruit')).toBe(1);
});
