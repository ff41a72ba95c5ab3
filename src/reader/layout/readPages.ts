import { LIMITS } from '../../../core/limits';
import type {
  PageFile,
  PageProblem,
  ReadOptions,
  ReadResult,
} from '../../types/reading.type';
import type { OpenedFile, RecognizedPage } from '../../types/recognition.type';
import { readLines } from '../readList';

import { faultOf, ModelMissingError, PageError } from './failures';
import { layOut } from './layOut';
import { checkLegible } from './legibility';

type Open = (file: PageFile) => Promise<OpenedFile>;
type Entry = { file: PageFile; opened: OpenedFile };

/**
 * Reads a list from its files, a page at a time. `open` and what it returns
 * throw PageError or ModelMissingError; any other error means a corrupt file.
 */
export async function readPages(
  files: PageFile[],
  open: Open,
  { signal, onProgress }: ReadOptions,
): Promise<ReadResult> {
  const entries: Entry[] = [];
  const read: RecognizedPage[] = [];
  const problems: PageProblem[] = [];

  async function attempt(
    place: Omit<PageProblem, 'fault'>,
    step: () => Promise<void>,
  ): Promise<void> {
    stopIfAborted(signal);
    try {
      await step();
    } catch (error) {
      stopIfAborted(signal);
      if (error instanceof ModelMissingError) throw error;
      problems.push({ ...place, fault: faultOf(error) });
    }
  }

  try {
    for (const file of files) {
      await attempt({ file, pdfPage: null }, async () => {
        const room = LIMITS.pages - countPages(entries);
        entries.push({ file, opened: await openWithin(room, file, open) });
      });
    }
    let page = 0;
    for (const { file, opened } of entries) {
      for (let index = 0; index < opened.pages; index++) {
        const pdfPage = file.kind === 'pdf' ? index + 1 : null;
        await attempt({ file, pdfPage }, async () => {
          onProgress({
            stage: 'reading',
            page: ++page,
            pages: countPages(entries),
          });
          const recognized = await opened.recognize(index);
          checkLegible(recognized);
          read.push(recognized);
        });
      }
    }
    stopIfAborted(signal);
    return {
      kind: 'Read',
      list: readLines(layOut(...read)),
      pages: read.length,
      problems,
    };
  } catch (error) {
    if (error instanceof ModelMissingError) return { kind: 'ModelMissing' };
    throw error;
  } finally {
    await Promise.all(entries.map(({ opened }) => opened.close?.()));
  }
}

async function openWithin(
  room: number,
  file: PageFile,
  open: Open,
): Promise<OpenedFile> {
  if (file.bytes > LIMITS.fileBytes) throw new PageError('tooManyBytes');
  const opened = await open(file);
  if (opened.pages <= room) return opened;
  await opened.close?.();
  throw new PageError('tooManyPages');
}

function countPages(entries: Entry[]): number {
  return entries.reduce((sum, { opened }) => sum + opened.pages, 0);
}

// React Native's AbortSignal has no throwIfAborted.
function stopIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('Reading was cancelled');
}
