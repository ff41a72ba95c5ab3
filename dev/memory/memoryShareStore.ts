import type {
  FollowRecord,
  ShareRecord,
  ShareStore,
  ShareWriter,
} from '../../server/src/sharing/shareStore';

import type { Owners } from './memorySyncStore';

/** What belonged to a deleted account is never found again. */
export function memoryShareStore(owners: Owners): ShareStore {
  const shares = new Map<string, ShareRecord>();
  const follows = new Map<string, FollowRecord>();

  const writer: ShareWriter = {
    findShare: async (by, value) =>
      [...shares.values()].find(
        share => share[by] === value && owners.has(share.ownerId),
      ),
    findFollows: async (by, value) =>
      [...follows.values()]
        .filter(follow => follow[by] === value && owners.has(follow.followerId))
        .flatMap(follow => {
          const share = shares.get(follow.ownerId);
          return share && owners.has(share.ownerId)
            ? { ...follow, active: share.active, ownerName: share.ownerName }
            : [];
        }),
    putShare: async share => void shares.set(share.ownerId, share),
    putFollow: async follow => void follows.set(follow.id, follow),
    deleteFollow: async id => void follows.delete(id),
  };

  return {
    ...writer,
    audienceOf: async ownerId => {
      const share = await writer.findShare('ownerId', ownerId);
      const found = await writer.findFollows('ownerId', ownerId);
      const followerIds = found.map(follow => follow.followerId);
      return share?.active ? { ownerName: share.ownerName, followerIds } : null;
    },
    // Nothing here waits for the outside, so no other request can come between.
    change: (userIds, work) => {
      for (const [id, owner] of owners)
        if (userIds.includes(id)) owner.revision += 1;
      return work(writer);
    },
  };
}
