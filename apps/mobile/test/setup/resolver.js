const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Jest accepts one resolver, and both React Native and Worklets need theirs.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletsOptions) =>
      resolveReactNative(path, { ...workletsOptions, defaultResolver: options.defaultResolver }),
  });
