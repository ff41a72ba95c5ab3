import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { AppleChallenge, AppleSignIn } from '../../types/apple.type';

const isNative = Platform.OS === 'ios';

// The library hashes the nonce itself on both systems.

function askSystem({ nonce, state }: AppleChallenge): Promise<unknown> {
  return appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
    nonce,
    state,
  });
}

async function askInWebView({
  nonce,
  state,
  web,
}: AppleChallenge): Promise<unknown> {
  if (!web) throw new Error('The server has no Services ID');
  appleAuthAndroid.configure({
    clientId: web.clientId,
    redirectUri: web.redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
    nonce,
    state,
  });
  const reply = await appleAuthAndroid.signIn();
  return {
    identityToken: reply.id_token,
    authorizationCode: reply.code,
    state: reply.state,
  };
}

/** iOS says so in the error's code, and Android in its message. */
function nullIfCancelled(error: Error & { code?: string }): null {
  const cancelled = isNative
    ? error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
  if (cancelled) return null;
  throw error;
}

export const phoneApple: AppleSignIn = {
  isNative,
  signIn: async coming => {
    const challenge = await coming;
    const ask = isNative ? askSystem : askInWebView;
    const reply = await ask(challenge).catch(nullIfCancelled);
    if (reply === null) return null;

    const { identityToken, authorizationCode } = v.parse(
      v.object({
        identityToken: v.string(),
        authorizationCode: v.string(),
        state: v.literal(challenge.state),
      }),
      reply,
    );
    return { identityToken, authorizationCode };
  },
};
