import {
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { Platform } from 'react-native';

import { CODE_ENTRY_PATH } from '../helpers/invitation.helper';
import type { Routes } from '../types/routes.type';

import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './screens';

const PATHS: Record<keyof Routes, string> = {
  Welcome: 'welcome',
  SignIn: 'sign-in',
  Register: 'register',
  ForgotPassword: 'forgot-password',
  Tables: 'tables',
  Rules: 'rules',
  Privacy: 'privacy',
  Code: 'code',
  Today: 'today',
  History: 'history',
  HistoryDay: 'history/:date',
  Import: 'import',
  Paste: 'import/paste',
  Manual: 'import/manual',
  Scan: 'import/pages',
  Review: 'review',
  MealTimes: 'meal-times',
  Share: 'share',
  Followed: 'followed/:followId?',
  Settings: 'settings',
  Restore: 'settings/restore',
  Account: 'settings/account',
  ChangePassword: 'settings/account/password',
  DeleteAccount: 'delete-account',
};

/** Screens live under /app/, since paths such as /share and /list are the server's. */
const CONFIG = { path: 'app', screens: PATHS };

export type Destination = { name: string; params?: object };

export function homeOf(signedIn: boolean): Destination {
  return { name: signedIn ? 'Today' : 'Welcome' };
}

/** The screen at an address, with or without its /app: denk://today has none. */
function screenAt(address: string): Destination | undefined {
  const path = address.replace(/^\/*(app(\/|$))?/, '/app/');
  const route = getStateFromPath<Routes>(path, CONFIG)?.routes[0];
  return route && { name: route.name, params: route.params };
}

/** Where an address leads this user. One that needs an account waits in `next` for sign-in. */
export function destinationOf(link: string, signedIn: boolean): Destination {
  const [address = '', code] = link.split('#');
  const home = homeOf(signedIn);
  const asked = screenAt(address) ?? home;

  if (asked.name === 'Code')
    return { name: 'Code', params: code ? { code } : undefined };
  if (signedIn) return asked.name in SIGNED_OUT_SCREENS ? home : asked;
  if (asked.name === 'Today') return home;
  return asked.name in SIGNED_IN_SCREENS
    ? { name: 'SignIn', params: { next: address } }
    : asked;
}

export function linksFor(
  webAddress: string,
  signedIn: boolean,
): LinkingOptions<Routes> {
  return {
    prefixes: ['denk://', webAddress],
    config: CONFIG,
    getStateFromPath: path => {
      // In a browser the path comes without its fragment.
      const link = Platform.OS === 'web' ? path + location.hash : path;
      return { routes: [destinationOf(link, signedIn)] };
    },
    // With no action the stack is reset, so the countdown's link opens today, and only once.
    getActionFromState: (state, config) =>
      state.routes[0]?.name === 'Today'
        ? undefined
        : getActionFromState(state, config),
    // A code lives only in the fragment, which reaches no server.
    getPathFromState: (state, config) =>
      state.routes.at(-1)?.name === 'Code'
        ? CODE_ENTRY_PATH
        : getPathFromState(state, config),
  };
}
