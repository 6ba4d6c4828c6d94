const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { setMaxListeners } = require('node:events');
const { readFileSync } = require('node:fs');

// Every service of an account listens to its one AbortSignal, and Node warns from 11 listeners.
setMaxListeners(100);

// Jest evaluates this module once per worker, so its test files share one compilation.
const canvasKitPromise = initializeCanvasKit();
const sqlitePromise = import('@sqlite.org/sqlite-wasm').then((sqlite) => sqlite.default());
let pdfiumPromise;

// PDFium needs a UTF-16 TextDecoder, and Expo replaces the tests' own with a UTF-8 one.
async function initializePdfium() {
  const wasmBinary = readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm'));
  const pdfium = await require('@embedpdf/pdfium').init({ wasmBinary });
  pdfium.PDFiumExt_Init();
  return pdfium;
}

/** Provides SQLite, PDFium and CanvasKit, on which Skia's Jest setup runs real paths and surfaces. */
module.exports = class WebAssemblyEnvironment extends ReactNativeEnvironment {
  databases = [];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.loadPdfium = () => (pdfiumPromise ??= initializePdfium());
    const { DB } = (await sqlitePromise).oo1;
    this.global.createSqliteDatabase = () => {
      const database = new DB(':memory:');
      this.databases.push(database);
      return database;
    };
  }

  async teardown() {
    await super.teardown();
    for (const database of this.databases) database.close();
  }
};
