import type { Copy } from '../schemas/copy.schema';
import type { EditOf } from '../schemas/edit.schema';

import { openDay } from './openDay';
import { type Moment, type Outcome, refuse } from './outcome';
import { fieldKey } from './stamps';

export function applyPick(
  copy: Copy,
  edit: EditOf<'pick'>,
  moment: Moment,
): Outcome {
  const { choiceId, option } = edit;
  const { day, menu, writer, save } = openDay(copy, edit, moment);
  const choice = menu.meals
    .flatMap(meal => meal.choices)
    .find(({ id }) => id === choiceId);
  if (!choice?.options.some(offered => offered.option === option))
    return refuse('rowDeleted');

  writer.write(fieldKey(choiceId, 'pick'), choice.chosen, option);
  if (writer.lost) return refuse('outdated');
  if (choice.settled && choice.chosen !== option) return refuse('optionTicked');
  return save({
    picks: [
      ...day.picks.filter(pick => pick.choiceId !== choiceId),
      { choiceId, option },
    ],
  });
}
