import { millisecondsInDay } from 'date-fns/constants';

import { shiftDate } from '../helpers/calendar.helper';
import { KEPT_DAYS } from '../limits';
import type { Copy, StoredDay, StoredList } from '../schemas/copy.schema';

export const EMPTY_COPY: Copy = {
  profile: null,
  lists: [],
  versions: [],
  days: [],
};

/**
 * Revisions follow the server's clock, so they keep rising even after the
 * database is restored from a backup.
 */
export function nextRevision(last: number, now: number): number {
  return Math.max(last + 1, now);
}

function newer<T extends { revision: number }>(
  held: T | null | undefined,
  sent: T,
): T {
  return held && held.revision >= sent.revision ? held : sent;
}

function mergeBy<T extends { revision: number }>(
  keyOf: (document: T) => string,
  held: T[],
  sent: T[] = [],
): T[] {
  const byKey = new Map(held.map(document => [keyOf(document), document]));
  sent.forEach(document =>
    byKey.set(keyOf(document), newer(byKey.get(keyOf(document)), document)),
  );
  const merged = [...byKey.values()];
  // The same array when nothing changed, so that screens have nothing to redraw.
  return merged.every((document, index) => document === held[index])
    ? held
    : merged;
}

/** Keeps the highest revision of each document. */
export function mergeCopy(held: Copy, sent: Partial<Copy>): Copy {
  return {
    profile: sent.profile ? newer(held.profile, sent.profile) : held.profile,
    lists: mergeBy(stored => stored.list.id, held.lists, sent.lists),
    versions: mergeBy(version => version.date, held.versions, sent.versions),
    days: mergeBy(day => day.date, held.days, sent.days),
  };
}

export function findDay(
  copy: Pick<Copy, 'days'>,
  date: string,
): StoredDay | undefined {
  return copy.days.find(day => day.date === date);
}

export function findList(
  copy: Pick<Copy, 'lists'>,
  id: string,
): StoredList | undefined {
  return copy.lists.find(stored => stored.list.id === id);
}

/** A device that missed a change can hold two active lists for a moment: the later is right. */
export function activeList(copy: Pick<Copy, 'lists'>): StoredList | undefined {
  return copy.lists
    .filter(stored => stored.status === 'active')
    .sort((a, b) => b.revision - a.revision)[0];
}

/** A list archived at or before this instant is past restoring. */
export function archiveCutoff(now: number): number {
  return now - KEPT_DAYS * millisecondsInDay;
}

function isExpired(stored: StoredList, now: number): boolean {
  return stored.archivedAt !== null && stored.archivedAt <= archiveCutoff(now);
}

/** Most recently archived first. */
export function restorableLists(
  copy: Pick<Copy, 'lists'>,
  now: number,
): StoredList[] {
  return copy.lists
    .filter(stored => stored.status === 'archived' && !isExpired(stored, now))
    .sort((a, b) => (b.archivedAt ?? 0) - (a.archivedAt ?? 0));
}

/** History's dates: today and the days before it, newest first. */
export function keptDates(today: string): string[] {
  return Array.from({ length: KEPT_DAYS }, (_, back) =>
    shiftDate(today, -back),
  );
}

/** Drops what History and Restore no longer reach. */
export function pruneCopy(copy: Copy, today: string, now: number): Copy {
  const first = shiftDate(today, 1 - KEPT_DAYS);
  const inForceOnFirst = copy.versions.reduce(
    (latest, { date }) => (date <= first && date > latest ? date : latest),
    '',
  );
  return {
    profile: copy.profile,
    lists: copy.lists.filter(stored => !isExpired(stored, now)),
    versions: copy.versions.filter(version => version.date >= inForceOnFirst),
    days: copy.days.filter(day => day.date >= first),
  };
}
