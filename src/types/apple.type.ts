import type { InferOutput } from 'valibot';

import type { AppleChallengeSchema } from '../../core/schemas/account.schema';

export type AppleChallenge = InferOutput<typeof AppleChallengeSchema>;

export type AppleCredential = {
  identityToken: string;
  authorizationCode: string;
};

export interface AppleSignIn {
  /** True on iOS, where the system signs in and no Services ID is needed. */
  isNative: boolean;
  /** Null if the user backs out. The challenge is a promise, since a browser opens a window only during the tap. */
  signIn(challenge: Promise<AppleChallenge>): Promise<AppleCredential | null>;
}
