import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayActions } from '../../context/dayActions';
import { Box } from '../Box';
import { Chip } from '../Chip';

import { EditListButton } from './EditListButton';

type Props = { name: string };

/** Marks a row whose reading nobody has confirmed. */
export function FlagMark({ name }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Box horizontal wraps gap="xs" justify="space-between">
      <Chip tone="warning" icon="warning" text={t('today.row.flagged')} />
      {useDayActions() && (
        <EditListButton
          pill
          kind="plain"
          label={t('today.row.correct')}
          aria-label={t('today.row.correctRow', { name })}
        />
      )}
    </Box>
  );
}
