import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

export function ScreenFailure({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title="Denk">
      <EmptyState
        icon="warning"
        title={t('common.screenFailed.title')}
        text={t('common.screenFailed.text')}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Page>
  );
}
