import { flagAll, groupOf } from '../rows/row';
import { cutBefore, upTo, flatMapped } from '../runs';
import { says } from '../vocabulary/menuCues';

import type { Entry } from './body';
import { repeatsFood } from './doubts';

const REACH = 8;

export function doubtedAs(lead: Entry['lead'], entries: Entry[]): Entry[] {
  return entries.map(entry => ({
    ...entry,
    lead,
    slots: flagAll(entry.slots, 'unclearOptions'),
  }));
}

function isAlike(entry: Entry, other: Entry | undefined): boolean {
  return (
    entry.slots.length === 1 &&
    other?.slots.length === 1 &&
    groupOf(entry.slots[0]) === groupOf(other.slots[0])
  );
}

/** "a) tavuk", "b) balık": single foods of one group. Two numbered ones may be a breakfast's egg and cheese. */
function withListedRivals(entries: Entry[]): Entry[] {
  return cutBefore(
    entries,
    ({ lead }, at) => lead !== entries[at - 1]?.lead,
  ).flatMap(run => {
    const [first, ...others] = run;
    const isEnough =
      (first?.lead === 'lettered' && run.length > 1) ||
      (first?.lead === 'numbered' && run.length > 2);
    return first && isEnough && others.every(other => isAlike(other, first))
      ? [...doubtedAs(null, [first]), ...doubtedAs('or', others)]
      : run;
  });
}

/** "Haftada 2 gün balık" takes turns with the line of its kind above it, or else with a food of its group. */
function withTurns(entries: Entry[]): Entry[] {
  const placed: Entry[] = [];
  entries.forEach((entry, at) => {
    const rival =
      entry.lead === 'someDays' &&
      placed
        .slice(-REACH)
        .filter(other => !other.lead && isAlike(entry, other));
    if (rival && entries[at - 1]?.lead === 'someDays')
      placed.push({ ...entry, lead: 'or' });
    else if (rival && rival[0] && isMainDish(rival[0]) && isMainDish(entry))
      placed.splice(
        placed.lastIndexOf(rival[0]) + 1,
        0,
        ...doubtedAs('or', [entry]),
      );
    else placed.push(entry);
  });
  return placed;
}

/** An egg "twice a week" comes with the cheese, but nobody has fish as well as chicken. */
function isMainDish({ slots }: Entry): boolean {
  const row = slots[0]?.[0]?.[0]?.[0];
  return row?.group === 'meat' && row.count > 2;
}

/** What stands under "Alternatifler" replaces the foods above it: all of them, if it is a menu itself. */
function withOthersOffered(entries: Entry[]): Entry[] {
  const above = upTo(entries, ({ lead }) => lead === 'pickOne');
  const [title, ...below] = entries.slice(above.length);
  if (!title?.line || above.length === 0 || !says(title.line.text, 'others'))
    return entries;
  const lead = below.some(({ slots }) => slots.length > 1) ? 'option' : 'or';
  const opening = lead === 'option' ? [{ ...title, lead } as const] : [];
  return [...opening, ...above, ...doubtedAs(lead, below)];
}

/** Blocks that a rule or title parts, and that give the same food again, are menus of their own. */
function withBlocksOffered(entries: Entry[]): Entry[] {
  const blocks = cutBefore(
    entries,
    ({ title, line }, at) =>
      (at > 0 && (title ?? line)?.followsGap === true) || isRule(title),
  );
  const areMenus =
    blocks.length > 1 &&
    entries.every(({ lead }) => !lead) &&
    blocks.every(block => block.length > 1 && !repeatsFood(slotsOf(block))) &&
    repeatsFood(slotsOf(entries));
  return areMenus
    ? blocks.flatMap(block => [
        ...doubtedAs('option', block.slice(0, 1)),
        ...doubtedAs(null, block.slice(1)),
      ])
    : entries;
}

function isRule(line: Entry['title']): boolean {
  return /^\s*[-–—=_*~]{3,}\s*$/.test(line?.source ?? '');
}

export function slotsOf(entries: Entry[]): Entry['slots'] {
  return flatMapped(entries, entry => entry.slots);
}

/** Marks the lines that compete for one place in a meal. */
export function withRivals(entries: Entry[]): Entry[] {
  return withTurns(
    withListedRivals(withOthersOffered(withBlocksOffered(entries))),
  );
}
