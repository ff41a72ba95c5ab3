import { useCallback, useState } from 'react';

import { shiftDate } from '../../core/helpers/calendar.helper';

const DISTANCES = { yesterday: -1, today: 0, tomorrow: 1 };
export type NearDay = keyof typeof DISTANCES;

export function dateOf(day: NearDay, today: string): string {
  return shiftDate(today, DISTANCES[day]);
}

type ShownDay = { day: NearDay; date: string; show: (day: NearDay) => void };

/** The day chosen on the strip. A new date brings it back to today. */
export function useShownDay(today: string): ShownDay {
  const [chosen, setChosen] = useState<{ day: NearDay; on: string }>();
  const day = chosen?.on === today ? chosen.day : 'today';
  const show = useCallback(
    (next: NearDay) => setChosen({ day: next, on: today }),
    [today],
  );
  return { day, date: dateOf(day, today), show };
}
