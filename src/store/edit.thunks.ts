import { nanoid } from 'nanoid';
import * as v from 'valibot';

import { applyEdit } from '../../core/edits/applyEdit';
import { editTime } from '../../core/edits/stamps';
import { dateIn } from '../../core/helpers/calendar.helper';
import { LIMITS } from '../../core/limits';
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

type Judged = { edit: Edit; refusal: null } | { refusal: Refusal };

function judge(intent: Intent): Thunk<Judged> {
  return (_, getState, { device }) => {
    const copy = selectCopy(getState());
    const at = editTime(
      copy,
      intent,
      device.now() + selectClockOffset(getState()),
    );
    const madeOn = dateIn(device.timeZone(), device.now());
    const parsed = v.safeParse(EditSchema, {
      ...intent,
      id: nanoid(),
      at,
      madeOn,
    });
    if (!parsed.success) return { refusal: { reason: 'invalid' } };

    const edit = parsed.output;
    if (jsonBytes(edit) > LIMITS.requestBytes)
      return { refusal: { reason: 'tooLarge' } };
    const { refusal } = applyEdit(copy, edit, {
      now: at,
      today: madeOn,
      revision: UNSENT_REVISION,
    });
    return refusal ? { refusal } : { edit, refusal };
  };
}

/** Whether an edit would be refused, without making it. */
export function previewEdit(intent: Intent): Thunk<Refusal | null> {
  return dispatch => dispatch(judge(intent)).refusal;
}

/** The one way to change an account's lists, days or profile. Returns null once it is queued. */
export function submitEdit(intent: Intent): Thunk<Refusal | null> {
  return (dispatch, getState, { device }) => {
    const judged = dispatch(judge(intent));
    if (judged.refusal) return judged.refusal;

    const last = selectQueue(getState()).at(-1)?.sequence ?? 0;
    dispatch(
      editQueued({
        edit: judged.edit,
        sequence: Math.max(last + 1, device.now()),
      }),
    );
    return null;
  };
}

export function chooseTheme(theme: ThemeChoice): Thunk {
  return (dispatch, getState) => {
    dispatch(preferencesChanged({ theme }));
    if (selectUser(getState()))
      dispatch(submitEdit({ kind: 'changeProfile', fields: { theme } }));
  };
}
