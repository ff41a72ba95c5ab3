import { useLayoutEffect, useState } from 'react';

import { launch, type Launched } from '../store/launch';
import type { StoreServices } from '../types/services.type';

type Launching = { app: Launched | 'failed' | null; retry: () => void };

/** Opens the device's copy and its language. `app` is null until then. */
export function useLaunch(services: StoreServices): Launching {
  const [app, setApp] = useState<Launching['app']>(null);
  const [attempt, setAttempt] = useState(0);
  // Not an ordinary effect, which would first wait for an empty frame to be painted.
  useLayoutEffect(() => {
    const launching = launch(services).then(
      launched => {
        setApp(launched);
        return launched.close;
      },
      () => setApp('failed'),
    );
    return () => {
      launching.then(close => close?.());
    };
  }, [services, attempt]);

  function retry(): void {
    setApp(null);
    setAttempt(attempt + 1);
  }
  return { app, retry };
}
