import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { keptDates } from '../../../core/rules/copy';
import { isRecorded } from '../../../core/rules/menu';
import type { PastDay } from '../../export/visit';
import { useAppSelector } from '../../hooks/useStore';
import { selectDay, selectMenu } from '../../store/selectors';

/** History's days, newest first, each by the plan of its own date. */
export function usePastDays(today: string): PastDay[] {
  const dates = useMemo(() => keptDates(today), [today]);
  return useAppSelector(
    state =>
      dates.map(date => ({
        date,
        menu: selectMenu(state, date),
        recorded: isRecorded(selectDay(state, date)),
      })),
    (last, next) => last.every((day, index) => shallowEqual(day, next[index])),
  );
}
