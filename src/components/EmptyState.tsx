import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { SIZE, SPACE } from '../constants/theme';

import { AppText } from './AppText';
import { Box } from './Box';
import { IconBadge } from './IconBadge';

type Props = {
  icon: IconName;
  title: string;
  text?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, text, children }: Props): ReactNode {
  return (
    <Box gap="m" style={styles.state}>
      <Box gap="s" align="center">
        <IconBadge icon={icon} size={72} />
        <AppText variant="heading" level={2} centered>
          {title}
        </AppText>
        {text ? (
          <AppText tone="muted" centered>
            {text}
          </AppText>
        ) : null}
      </Box>
      {children ? <Box gap="s">{children}</Box> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.dialog,
    paddingVertical: SPACE.xl,
  },
});
