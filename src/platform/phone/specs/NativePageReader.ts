import { type TurboModule, TurboModuleRegistry } from 'react-native';

// Codegen follows no import, so the shape of a recognised page is spelt out here.
type Word = {
  text: string;
  box: { left: number; top: number; right: number; bottom: number };
  /** From 0 to 1; 0 where the system gives none. */
  confidence: number;
};

/** Every address is a `file://` one. What is drawn is an upright JPEG whose longer side is at most `side`. */
export interface Spec extends TurboModule {
  readsTurkish(): Promise<boolean>;
  countPixels(photo: string): Promise<number>;
  /** Rejects with the code `locked` if the PDF needs a password. */
  countPages(pdf: string): Promise<number>;
  drawPhoto(photo: string, side: number, target: string): Promise<void>;
  drawPage(
    pdf: string,
    index: number,
    side: number,
    target: string,
  ): Promise<void>;
  recognize(
    jpeg: string,
  ): Promise<{ width: number; height: number; words: Word[] }>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PageReader');
