const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { setMaxListeners } = require('node:events');

// Every service of an account listens to its one AbortSignal, and Node warns from 11 listeners.
setMaxListeners(100);

// Jest evaluates this module once per worker, so its test files share one compilation.
const canvasKitPromise = initializeCanvasKit();
const sqlitePromise = import('@sqlite.org/sqlite-wasm').then((sqlite) => sqlite.default());

/** Provides SQLite, and CanvasKit, on which Skia's Jest setup runs real paths and surfaces. */
module.exports = class WebAssemblyEnvironment extends ReactNativeEnvironment {
  databases = [];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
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
