// These packages publish only ES modules or TypeScript, which Jest has to transform.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@formatjs',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'fractional-indexing',
  'intl-messageformat',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/../../packages'],
    testEnvironment: '<rootDir>/test/setup/environment.js',
    resolver: '<rootDir>/test/setup/resolver.js',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
      '<rootDir>/test/setup/nativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/resetDevice.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

// The other tests reach no code that depends on the platform, so they run under the iOS preset only.
const ANDROID_PROJECT = {
  ...createProject('android'),
  testMatch: [
    '<rootDir>/src/platform/**/*.test.{ts,tsx}',
    '<rootDir>/src/**/{App,ReaderScreen,Sheet,useVoiceOverAnnouncement}.test.{ts,tsx}',
  ],
};

const TOOLING_PROJECT = {
  displayName: 'tooling',
  roots: ['<rootDir>/lint', '<rootDir>/plugins'],
  transform: { '\\.ts$': 'babel-jest' },
};

module.exports = {
  projects: [createProject('ios'), ANDROID_PROJECT, TOOLING_PROJECT],
  // The first render of a test file also loads and transforms React Native's lazy modules.
  testTimeout: 60_000,
};
