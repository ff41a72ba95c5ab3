import { type ReactNode, type Ref, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '../constants/theme';
import { useTheme } from '../context/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLayout } from '../hooks/useLayout';
import { useAppSelector } from '../hooks/useStore';
import { selectDiskFailed } from '../store/connection.slice';

import { Notice } from './Notice';
import { PageFooter } from './PageFooter';
import { SyncBadge } from './SyncBadge';
import { TitleBar } from './TitleBar';

export type PageProps = {
  /** Names the browser's tab, and heads the page unless `header` is given. */
  title: string;
  /** Buttons at the end of the usual header. */
  actions?: ReactNode;
  header?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Room for two columns. */
  wide?: boolean;
  /** The content is a list that scrolls by itself. */
  ownScroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

/** Every screen's frame: safe areas, the keyboard, the header and the state of the connection. */
export function Page({
  title,
  actions,
  header,
  footer,
  wide,
  ownScroll,
  scrollRef,
  children,
}: PageProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useAppNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const column = [styles.column, wide && styles.wide];
  const head = header ?? <TitleBar title={title}>{actions}</TitleBar>;
  const headScrolls = useLayout().isShort && !ownScroll;
  const diskWarning = useAppSelector(selectDiskFailed) && (
    <Notice urgent text={t('common.diskFailed')} />
  );
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, { backgroundColor: theme.background }]}
    >
      <SafeAreaView style={styles.fill}>
        {!headScrolls && (
          <>
            <View style={[column, styles.header]}>{head}</View>
            <SyncBadge place="rule" />
            {/* It stays in sight, since the edit that failed may be far down the page. */}
            {diskWarning && (
              <View style={[column, styles.warning]}>{diskWarning}</View>
            )}
          </>
        )}
        {ownScroll ? (
          <View style={[column, styles.content, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            ref={scrollRef}
            // A page of plain text must scroll by keyboard too.
            tabIndex={0}
            contentContainerStyle={[column, styles.content, styles.scrolled]}
            keyboardShouldPersistTaps="handled"
          >
            {headScrolls && head}
            {headScrolls && diskWarning}
            {children}
          </ScrollView>
        )}
        {headScrolls && <SyncBadge place="foot" />}
        {footer ? (
          <PageFooter>
            <View style={[column, styles.footer]}>{footer}</View>
          </PageFooter>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.column,
    paddingHorizontal: SPACE.m,
  },
  wide: { maxWidth: SIZE.wideColumn },
  header: { paddingTop: SPACE.m },
  warning: { paddingTop: SPACE.m, paddingBottom: SPACE.xs },
  content: { gap: 12, paddingTop: SPACE.m },
  scrolled: { flexGrow: 1, paddingBottom: SPACE.xl + SPACE.m },
  footer: { gap: SPACE.xs, paddingVertical: SPACE.s },
});
