import { fold } from '../../../core/helpers/text.helper';
import type { Group, PortionSize } from '../../../core/schemas/basics.schema';
import type { FlagReason } from '../../../core/schemas/list.schema';
import type { ParsedItem, RowReading } from '../../types/parsedList.type';
import { flattened } from '../runs';

import type { Phrase } from './phrases';

export type Row = RowReading &
  Pick<ParsedItem, 'name' | 'amountText' | 'note' | 'sourceLine'>;

/** One food as written: a row, or a row for each group of a mixed dish. */
export type Serving = Row[];

/** A place in a meal. It has one option, or several to choose from; each is some servings. */
export type Slot = Serving[][];

/** What a phrase gave: its own food, foods added in brackets, and counts stated for it. */
export type Part = {
  phrase: Phrase;
  slots: Slot[];
  extras: Slot[];
  counts: Row[];
  isNote: boolean;
};

export type Content = { slots: Slot[]; notes: string[] };

/** The line being read. */
export type Context = { text: string; source: string; size: PortionSize };

export function rowsIn(slots: Slot[]): Row[] {
  return flattened(flattened(flattened(slots)));
}

/** The servings that are eaten if nobody picks another option. */
export function firstServings(slots: Slot[]): Serving[] {
  return flattened(slots.map(slot => slot[0] ?? []));
}

export function firstRows(slots: Slot[]): Row[] {
  return flattened(firstServings(slots));
}

/** The group of the first food. */
export function groupOf(slot: Slot | undefined): Group | null {
  return slot?.[0]?.[0]?.[0]?.group ?? null;
}

/** A helping of meat, pulses or cooked vegetables, which lists offer in place of each other. */
export function isMainCourse(slot: Slot | undefined): boolean {
  const row = slot?.[0]?.[0]?.[0];
  return (
    row?.group === 'vegetable' ||
    (row?.group === 'meat' && row.count >= 2) ||
    /nohut|fasulye|barbunya|baklagil|mercimek($| yem)|chickpea|beans/.test(
      fold(row?.name ?? ''),
    )
  );
}

export function mapRows(slots: Slot[], change: (row: Row) => Row): Slot[] {
  return slots.map(slot =>
    slot.map(option => option.map(serving => serving.map(change))),
  );
}

/** Flags the rows that have no flag yet. */
export function flagAll(slots: Slot[], reason: FlagReason | null): Slot[] {
  return reason
    ? mapRows(slots, row => ({ ...row, flagReason: row.flagReason ?? reason }))
    : slots;
}

const MOST_WAYS = 8;

/**
 * Some slots as options of one choice: each way to fill them. Choices don't nest, so past a few
 * ways, each further option is offered once, with the first of the others.
 */
export function waysToFill(slots: Slot[]): Serving[][] {
  if (slots.length === 1) return slots[0] ?? [];
  if (slots.reduce((ways, slot) => ways * slot.length, 1) <= MOST_WAYS)
    return slots.reduce<Serving[][]>(
      (ways, slot) =>
        ways.flatMap(way => slot.map(option => [...way, ...option])),
      [[]],
    );
  const others = slots.flatMap(slot =>
    slot
      .slice(1)
      .map(option =>
        slots.flatMap(other => (other === slot ? option : (other[0] ?? []))),
      ),
  );
  return [firstServings(slots), ...others];
}
