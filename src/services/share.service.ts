import { ShareSchema } from '../../core/schemas/share.schema';
import type { ShareService } from '../types/share.type';

import { type Http, replyAs } from './http';

export function shareService(http: Http): ShareService {
  return {
    get: () => http.get('/share').then(replyAs(ShareSchema)),
    change: change => http.post('/share', change).then(replyAs(ShareSchema)),
    renew: () => http.post('/share/renew', {}).then(replyAs(ShareSchema)),
  };
}
