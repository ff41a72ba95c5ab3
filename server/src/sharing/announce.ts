import type { Backing } from '../backing';

import type { ShareReader, ShareWriter } from './shareStore';

/** Changes sharing, then tells these accounts' streams: their devices ask what they now follow. */
export async function changeAndAnnounce<Result>(
  { shareStore, signals }: Pick<Backing, 'shareStore' | 'signals'>,
  userIds: string[],
  work: (writer: ShareWriter) => Promise<Result>,
): Promise<Result> {
  const result = await shareStore.change(userIds, work);
  userIds.forEach(userId => signals.send('changed', userId));
  return result;
}

export async function ownerAndFollowers(
  reader: ShareReader,
  ownerId: string,
): Promise<string[]> {
  const follows = await reader.findFollows('ownerId', ownerId);
  return [ownerId, ...follows.map(follow => follow.followerId)];
}
