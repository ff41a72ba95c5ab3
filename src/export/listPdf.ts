import { findFood } from '../../core/foods/foods';
import { type Weekday, WEEKDAYS } from '../../core/helpers/calendar.helper';
import { formatDecimal } from '../../core/helpers/decimal.helper';
import { gather } from '../../core/helpers/gather.helper';
import { menuOnWeekday } from '../../core/rules/menu';
import { GROUPS } from '../../core/schemas/basics.schema';
import { type DietList, isServedOn } from '../../core/schemas/list.schema';
import { formatDate } from '../helpers/format.helper';

import { documentOf, type Wording } from './document';
import { html, type Html } from './html';
import { mealTable } from './mealTable';

/** The menu that these weekdays share. */
function daySection(
  list: DietList,
  weekdays: [Weekday, ...Weekday[]],
  { t, language }: Wording,
): Html {
  const { meals, totals } = menuOnWeekday(list, weekdays[0]);
  const days = weekdays.map(day => t(`common.weekday.${day}`)).join(', ');
  const hasChoices = meals.some(({ choices }) => choices.length > 0);
  const hasStars = meals.some(({ meal }) =>
    meal.items.some(item => findFood(item.foodId)?.fastSugar),
  );
  return html`<section class="day">
    ${weekdays.length < WEEKDAYS.length && html`<h2 class="weekdays">${days}</h2>`}
    <h2>${t('exports.list.totals')}</h2>
    <table class="figures">
      <thead>
        <tr>
          ${GROUPS.map(group => html`<th>${t(`common.group.${group}`)}</th>`)}
        </tr>
      </thead>
      <tr>
        ${GROUPS.map(group => html`<td>${formatDecimal(totals[group].allowed, language)}</td>`)}
      </tr>
    </table>
    ${hasChoices && html`<small>${t('exports.list.firstOptions')}</small>`}
    ${hasStars && html`<small>${t('tables.starLegend')}</small>`}
    ${meals.map(({ meal }) => mealTable(meal, { t, language, size: list.portionSize }))}
  </section>`;
}

/** The list for the fridge door. A weekly list starts a page for each different menu. */
export function listPdf(
  list: DietList,
  today: string,
  wording: Wording,
): string {
  const menus = gather(WEEKDAYS, day =>
    list.meals.map(meal => isServedOn(meal, day)).join(),
  );
  return documentOf(
    {
      title: wording.t('exports.list.title'),
      subtitle: formatDate(today, 'dated', wording.language),
      body: html`${menus.map(weekdays => daySection(list, weekdays, wording))}`,
    },
    wording,
  );
}
