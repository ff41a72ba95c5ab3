import {
  type NavigationContainerRef,
  StackActions,
  type StackActionType,
} from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { heldJoin } from '../store/follows.thunks';
import { selectHome } from '../store/home';
import { selectUserId } from '../store/session.slice';
import type { Routes } from '../types/routes.type';

import { type Destination, destinationOf } from './links';

/** What a guest's screen says of where they mean to go once signed in. */
function wishAfter(
  route: Destination | undefined,
  earlier: Destination | null,
): Destination | null {
  if (route?.params && 'next' in route.params)
    return destinationOf(String(route.params.next), true);
  if (route?.name === 'DeleteAccount') return { name: route.name };
  return route?.name === 'Welcome' ? null : earlier;
}

/** A followed list is a home of its own; any other screen has Today behind it. */
function opening({ name, params }: Destination): StackActionType {
  return StackActions[name === 'Followed' ? 'replace' : 'push'](name, params);
}

/**
 * Signing in opens Today. From there this leads on to a code entered before,
 * else to the address that was asked for, else to Import if there is no list
 * to show. Returns the function to call whenever the screen changes.
 */
export function useLanding(
  navigation: NavigationContainerRef<Routes>,
): () => void {
  const dispatch = useAppDispatch();
  const signedIn = useAppSelector(selectUserId) !== undefined;
  const [isDue, setDue] = useState(false);
  const home = useAppSelector(state => (isDue ? selectHome(state) : null));
  const wish = useRef<Destination | null>(null);
  if (!signedIn && !isDue) setDue(true);

  useEffect(() => {
    if (!signedIn || home === null) return undefined;
    let overtaken = false;
    dispatch(heldJoin()).then(join => {
      const asked = join ? { name: 'Code' } : wish.current;
      if (overtaken || (!asked && home === 'unknown')) return;
      const next = asked ?? (home === 'nothing' ? { name: 'Import' } : null);
      if (next && navigation.getCurrentRoute()?.name !== next.name)
        navigation.dispatch(opening(next));
      wish.current = null;
      setDue(false);
    });
    return () => {
      overtaken = true;
    };
  }, [dispatch, home, navigation, signedIn]);

  return () => {
    const route = navigation.getCurrentRoute();
    if (!signedIn) wish.current = wishAfter(route, wish.current);
    // Someone who has moved on while the account was loading is left where they are.
    else if (navigation.canGoBack()) setDue(false);
  };
}
