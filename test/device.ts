import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import { fetchStream } from '../src/platform/web/fetchStream';
import { createBackend } from '../src/services/backend';
import { RequestError } from '../src/services/requestError';
import { selectListening } from '../src/store/connection.slice';
import { selectQueue } from '../src/store/copy.slice';
import { openStore } from '../src/store/openStore';
import type { RootState } from '../src/store/root';
import { completeSignIn } from '../src/store/session.thunks';
import type { Backend } from '../src/types/backend.type';
import type { Tabs, TokenVault } from '../src/types/device.type';

import type { TestAccount, Served } from './account';
import { memoryStorage } from './memoryStorage';

function signal<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    on: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => [...listeners].forEach(listener => listener(value)),
  };
}

/** Kept in the device's storage, so that it survives a restart as a keychain does. */
function vaultIn(storage: AsyncStorage): TokenVault {
  return {
    read: async userId =>
      JSON.parse((await storage.getItem('token')) ?? '{}')[userId] ?? null,
    write: (userId, token) =>
      storage.setItem('token', JSON.stringify({ [userId]: token })),
    clear: () => storage.removeItem('token'),
  };
}

export type DeviceOptions = {
  now?: () => number;
  timeZone?: () => string;
  storage?: AsyncStorage;
  tabs?: Tabs;
};

/** The app's real store and queue on Node. To restart it, open another on the same `storage`. */
export async function openDevice(
  backend: Backend,
  options: DeviceOptions = {},
) {
  const {
    now = Date.now,
    timeZone = () => 'Europe/Istanbul',
    storage = memoryStorage(),
  } = options;
  const [visibility, network] = [signal<boolean>(), signal<boolean>()];
  const { store, close } = await openStore({
    backend,
    pocket: null,
    storage,
    tokens: vaultIn(storage),
    tabs: options.tabs ?? {
      post: () => undefined,
      onMessage: () => () => undefined,
    },
    device: {
      now,
      timeZone,
      language: () => 'en',
      onVisibility: visibility.on,
      onNetwork: network.on,
    },
  });

  /** Resolves in the very dispatch that makes the condition true. */
  function until(condition: (state: RootState) => unknown): Promise<void> {
    return new Promise(resolve => {
      const check = () => {
        if (!condition(store.getState())) return;
        stop();
        resolve();
      };
      const stop = store.subscribe(check);
      check();
    });
  }

  return {
    store,
    storage,
    close,
    until,
    dispatch: store.dispatch,
    select: <Value>(selector: (state: RootState) => Value) =>
      selector(store.getState()),
    setVisible: visibility.emit,
    announceNetwork: network.emit,
    synced: () =>
      until(
        state =>
          selectQueue(state).length === 0 && selectListening(state) === 'live',
      ),
  };
}

export type TestDevice = Awaited<ReturnType<typeof openDevice>>;

/** A device on a real server, signed in with a token of its own, whose own list's sync can be cut. */
export async function signedInDevice(
  server: Served,
  account: TestAccount,
  options: DeviceOptions = {},
) {
  let online = true;
  const backend = createBackend(server.address, (url, headers, listener) => {
    if (online) return fetchStream(url, headers, listener);
    listener.onEnd(null);
    return () => undefined;
  });
  const { send, fetch } = backend.sync;
  const cut = () => Promise.reject(new RequestError(null, 'unreachable'));
  backend.sync.send = edits => (online ? send(edits) : cut());
  backend.sync.fetch = since => (online ? fetch(since) : cut());

  const device = await openDevice(backend, {
    now: server.clock?.now,
    ...options,
  });
  await device.dispatch(completeSignIn(await account.signInAgain()));
  await device.synced();
  return {
    ...device,
    backend,
    setOnline: (connected: boolean) => {
      online = connected;
      device.announceNetwork(connected);
    },
  };
}
