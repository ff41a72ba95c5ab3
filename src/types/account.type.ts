import type {
  AppleProof,
  AuthOptions,
  Credentials,
  PasswordChange,
  PasswordReset,
  Registration,
  ResetRequest,
  SignIn,
} from '../../core/schemas/account.schema';

import type { AppleChallenge } from './apple.type';

export interface AccountService {
  options(): Promise<AuthOptions>;
  register(registration: Registration): Promise<SignIn>;
  login(credentials: Credentials): Promise<SignIn>;
  /** Revokes this device's token. */
  logout(): Promise<void>;
  appleChallenge(): Promise<AppleChallenge>;
  loginWithApple(proof: AppleProof): Promise<SignIn>;
  /** Succeeds whether or not the address has an account. */
  requestReset(request: ResetRequest): Promise<void>;
  resetPassword(reset: PasswordReset): Promise<SignIn>;
  /** Ends every sign-in but this device's. */
  changePassword(change: PasswordChange): Promise<void>;
  delete(): Promise<void>;
}
