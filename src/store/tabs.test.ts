import { setImmediate as nextTurn } from 'node:timers/promises';

import { clientOf } from '../../test/client';
import { openDevice, signedInDevice, type TestDevice } from '../../test/device';
import { LIST_A } from '../../test/lists';
import { startTestServer, type TestServer } from '../../test/server';
import { newFollower, newOwner } from '../../test/sharing';
import { RequestError } from '../services/requestError';
import type { Tabs } from '../types/device.type';

import { chooseTheme } from './edit.thunks';
import {
  notifyChosen,
  selectFollowedLists,
  selectFollowsLoaded,
  selectUnsentFollow,
} from './follows.slice';
import { leaveFollow, refreshFollows } from './follows.thunks';
import { selectExpiredUser, selectUser } from './session.slice';
import { completeSignIn, deleteAccount, signOut } from './session.thunks';

let server: TestServer;
const opened: TestDevice[] = [];

beforeAll(async () => (server = await startTestServer()));
afterEach(() => opened.splice(0).forEach(device => device.close()));
afterAll(() => server.close());

const UNREACHABLE = new RequestError(null, 'unreachable');

/** A channel whose messages wait until they are delivered. */
function slowChannel() {
  const listeners = new Map<(message: unknown) => void, Tabs>();
  const waiting: (() => void)[] = [];
  function join(): Tabs {
    const tab: Tabs = {
      post: message =>
        listeners.forEach((owner, listener) => {
          if (owner !== tab) waiting.push(() => listener(message));
        }),
      onMessage: listener => {
        listeners.set(listener, tab);
        return () => void listeners.delete(listener);
      },
    };
    return tab;
  }
  async function deliver() {
    await nextTurn();
    waiting.splice(0).forEach(send => send());
    await nextTurn();
  }
  return { join, deliver };
}

async function followerInTwoTabs() {
  const owner = await newOwner(server, LIST_A);
  const follower = await newFollower(server, owner.code);
  const { join, deliver } = slowChannel();
  const first = await signedInDevice(server, follower, { tabs: join() });
  const { storage } = first;
  const backend = clientOf(server);
  const second = await openDevice(backend, { storage, tabs: join() });
  opened.push(first, second);
  for (const tab of [first, second]) {
    await tab.until(state => selectFollowedLists(state)[0]?.view);
    await tab.synced();
  }
  await deliver();
  const keysWith = async (part: string) =>
    (await storage.getAllKeys()).filter(key => key.includes(part));
  return {
    owner,
    follower,
    first,
    second: { ...second, backend },
    deliver,
    keysWith,
  };
}

test("a reminder toggle that is still unsent outlives the other tab's writes", async () => {
  const { follower, first, second, deliver } = await followerInTwoTabs();
  for (const { backend } of [first, second])
    jest.spyOn(backend.follow, 'setNotify').mockRejectedValue(UNREACHABLE);
  first.dispatch(notifyChosen({ id: follower.followId, notify: true }));
  await deliver();
  first.close();
  await second.dispatch(refreshFollows());
  await nextTurn();

  const third = await openDevice(first.backend, { storage: first.storage });
  opened.push(third);
  await third.until(selectFollowsLoaded);
  expect(third.select(selectUnsentFollow)).toMatchObject({ notify: true });
});

test('a list left in one tab is not stored again by the other', async () => {
  const { follower, first, second, deliver, keysWith } =
    await followerInTwoTabs();
  await first.dispatch(leaveFollow(follower.followId));
  await deliver();
  await second.dispatch(refreshFollows());
  await deliver();
  expect(second.select(selectFollowedLists)).toEqual([]);
  expect(await keysWith('/followed/')).toEqual([]);
});

test('a deletion leaves nothing, though the other tab makes an edit and meets a 401 before it hears', async () => {
  const { follower, first, second, deliver, keysWith } =
    await followerInTwoTabs();
  second.setVisible(false);
  await second.until(state => state.connection.listening === 'polling');
  await first.dispatch(deleteAccount(follower.user.id));
  second.dispatch(chooseTheme('dark'));
  await second.until(selectExpiredUser);
  expect(await keysWith('/queue/')).toHaveLength(1);

  await deliver();
  expect(second.select(selectExpiredUser)).toBeNull();
  expect(await keysWith('account/')).toEqual([]);
});

test("a slow tab's 401 does not sign out whoever signed in since", async () => {
  const { owner, first, second, deliver } = await followerInTwoTabs();
  second.setVisible(false);
  await second.until(state => state.connection.listening === 'polling');
  await first.dispatch(signOut());
  await first.dispatch(completeSignIn(await owner.signInAgain()));
  second.setVisible(true);
  await second.until(selectExpiredUser);

  await deliver();
  for (const tab of [first, second]) {
    await tab.synced();
    expect(tab.select(selectUser)).toEqual(owner.user);
  }
});
