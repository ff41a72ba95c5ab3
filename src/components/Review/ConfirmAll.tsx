import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDish, type Dish, flagAgain } from '../../store/draft/rows';
import { Button } from '../Button';

import { useEditor } from './editor';

type Props = { dishes: Dish[] };

/** Settles a meal's flagged rows at once. It stands under them, so it is met only after they have been seen. */
export function ConfirmAll({ dishes }: Props): ReactNode {
  const { t } = useTranslation();
  const { confirm, offerUndo } = useEditor();
  const words = { rows: dishes.length };

  function confirmAll(): void {
    confirm(draft => dishes.reduce(confirmDish, draft), dishes.at(-1)?.[0].id);
    offerUndo(t('review.meal.confirmed', words), draft =>
      dishes.reduce(flagAgain, draft),
    );
  }

  return (
    <Button
      pill
      kind="warning"
      icon="checkAll"
      label={t('review.meal.confirmAll', words)}
      onPress={confirmAll}
    />
  );
}
