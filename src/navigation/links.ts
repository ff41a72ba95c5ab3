import type { LinkingOptions } from '@react-navigation/native';

import type { Routes } from '../types/routes.type';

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
export function linksFor(webAddress: string): LinkingOptions<Routes> {
  return {
    prefixes: ['denk://', webAddress],
    config: { path: 'app', screens: PATHS },
  };
}
