/** In pixels of the upright page, from its top left corner. */
export type Box = { left: number; top: number; right: number; bottom: number };

export type Word = {
  text: string;
  box: Box;
  /** From 0 to 1; null where the recogniser gives none. */
  confidence: number | null;
};

/** All that a recogniser returns, on any platform. */
export type RecognizedPage = {
  width: number;
  height: number;
  words: Word[];
  /** The ruled lines of tables, where the recogniser finds them. */
  rules?: Box[];
};

/** A photo, which is one page, or a PDF. */
export type OpenedFile = {
  pages: number;
  /** `index` counts from 0. */
  recognize(index: number): Promise<RecognizedPage>;
  close?(): Promise<void>;
};
