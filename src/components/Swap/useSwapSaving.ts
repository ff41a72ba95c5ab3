import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { factsOf, swappedParts } from '../../../core/rules/row';
import type {
  RowFacts,
  RowRecord,
  SwapPart,
} from '../../../core/schemas/day.schema';
import type { Intent, Refusal } from '../../../core/schemas/edit.schema';
import { useMessages } from '../../context/messages';
import { useAppDispatch } from '../../hooks/useStore';
import { previewEdit, submitEdit } from '../../store/edit.thunks';
import type { Thunk } from '../../store/root';
import { selectDay } from '../../store/selectors';

import type { SwapDraft } from './useSwapDraft';

export type SwapProblem = 'starred' | 'dayClosed' | 'changed';

function problemOf(refusal: Refusal | null): SwapProblem | null {
  if (!refusal) return null;
  const { reason } = refusal;
  return reason === 'starred' || reason === 'dayClosed' ? reason : 'changed';
}

// The toast outlives the sheet, so the swap is looked up when Undo is pressed.
function undoSwap(date: string, row: RowFacts): Thunk<Refusal | null> {
  return (dispatch, getState) => {
    const held = selectDay(getState(), date)?.rows.find(
      ({ itemId }) => itemId === row.itemId,
    );
    return held?.swap && swappedParts(held)
      ? dispatch(
          submitEdit({ kind: 'undoSwap', date, row, swapId: held.swap.id }),
        )
      : null;
  };
}

type SwapSaving = {
  /** Why the draft cannot be saved, known as soon as it is complete. */
  problem: SwapProblem | null;
  /** True if saved; `news` is then shown, with Undo. */
  save: (news: string) => boolean;
};

export function useSwapSaving(
  date: string,
  record: RowRecord,
  { parts, isComplete }: SwapDraft,
): SwapSaving {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { toast } = useMessages();
  // Another device, or midnight, can change the answer between the preview and Save.
  const [late, setLate] = useState<{
    parts: SwapPart[];
    problem: SwapProblem;
  }>();

  const intent = useMemo(
    () =>
      ({ kind: 'swap', date, row: factsOf(record), parts }) satisfies Intent,
    [date, record, parts],
  );
  const foreseen = useMemo(
    () => (isComplete ? problemOf(dispatch(previewEdit(intent))) : null),
    [dispatch, intent, isComplete],
  );

  function undo(): void {
    const problem = problemOf(dispatch(undoSwap(date, intent.row)));
    toast({
      text: problem ? t(`swap.notUndone.${problem}`) : t('swap.undone'),
    });
  }

  function save(news: string): boolean {
    const problem = problemOf(dispatch(submitEdit(intent)));
    if (problem) setLate({ parts, problem });
    else
      toast({ text: news, action: { label: t('common.undo'), onPress: undo } });
    return !problem;
  }

  return { problem: late?.parts === parts ? late.problem : foreseen, save };
}
