import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createBackend } from '../../services/backend';
import type { Services } from '../../types/services.type';

import { BareForm } from './BareForm';
import { TypedTimeField } from './TypedTimeField';
import { browserApple } from './apple';
import { askBeforeClosing, browserDevice, browserTabs } from './device';
import { fetchStream } from './fetchStream';
import { browserFiles } from './files';
import { browserPocket } from './pocket';
import { browserReading } from './reading/browserReading';
import { browserReminders } from './reminders';
import { sendText } from './sendText';
import { browserTokens } from './tokenVault';

const USUAL_FONT_SIZE = 16;

export function webServices(): Services {
  return {
    backend: createBackend(location.origin, fetchStream),
    device: browserDevice,
    pocket: browserPocket,
    storage: createAsyncStorage('denk'),
    tabs: browserTabs(),
    tokens: browserTokens,
    apple: browserApple,
    askBeforeClosing,
    countdown: null,
    files: browserFiles,
    Form: BareForm,
    reading: browserReading,
    reminders: browserReminders,
    sendText,
    svg: { Svg: 'svg', G: 'g', Path: 'path', Circle: 'circle' },
    TimeField: TypedTimeField,
    textScale:
      parseFloat(getComputedStyle(document.documentElement).fontSize) /
      USUAL_FONT_SIZE,
    webAddress: location.origin,
  };
}
