import type { Word } from '../../types/recognition.type';

import { opensSection, placeInDay } from './labels';
import { textOf } from './phrases';
import { isDoubtful, type Line } from './sourceLine';

/** To five minutes. */
export const ROUND_TIME =
  /(?<![\d.,])([01]\d|2[0-3]|[5-9])[:.]([0-5][05])(?!\d)/;
/** Under this, not even most readings agreed on it. */
const LIKELY = 0.5;
/** In minutes, between one meal and the next. */
const [SHORTEST_GAP, LONGEST_GAP] = [90, 390];

/** How often the meals on these lines go back in the day, by name or by the clock. */
export function stepsBack(lines: Line[]): number {
  const places = lines.flatMap(line => {
    const words = line.flat();
    const place = placeInDay({ words });
    // "Öğle-2" follows "Öğle-1".
    const option = /[\p{L} -](\d)$/u.exec(textOf({ words }))?.[1] ?? 0;
    return place === null ? [] : place + Number(option) / 10;
  });
  return [places, timesOn(lines).map(minutesOf)].flatMap(order =>
    order.filter((place, at) => place <= (order[at - 1] ?? -1)),
  ).length;
}

/** A doubted time is left out of its meal, unless it is round and the meals around it bear it out. */
export function withTimesBorneOut(lines: Line[]): Line[] {
  const times = timesOn(lines);
  const minutes = times.map(minutesOf);
  const borneOut = times.filter((word, at) => {
    const gaps = [at, at + 1].flatMap(later => {
      const [from, to] = [minutes[later - 1], minutes[later]];
      return from === undefined || to === undefined ? [] : [to - from];
    });
    return (
      isDoubtful(word) &&
      (word.confidence ?? 1) >= LIKELY &&
      gaps.length > 0 &&
      gaps.every(gap => gap >= SHORTEST_GAP && gap <= LONGEST_GAP)
    );
  });
  return lines.map(line =>
    line.map(cell =>
      cell.map(word =>
        borneOut.includes(word) ? { ...word, confidence: 1 } : word,
      ),
    ),
  );
}

function timesOn(lines: Line[]): Word[] {
  return lines
    .map(line => line.flat())
    .filter(words => opensSection({ words }))
    .flatMap(
      words =>
        words.find(
          ({ text }) => ROUND_TIME.exec(text)?.index === text.search(/\d/),
        ) ?? [],
    );
}

function minutesOf({ text }: Word): number {
  const [, hours, minutes] = ROUND_TIME.exec(text) ?? [];
  return 60 * Number(hours) + Number(minutes);
}
