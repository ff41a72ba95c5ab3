import { isName, kindOf, knownStems, startsWord } from './lexicon';
import type { Token } from './tokens';

type Mended = { token: Token; pieces: number };

const MOST_PIECES = 6;
const SHORTEST_WORD = 3;

/** A gap stands for nothing, or for a letter that the font lacked. */
const LOST_LETTERS = ['', 'g', 's'];

/** Whether a token makes no sense by itself. A lone "ğ" or "ç" only folds to an abbreviation. */
function isFragment({ text, start }: Token, line: string): boolean {
  return !isName(text) || (text.length === 1 && line.charAt(start) > 'z');
}

/** More than an ending must have been added: "süt e" is no word. */
function isWholeWord(joined: string, soFar: string): boolean {
  return knownStems(joined).some(
    ({ word }) =>
      word.length > soFar.length + 1 || (word === joined && !isName(soFar)),
  );
}

/** The longest word that the tokens from `at` spell together, and how many they are. */
function wordFrom(tokens: Token[], at: number, line: string): Mended | null {
  const first = tokens[at] as Token;
  let found: Mended | null = null;
  let starts = [first.text];
  for (let pieces = 2; pieces <= MOST_PIECES && starts.length > 0; pieces++) {
    const piece = tokens[at + pieces - 1];
    if (piece?.kind !== 'word') break;
    const hasLoneLetter = first.text.length === 1 || piece.text.length === 1;
    const longer: string[] = [];
    for (const soFar of starts)
      for (const lost of LOST_LETTERS) {
        if (lost && !startsWord(soFar + lost)) continue;
        // "Ara I" is not "arası".
        if (lost === 's' && isName(soFar)) continue;
        const text = soFar + lost + piece.text;
        if (startsWord(text)) longer.push(text);
        const isLong =
          text.length > SHORTEST_WORD ||
          (text.length === SHORTEST_WORD &&
            hasLoneLetter &&
            !lost &&
            /[çğşÇĞŞ]/.test(line.slice(first.start, piece.end)));
        if (isLong && isWholeWord(text, soFar))
          found = { token: { ...first, text, end: piece.end }, pieces };
      }
    starts = longer;
  }
  return found;
}

/** The outline joins a spaced-out heading itself, since it must also mend the name that is shown. */
function isHeading({ token, pieces }: Mended): boolean {
  return pieces > 2 && kindOf(knownStems(token.text)) === 'meal';
}

/** Joins words that recognition or a PDF's font broke up: "yu murta", "ka ş ı ğ ı", "yo urt". */
export function mendBreaks(tokens: Token[], line: string): Token[] {
  const mended: Token[] = [];
  for (let at = 0; at < tokens.length;) {
    const token = tokens[at] as Token;
    const next = tokens[at + 1];
    const mayGoOn =
      token.kind === 'word' &&
      next?.kind === 'word' &&
      (isFragment(token, line) || isFragment(next, line)) &&
      startsWord(token.text) &&
      // In "l orta", the letter is a misread 1.
      !(
        token.text === 'l' &&
        /unit|size/.test(kindOf(knownStems(next.text)) ?? '')
      );
    const whole = mayGoOn ? wordFrom(tokens, at, line) : null;
    if (whole && isHeading(whole))
      mended.push(...tokens.slice(at, at + whole.pieces));
    else mended.push(whole?.token ?? token);
    at += whole?.pieces ?? 1;
  }
  return mended;
}
