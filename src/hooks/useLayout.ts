import { useWindowDimensions } from 'react-native';

import { SIZE } from '../constants/theme';
import { useServices } from '../context/services';

const CRAMPED_BELOW = 300;
const SHORT_BELOW = 440;

export type Layout = {
  /** How much larger than usual the user's text is. */
  textScale: number;
  /** The window's width as the text sees it: half as much at 200%. */
  room: number;
  isWide: boolean;
  /** What usually stands side by side must stack. */
  isCramped: boolean;
  /** What usually stays put must scroll, or little would be left to scroll in. */
  isShort: boolean;
};

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = fontScale * useServices().textScale;
  const room = width / textScale;
  return {
    textScale,
    room,
    isWide: width >= SIZE.wideScreen,
    isCramped: room < CRAMPED_BELOW,
    isShort: height / textScale < SHORT_BELOW,
  };
}
