import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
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
