import { Loading } from '../components/Loading';
import { onNeed } from '../components/onNeed';

// The first of each set is its home.

export const SIGNED_OUT_SCREENS = {
  Welcome: onNeed(
    () => import('../screens/WelcomeScreen'),
    <Loading />,
    'first',
  ),
  SignIn: onNeed(() => import('../screens/SignInScreen'), <Loading />),
  Register: onNeed(() => import('../screens/RegisterScreen'), <Loading />),
  ForgotPassword: onNeed(
    () => import('../screens/ForgotPasswordScreen'),
    <Loading />,
  ),
};

export const SIGNED_IN_SCREENS = {
  Today: onNeed(() => import('../screens/TodayScreen'), <Loading />, 'first'),
  History: onNeed(() => import('../screens/HistoryScreen'), <Loading />),
  HistoryDay: onNeed(() => import('../screens/HistoryDayScreen'), <Loading />),
  Import: onNeed(() => import('../screens/ImportScreen'), <Loading />),
  Paste: onNeed(() => import('../screens/PasteScreen'), <Loading />),
  Manual: onNeed(() => import('../screens/ManualScreen'), <Loading />),
  Scan: onNeed(() => import('../screens/ScanScreen'), <Loading />),
  Review: onNeed(() => import('../screens/ReviewScreen'), <Loading />),
  MealTimes: onNeed(() => import('../screens/MealTimesScreen'), <Loading />),
  Share: onNeed(() => import('../screens/ShareScreen'), <Loading />),
  Followed: onNeed(() => import('../screens/FollowedScreen'), <Loading />),
  Settings: onNeed(() => import('../screens/SettingsScreen'), <Loading />),
  Restore: onNeed(() => import('../screens/RestoreScreen'), <Loading />),
  Account: onNeed(() => import('../screens/AccountScreen'), <Loading />),
  ChangePassword: onNeed(
    () => import('../screens/ChangePasswordScreen'),
    <Loading />,
  ),
};

export const OPEN_SCREENS = {
  Tables: onNeed(() => import('../screens/TablesScreen'), <Loading />),
  Rules: onNeed(() => import('../screens/RulesScreen'), <Loading />),
  Privacy: onNeed(() => import('../screens/PrivacyScreen'), <Loading />),
  Code: onNeed(() => import('../screens/CodeScreen'), <Loading />),
  DeleteAccount: onNeed(
    () => import('../screens/DeleteAccountScreen'),
    <Loading />,
  ),
};
