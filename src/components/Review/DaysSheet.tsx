import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { daysOf, setDays } from '../../store/draft/meals';
import type { DraftMeal } from '../../types/draft.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Toggle } from '../Toggle';

import { useEditor } from './editor';

type Props = Pick<DraftMeal, 'weekdays'> & {
  mealId: string;
  title: string;
  onClose: () => void;
};

export default function DaysSheet({
  mealId,
  title,
  weekdays,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { change, goTo } = useEditor();
  const [chosen, setChosen] = useState(() => daysOf({ weekdays }));

  function apply(): void {
    onClose();
    change(draft => setDays(draft, mealId, chosen));
    goTo({ id: mealId });
  }

  return (
    <Sheet
      title={title}
      subtitle={t('review.days.question')}
      footer={
        <Button
          label={t('review.days.apply')}
          disabled={chosen.length === 0}
          onPress={apply}
        />
      }
      onClose={onClose}
    >
      <Box>
        {WEEKDAYS.map(day => (
          <Box key={day} horizontal justify="space-between">
            <AppText aria-hidden variant="strong">
              {t(`common.weekday.${day}`)}
            </AppText>
            <Toggle
              label={t(`common.weekday.${day}`)}
              on={chosen.includes(day)}
              onChange={on =>
                setChosen(
                  on ? [...chosen, day] : chosen.filter(other => other !== day),
                )
              }
            />
          </Box>
        ))}
      </Box>
    </Sheet>
  );
}
