import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';

import { startFileServer } from './adapters/browserFileStore';
import { loadPdfium } from './adapters/pdfium';
import { reportFontScale } from './reportFontScale';
import { suppressEmulatedMouseEvents } from './suppressEmulatedMouseEvents';

async function startPreview(): Promise<void> {
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitAsset }),
    startFileServer(),
    loadPdfium(),
  ]);
  suppressEmulatedMouseEvents();
  // Skia reads the CanvasKit global when its module is evaluated, so the app is imported after it.
  const { PreviewApp } = await import('./PreviewApp');
  reportFontScale();
  registerRootComponent(PreviewApp);
}

void startPreview();
