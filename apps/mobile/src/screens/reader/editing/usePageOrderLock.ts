import { useCallback, useEffect } from 'react';

import type { AnnotationEditor } from './annotationEditor';

/** Holds the lock while an overlay is shown. The returned function holds it for a pointer. */
export function usePageOrderLock({ pageOrderLock }: AnnotationEditor, hasOverlay: boolean) {
  useEffect(() => {
    pageOrderLock.setHeld('overlay', hasOverlay);
    return () => pageOrderLock.setHeld('overlay', false);
  }, [pageOrderLock, hasOverlay]);
  useEffect(() => () => pageOrderLock.setHeld('pointer', false), [pageOrderLock]);
  return useCallback(
    (isDown: boolean) => pageOrderLock.setHeld('pointer', isDown),
    [pageOrderLock],
  );
}
