import { fold } from '../helpers/text.helper';
import { SHARE_CODE_LENGTH } from '../limits';

/** No two of these are mistaken for each other, as 0 and O, 1 and I, or 5 and S are. */
export const CODE_ALPHABET = '23456789ACDEFHJKMNPRTUWXY';

const HALF = `[${CODE_ALPHABET}]{${SHARE_CODE_LENGTH / 2}}`;
const CODE_IN_MESSAGE = new RegExp(`\\b${HALF}[ -]?${HALF}\\b`, 'g');

/**
 * A code as people give it: in any case, with spaces or a dash, or pasted with
 * the whole message that brought it. Wrong letters stay, so that they can be seen.
 */
export function cleanCode(typed: string): string {
  const code = typed.match(CODE_IN_MESSAGE)?.pop() ?? typed;
  return fold(code)
    .replace(/[^a-z\d]/g, '')
    .toUpperCase();
}
