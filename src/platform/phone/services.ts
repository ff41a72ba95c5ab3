import { Fragment } from 'react';
import { Platform } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { createBackend } from '../../services/backend';
import type { Services } from '../../types/services.type';

import { PickedTimeField } from './PickedTimeField';
import { ADDRESS } from './address';
import { phoneApple } from './apple';
import { noTabs, phoneDevice } from './device';
import { eventStream } from './eventStream';
import { phoneFiles, sendText } from './files';
import { listenToNotifications } from './notifications/events';
import { liveActivity } from './notifications/liveActivity';
import { ongoingCountdown } from './notifications/ongoingCountdown';
import { phoneReminders } from './notifications/reminders';
import { phoneReading } from './reading/phoneReading';
import { sweepScratch } from './scratch';
import { phoneStorage } from './storage';
import { forgetEarlierInstall, keychainTokens } from './tokenVault';
import { whileAwake } from './whileAwake';

/** The phone's services, with what each launch must do first. Call it once. */
export function startPhoneServices(): Services {
  const services: Services = {
    backend: createBackend(ADDRESS, eventStream),
    device: phoneDevice,
    pocket: null,
    storage: phoneStorage,
    tabs: noTabs,
    tokens: keychainTokens,
    apple: phoneApple,
    askBeforeClosing: null,
    countdown: Platform.OS === 'ios' ? liveActivity() : ongoingCountdown,
    files: phoneFiles,
    Form: Fragment,
    reading: phoneReading,
    reminders: phoneReminders,
    sendText,
    svg: { Svg, G, Path, Circle },
    TimeField: PickedTimeField,
    textScale: 1,
    webAddress: ADDRESS,
  };
  listenToNotifications(work => whileAwake(services, work));
  forgetEarlierInstall().catch(console.warn);
  sweepScratch().catch(console.warn);
  return services;
}
