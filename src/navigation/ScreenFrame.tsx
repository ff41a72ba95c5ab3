import { useFocusEffect } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useRef,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { type HostInstance, Platform, StyleSheet, View } from 'react-native';

import { ScreenFailure } from '../components/ScreenFailure';

/**
 * Catches a screen's failure, and takes the keyboard's focus to the screen on
 * opening and back to the control that led away on returning. Phones do the
 * latter by themselves.
 */
export function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  const frame = useRef<View>(null);
  const lastFocused = useRef<HostInstance>(null);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      const control = lastFocused.current;
      (control?.isConnected ? control : frame.current)?.focus();
    }, []),
  );

  return (
    <View
      ref={frame}
      tabIndex={-1}
      onFocus={event => {
        lastFocused.current = event.target;
      }}
      style={styles.frame}
    >
      <ErrorBoundary FallbackComponent={ScreenFailure}>
        {children}
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
