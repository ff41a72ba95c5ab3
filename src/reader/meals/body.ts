import { LIMITS } from '../../../core/limits';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import { listsFood } from '../counts/amounts';
import type { Line } from '../lines/line';
import type { Days } from '../outline/days';
import type { Section } from '../outline/heading';
import { readContent } from '../rows/readContent';
import { flagAll, type Slot } from '../rows/row';
import { noteOf } from '../rows/wording';
import { has, namesCountedFood, type Term } from '../words/terms';

import {
  announcesCourse,
  describesAbove,
  explainsCount,
  isRemark,
  isUnknownTitle,
  opensWithLabel,
  opensWithMeal,
  swapsAbove,
  titleOver,
} from './asides';
import { isLeftBlank } from './blanks';
import { orIllegibleRow } from './illegible';
import { isPlain, isStructure, type Lead, splitLead } from './leads';
import { type Dated, splitDays } from './lineDays';
import { optionTitlesIn, saysOption, type Title } from './optionTitles';
import { withOverlooked } from './overlooked';
import { withProseDoubted } from './prose';
import { readReference, type Reference } from './reference';

/** A list this far past the limit will be refused whole, so the rest of it is not worth the wait. */
export const HOPELESS = 3 * LIMITS.itemsPerList;

/** The foods of one line, and what the line says about where they go. */
export type Entry = {
  slots: Slot[];
  days: Days | null;
  lead: Lead;
  line?: Line;
  /** The line's terms, without its lead. */
  terms?: Term[];
  /** The line above, if that gave no food. */
  title?: Line;
  isOnHeading?: boolean;
};

export type Body = {
  entries: Entry[];
  notes: string[];
  sameAs: Reference | null;
};

/** A body so far, and what its last lines said about those to come. */
type Reading = Body & {
  size: PortionSize;
  /** How many it has so far. */
  foods: number;
  days: Days | null;
  dayTitle: string[];
  /** The meal's foods start on its heading's line. */
  isOneLine: boolean;
  titles: Map<Line, Title>;
  labelledMenu?: Line;
  /** The last line, if it gave no food. */
  title?: Line;
  isAside: boolean;
  inAdvice: boolean;
  /** Under a title that only stands like an option's. */
  inUnsaidOption?: boolean;
};

function takeRemark(
  reading: Reading,
  line: Line,
  next: Line | undefined,
): boolean {
  const { terms } = line;
  if (
    !line.isRemark &&
    !(isRemark(terms) && line !== reading.labelledMenu) &&
    !isLeftBlank(line) &&
    !announcesCourse(line, next) &&
    !swapsAbove(terms, reading.entries) &&
    !explainsCount(terms, reading.entries) &&
    !(reading.inAdvice && has(terms, 'verb'))
  )
    return false;
  reading.notes.push(...noteOf(terms, line.text));
  reading.isAside ||=
    reading.entries.length > 0 && terms.length <= 2 && isRemark(terms);
  return true;
}

function takeReference(
  reading: Reading,
  line: Line,
  isAlone: boolean,
): boolean {
  const { text, source } = line;
  const read = reading.sameAs
    ? null
    : readReference(line, isAlone, reading.entries.length > 0);
  if (!read) return false;
  const { slots } = readContent(read.added, {
    text,
    source,
    size: reading.size,
  });
  if (slots.length > 0)
    reading.entries.push({
      slots: flagAll(slots, read.exact ? null : 'unclearPlace'),
      days: null,
      lead: null,
    });
  reading.sameAs = read;
  return true;
}

