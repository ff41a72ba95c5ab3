import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { type Menu, rowsOf } from '../../../core/rules/menu';
import { starredCount } from '../../../core/rules/starred';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import type { DietList } from '../../../core/schemas/list.schema';
import type { Blocked } from '../../context/dayActions';
import type { NextMeal } from '../../hooks/useNextMeal';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';

import { EarlierCard } from './EarlierCard';
import { MealCard } from './MealCard';

/** Past this many rows, only one meal starts open. */
const CROWDED_ROWS = 60;
/** Drawn with the page; the meals under the fold follow right after. */
const FIRST_MEALS = 2;

export type DayMealsProps = {
  menu: Menu;
  /** Null on a day before the first list. */
  plan: DietList | null;
  /** Of the owner's earlier lists, which a follower does not have. */
  listSizes?: ReadonlyMap<string, PortionSize>;
  next?: NextMeal;
  blocked?: Blocked;
};

export function DayMeals({
  menu,
  plan,
  listSizes,
  next,
  blocked,
}: DayMealsProps): ReactNode {
  const { t } = useTranslation();
  const rows = rowsOf(menu);
  const drawn = useDeferredValue(Infinity, FIRST_MEALS);
  const openId = next?.mealId ?? menu.meals[0]?.meal.id;

  return (
    <>
      {menu.meals.length === 0 && (
        <EmptyState
          icon="calendar"
          title={t(plan ? 'today.noMeals' : 'today.noListThen')}
        />
      )}
      {plan &&
        menu.meals.slice(0, drawn).map(served => {
          const { id } = served.meal;
          const start = id === openId ? 'open' : 'folded';
          return (
            <MealCard
              key={id}
              served={served}
              size={plan.portionSize}
              next={next?.mealId === id ? next : undefined}
              crowded={rows.length > CROWDED_ROWS ? start : undefined}
              blocked={blocked}
            />
          );
        })}
      <EarlierCard
        menu={menu}
        sizeOf={id => (id === plan?.id ? plan.portionSize : listSizes?.get(id))}
        blocked={blocked}
      />
      {rows.some(row => starredCount(row.record) > 0) && (
        <AppText variant="caption" tone="muted">
          {t('today.starNote')}
        </AppText>
      )}
    </>
  );
}
