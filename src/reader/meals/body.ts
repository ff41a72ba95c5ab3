import type { PortionSize } from '../../../core/schemas/basics.schema';
import { listsFood } from '../counts/amounts';
import { type Line, wordsIn } from '../lines/line';
import { type Days, daysIn, readDays } from '../outline/days';
import type { Section } from '../outline/heading';
import { readContent } from '../rows/readContent';
import { flagAll, type Slot } from '../rows/row';
import { noteOf } from '../rows/wording';
import { onFrom } from '../runs';
import { has, is, namesCountedFood, type Term } from '../words/terms';

import {
  announcesCourse,
  describesAbove,
  explainsCount,
  isLeftBlank,
  isRemark,
  isUnknownTitle,
  opensWithLabel,
  opensWithMeal,
  swapsAbove,
  titleOver,
} from './asides';
import { orIllegibleRow } from './illegible';
import { type Lead, splitLead } from './leads';
import { optionTitlesIn, type Title } from './optionTitles';
import { withOverlooked } from './overlooked';
import { withProseDoubted } from './prose';
import { readReference, type Reference } from './reference';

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
  /** It is drawn as a rule: "--- veya ---". */
  isRule?: boolean;
};

export type Body = {
  entries: Entry[];
  notes: string[];
  sameAs: Reference | null;
};

/** A body so far, and what its last lines said about those to come. */
type Reading = Body & {
  size: PortionSize;
  days: Days | null;
  dayTitle: string[];
  /** The meal's foods start on its heading's line. */
  isOneLine: boolean;
  titles: Map<Line, Title>;
  /** Its one line of foods, if it has no other: that is no remark, whatever its label. */
  onlyFoods?: Line;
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
    !(isRemark(terms) && line !== reading.onlyFoods) &&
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

/** "90 g tavuk (Pzt, Çar, Cuma)" */
function daysAfter(terms: Term[]): Days | null {
  const bracket = wordsIn(onFrom(terms, term => is(term, 'open')));
  return has(bracket, 'day') &&
    bracket.every(term => is(term, 'day', 'and', 'dayWord'))
    ? daysIn(onFrom(terms, term => is(term, 'open')))
    : null;
}

function takeFoods(reading: Reading, line: Line): void {
  const { text, source } = line;
  const { entries, size } = reading;
  // Inside a meal, "3 gün:" says how often.
  const dated =
    is(line.terms[0], 'number') &&
    is(line.terms[1], 'dayWord') &&
    is(line.terms[2], 'colon')
      ? null
      : readDays(line.terms);
  const isDay =
    dated &&
    !has(dated.rest, 'verb', 'not') &&
    (dated.rest.length === 0 || namesCountedFood(dated.rest));
  const option = isDay ? undefined : reading.titles.get(line);
  const { lead, terms } = splitLead(
    isDay ? dated.rest : line.terms,
    line,
    option,
    entries[entries.length - 1]?.line,
  );
  if (option?.text.includes(' ') && !has(option.terms, 'number', 'ordinal'))
    reading.notes.push(option.text);
  if (option)
    reading.inUnsaidOption = !has(
      option.terms,
      'option',
      'occasion',
      'sometimes',
      'example',
    );
  const isPlain = lead === null || lead === 'labelled' || lead === 'someDays';
  const isStructure = !isPlain && lead !== 'numbered' && lead !== 'lettered';
  if (isDay && terms.length === 0) {
    reading.days = dated.days;
    reading.dayTitle = noteOf(line.terms, text);
  }
  if (isDay || isStructure) reading.isAside = false;

  const { slots, notes } = orIllegibleRow(
    readContent(terms, { text, source, size }),
    line,
  );
  // A day with only a remark under it has no meal of its own to keep it.
  for (const note of notes)
    reading.notes.push([...reading.dayTitle, note].join(': '));
  const above = entries[entries.length - 1];
  const entry: Entry = {
    slots,
    days: isDay ? dated.days : (daysAfter(terms) ?? reading.days),
    lead,
    line,
    terms,
    title: reading.title,
    isOnHeading: reading.isOneLine && !above && !reading.title,
    isRule: lead === 'loneOr' && /[-–—=_*~]{2}/.test(source),
  };
  if (isPlain && describesAbove(entry, entries)) {
    reading.notes.push(...noteOf(terms, text));
    return;
  }
  const title = isPlain && titleOver(entry, above);
  if (above && title) {
    above.slots = [];
    reading.notes.push(title);
  }
  reading.isAside ||=
    reading.isOneLine && !!above && isPlain && opensWithLabel(terms);
  const isStray = reading.isAside || (dated && !isDay) || opensWithMeal(terms);
  if (slots.length > 0 || isStructure)
    entries.push({
      ...entry,
      slots: flagAll(
        withProseDoubted(slots, terms, text),
        line.flag ??
          (isStray
            ? 'unclearPlace'
            : reading.inUnsaidOption
              ? 'unclearOptions'
              : null),
      ),
    });

  const hasBegun = entries.length > 0;
  reading.inAdvice =
    hasBegun &&
    slots.length === 0 &&
    (reading.inAdvice || has(terms, 'habit', 'sometimes', 'daily'));
  reading.isAside ||= hasBegun && isPlain && isUnknownTitle(terms);
}

/** Reads the lines under a meal's heading. */
export function readBody(section: Section, size: PortionSize): Body {
  const { heading, lines } = section;
  const foods = lines.filter(line => namesCountedFood(line.terms));
  const reading: Reading = {
    onlyFoods:
      foods.length === 1 &&
      !lines.some(({ terms }) => has(terms, 'same', 'verb', 'not'))
        ? foods[0]
        : undefined,
    entries: [],
    notes: [],
    sameAs: null,
    size,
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
