import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import type { Pocket } from '../types/device.type';

import { writesIn } from './pocket';
import { Shelf } from './shelf';

/** All that Denk keeps on a device. Each account has a shelf of its own. */
export type Disk = { device: Shelf; account: (userId: string) => Shelf };

export function openDisk(
  storage: AsyncStorage,
  pocket: Pocket | null = null,
): Disk {
  const accounts = new Map<string, Shelf>();
  return {
    device: new Shelf(storage, 'device/', null),
    account: userId => {
      const shelf =
        accounts.get(userId) ??
        new Shelf(storage, `account/${userId}/`, pocket);
      accounts.set(userId, shelf);
      return shelf;
    },
  };
}

/** Stores what a tab had yet to write when it closed. */
export async function emptyPocket(
  storage: AsyncStorage,
  pocket: Pocket | null,
): Promise<void> {
  const left = writesIn(pocket);
  if (left.size > 0)
    await new Shelf(storage, '', pocket).write(Object.fromEntries(left));
}
