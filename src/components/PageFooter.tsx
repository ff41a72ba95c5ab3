import { useFocusEffect } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessages } from '../context/messages';
import { useTheme } from '../context/theme';

/** The bar at a page's foot. Toasts stay above it. */
export function PageFooter({ children }: PropsWithChildren): ReactNode {
  const theme = useTheme();
  const { keepClear } = useMessages();
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => keepClear(height), [keepClear, height]));
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.bar,
        { backgroundColor: theme.card, borderColor: theme.rule },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderTopWidth: 1 } });
