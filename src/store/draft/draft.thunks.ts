import { shiftDate } from '../../../core/helpers/calendar.helper';
import type { Language } from '../../../core/schemas/basics.schema';
import type { Refusal } from '../../../core/schemas/edit.schema';
import type { Draft } from '../../types/draft.type';
import { selectToday } from '../clock.slice';
import { submitEdit, submitEdits } from '../edit.thunks';
import type { Thunk } from '../root';
import { selectActiveList, selectDay } from '../selectors';

import { replan, withIdsFor } from './copies';
import { withDefaults } from './defaults';
import {
  draftChanged,
  draftClosed,
  offerTaken,
  selectDraft,
  selectOffer,
} from './draft.slice';
import { draftOf } from './open';
import { firstProblem, type Problem, sizeProblem } from './problems';
import { intentOf } from './toList';
import { undoDeletion } from './undo';

export type Change = (draft: Draft) => Draft;

/** Makes the waiting offer the draft, in place of any other. */
export function takeOffer(language: Language, unnamedMeal: string): Thunk {
  return (dispatch, getState) => {
    const offer = selectOffer(getState());
    if (!offer) return;
    const draft = draftOf(offer, language);
    const active = selectActiveList(getState());
    dispatch(
      offerTaken(
        offer.kind === 'reading'
          ? withDefaults(draft, active, unnamedMeal)
          : draft,
      ),
    );
  };
}

export function changeDraft(change: Change): Thunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (draft) dispatch(draftChanged({ ...change(draft), touched: true }));
  };
}

/** Adds to the draft, or returns the limit that the addition would pass. */
export function growDraft(change: Change): Thunk<Problem | null> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState());
    if (!draft) return null;
    const grown = change(draft);
    const problem = sizeProblem(grown);
    if (!problem) dispatch(changeDraft(() => grown));
    return problem;
  };
}

/** Deletes from the draft, and returns the change that takes the deletion back. */
export function shrinkDraft(change: Change): Thunk<Change> {
  return (dispatch, getState) => {
    const before = selectDraft(getState());
    dispatch(changeDraft(change));
    const after = selectDraft(getState());
    return now =>
      before && after?.id === now.id ? undoDeletion(now, before, after) : now;
  };
}

/** The draft is closed only once its edit is queued. */
export function saveDraft({
  asNew,
}: {
  asNew: boolean;
}): Thunk<Refusal | null> {
  return (dispatch, getState) => {
    const edited = selectDraft(getState());
    if (!edited) return null;
    // The screen can be a keystroke behind, and an invalid row must never be dropped by a save.
    if (firstProblem(edited)) return { reason: 'invalid' };
    const today = selectToday(getState());
    const draft = withIdsFor(edited, today);
    const intent = intentOf(
      asNew ? { ...draft, base: null } : draft,
      selectActiveList(getState()),
    );
    const refusal = intent && dispatch(submitEdit(intent));
    if (refusal) return refusal;

    const tomorrow = selectDay(getState(), shiftDate(today, 1));
    if (tomorrow) dispatch(submitEdits(replan(draft, tomorrow)));
    dispatch(draftClosed());
    return null;
  };
}
