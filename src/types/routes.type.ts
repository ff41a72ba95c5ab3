import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Welcome: undefined;
  SignIn: undefined;
  Register: undefined;
  ForgotPassword: undefined;

  Tables: { size?: string } | undefined;
  Rules: undefined;
  Privacy: undefined;
  Code: { code?: string } | undefined;

  Today: undefined;
  History: undefined;
  HistoryDay: { date: string };
  Import: undefined;
  Paste: undefined;
  Manual: undefined;
  Scan: { from?: 'camera' | 'photos' | 'pdf' } | undefined;
  Review: undefined;
  MealTimes: undefined;
  Share: undefined;
  Followed: { followId?: string } | undefined;
  Settings: undefined;
  Restore: undefined;
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type Navigation = ScreenProps<keyof Routes>['navigation'];
