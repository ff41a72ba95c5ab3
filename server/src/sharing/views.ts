import { datesAround } from '../../../core/helpers/calendar.helper';
import type { FollowedView } from '../../../core/schemas/share.schema';
import { followedView } from '../../../core/sharing/followedView';
import type { Backing } from '../backing';
import { encodeEvent } from '../live/eventStream';
import type { NewsSource } from '../live/feed';

type Showing = { view: FollowedView; followerIds: Set<string> };

/** Covers today and tomorrow in every zone, as the owner's is known only after the read. */
const NEAR_DAYS: [number, number] = [-1, 2];

/** An owner's view and who may see it; null if no one may. */
export async function readShowing(
  { syncStore, shareStore, now }: Backing,
  ownerId: string,
): Promise<Showing | null> {
  const account = await syncStore.read(ownerId, {
    kind: 'days',
    dates: datesAround('UTC', now(), NEAR_DAYS),
    listIds: [],
  });
  // Asked after the read, so that nothing written after a Stop or Remove can get out.
  const audience = await shareStore.audienceOf(ownerId);
  if (!account || !audience) return null;
  return {
    view: followedView({ ...account, ownerName: audience.ownerName }, now()),
    followerIds: new Set(audience.followerIds),
  };
}

/** All of an owner's followers share one read and one encoded event. */
export function followerNews(backing: Backing): NewsSource {
  return async ownerId => {
    const showing = await readShowing(backing, ownerId);
    if (!showing) return () => null;
    const { view, followerIds } = showing;
    const news = {
      mark: { revision: view.revision, today: view.today },
      event: encodeEvent('update', view),
    };
    return ({ session }) => (followerIds.has(session.userId) ? news : null);
  };
}
