import type { ReactNode } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Plate } from '../Welcome/Plate';

type Props = { text: string };

export function Greeting({ text }: Props): ReactNode {
  return (
    <Box horizontal gap="m" padding="xs">
      {!useLayout().isCramped && <Plate size={84} />}
      <AppText tone="muted">{text}</AppText>
    </Box>
  );
}
