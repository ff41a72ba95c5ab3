import { boundsOf, runsOf } from './geometry';
import { opensSection } from './labels';
import { inRows, type Phrase } from './phrases';

/** What stands under one heading, in the left column or the right. */
export type Card = { phrases: Phrase[]; side: number; top: number };

/** In text heights: headings this near in height stand side by side. */
const LEVEL = 1.2;

/** The meals of two columns, in the order that they have if they run across the page. */
export function cardsAcross(sides: Phrase[][], textHeight: number): Card[] {
  const place = ({ top, side }: Card): number =>
    top + side * LEVEL * textHeight;
  return sides
    .flatMap((column, side) =>
      runsOf(inRows(column), row => !row.some(opensSection)).map(rows => ({
        phrases: rows.flat(),
        side,
        top: boundsOf(rows.flat()).top,
      })),
    )
    .sort((a, b) => place(a) - place(b));
}

/** In running columns, headings stay level only where the meals happen to be as long as each other. */
export function areSetInRows(cards: Card[], textHeight: number): boolean {
  const pairs = cards.flatMap((right, at) =>
    right.side === 1 ? [{ left: cards[at - 1], right }] : [],
  );
  return (
    pairs.every(
      ({ left, right }) =>
        left?.side === 0 &&
        Math.abs(left.top - right.top) < (LEVEL / 2) * textHeight,
    ) &&
    pairs
      .slice(0, -1)
      .some(
        ({ left, right }) =>
          inRows(left?.phrases ?? []).length !== inRows(right.phrases).length,
      )
  );
}
