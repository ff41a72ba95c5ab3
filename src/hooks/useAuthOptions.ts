import { useEffect, useState } from 'react';

import type { AuthOptions } from '../../core/schemas/account.schema';
import { useServices } from '../context/services';

const ASK_AGAIN_MS = 5000;

/** What the server is set up for; null until it has been reached. */
export function useAuthOptions(): AuthOptions | null {
  const { backend } = useServices();
  const [options, setOptions] = useState<AuthOptions | null>(null);
  useEffect(() => {
    if (options) return undefined;
    const ask = (): Promise<void> =>
      backend.account.options().then(setOptions, () => undefined);
    const timer = setInterval(ask, ASK_AGAIN_MS);
    ask();
    return () => clearInterval(timer);
  }, [backend, options]);
  return options;
}
