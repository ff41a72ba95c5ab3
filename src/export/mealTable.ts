import { formatDecimal } from '../../core/helpers/decimal.helper';
import { gather } from '../../core/helpers/gather.helper';
import type { PortionSize } from '../../core/schemas/basics.schema';
import type { Meal, MealItem } from '../../core/schemas/list.schema';
import { foodLinesOf } from '../helpers/foodLines.helper';

import type { Wording } from './document';
import { html, type Html } from './html';

/** A longer meal may run over a page's end, rather than leave the page half empty. */
const KEPT_TOGETHER = 10;

type Setting = Wording & { size: PortionSize };

/** One food, or the items of one dish. `joiner` ties it to the line above. */
function line(
  items: MealItem[],
  joiner: string,
  { t, language, size }: Setting,
): Html {
  const foods = foodLinesOf(items, size, language);
  const names = foods.map(({ name, starred }) =>
    starred ? `${name} *` : name,
  );
  const counts = foods
    .flatMap(food => food.exchanges)
    .map(
      ({ group, count }) =>
        `${t(`common.group.${group}`)}\u00a0×${formatDecimal(count, language)}`,
    );
  const notes = [
    foods.some(food => food.example) && t('exports.list.example'),
    ...new Set(items.map(item => item.note)),
    items.some(item => item.flagged) && t('exports.list.flagged'),
  ];
  return html`<tr class="${joiner && 'joined'}">
    <th>
      ${joiner && html`<i>${joiner}</i>`} ${names.join(' + ')}
      ${notes.map(note => note && html`<small>${note}</small>`)}
    </th>
    <td>${foods.flatMap(food => food.amount || []).join(' + ')}</td>
    <td class="end">${counts.join(', ')}</td>
  </tr>`;
}

/** The items in their order, with a choice's options one under the other. */
function lines(items: MealItem[], setting: Setting): Html[] {
  return gather(items, item => item.choiceId ?? item.dishId ?? item).flatMap(
    entry =>
      gather(entry, item => item.choiceId && item.option)
        .sort(([a], [b]) => a.option - b.option)
        .flatMap((option, place) => {
          const opener = place > 0 ? setting.t('exports.list.or') : '';
          return gather(option, item => item.dishId ?? item).map(
            (dish, index) => line(dish, index > 0 ? '+' : opener, setting),
          );
        }),
  );
}

/** A meal as the dietitian wrote it, with every alternative. */
export function mealTable(meal: Meal, setting: Setting): Html {
  const shared = meal.items.filter(item => item.mealOption === null);
  const options = gather(
    meal.items.filter(item => item.mealOption !== null),
    item => item.mealOption,
  ).sort(([a], [b]) => Number(a.mealOption) - Number(b.mealOption));
  const heading = (number: number): Html =>
    html`<tr class="option">
      <th colspan="3">
        ${setting.t(number > 1 ? 'exports.list.orOption' : 'exports.list.option', { number })}
      </th>
    </tr>`;

  return html`<table
    class="meal ${meal.items.length > KEPT_TOGETHER && 'long'}"
  >
    <colgroup>
      <col width="35%" />
      <col width="47%" />
      <col />
    </colgroup>
    <thead>
      <tr>
        <th colspan="2">${meal.name}</th>
        <th class="end">${meal.time}</th>
      </tr>
    </thead>
    ${lines(shared, setting)}
    ${options.map((items, index) => [options.length > 1 && heading(index + 1), lines(items, setting)])}
    ${meal.notes.map(
      note =>
        html`<tr>
          <td colspan="3"><i>${note}</i></td>
        </tr>`,
    )}
  </table>`;
}
