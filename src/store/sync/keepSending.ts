import { LIMITS } from '../../../core/limits';
import { EMPTY_COPY } from '../../../core/rules/copy';
import type { Edit } from '../../../core/schemas/edit.schema';
import { jsonBytes } from '../../helpers/size.helper';
import { codeOf, statusOf } from '../../services/requestError';
import type { QueuedEdit } from '../../types/sync.type';
import { connectionChanged, selectListening } from '../connection.slice';
import { replyReceived, selectQueue } from '../copy.slice';
import { observe, stopAll } from '../observe';
import type { Task } from '../root';
import { selectUserId } from '../session.slice';

import { compareClocks } from './compareClocks';
import { retryDelay } from './retry';

/** As many edits from the queue's head as one request takes. */
function nextBatch(queue: QueuedEdit[], most: number): Edit[] {
  const batch: Edit[] = [];
  let bytes = jsonBytes({ edits: [] });
  for (const { edit } of queue.slice(0, most)) {
    bytes += jsonBytes(edit) + ','.length;
    if (batch.length > 0 && bytes > LIMITS.requestBytes) break;
    batch.push(edit);
  }
  return batch;
}

/** Why sending the same request again can never work; null for anything that may pass. */
function finalFault(error: unknown): 'invalid' | 'tooLarge' | null {
  if (statusOf(error) === 413) return 'tooLarge';
  return codeOf(error) === 'invalid' ? 'invalid' : null;
}

/** Replays the queue in order. An edit leaves it only with a verdict. */
export const keepSending: Task = (store, { backend, device, disk }) => {
  const { dispatch, getState } = store;
  const shelf = disk.account(selectUserId(getState()) ?? '');
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let sending = false;
  let stopped = false;

  /** Resolves to false if a malformed edit spoiled a batch, which must then go one by one. */
  async function send(edits: Edit[]): Promise<boolean> {
    // On disk before it is sent; if the disk is full, the server is the only safe place.
    await shelf.write({}).catch(() => undefined);
    if (stopped) return true;
    const askedAt = device.now();
    try {
      const reply = await backend.sync.send(edits);
      if (stopped) return true;
      dispatch(replyReceived(reply));
      dispatch(compareClocks(reply.now, askedAt));
    } catch (error) {
      const reason = finalFault(error);
      if (stopped || !reason) throw error;
      if (edits.length > 1) return false;
      const verdicts = edits.map(edit => ({
        editId: edit.id,
        refusal: { reason },
      }));
      dispatch(replyReceived({ verdicts, changes: EMPTY_COPY }));
    }
    return true;
  }

  async function drain(): Promise<void> {
    if (sending || selectQueue(getState()).length + failures === 0) return;
    sending = true;
    clearTimeout(timer);
    // The action that woke us is written to disk only once its listeners have returned.
    await Promise.resolve();
    if (!stopped && failures === 0)
      dispatch(connectionChanged({ sending: 'busy' }));
    try {
      let most: number = LIMITS.editsPerRequest;
      while (!stopped && selectQueue(getState()).length > 0) {
        if (!(await send(nextBatch(selectQueue(getState()), most)))) most = 1;
      }
      failures = 0;
    } catch {
      if (!stopped) timer = setTimeout(drain, retryDelay(failures++));
    }
    sending = false;
    if (!stopped)
      dispatch(
        connectionChanged({ sending: failures > 0 ? 'failed' : 'idle' }),
      );
  }

  return stopAll([
    observe(store, selectQueue, drain),
    observe(store, selectListening, drain),
    device.onNetwork(drain),
    device.onVisibility(drain),
    () => {
      stopped = true;
      clearTimeout(timer);
    },
  ]);
};
