import { randomInt } from 'node:crypto';

import { SHARE_CODE_LENGTH } from '../../../core/limits';
import type { Share, ShareChange } from '../../../core/schemas/share.schema';
import { CODE_ALPHABET } from '../../../core/sharing/code';
import type { Backing } from '../backing';

import { changeAndAnnounce, ownerAndFollowers } from './announce';
import type { ShareReader, ShareRecord, ShareWriter } from './shareStore';

async function freshCode(
  reader: ShareReader,
  now: number,
): Promise<Pick<ShareRecord, 'code' | 'renewedAt'>> {
  const code = Array.from(
    { length: SHARE_CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
  const isTaken = await reader.findShare('code', code);
  return isTaken ? freshCode(reader, now) : { code, renewedAt: new Date(now) };
}

export async function replaceCode(
  writer: ShareWriter,
  ownerId: string,
  now: number,
): Promise<void> {
  const share = await writer.findShare('ownerId', ownerId);
  if (share)
    await writer.putShare({ ...share, ...(await freshCode(writer, now)) });
}

export async function shareOf(
  reader: ShareReader,
  ownerId: string,
): Promise<Share> {
  const share = await reader.findShare('ownerId', ownerId);
  const follows = await reader.findFollows('ownerId', ownerId);
  return {
    active: share?.active ?? false,
    code: share?.code ?? null,
    ownerName: share?.ownerName ?? null,
    renewedAt: share?.renewedAt.getTime() ?? null,
    followers: follows.map(({ id, followerName, createdAt }) => ({
      id,
      name: followerName,
      createdAt: createdAt.getTime(),
    })),
  };
}

/** Stopping keeps the code and the followers, so starting again brings both back. */
export async function changeShare(
  backing: Backing,
  ownerId: string,
  change: ShareChange,
): Promise<Share> {
  const userIds = await ownerAndFollowers(backing.shareStore, ownerId);
  return changeAndAnnounce(backing, userIds, async writer => {
    const held = await writer.findShare('ownerId', ownerId);
    if (held) {
      await writer.putShare({ ...held, ...change });
    } else if (change.active) {
      const first = await freshCode(writer, backing.now());
      await writer.putShare({ ownerId, ...first, ...change });
    }
    return shareOf(writer, ownerId);
  });
}

export function renewCode(
  { shareStore, now }: Backing,
  ownerId: string,
): Promise<Share> {
  return shareStore.change([ownerId], async writer => {
    await replaceCode(writer, ownerId, now());
    return shareOf(writer, ownerId);
  });
}
