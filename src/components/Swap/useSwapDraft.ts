import { useCallback, useState } from 'react';

import { isEvenSwap } from '../../../core/edits/swap';
import type { Food } from '../../../core/foods/foods';
import { withFood } from '../../../core/foods/split';
import { swappedParts } from '../../../core/rules/row';
import type { RowRecord, SwapPart } from '../../../core/schemas/day.schema';

export const SWAP_MODES = ['one', 'split'] as const;
type Mode = (typeof SWAP_MODES)[number];

export type SwapDraft = {
  mode: Mode;
  parts: SwapPart[];
  /** The parts add up, and a split has two or more. */
  isComplete: boolean;
  setMode: (mode: Mode) => void;
  setParts: (parts: SwapPart[]) => void;
  choose: (food: Food) => void;
};

/** The swap being put together. Each mode keeps its own parts, so a look at the other loses nothing. */
export function useSwapDraft(record: RowRecord): SwapDraft {
  const [draft, setDraft] = useState(
    (): Record<Mode, SwapPart[]> & { mode: Mode } => {
      const parts = swappedParts(record) ?? [];
      return parts.length > 1
        ? { mode: 'split', one: [], split: parts }
        : { mode: 'one', one: parts, split: [] };
    },
  );
  const { mode } = draft;
  const parts = draft[mode];
  const { count } = record;

  const choose = useCallback(
    ({ id }: Food) =>
      setDraft(last =>
        last.mode === 'one'
          ? { ...last, one: [{ foodId: id, count }] }
          : { ...last, split: withFood(last.split, id, count) },
      ),
    [count],
  );

  return {
    mode,
    parts,
    isComplete:
      isEvenSwap(record, parts) && (mode === 'one' || parts.length > 1),
    setMode: next =>
      setDraft({
        ...draft,
        mode: next,
        split: draft.split.length > 0 ? draft.split : draft.one,
      }),
    setParts: next => setDraft({ ...draft, [mode]: next }),
    choose,
  };
}
