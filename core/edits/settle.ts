import { dateIn, shiftDate } from '../helpers/calendar.helper';
import { KEPT_DAYS } from '../limits';
import { EMPTY_COPY, mergeCopy, nextRevision } from '../rules/copy';
import type { Copy, Profile } from '../schemas/copy.schema';
import type { Edit, EditReply, Refusal, Verdict } from '../schemas/edit.schema';

import { applyEdit } from './applyEdit';
import { type Moment, type Outcome, refuse } from './outcome';

export type Account = {
  /**
   * Enough of the account for the edits. A day's edit reads its day, the
   * version in force on it, and the lists its rows name if that version is
   * another list's. A list's edit reads every list and version.
   */
  copy: Copy & { profile: Profile };
  revision: number;
  /** The first verdict on each of these edits that has arrived before. */
  receipts: ReadonlyMap<string, Refusal | null>;
};

export type Settlement = {
  reply: EditReply;
  /** What a backend must store, all or nothing, before it sends the reply. */
  written: Copy;
  newReceipts: Verdict[];
  revision: number;
};

/** What an edit is about, so that a replayed or refused one still brings its device up to date. */
function subjectOf(copy: Copy, edit: Edit): Partial<Copy> {
  if ('date' in edit)
    return { days: copy.days.filter(day => day.date === edit.date) };
  return edit.kind === 'changeProfile'
    ? { profile: copy.profile }
    : { lists: copy.lists, versions: copy.versions };
}

/** A day is the device's own date even when that is wrong, within what the purge will reach. */
const MOST_DAYS_AHEAD = 366;

function isKept(date: string, today: string): boolean {
  return (
    date === today ||
    (date > shiftDate(today, -KEPT_DAYS) &&
      date <= shiftDate(today, MOST_DAYS_AHEAD))
  );
}

/** Holds an edit to the server's clock, since the device's can be months wrong. */
function applyOnArrival(
  copy: Copy,
  edit: Edit,
  moment: Moment,
  timeZone: string,
): Outcome {
  // The revision serves as the server's clock here: unlike a process's own, it never runs back.
  const at = Math.min(edit.at, moment.revision);
  if ('date' in edit) {
    return isKept(edit.date, moment.today)
      ? applyEdit(copy, { ...edit, at }, moment)
      : refuse('dayClosed');
  }
  // A date that is behind must not rewrite History.
  const dated = dateIn(timeZone, at);
  const stands =
    edit.madeOn >= shiftDate(dated, -1) &&
    edit.madeOn <= shiftDate(dated, MOST_DAYS_AHEAD);
  const madeOn = stands ? edit.madeOn : dated;
  return applyEdit(copy, { ...edit, at, madeOn }, moment);
}

/** A backend's whole judgement of one owner's edits, in their order. */
export function settleEdits(
  account: Account,
  edits: Edit[],
  now: number,
): Settlement {
  const { timeZone } = account.copy.profile;
  const today = dateIn(timeZone, now);
  const receipts = new Map(account.receipts);
  const verdicts: Verdict[] = [];
  const newReceipts: Verdict[] = [];
  let { revision } = account;
  let copy: Copy = account.copy;
  let written = EMPTY_COPY;
  let subjects = EMPTY_COPY;

  for (const edit of edits) {
    const isReplay = receipts.has(edit.id);
    if (!isReplay) {
      revision = nextRevision(revision, now);
      const moment = { now, today, revision };
      const { refusal, changes } = applyOnArrival(copy, edit, moment, timeZone);
      copy = mergeCopy(copy, changes);
      written = mergeCopy(written, changes);
      receipts.set(edit.id, refusal);
      newReceipts.push({ editId: edit.id, refusal });
    }
    const refusal = receipts.get(edit.id) ?? null;
    if (isReplay || refusal)
      subjects = mergeCopy(subjects, subjectOf(copy, edit));
    verdicts.push({ editId: edit.id, refusal });
  }

  return {
    reply: { verdicts, changes: mergeCopy(written, subjects), now },
    written,
    newReceipts,
    revision,
  };
}
