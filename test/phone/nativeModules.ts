import { handset } from './handset';
import { Networking } from './network';
import { NotifeeApiModule } from './notificationCentre';

const emitter = { addListener: jest.fn(), removeListeners: jest.fn() };

export function pathOf(address: string): string {
  return decodeURIComponent(address.replace('file://', ''));
}

async function readFile(address: string) {
  const content = handset.files.get(pathOf(address));
  if (content === undefined) throw new Error(`No file at ${address}`);
  return content;
}

async function writeFile(address: string, content: string) {
  handset.files.set(pathOf(address), content);
}

function filesAt(address: string): string[] {
  return [...handset.files.keys()].filter(path =>
    `${path}/`.startsWith(`${pathOf(address)}/`),
  );
}

async function unlink(address: string) {
  filesAt(address).forEach(path => handset.files.delete(path));
}

async function cp(from: string, to: string) {
  await writeFile(to, await readFile(from));
}

/** What a test must answer for itself is a bare `jest.fn()`. */
export const NATIVE_MODULES = {
  Networking,
  NotifeeApiModule,
  AppState: {
    ...emitter,
    getConstants: () => ({ initialAppState: handset.appState }),
    getCurrentAppState: jest.fn(),
  },
  PlatformConstants: {
    getConstants: () => ({
      isTesting: true,
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      osVersion: handset.version,
      Version: 36,
    }),
  },
  HeadlessJsTaskSupport: { notifyTaskFinished: jest.fn() },
  RNCConfigModule: {
    getConfig: () => ({ config: { DENK_ADDRESS: handset.address } }),
  },
  RNCNetInfo: {
    ...emitter,
    configure: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNLocalize: {
    getTimeZone: () => handset.timeZone,
    getLocales: () => [
      {
        languageCode: handset.language,
        countryCode: 'TR',
        languageTag: `${handset.language}-TR`,
      },
    ],
  },
  RNAsyncStorage: {
    getKeys: async () => [...handset.storage.keys()],
    getValues: async (_: string, keys: string[]) =>
      keys.map(key => ({ key, value: handset.storage.get(key) ?? null })),
    setValues: async (_: string, entries: { key: string; value: string }[]) =>
      entries.forEach(({ key, value }) => handset.storage.set(key, value)),
    removeValues: async (_: string, keys: string[]) =>
      keys.forEach(key => handset.storage.delete(key)),
  },
  RNKeychainManager: {
    getConstants: () => ({}),
    getGenericPasswordForOptions: async () => handset.keychain,
    setGenericPasswordForOptions: jest.fn(
      async (_: object, username: string, password: string) =>
        (handset.keychain = { username, password }),
    ),
    resetGenericPasswordForOptions: async () => (handset.keychain = false),
  },
  FileAccess: {
    getConstants: () => ({
      CacheDir: '/denk/cache',
      DocumentDir: '/denk/Documents',
    }),
    ls: async (folder: string) =>
      filesAt(folder).map(path => path.slice(folder.length).split('/')[1]),
    mkdir: async () => undefined,
    stat: async (file: string) => ({ size: (await readFile(file)).length }),
    mv: (from: string, to: string) => cp(from, to).then(() => unlink(from)),
    cp,
    readFile,
    writeFile,
    unlink,
  },
  MealActivityIOS: {
    isAllowed: async () => true,
    listCards: async () => [...handset.activities.keys()],
    requestCard: async (card: string, startAt: number, foodsAt: number) => {
      if (handset.appState === 'background') throw new Error('Not in front');
      handset.activities.set(card, { startAt, foodsAt });
    },
    endCard: async (card: string) => handset.activities.delete(card),
  },
  PageReader: {
    readsTurkish: jest.fn(),
    countPixels: jest.fn(),
    countPages: jest.fn(),
    drawPhoto: (photo: string, _side: number, to: string) => cp(photo, to),
    drawPage: (_pdf: string, index: number, _side: number, to: string) =>
      writeFile(to, `page ${index}`),
    recognize: jest.fn(),
  },
  DocumentScanner: { scanDocument: jest.fn() },
  ImagePicker: { launchImageLibrary: jest.fn() },
  RNDocumentPicker: { pick: jest.fn() },
  HtmlToPdf: { convert: jest.fn() },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  },
  RNAppleAuthModule: {
    ...emitter,
    isSupported: true,
    performRequest: jest.fn(),
  },
  RNAppleAuthModuleAndroid: {
    E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
    Scope: { EMAIL: 'EMAIL' },
    ResponseType: { ALL: 'ALL' },
    configure: jest.fn(),
    signIn: jest.fn(),
  },
  RNCTimePicker: { open: jest.fn() },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCClipboard: emitter,
  RNCWebViewModule: {},
};
