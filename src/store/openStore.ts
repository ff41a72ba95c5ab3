import { configureStore } from '@reduxjs/toolkit';

import { emptyPocket, openDisk } from '../storage/disk';
import { upgradeStorage } from '../storage/format';
import type { Unsubscribe } from '../types/device.type';
import type { StoreServices } from '../types/services.type';

import { connectionChanged } from './connection.slice';
import { keepDraft } from './draft/keepDraft';
import { keepClock } from './keepClock';
import { keepTabs } from './keepTabs';
import { observe, stopAll } from './observe';
import { alreadyStored, persist } from './persist';
import {
  type Preferences,
  PREFERENCES_KEY,
  preferencesChanged,
} from './preferences.slice';
import { type AppStore, rootReducer, type Task } from './root';
import { selectUserId } from './session.slice';
import { openStoredAccount } from './session.thunks';
import { keepCopyFresh } from './sync/keepCopyFresh';
import { keepFollows } from './sync/keepFollows';
import { keepSending } from './sync/keepSending';
import { keepTimeZone } from './sync/keepTimeZone';

/** Being hidden is the last that a tab hears before it is closed or reloaded. */
const keepUnwritten: Task = (store, { device, disk }) => {
  const shelf = disk.account(selectUserId(store.getState()) ?? '');
  return device.onVisibility(visible => {
    if (!visible) shelf.pocketUnwritten();
  });
};

/** These start afresh for each account that signs in. */
const ACCOUNT_TASKS: Task[] = [
  keepCopyFresh,
  keepSending,
  keepTimeZone,
  keepFollows,
  keepDraft,
  keepUnwritten,
];

const keepAccountTasks: Task = (store, tools) => {
  let stopTasks: Unsubscribe | undefined;
  const stopObserving = observe(store, selectUserId, userId => {
    stopTasks?.();
    stopTasks = userId
      ? stopAll(ACCOUNT_TASKS.map(task => task(store, tools)))
      : undefined;
  });
  return stopAll([stopObserving, () => stopTasks?.()]);
};

const keepNetwork: Task = (store, { device }) =>
  device.onNetwork(hasNetwork =>
    store.dispatch(connectionChanged({ hasNetwork })),
  );

export type OpenStore = { store: AppStore; close: Unsubscribe };

/** The store with the device's copy loaded and its tasks running. It waits for no network. */
export async function openStore(services: StoreServices): Promise<OpenStore> {
  const { storage, pocket } = services;
  // First, since it is in the format of the release that left it. A full disk must not stop the launch.
  await emptyPocket(storage, pocket).catch(() => undefined);
  await upgradeStorage(storage);
  const tools = { ...services, disk: openDisk(storage, pocket) };
  const store = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      // The development checks walk the whole copy on every action, which a long list makes slow.
      defaults({
        thunk: { extraArgument: tools },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(persist(tools)),
  });

  const preferences =
    await tools.disk.device.read<Preferences>(PREFERENCES_KEY);
  store.dispatch(alreadyStored(preferencesChanged(preferences ?? {})));
  await store.dispatch(openStoredAccount());

  const tasks = [keepClock, keepNetwork, keepTabs, keepAccountTasks];
  return { store, close: stopAll(tasks.map(task => task(store, tools))) };
}
