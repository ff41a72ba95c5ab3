import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../core/limits';
import { codeOf } from '../services/requestError';

const REFUSALS = [
  'codeNotValid',
  'ownCode',
  'tooManyTries',
  'tooManyFollowers',
  'tooManyFollows',
] as const;

type SharingCall = {
  run: (call: () => Promise<unknown>) => Promise<void>;
  busy: boolean;
  /** Why the last call failed, in the user's language. */
  failure: string | undefined;
};

export function useSharingCall(): SharingCall {
  const { t } = useTranslation();
  const [state, setState] = useState<'idle' | 'busy' | { error: unknown }>(
    'idle',
  );
  const run = useCallback((call: () => Promise<unknown>) => {
    setState('busy');
    return call().then(
      () => setState('idle'),
      (error: unknown) => setState({ error }),
    );
  }, []);

  function word(error: unknown): string {
    const refusal = REFUSALS.find(code => code === codeOf(error));
    const { followers, follows } = LIMITS;
    return refusal
      ? t(`share.refusal.${refusal}`, { followers, follows })
      : t('common.unreachable');
  }

  return {
    run,
    busy: state === 'busy',
    failure: typeof state === 'object' ? word(state.error) : undefined,
  };
}
