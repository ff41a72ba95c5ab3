import type { ReactNode } from 'react';

import { amountOf } from '../../../core/foods/amount';
import { findFood } from '../../../core/foods/foods';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import type { SwapPart } from '../../../core/schemas/day.schema';
import { useTheme } from '../../context/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { FoodName } from '../Foods/FoodName';
import { Stepper } from '../Stepper';

type Props = {
  part: SwapPart;
  total: number;
  portionSize: PortionSize;
  onChange: (count: number) => void;
};

export function PartCard({
  part,
  total,
  portionSize,
  onChange,
}: Props): ReactNode {
  const theme = useTheme();
  const language = useLanguage();
  const { isCramped } = useLayout();
  const food = findFood(part.foodId);
  return (
    food && (
      <Box
        card
        role="group"
        aria-label={food.name[language]}
        horizontal={!isCramped}
        gap="s"
        style={{
          backgroundColor: theme.actionSurface,
          borderColor: theme.brand,
        }}
      >
        <Box fills={!isCramped}>
          <FoodName food={food} language={language} />
          <AppText aria-live="polite" tone="onActionSurface">
            {amountOf(food, part.count, portionSize, language)}
          </AppText>
        </Box>
        <Stepper
          name={food.name[language]}
          count={part.count}
          min={0}
          max={total}
          onChange={onChange}
        />
      </Box>
    )
  );
}
