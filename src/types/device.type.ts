import type { Language } from '../../core/schemas/basics.schema';

export type Unsubscribe = () => void;

export interface Device {
  now(): number;
  timeZone(): string;
  /** The device's language, or English where Denk does not speak it. */
  language(): Language;
  onVisibility(listener: (visible: boolean) => void): Unsubscribe;
  onNetwork(listener: (connected: boolean) => void): Unsubscribe;
}

/** Reaches the app's other open tabs, which share its storage. A phone has none. */
export interface Tabs {
  post(message: unknown): void;
  onMessage(listener: (message: unknown) => void): Unsubscribe;
}

/** Holds one account's token, and gives it to no other. */
export interface TokenVault {
  read(userId: string): Promise<string | null>;
  write(userId: string, token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Holds one text, and takes it at once: a closing tab cannot wait for its storage. */
export interface Pocket {
  read(): string | null;
  write(text: string): void;
  clear(): void;
}
