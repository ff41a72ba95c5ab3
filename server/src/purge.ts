import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { purgeAccounts } from './accounts/purgeAccounts';
import type { Context } from './context';
import { purgeLists } from './sync/purgeLists';

/** A process that has just started is busy with devices coming back. */
const FIRST_RUN_MS = 10 * millisecondsInMinute;

/** Deletes all that has outlived its use. */
export async function purge(context: Context): Promise<void> {
  await purgeAccounts(context);
  await purgeLists(context);
}

/** Purges every hour. Returns what stops it. */
export function keepPurging(context: Context): () => void {
  let timer = setTimeout(run, FIRST_RUN_MS);

  function run(): void {
    timer = setTimeout(run, millisecondsInHour);
    purge(context).catch(err => context.log.error({ err }, 'The purge failed'));
  }
  return () => clearTimeout(timer);
}
