import { flagAll, groupOf, type Slot, waysToFill } from '../rows/row';
import { cutBefore, upTo } from '../runs';
import { has, is } from '../words/terms';

import type { Entry } from './body';
import { isLevelWith } from './nesting';
import { doubtedAs, slotsOf } from './rivals';

/** A meal's whole-meal options, and the slots that are in all of them. */
export type Menu = { before: Slot[]; options: Slot[][]; after: Slot[] };

const MOST_IN_AN_OPTION = 8;

function isOr({ lead }: Entry): boolean {
  return lead === 'or' || lead === 'loneOr';
}

/** Joins each line that starts with "veya", or follows a lone one, to the line above it. */
function withRowOptions(entries: Entry[]): Slot[] {
  const lines: Slot[][] = [];
  let offers = false;
  for (const entry of entries) {
    offers = isOr(entry) || (offers && entry.slots.length > 0);
    if (entry.slots.length === 0) {
      offers = entry.lead === 'loneOr';
      continue;
    }
    const above = offers ? lines.pop() : undefined;
    const { slots } = entry;
    offers = false;
    if (!above) lines.push(slots.map(slot => [...slot]));
    else if (
      above.length > MOST_IN_AN_OPTION ||
      slots.length > MOST_IN_AN_OPTION
    )
      lines.push(above, flagAll(slots, 'unclearOptions'));
    else {
      const choice = waysToFill(above);
      for (const way of waysToFill(slots)) choice.push(way);
      lines.push([choice]);
    }
  }
  return lines.flat();
}

/** "--- veya ---" */
function isDrawnAsRule({ line }: Entry): boolean {
  return /[-–—=_*~].*[-–—=_*~]/.test(line?.source ?? '');
}

function isMainCourse(slot: Slot | undefined): boolean {
  return groupOf(slot) === 'meat' || groupOf(slot) === 'vegetable';
}

/** An "or" parts whole menus where both sides are menus, and two foods where it stands between their like. */
function partsMenus(above: Entry[], below: Entry[]): boolean {
  const [first, second] = [above, below].map(block =>
    block.filter(entry => entry.slots.length > 0),
  ) as [Entry[], Entry[]];
  const [before, after] = [
    slotsOf(first.filter((entry, at) => at === 0 || entry.lead !== 'or')),
    slotsOf(second),
  ];
  if (before.length < 2 || after.length < 2)
    return (
      below[0]?.lead === 'loneOr' &&
      before.length > 0 &&
      after.length > 0 &&
      groupOf(before[before.length - 1]) !== groupOf(after[0])
    );
  if (first.length === 1) return second.length === 1;
  const earlier = new Set(slotsOf(first.slice(0, -1)).map(groupOf));
  const repeats = after.filter(slot => earlier.has(groupOf(slot))).length;
  const isAlike =
    groupOf(first[first.length - 1]?.slots[0]) === groupOf(after[0]);
  // "Ya 90 g tavuk", then "ya da 8 kaşık nohut", under a soup.
  const isWithinLine = is(first[first.length - 1]?.line?.terms[0], 'or');
  // Soup, meat, "veya", vegetables, yogurt, bread: the main course has two ways, and the meal goes on.
  const goesOn =
    repeats <= 1 &&
    after.length > before.length &&
    isMainCourse(before[before.length - 1]) &&
    isMainCourse(after[0]) &&
    !isMainCourse(before[0]);
  return below[0]?.lead === 'loneOr'
    ? (!isAlike && !goesOn) || repeats > 1 || isDrawnAsRule(below[0])
    : !isAlike && repeats > 0 && !isWithinLine;
}

/** After several foods, a lone "veya" may offer all that follow it, and not only the next. */
function withRestDoubted(above: Entry[], block: Entry[]): Entry[] {
  if (above.length < 2 || block[0]?.lead !== 'loneOr') return block;
  return block.map((entry, at) =>
    at > 1
      ? { ...entry, slots: flagAll(entry.slots, 'unclearOptions') }
      : entry,
  );
}

/** One food, "veya", one food, "veya", and then several; or a blank line after the last food offered. */
function offersSingleFoods(blocks: Entry[][]): boolean {
  const last = blocks[blocks.length - 1] ?? [];
  return (
    blocks.slice(0, -1).every(block => slotsOf(block).length === 1) &&
    last[0]?.lead === 'loneOr' &&
    last[1]?.slots.length === 1 &&
    last.length > 2 &&
    (blocks.length > 2 ||
      (!!last[2]?.line?.followsGap && !last[1].line?.followsGap))
  );
}

