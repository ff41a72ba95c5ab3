import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadProgress } from '../../types/reading.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Meter } from '../Meter';

/** A bar that has only begun still shows that something is happening. */
const BEGUN = 0.04;

type Props = { progress: ReadProgress };

export function ReadingProgress({ progress }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnPage = progress.stage === 'reading' && progress.page > 0;
  return (
    <Box gap="xs">
      <AppText weight="semibold" aria-live="polite">
        {isOnPage
          ? t('scan.reading', { page: progress.page, pages: progress.pages })
          : t(
              progress.stage === 'downloading'
                ? 'scan.downloading'
                : 'scan.starting',
            )}
      </AppText>
      <Meter
        share={
          isOnPage
            ? Math.max(BEGUN, (progress.page - 0.5) / progress.pages)
            : BEGUN
        }
      />
    </Box>
  );
}
