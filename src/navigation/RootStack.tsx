import {
  DarkTheme,
  DefaultTheme,
  type NavigationAction,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useMemo,
} from 'react';

import { useServices } from '../context/services';
import { useTheme } from '../context/theme';
import { useAppSelector } from '../hooks/useStore';
import { selectUserId } from '../store/session.slice';
import type { Routes } from '../types/routes.type';

import { ReminderKeeper } from './ReminderKeeper';
import { ScreenFrame } from './ScreenFrame';
import { homeOf, linksFor } from './links';
import { OPEN_SCREENS, SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './screens';
import { useLanding } from './useLanding';

const Stack = createNativeStackNavigator<Routes>();

function framed({ children }: { children: ReactElement }): ReactElement {
  return <ScreenFrame>{children}</ScreenFrame>;
}

function tabTitle(options?: { title?: string }): string {
  return options?.title && options.title !== 'Denk'
    ? `${options.title} · Denk`
    : 'Denk';
}

export function RootStack(): ReactNode {
  const { webAddress } = useServices();
  const { isDark, background } = useTheme();
  const userId = useAppSelector(selectUserId);
  const linking = useMemo(
    () => linksFor(webAddress, userId !== undefined),
    [webAddress, userId],
  );
  const navigation = useNavigationContainerRef<Routes>();
  const onScreenChange = useLanding(navigation);
  const base = isDark ? DarkTheme : DefaultTheme;
  const screens = {
    ...(userId ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS),
    ...OPEN_SCREENS,
  };

  // The browser's Back and Forward can ask for a screen from before signing in or out.
  function onUnhandled({ type }: NavigationAction): void {
    if (type === 'RESET')
      navigation.reset({ routes: [homeOf(userId !== undefined)] });
  }

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      onReady={onScreenChange}
      onStateChange={onScreenChange}
      onUnhandledAction={onUnhandled}
      theme={{ ...base, colors: { ...base.colors, background } }}
      documentTitle={{ formatter: tabTitle }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={framed}
      >
        {/* The key closes every screen when the account changes, the open ones too. */}
        <Stack.Group navigationKey={userId ?? 'guest'}>
          {Object.entries(screens).map(([name, screen]) => (
            <Stack.Screen
              key={name}
              name={name as keyof Routes}
              component={screen as ComponentType}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <ReminderKeeper />
    </NavigationContainer>
  );
}
