import DataLoader from 'dataloader';

/**
 * Calls made in one turn of the event loop share one round trip to the
 * database. A lone call waits for nothing, and no answer is remembered.
 */
export function batched<Asked, Answer>(
  maxBatchSize: number,
  answerAll: (asked: readonly Asked[]) => Promise<(Answer | Error)[]>,
): (asked: Asked) => Promise<Answer> {
  const loader = new DataLoader(answerAll, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: dispatch => setImmediate(dispatch),
  });
  return asked => loader.load(asked);
}
