import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import { Shelf } from './shelf';

/** All that Denk keeps on a device. Each account has a shelf of its own. */
export type Disk = { device: Shelf; account: (userId: string) => Shelf };

export function openDisk(storage: AsyncStorage): Disk {
  const accounts = new Map<string, Shelf>();
  return {
    device: new Shelf(storage, 'device/'),
    account: userId => {
      const shelf =
        accounts.get(userId) ?? new Shelf(storage, `account/${userId}/`);
      accounts.set(userId, shelf);
      return shelf;
    },
  };
}
