import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MEALS_ID } from '../../store/draft/problems';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { IconButton } from '../Button';

import { useEditor } from './editor';

type Props = { page: number; pages: number };

export const Pager = memo(function Pager({ page, pages }: Props): ReactNode {
  const { t } = useTranslation();
  const { goTo } = useEditor();
  if (pages < 2) return null;
  return (
    <Box horizontal gap="s" justify="space-between">
      <IconButton
        kind="secondary"
        icon="back"
        label={t('review.pages.earlier')}
        disabled={page === 0}
        onPress={() => goTo({ id: MEALS_ID, page: page - 1 })}
      />
      <AppText weight="semibold" centered>
        {t('review.pages.shown', { page: page + 1, pages })}
      </AppText>
      <IconButton
        kind="secondary"
        icon="forward"
        label={t('review.pages.later')}
        disabled={page === pages - 1}
        onPress={() => goTo({ id: MEALS_ID, page: page + 1 })}
      />
    </Box>
  );
});
