import { useNavigation } from '@react-navigation/native';

import { selectUser } from '../store/session.slice';
import type { Navigation } from '../types/routes.type';

import { useAppSelector } from './useStore';

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}

/** A screen opened by its address has nothing behind it, so Back leads home. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  const home = useAppSelector(selectUser) ? 'Today' : 'Welcome';
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace(home);
}
