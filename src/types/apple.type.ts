/** What the server hands out for one try at signing in with Apple. */
export type AppleChallenge = {
  /** Raw. The identity token carries its SHA-256, in hex. */
  nonce: string;
  state: string;
  /** For the web and Android; null where the server has no Services ID. */
  web: { authorizeUrl: string; clientId: string; redirectUri: string } | null;
};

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
