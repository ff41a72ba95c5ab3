import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const DURATION_MS = 220;

/** A style for browsers, which then glide a transform off the main thread. The page stills it for reduced motion. */
export const CSS_GLIDE = {
  transitionProperty: 'transform',
  transitionDuration: `${DURATION_MS}ms`,
  transitionTimingFunction: 'ease-out',
};

/** Every other animation goes through here, so that none ignores the wish for reduced motion. */
export async function glide(
  value: Animated.Value,
  toValue: number,
): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled())
    return value.setValue(toValue);
  return Animated.timing(value, {
    toValue,
    duration: DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}
