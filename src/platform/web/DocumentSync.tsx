import { type ReactNode, useEffect } from 'react';

import { useTheme } from '../../context/theme';
import { useLanguage } from '../../hooks/useLanguage';

import { moveByArrow } from './arrowKeys';

/** Tells the browser the app's language and theme, for screen readers, scroll bars and its own bar. */
export function DocumentSync(): ReactNode {
  const language = useLanguage();
  const { isDark, background } = useTheme();
  useEffect(() => {
    const root = document.documentElement;
    root.lang = language;
    root.style.colorScheme = isDark ? 'dark' : 'light';
    root.style.background = background;
    document
      .querySelector('meta[name="theme-color"]')
      ?.setAttribute('content', background);
  }, [language, isDark, background]);
  useEffect(() => {
    document.addEventListener('keydown', moveByArrow);
    return () => document.removeEventListener('keydown', moveByArrow);
  }, []);
  return null;
}