/** Takes off what opens a line, and notes what that says of the lines to come. */
function opened(
  reading: Reading,
  line: Line,
  dated: Dated,
): Entry & { terms: Term[] } {
  const above = reading.entries[reading.entries.length - 1];
  const opensWithDay = dated.terms !== line.terms;
  const option = opensWithDay ? undefined : reading.titles.get(line);
  const { lead, terms } = splitLead(dated.terms, line, option, above?.line);
  if (option?.text.includes(' ') && !has(option.terms, 'number', 'ordinal'))
    reading.notes.push(option.text);
  if (option) reading.inUnsaidOption = !saysOption(option);
  if (opensWithDay && terms.length === 0) {
    reading.days = dated.days;
    reading.dayTitle = noteOf(line.terms, line.text);
  }
  if (opensWithDay || isStructure(lead)) reading.isAside = false;
  return {
    slots: [],
    days: dated.days ?? reading.days,
    lead,
    line,
    terms,
    title: reading.title,
    isOnHeading: reading.isOneLine && !above && !reading.title,
  };
}

function takeFoods(reading: Reading, line: Line): void {
  const { text, source } = line;
  const { entries, size } = reading;
  const above = entries[entries.length - 1];
  const dated = splitDays(line.terms);
  const entry = opened(reading, line, dated);
  const { lead, terms } = entry;
  const { slots, notes } = orIllegibleRow(
    readContent(terms, { text, source, size }),
    line,
  );
  entry.slots = slots;
  reading.foods += slots.length;
  // A day with only a remark under it has no meal of its own to keep it.
  for (const note of notes)
    reading.notes.push([...reading.dayTitle, note].join(': '));

  if (isPlain(lead)) {
    if (describesAbove(entry, entries)) {
      reading.notes.push(...noteOf(terms, text));
      return;
    }
    const title = titleOver(entry, above);
    if (above && title) {
      above.slots = [];
      reading.notes.push(title);
    }
    reading.isAside ||= reading.isOneLine && !!above && opensWithLabel(terms);
  }
  const isStray = reading.isAside || dated.isUnclear || opensWithMeal(terms);
  const doubt = reading.inUnsaidOption ? 'unclearOptions' : null;
  entry.slots = flagAll(
    withProseDoubted(slots, terms, text),
    line.flag ?? (isStray ? 'unclearPlace' : doubt),
  );
  if (slots.length > 0 || isStructure(lead)) entries.push(entry);

  const hasBegun = entries.length > 0;
  reading.inAdvice =
    hasBegun &&
    slots.length === 0 &&
    (reading.inAdvice || has(terms, 'habit', 'sometimes', 'daily'));
  reading.isAside ||= hasBegun && isPlain(lead) && isUnknownTitle(terms);
}

/** Where all of a meal's foods stand under labels such as "Öneri:", the first such line is the meal. */
function labelledMenuIn(lines: Line[]): Line | undefined {
  const foods = lines.filter(line => namesCountedFood(line.terms));
  return foods.every(({ terms }) => isRemark(terms)) &&
    !lines.some(({ terms }) => has(terms, 'same')) &&
    !has(foods[0]?.terms ?? [], 'verb', 'not')
    ? foods[0]
    : undefined;
}

/** Reads the lines under a meal's heading. */
export function readBody(section: Section, size: PortionSize): Body {
  const { heading, lines } = section;
  const reading: Reading = {
    labelledMenu: labelledMenuIn(lines),
    entries: [],
    notes: [],
    sameAs: null,
    size,
    foods: 0,
    days: null,
    dayTitle: [],
    isOneLine: heading.rest.length > 0,
    titles: optionTitlesIn(lines.filter(line => !line.isRemark)),
    isAside: heading.form === 'guess',
    inAdvice: false,
  };
  const hasOwnFoods = lines
    .slice(1)
    .some(line => !line.isRemark && listsFood(line.terms));
  for (const [at, line] of lines.entries()) {
    if (
      reading.titles.has(line) ||
      (!takeRemark(reading, line, lines[at + 1]) &&
        !takeReference(reading, line, line === lines[0] && !hasOwnFoods))
    )
      takeFoods(reading, line);
    if (reading.foods > HOPELESS) break;
    const last = reading.entries[reading.entries.length - 1];
    reading.title = last?.line === line ? undefined : line;
  }
  const { entries, notes, sameAs } = reading;
  return {
    entries: sameAs ? entries : withOverlooked(entries, section, size),
    notes,
    sameAs,
  };
}
