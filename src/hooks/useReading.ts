import { useEffect, useRef, useState } from 'react';

import { useServices } from '../context/services';
import type { PageFile, ReadProgress, ReadResult } from '../types/reading.type';

import { useOpenReview } from './useOpenReview';

export type Outcome = ReadResult | { kind: 'Failed' };

type Run = {
  /** Null unless the reader is at work. */
  progress: ReadProgress | null;
  /** Why the last reading of these very files did not go straight on to Review. */
  outcome: Outcome | null;
  start: () => void;
};

/** A reading stops when its files change or the screen is left. */
export function useReading(files: PageFile[]): Run {
  const { reader } = useServices().reading;
  const review = useOpenReview();
  const [progress, setProgress] = useState<ReadProgress | null>(null);
  const [ended, setEnded] = useState<{
    files: PageFile[];
    outcome: Outcome;
  } | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(
    () => () => {
      running.current?.abort();
      setProgress(null);
    },
    [files],
  );

  async function start(): Promise<void> {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (next: ReadProgress): void =>
      setProgress(now => (now && !signal.aborted ? next : now));
    setEnded(null);
    setProgress({ stage: 'reading', page: 0, pages: files.length });
    const outcome = await reader
      .read(files, { signal, onProgress })
      .catch((): Outcome => ({ kind: 'Failed' }));
    if (signal.aborted) return;
    if (
      outcome.kind === 'Read' &&
      outcome.problems.length === 0 &&
      outcome.list.meals.length > 0
    ) {
      return review.withReading(outcome.list, 'photo', outcome.pages);
    }
    setProgress(null);
    setEnded({ files, outcome });
  }

  return {
    progress,
    outcome: ended?.files === files ? ended.outcome : null,
    start,
  };
}
