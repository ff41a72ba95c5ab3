/** Hands files to the user and takes one back. */
export interface Files {
  /** `name` comes without its extension. */
  saveJson(name: string, json: string): Promise<void>;
  savePdf(name: string, html: string): Promise<void>;
  /** Drops what the page still holds of the last file, once its dialog is surely closed. */
  release?(): void;
  /** Null if the user backs out. The size comes first, so that a huge file is never read. */
  pickJson(): Promise<{ bytes: number; text: () => Promise<string> } | null>;
}
