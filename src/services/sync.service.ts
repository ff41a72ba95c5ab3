import type { AxiosRequestConfig } from 'axios';

import { UpdateSchema } from '../../core/schemas/copy.schema';
import { type Edit, EditReplySchema } from '../../core/schemas/edit.schema';
import type { SyncService } from '../types/sync.type';

import { type Http, replyAs } from './http';
import type { Watch } from './stream';

function routeOf(edit: Edit): AxiosRequestConfig {
  switch (edit.kind) {
    case 'tick':
    case 'pick':
      return { method: 'PUT', url: `/intake/${edit.date}` };
    case 'swap':
      return { method: 'POST', url: '/swaps' };
    case 'undoSwap':
      return { method: 'POST', url: `/swaps/${edit.swapId}/undo` };
    case 'saveList':
    case 'changeList':
      return { method: 'PUT', url: '/list' };
    case 'restoreList':
      return { method: 'POST', url: '/list/restore' };
    case 'changeProfile':
      return { method: 'PUT', url: '/profile' };
  }
}

/** One edit takes its resource's route; a backlog goes in one request. */
function requestFor(edits: Edit[]): AxiosRequestConfig {
  const [first] = edits;
  return first && edits.length === 1
    ? { ...routeOf(first), data: first }
    : { method: 'POST', url: '/edits', data: { edits } };
}

export function syncService(http: Http, watch: Watch): SyncService {
  return {
    send: edits =>
      http
        .request({
          ...requestFor(edits),
          validateStatus: status => status === 200 || status === 409,
        })
        .then(replyAs(EditReplySchema)),
    fetch: since =>
      http.get(`/sync?since=${since}`).then(replyAs(UpdateSchema)),
    watch: (since, listener) =>
      watch(`/stream?since=${since}`, UpdateSchema, listener),
  };
}
