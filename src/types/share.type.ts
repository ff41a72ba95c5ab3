import type {
  Follow,
  FollowedView,
  Join,
  Share,
  ShareChange,
} from '../../core/schemas/share.schema';

import type { Unsubscribe } from './device.type';
import type { StreamListener } from './stream.type';

/** The owner's side of sharing. */
export interface ShareService {
  get(): Promise<Share>;
  change(change: ShareChange): Promise<Share>;
  renew(): Promise<Share>;
}

/** The follower's side of sharing. */
export interface FollowService {
  list(): Promise<Follow[]>;
  join(join: Join): Promise<Follow>;
  view(followId: string): Promise<FollowedView>;
  watch(followId: string, listener: StreamListener<FollowedView>): Unsubscribe;
  setNotify(followId: string, notify: boolean): Promise<Follow>;
  /** The owner removes a follower, or the follower leaves. */
  end(followId: string): Promise<void>;
}
