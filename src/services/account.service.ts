import {
  AppleChallengeSchema,
  AuthOptionsSchema,
  SignInSchema,
} from '../../core/schemas/account.schema';
import type { AccountService } from '../types/account.type';

import { type Http, noReply, replyAs } from './http';

export function accountService(http: Http): AccountService {
  const signedIn = replyAs(SignInSchema);
  return {
    options: () => http.get('/auth/options').then(replyAs(AuthOptionsSchema)),
    register: registration =>
      http.post('/auth/register', registration).then(signedIn),
    login: credentials => http.post('/auth/login', credentials).then(signedIn),
    logout: () => http.post('/auth/logout', {}).then(noReply),
    appleChallenge: () =>
      http
        .post('/auth/apple/challenge', {})
        .then(replyAs(AppleChallengeSchema)),
    loginWithApple: proof => http.post('/auth/apple', proof).then(signedIn),
    requestReset: request =>
      http.post('/auth/password/forgot', request).then(noReply),
    resetPassword: reset =>
      http.post('/auth/password/reset', reset).then(signedIn),
    changePassword: change =>
      http.put('/account/password', change).then(noReply),
    delete: () => http.delete('/account').then(noReply),
  };
}
