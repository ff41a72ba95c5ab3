import type { Backend, Bearer } from '../types/backend.type';
import type { OpenStream } from '../types/stream.type';

import { accountService } from './account.service';
import { followService } from './follow.service';
import { createHttp } from './http';
import { shareService } from './share.service';
import { createWatch } from './stream';
import { syncService } from './sync.service';

export function createBackend(
  address: string,
  openStream: OpenStream,
): Backend {
  let bearer: Bearer | null = null;
  const http = createHttp(address, () => bearer);
  const watch = createWatch(address, openStream, () => bearer);

  return {
    actFor: next => {
      bearer = next;
    },
    account: accountService(http),
    sync: syncService(http, watch),
    share: shareService(http),
    follow: followService(http, watch),
  };
}
