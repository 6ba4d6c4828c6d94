import { useId, useLayoutEffect, type ReactNode } from 'react';

import { removeLayer, setLayer } from '@/stores/common/overlayStore';

/**
 * Renders its children in `OverlayHost`, so they see only the contexts above the host. The update
 * is a layout effect because a later one would make a controlled text input lose its cursor.
 */
export function OverlayLayer({ children }: { children: ReactNode }) {
  const layerId = useId();
  useLayoutEffect(() => setLayer(layerId, children), [layerId, children]);
  useLayoutEffect(() => () => removeLayer(layerId), [layerId]);
  return null;
}
