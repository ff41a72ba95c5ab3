import { createContext, useContext } from 'react';

import type { RowRecord } from '../../core/schemas/day.schema';
import type { Refusal } from '../../core/schemas/edit.schema';
import type { Plate } from '../helpers/plates.helper';

/** What the last tap could not do, and the id of the plate or meal that was tapped. */
export type Blocked = {
  at: string;
  refused: { plate: Plate; refusal: Refusal }[];
};

export type DayActions = {
  /** False for tomorrow, which can be planned but not eaten. */
  canTick: boolean;
  /** Each plate is an edit of its own, so one that is refused holds no other back. */
  setEaten: (at: string, plates: Plate[], eaten: boolean) => void;
  pick: (choiceId: string, option: number, name: string) => void;
  swap: (record: RowRecord) => void;
  undo: (plate: Plate, record: RowRecord) => void;
};

export const DayActionsContext = createContext<DayActions | null>(null);

/** Null where the day is read-only. */
export function useDayActions(): DayActions | null {
  return useContext(DayActionsContext);
}
