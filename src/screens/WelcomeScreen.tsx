import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ExpiredNotice } from '../components/Account/ExpiredNotice';
import { AppText } from '../components/AppText';
import { Box } from '../components/Box';
import { Button } from '../components/Button';
import { SyncBadge } from '../components/SyncBadge';
import { Hero } from '../components/Welcome/Hero';
import { WaysIn } from '../components/Welcome/WaysIn';
import { SIZE, SPACE } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import type { ScreenProps } from '../types/routes.type';

export default function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { isWide, isCramped, isShort, room } = useLayout();
  const sideBySide = isWide || (isShort && room > SIZE.column);
  return (
    <ScrollView
      role="main"
      contentContainerStyle={[styles.page, sideBySide && styles.sideBySide]}
    >
      <Hero beside={sideBySide} />
      <SafeAreaView
        edges={['bottom', 'left', 'right']}
        style={sideBySide && styles.half}
      >
        <Box gap="s" padding="m" style={styles.column}>
          <Box style={styles.promise}>
            <SyncBadge place="foot" />
            <AppText
              variant={isCramped ? 'caption' : isWide ? 'display' : 'title'}
              weight="bold"
              centered
            >
              {t('account.welcome.promise')}
            </AppText>
          </Box>
          <ExpiredNotice />
          <WaysIn />
          <Box>
            <Button
              kind="plain"
              label={t('account.welcome.tables')}
              onPress={() => navigation.navigate('Tables')}
            />
            <AppText variant="caption" tone="muted" centered>
              {t('account.welcome.smallPrint')}
            </AppText>
            <Button
              pill
              kind="plain"
              label={t('common.privacy')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </Box>
        </Box>
      </SafeAreaView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  promise: { marginBottom: SPACE.xs },
  half: { flex: 1, justifyContent: 'center' },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.dialog,
    paddingBottom: 0,
  },
});
