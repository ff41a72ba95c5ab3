import type { Notification } from '@notifee/react-native';
import type * as TestingLibrary from '@testing-library/react-native';
import * as ReactNative from 'react-native';

import { handset, resetHandset, setClock } from './handset';
import { NATIVE_MODULES } from './nativeModules';
import { dropConnections, foreignRequests } from './network';
import { centre, display, nextFiring, resetCentre } from './notificationCentre';

const NOTIFEE_EVENT = 'app.notifee.notification-event';
const [PRESS, DELIVERED] = [1, 3];

export const isIos = ReactNative.Platform.OS === 'ios';

/** The system's temporary folder. */
export const SCRATCH = isIos ? '/denk/tmp' : '/denk/cache';

/** The running process's React Native and Testing Library: a cold start loads every module afresh. */
let native: typeof ReactNative | undefined;
export let ui: typeof TestingLibrary;
let Root: unknown;

/** Gives each test a phone on which Denk has just been installed. */
export function useNewPhone() {
  // With an empty cache, the first start compiles the whole app.
  jest.setTimeout(180_000);
  beforeEach(() => {
    handset.os = isIos ? 'ios' : 'android';
    jest.clearAllMocks();
    resetHandset();
    resetCentre();
  });
  afterEach(async () => {
    await killApp();
    expect(foreignRequests).toEqual([]);
  });
}

export function startProcess(): typeof ReactNative {
  if (native) return native;
  jest.resetModules();
  const started: typeof ReactNative = require('react-native');
  handset.emit = (name, body) => started.DeviceEventEmitter.emit(name, body);
  globalThis.XMLHttpRequest =
    require('react-native/Libraries/Network/XMLHttpRequest').default;
  ui = require('@testing-library/react-native/pure');
  ui.configure({ asyncUtilTimeout: 20_000 });
  // Replies from a real server come when they come, outside any act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const register = jest.spyOn(started.AppRegistry, 'registerComponent');
  require('../../index');
  Root = register.mock.calls.find(([name]) => name === 'Denk')![1]();
  return (native = started);
}

export function openApp() {
  startProcess();
  moveApp('active');
  ui.render(require('react').createElement(Root));
}

export function moveApp(appState: 'active' | 'inactive' | 'background') {
  handset.appState = appState;
  if (native) handset.emit('appStateDidChange', { app_state: appState });
}

/** Lets the work finish that waits for no timer and no network. */
export function settle() {
  return new Promise(resolve => setTimeout(resolve));
}

/** Leaves the app, and has the system end its process. */
export async function killApp() {
  if (!native) return;
  if (isIos && handset.appState === 'active') moveApp('inactive');
  await settle();
  moveApp('background');
  await settle();
  ui.cleanup();
  await settle();
  dropConnections();
  native = undefined;
}

/** Android tells even an app that is not running, and waits for its answer. */
async function reportDelivery(notification: Notification) {
  const event = { type: DELIVERED, detail: { notification } };
  if (handset.appState === 'active') handset.emit(NOTIFEE_EVENT, event);
  else if (!isIos) {
    const { notifyTaskFinished } = NATIVE_MODULES.HeadlessJsTaskSupport;
    await new Promise(resolve => {
      notifyTaskFinished.mockImplementationOnce(resolve);
      startProcess().AppRegistry.startHeadlessTask(1, NOTIFEE_EVENT, event);
    });
  }
  await settle();
}

/** Lets time pass, and returns the reminders that came on the way. */
export async function passTimeTo(end: number) {
  const came: (Notification & { at: number })[] = [];
  for (;;) {
    const due = [...centre.booked.values()].map(booking => ({
      ...booking,
      at: nextFiring(booking, Date.now()),
    }));
    const at = Math.min(...due.map(booking => booking.at));
    if (at > end) break;
    setClock(Math.max(at, Date.now()));
    const firing = due.filter(booking => booking.at === at);
    for (const { notification, trigger } of firing) {
      if (trigger.repeatFrequency === -1)
        centre.booked.delete(notification.id!);
      if (centre.permission !== 'granted') continue;
      display(notification);
      if (notification.data?.reminderV1) came.push({ ...notification, at });
      await reportDelivery(notification);
    }
  }
  setClock(Math.max(end, Date.now()));
  return came;
}

/** Starts the app if it is not running. iOS may report the tap before there is a screen. */
export function tapNotification(notification: Notification) {
  const isCold = !native;
  startProcess();
  if (isCold && !isIos) centre.tapped = notification;
  else handset.emit(NOTIFEE_EVENT, { type: PRESS, detail: { notification } });
  if (isCold) openApp();
  else moveApp('active');
}
