import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SIZE, SPACE } from '../constants/theme';

import { AppText } from './AppText';
import { Box } from './Box';
import { Button } from './Button';
import { Overlay } from './Overlay';

type Props = {
  title: string;
  text: string;
  action: string;
  /** The action cannot be taken back. */
  destructive?: boolean;
  busy?: boolean;
  onAgree: () => void;
  onClose: () => void;
  children?: ReactNode;
};

/** Open for as long as it is mounted. */
export function ConfirmCard({
  title,
  text,
  action,
  destructive,
  busy,
  onAgree,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay label={title} centered onClose={onClose}>
      <Box card style={styles.card}>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <AppText variant="heading" level={2} centered>
            {title}
          </AppText>
          <AppText tone="muted" centered>
            {text}
          </AppText>
          {children}
          <Box horizontal wraps gap="s" align="stretch" style={styles.buttons}>
            <Button
              kind="secondary"
              label={t('common.cancel')}
              onPress={onClose}
              style={styles.button}
            />
            <Button
              kind={destructive ? 'danger' : 'primary'}
              label={action}
              busy={busy}
              onPress={onAgree}
              style={styles.button}
            />
          </Box>
        </ScrollView>
      </Box>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: SIZE.dialog, flexShrink: 1 },
  content: { gap: SPACE.s, padding: 4 },
  buttons: { marginTop: SPACE.xs },
  button: { flexGrow: 1 },
});
