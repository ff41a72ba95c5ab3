import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { RADIUS } from '../constants/theme';
import { useTheme } from '../context/theme';
import { useLayout } from '../hooks/useLayout';

import { AppText } from './AppText';
import { Box } from './Box';
import { Icon } from './Icon';

type Props = {
  title?: string;
  text?: string;
  tone?: 'warning' | 'accent';
  icon?: IconName;
  /** It answers something the user just did, so a screen reader says it at once. */
  urgent?: boolean;
  /** Pill buttons. */
  children?: ReactNode;
};

/** The amber warning card, or a teal one for plain news. */
export function Notice({
  title,
  text,
  tone = 'warning',
  icon,
  urgent,
  children,
}: Props): ReactNode {
  const theme = useTheme();
  const { isCramped } = useLayout();
  return (
    <Box
      gap="s"
      style={[
        styles.notice,
        {
          backgroundColor: theme[`${tone}Surface`],
          borderColor: theme[`${tone}Border`],
        },
      ]}
    >
      <Box horizontal gap="s" align="flex-start">
        {!isCramped && (
          <Icon
            name={icon ?? (tone === 'warning' ? 'warning' : 'info')}
            tone={tone}
            size={20}
          />
        )}
        <Box fills role={urgent ? 'alert' : undefined}>
          {title ? (
            <AppText weight="bold" tone={tone}>
              {title}
            </AppText>
          ) : null}
          {text ? <AppText tone={tone}>{text}</AppText> : null}
        </Box>
      </Box>
      {children ? (
        <Box horizontal wraps gap="s" justify="flex-end">
          {children}
        </Box>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderWidth: 1, borderRadius: RADIUS.control },
});
