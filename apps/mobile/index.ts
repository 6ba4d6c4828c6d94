import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { excludeDocumentsFromBackup } from './src/platform/native/cloudBackup';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';

const adapters = createNativeAdapters();

excludeDocumentsFromBackup().catch((error: unknown) =>
  console.error('Excluding the document directory from backups failed', error),
);

registerRootComponent(() => createElement(App, { adapters }));
