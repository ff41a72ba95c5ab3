import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../RowCard';
import { StepPage } from '../StepPage';

import { ResumeCard } from './ResumeCard';

type Props = { isEdit: boolean; onKeep: () => void; onReplace: () => void };

/** Asked at the moment when opening a list would overwrite an unfinished one. */
export function DraftClash({ isEdit, onKeep, onReplace }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <StepPage
      step={3}
      title={t('review.clash.title')}
      subtitle={t('review.clash.subtitle')}
    >
      <RowCard
        icon={isEdit ? 'edit' : 'add'}
        title={t(isEdit ? 'review.clash.edit' : 'review.clash.replace')}
        text={t('review.clash.replaceHint')}
        onPress={onReplace}
      />
      <ResumeCard onPress={onKeep} />
    </StepPage>
  );
}
