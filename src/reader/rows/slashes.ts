import { flagAll, groupOf, isMainCourse, type Part } from './row';
import { isCount } from './servings';

function groupIn(part: Part | undefined): string {
  return groupOf(part?.slots[0]) ?? '';
}

/** "1 yumurta / 5 zeytin / 2 dilim ekmek" and "2 ekmek / 3 et" only list foods. */
function onlyList(parts: Part[], across: Part[]): boolean {
  if (
    parts.every(({ slots }) => isMainCourse(slots[0])) &&
    !parts.every(({ phrase }) => isCount(phrase))
  )
    return false;
  const groups = parts.map(groupIn).join();
  return (
    across.length > 1 ||
    // Nuts go with a fruit, and are seldom offered for one.
    groups === 'fruit,fat' ||
    (parts.every(({ phrase }) => isCount(phrase))
      ? /meat|fat/.test(groups)
      : parts.length > 2 &&
        groups.endsWith('meat,fat') &&
        parts.slice(1).every(({ phrase }) => phrase.joiner === 'slash'))
  );
}

/** Reads a line's slashes as "or" or as commas. Where they could be either, the foods are flagged. */
export function withSlashesRead(parts: Part[]): Part[] {
  if (!parts.some(({ phrase }) => phrase.joiner === 'slash')) return parts;
  const crosses = (at: number): boolean =>
    parts[at]?.phrase.joiner === 'slash' &&
    groupIn(parts[at]) !== groupIn(parts[at - 1]);
  const across = parts.filter((_, at) => crosses(at));
  const isList = across.length > 0 && onlyList(parts, across);
  // Each of "1 elma / 1 bardak süt / 2 galeta" would make a snack.
  const areSnacks =
    isList &&
    parts.every(part => /fruit|milk|bread|fat/.test(groupIn(part))) &&
    !parts.every(({ phrase }) => isCount(phrase));
  return parts.map((part, at) => {
    const { phrase, slots } = part;
    const isDoubted = isList
      ? areSnacks
      : crosses(at + 1) && groupIn(parts[at + 1]) !== '';
    return {
      ...part,
      slots: flagAll(slots, isDoubted ? 'unclearOptions' : null),
      phrase:
        phrase.joiner === 'slash'
          ? { ...phrase, joiner: isList ? 'comma' : 'or' }
          : phrase,
    };
  });
}
