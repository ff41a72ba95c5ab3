import type { ReactNode } from 'react';

import type { IconName } from '../../constants/icons';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { IconBadge } from '../IconBadge';

type Props = { icon: IconName; title: string; points: string[] };

export function RuleCard({ icon, title, points }: Props): ReactNode {
  const { isCramped } = useLayout();
  return (
    <Box card gap="s">
      <Box horizontal gap="s">
        {!isCramped && <IconBadge icon={icon} />}
        <AppText variant="heading" level={2}>
          {title}
        </AppText>
      </Box>
      <Box role="list" gap="s">
        {points.map(point => (
          <Box
            key={point}
            role="listitem"
            horizontal
            gap="s"
            align="flex-start"
          >
            <AppText aria-hidden tone="action" weight="bold">
              •
            </AppText>
            <Box fills>
              <AppText>{point}</AppText>
            </Box>
          </Box>
        ))}
      </Box>
    </Box>
  );
}
