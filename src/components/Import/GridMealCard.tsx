import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { amountOf } from '../../../core/foods/amount';
import { findFood } from '../../../core/foods/foods';
import { LIMITS } from '../../../core/limits';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { withFood } from '../../store/draft/grid';
import type { GridMeal } from '../../types/draft.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';
import { GroupFields } from '../Review/GroupFields';
import { Stepper } from '../Stepper';
import { onNeed } from '../onNeed';

const FoodPickerSheet = onNeed(() => import('../Foods/FoodPickerSheet'));

type FoodProps = GridMeal['foods'][number] & {
  onCount: (count: number) => void;
};

function PickedFood({ foodId, count, onCount }: FoodProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { textScale } = useLayout();
  const food = findFood(foodId);
  if (!food) return null;
  return (
    <Box horizontal wraps gap="xs">
      <Box fills style={{ minWidth: 110 * textScale }}>
        <AppText variant="strong">{food.name[language]}</AppText>
        <AppText variant="caption" tone="muted">
          <AppText variant="caption" weight="bold" tone={food.group}>
            {t(`common.group.${food.group}`)}
          </AppText>
          {` · ${amountOf(food, count, 'classic', language)}`}
        </AppText>
      </Box>
      <Stepper
        name={food.name[language]}
        count={count}
        min={0}
        max={LIMITS.count}
        onChange={onCount}
      />
    </Box>
  );
}

type Props = {
  index: number;
  name: string;
  meal: GridMeal;
  onChange: (index: number, meal: GridMeal) => void;
};

export const GridMealCard = memo(function GridMealCard({
  index,
  name,
  meal,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const setFood = (foodId: string, count: number): void =>
    onChange(index, withFood(meal, foodId, count));

  return (
    <Box card role="group" aria-label={name} gap="xs">
      <Box horizontal wraps justify="space-between">
        <AppText variant="heading" tone="danger" level={2}>
          {name}
        </AppText>
        <Button
          pill
          kind="plain"
          icon="search"
          label={t('importing.manual.pick')}
          onPress={() => setPicking(true)}
        />
      </Box>
      <GroupFields
        label={name}
        values={meal.counts}
        onChange={(group, text) =>
          onChange(index, {
            ...meal,
            counts: { ...meal.counts, [group]: text },
          })
        }
      />
      {meal.foods.length > 0 && Object.values(meal.counts).some(Boolean) && (
        <AppText variant="caption" tone="muted">
          {t('importing.manual.onTop')}
        </AppText>
      )}
      {meal.foods.map(food => (
        <PickedFood
          key={food.foodId}
          {...food}
          onCount={count => setFood(food.foodId, count)}
        />
      ))}
      {picking && (
        <FoodPickerSheet
          portionSize="classic"
          onPick={({ id }) => {
            setPicking(false);
            setFood(
              id,
              meal.foods.find(({ foodId }) => foodId === id)?.count ?? 1,
            );
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Box>
  );
});
