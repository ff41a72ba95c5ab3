import { FONT } from '../../constants/theme';
import { destinationOf } from '../../navigation/links';
import {
  OPEN_SCREENS,
  SIGNED_IN_SCREENS,
  SIGNED_OUT_SCREENS,
} from '../../navigation/screens';
import type { Routes } from '../../types/routes.type';

import { holdsToken } from './tokenVault';

/** Fetches the fonts and the code of the screen at this address while storage is still being read. */
export async function preloadFirstScreen(): Promise<void> {
  const screens = {
    ...SIGNED_OUT_SCREENS,
    ...SIGNED_IN_SCREENS,
    ...OPEN_SCREENS,
  };
  const { name } = destinationOf(location.pathname, holdsToken());
  await Promise.all([
    screens[name as keyof Routes].preload(),
    // Left until they are used, the page would be laid out twice.
    ...[FONT.regular, FONT.semibold, FONT.bold].map(family =>
      document.fonts.load(`1em ${family}`),
    ),
  ]);
}
