import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenVault } from '../../types/device.type';

import { phoneStorage } from './storage';

const service = 'app.denk.token';
const INSTALLED_KEY = 'phone/installed';

export const keychainTokens: TokenVault = {
  // A keychain that cannot be read fails the request, which is tried again: it signs no one out.
  read: async userId => {
    const held = await getGenericPassword({ service });
    return held && held.username === userId ? held.password : null;
  },
  write: async (userId, token) => {
    await setGenericPassword(userId, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await phoneStorage.setItem(INSTALLED_KEY, 'true');
  },
  clear: async () => void (await resetGenericPassword({ service })),
};

/** The iOS keychain outlives the app, and its storage does not. */
export async function forgetEarlierInstall(): Promise<void> {
  if (!(await phoneStorage.getItem(INSTALLED_KEY)))
    await keychainTokens.clear();
}
