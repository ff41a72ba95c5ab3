import type {
  Follow,
  FollowedView,
  Share,
} from '../../core/schemas/share.schema';

import type { Shelf } from './shelf';

/** `view` is null before the first sight of the list, and once it is no longer shared. */
export type FollowedList = { follow: Follow; view: FollowedView | null };

/** What a device keeps of sharing, on both sides of it. */
export type SharingCopy = {
  lists: FollowedList[];
  /** False until the server has first said whom the account follows. */
  known: boolean;
  /** When the server last vouched for each follow's view, by the device's clock. */
  heardAt: Record<string, number>;
  /** The follows whose reminder toggle the server has yet to hear of. */
  unsent: string[];
  /** The account's own code and followers. */
  share: Share | null;
};

export const EMPTY_SHARING_COPY: SharingCopy = {
  lists: [],
  known: false,
  heardAt: {},
  unsent: [],
  share: null,
};

const FOLDER = 'followed';
const REST_KEY = 'sharing';

function keyOf({ follow }: FollowedList): string {
  return `${FOLDER}/${follow.id}`;
}

/** A followed list is large, so each has a key of its own and is written only when it changes. */
export function saveSharingCopy(
  shelf: Shelf,
  before: SharingCopy,
  { lists, known, heardAt, unsent, share }: SharingCopy,
): Promise<void> {
  const left = before.lists.filter(list => !lists.includes(list));
  const came = lists.filter(list => !before.lists.includes(list));
  return shelf.write({
    ...Object.fromEntries(left.map(list => [keyOf(list), null])),
    ...Object.fromEntries(came.map(list => [keyOf(list), list])),
    [REST_KEY]: { known, heardAt, unsent, share },
  });
}

export async function loadSharingCopy(shelf: Shelf): Promise<SharingCopy> {
  const [lists, rest] = await Promise.all([
    shelf.readFolder<FollowedList>(FOLDER),
    shelf.read<Omit<SharingCopy, 'lists'>>(REST_KEY),
  ]);
  return {
    ...EMPTY_SHARING_COPY,
    ...rest,
    lists: lists.sort((a, b) => a.follow.createdAt - b.follow.createdAt),
  };
}
