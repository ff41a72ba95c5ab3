import {
  createWorker,
  OEM,
  PSM,
  type Worker,
  type WorkerOptions,
} from 'tesseract.js';

import type { Gray } from '../picture/gray';

/** One character or space of a line, with where it stands. */
export type Glyph = {
  text: string;
  confidence: number;
  left: number;
  right: number;
};

export type Model = 'tur' | 'eng';

/** Reads a picture of one line of print. */
export type Engine = (line: Gray) => Promise<Glyph[]>;
export type Engines = Record<Model, Engine>;

export async function startEngine(
  model: Model,
  paths: Pick<WorkerOptions, 'workerPath' | 'corePath' | 'langPath'>,
): Promise<Engine> {
  // A model that fails to download is reported only to the error handler.
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker(model, OEM.LSTM_ONLY, {
      ...paths,
      cacheMethod: 'none',
      workerBlobURL: false,
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return async line => {
    // The loader takes plain bytes, though its types name only Node's kind.
    const { data } = await worker.recognize(
      toPgm(line) as Buffer,
      {},
      { blocks: true, text: false },
    );
    const words = (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .flatMap(found => found.words);
    return words
      .flatMap(({ symbols, bbox }) => [
        { text: ' ', confidence: 1, left: bbox.x0, right: bbox.x0 },
        ...symbols.map(symbol => ({
          text: symbol.text,
          confidence: spread(symbol.confidence),
          left: symbol.bbox.x0,
          right: symbol.bbox.x1,
        })),
      ])
      .slice(1);
  };
}

/** Tesseract gives a sure character 99, and a wild guess about 85. */
function spread(confidence: number): number {
  return Math.max(0, Math.min(1, (confidence - 85) / 14));
}

function toPgm({ width, height, data }: Gray): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}
