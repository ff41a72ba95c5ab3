import { selectHasSynced, selectRefused } from './copy.slice';
import { selectFollowedLists, selectFollowsKnown } from './follows.slice';
import type { RootState } from './root';
import { selectActiveList } from './selectors';

type Home = 'own' | 'followed' | 'nothing' | 'unknown';

/** Whose list the app opens on. It is "nothing" only once the server has said so. */
export function selectHome(state: RootState): Home {
  if (selectActiveList(state)) return 'own';
  if (!selectHasSynced(state)) return 'unknown';
  // A refused list is told on Today, which a follower would never see.
  if (selectRefused(state).length > 0) return 'nothing';
  if (selectFollowedLists(state).length > 0) return 'followed';
  return selectFollowsKnown(state) ? 'nothing' : 'unknown';
}
