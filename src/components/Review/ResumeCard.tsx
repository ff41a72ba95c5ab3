import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumOf } from '../../../core/helpers/decimal.helper';
import { useAppSelector } from '../../hooks/useStore';
import { selectDraft } from '../../store/draft/draft.slice';
import { isUnfinished } from '../../store/draft/open';
import { RowCard } from '../RowCard';

import { wordSize } from './wording';

type Props = { onPress: () => void };

/** Leads back to an unfinished draft, if there is one. */
export function ResumeCard({ onPress }: Props): ReactNode {
  const { t } = useTranslation();
  // Only the words are selected: the card stays mounted behind Review, through every keystroke.
  const text = useAppSelector(state => {
    const draft = selectDraft(state);
    if (!draft || !isUnfinished(draft)) return null;
    const { base, meals } = draft;
    return base
      ? t('review.resume.changes')
      : t('review.resume.list', {
          size: wordSize(
            meals.length,
            sumOf(meals, meal => meal.rows.length),
            t,
          ),
        });
  });
  return (
    text && (
      <RowCard
        icon="history"
        title={t('review.resume.title')}
        text={text}
        onPress={onPress}
      />
    )
  );
}
