import { nanoid } from 'nanoid';
import * as v from 'valibot';

import { applyEdit } from '../../core/edits/applyEdit';
import { editTime } from '../../core/edits/stamps';
import { dateIn } from '../../core/helpers/calendar.helper';
import { LIMITS } from '../../core/limits';
import { mergeCopy } from '../../core/rules/copy';
import type { ThemeChoice } from '../../core/schemas/basics.schema';
import {
  type Edit,
  EditSchema,
  type Intent,
  type Refusal,
} from '../../core/schemas/edit.schema';
import { jsonBytes } from '../helpers/size.helper';

import { editQueued, selectClockOffset, selectQueue } from './copy.slice';
import { preferencesChanged } from './preferences.slice';
import type { Thunk } from './root';
import { selectCopy, UNSENT_REVISION } from './selectors';
import { selectUser } from './session.slice';

type Judged = { edit: Edit; refusal: null } | { edit: null; refusal: Refusal };

/** Judges each intent on the copy as those before it would leave it. */
function judge(intents: Intent[]): Thunk<Judged[]> {
  return (_, getState, { device }) => {
    const now = device.now() + selectClockOffset(getState());
    const madeOn = dateIn(device.timeZone(), device.now());
    const queued = selectQueue(getState()).length;
    let copy = selectCopy(getState());

    return intents.map((intent, position) => {
      const at = editTime(copy, intent, now);
      const parsed = v.safeParse(EditSchema, {
        ...intent,
        id: nanoid(),
        at,
        madeOn,
      });
      if (!parsed.success)
        return { edit: null, refusal: { reason: 'invalid' } };

      const edit = parsed.output;
      if (jsonBytes(edit) > LIMITS.requestBytes)
        return { edit: null, refusal: { reason: 'tooLarge' } };
      const { refusal, changes } = applyEdit(copy, edit, {
        now: at,
        today: madeOn,
        revision: UNSENT_REVISION + queued + position,
      });
      copy = mergeCopy(copy, refusal ? {} : changes);
      return refusal ? { edit: null, refusal } : { edit, refusal };
    });
  };
}

/** Whether an edit would be refused, without making it. */
export function previewEdit(intent: Intent): Thunk<Refusal | null> {
  return dispatch => dispatch(judge([intent]))[0]?.refusal ?? null;
}

/** Several edits, each standing or falling alone, for the price of one write and one redraw. */
export function submitEdits(intents: Intent[]): Thunk<(Refusal | null)[]> {
  return (dispatch, getState, { device }) => {
    const judged = dispatch(judge(intents));
    const last = selectQueue(getState()).at(-1)?.sequence ?? 0;
    const first = Math.max(last + 1, device.now());
    const accepted = judged
      .flatMap(({ edit }) => edit ?? [])
      .map((edit, position) => ({ edit, sequence: first + position }));
    if (accepted.length > 0) dispatch(editQueued(...accepted));
    return judged.map(({ refusal }) => refusal);
  };
}

/** The one way to change an account's lists, days or profile. Returns null once it is queued. */
export function submitEdit(intent: Intent): Thunk<Refusal | null> {
  return dispatch => dispatch(submitEdits([intent]))[0] ?? null;
}

export function chooseTheme(theme: ThemeChoice): Thunk {
  return (dispatch, getState) => {
    dispatch(preferencesChanged({ theme }));
    if (selectUser(getState()))
      dispatch(submitEdit({ kind: 'changeProfile', fields: { theme } }));
  };
}
