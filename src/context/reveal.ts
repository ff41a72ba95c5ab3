import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the page just enough to show a view that has appeared below its lower edge. */
export const RevealContext = createContext<((view: View) => void) | null>(null);
