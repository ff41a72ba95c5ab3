import { HEARTBEAT_MS } from '../../../core/limits';
import { FIRST_RETRY_MS } from '../../constants/timing';

/** Doubles with each failure, scattered so that a restarted server is not met by everyone at once. */
export function retryDelay(failures: number): number {
  return (
    Math.min(FIRST_RETRY_MS * 2 ** failures, HEARTBEAT_MS) *
    (1 - Math.random() / 2)
  );
}
