import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../hooks/useLayout';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Box } from './Box';
import { Meter } from './Meter';
import { Page, type PageProps } from './Page';

const STEPS = 3;

type TitleProps = { title: string; subtitle?: string };

export function StepTitle({ title, subtitle }: TitleProps): ReactNode {
  return (
    <Box>
      <AppText
        variant={useLayout().isCramped ? 'heading' : 'display'}
        level={1}
      >
        {title}
      </AppText>
      {subtitle ? <AppText tone="muted">{subtitle}</AppText> : null}
    </Box>
  );
}

type Props = Omit<PageProps, 'header' | 'actions'> &
  TitleProps & { step: 1 | 2 | 3 };

/**
 * A step of adding a list: choose a way, give the list, check it. With
 * `ownScroll`, the content puts `StepTitle` at the head of its own list.
 */
export function StepPage({
  step,
  subtitle,
  children,
  ...page
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Page
      {...page}
      header={
        <Box horizontal gap="s">
          <BackButton />
          <Box fills>
            <Meter
              share={step / STEPS}
              label={t('common.step', { step, steps: STEPS })}
            />
          </Box>
        </Box>
      }
    >
      {!page.ownScroll && <StepTitle title={page.title} subtitle={subtitle} />}
      {children}
    </Page>
  );
}
