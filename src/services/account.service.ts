import type { AxiosInstance } from 'axios';

import { SignInSchema } from '../../core/schemas/account.schema';
import type { AccountService } from '../types/account.type';

import { replyAs } from './http';

export function accountService(http: AxiosInstance): AccountService {
  return {
    register: registration =>
      http.post('/auth/register', registration).then(replyAs(SignInSchema)),
    login: credentials =>
      http.post('/auth/login', credentials).then(replyAs(SignInSchema)),
    logout: () => http.post('/auth/logout', {}),
  };
}
