const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// Jest evaluates this module once per worker, so its test files share one compilation.
const canvasKitPromise = initializeCanvasKit();

/** Provides CanvasKit, on which Skia's Jest setup runs real paths, paints and surfaces. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
