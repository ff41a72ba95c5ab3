import { listsFood } from '../counts/amounts';
import type { Line } from '../lines/line';
import type { Section } from '../outline/heading';

const TICKED = /^\s{0,12}(?:- )?(?:[☑☒]|[[(][x✓✔][\])])/i;
const EMPTY = /^\s{0,12}(?:- )?(?:[☐□]|[[(] {1,2}[\])])/;

/** On a printed form, the dietitian ticks what applies, so several meals have both kinds of box. Its empty ones are remarks. */
export function boxReaderOf(sections: Section[]): (line: Line) => Line {
  const mixed = sections.filter(({ lines }) =>
    [TICKED, EMPTY].every(box =>
      lines.some(({ source, terms }) => box.test(source) && listsFood(terms)),
    ),
  );
  return line =>
    mixed.length > 1 && EMPTY.test(line.source)
      ? { ...line, isRemark: true }
      : line;
}
