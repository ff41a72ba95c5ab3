import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { selectDraft } from '../../store/draft/draft.slice';
import { moveDish } from '../../store/draft/meals';
import type { Dish } from '../../store/draft/rows';

import { ActionSheet } from './ActionSheet';
import { useEditor } from './editor';
import { shortened, wordDays } from './wording';

type Props = { dish: Dish; onClose: () => void };

export default function MoveSheet({ dish, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { change, goTo } = useEditor();
  const meals = useAppSelector(selectDraft)?.meals ?? [];
  return (
    <ActionSheet
      title={t('review.row.move')}
      onClose={onClose}
      actions={meals
        .filter(({ rows }) => rows.every(({ id }) => id !== dish[0].id))
        .map(meal => ({
          icon: 'meal',
          title: `${shortened(meal.name) || t('review.meal.unnamed')} ${meal.time}`,
          text: wordDays(meal.weekdays ?? [], t),
          run: () => {
            change(draft => moveDish(draft, dish, meal.id));
            goTo({ id: dish[0].id });
          },
        }))}
    />
  );
}
