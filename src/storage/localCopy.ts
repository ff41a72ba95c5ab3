import { EMPTY_COPY } from '../../core/rules/copy';
import type {
  Copy,
  ListVersion,
  Profile,
  StoredDay,
  StoredList,
} from '../../core/schemas/copy.schema';
import type { QueuedEdit, RefusedEdit } from '../types/sync.type';

import type { Shelf } from './shelf';

export type LocalCopy = {
  /** The server's last word, without the queue. */
  confirmed: Copy;
  queue: QueuedEdit[];
  refused: RefusedEdit[];
  /** How far the server's clock is ahead of the device's, in milliseconds. */
  clockOffset: number;
};

export const EMPTY_LOCAL_COPY: LocalCopy = {
  confirmed: EMPTY_COPY,
  queue: [],
  refused: [],
  clockOffset: 0,
};

/** A key for each document and edit, so a write is small and two tabs never overwrite each other's edits. */
function entriesOf({
  confirmed,
  queue,
  refused,
  clockOffset,
}: LocalCopy): Map<string, unknown> {
  return new Map<string, unknown>([
    ['profile', confirmed.profile],
    ['clockOffset', clockOffset],
    ...confirmed.lists.map(
      stored => [`list/${stored.list.id}`, stored] as const,
    ),
    ...confirmed.versions.map(
      version => [`version/${version.date}`, version] as const,
    ),
    ...confirmed.days.map(day => [`day/${day.date}`, day] as const),
    ...queue.map(queued => [`queue/${queued.edit.id}`, queued] as const),
    ...refused.map(notice => [`refused/${notice.edit.id}`, notice] as const),
  ]);
}

/** Writes only what differs between the two. */
export function saveLocalCopy(
  shelf: Shelf,
  before: LocalCopy,
  after: LocalCopy,
): Promise<void> {
  const [old, next] = [entriesOf(before), entriesOf(after)];
  return shelf.write(
    Object.fromEntries([
      ...[...next].filter(([key, value]) => old.get(key) !== value),
      ...[...old.keys()].filter(key => !next.has(key)).map(key => [key, null]),
    ]),
  );
}

export async function loadLocalCopy(shelf: Shelf): Promise<LocalCopy> {
  const [profile, lists, versions, days, queue, refused, clockOffset] =
    await Promise.all([
      shelf.read<Profile>('profile'),
      shelf.readFolder<StoredList>('list'),
      shelf.readFolder<ListVersion>('version'),
      shelf.readFolder<StoredDay>('day'),
      shelf.readFolder<QueuedEdit>('queue'),
      shelf.readFolder<RefusedEdit>('refused'),
      shelf.read<number>('clockOffset'),
    ]);
  return {
    confirmed: { profile, lists, versions, days },
    queue: queue.sort((a, b) => a.sequence - b.sequence),
    refused,
    clockOffset: clockOffset ?? 0,
  };
}
