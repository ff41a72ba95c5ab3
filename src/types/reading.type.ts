import type { ComponentType } from 'react';

import type { Unsubscribe } from './device.type';
import type { ParsedList } from './parsedList.type';

/** A temporary copy of a photo or a PDF. It never leaves the device. */
export type PageFile = {
  uri: string;
  name: string;
  kind: 'image' | 'pdf';
  bytes: number;
};

export type PageFault =
  | 'blank'
  | 'blurred'
  | 'corrupt'
  | 'locked'
  | 'tooManyBytes'
  | 'tooManyPixels'
  | 'tooManyPages';

/** `pdfPage` counts from 1, and is null where the fault is the whole file's. */
export type PageProblem = {
  file: PageFile;
  pdfPage: number | null;
  fault: PageFault;
};

export type ReadProgress =
  { stage: 'downloading' } | { stage: 'reading'; page: number; pages: number };

export type ReadResult =
  | { kind: 'Read'; list: ParsedList; pages: number; problems: PageProblem[] }
  | { kind: 'ModelMissing' };

export type ReadOptions = {
  signal: AbortSignal;
  onProgress: (progress: ReadProgress) => void;
};

export interface ListReader {
  /** Rejects once the signal is aborted. */
  read(images: PageFile[], options: ReadOptions): Promise<ReadResult>;
}

/** Each picker resolves to nothing if the user backs out, and rejects if it cannot open. */
export interface PageSource {
  /** The system's document scanner; on the web, the camera. */
  scan(): Promise<PageFile[]>;
  pickPhotos(): Promise<PageFile[]>;
  pickPdf(): Promise<PageFile[]>;
  /** Where files can be dropped on the app. */
  onDrop?(listener: (files: PageFile[]) => void): Unsubscribe;
  /** A small copy to show, where showing the photo itself would take too much memory. */
  thumbnail?(file: PageFile): Promise<string | null>;
  discard(files: PageFile[]): Promise<void>;
}

export type Reading = {
  reader: ListReader;
  source: PageSource;
  /** What must stay mounted, unseen, while the reader works. */
  Host?: ComponentType;
};
