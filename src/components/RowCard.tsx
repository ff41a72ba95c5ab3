import type { ReactNode } from 'react';

import type { IconName } from '../constants/icons';
import { useLayout } from '../hooks/useLayout';

import { AppText } from './AppText';
import { Box } from './Box';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touch } from './Touch';

type Props = {
  icon: IconName;
  title: string;
  text?: string;
  destructive?: boolean;
  /** Makes the whole card a button. */
  onPress?: () => void;
  /** A control at the end of the row. */
  trailing?: ReactNode;
  /** Controls under the row. */
  children?: ReactNode;
};

/** A card with a round icon badge: a row of Settings, or an option of a step. */
export function RowCard({
  icon,
  title,
  text,
  destructive,
  onPress,
  trailing,
  children,
}: Props): ReactNode {
  const { isCramped } = useLayout();
  const card = (
    <Box card gap="s">
      <Box horizontal gap="s">
        {!isCramped && <IconBadge icon={icon} />}
        <Box fills>
          <AppText variant="strong" tone={destructive ? 'danger' : 'text'}>
            {title}
          </AppText>
          {text ? (
            <AppText variant="caption" tone="muted">
              {text}
            </AppText>
          ) : null}
        </Box>
        {trailing ?? (onPress && <Icon name="forward" tone="muted" />)}
      </Box>
      {children}
    </Box>
  );
  return onPress ? <Touch onPress={onPress}>{card}</Touch> : card;
}
