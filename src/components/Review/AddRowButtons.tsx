import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PortionSize } from '../../../core/schemas/basics.schema';
import { addRow } from '../../store/draft/meals';
import { tableFood } from '../../store/draft/recount';
import { newRow } from '../../store/draft/rows';
import type { DraftRow } from '../../types/draft.type';
import { Box } from '../Box';
import { Button } from '../Button';
import { onNeed } from '../onNeed';

import { useEditor } from './editor';

const FoodPickerSheet = onNeed(() => import('../Foods/FoodPickerSheet'));

type Props = {
  mealId: string;
  mealOption: number | null;
  portionSize: PortionSize;
};

export const AddRowButtons = memo(function AddRowButtons({
  mealId,
  mealOption,
  portionSize,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { add } = useEditor();
  const [picking, setPicking] = useState(false);

  function append(fields?: Partial<DraftRow>): void {
    const row = newRow({ ...fields, mealOption });
    setPicking(false);
    add(draft => addRow(draft, mealId, row), row.id);
  }

  return (
    <Box horizontal wraps justify="space-between">
      <Button
        pill
        kind="plain"
        icon="add"
        label={t('review.row.add')}
        onPress={() => append()}
      />
      <Button
        pill
        kind="plain"
        icon="search"
        label={t('review.row.addFromTable')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <FoodPickerSheet
          portionSize={portionSize}
          onPick={food => append(tableFood(food))}
          onClose={() => setPicking(false)}
        />
      )}
    </Box>
  );
});
