import { ISTANBUL, istanbul } from '../lists';

/** What stays when the app's process ends. */
function newHandset() {
  return {
    version: '26.0',
    timeZone: ISTANBUL,
    language: 'en',
    appState: 'active',
    storage: new Map<string, string>(),
    keychain: false as false | { username: string; password: string },
    files: new Map<string, string>(),
    /** Live Activities, by their cards. */
    activities: new Map<string, { startAt: number; foodsAt: number }>(),
  };
}

export const handset = {
  ...newHandset(),
  os: 'ios',
  address: 'https://denk.test',
  /** Sends a native event to whichever process is running. */
  emit: jest.fn() as (name: string, body: unknown) => void,
};

const realNow = Date.now;

/** The clock runs on from there, and so do real timers. */
export function setClock(instant: number) {
  const ahead = instant - realNow();
  Date.now = () => realNow() + ahead;
}

export function resetHandset() {
  Object.assign(handset, newHandset());
  setClock(istanbul('03-10 07:00'));
}
