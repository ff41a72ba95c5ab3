import type { ReactNode } from 'react';

import type { IconName } from '../constants/icons';
import { useTheme } from '../context/theme';

import { Box } from './Box';
import { Icon } from './Icon';

type Props = { icon: IconName; size?: number };

export function IconBadge({ icon, size = 40 }: Props): ReactNode {
  const backgroundColor = useTheme().actionSurface;
  return (
    <Box
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size, backgroundColor }}
    >
      <Icon name={icon} size={size * 0.55} />
    </Box>
  );
}
