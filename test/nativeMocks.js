// Only the native side is replaced: each library's JavaScript runs as it does on a phone.
const { NATIVE_MODULES: mockModules } = require('./phone/nativeModules');

jest.mock('react-native/Libraries/BatchedBridge/NativeModules', () => ({
  __esModule: true,
  default: {
    ...require('@react-native/jest-preset/jest/mocks/NativeModules').default,
    ...mockModules,
  },
}));
jest.unmock('react-native/Libraries/AppState/AppState');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Hermes has none of these.
delete Intl.ListFormat;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

// react-native-webview says this of itself each time it is loaded.
const { warn } = console;
console.warn = (...parts) =>
  /^Deep imports .*react-native-webview/.test(parts[0]) || warn(...parts);
