const { buildSync } = require('esbuild');
const { getDefaultConfig } = require('expo/metro-config');

// Metro cannot resolve the worker URLs inside SQLite's build, so its worker is served as a file.
buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['sqlite/worker.ts'],
  outdir: 'public/dist',
  bundle: true,
  format: 'esm',
  loader: { '.wasm': 'file' },
});

const config = getDefaultConfig(__dirname);

// Skia and PDFium run as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// The emoji font of exported notes.
config.resolver.assetExts.push('woff2');

module.exports = config;
