import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Weekday } from '../../../core/helpers/calendar.helper';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import { linesOf, type Slice } from '../../store/draft/outline';
import { canConfirm } from '../../store/draft/rows';
import { Box } from '../Box';

import { AddRowButtons } from './AddRowButtons';
import { ConfirmAll } from './ConfirmAll';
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
  const { id, name, time, timeSuggested, timeFlagged, weekdays } = meal;
  const lines = linesOf(meal);
  const shown = lines.slice(from, to);
  const flagged = shown.flatMap(line =>
    line.kind === 'dish' && canConfirm(line.dish) ? [line.dish] : [],
  );
  const hasOptions = lines[0]?.kind === 'optionHead';
  return (
    <Box
      card
      role="group"
      aria-label={shortened(name) || t('review.meal.unnamed')}
      gap="xs"
    >
      <MealHead
        {...{
          id,
          name,
          time,
          timeSuggested,
          timeFlagged,
          weekdays,
          day,
          weekly,
        }}
      />
      <Box>
        {shown.map(line => (
          <MealLine
            key={line.id}
            mealId={id}
            line={line}
            portionSize={portionSize}
          />
        ))}
      </Box>
      {flagged.length > 1 && <ConfirmAll dishes={flagged} />}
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
