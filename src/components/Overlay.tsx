import { type ReactNode, useEffect, useState } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../constants/theme';
import { useTheme } from '../context/theme';

import { Box } from './Box';

type Props = {
  label: string;
  centered: boolean;
  onClose: () => void;
  children: ReactNode;
};

const DISMISSAL_MS = 150;
let freeFrom = 0;

/** iOS never shows a modal that is asked for while another is still leaving. */
function useTurn(): boolean {
  const [hasTurn, setHasTurn] = useState(
    () => Platform.OS !== 'ios' || Date.now() >= freeFrom,
  );
  useEffect(() => {
    freeFrom = Infinity;
    const timer = hasTurn
      ? undefined
      : setTimeout(() => setHasTurn(true), DISMISSAL_MS);
    return () => {
      clearTimeout(timer);
      freeFrom = Date.now() + DISMISSAL_MS;
    };
  }, [hasTurn]);
  return hasTurn;
}

/** The dimmed ground of a sheet or dialog. It holds the focus, and Escape or Back closes it. */
export function Overlay({
  label,
  centered,
  onClose,
  children,
}: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      visible={useTurn()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.ground, { backgroundColor: useTheme().scrim }]}
      >
        <Box
          fills
          align="center"
          style={[
            centered ? styles.middle : styles.foot,
            { paddingTop: top + SPACE.m },
          ]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </Box>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
  middle: { justifyContent: 'center', padding: SPACE.m },
  foot: { justifyContent: 'flex-end' },
});
