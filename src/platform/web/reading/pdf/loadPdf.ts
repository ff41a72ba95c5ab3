import {
  getDocument,
  type PDFDocumentProxy,
  PDFWorker,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerAddress from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import faxDecoder from 'pdfjs-dist/wasm/jbig2.wasm?url';
import jpeg2000Decoder from 'pdfjs-dist/wasm/openjpeg.wasm?url';

import { LIMITS } from '../../../../../core/limits';
import {
  ModelMissingError,
  PageError,
} from '../../../../reader/layout/failures';
import { emptySheet } from '../decode';

type Sheet = {
  canvas: OffscreenCanvas;
  context: OffscreenCanvasRenderingContext2D;
};

const DECODERS: Record<string, string> = {
  'jbig2.wasm': faxDecoder,
  'openjpeg.wasm': jpeg2000Decoder,
};

// pdf.js's own three factories need a document, which a worker does not have.

class CanvasFactory {
  create(width: number, height: number): Sheet {
    const context = emptySheet(width, height);
    return { canvas: context.canvas, context };
  }

  reset({ canvas }: Sheet, width: number, height: number): void {
    Object.assign(canvas, { width, height });
  }

  destroy(sheet: Sheet): void {
    this.reset(sheet, 0, 0);
  }
}

class FilterFactory {
  addFilter = (): string => 'none';
  addAlphaFilter = this.addFilter;
  addLuminosityFilter = this.addFilter;
  destroy(): void {}
}

class BinaryDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const address = DECODERS[filename];
    if (!address) throw new Error(`Reading does not need ${filename}`);
    return new Uint8Array(await (await fetch(address)).arrayBuffer());
  }
}

const verbosity = VerbosityLevel.ERRORS;
const port = new Worker(workerAddress, { type: 'module' });
const worker = PDFWorker.create({ port, verbosity });
const undelivered = new Promise<never>((_, reject) => {
  port.onerror = event => {
    event.preventDefault();
    reject(new ModelMissingError());
  };
});

export async function loadPdf(file: Blob): Promise<PDFDocumentProxy> {
  const { promise } = getDocument({
    data: await file.arrayBuffer(),
    worker,
    verbosity,
    CanvasFactory,
    FilterFactory,
    BinaryDataFactory,
    disableFontFace: true,
    maxImageSize: LIMITS.filePixels,
    isEvalSupported: false,
  });
  try {
    return await Promise.race([promise, undelivered]);
  } catch (error) {
    const isLocked =
      error instanceof Error && error.name === 'PasswordException';
    throw isLocked ? new PageError('locked') : error;
  }
}
