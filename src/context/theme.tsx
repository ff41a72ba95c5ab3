import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import type { ThemeChoice } from '../../core/schemas/basics.schema';
import { DARK, LIGHT, type Theme } from '../constants/theme';
import { selectThemeChoice } from '../store/selectors';

const ThemeContext = createContext(LIGHT);

/** Needs no store, so it also serves a launch that failed. */
export function Themed({
  choice,
  children,
}: PropsWithChildren<{ choice: ThemeChoice }>): ReactNode {
  const system = useColorScheme();
  const theme =
    (choice === 'system' ? system : choice) === 'dark' ? DARK : LIGHT;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  return <Themed choice={useSelector(selectThemeChoice)}>{children}</Themed>;
}

/** For a card that is dark in both themes. */
export function OnDark({ children }: PropsWithChildren): ReactNode {
  return <ThemeContext value={DARK}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
