import { fold } from '../../../core/helpers/text.helper';
import { knownStems } from '../words/lexicon';

const LOOSE = /^[çğıöşüÇĞİÖŞÜ]{1,3}(?!\p{L})/u;
/** No Turkish word or abbreviation is one of these alone, between two others. */
const SURELY_LOOSE = /\p{L} [ğşĞŞİ](?= \p{L}|$)/u;

const MOST_PIECES = 7;

function isWord(pieces: string[]): boolean {
  const [word = ''] = /\p{L}+/u.exec(pieces.join('')) ?? [];
  return word.length > 2 && knownStems(fold(word)).length > 0;
}

/** How many pieces, from the first, make a word that the vocabulary has. */
function lengthOfWord(pieces: string[]): number {
  const isLoose = pieces.map(piece => LOOSE.test(piece));
  const end = pieces.findIndex(
    (piece, at) =>
      at > 0 &&
      !(
        (isLoose[at] || isLoose[at - 1]) &&
        /^\p{L}/u.test(piece) &&
        /\p{L}$/u.test(pieces[at - 1] ?? '')
      ),
  );
  for (let length = end < 0 ? pieces.length : end; length > 1; length--)
    if (isWord(pieces.slice(0, length))) return length;
  return 1;
}

function closedUp(text: string): string {
  const pieces = text.split(' ');
  const words: string[] = [];
  for (let at = 0; at < pieces.length;) {
    const length = lengthOfWord(pieces.slice(at, at + MOST_PIECES));
    words.push(
      pieces.slice(at, at + length).join('') + '\u200b'.repeat(length - 1),
    );
    at += length;
  }
  return words.join(' ');
}

/** A PDF that takes Turkish letters from another font puts spaces around them: "yemek ka ş ı ğ ı". */
export function withLettersClosedUp(texts: string[]): string[] {
  return texts.filter(text => SURELY_LOOSE.test(text)).length > 1
    ? texts.map(closedUp)
    : texts;
}
