import type { AppleCredential, AppleSignIn } from '../../types/apple.type';

/** What the server's return page passes on from Apple. */
type Returned = {
  state: string;
  code?: string;
  id_token?: string;
  error?: string;
};

const CLOSED_CHECK_MS = 300;

/** Null if the user closes the window. */
function awaitReturn(popup: Window, state: string): Promise<Returned | null> {
  return new Promise(resolve => {
    // A window on another site sends no event when it closes.
    const timer = setInterval(
      () => popup.closed && finish(null),
      CLOSED_CHECK_MS,
    );
    function onMessage({ origin, source, data }: MessageEvent<Returned>): void {
      if (
        origin === location.origin &&
        source === popup &&
        data.state === state
      )
        finish(data);
    }
    function finish(returned: Returned | null): void {
      clearInterval(timer);
      window.removeEventListener('message', onMessage);
      resolve(returned);
    }
    window.addEventListener('message', onMessage);
  });
}

function credentialOf(returned: Returned | null): AppleCredential | null {
  if (!returned || returned.error === 'user_cancelled_authorize') return null;
  if (!returned.id_token || !returned.code)
    throw new Error(`Apple refused: ${returned.error}`);
  return { identityToken: returned.id_token, authorizationCode: returned.code };
}

/** Apple's own page in a window of its own, so that no script of Apple's runs in Denk. */
export const browserApple: AppleSignIn = {
  isNative: false,
  signIn: async pending => {
    const popup = window.open('', '_blank', 'popup,width=700,height=700');
    try {
      const { state, web } = await pending;
      if (!popup || !web) throw new Error('Apple’s page cannot be opened');
      if (popup.closed) return null;
      popup.location.replace(web.authorizeUrl);
      return credentialOf(await awaitReturn(popup, state));
    } finally {
      popup?.close();
    }
  },
};
