import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { onNeed } from '../components/onNeed';
import { useServices } from '../context/services';
import { useAppSelector } from '../hooks/useStore';
import { selectNow } from '../store/clock.slice';
import { selectWantsReminders } from '../store/reminders.selectors';

const ReminderWork = onNeed(() => import('./ReminderWork'), null, 'first');

/** A browser keeps no reminder between visits, so it fetches their code only once one is wanted. */
export function ReminderKeeper(): ReactNode {
  const [needed, setNeeded] = useState(!useServices().reminders.onlyWhileOpen);
  if (useAppSelector(selectWantsReminders) && !needed) setNeeded(true);
  const minute = useAppSelector(selectNow);

  return (
    // Code that could not be fetched is tried again with the next minute.
    <ErrorBoundary fallback={null} resetKeys={[minute]}>
      {needed && <ReminderWork />}
    </ErrorBoundary>
  );
}
