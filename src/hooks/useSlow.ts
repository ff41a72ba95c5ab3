import { useEffect, useState } from 'react';

import { SPINNER_DELAY_MS } from '../constants/timing';

/** True once a wait has lasted long enough to deserve a spinner. */
export function useSlow(waiting: boolean): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [waiting]);
  return slow;
}
