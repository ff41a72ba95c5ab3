import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Weekday } from '../../../core/helpers/calendar.helper';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import { linesOf, type Slice } from '../../store/draft/outline';
import { Box } from '../Box';

import { AddRowButtons } from './AddRowButtons';
import { MealHead } from './MealHead';
import { MealLine } from './MealLine';
import { shortened } from './wording';

type Props = Slice & {
  day: Weekday;
  weekly: boolean;
  portionSize: PortionSize;
};

export const MealEditor = memo(function MealEditor({
  meal,
  from,
  to,
  day,
  weekly,
  portionSize,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { id, name, time, timeSuggested, weekdays } = meal;
  const lines = linesOf(meal);
  const hasOptions = lines[0]?.kind === 'optionHead';
  return (
    <Box
      card
      role="group"
      aria-label={shortened(name) || t('review.meal.unnamed')}
      gap="xs"
    >
      <MealHead {...{ id, name, time, timeSuggested, weekdays, day, weekly }} />
      <Box>
        {lines.slice(from, to).map(line => (
          <MealLine
            key={line.id}
            mealId={id}
            line={line}
            portionSize={portionSize}
          />
        ))}
      </Box>
      {!hasOptions && (
        <AddRowButtons
          mealId={id}
          mealOption={null}
          portionSize={portionSize}
        />
      )}
    </Box>
  );
});
