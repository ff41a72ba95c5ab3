import { openDevice, signedInDevice, type TestDevice } from '../../test/device';
import { LIST_A } from '../../test/lists';
import { startTestServer } from '../../test/server';
import { newFollower, newOwner } from '../../test/sharing';
import { RequestError } from '../services/requestError';
import type { Backend } from '../types/backend.type';

import {
  accessLost,
  notifyChosen,
  selectFollowedLists,
  selectFollowsLoaded,
  selectUnsentFollow,
} from './follows.slice';
import {
  heldJoin,
  holdJoin,
  joinFollow,
  refreshFollows,
  refreshView,
} from './follows.thunks';
import { selectWantsReminders } from './reminders.selectors';
import type { RootState } from './root';
import { signOut } from './session.thunks';

let server: Awaited<ReturnType<typeof startTestServer>>;
const devices: TestDevice[] = [];

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => devices.splice(0).forEach(device => device.close()));
afterAll(() => server.close());

const followed = (state: RootState) => selectFollowedLists(state)[0];
const unreachable = () => Promise.reject(new RequestError(null, 'unreachable'));

async function following(now?: () => number) {
  const owner = await newOwner(server, LIST_A);
  const follower = await newFollower(server, owner.code);
  const device = await signedInDevice(server, follower, { now });
  devices.push(device);
  await device.until(state => followed(state)?.view);
  return { owner, follower, device, id: follower.followId };
}

async function everythingIn({ storage }: TestDevice) {
  return JSON.stringify(await storage.getMany(await storage.getAllKeys()));
}

test('a reminder toggle made offline outlives a restart, and is sent on reconnecting', async () => {
  const { follower, device, id } = await following();
  const cut = jest
    .spyOn(device.backend.follow, 'setNotify')
    .mockImplementation(unreachable);
  device.dispatch(notifyChosen({ id, notify: true }));
  await device.dispatch(refreshFollows());
  device.close();

  const restarted = await openDevice(device.backend, {
    storage: device.storage,
  });
  devices.push(restarted);
  await restarted.until(selectFollowsLoaded);
  expect(restarted.select(followed)).toMatchObject({
    follow: { notify: true },
    view: { list: { id: 'A' } },
  });

  cut.mockRestore();
  restarted.announceNetwork(true);
  await restarted.until(state => !selectUnsentFollow(state));
  expect(await follower.backend.follow.list()).toMatchObject([
    { notify: true },
  ]);
});

test.each<[string, (owner: Backend, id: string) => Promise<unknown>]>([
  ['Stop', owner => owner.share.change({ active: false })],
  ['Remove', (owner, id) => owner.follow.end(id)],
  ['deletion', owner => owner.account.delete()],
])(
  '%s clears a list that is not on screen, and its reminders, at once',
  async (_, endAccess) => {
    const { owner, follower, device, id } = await following();
    await follower.backend.follow.setNotify(id, true);
    await device.until(selectWantsReminders);
    await device.dispatch(refreshFollows());

    await endAccess(owner.backend, id);
    await device.until(state => !selectWantsReminders(state));
    expect(device.select(followed)?.view).toBeNull();
  },
);

test('someone who was removed and is invited again has one follow', async () => {
  const { owner, device, id } = await following();
  await owner.backend.follow.end(id);
  await device.until(state => !followed(state)?.follow.active);

  const { code } = await owner.backend.share.get();
  await device.dispatch(joinFollow({ code: code!, name: 'Cook' }));
  expect(device.select(selectFollowedLists)).toMatchObject([
    { follow: { active: true } },
  ]);
});

test('a reply that was on its way does not bring back a list that is no longer shared', async () => {
  const { owner, device, id } = await following();
  const late = await device.backend.follow.view(id);
  jest.spyOn(device.backend.follow, 'view').mockImplementationOnce(async () => {
    await owner.backend.share.change({ active: false });
    device.dispatch(accessLost(id));
    return late;
  });
  await device.dispatch(refreshView(id));
  expect(device.select(followed)).toMatchObject({
    follow: { active: false },
    view: null,
  });
  expect(await everythingIn(device)).not.toContain('bulgur');
});

test('signing out leaves nothing of a followed list', async () => {
  const { device } = await following();
  await device.dispatch(refreshFollows());
  expect(await everythingIn(device)).toContain('bulgur');
  const refreshing = device.dispatch(refreshFollows());
  await Promise.allSettled([device.dispatch(signOut()), refreshing]);
  expect(device.select(selectFollowedLists)).toEqual([]);
  expect(await everythingIn(device)).not.toMatch(/bulgur|Mum/);
});

test('a held code waits until the server has judged it, for an hour at most', async () => {
  let now = Date.now();
  const { device } = await following(() => now);
  const join = { code: 'AAAA2222', name: 'Cook' };
  await device.dispatch(holdJoin(join));
  jest.spyOn(device.backend.follow, 'join').mockImplementationOnce(unreachable);
  await expect(device.dispatch(joinFollow(join))).rejects.toThrow(
    'unreachable',
  );
  expect(await device.dispatch(heldJoin())).toEqual(join);
  await expect(device.dispatch(joinFollow(join))).rejects.toThrow(
    'codeNotValid',
  );
  expect(await device.dispatch(heldJoin())).toBeNull();

  await device.dispatch(holdJoin(join));
  now += 61 * 60_000;
  expect(await device.dispatch(heldJoin())).toBeNull();
});