function byOr(entries: Entry[]): Entry[][] {
  const blocks = cutBefore(entries, isOr);
  if (offersSingleFoods(blocks)) return [entries];
  const menus: Entry[][] = [];
  blocks.forEach((block, at) => {
    const above = menus[menus.length - 1];
    if (
      !above ||
      partsMenus(above.slice(-MOST_IN_AN_OPTION), block) ||
      (menus.length > 1 && block[0]?.lead === blocks[at - 1]?.[0]?.lead)
    )
      menus.push([...block]);
    else for (const entry of withRestDoubted(above, block)) above.push(entry);
  });
  return menus;
}

/** "Yanında …" after the last option goes with them all, unless the others have their own. */
function withShared(before: Entry[], blocks: Entry[][]): Menu {
  const last = blocks[blocks.length - 1] ?? [];
  const othersHaveIt = blocks
    .slice(0, -1)
    .some(block => block.some(entry => entry.lead === 'with'));
  const said = othersHaveIt
    ? last.length
    : upTo(last, (entry, at) => at > 0 && entry.lead === 'with').length;
  // Where each option is one line, plain lines under the last are likely to be for them all.
  const isOneLineEach =
    blocks.length > 1 &&
    blocks.every(([first]) => first?.lead === 'option' && first.slots.length) &&
    blocks.slice(0, -1).every(block => block.length === 1) &&
    last[1]?.lead === null;
  const cut = isOneLineEach ? 1 : said;
  const options = [...blocks.slice(0, -1), last.slice(0, cut)]
    .map(withRowOptions)
    .filter(slots => slots.length > 0);
  return {
    before: withRowOptions(before),
    options,
    after: flagAll(
      withRowOptions(last.slice(cut)),
      cut < said ? 'unclearOptions' : null,
    ),
  };
}

/** What "birini seçin" offers is written alike. A line that is set otherwise is eaten besides. */
function endsChoices(block: Entry[], at: number): boolean {
  const [first, entry] = [block[1], block[at]];
  if (entry?.lead === 'with') return true;
  if (
    at < 3 ||
    (block[0]?.isOnHeading && !entry?.line?.followsGap) ||
    !first?.line ||
    !entry?.line ||
    isOr(entry)
  )
    return false;
  return (
    (entry.line.followsGap && !block[2]?.line?.followsGap) ||
    (!!entry.title && !block[2]?.title && has(entry.title.terms, 'colon')) ||
    (entry.lead === 'labelled' &&
      block[2]?.lead !== 'labelled' &&
      first.lead !== 'labelled') ||
    !isLevelWith(entry.line, first.line)
  );
}

/** One line such as "Dışarıda: …", with no word for an option, may add to the foods above it and not replace them. */
function withLoneCaseDoubted(above: Entry[], [entry]: Entry[]): Entry[] {
  return has(entry?.line?.terms ?? [], 'option')
    ? above
    : above.flatMap(other => doubtedAs(other.lead, [other]));
}

/** Sorts a meal's lines into its options. */
export function menuOf(entries: Entry[]): Menu {
  if (entries.every(entry => !entry.lead))
    return { before: [], options: [slotsOf(entries)], after: [] };
  const [common = [], ...labelled] = cutBefore(
    entries,
    entry => entry.lead === 'option',
  );
  // A lone "Alternatif" follows a first option that has no label.
  if (labelled.length > 0)
    return labelled.length > 1
      ? withShared(common, labelled)
      : withShared(
          [],
          [withLoneCaseDoubted(common, labelled.flat()), ...labelled],
        );

  const [fixed = [], ...picks] = cutBefore(
    entries,
    entry => entry.lead === 'pickOne',
  );
  // "Birini seçin" over menus that a "veya" parts.
  if (
    picks.length === 1 &&
    fixed.length === 0 &&
    entries.some(({ lead }) => lead === 'loneOr')
  )
    return withShared(
      [],
      cutBefore(entries.slice(1), ({ lead }) => lead === 'loneOr'),
    );
  if (picks.length > 0) {
    const choices = picks.flatMap(block => {
      const cut = upTo(block, (_, at) => endsChoices(block, at)).length;
      return block.map((entry, at): Entry => ({
        ...entry,
        lead: at > 1 && at < cut ? 'or' : null,
      }));
    });
    return {
      before: withRowOptions([...fixed, ...choices]),
      options: [],
      after: [],
    };
  }

  const menu = withShared([], byOr(entries));
  // After one food, "veya" may offer only the next one, and not all that follow.
  const isDoubtful =
    menu.options[0]?.length === 1 &&
    menu.options.some(slots => slots.length > 1) &&
    entries.some(({ lead }) => lead === 'loneOr');
  return {
    ...menu,
    options: menu.options.map(slots =>
      flagAll(slots, isDoubtful ? 'unclearOptions' : null),
    ),
  };
}
