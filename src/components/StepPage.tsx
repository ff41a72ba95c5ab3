import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../hooks/useLayout';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Box } from './Box';
import { Meter } from './Meter';
import { Page, type PageProps } from './Page';
import { HeaderRow } from './TitleBar';

const STEPS = 3;

type Props = Omit<PageProps, 'header' | 'actions' | 'ownScroll'> & {
  step: 1 | 2 | 3;
  subtitle?: string;
};

/** A step of adding a list: choose a way, give the list, check it. */
export function StepPage({
  step,
  subtitle,
  children,
  ...page
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  return (
    <Page
      {...page}
      header={
        <HeaderRow>
          <BackButton />
          <Box fills>
            <Meter
              share={step / STEPS}
              label={t('common.step', { step, steps: STEPS })}
            />
          </Box>
        </HeaderRow>
      }
    >
      <Box>
        <AppText variant={isCramped ? 'heading' : 'display'} level={1}>
          {page.title}
        </AppText>
        {subtitle ? <AppText tone="muted">{subtitle}</AppText> : null}
      </Box>
      {children}
    </Page>
  );
}
