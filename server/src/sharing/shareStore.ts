export type ShareRecord = {
  ownerId: string;
  code: string;
  active: boolean;
  ownerName: string;
  renewedAt: Date;
};

export type FollowRecord = {
  id: string;
  ownerId: string;
  followerId: string;
  followerName: string;
  notify: boolean;
  createdAt: Date;
};

/** A follow, with what it needs of its owner's share. */
export type FoundFollow = FollowRecord &
  Pick<ShareRecord, 'active' | 'ownerName'>;

export type Audience = { ownerName: string; followerIds: string[] };

export interface ShareReader {
  findShare(
    by: 'ownerId' | 'code',
    value: string,
  ): Promise<ShareRecord | undefined>;
  /** Oldest first. */
  findFollows(
    by: 'id' | 'ownerId' | 'followerId',
    value: string,
  ): Promise<FoundFollow[]>;
}

export interface ShareWriter extends ShareReader {
  putShare(share: ShareRecord): Promise<void>;
  putFollow(follow: FollowRecord): Promise<void>;
  deleteFollow(id: string): Promise<void>;
}

/** Where shares and follows are kept. It judges nothing. */
export interface ShareStore extends ShareReader {
  /** Who may see an owner's list now; null while it is not shared. */
  audienceOf(ownerId: string): Promise<Audience | null>;
  /**
   * Does the work all or nothing, with these accounts to itself. It raises
   * their revisions, so that streams find the change even if its signal is lost.
   */
  change<Result>(
    userIds: string[],
    work: (writer: ShareWriter) => Promise<Result>,
  ): Promise<Result>;
}
