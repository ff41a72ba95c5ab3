import type { Copy } from '../schemas/copy.schema';
import type { Refusal } from '../schemas/edit.schema';

/** The moment at which an edit is judged. */
export type Moment = {
  now: number;
  /** The owner's calendar date at `now`. */
  today: string;
  /** Given to each document that the edit changes. */
  revision: number;
};

/** A refused edit can still change something: a patch's other fields, or a list kept for Restore. */
export type Outcome = { refusal: Refusal | null; changes: Partial<Copy> };

export const NO_CHANGE: Outcome = { refusal: null, changes: {} };

export function accept(changes: Partial<Copy>): Outcome {
  return { refusal: null, changes };
}

export function refuse(
  reason: Exclude<Refusal['reason'], 'limit'>,
  changes: Partial<Copy> = {},
): Outcome {
  return { refusal: { reason }, changes };
}
