import { nanoid } from 'nanoid';

import { formatDecimal } from '../../../core/helpers/decimal.helper';
import {
  type Group,
  GROUPS,
  type Language,
} from '../../../core/schemas/basics.schema';
import type { DayLimits, DietList } from '../../../core/schemas/list.schema';
import type { Draft, DraftNote, DraftRow, Offer } from '../../types/draft.type';
import type { ParsedItem } from '../../types/parsedList.type';

import { inTimeOrder, suggestTimes } from './times';

/** Each group's number as it would be typed, or empty. */
export function typedByGroup(
  numbers: DayLimits,
  language: Language,
): Record<Group, string> {
  return Object.fromEntries(
    GROUPS.map(group => {
      const number = numbers[group];
      return [
        group,
        number === undefined ? '' : formatDecimal(number, language),
      ];
    }),
  ) as Record<Group, string>;
}

function toRow(
  item: ParsedItem & { id: string },
  language: Language,
): DraftRow {
  return {
    ...item,
    count: formatDecimal(item.count, language),
    givenGroup: item.group,
    tableCount: null,
    noteShown: item.note !== '',
  };
}

export function newNote(text: string): DraftNote {
  return { id: nanoid(), text };
}

function fromReading(
  { reading, source, pages }: Extract<Offer, { kind: 'reading' }>,
  language: Language,
): Draft {
  // A day's picks and ticks go by id, so no id of an earlier reading may come again.
  const prefix = nanoid();
  const fresh = (id: string | null): string | null => id && `${prefix}-${id}`;
  const times = suggestTimes(reading.meals);
  return {
    id: nanoid(),
    base: null,
    source,
    pages,
    leftOut: reading.leftOut,
    portionSize: 'classic',
    sizeKnown: false,
    limits: typedByGroup(reading.dayLimits, language),
    touched: false,
    meals: reading.meals.map(({ items, ...meal }, order) => ({
      ...meal,
      id: nanoid(),
      time: times[order] ?? '',
      timeSuggested: meal.time === null,
      timeFlagged: meal.time === null && source === 'photo',
      order,
      notify: false,
      offsetMin: 0,
      notes: meal.notes.map(newNote),
      rows: items.map(item =>
        toRow(
          {
            ...item,
            id: nanoid(),
            dishId: fresh(item.dishId),
            choiceId: fresh(item.choiceId),
          },
          language,
        ),
      ),
    })),
  };
}

function fromList(list: DietList, language: Language): Draft {
  return {
    id: nanoid(),
    base: null,
    source: list.source,
    pages: 0,
    leftOut: [],
    portionSize: list.portionSize,
    sizeKnown: true,
    limits: typedByGroup(list.dayLimits, language),
    touched: false,
    meals: list.meals.map(({ items, ...meal }) => ({
      ...meal,
      timeSuggested: false,
      notes: meal.notes.map(newNote),
      rows: items.map(item => toRow({ ...item, sourceLine: '' }, language)),
    })),
  };
}

export function draftOf(offer: Offer, language: Language): Draft {
  if (offer.kind === 'reading') return fromReading(offer, language);
  const draft = fromList(offer.list, language);
  if (offer.kind === 'wholeList') return draft;
  return { ...draft, base: offer.list, meals: inTimeOrder(draft.meals) };
}

/** The active list, opened and left as it was, is nothing to come back to. */
export function isUnfinished(draft: Draft): boolean {
  return draft.touched || draft.base === null;
}

/** Whether the offer is of the very list that the draft is changing. */
export function resumes(offer: Offer, draft: Draft): boolean {
  return offer.kind === 'activeList' && offer.list.id === draft.base?.id;
}
