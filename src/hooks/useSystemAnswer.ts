import { useEffect, useState } from 'react';

import { useServices } from '../context/services';

/** Asks the system about a permission, and again whenever one may have changed. Null until it answers. */
export function useSystemAnswer<Answer>(
  ask: (() => Promise<Answer>) | undefined,
): Answer | null {
  const { reminders } = useServices();
  const [answer, setAnswer] = useState<Answer | null>(null);
  useEffect(() => {
    const read = (): unknown => ask?.().then(setAnswer);
    read();
    return reminders.onChange(read);
  }, [ask, reminders]);
  return answer;
}
