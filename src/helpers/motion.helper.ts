import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const DURATION_MS = 220;

/** Every animation goes through here, so that none ignores the wish for reduced motion. */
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
