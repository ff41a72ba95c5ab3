import { type ReactNode, useContext, useEffect } from 'react';
import { I18nContext } from 'react-i18next';
import { useStore } from 'react-redux';

import { useServices } from '../context/services';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { keepReminders } from '../store/keepReminders';
import type { AppStore } from '../store/root';
import { selectUserId } from '../store/session.slice';

const useAppStore = useStore.withTypes<AppStore>();

/** Keeps reminders in line, and opens the list that a tapped one is about. */
export default function ReminderWork(): ReactNode {
  const services = useServices();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { i18n } = useContext(I18nContext);

  useEffect(
    () => keepReminders(store, services, i18n),
    [store, services, i18n],
  );

  useEffect(
    () =>
      services.reminders.onTap(followId => {
        if (!selectUserId(store.getState())) return;
        // Afresh, since the screen may have been left on yesterday or tomorrow.
        navigation.reset({
          routes: [
            followId
              ? { name: 'Followed', params: { followId } }
              : { name: 'Today' },
          ],
        });
      }),
    [services, store, navigation],
  );

  return null;
}
