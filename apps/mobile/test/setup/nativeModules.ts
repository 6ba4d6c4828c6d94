// Each factory runs only when a test imports its module.

jest.mock('expo-sqlite', () => require('./sqlite'));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    randomUUID: () => crypto.randomUUID(),
    getRandomBytes: (byteCount: number) => new Uint8Array(crypto.randomBytes(byteCount)),
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm: string, text: string, { encoding = 'hex' } = {}) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'en', regionCode: 'GB' }];
  return { useLocales: () => locales };
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// FlashList's own jestSetup replaces the component with an export that version 2.0 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});
