import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType, PropsWithChildren } from 'react';

import type { AppleSignIn } from './apple.type';
import type { Backend } from './backend.type';
import type {
  Device,
  Pocket,
  Tabs,
  TokenVault,
  Unsubscribe,
} from './device.type';
import type { Files } from './files.type';
import type { Reading } from './reading.type';
import type { LiveCountdown, Reminders } from './reminders.type';
import type { SvgElements } from './svg.type';

export type StoreServices = {
  backend: Backend;
  device: Device;
  /** Null on a phone, which gives a closing app time to finish its writes. */
  pocket: Pocket | null;
  storage: AsyncStorage;
  tabs: Tabs;
  tokens: TokenVault;
};

export type TimeFieldProps = {
  /** For screen readers; the field shows only a clock and the time. */
  label: string;
  /** "HH:mm", or whatever has been typed so far. */
  value: string;
  invalid?: boolean;
  onChange: (time: string) => void;
  /** Enter, where the time is typed. */
  onSubmit?: () => void;
};

/** All that differs between platforms. Each entry point hands in its own. */
export type Services = StoreServices & {
  apple: AppleSignIn;
  /** Has the browser ask before a reload or a close; null on a phone, which cannot. */
  askBeforeClosing: (() => Unsubscribe) | null;
  /** Null where there is no lock screen. */
  countdown: LiveCountdown | null;
  files: Files;
  /** Groups the fields that belong together, and draws nothing. */
  Form: ComponentType<PropsWithChildren>;
  reading: Reading;
  reminders: Reminders;
  /** Offers a message to the user's other apps; null where there is no share sheet. */
  sendText: ((text: string) => Promise<void>) | null;
  svg: SvgElements;
  TimeField: ComponentType<TimeFieldProps>;
  /** The user's text size, where the system does not apply it by itself. */
  textScale: number;
  /** Where the web app lives, with no slash at the end. */
  webAddress: string;
};
