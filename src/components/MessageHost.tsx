import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '../constants/theme';
import { TOAST_MS } from '../constants/timing';
import {
  type Messages,
  MessagesContext,
  type Toast,
} from '../context/messages';
import { useTheme } from '../context/theme';
import { useLayout } from '../hooks/useLayout';
import { useAppSelector } from '../hooks/useStore';
import { selectUserId } from '../store/session.slice';

import { AppText } from './AppText';
import { Box } from './Box';
import { Button, IconButton } from './Button';

/** Shows toasts over the screens, and speaks for them to screen readers. */
export function MessageHost({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { textScale } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const [spoken, setSpoken] = useState({ text: '', turn: 0 });
  const [clearance, setClearance] = useState(0);

  const messages = useMemo<Messages>(
    () => ({
      toast: next => {
        setToast(next);
        AccessibilityInfo.announceForAccessibility(next.text);
        return () => setToast(shown => (shown === next ? null : shown));
      },
      // A browser has no call for this; it reads out what appears in a status region.
      announce: text =>
        Platform.OS === 'web'
          ? setSpoken(({ turn }) => ({ text, turn: turn + 1 }))
          : AccessibilityInfo.announceForAccessibility(text),
      keepClear: height => {
        setClearance(kept => kept + height);
        return () => setClearance(kept => kept - height);
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // What was said of one account is not left for the next person to find.
  const userId = useAppSelector(selectUserId);
  useEffect(() => {
    if (!userId) return undefined;
    return () => {
      setToast(null);
      setSpoken(({ turn }) => ({ text: '', turn }));
    };
  }, [userId]);

  return (
    <MessagesContext value={messages}>
      {children}
      <View role="status" style={styles.unseen}>
        <Text key={spoken.turn}>{spoken.text}</Text>
      </View>
      <KeyboardAvoidingView
        role="status"
        behavior="padding"
        keyboardVerticalOffset={clearance + SPACE.s}
        style={[styles.dock, { bottom: bottom + clearance + SPACE.m }]}
      >
        {toast && (
          <Box
            horizontal
            wraps
            gap="xs"
            justify="flex-end"
            style={[
              styles.toast,
              {
                backgroundColor: theme.summaryBox,
                borderColor: theme.inputBorder,
              },
            ]}
          >
            <AppText
              tone="onSummary"
              style={[styles.words, { flexBasis: 120 * textScale }]}
            >
              {toast.text}
            </AppText>
            <Box horizontal>
              {toast.action && (
                <Button
                  pill
                  kind="onSummary"
                  label={toast.action.label}
                  onPress={() => {
                    setToast(null);
                    toast.action?.onPress();
                  }}
                />
              )}
              <IconButton
                icon="close"
                kind="onSummary"
                label={t('common.close')}
                onPress={() => setToast(null)}
                style={styles.close}
              />
            </Box>
          </Box>
        )}
      </KeyboardAvoidingView>
    </MessagesContext>
  );
}

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    top: 0,
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
  },
  dock: {
    position: 'absolute',
    left: SPACE.m,
    right: SPACE.m,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: SIZE.dialog,
    padding: SPACE.xs,
    paddingLeft: SPACE.m,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 18px rgba(2, 6, 23, 0.35)',
  },
  words: { flexGrow: 1 },
  close: { borderWidth: 0 },
});
