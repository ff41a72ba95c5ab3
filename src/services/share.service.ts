import type { AxiosInstance } from 'axios';

import { ShareSchema } from '../../core/schemas/share.schema';
import type { ShareService } from '../types/share.type';

import { replyAs } from './http';

export function shareService(http: AxiosInstance): ShareService {
  return {
    get: () => http.get('/share').then(replyAs(ShareSchema)),
    change: change => http.post('/share', change).then(replyAs(ShareSchema)),
    renew: () => http.post('/share/renew', {}).then(replyAs(ShareSchema)),
  };
}
