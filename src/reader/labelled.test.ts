import { firstMenu } from '../../scripts/firstMenu';
import { LABELLED_LISTS, type LabelledRow } from '../../test/labelledLists';
import type { ParsedItem } from '../types/parsedList.type';

import { readRow, readText } from './readList';
import { remembering } from './words/remembering';

const readOnce = remembering(readText);

/** A sure row must be read exactly. An unsure one may be flagged instead, as up to three rows. */
function faultsIn(
  labelled: LabelledRow[],
  items: ParsedItem[],
): (LabelledRow | ParsedItem)[] {
  // A plain row must not be paired with the like part of a mixed dish.
  const left = items.toSorted((a, b) => Number(a.flagged) - Number(b.flagged));
  const take = (test: (item: ParsedItem) => boolean): boolean => {
    const at = left.findIndex(test);
    return at >= 0 && left.splice(at, 1).length > 0;
  };
  const missed = labelled
    .toSorted((a, b) => Number(!!a.unsure) - Number(!!b.unsure))
    .filter(
      row =>
        !take(({ group, count }) => group === row.group && count === row.count),
    )
    .filter(row => !(row.unsure && take(item => item.flagged)));
  for (
    let spare = 2 * labelled.filter(row => row.unsure).length;
    spare > 0;
    spare--
  )
    take(item => item.flagged);
  return [...missed, ...left];
}

describe.each(LABELLED_LISTS)('$name', ({ text, meals, dayLimits }) => {
  it('is read as labelled', () => {
    const reading = readOnce(text);
    const menu = firstMenu(reading);

    expect(menu.map(meal => meal.time)).toEqual(meals.map(meal => meal.time));
    expect(
      meals.flatMap((meal, at) => faultsIn(meal.items, menu[at]!.items)),
    ).toEqual([]);
    expect(reading.dayLimits).toEqual(dayLimits ?? {});
  });
});

it('flags no more than one plain row in twenty', () => {
  const rows = LABELLED_LISTS.flatMap(list =>
    list.meals.flatMap(meal => meal.items),
  );
  const flagged = LABELLED_LISTS.flatMap(({ text }) =>
    firstMenu(readOnce(text)),
  )
    .flatMap(meal => meal.items)
    .filter(item => item.flagged && item.flagReason !== 'mixedDish');

  expect(flagged.length - rows.filter(row => row.unsure).length).toBeLessThan(
    rows.length / 20,
  );
});

it.each(['classic', 'current'] as const)(
  'gives each worked row its count again from its own words, in %s portions',
  size => {
    const items = LABELLED_LISTS.flatMap(
      ({ text }) => readText(text, size).meals,
    )
      .flatMap(meal => meal.items)
      .filter(item => item.countSource === 'worked');

    expect(items.length).toBeGreaterThan(500);
    for (const { amountText, name, group, count, foodId } of items)
      expect({
        amountText,
        name,
        ...readRow(amountText, name, size, group),
      }).toMatchObject({ amountText, name, group, count, foodId });
  },
);
