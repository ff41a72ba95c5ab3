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
import { whyRefused } from '../../helpers/refusal.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../hooks/useStore';
import { previewEdit, submitEdit } from '../../store/edit.thunks';
import type { Thunk } from '../../store/root';
import { selectDay } from '../../store/selectors';

import type { SwapDraft } from './useSwapDraft';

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
  refusal: Refusal | null;
  /** True if saved; `news` is then shown, with Undo. */
  save: (news: string) => boolean;
};

export function useSwapSaving(
  date: string,
  record: RowRecord,
  { parts, isComplete }: SwapDraft,
): SwapSaving {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { toast } = useMessages();
  // Another device, or midnight, can change the answer between the preview and Save.
  const [late, setLate] = useState<{
    parts: SwapPart[];
    refusal: Refusal;
  }>();

  const intent = useMemo(
    () =>
      ({ kind: 'swap', date, row: factsOf(record), parts }) satisfies Intent,
    [date, record, parts],
  );
  const foreseen = useMemo(
    () => (isComplete ? dispatch(previewEdit(intent)) : null),
    [dispatch, intent, isComplete],
  );

  function undo(): void {
    const refusal = dispatch(undoSwap(date, intent.row));
    toast({
      text: refusal
        ? t('swap.notUndone', { why: whyRefused(refusal, t, language) })
        : t('swap.undone'),
    });
  }

  function save(news: string): boolean {
    const refusal = dispatch(submitEdit(intent));
    if (refusal) setLate({ parts, refusal });
    else
      toast({ text: news, action: { label: t('common.undo'), onPress: undo } });
    return !refusal;
  }

  return { refusal: late?.parts === parts ? late.refusal : foreseen, save };
}
