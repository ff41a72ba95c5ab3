import type { Box } from '../../types/recognition.type';

import { centreX, centreY } from './geometry';
import { inRows, type Phrase } from './phrases';

/** A phrase, with the edges of its cell. */
export type Place = Box & { phrase: Phrase };

/** For each phrase in a cell that is merged over several days, its place under each of them. */
export function sharedByDays(
  places: Place[],
  dayNames: Place[],
): Map<Place, Place[]> {
  const matesOf = (place: Place, among: Place[]): Place[] =>
    among.filter(({ top, left }) => top === place.top && left === place.left);
  const days = dayNames.filter(day => matesOf(day, dayNames)[0] === day);

  const shared = new Map<Place, Place[]>();
  for (const place of places) {
    const above = days.filter(
      day =>
        centreY(day) < place.top &&
        place.left < centreX(day) &&
        centreX(day) < place.right,
    );
    const across = above
      .filter(day => above.every(other => other.top < centreY(day)))
      .map(({ left }) => ({ ...place, left }));
    const down = days
      .filter(
        day =>
          centreX(day) < place.left &&
          place.top < centreY(day) &&
          centreY(day) < place.bottom,
      )
      .filter((day, _, beside) =>
        beside.every(other => other.left < centreX(day)),
      )
      .map(({ top }) => ({ ...place, top }));
    const copies = across.length > 1 ? across : down;
    // In a photo, a rule or two may only be hidden by glare.
    const isSure =
      place.phrase.words.every(({ confidence }) => confidence === null) ||
      copies.length > 3;
    const isOneText = (): boolean =>
      inRows(matesOf(place, places).map(({ phrase }) => phrase)).every(
        row => row.length === 1,
      );
    if (copies.length > 1 && isSure && isOneText()) shared.set(place, copies);
  }
  return shared;
}
