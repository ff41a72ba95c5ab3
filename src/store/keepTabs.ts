import { alreadyStored } from './persist';
import type { Task } from './root';
import { selectUserId } from './session.slice';
import { dropAccount, openStoredAccount } from './session.thunks';
import type { TabMessage } from './tabMessages';

/** Follows what other tabs store, so that offline they share one queue and one set of limits. */
export const keepTabs: Task = (store, { tabs }) =>
  tabs.onMessage(posted => {
    const message = posted as TabMessage;
    if (message.about === 'opened') store.dispatch(openStoredAccount());
    else if (message.about === 'closed')
      store.dispatch(dropAccount(message.userId, message));
    else if (message.userId === selectUserId(store.getState()))
      store.dispatch(alreadyStored(message.action));
  });
