import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { sumOf } from '../../core/helpers/decimal.helper';
import { GroupsFormSchema } from '../../core/schemas/draft.schema';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { GridMealCard } from '../components/Import/GridMealCard';
import { wordTotals } from '../components/Review/wording';
import { StepPage } from '../components/StepPage';
import { useLanguage } from '../hooks/useLanguage';
import { useOpenReview } from '../hooks/useOpenReview';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { gridChanged, selectGrid } from '../store/draft/draft.slice';
import { EMPTY_GRID_MEAL, readingOf } from '../store/draft/grid';
import type { GridMeal } from '../types/draft.type';

const MEALS = [
  'breakfast',
  'midMorning',
  'lunch',
  'afternoon',
  'dinner',
  'bedtime',
] as const;

export default function ManualScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const review = useOpenReview();
  const typed = useAppSelector(selectGrid);
  const grid = MEALS.map((key, index) => ({
    name: t(`importing.manual.meals.${key}`),
    meal: typed[index] ?? EMPTY_GRID_MEAL,
  }));
  const change = useCallback(
    (index: number, meal: GridMeal) => dispatch(gridChanged({ index, meal })),
    [dispatch],
  );

  const reading = readingOf(grid);
  const items = reading.meals.flatMap(meal => meal.items);
  const mistyped = grid.find(
    ({ meal }) => !v.is(GroupsFormSchema, meal.counts),
  );
  const totals = wordTotals(
    group => sumOf(items, item => (item.group === group ? item.count : 0)),
    t,
    language,
  );

  return (
    <StepPage
      step={2}
      title={t('importing.manual.title')}
      subtitle={t('importing.manual.subtitle')}
      footer={
        <>
          <AppText
            variant="caption"
            tone={mistyped ? 'danger' : 'muted'}
            centered
          >
            {mistyped
              ? t('importing.manual.mistyped', { name: mistyped.name })
              : totals || t('importing.manual.empty')}
          </AppText>
          <Button
            label={t('common.continue')}
            disabled={items.length === 0 || mistyped !== undefined}
            onPress={() => review.withReading(reading, 'manual')}
          />
        </>
      }
    >
      {grid.map((entry, index) => (
        <GridMealCard key={index} index={index} {...entry} onChange={change} />
      ))}
    </StepPage>
  );
}
