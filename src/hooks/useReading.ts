import { dequal } from 'dequal/lite';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../context/services';
import type {
  PageFile,
  PageProblem,
  ReadProgress,
  ReadResult,
} from '../types/reading.type';

import { useOpenReview } from './useOpenReview';

export type Outcome = ReadResult | { kind: 'Failed' };

type Run = {
  /** Null unless the reader is at work. */
  progress: ReadProgress | null;
  /** Why the last reading of these files did not go straight on to Review. */
  outcome: Outcome | null;
  /** The last reading's faults, which stay known while pages are added or moved. */
  problems: PageProblem[];
  start: () => void;
};

type Ended = { files: PageFile[]; outcome: Outcome };

/** A reading still stands once files that gave it nothing have been removed. */
function outcomeFor(files: PageFile[], ended: Ended | null): Outcome | null {
  if (ended?.outcome.kind !== 'Read')
    return ended?.files === files ? ended.outcome : null;
  const { problems } = ended.outcome;
  const left = ended.files.filter(
    file =>
      files.includes(file) ||
      !problems.some(
        ({ file: { uri }, pdfPage }) => uri === file.uri && !pdfPage,
      ),
  );
  if (files.length === 0 || !dequal(left, files)) return null;
  return {
    ...ended.outcome,
    problems: files.flatMap(({ uri }) =>
      problems.filter(({ file }) => file.uri === uri),
    ),
  };
}

function faultless(
  outcome: Outcome | null,
): Extract<Outcome, { kind: 'Read' }> | null {
  return outcome?.kind === 'Read' &&
    outcome.problems.length === 0 &&
    outcome.list.meals.length > 0
    ? outcome
    : null;
}

/** A reading stops when its files change or the screen is left. */
export function useReading(files: PageFile[]): Run {
  const { reader } = useServices().reading;
  const review = useOpenReview();
  const [progress, setProgress] = useState<ReadProgress | null>(null);
  const [ended, setEnded] = useState<Ended | null>(null);
  const standing = outcomeFor(files, ended);
  const ready = faultless(standing);
  const running = useRef<AbortController | null>(null);
  useEffect(
    () => () => {
      running.current?.abort();
      setProgress(null);
    },
    [files],
  );

  async function start(): Promise<void> {
    if (ready) return review.withReading(ready.list, 'photo', ready.pages);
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
    const read = faultless(outcome);
    if (read) return review.withReading(read.list, 'photo', read.pages);
    setProgress(null);
    setEnded({ files, outcome });
  }

  return {
    progress,
    outcome: ready ? null : standing,
    problems: ended?.outcome.kind === 'Read' ? ended.outcome.problems : [],
    start,
  };
}
