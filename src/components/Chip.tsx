import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { RADIUS, SPACE } from '../constants/theme';
import { useTheme } from '../context/theme';

import { AppText } from './AppText';
import { Box } from './Box';
import { Icon } from './Icon';

type Props = {
  text: string;
  icon?: IconName;
  tone?: 'accent' | 'warning';
  busy?: boolean;
};

export function Chip({ text, icon, tone = 'accent', busy }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Box
      horizontal
      style={[
        styles.chip,
        {
          backgroundColor: theme[`${tone}Surface`],
          borderColor: theme[`${tone}Border`],
        },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={theme[tone]} />}
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <AppText variant="caption" weight="bold" tone={tone}>
        {text}
      </AppText>
    </Box>
  );
}

const styles = StyleSheet.create({
  chip: {
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
  },
});
