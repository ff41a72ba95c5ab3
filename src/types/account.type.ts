import type {
  Credentials,
  Registration,
  SignIn,
} from '../../core/schemas/account.schema';

export interface AccountService {
  register(registration: Registration): Promise<SignIn>;
  login(credentials: Credentials): Promise<SignIn>;
  /** Revokes this device's token. */
  logout(): Promise<void>;
}
