import * as v from 'valibot';

import {
  FollowedViewSchema,
  FollowSchema,
} from '../../core/schemas/share.schema';
import type { FollowService } from '../types/share.type';

import { type Http, noReply, replyAs } from './http';
import type { Watch } from './stream';

export function followService(http: Http, watch: Watch): FollowService {
  return {
    list: () => http.get('/follows').then(replyAs(v.array(FollowSchema))),
    join: join => http.post('/follow', join).then(replyAs(FollowSchema)),
    view: id => http.get(`/follow/${id}`).then(replyAs(FollowedViewSchema)),
    watch: (id, listener) =>
      watch(`/follow/${id}/stream`, FollowedViewSchema, listener),
    setNotify: (id, notify) =>
      http.put(`/follows/${id}`, { notify }).then(replyAs(FollowSchema)),
    end: id => http.delete(`/follows/${id}`).then(noReply),
  };
}
