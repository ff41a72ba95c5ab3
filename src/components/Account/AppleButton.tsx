import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuthOptions } from '../../../core/schemas/account.schema';
import { useServices } from '../../context/services';
import { useAppDispatch } from '../../hooks/useStore';
import { codeOf } from '../../services/requestError';
import { completeSignIn } from '../../store/session.thunks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';

import { wordProblem } from './problems';

type Props = { options: AuthOptions | null };

/** Shows only where the server is set up for this platform's way to Apple. */
export function AppleButton({ options }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { apple, backend, device } = useServices();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  if (!options?.apple[apple.isNative ? 'native' : 'web']) return null;

  async function signIn(): Promise<void> {
    const challenge = backend.account.appleChallenge();
    const credential = await apple.signIn(challenge);
    if (!credential) return;
    const reply = await backend.account.loginWithApple({
      ...credential,
      nonce: (await challenge).nonce,
      timeZone: device.timeZone(),
    });
    await dispatch(completeSignIn(reply));
  }

  function onPress(): void {
    setBusy(true);
    setFailure(null);
    signIn()
      .catch(error => setFailure(codeOf(error) ?? 'appleRefused'))
      .finally(() => setBusy(false));
  }

  return (
    <>
      <AppText tone="muted" centered>
        {t('account.or')}
      </AppText>
      <Button
        kind="inverse"
        icon="apple"
        label={t('account.withApple')}
        busy={busy}
        onPress={onPress}
      />
      {failure ? <Notice urgent text={wordProblem(t, failure)} /> : null}
    </>
  );
}
