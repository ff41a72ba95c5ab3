import { useEffect, useState } from 'react';

import { launch, type Launched } from '../store/launch';
import type { StoreServices } from '../types/services.type';

/** Opens the device's copy and its language. Null until then. */
export function useLaunch(services: StoreServices): Launched | 'failed' | null {
  const [launched, setLaunched] = useState<Launched | 'failed' | null>(null);
  useEffect(() => {
    const launching = launch(services).then(
      app => {
        setLaunched(app);
        return app.close;
      },
      () => setLaunched('failed'),
    );
    return () => {
      launching.then(close => close?.());
    };
  }, [services]);
  return launched;
}
