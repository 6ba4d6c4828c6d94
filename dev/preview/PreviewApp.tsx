import { App } from '@deskleaf/mobile/src/App';

import { createPreviewAdapters } from './adapters/createPreviewAdapters';

const adapters = createPreviewAdapters();

export function PreviewApp() {
  return <App adapters={adapters} />;
}
