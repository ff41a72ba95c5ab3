import type { Unit } from '../vocabulary/units';
import type { Term } from '../words/terms';

/** What is left of "tatlı kaşığı" or "çay bardağı" after a typo would read as the larger spoon or glass. */
export function unitAfter({ text }: Term, unit: Unit | null): Unit | null {
  if (unit === 'tablespoon' && /^t[at]|^at/.test(text)) return 'dessertSpoon';
  if (unit === 'glass' && /^[cg](a$|.?[yv])|^ac?y$/.test(text))
    return 'teaGlass';
  return unit;
}

/** Nobody measures "3/4 kaşık" or "2,3 dilim": these are ranges, hastily typed. */
export function mayBeRange({ text }: Term, unit: Unit | null): boolean {
  return (
    /^[2-8][/,.]\d$/.test(text) &&
    Number(text[2]) === Number(text[0]) + 1 &&
    (unit === null ||
      unit === 'piece' ||
      unit === 'slice' ||
      unit === 'tablespoon')
  );
}
