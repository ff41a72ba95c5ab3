import type { Copy } from '../schemas/copy.schema';
import type { Edit } from '../schemas/edit.schema';

import { applyRestoreList, applySaveList } from './activateList';
import { applyChangeList } from './changeList';
import { applyChangeProfile } from './changeProfile';
import { isOpenFor } from './openDay';
import { type Moment, type Outcome, refuse } from './outcome';
import { applyPick } from './pick';
import { applySwap, applyUndoSwap } from './swap';
import { applyTick } from './tick';

/** The one judge of an edit: the device asks it before queueing, and the server on arrival. */
export function applyEdit(copy: Copy, edit: Edit, moment: Moment): Outcome {
  if ('date' in edit && !isOpenFor(edit.kind, edit.date, edit.madeOn))
    return refuse('dayClosed');

  switch (edit.kind) {
    case 'tick':
      return applyTick(copy, edit, moment);
    case 'pick':
      return applyPick(copy, edit, moment);
    case 'swap':
      return applySwap(copy, edit, moment);
    case 'undoSwap':
      return applyUndoSwap(copy, edit, moment);
    case 'saveList':
      return applySaveList(copy, edit, moment);
    case 'changeList':
      return applyChangeList(copy, edit, moment);
    case 'restoreList':
      return applyRestoreList(copy, edit, moment);
    case 'changeProfile':
      return applyChangeProfile(copy, edit, moment);
  }
}
