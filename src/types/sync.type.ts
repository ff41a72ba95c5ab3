import type { Update } from '../../core/schemas/copy.schema';
import type { Edit, EditReply, Refusal } from '../../core/schemas/edit.schema';

import type { Unsubscribe } from './device.type';
import type { StreamListener } from './stream.type';

export interface SyncService {
  /** Resolves with a verdict for each edit, refusals included. */
  send(edits: Edit[]): Promise<EditReply>;
  fetch(since: number): Promise<Update>;
  watch(since: number, listener: StreamListener<Update>): Unsubscribe;
}

export type QueuedEdit = { edit: Edit; sequence: number };

/** An edit that the server did not count, shown until the user dismisses it. */
export type RefusedEdit = { edit: Edit; refusal: Refusal };
