import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { findBestLanguageTag, getTimeZone } from 'react-native-localize';

import { LANGUAGES } from '../../../core/schemas/basics.schema';
import type { Device, Tabs } from '../../types/device.type';

// Left on, the library asks a host of Google's whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const phoneDevice: Device = {
  now: () => Date.now(),
  timeZone: getTimeZone,
  language: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  onVisibility: listener => {
    let visible = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS is "inactive" under a system dialog, and on its way in and out.
      if (state === 'inactive' || visible === (state === 'active')) return;
      visible = !visible;
      listener(visible);
    });
    return () => subscription.remove();
  },
  onNetwork: listener => {
    let connected = true;
    // It also reports each change of signal strength.
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === null || isConnected === connected) return;
      connected = isConnected;
      listener(connected);
    });
  },
};

export const noTabs: Tabs = {
  post: () => undefined,
  onMessage: () => () => undefined,
};
