import DataLoader from 'dataloader';

/** More than one, so that a slow trip holds up only those who are on it. */
const TRIPS_AT_ONCE = 2;

/**
 * Calls share one round trip to the database if they come in one turn of the
 * event loop, or while earlier trips are under way: the busier, the cheaper
 * each is. A lone call waits for nothing, and no answer is remembered.
 */
export function batched<Asked, Answer>(
  maxBatchSize: number,
  answerAll: (asked: readonly Asked[]) => Promise<(Answer | Error)[]>,
): (asked: Asked) => Promise<Answer> {
  const waiting: (() => void)[] = [];
  let underWay = 0;

  function startWaiting(): void {
    while (underWay < TRIPS_AT_ONCE && waiting.length > 0) waiting.shift()?.();
  }

  function trip(asked: readonly Asked[]): Promise<(Answer | Error)[]> {
    underWay++;
    return answerAll(asked).finally(() => {
      underWay--;
      setImmediate(startWaiting);
    });
  }

  const loader = new DataLoader(trip, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: start => {
      waiting.push(start);
      setImmediate(startWaiting);
    },
  });
  return asked => loader.load(asked);
}
