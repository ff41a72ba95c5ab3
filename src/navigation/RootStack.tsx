import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useMemo,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ScreenFailure } from '../components/ScreenFailure';
import { useServices } from '../context/services';
import { useTheme } from '../context/theme';
import { useAppSelector } from '../hooks/useStore';
import { selectUserId } from '../store/session.slice';
import type { Routes } from '../types/routes.type';

import { ReminderKeeper } from './ReminderKeeper';
import { linksFor } from './links';
import { OPEN_SCREENS, SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './screens';

const Stack = createNativeStackNavigator<Routes>();

function guarded({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>
  );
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
  const linking = useMemo(() => linksFor(webAddress), [webAddress]);
  const base = isDark ? DarkTheme : DefaultTheme;
  const screens = {
    ...(userId ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS),
    ...OPEN_SCREENS,
  };

  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background } }}
      documentTitle={{ formatter: tabTitle }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guarded}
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
