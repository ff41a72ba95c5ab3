import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { DARK, LIGHT, type Theme } from '../constants/theme';
import { selectThemeChoice } from '../store/selectors';

const ThemeContext = createContext(LIGHT);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const choice = useSelector(selectThemeChoice);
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

/** For a card that is dark in both themes. */
export function OnDark({ children }: PropsWithChildren): ReactNode {
  return <ThemeContext value={DARK}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
