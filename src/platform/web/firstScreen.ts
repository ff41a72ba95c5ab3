import { destinationOf } from '../../navigation/links';
import {
  OPEN_SCREENS,
  SIGNED_IN_SCREENS,
  SIGNED_OUT_SCREENS,
} from '../../navigation/screens';
import type { Routes } from '../../types/routes.type';

import { holdsToken } from './tokenVault';

/** Fetches the code of the screen at this address while storage is still being read. */
export async function preloadFirstScreen(): Promise<void> {
  const screens = {
    ...SIGNED_OUT_SCREENS,
    ...SIGNED_IN_SCREENS,
    ...OPEN_SCREENS,
  };
  const { name } = destinationOf(location.pathname, holdsToken());
  await screens[name as keyof Routes].preload();
}
