import type { AccountService } from './account.type';
import type { FollowService, ShareService } from './share.type';
import type { SyncService } from './sync.type';

/** On whose behalf requests are made. */
export type Bearer = {
  token: () => Promise<string | null>;
  /** Called when the server answers this bearer with 401. */
  onExpired: () => void;
};

export interface Backend {
  actFor(bearer: Bearer | null): void;
  account: AccountService;
  sync: SyncService;
  share: ShareService;
  follow: FollowService;
}
