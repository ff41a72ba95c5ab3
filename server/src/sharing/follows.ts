import { randomUUID } from 'node:crypto';

import { LIMITS } from '../../../core/limits';
import type { Follow, Join } from '../../../core/schemas/share.schema';
import { cleanCode } from '../../../core/sharing/code';
import type { Backing } from '../backing';
import { Failure } from '../failures';

import { changeAndAnnounce } from './announce';
import type { FoundFollow, ShareReader, ShareRecord } from './shareStore';
import { replaceCode } from './shares';

/** Stopped, removed, deleted and someone else's all look the same. */
export function notShared(): Failure {
  return new Failure(403, 'notShared', 'This list is no longer shared.');
}

export function followerSide(follow: FoundFollow): Follow {
  const { id, ownerName, active, notify, createdAt } = follow;
  return { id, ownerName, active, notify, createdAt: createdAt.getTime() };
}

export async function ownFollow(
  reader: ShareReader,
  followerId: string,
  id: string,
): Promise<FoundFollow> {
  const [follow] = await reader.findFollows('id', id);
  if (follow?.followerId !== followerId) throw notShared();
  return follow;
}

async function sharedBy(
  reader: ShareReader,
  code: string,
): Promise<ShareRecord> {
  const share = await reader.findShare('code', code);
  if (!share?.active) throw new Failure(404, 'codeNotValid', 'Code not valid.');
  return share;
}

function checkRoom(followers: number, follows: number): void {
  if (followers >= LIMITS.followers) {
    const message = `A list has at most ${LIMITS.followers} followers.`;
    throw new Failure(409, 'tooManyFollowers', message);
  }
  if (follows >= LIMITS.follows) {
    const message = `A person follows at most ${LIMITS.follows} lists.`;
    throw new Failure(409, 'tooManyFollows', message);
  }
}

/** Entering a code again keeps the one follow, under the name last given. */
export async function joinByCode(
  backing: Backing,
  followerId: string,
  join: Join,
): Promise<Follow> {
  const code = cleanCode(join.code);
  const { ownerId } = await sharedBy(backing.shareStore, code);
  if (ownerId === followerId)
    throw new Failure(409, 'ownCode', 'This is your own code.');

  return changeAndAnnounce(backing, [ownerId, followerId], async writer => {
    // The owner may have renewed or stopped it while we waited for our turn.
    const { active, ownerName } = await sharedBy(writer, code);
    const followers = await writer.findFollows('ownerId', ownerId);
    const follows = await writer.findFollows('followerId', followerId);
    const held = follows.find(follow => follow.ownerId === ownerId);
    if (!held) checkRoom(followers.length, follows.length);

    const follow = {
      id: held?.id ?? randomUUID(),
      ownerId,
      followerId,
      followerName: join.name,
      notify: held?.notify ?? false,
      createdAt: held?.createdAt ?? new Date(backing.now()),
    };
    await writer.putFollow(follow);
    return followerSide({ ...follow, active, ownerName });
  });
}

export function setNotify(
  backing: Backing,
  followerId: string,
  id: string,
  notify: boolean,
): Promise<Follow> {
  return changeAndAnnounce(backing, [followerId], async writer => {
    const follow = { ...(await ownFollow(writer, followerId, id)), notify };
    await writer.putFollow(follow);
    return followerSide(follow);
  });
}

/** The follower leaves, or the owner removes them. Removing renews the code, or they could rejoin. */
export async function endFollow(
  backing: Backing,
  userId: string,
  id: string,
): Promise<void> {
  const [follow] = await backing.shareStore.findFollows('id', id);
  if (!follow) throw notShared();
  const { ownerId, followerId } = follow;
  if (userId !== ownerId && userId !== followerId) throw notShared();

  await changeAndAnnounce(backing, [ownerId, followerId], async writer => {
    await writer.deleteFollow(id);
    if (userId === ownerId) await replaceCode(writer, ownerId, backing.now());
  });
}
