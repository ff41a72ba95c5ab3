import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '../constants/theme';
import { useTheme } from '../context/theme';
import { glide } from '../helpers/motion.helper';
import { useLayout } from '../hooks/useLayout';

import { AppText } from './AppText';
import { Box } from './Box';
import { IconButton } from './Button';
import { Overlay } from './Overlay';

/** Of the window, so that over a keyboard the sheet takes all that is left. */
const TALL_SHARE = 0.85;
const RISE = 60;
const CLOSING_DRAG = 100;
const CLOSING_SPEED = 900;

type Props = {
  title: string;
  subtitle?: string;
  /** Keeps its height while a search shortens its content. */
  tall?: boolean;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  onClose: () => void;
  children: ReactNode;
};

/** A bottom sheet that a drag closes, or a dialog on a wide screen. Open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  tall,
  footer,
  scrollRef,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { isWide, isCramped, isShort } = useLayout();
  const isTight = isCramped || isShort;
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [translateY] = useState(() => new Animated.Value(isWide ? 0 : RISE));
  useEffect(() => {
    glide(translateY, 0);
  }, [translateY]);

  const drag = usePanGesture({
    enabled: !isWide,
    disableReanimated: true,
    activeOffsetY: SPACE.s,
    onUpdate: ({ translationY }) =>
      translateY.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) onClose();
      else glide(translateY, 0);
    },
  });

  const subtitleText = subtitle ? (
    <AppText tone="muted" numberOfLines={isTight ? undefined : 3}>
      {subtitle}
    </AppText>
  ) : null;
  return (
    <Overlay label={title} centered={isWide} onClose={onClose}>
      <Animated.View
        style={[
          styles.sheet,
          isWide && styles.dialog,
          tall && { height: isTight ? height : height * TALL_SHARE },
          {
            backgroundColor: theme.card,
            paddingBottom: bottom,
            transform: [{ translateY }],
          },
        ]}
      >
        {/* A modal is a window of its own on Android, and needs its own gesture root. */}
        <GestureHandlerRootView style={styles.root}>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.head}>
              {!isWide && (
                <View
                  style={[
                    styles.handle,
                    { backgroundColor: theme.inputBorder },
                  ]}
                />
              )}
              <Box horizontal gap="s" align="flex-start">
                <Box fills style={styles.titles}>
                  <AppText variant={isTight ? 'strong' : 'title'} level={2}>
                    {title}
                  </AppText>
                  {!isTight && subtitleText}
                </Box>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </Box>
            </View>
          </GestureDetector>
          {/* With large text or a low window, only the title stays put, or nothing would be left to scroll in. */}
          <ScrollView
            ref={scrollRef}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {isTight && subtitleText}
            {children}
          </ScrollView>
          {footer ? (
            <View style={[styles.footer, { borderColor: theme.rule }]}>
              {footer}
            </View>
          ) : null}
        </GestureHandlerRootView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: SIZE.column,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: { borderRadius: RADIUS.sheet, paddingTop: SPACE.xs },
  root: { flexGrow: 1, flexShrink: 1 },
  head: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingTop: SPACE.s,
    paddingBottom: SPACE.xs,
  },
  titles: { alignSelf: 'center' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.pill,
  },
  content: { gap: SPACE.s, padding: SPACE.m, paddingTop: SPACE.xs },
  footer: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderTopWidth: 1,
  },
});
