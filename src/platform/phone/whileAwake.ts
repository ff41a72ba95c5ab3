import { selectFollowsLoaded } from '../../store/follows.slice';
import { keepReminders } from '../../store/keepReminders';
import { launch } from '../../store/launch';
import { observe } from '../../store/observe';
import type { AppStore, RootState } from '../../store/root';
import { selectUserId } from '../../store/session.slice';
import type { Services } from '../../types/services.type';

function selectAllRead(state: RootState): boolean {
  return !selectUserId(state) || selectFollowsLoaded(state);
}

function allRead(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    observe(store, selectAllRead, isRead => isRead && resolve());
  });
}

/** Opens the store with no screen, and keeps reminders in line for as long as the work takes. */
export async function whileAwake(
  services: Services,
  work: () => Promise<unknown>,
): Promise<void> {
  const { store, translator, close } = await launch(services);
  await allRead(store);
  const stop = keepReminders(store, services, translator);
  try {
    await work();
  } finally {
    stop();
    close();
  }
}
